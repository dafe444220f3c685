import json
from datetime import datetime
from unittest.mock import DEFAULT, patch

import pymysql
import pytest
from fastapi.testclient import TestClient
from pydantic import MySQLDsn
from sqlalchemy.exc import OperationalError

from shorecall_server.app import create_app
from shorecall_server.reports import repository
from shorecall_server.reports.service import get_current_time
from shorecall_server.settings import Settings
from tests.reports.factories import JSON_HEADERS, SPOT_KEY, build_body, fetch_reports


def test_returns_201_with_report_and_without_device_tag(client: TestClient) -> None:
    response = client.post("/reports", json=build_body())

    report = response.json()
    assert response.status_code == 201
    assert report == {
        "id": report["id"],
        "spotKey": SPOT_KEY,
        "windKt": 18,
        "gustKt": 24.5,
        "dirDeg": 270,
        "seaState": "chop",
        "currentFeel": 2,
        "comment": "",
        "createdAt": report["createdAt"],
        "isDisputed": False,
    }


def test_get_returns_same_report_as_post(client: TestClient) -> None:
    report = client.post("/reports", json=build_body(windKt=12.3456789)).json()

    assert fetch_reports(client, SPOT_KEY) == [report]


def test_ignores_client_timestamp(client: TestClient) -> None:
    start_time = get_current_time()

    report = client.post("/reports", json=build_body(createdAt="2099-01-01T00:00:00Z")).json()

    assert report["createdAt"].endswith("Z")
    assert start_time <= datetime.fromisoformat(report["createdAt"]) <= get_current_time()


@pytest.mark.parametrize(
    "comment",
    [
        "🌊" * 200,
        "🏄🏽\u200d♀️ 🇫🇷",
        "Ça forcit, très agité, e\u0301",
        "\"double\" 'single' \\ %s %(name)s :name",
        "<b>big</b> &amp; <script>alert(1)</script>",
        "  two\nlines  ",
    ],
    ids=["max_length", "emoji", "accents", "quotes", "markup", "whitespace"],
)
def test_returns_comment_unchanged(client: TestClient, comment: str) -> None:
    client.post("/reports", json=build_body(comment=comment))

    assert [report["comment"] for report in fetch_reports(client, SPOT_KEY)] == [comment]


@pytest.mark.parametrize(
    "overrides",
    [
        {"windKt": 0, "gustKt": 0, "dirDeg": 0, "currentFeel": 1, "spotKey": "-90.000_-180.000"},
        {"windKt": 100, "gustKt": 150, "dirDeg": 360, "currentFeel": 5, "spotKey": "90.000_0.000"},
    ],
)
def test_accepts_boundary_values(client: TestClient, overrides: dict[str, object]) -> None:
    assert client.post("/reports", json=build_body(**overrides)).status_code == 201


INVALID_VALUES: dict[str, list[object]] = {
    "windKt": [-0.1, 100.1, float("nan"), float("inf"), True, "12", None],
    "gustKt": [17.9, 150.1],
    "dirDeg": [-1, 360.1],
    "seaState": ["huge", "Flat"],
    "currentFeel": [0, 6, 2.5, True],
    "comment": ["🌊" * 201, "\x00", "\ud800"],
    "deviceTag": ["", "x" * 129, "\ud800"],
    "spotKey": [
        "47.65_-2.76",
        "47.650,-2.760",
        "047.650_-2.760",
        "-0.000_1.000",
        "90.001_0.000",
        "0.000_-180.001",
        "47.650_-2.760\n",
        "4\u0667.650_-2.760",
    ],
}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [(name, value) for name, values in INVALID_VALUES.items() for value in values],
    ids=lambda value: ascii(value)[:20],
)
def test_400_names_invalid_field(client: TestClient, field_name: str, value: object) -> None:
    content = json.dumps(build_body(**{field_name: value}))

    response = client.post("/reports", content=content, headers=JSON_HEADERS)

    assert response.status_code == 400
    assert [error["loc"] for error in response.json()["detail"]] == [["body", field_name]]


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 4000], ids=len)
def test_returns_400_for_malformed_body(client: TestClient, content: bytes) -> None:
    assert client.post("/reports", content=content, headers=JSON_HEADERS).status_code == 400


@pytest.mark.parametrize(("byte_count", "expected_status"), [(4096, 201), (4097, 413)])
@pytest.mark.parametrize("is_chunked", [False, True])
def test_limits_body_to_4_kb(
    client: TestClient, byte_count: int, expected_status: int, is_chunked: bool
) -> None:
    body = json.dumps(build_body()).ljust(byte_count).encode()

    response = client.post(
        "/reports", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert response.status_code == expected_status


def test_returns_503_when_mysql_is_unavailable(settings: Settings, closed_port: int) -> None:
    settings.database_url = MySQLDsn(f"mysql+pymysql://root@127.0.0.1:{closed_port}/shorecall")

    with TestClient(create_app(settings)) as client:
        response = client.post("/reports", json=build_body())

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unavailable."}


def test_retries_transaction_after_deadlock(client: TestClient) -> None:
    deadlock = OperationalError(None, None, pymysql.OperationalError(1213, "Deadlock found"))

    with patch.object(
        repository, "insert_report", wraps=repository.insert_report, side_effect=[deadlock, DEFAULT]
    ):
        response = client.post("/reports", json=build_body())

    assert fetch_reports(client, SPOT_KEY) == [response.json()]
