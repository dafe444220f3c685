from datetime import timedelta

from fastapi.testclient import TestClient
from sqlalchemy import Engine

from shorecall_server.reports import repository, service
from tests.reports.factories import SPOT_KEY, build_body, fetch_ids, insert_reports


def test_deletes_only_expired_reports(client: TestClient, engine: Engine) -> None:
    insert_reports(engine, [SPOT_KEY] * 2, age_minutes=181)
    expected_ids = insert_reports(engine, [SPOT_KEY], age_minutes=179)

    assert service.delete_expired_rows(engine) == 2
    assert fetch_ids(client, SPOT_KEY) == expected_ids


def test_deletes_expired_counters_in_several_batches(client: TestClient, engine: Engine) -> None:
    for _ in range(5):
        client.post("/reports", json=build_body())
    now = service.get_current_time() + timedelta(minutes=16)

    row_count = repository.delete_expired_rows(
        engine, report_cutoff=now - service.MAX_REPORT_AGE, now=now, batch_size=2
    )

    # The other counters have a window of one hour, so only the device counters have expired.
    assert row_count == 5
