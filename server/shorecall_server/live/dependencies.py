from typing import Annotated

from fastapi import Depends, Request, WebSocket

from shorecall_server.live.channel import ReportChannel
from shorecall_server.live.hub import LiveHub


async def get_live_hub(websocket: WebSocket) -> LiveHub:
    live_hub: LiveHub = websocket.state.live_hub
    return live_hub


async def get_report_channel(request: Request) -> ReportChannel:
    report_channel: ReportChannel = request.state.report_channel
    return report_channel


LiveHubDependency = Annotated[LiveHub, Depends(get_live_hub)]
ReportChannelDependency = Annotated[ReportChannel, Depends(get_report_channel)]
