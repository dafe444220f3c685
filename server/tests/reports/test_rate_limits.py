from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import pytest
from fastapi.testclient import TestClient
from httpx2 import Client, Limits
from sqlalchemy import Engine, select

from shorecall_server.database import Base
from shorecall_server.reports import service
from shorecall_server.reports.identifiers import normalize_address
from shorecall_server.settings import Settings
from tests.polling import TIMEOUT_SECONDS
from tests.reports.factories import SPOT_KEY, build_body, fetch_ids
from tests.workers import StartWorker, Worker


class FakeClock:
    def __init__(self) -> None:
        self.now = service.get_current_time()

    def advance_time(self, **duration: float) -> None:
        self.now += timedelta(**duration)


@pytest.fixture
def clock(monkeypatch: pytest.MonkeyPatch) -> FakeClock:
    clock = FakeClock()
    monkeypatch.setattr(service, "get_current_time", lambda: clock.now)
    return clock


def post_report(client: Client, **overrides: object) -> int:
    return client.post("/reports", json=build_body(**overrides)).status_code


def post_concurrently(workers: list[Worker], bodies: list[dict[str, object]]) -> Counter[int]:
    barrier = Barrier(len(bodies))
    with (
        Client(timeout=TIMEOUT_SECONDS, limits=Limits(max_keepalive_connections=0)) as client,
        ThreadPoolExecutor(len(bodies)) as executor,
    ):

        def post_body(index: int) -> int:
            barrier.wait()
            url = f"{workers[index % len(workers)].url}/reports"
            return client.post(url, json=bodies[index]).status_code

        return Counter(executor.map(post_body, range(len(bodies))))


def post_with_forwarded_for(worker: Worker, header_values: list[str]) -> list[int]:
    with Client(base_url=worker.url, timeout=TIMEOUT_SECONDS) as client:
        return [
            client.post(
                "/reports", json=build_body(), headers={"X-Forwarded-For": value}
            ).status_code
            for value in header_values
        ]


def test_429_has_remaining_seconds_in_retry_after(client: TestClient, clock: FakeClock) -> None:
    post_report(client, deviceTag="tag")
    clock.advance_time(minutes=5)

    response = client.post("/reports", json=build_body(deviceTag="tag"))

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


def test_rejected_post_does_not_extend_15_minute_window(
    client: TestClient, clock: FakeClock
) -> None:
    post_report(client, deviceTag="tag")

    clock.advance_time(minutes=15, milliseconds=-1)
    assert post_report(client, deviceTag="tag") == 429
    clock.advance_time(milliseconds=1)
    assert post_report(client, deviceTag="tag") == 201


@pytest.mark.parametrize("overrides", [{"deviceTag": "TAG"}, {"spotKey": "47.651_-2.760"}])
def test_accepts_other_tag_or_key(client: TestClient, overrides: dict[str, str]) -> None:
    post_report(client, deviceTag="tag")

    assert post_report(client, **{"deviceTag": "tag"} | overrides) == 201


def test_limits_address_for_one_hour(
    client: TestClient, settings: Settings, clock: FakeClock
) -> None:
    settings.address_posts_per_hour = 2
    assert [post_report(client), post_report(client)] == [201, 201]

    response = client.post("/reports", json=build_body())
    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")
    clock.advance_time(hours=1)
    assert post_report(client) == 201


def test_rejected_post_does_not_count_for_address(client: TestClient, settings: Settings) -> None:
    settings.address_posts_per_hour = 2

    assert [post_report(client, deviceTag=tag) for tag in "aabc"] == [201, 429, 201, 429]


def test_stores_neither_device_tag_nor_address(client: TestClient, engine: Engine) -> None:
    assert post_report(client, deviceTag="private-tag") == 201

    with engine.connect() as connection:
        rows = [connection.execute(select(table)).all() for table in Base.metadata.sorted_tables]

    assert "private-tag" not in str(rows)
    assert "testclient" not in str(rows)


def test_accepts_1_of_50_concurrent_posts_on_two_workers(
    client: TestClient, start_worker: StartWorker
) -> None:
    status_counts = post_concurrently([start_worker(), start_worker()], [build_body()] * 50)

    assert status_counts == {201: 1, 429: 49}
    assert len(fetch_ids(client, SPOT_KEY)) == 1


def test_limits_concurrent_posts_from_one_address_without_redis(
    start_worker: StartWorker, closed_port: int
) -> None:
    environment = {"ADDRESS_POSTS_PER_HOUR": "7", "REDIS_URL": f"redis://127.0.0.1:{closed_port}"}
    workers = [start_worker(**environment), start_worker(**environment)]

    assert post_concurrently(workers, [build_body() for _ in range(50)]) == {201: 7, 429: 43}


def test_uses_address_that_trusted_proxy_appended(start_worker: StartWorker) -> None:
    worker = start_worker(ADDRESS_POSTS_PER_HOUR="1", FORWARDED_ALLOW_IPS="127.0.0.1")

    statuses = post_with_forwarded_for(worker, ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"])

    assert statuses == [201, 201, 429]


def test_ignores_forwarded_for_from_untrusted_peer(start_worker: StartWorker) -> None:
    worker = start_worker(ADDRESS_POSTS_PER_HOUR="1", FORWARDED_ALLOW_IPS="192.0.2.200")

    assert post_with_forwarded_for(worker, ["192.0.2.1", "192.0.2.2"]) == [201, 429]


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_normalizes_address(address: str, expected: str) -> None:
    assert normalize_address(address) == expected
