from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine, select

from shorecall_server.reports import rate_limits, repository, service
from shorecall_server.reports.models import FlagRecord
from tests.reports.factories import (
    SPOT_KEY,
    build_body,
    fetch_reports,
    flag_report,
    insert_reports,
    post_report_id,
)

ADDRESSES = ["192.0.2.1", "192.0.2.2", "2001:db8::1"]


def list_flag_hashes(engine: Engine) -> list[str]:
    with engine.connect() as connection:
        return list(connection.scalars(select(FlagRecord.network_hash)))


def test_flags_of_3_addresses_hide_only_comment(client: TestClient) -> None:
    report = client.post("/reports", json=build_body(comment="Spam")).json()

    assert flag_report(client, report["id"], *ADDRESSES) == [204] * 3

    assert fetch_reports(client, SPOT_KEY) == [report | {"comment": "", "isDisputed": True}]


@pytest.mark.parametrize(
    "addresses",
    [
        ["192.0.2.1", "192.0.2.2", "192.0.2.2", "::ffff:192.0.2.1"],
        ["2001:db8:0:1::1", "2001:db8:0:2::1", "2001:db8:0:ff00::1", "192.0.2.1"],
    ],
)
def test_flags_of_2_subscribers_change_nothing(client: TestClient, addresses: list[str]) -> None:
    report = client.post("/reports", json=build_body(comment="Squall")).json()

    assert flag_report(client, report["id"], *addresses) == [204] * 4

    assert fetch_reports(client, SPOT_KEY) == [report]


def test_retry_of_disputed_post_returns_no_comment(client: TestClient) -> None:
    body = build_body(comment="Spam", idempotencyKey="key")
    flag_report(client, post_report_id(client, **body), *ADDRESSES)

    assert client.post("/reports", json=body).json()["comment"] == ""


@pytest.mark.parametrize("report_id", ["0", "-1", "unknown", "9" * 60])
def test_404_for_unknown_report(client: TestClient, report_id: str) -> None:
    response = client.post(f"/reports/{report_id}/flags")

    assert response.status_code == 404
    assert response.json() == {"detail": "No report of the last 3 hours has this id."}


def test_404_for_expired_report(client: TestClient, engine: Engine) -> None:
    [report_id] = insert_reports(engine, [SPOT_KEY], age_minutes=181)

    assert flag_report(client, report_id, ADDRESSES[0]) == [404]


def test_limits_new_flags_of_address(
    client: TestClient, engine: Engine, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(rate_limits, "ADDRESS_FLAGS_PER_HOUR", 2)
    ids = insert_reports(engine, [SPOT_KEY] * 3)

    responses = [client.post(f"/reports/{ids[index]}/flags") for index in (0, 0, 1, 0, 2)]

    assert [response.status_code for response in responses] == [204, 204, 204, 204, 429]
    assert int(responses[-1].headers["Retry-After"]) > 0


def test_flags_of_one_address_have_different_hashes(client: TestClient, engine: Engine) -> None:
    for report_id in insert_reports(engine, [SPOT_KEY] * 2):
        flag_report(client, report_id, ADDRESSES[0])

    assert len(set(list_flag_hashes(engine))) == 2


def test_deletes_flags_with_expired_report(client: TestClient, engine: Engine) -> None:
    assert flag_report(client, post_report_id(client), ADDRESSES[0]) == [204]
    now = service.get_current_time() + timedelta(hours=4)

    repository.delete_expired_rows(engine, report_cutoff=now - service.MAX_REPORT_AGE, now=now)

    assert list_flag_hashes(engine) == []
