"""The subscription that passes the Redis channel's messages to this worker's hub."""

import asyncio
import logging
from typing import Any

from pydantic import TypeAdapter, ValidationError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from shorecall_server.live.hub import LiveHub
from shorecall_server.live.messages import SpotMessage

PING_INTERVAL_SECONDS = 2
REPLY_TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 0.5
# Tells every worker that a publisher has discarded messages.
MESSAGES_LOST_PAYLOAD = b"messages-lost"

logger = logging.getLogger(__name__)
spot_message_adapter: TypeAdapter[SpotMessage] = TypeAdapter(SpotMessage)


async def relay_messages(redis_client: Redis, channel_name: str, hub: LiveHub) -> None:
    """Pass each message to `hub` until cancelled, and reconnect after a Redis failure."""
    while True:
        try:
            async with redis_client.pubsub() as pubsub:
                await pubsub.subscribe(channel_name)
                await receive_reply(pubsub)
                hub.mark_available()
                await consume_messages(pubsub, hub)
        except RedisError as error:
            if hub.is_available:
                logger.warning("Live updates are suspended until Redis responds: %s", error)
            hub.mark_unavailable()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def consume_messages(pubsub: PubSub, hub: LiveHub) -> None:
    while True:
        message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
        if message is None:
            # Only a PING distinguishes an idle channel from an unresponsive connection.
            await pubsub.ping()
            message = await receive_reply(pubsub)
        if message["type"] == "message":
            dispatch_payload(message["data"], hub)
        # Reading buffered messages does not yield, and the sockets must drain their queues.
        await asyncio.sleep(0)


def dispatch_payload(payload: bytes, hub: LiveHub) -> None:
    if payload == MESSAGES_LOST_PAYLOAD:
        hub.close_clients()
        return
    try:
        message = spot_message_adapter.validate_json(payload)
    except ValidationError:
        logger.warning("Discarded an invalid message on the Redis channel.")
    else:
        hub.dispatch_message(message)


async def receive_reply(pubsub: PubSub) -> dict[str, Any]:
    message: dict[str, Any] | None = await pubsub.get_message(timeout=REPLY_TIMEOUT_SECONDS)
    if message is None:
        raise RedisError(f"No reply within {REPLY_TIMEOUT_SECONDS} s.")
    return message
