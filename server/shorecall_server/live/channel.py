"""The Redis pub/sub channel that carries each new, changed or removed report to every worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from redis import RedisError
from redis.asyncio import Redis

from shorecall_server.live.hub import LiveHub
from shorecall_server.live.messages import ReportMessage, SpotMessage
from shorecall_server.live.relay import (
    MESSAGES_LOST_PAYLOAD,
    RECONNECT_DELAY_SECONDS,
    relay_messages,
)
from shorecall_server.redis_client import create_async_redis_client, create_redis_client
from shorecall_server.reports.schemas import Report
from shorecall_server.settings import Settings

MAX_PENDING_MESSAGES = 1000
FLUSH_TIMEOUT_SECONDS = 1
CANCEL_INTERVAL_SECONDS = 0.1

logger = logging.getLogger(__name__)


class ReportChannel:
    """Publish in order from one task: a connection per message would exhaust the Redis pool."""

    def __init__(self, redis_client: Redis, name: str) -> None:
        self._redis_client = redis_client
        self._name = name
        self._loop = asyncio.get_running_loop()
        self._queue: asyncio.Queue[bytes] = asyncio.Queue(MAX_PENDING_MESSAGES)

    def publish_report(self, report: Report) -> None:
        self.publish_message(ReportMessage(report=report))

    def publish_message(self, message: SpotMessage) -> None:
        """Queue `message` without blocking. Any thread may call this."""
        self._loop.call_soon_threadsafe(self._enqueue_payload, message.model_dump_json().encode())

    async def send_messages(self) -> None:
        """Publish the queued messages until cancelled."""
        while True:
            payloads = [await self._queue.get(), *self._drain_queue()]
            await self._send_payloads(payloads)
            for _ in payloads:
                self._queue.task_done()

    async def flush_messages(self) -> None:
        try:
            async with asyncio.timeout(FLUSH_TIMEOUT_SECONDS):
                await self._queue.join()
        except TimeoutError:
            logger.warning("Discarded the messages that were not published before shutdown.")

    def _enqueue_payload(self, payload: bytes) -> None:
        if self._queue.full():
            logger.warning("Discarded %d unpublished messages.", MAX_PENDING_MESSAGES)
            for _ in self._drain_queue():
                self._queue.task_done()
            self._queue.put_nowait(MESSAGES_LOST_PAYLOAD)
        self._queue.put_nowait(payload)

    def _drain_queue(self) -> list[bytes]:
        return [self._queue.get_nowait() for _ in range(self._queue.qsize())]

    async def _send_payloads(self, payloads: list[bytes]) -> None:
        """Retry until Redis confirms. A retry can repeat a message, and clients merge by id."""
        while True:
            try:
                async with self._redis_client.pipeline(transaction=False) as pipeline:
                    for payload in payloads:
                        pipeline.publish(self._name, payload)
                    await pipeline.execute()
                return
            except RedisError as error:
                logger.warning("A batch was not published, and will be retried: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_namespace}:reports"


def publish_message_sync(settings: Settings, message: SpotMessage) -> None:
    """Publish `message` from a process that is not an API worker. Raise RedisError on failure."""
    with create_redis_client(str(settings.redis_url)) as redis_client:
        redis_client.publish(get_channel_name(settings), message.model_dump_json())


async def stop_task(task: asyncio.Task[None]) -> None:
    """Cancel until `task` ends: on Python 3.11, redis-py's `wait_for` can lose a cancellation."""
    while task.cancel():
        await asyncio.wait([task], timeout=CANCEL_INTERVAL_SECONDS)


@asynccontextmanager
async def open_report_channel(settings: Settings, hub: LiveHub) -> AsyncIterator[ReportChannel]:
    """Publish this worker's messages, and relay all messages to `hub`, until the context exits."""
    name = get_channel_name(settings)
    async with (
        create_async_redis_client(str(settings.redis_url)) as redis_client,
        asyncio.TaskGroup() as task_group,
    ):
        channel = ReportChannel(redis_client, name)
        relay_task = task_group.create_task(relay_messages(redis_client, name, hub))
        send_task = task_group.create_task(channel.send_messages())
        yield channel
        await channel.flush_messages()
        await stop_task(send_task)
        await stop_task(relay_task)
