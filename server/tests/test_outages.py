"""Outages of MySQL and Redis, simulated by proxies between a real worker and the services."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import httpx2
import pytest
from sqlalchemy import URL, NullPool, create_engine, select
from websockets import ConnectionClosed

from shorecall_server.reports.models import ReportRecord
from shorecall_server.settings import Settings
from tests.live.sockets import open_subscription, receive_message
from tests.polling import TIMEOUT_SECONDS, wait_until
from tests.reports.factories import SPOT_KEY, build_body
from tests.tcp_proxy import OutageKind, TcpProxy, replace_address, run_tcp_proxy
from tests.workers import StartWorker, Worker

THREAD_COUNT = 8
OUTAGE_KINDS = ["disconnected", "unresponsive"]


@pytest.fixture
def mysql_proxy(database_url: URL) -> Iterator[TcpProxy]:
    with run_tcp_proxy(database_url.host or "localhost", database_url.port or 3306) as proxy:
        yield proxy


@pytest.fixture
def worker(
    mysql_proxy: TcpProxy, redis_proxy: TcpProxy, settings: Settings, start_worker: StartWorker
) -> Worker:
    return start_worker(
        DATABASE_URL=replace_address(str(settings.database_url), mysql_proxy),
        REDIS_URL=replace_address(str(settings.redis_url), redis_proxy),
        ADDRESS_POSTS_PER_HOUR="1000000",
    )


@pytest.fixture
def http_client(worker: Worker) -> Iterator[httpx2.Client]:
    with httpx2.Client(base_url=worker.url, trust_env=False, timeout=TIMEOUT_SECONDS) as client:
        yield client


def post_report(http_client: httpx2.Client) -> httpx2.Response:
    return http_client.post("/reports", json=build_body(spotKey=SPOT_KEY))


@contextmanager
def generate_load(http_client: httpx2.Client) -> Iterator[list[httpx2.Response]]:
    """Post from THREAD_COUNT threads. The yielded list grows until the context exits."""
    responses: list[httpx2.Response] = []
    stop_event = Event()

    def post_reports() -> None:
        while not stop_event.is_set():
            responses.append(post_report(http_client))

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [executor.submit(post_reports) for _ in range(THREAD_COUNT)]
        try:
            yield responses
        finally:
            stop_event.set()
    for future in futures:
        future.result()


def wait_for_status(responses: list[httpx2.Response], status_code: int, count: int) -> None:
    start_index = len(responses)
    wait_until(
        lambda: sum(item.status_code == status_code for item in responses[start_index:]) >= count,
        f"{count} more responses with status {status_code}",
    )


def can_subscribe(worker: Worker) -> bool:
    try:
        with open_subscription(worker, SPOT_KEY):
            return True
    except ConnectionClosed:
        return False


@pytest.mark.parametrize("outage", OUTAGE_KINDS)
def test_keeps_every_accepted_report_through_mysql_and_redis_outages(
    http_client: httpx2.Client,
    mysql_proxy: TcpProxy,
    redis_proxy: TcpProxy,
    database_url: URL,
    outage: OutageKind,
) -> None:
    with generate_load(http_client) as responses:
        wait_for_status(responses, 201, count=30)
        for proxy, expected_status in ((mysql_proxy, 503), (redis_proxy, 201)):
            proxy.outage = outage
            wait_for_status(responses, expected_status, count=THREAD_COUNT + 1)
            proxy.outage = None
            wait_for_status(responses, 201, count=30)

    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        stored_ids = set(connection.scalars(select(ReportRecord.id)))
    assert {item.status_code for item in responses} == {201, 503}
    assert {int(item.json()["id"]) for item in responses if item.is_success} <= stored_ids


def test_posts_and_reads_without_redis(http_client: httpx2.Client, redis_proxy: TcpProxy) -> None:
    redis_proxy.outage = "disconnected"

    report = post_report(http_client).json()

    assert report in http_client.get("/reports", params={"spotKeys": SPOT_KEY}).json()


@pytest.mark.parametrize("outage", OUTAGE_KINDS)
def test_closes_socket_with_1013_when_redis_fails(
    worker: Worker, redis_proxy: TcpProxy, outage: OutageKind
) -> None:
    with open_subscription(worker, SPOT_KEY) as connection:
        redis_proxy.outage = outage

        with pytest.raises(ConnectionClosed, match="received 1013"):
            receive_message(connection)


def test_resumes_live_updates_when_redis_returns(
    worker: Worker, http_client: httpx2.Client, redis_proxy: TcpProxy
) -> None:
    redis_proxy.outage = "disconnected"
    wait_until(lambda: not can_subscribe(worker), "a refused subscription")

    redis_proxy.outage = None
    wait_until(lambda: can_subscribe(worker), "a confirmed subscription")

    with open_subscription(worker, SPOT_KEY) as connection:
        report = post_report(http_client).json()
        assert receive_message(connection)["report"] == report
