"""The output of real workers contains no device tag, comment or coordinates."""

import re
from pathlib import Path

import httpx2
import pytest
from fastapi import FastAPI
from sqlalchemy import URL
from websockets import ConnectionClosed
from websockets.sync.client import connect

from dev.settings import build_environment
from shorecall_server.app import create_app
from tests.live.sockets import get_live_url, receive_message
from tests.polling import wait_until
from tests.reports.factories import build_body
from tests.workers import StartWorker, Worker, run_worker

SPOT_KEY = "47.651_-2.763"
PRIVATE_FIELDS = {"spotKey": SPOT_KEY, "comment": "private-comment", "deviceTag": "private-tag"}
PRIVATE_PATTERN = re.compile(r"private-|47\.651|2\.763")


def create_failing_app() -> FastAPI:
    app = create_app()

    @app.get("/failure")
    def raise_error(value: str) -> None:
        raise ValueError(value)

    return app


def send_requests(worker: Worker) -> list[int]:
    """Send valid and invalid requests, and return their status codes."""
    payload = build_body(**PRIVATE_FIELDS)
    with httpx2.Client(base_url=worker.url, trust_env=False) as client:
        responses = [
            client.post("/reports", json=payload),
            client.post("/reports", json=payload),
            client.post("/reports", json=payload | {"windKt": "private-value"}),
            client.get("/reports", params={"spotKeys": SPOT_KEY}),
            client.get("/reports", params={"spotKeys": f"{SPOT_KEY}0"}),
        ]
    return [response.status_code for response in responses]


def read_log(worker: Worker, last_entry: str) -> str:
    wait_until(lambda: last_entry in worker.log_path.read_text(), f"{last_entry!r} in the log")
    return worker.log_path.read_text()


def test_access_log_omits_request_data(start_worker: StartWorker) -> None:
    worker = start_worker()

    assert send_requests(worker) == [201, 429, 400, 200, 400]

    assert not PRIVATE_PATTERN.search(read_log(worker, '"GET /reports HTTP/1.1" 400'))


def test_missing_table_is_500_with_traceback_that_omits_request_data(
    start_worker: StartWorker, database_url: URL
) -> None:
    # This database has no reports table, so each statement fails with its parameters bound.
    url = database_url.set(database="information_schema")
    worker = start_worker(DATABASE_URL=url.render_as_string(hide_password=False))

    assert send_requests(worker) == [500, 500, 400, 500, 400]

    assert not PRIVATE_PATTERN.search(read_log(worker, "reports/repository.py"))


def test_publish_failure_log_omits_report(start_worker: StartWorker, closed_port: int) -> None:
    worker = start_worker(REDIS_URL=f"redis://127.0.0.1:{closed_port}")

    send_requests(worker)

    assert not PRIVATE_PATTERN.search(read_log(worker, "was not published"))


def test_websocket_log_omits_subscription(start_worker: StartWorker) -> None:
    worker = start_worker()

    with connect(f"{get_live_url(worker)}?spotKeys={SPOT_KEY}", proxy=None) as connection:
        connection.send(f'{{"spotKeys": ["{SPOT_KEY}0"]}}')
        with pytest.raises(ConnectionClosed):
            receive_message(connection)

    assert not PRIVATE_PATTERN.search(read_log(worker, '"WebSocket /reports/live" [accepted]'))


def test_traceback_omits_exception_message(database_url: URL, tmp_path: Path) -> None:
    environment = build_environment(database_url)

    with run_worker(environment, tmp_path / "log", "tests.test_logs:create_failing_app") as worker:
        httpx2.get(f"{worker.url}/failure", params={"value": SPOT_KEY}, trust_env=False)

        assert not PRIVATE_PATTERN.search(read_log(worker, "raise ValueError(value)\nValueError"))
