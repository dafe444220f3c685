import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from fastapi import status

from shorecall_server.live.client import CloseFrame, LiveClient
from shorecall_server.live.messages import SUBSCRIBED_MESSAGE, SpotMessage
from shorecall_server.live.subscription_index import SubscriptionIndex
from shorecall_server.reports.geo import SearchArea

# Covers a worker's first connection to Redis, which is concurrent with its first requests.
AVAILABILITY_TIMEOUT_SECONDS = 0.5
UNAVAILABLE_FRAME = CloseFrame(status.WS_1013_TRY_AGAIN_LATER, "Live updates are unavailable.")


class LiveHub:
    """Route reports to the WebSockets of one worker."""

    def __init__(self) -> None:
        self._clients: set[LiveClient] = set()
        self._index = SubscriptionIndex()
        self._available = asyncio.Event()

    @property
    def is_available(self) -> bool:
        """Whether Redis has confirmed this worker's subscription."""
        return self._available.is_set()

    def mark_available(self) -> None:
        self._available.set()

    def mark_unavailable(self) -> None:
        """Close every socket, so that no client waits for reports that cannot arrive."""
        self._available.clear()
        self.close_clients()

    def close_clients(self) -> None:
        for client in self._clients:
            client.request_close(UNAVAILABLE_FRAME)

    @contextmanager
    def register_client(self) -> Iterator[LiveClient]:
        client = LiveClient()
        self._clients.add(client)
        try:
            yield client
        finally:
            self._clients.remove(client)
            self._index.remove_subscription(client)

    async def subscribe_client(self, client: LiveClient, area: SearchArea) -> None:
        """Replace the subscription of `client` and confirm it, or close it if Redis is down."""
        try:
            async with asyncio.timeout(AVAILABILITY_TIMEOUT_SECONDS):
                await self._available.wait()
        except TimeoutError:
            client.request_close(UNAVAILABLE_FRAME)
        else:
            self._index.set_subscription(client, area)
            client.enqueue_message(SUBSCRIBED_MESSAGE)

    def dispatch_message(self, message: SpotMessage) -> None:
        serialized_message = message.model_dump_json()
        for client in self._index.find_clients(message.spot_key):
            client.enqueue_message(serialized_message)
