"""GET /reports where the searched cells hold far more reports than a response."""

from datetime import UTC, datetime, timedelta
from random import Random

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Connection, Engine, text

from benchmarks.dataset import format_spot_key, insert_rows
from shorecall_server.reports import candidate_repository, repository, service
from shorecall_server.reports.geo import SearchArea, compute_cell, parse_spot_key
from tests.reports.factories import SPOT_KEY, fetch_ids, insert_reports

ROW_COUNT = 20_000
# In a cell of the scattered reports, but south of all of them.
EMPTY_KEY = "47.605_-2.760"
SPARSE_KEY = "43.150_6.150"


@pytest.fixture
def scattered_reports(engine: Engine) -> None:
    random = Random(1)
    positions = [
        (random.uniform(47.61, 47.7), random.uniform(-2.9, -2.7)) for _ in range(ROW_COUNT)
    ]
    insert_rows(engine.url, list(map(format_spot_key, positions)))


def count_rows_read(connection: Connection) -> int:
    rows = connection.execute(text("SHOW SESSION STATUS LIKE 'Handler_read%'"))
    return sum(int(value) for _, value in rows)


@pytest.mark.usefixtures("scattered_reports")
def test_bounds_rows_read(engine: Engine) -> None:
    with engine.connect() as connection:
        initial_count = count_rows_read(connection)

        reports = service.list_reports(connection, SearchArea([SPOT_KEY], 10), since=None)

        assert len(reports) == 200
        assert count_rows_read(connection) - initial_count < ROW_COUNT / 4


@pytest.mark.usefixtures("scattered_reports")
def test_lists_all_reports_of_sparse_spot(client: TestClient, engine: Engine) -> None:
    sparse_ids = insert_reports(engine, ["43.151_6.150"] * 3, age_minutes=170)
    insert_reports(engine, ["43.199_6.199"])

    assert fetch_ids(client, SPOT_KEY, SPARSE_KEY, radiusKm=2)[-3:] == sparse_ids[::-1]


@pytest.mark.usefixtures("scattered_reports")
def test_lists_old_report_of_exact_key(client: TestClient, engine: Engine) -> None:
    expected_ids = insert_reports(engine, [EMPTY_KEY], age_minutes=170)

    assert fetch_ids(client, EMPTY_KEY) == expected_ids


def test_fills_response_from_dense_spot_beside_sparse_spots(
    client: TestClient, engine: Engine
) -> None:
    sparse_keys = [f"{latitude}.050_0.050" for latitude in range(50)]
    sparse_ids = insert_reports(engine, sparse_keys, age_minutes=60)
    dense_ids = insert_reports(engine, [SPOT_KEY] * 450)

    assert fetch_ids(client, SPOT_KEY, *sparse_keys) == (sparse_ids + dense_ids[-150:])[::-1]


def test_many_keys_do_not_load_reports_that_are_discarded(
    engine: Engine, monkeypatch: pytest.MonkeyPatch
) -> None:
    insert_reports(engine, [SPOT_KEY] * 201)
    empty_keys = [f"{latitude}.050_0.050" for latitude in range(service.MIN_PROBED_KEY_COUNT)]
    monkeypatch.delattr(repository, "list_reports_in_cells")

    with engine.connect() as connection:
        reports = service.list_reports(connection, SearchArea([SPOT_KEY, *empty_keys], 0), None)

    assert len(reports) == 200


def test_priority_scan_continues_in_the_next_batch_of_cells(engine: Engine) -> None:
    limit = candidate_repository.CELL_BATCH_SIZE + 5
    spot_keys = [f"0.050_{longitude}.050" for longitude in range(limit + 5)]
    ids = insert_reports(engine, spot_keys)
    cells = [compute_cell(parse_spot_key(spot_key)) for spot_key in spot_keys]
    since = datetime.now(UTC) - timedelta(hours=1)

    with engine.connect() as connection:
        candidates = candidate_repository.list_by_min_priority(connection, cells, since, 0, limit)

    assert {str(candidate.id) for candidate in candidates} == set(ids[-limit:])
