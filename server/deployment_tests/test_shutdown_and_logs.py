"""One deployment serves valid and refused requests, then stops with a WebSocket open."""

import re
from typing import NamedTuple

import httpx2
import pytest
from websockets import CloseCode, ConnectionClosed

from deployment_tests.deployment import Deployment
from tests.live.sockets import receive_message
from tests.reports.factories import build_body

SPOT_KEY = "47.651_-2.763"
TARGET = f"/reports?spotKeys={SPOT_KEY}"
BODY = build_body(spotKey=SPOT_KEY, comment="private-comment", deviceTag="private-tag")
PRIVATE_PATTERN = re.compile(r"private-|47\.651_")


class Shutdown(NamedTuple):
    exit_codes: dict[str, int]
    close_code: int | None
    logs: dict[str, str]


def send_requests(client: httpx2.Client) -> list[int]:
    responses = [
        client.post("/reports", json=BODY),
        client.post("/reports", json=BODY),
        client.get(TARGET),
        client.get(f"{TARGET}0"),
        # nginx refuses these: a long body, a long target, and plain HTTP on the TLS port.
        client.post(TARGET, json=BODY | {"comment": "private-" * 2000}),
        client.get(TARGET + f",{SPOT_KEY}" * 700),
        client.get(client.base_url.join(TARGET).copy_with(scheme="http")),
    ]
    return [response.status_code for response in responses]


@pytest.fixture(scope="module")
def shutdown(deployment: Deployment) -> Shutdown:
    deployment.wait_for_log("worker", "succeeded")
    with deployment.create_client() as client:
        assert send_requests(client) == [201, 429, 200, 400, 413, 414, 400]
        with deployment.open_subscription(SPOT_KEY) as connection:
            exit_codes = deployment.stop_processes("uvicorn", "worker", "beat")
            with pytest.raises(ConnectionClosed):
                receive_message(connection)
        assert send_requests(client) == [502, 502, 502, 502, 413, 414, 400]
    exit_codes |= deployment.stop_processes("nginx")
    return Shutdown(exit_codes, connection.close_code, deployment.read_logs())


def test_every_process_exits_with_code_0(shutdown: Shutdown) -> None:
    assert shutdown.exit_codes == {"uvicorn": 0, "worker": 0, "beat": 0, "nginx": 0}


def test_websocket_closes_with_service_restart(shutdown: Shutdown) -> None:
    assert shutdown.close_code == CloseCode.SERVICE_RESTART


@pytest.mark.parametrize("name", ["uvicorn", "worker", "beat"])
def test_log_has_no_traceback(shutdown: Shutdown, name: str) -> None:
    assert "Traceback" not in shutdown.logs[name]


@pytest.mark.parametrize("name", ["access", "error", "nginx", "uvicorn", "worker", "beat"])
def test_log_omits_request_data(shutdown: Shutdown, name: str) -> None:
    assert not PRIVATE_PATTERN.search(shutdown.logs[name])


def test_access_log_records_upstream_failure(shutdown: Shutdown) -> None:
    assert '"GET /reports" 502 upstream=502' in shutdown.logs["access"]
