"""Each accepted report reaches every subscribed socket, or the socket is closed."""

from datetime import UTC, datetime

import httpx2
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from websockets import ConnectionClosed

from shorecall_server.app import create_app
from shorecall_server.live.channel import MAX_PENDING_MESSAGES, ReportChannel
from shorecall_server.reports.schemas import Report
from shorecall_server.settings import Settings
from tests.live.sockets import open_subscription, receive_message
from tests.polling import wait_until
from tests.reports.factories import SPOT_KEY, build_body
from tests.tcp_proxy import OutageKind, TcpProxy, replace_address
from tests.workers import StartWorker


def publish_burst(client: TestClient, report_count: int) -> None:
    """Publish `report_count` reports in one iteration of the worker's event loop."""
    channel: ReportChannel = client.app_state["report_channel"]
    fields = build_body(comment="", createdAt=datetime.now(UTC), isDisputed=False)

    def publish_reports() -> None:
        for report_id in range(report_count):
            channel.publish_report(Report.model_validate(fields | {"id": report_id}))

    assert client.portal
    client.portal.call(publish_reports)


def disconnect_before_responses(app: FastAPI) -> FastAPI:
    """Make `send` raise OSError, as ASGI specifies for a client that has disconnected."""

    async def raise_disconnect(_message: Message) -> None:
        raise ConnectionResetError

    def create_middleware(inner_app: ASGIApp) -> ASGIApp:
        async def call_app(scope: Scope, receive: Receive, send: Send) -> None:
            await inner_app(scope, receive, raise_disconnect if scope["type"] == "http" else send)

        return call_app

    app.add_middleware(create_middleware)
    return app


def test_delivers_burst_larger_than_redis_pool(
    client: TestClient, start_worker: StartWorker
) -> None:
    report_count = 670

    with open_subscription(start_worker(), SPOT_KEY) as connection:
        publish_burst(client, report_count)

        report_ids = [receive_message(connection)["report"]["id"] for _ in range(report_count)]

    assert report_ids == [str(report_id) for report_id in range(report_count)]


@pytest.mark.parametrize("outage", ["disconnected", "unresponsive"])
def test_delivers_to_another_worker_after_failed_publish(
    start_worker: StartWorker, settings: Settings, redis_proxy: TcpProxy, outage: OutageKind
) -> None:
    worker = start_worker(REDIS_URL=replace_address(str(settings.redis_url), redis_proxy))

    with open_subscription(start_worker(), SPOT_KEY) as connection:
        redis_proxy.outage = outage
        response = httpx2.post(f"{worker.url}/reports", json=build_body(), trust_env=False)
        wait_until(lambda: "was not published" in worker.log_path.read_text(), "a failed publish")
        redis_proxy.outage = None

        assert receive_message(connection)["report"] == response.json()


def test_delivers_report_of_disconnected_poster(
    start_worker: StartWorker, settings: Settings
) -> None:
    with (
        open_subscription(start_worker(), SPOT_KEY) as connection,
        TestClient(disconnect_before_responses(create_app(settings))) as client,
    ):
        with pytest.raises(ConnectionResetError):
            client.post("/reports", json=build_body())

        assert receive_message(connection)["report"]["spotKey"] == SPOT_KEY


def test_closes_socket_on_another_worker_when_messages_are_discarded(
    client: TestClient, start_worker: StartWorker
) -> None:
    with open_subscription(start_worker(), SPOT_KEY) as connection:
        publish_burst(client, MAX_PENDING_MESSAGES + 1)

        with pytest.raises(ConnectionClosed, match="received 1013"):
            receive_message(connection)
