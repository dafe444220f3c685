import json
from collections.abc import Iterator

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from starlette.testclient import WebSocketTestSession

from shorecall_server.live import endpoints
from shorecall_server.live.channel import publish_message_sync
from shorecall_server.live.messages import RemovedMessage
from shorecall_server.settings import Settings
from tests.reports.factories import SPOT_KEY, build_body

NEARBY_SPOT_KEY = "47.653_-2.760"
DISTANT_SPOT_KEY = "47.680_-2.760"


@pytest.fixture
def websocket(client: TestClient) -> Iterator[WebSocketTestSession]:
    with client.websocket_connect("/reports/live") as session:
        yield session


def subscribe_to_spot(websocket: WebSocketTestSession, spot_key: str) -> None:
    websocket.send_json({"spotKeys": [spot_key], "radiusKm": 2})
    assert websocket.receive_json() == {"type": "subscribed"}


def receive_close(websocket: WebSocketTestSession) -> WebSocketDisconnect:
    with pytest.raises(WebSocketDisconnect) as error_info:
        websocket.receive_json()
    return error_info.value


def test_delivers_report_as_post_returns_it(
    client: TestClient, websocket: WebSocketTestSession
) -> None:
    subscribe_to_spot(websocket, SPOT_KEY)

    payload = build_body(spotKey=NEARBY_SPOT_KEY, comment='Ça "souffle" <b>fort</b> 🌊')
    report = client.post("/reports", json=payload).json()

    assert websocket.receive_json() == {"type": "report", "report": report}


def test_omits_report_outside_radius(client: TestClient, websocket: WebSocketTestSession) -> None:
    subscribe_to_spot(websocket, SPOT_KEY)

    client.post("/reports", json=build_body(spotKey=DISTANT_SPOT_KEY))
    client.post("/reports", json=build_body(spotKey=SPOT_KEY))

    assert websocket.receive_json()["report"]["spotKey"] == SPOT_KEY


def test_omits_rate_limited_report(client: TestClient, websocket: WebSocketTestSession) -> None:
    payload = build_body(spotKey=SPOT_KEY)
    subscribe_to_spot(websocket, SPOT_KEY)

    for body in (payload, payload, build_body(spotKey=NEARBY_SPOT_KEY)):
        client.post("/reports", json=body)

    spot_keys = [websocket.receive_json()["report"]["spotKey"] for _ in range(2)]
    assert spot_keys == [SPOT_KEY, NEARBY_SPOT_KEY]


def test_second_subscription_replaces_first(
    client: TestClient, websocket: WebSocketTestSession
) -> None:
    subscribe_to_spot(websocket, SPOT_KEY)
    subscribe_to_spot(websocket, DISTANT_SPOT_KEY)

    client.post("/reports", json=build_body(spotKey=SPOT_KEY))
    client.post("/reports", json=build_body(spotKey=DISTANT_SPOT_KEY))

    assert websocket.receive_json()["report"]["spotKey"] == DISTANT_SPOT_KEY


def test_sends_heartbeats(client: TestClient, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(endpoints, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with client.websocket_connect("/reports/live") as websocket:
        assert [websocket.receive_json() for _ in range(2)] == [{"type": "heartbeat"}] * 2


@pytest.mark.parametrize(
    ("message", "expected_location"),
    [
        ("", "subscription"),
        ("[]", "subscription"),
        ("{}", "spotKeys"),
        ('{"spotKeys": []}', "spotKeys"),
        ('{"spotKeys": ["47.65_-2.76"]}', "spotKeys.0"),
        (json.dumps({"spotKeys": [SPOT_KEY] * 101}), "spotKeys"),
        (json.dumps({"spotKeys": [SPOT_KEY], "radiusKm": 11}), "radiusKm"),
        (json.dumps({"spotKeys": [SPOT_KEY], "radiusKm": float("nan")}), "radiusKm"),
    ],
)
def test_closes_with_1008_and_names_invalid_field(
    websocket: WebSocketTestSession, message: str, expected_location: str
) -> None:
    websocket.send_text(message)

    close = receive_close(websocket)

    assert (close.code, close.reason.partition(":")[0]) == (1008, expected_location)


def test_closes_with_1008_on_invalid_binary_message(websocket: WebSocketTestSession) -> None:
    websocket.send_bytes(b"\xff\x00")

    assert receive_close(websocket).code == 1008


def test_closes_with_1009_on_oversized_message(websocket: WebSocketTestSession) -> None:
    websocket.send_text(" " * (endpoints.MAX_MESSAGE_BYTES + 1))

    assert receive_close(websocket).code == 1009


def test_accepts_100_keys_of_maximum_length(websocket: WebSocketTestSession) -> None:
    websocket.send_json({"spotKeys": ["-47.650_-122.760"] * 100, "radiusKm": 10})

    assert websocket.receive_json() == {"type": "subscribed"}


def test_announces_removal_published_by_another_process(
    websocket: WebSocketTestSession, settings: Settings
) -> None:
    subscribe_to_spot(websocket, SPOT_KEY)

    publish_message_sync(settings, RemovedMessage(id="7", spot_key=SPOT_KEY))

    assert websocket.receive_json() == {"type": "removed", "id": "7", "spotKey": SPOT_KEY}


def test_closes_socket_that_never_subscribes(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(endpoints, "SUBSCRIPTION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/reports/live") as websocket:
        assert receive_close(websocket).code == 1008
