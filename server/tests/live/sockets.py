"""A WebSocket client for real workers."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from websockets.sync.client import ClientConnection, connect

from tests.polling import TIMEOUT_SECONDS
from tests.workers import Worker


def get_live_url(worker: Worker) -> str:
    return f"{worker.url.replace('http', 'ws', 1)}/reports/live"


@contextmanager
def open_subscription(worker: Worker, spot_key: str) -> Iterator[ClientConnection]:
    """Raise ConnectionClosed if the server does not confirm the subscription."""
    with connect(get_live_url(worker), proxy=None, compression=None) as connection:
        connection.send(json.dumps({"spotKeys": [spot_key], "radiusKm": 2}))
        assert receive_message(connection) == {"type": "subscribed"}
        yield connection


def receive_message(connection: ClientConnection) -> dict[str, Any]:
    """Return the next message that is not a heartbeat."""
    while True:
        message: dict[str, Any] = json.loads(connection.recv(TIMEOUT_SECONDS))
        if message["type"] != "heartbeat":
            return message
