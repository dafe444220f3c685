import pytest
from fastapi.testclient import TestClient
from sqlalchemy import URL

from dev.settings import build_environment
from tests.reports.admin import run_admin
from tests.reports.factories import SPOT_KEY, build_body, fetch_ids, flag_report, post_report_id


@pytest.fixture
def environment(database_url: URL) -> dict[str, str]:
    return build_environment(database_url)


def test_lists_flagged_reports_by_flag_count(
    client: TestClient, environment: dict[str, str]
) -> None:
    disputed_id, flagged_id, _ = (post_report_id(client, comment="Spam") for _ in range(3))
    flag_report(client, disputed_id, "192.0.2.1", "192.0.2.2", "192.0.2.3")
    flag_report(client, flagged_id, "192.0.2.1")

    _, *lines = run_admin(environment, "list-flagged").stdout.splitlines()

    rows = [line.split("\t") for line in lines]
    assert [[*row[:3], row[-1]] for row in rows] == [
        [disputed_id, "3", "yes", "'Spam'"],
        [flagged_id, "1", "no", "'Spam'"],
    ]


def test_escapes_control_characters(client: TestClient, environment: dict[str, str]) -> None:
    flag_report(client, post_report_id(client, comment="é\x1b[2J\x9b\r\n\u202e"), "192.0.2.1")

    output = run_admin(environment, "list-flagged").stdout

    assert output.endswith("\t" + r"'é\x1b[2J\x9b\r\n\u202e'" + "\n")


def test_retry_does_not_restore_removed_report(
    client: TestClient, environment: dict[str, str]
) -> None:
    body = build_body(idempotencyKey="key")
    report_id = post_report_id(client, **body)
    flag_report(client, report_id, "192.0.2.1")

    run_admin(environment, "remove", report_id).check_returncode()

    assert client.post("/reports", json=body).status_code == 429
    assert fetch_ids(client, SPOT_KEY) == []


def test_remove_fails_for_unknown_id(environment: dict[str, str]) -> None:
    result = run_admin(environment, "remove", "0")

    assert (result.returncode, result.stderr) == (1, "No report of the last 3 hours has this id.\n")


def test_removes_and_warns_without_redis(
    client: TestClient, environment: dict[str, str], closed_port: int
) -> None:
    environment["REDIS_URL"] = f"redis://127.0.0.1:{closed_port}"

    result = run_admin(environment, "remove", post_report_id(client))

    assert "Redis is unavailable" in result.stderr
    assert fetch_ids(client, SPOT_KEY) == []
