"""The per-address limits on reads, writes, sockets and subscriptions."""

import asyncio
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import ExitStack
from datetime import UTC, datetime

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import Engine
from starlette.testclient import WebSocketTestSession
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dev.settings import DevSettings
from shorecall_server import address_limits
from shorecall_server.address_limits import MAX_ADDRESS_COUNT, AddressLimits
from shorecall_server.app import create_app
from shorecall_server.database import POOL_SIZE
from shorecall_server.errors import RateLimitError
from shorecall_server.reports.repository import lock_report
from shorecall_server.settings import Settings
from tests.reports.factories import build_body

SPOT_KEYS = [f"47.{index:03}_-2.760" for index in range(100)]
CLIENT_COUNT = 50
MAX_ATTEMPT_COUNT = 300
ADDRESS = "192.0.2.1"


@pytest.fixture
def client(settings: Settings) -> Iterator[TestClient]:
    """A client that acts as the trusted proxy, so that X-Forwarded-For sets the address."""
    app = create_app(DevSettings(database_url=settings.database_url, cors_origins=["*"]))
    app.add_middleware(ProxyHeadersMiddleware)
    with TestClient(app, client=("127.0.0.1", 1), headers={"X-Forwarded-For": ADDRESS}) as client:
        yield client


def read_reports(client: TestClient, address: str = ADDRESS, key_count: int = 100) -> Response:
    headers = {"X-Forwarded-For": address, "Origin": "http://localhost"}
    params = {"spotKeys": ",".join(SPOT_KEYS[:key_count])}
    return client.get("/reports", params=params, headers=headers)


def read_until_refused(client: TestClient, address_format: str = ADDRESS) -> Response:
    for index in range(MAX_ATTEMPT_COUNT):
        response = read_reports(client, address_format.format(index))
        if response.status_code != 200:
            break
    return response


def subscribe_to_spots(websocket: WebSocketTestSession, key_count: int) -> None:
    websocket.send_json({"spotKeys": SPOT_KEYS[:key_count], "radiusKm": 2})
    assert websocket.receive_json() == {"type": "subscribed"}


def test_refuses_repeated_reads_with_429(client: TestClient) -> None:
    response = read_until_refused(client)

    assert response.status_code == 429
    assert response.json()["limit"] == "address"
    assert int(response.headers["Retry-After"]) > 0
    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_counts_ipv6_network_as_one_address(client: TestClient) -> None:
    assert read_until_refused(client, "2001:db8::{:x}").status_code == 429


def test_ignores_addresses_that_the_client_prepends(client: TestClient) -> None:
    assert read_until_refused(client, f"2001:db8:{{:x}}::1, {ADDRESS}").status_code == 429


def test_closes_resubscribing_socket_with_1013(client: TestClient) -> None:
    with client.websocket_connect("/reports/live") as websocket:
        for _ in range(MAX_ATTEMPT_COUNT):
            websocket.send_json({"spotKeys": SPOT_KEYS})

        with pytest.raises(WebSocketDisconnect, check=lambda error: error.code == 1013):
            [websocket.receive_json() for _ in range(MAX_ATTEMPT_COUNT)]


def test_refused_address_can_post_and_does_not_affect_another(client: TestClient) -> None:
    read_until_refused(client)

    assert client.post("/reports", json=build_body()).status_code == 201
    assert read_reports(client, "192.0.2.2").status_code == 200


def test_writes_blocked_on_a_lock_leave_connections_to_another_address(
    client: TestClient, engine: Engine
) -> None:
    report_id = client.post("/reports", json=build_body()).json()["id"]
    flags_path = f"/reports/{report_id}/flags"

    with ThreadPoolExecutor(2 * POOL_SIZE) as executor, engine.begin() as connection:
        lock_report(connection, int(report_id), since=datetime.fromtimestamp(0, UTC))
        flags = [executor.submit(client.post, flags_path) for _ in range(2 * POOL_SIZE)]
        wait(flags, timeout=0.5)
        response = client.post(
            "/reports", json=build_body(), headers={"X-Forwarded-For": "192.0.2.2"}
        )
        finished_count = sum(flag.done() for flag in flags)

    assert response.status_code == 201
    # If the flags held the whole pool, the post would have waited for their timeouts.
    assert finished_count < POOL_SIZE


def test_limits_open_sockets(settings: Settings) -> None:
    app = create_app(settings.model_copy(update={"address_sockets": 1}))

    with TestClient(app) as client, client.websocket_connect("/reports/live") as websocket:
        subscribe_to_spots(websocket, key_count=1)
        with (
            client.websocket_connect("/reports/live") as second_websocket,
            pytest.raises(WebSocketDisconnect, check=lambda error: error.code == 1013),
        ):
            subscribe_to_spots(second_websocket, key_count=1)


def test_closed_socket_no_longer_counts(settings: Settings) -> None:
    app = create_app(settings.model_copy(update={"address_sockets": 1}))

    with TestClient(app) as client:
        for _ in range(2):
            with client.websocket_connect("/reports/live") as websocket:
                subscribe_to_spots(websocket, key_count=1)


def test_refuses_read_after_queue_timeout(
    settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(address_limits, "QUEUE_TIMEOUT_SECONDS", 0.01)

    async def start_three_reads() -> None:
        limits = AddressLimits(settings)
        for _ in range(3):
            await limits.get_quota(ADDRESS).reads.start_request(byte_count=0)

    with pytest.raises(RateLimitError, match="2 concurrent reads"):
        asyncio.run(asyncio.wait_for(start_three_reads(), timeout=5))


def test_bounds_tracked_addresses(settings: Settings) -> None:
    limits = AddressLimits(settings)

    for index in range(MAX_ADDRESS_COUNT + 1):
        limits.get_quota(f"2001:db8:{index:x}::/64")

    assert limits.get_quota.cache_info().currsize == MAX_ADDRESS_COUNT


def test_serves_50_connected_clients_of_one_address(client: TestClient) -> None:
    with ExitStack() as stack:
        for _ in range(CLIENT_COUNT):
            assert read_reports(client, key_count=30).status_code == 200
            subscribe_to_spots(stack.enter_context(client.websocket_connect("/reports/live")), 30)
            assert read_reports(client, key_count=30).status_code == 200
