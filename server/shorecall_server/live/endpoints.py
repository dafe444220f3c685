import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from shorecall_server.address_limits import REFUSAL_DELAY_SECONDS, AddressLimits, get_client_network
from shorecall_server.errors import RateLimitError
from shorecall_server.live.client import CloseFrame, LiveClient
from shorecall_server.live.dependencies import AddressLimitsDependency, LiveHubDependency
from shorecall_server.live.hub import LiveHub
from shorecall_server.live.messages import HEARTBEAT_MESSAGE
from shorecall_server.reports.geo import SearchArea
from shorecall_server.reports.schemas import ReportArea

MAX_MESSAGE_BYTES = 4096
# RFC 6455 limits a close frame to 125 bytes, of which the code takes 2.
MAX_CLOSE_REASON_BYTES = 123
HEARTBEAT_INTERVAL_SECONDS = 25
CLOSE_TIMEOUT_SECONDS = 2
SUBSCRIPTION_TIMEOUT_SECONDS = 10
NO_SUBSCRIPTION_FRAME = CloseFrame(
    status.WS_1008_POLICY_VIOLATION, f"No subscription within {SUBSCRIPTION_TIMEOUT_SECONDS} s."
)
MESSAGE_TOO_BIG_FRAME = CloseFrame(
    status.WS_1009_MESSAGE_TOO_BIG, f"The message exceeds {MAX_MESSAGE_BYTES} bytes."
)

router = APIRouter()


@router.websocket("/reports/live")
async def stream_reports(
    websocket: WebSocket, hub: LiveHubDependency, limits: AddressLimitsDependency
) -> None:
    address = get_client_network(websocket)
    # A client that has stopped reading also blocks the close frame, which raises TimeoutError.
    with suppress(WebSocketDisconnect, TimeoutError):
        await websocket.accept()
        try:
            await limits.count_subscription(address, byte_count=0)
            with limits.count_socket(address), hub.register_client() as client:
                close_frame = await serve_client(websocket, hub, limits, client)
        except RateLimitError as error:
            close_frame = await delay_refusal(error)
        if close_frame:
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await websocket.close(*close_frame)


async def serve_client(
    websocket: WebSocket, hub: LiveHub, limits: AddressLimits, client: LiveClient
) -> CloseFrame | None:
    """Return the close frame to send, or None if the peer has disconnected."""
    close_frame = None
    try:
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(receive_subscriptions(websocket, hub, limits, client)),
                task_group.create_task(send_messages(websocket, client)),
                task_group.create_task(enqueue_heartbeats(client)),
            ]
            close_frame = await client.close_frame
            for task in tasks:
                task.cancel()
    except* WebSocketDisconnect:
        close_frame = None
    return close_frame


async def receive_subscriptions(
    websocket: WebSocket, hub: LiveHub, limits: AddressLimits, client: LiveClient
) -> None:
    address = get_client_network(websocket)
    try:
        async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
            payload = await receive_payload(websocket)
        while len(payload) <= MAX_MESSAGE_BYTES:
            await limits.count_subscription(address, len(payload))
            area = ReportArea.model_validate_json(payload)
            await hub.subscribe_client(client, SearchArea(area.spot_keys, area.radius_km))
            payload = await receive_payload(websocket)
        client.request_close(MESSAGE_TOO_BIG_FRAME)
    except TimeoutError:
        client.request_close(NO_SUBSCRIPTION_FRAME)
    except ValidationError as error:
        client.request_close(create_rejection_frame(error))
    except RateLimitError as error:
        client.request_close(await delay_refusal(error))


async def delay_refusal(error: RateLimitError) -> CloseFrame:
    await asyncio.sleep(REFUSAL_DELAY_SECONDS)
    return CloseFrame(status.WS_1013_TRY_AGAIN_LATER, str(error))


async def receive_payload(websocket: WebSocket) -> bytes:
    """Return the next text or binary message. `receive_text` raises KeyError on a binary one."""
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    payload: bytes = event.get("bytes") or (event.get("text") or "").encode()
    return payload


def create_rejection_frame(error: ValidationError) -> CloseFrame:
    first_error = error.errors()[0]
    location = ".".join(map(str, first_error["loc"])) or "subscription"
    reason = f"{location}: {first_error['msg']}".encode()[:MAX_CLOSE_REASON_BYTES]
    return CloseFrame(status.WS_1008_POLICY_VIOLATION, reason.decode(errors="ignore"))


async def send_messages(websocket: WebSocket, client: LiveClient) -> None:
    while True:
        await websocket.send_text(await client.queue.get())


async def enqueue_heartbeats(client: LiveClient) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        client.enqueue_message(HEARTBEAT_MESSAGE)
