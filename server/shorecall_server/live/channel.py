"""The Redis pub/sub channel that carries each new report to every worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from pydantic import TypeAdapter, ValidationError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from shorecall_server.live.hub import LiveHub
from shorecall_server.live.messages import ReportMessage, SpotMessage
from shorecall_server.redis_client import create_async_redis_client, create_redis_client
from shorecall_server.reports.schemas import Report
from shorecall_server.settings import Settings

PING_INTERVAL_SECONDS = 2
REPLY_TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 0.5
CANCEL_INTERVAL_SECONDS = 0.1

logger = logging.getLogger(__name__)
spot_message_adapter: TypeAdapter[SpotMessage] = TypeAdapter(SpotMessage)


class ReportChannel:
    def __init__(self, redis_client: Redis, name: str, hub: LiveHub) -> None:
        self._redis_client = redis_client
        self._name = name
        self._hub = hub

    async def publish_report(self, report: Report) -> None:
        await self.publish_message(ReportMessage(report=report))

    async def publish_message(self, message: SpotMessage) -> None:
        """A failure is only logged: the change is stored, and clients read it by polling."""
        try:
            await self._redis_client.publish(self._name, message.model_dump_json())
        except RedisError as error:
            logger.warning("A %s message was not published: %s", message.type, error)

    async def relay_messages(self) -> None:
        """Pass each message to the hub until cancelled, and reconnect after a Redis failure."""
        while True:
            try:
                async with self._redis_client.pubsub() as pubsub:
                    await self._consume_messages(pubsub)
            except RedisError as error:
                if self._hub.is_available:
                    logger.warning("Live updates are suspended until Redis responds: %s", error)
                self._hub.mark_unavailable()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _consume_messages(self, pubsub: PubSub) -> None:
        await pubsub.subscribe(self._name)
        await receive_reply(pubsub)
        self._hub.mark_available()
        while True:
            message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                # Only a PING distinguishes an idle channel from an unresponsive connection.
                await pubsub.ping()
                message = await receive_reply(pubsub)
            if message["type"] == "message":
                self._dispatch_payload(message["data"])
            # Reading buffered messages does not yield, and the sockets must drain their queues.
            await asyncio.sleep(0)

    def _dispatch_payload(self, payload: bytes) -> None:
        try:
            message = spot_message_adapter.validate_json(payload)
        except ValidationError:
            logger.warning("Discarded an invalid message on Redis channel %s.", self._name)
        else:
            self._hub.dispatch_message(message)


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_namespace}:reports"


def publish_message_sync(settings: Settings, message: SpotMessage) -> None:
    """Publish `message` from a process that is not an API worker. Raise RedisError on failure."""
    with create_redis_client(str(settings.redis_url)) as redis_client:
        redis_client.publish(get_channel_name(settings), message.model_dump_json())


async def receive_reply(pubsub: PubSub) -> dict[str, Any]:
    message: dict[str, Any] | None = await pubsub.get_message(timeout=REPLY_TIMEOUT_SECONDS)
    if message is None:
        raise RedisError(f"No reply within {REPLY_TIMEOUT_SECONDS} s.")
    return message


async def stop_task(task: asyncio.Task[None]) -> None:
    """Cancel until `task` ends: on Python 3.11, redis-py's `wait_for` can lose a cancellation."""
    while task.cancel():
        await asyncio.wait([task], timeout=CANCEL_INTERVAL_SECONDS)


@asynccontextmanager
async def open_report_channel(settings: Settings, hub: LiveHub) -> AsyncIterator[ReportChannel]:
    """Relay the published reports to `hub` until the context exits."""
    async with (
        create_async_redis_client(str(settings.redis_url)) as redis_client,
        asyncio.TaskGroup() as task_group,
    ):
        channel = ReportChannel(redis_client, get_channel_name(settings), hub)
        relay_task = task_group.create_task(channel.relay_messages())
        yield channel
        await stop_task(relay_task)
