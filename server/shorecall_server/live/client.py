import asyncio
from typing import NamedTuple

from fastapi import status

MAX_QUEUED_MESSAGES = 100


class CloseFrame(NamedTuple):
    code: int
    reason: str


QUEUE_OVERFLOW_FRAME = CloseFrame(
    status.WS_1013_TRY_AGAIN_LATER, f"More than {MAX_QUEUED_MESSAGES} messages are unread."
)


class LiveClient:
    """The outgoing messages of one WebSocket. Producers never wait for the network."""

    def __init__(self) -> None:
        self.queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.close_frame: asyncio.Future[CloseFrame] = asyncio.get_running_loop().create_future()

    def enqueue_message(self, message: str) -> None:
        """Queue `message`. A full queue closes the socket, so that no report is lost silently."""
        try:
            self.queue.put_nowait(message)
        except asyncio.QueueFull:
            self.request_close(QUEUE_OVERFLOW_FRAME)

    def request_close(self, close_frame: CloseFrame) -> None:
        if not self.close_frame.done():
            self.close_frame.set_result(close_frame)
