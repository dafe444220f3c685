import asyncio

from shorecall_server.live.channel import open_report_channel
from shorecall_server.live.hub import LiveHub
from shorecall_server.settings import Settings
from tests.polling import TIMEOUT_SECONDS


def test_closes_at_any_stage_of_connecting(settings: Settings) -> None:
    async def open_and_close_channel(iteration_count: int) -> None:
        async with asyncio.timeout(TIMEOUT_SECONDS), open_report_channel(settings, LiveHub()):
            for _ in range(iteration_count):
                await asyncio.sleep(0)
        assert asyncio.all_tasks() == {asyncio.current_task()}

    for iteration_count in range(60):
        asyncio.run(open_and_close_channel(iteration_count))
