from typing import Annotated

from fastapi import Depends, Request, WebSocket

from shorecall_server.address_limits import AddressLimits
from shorecall_server.live.channel import ReportChannel
from shorecall_server.live.hub import LiveHub


async def get_live_hub(websocket: WebSocket) -> LiveHub:
    live_hub: LiveHub = websocket.state.live_hub
    return live_hub


async def get_address_limits(websocket: WebSocket) -> AddressLimits:
    address_limits: AddressLimits = websocket.app.state.address_limits
    return address_limits


async def get_report_channel(request: Request) -> ReportChannel:
    report_channel: ReportChannel = request.state.report_channel
    return report_channel


AddressLimitsDependency = Annotated[AddressLimits, Depends(get_address_limits)]
LiveHubDependency = Annotated[LiveHub, Depends(get_live_hub)]
ReportChannelDependency = Annotated[ReportChannel, Depends(get_report_channel)]
