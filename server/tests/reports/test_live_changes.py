"""What a subscriber receives. A final post marks the end of the messages."""

from concurrent.futures import ThreadPoolExecutor

import httpx2
from sqlalchemy import URL

from dev.settings import build_environment
from tests.live.sockets import open_subscription, receive_message
from tests.reports.admin import run_admin
from tests.reports.factories import SPOT_KEY, post_report_id
from tests.workers import StartWorker


def test_publishes_retried_post_once(start_worker: StartWorker) -> None:
    worker = start_worker()
    with (
        httpx2.Client(base_url=worker.url) as client,
        open_subscription(worker, SPOT_KEY) as socket,
    ):
        ids = [post_report_id(client, deviceTag="tag", idempotencyKey="key") for _ in range(2)]
        final_id = post_report_id(client)

        assert [receive_message(socket)["report"]["id"] for _ in range(2)] == [ids[0], final_id]


def test_publishes_dispute_once_under_concurrent_flags(start_worker: StartWorker) -> None:
    worker = start_worker()
    with (
        httpx2.Client(base_url=worker.url) as client,
        open_subscription(worker, SPOT_KEY) as socket,
    ):
        report_id = post_report_id(client, comment="Spam")
        report = receive_message(socket)["report"]

        def post_flag(index: int) -> int:
            headers = {"X-Forwarded-For": f"192.0.2.{index // 2}"}
            return client.post(f"/reports/{report_id}/flags", headers=headers).status_code

        with ThreadPoolExecutor(20) as executor:
            assert set(executor.map(post_flag, range(20))) == {204}

        assert receive_message(socket)["report"] == report | {"comment": "", "isDisputed": True}
        final_id = post_report_id(client)
        assert receive_message(socket)["report"]["id"] == final_id


def test_announces_removal(start_worker: StartWorker, database_url: URL) -> None:
    worker = start_worker()
    with (
        httpx2.Client(base_url=worker.url) as client,
        open_subscription(worker, SPOT_KEY) as socket,
    ):
        report_id = post_report_id(client)
        receive_message(socket)

        run_admin(build_environment(database_url), "remove", report_id).check_returncode()

        assert receive_message(socket) == {"type": "removed", "id": report_id, "spotKey": SPOT_KEY}
