from datetime import timedelta, timezone

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from shorecall_server.reports.service import get_current_time
from tests.reports.factories import SPOT_KEY, fetch_ids, insert_reports

KEY_AT_1900_M = "47.667_-2.760"
KEY_AT_2100_M = "47.669_-2.760"
DISTANT_KEY = "43.100_6.100"


def generate_adjacent_keys(key_count: int) -> list[str]:
    """Return up to 300 distinct keys within 1.5 km of SPOT_KEY."""
    return [f"47.{640 + index // 20}_-2.{750 + index % 20}" for index in range(key_count)]


def test_orders_newest_first(client: TestClient, engine: Engine) -> None:
    middle_ids = insert_reports(engine, [SPOT_KEY], age_minutes=20)
    newest_ids = insert_reports(engine, [DISTANT_KEY], age_minutes=10)
    oldest_ids = insert_reports(engine, [DISTANT_KEY], age_minutes=30)

    assert fetch_ids(client, SPOT_KEY, DISTANT_KEY) == newest_ids + middle_ids + oldest_ids


@pytest.mark.parametrize("parameters", [{}, {"since": "0001-01-01T00:00:00+23:00"}])
def test_omits_reports_older_than_3_hours(
    client: TestClient, engine: Engine, parameters: dict[str, str]
) -> None:
    insert_reports(engine, [SPOT_KEY], age_minutes=181)
    expected_ids = insert_reports(engine, [SPOT_KEY], age_minutes=179)

    assert fetch_ids(client, SPOT_KEY, **parameters) == expected_ids


def test_applies_since_with_utc_offset(client: TestClient, engine: Engine) -> None:
    insert_reports(engine, [SPOT_KEY], age_minutes=40)
    expected_ids = insert_reports(engine, [SPOT_KEY], age_minutes=20)
    since = (get_current_time() - timedelta(minutes=30)).astimezone(timezone(timedelta(hours=9)))

    assert fetch_ids(client, SPOT_KEY, since=since.isoformat()) == expected_ids


def test_returns_no_reports_for_future_since(client: TestClient, engine: Engine) -> None:
    insert_reports(engine, [SPOT_KEY])

    assert fetch_ids(client, SPOT_KEY, since="9999-12-31T23:59:59-23:00") == []


def test_matches_exact_keys_by_default(client: TestClient, engine: Engine) -> None:
    exact_id, _ = insert_reports(engine, [SPOT_KEY, "47.651_-2.760"])

    assert fetch_ids(client, SPOT_KEY) == [exact_id]


def test_matches_only_keys_within_radius(client: TestClient, engine: Engine) -> None:
    inside_id, _ = insert_reports(engine, [KEY_AT_1900_M, KEY_AT_2100_M])

    assert fetch_ids(client, SPOT_KEY, radiusKm=2) == [inside_id]


def test_lists_report_once_when_circles_overlap(client: TestClient, engine: Engine) -> None:
    expected_ids = insert_reports(engine, [SPOT_KEY])

    assert fetch_ids(client, SPOT_KEY, SPOT_KEY, KEY_AT_1900_M, radiusKm=2) == expected_ids


@pytest.mark.parametrize(
    ("first_key", "second_key"),
    [
        ("-16.800_179.999", "-16.800_-179.999"),
        ("-16.800_180.000", "-16.800_-180.000"),
        ("0.001_0.001", "-0.001_-0.001"),
        ("89.995_0.000", "89.995_180.000"),
        ("-90.000_0.000", "-89.990_77.000"),
        ("79.995_179.990", "80.005_-179.990"),
    ],
)
def test_matches_across_antimeridian_equator_and_poles(
    client: TestClient, engine: Engine, first_key: str, second_key: str
) -> None:
    first_id, second_id = insert_reports(engine, [first_key, second_key])

    assert fetch_ids(client, first_key, radiusKm=2) == [second_id, first_id]
    assert fetch_ids(client, second_key, radiusKm=2) == [second_id, first_id]


def test_returns_newest_200_reports(client: TestClient, engine: Engine) -> None:
    ids = insert_reports(engine, [SPOT_KEY] * 230)

    assert fetch_ids(client, SPOT_KEY) == ids[::-1][:200]


@pytest.mark.parametrize("dense_keys", [[SPOT_KEY] * 230, generate_adjacent_keys(230)])
def test_dense_spot_does_not_displace_reports_of_other_spot(
    client: TestClient, engine: Engine, dense_keys: list[str]
) -> None:
    other_ids = insert_reports(engine, [DISTANT_KEY], age_minutes=160)
    other_ids += insert_reports(engine, [DISTANT_KEY], age_minutes=170)
    dense_ids = insert_reports(engine, dense_keys)

    assert fetch_ids(client, SPOT_KEY, DISTANT_KEY, radiusKm=2) == dense_ids[::-1][:198] + other_ids


def test_dense_key_does_not_displace_other_key_in_radius(
    client: TestClient, engine: Engine
) -> None:
    other_ids = insert_reports(engine, [KEY_AT_1900_M], age_minutes=160)
    dense_ids = insert_reports(engine, [SPOT_KEY] * 230)

    assert fetch_ids(client, SPOT_KEY, radiusKm=2) == dense_ids[::-1][:199] + other_ids


def test_dense_spot_outside_radius_does_not_affect_result(
    client: TestClient, engine: Engine
) -> None:
    insert_reports(engine, [KEY_AT_2100_M] * 230)
    expected_ids = insert_reports(engine, [SPOT_KEY] * 3, age_minutes=60)

    assert fetch_ids(client, SPOT_KEY, radiusKm=2) == expected_ids[::-1]


def test_accepts_100_keys(client: TestClient, engine: Engine) -> None:
    spot_keys = [f"79.900_{longitude}.000" for longitude in range(100)]
    expected_ids = insert_reports(engine, spot_keys)

    assert fetch_ids(client, *spot_keys, radiusKm=10) == expected_ids[::-1]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("spotKeys", ""),
        ("spotKeys", f"{SPOT_KEY},"),
        ("spotKeys", f"{SPOT_KEY},91.000_0.000"),
        pytest.param("spotKeys", ",".join(generate_adjacent_keys(101)), id="101_keys"),
        ("radiusKm", "-1"),
        ("radiusKm", "10.1"),
        ("radiusKm", "nan"),
        ("since", "yesterday"),
        ("since", "2027-01-10T12:00:00"),
    ],
)
def test_400_names_invalid_parameter(client: TestClient, name: str, value: str) -> None:
    response = client.get("/reports", params={"spotKeys": SPOT_KEY} | {name: value})

    assert response.status_code == 400
    assert [error["loc"] for error in response.json()["detail"]] == [["query", name]]
