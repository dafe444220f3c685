from collections.abc import Iterator

import pytest
from httpx2 import Client
from sqlalchemy import Engine, select

from deployment_tests.conftest import EXPIRED_SPOT_KEY, UNEXPIRED_SPOT_KEY
from deployment_tests.deployment import CLIENT_ADDRESS, Deployment
from shorecall_server.reports.models import ReportRecord
from tests.live.sockets import receive_message
from tests.reports.factories import build_body, fetch_reports


@pytest.fixture
def client(deployment: Deployment) -> Iterator[Client]:
    with deployment.create_client() as client:
        yield client


def test_posted_report_is_listed(client: Client) -> None:
    body = build_body(spotKey="10.000_10.000", comment="Marée haute 🌊")

    client.post("/reports", json=body).raise_for_status()

    [report] = fetch_reports(client, "10.000_10.000")
    assert report["comment"] == "Marée haute 🌊"


def test_posted_report_reaches_websocket(deployment: Deployment, client: Client) -> None:
    with deployment.open_subscription("20.000_20.000") as connection:
        response = client.post("/reports", json=build_body(spotKey="20.000_20.000"))

        assert receive_message(connection) == {"type": "report", "report": response.json()}


def test_client_cannot_choose_its_address(deployment: Deployment, client: Client) -> None:
    client.get("/address-probe", headers={"X-Forwarded-For": "127.0.0.9"})

    deployment.wait_for_log("uvicorn", "/address-probe")
    log_lines = deployment.read_logs()["uvicorn"].splitlines()
    [access_line] = [line for line in log_lines if "/address-probe" in line]
    assert f" {CLIENT_ADDRESS}:" in access_line


def test_beat_and_worker_delete_expired_report(deployment: Deployment, engine: Engine) -> None:
    deployment.wait_for_log("worker", "succeeded")

    with engine.connect() as connection:
        spot_keys = set(connection.scalars(select(ReportRecord.spot_key)))
    assert spot_keys & {EXPIRED_SPOT_KEY, UNEXPIRED_SPOT_KEY} == {UNEXPIRED_SPOT_KEY}
