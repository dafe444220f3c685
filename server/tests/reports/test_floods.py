"""One address that posts as much as it can, beside other riders."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from shorecall_server.settings import Settings
from tests.reports.factories import (
    SPOT_KEY,
    build_body,
    create_client,
    fetch_ids,
    insert_reports,
    post_report_id,
)

FLOOD_ADDRESS = "192.0.2.66"
DISTANT_KEYS = [f"{10 + index // 10}.050_{index % 10}.050" for index in range(99)]
# Within 10 km of SPOT_KEY, in 25 areas.
NEARBY_KEYS = [f"47.{610 + index // 20 * 7}_-2.{710 + index % 20 * 5}" for index in range(260)]


def post_reports(client: TestClient, address: str, spot_keys: list[str]) -> list[int]:
    address_client = create_client(client, address)
    return [
        address_client.post("/reports", json=build_body(spotKey=key)).status_code
        for key in spot_keys
    ]


@pytest.mark.parametrize(
    "flood_keys", [[SPOT_KEY] * 260, NEARBY_KEYS], ids=["same_key", "nearby_keys"]
)
@pytest.mark.parametrize("rider_address", ["192.0.2.1", FLOOD_ADDRESS])
def test_flood_does_not_displace_warning(
    client: TestClient, settings: Settings, flood_keys: list[str], rider_address: str
) -> None:
    settings.address_posts_per_hour = 300
    warning_id = post_report_id(create_client(client, rider_address), comment="38 kt, squall")

    assert set(post_reports(client, FLOOD_ADDRESS, flood_keys)) == {201}

    assert warning_id in fetch_ids(client, SPOT_KEY, radiusKm=10)


def test_flood_of_all_100_keys_does_not_displace_180_riders(
    client: TestClient, engine: Engine
) -> None:
    spot_keys = [SPOT_KEY, *DISTANT_KEYS]
    rider_ids = insert_reports(engine, [SPOT_KEY] * 180, age_minutes=60)

    post_reports(client, FLOOD_ADDRESS, spot_keys * 3)

    assert set(rider_ids) <= set(fetch_ids(client, *spot_keys, radiusKm=2))


def test_false_report_does_not_let_busy_spot_displace_warning(
    client: TestClient, engine: Engine
) -> None:
    [warning_id] = insert_reports(engine, [SPOT_KEY], age_minutes=60)
    insert_reports(engine, DISTANT_KEYS[:1] * 230)

    post_reports(client, FLOOD_ADDRESS, [SPOT_KEY])

    assert warning_id in fetch_ids(client, SPOT_KEY, DISTANT_KEYS[0])


def test_lists_rider_on_flooding_address_at_other_spot(client: TestClient, engine: Engine) -> None:
    insert_reports(engine, [SPOT_KEY] * 230)
    post_reports(client, FLOOD_ADDRESS, [SPOT_KEY] * 60)

    rider_id = post_report_id(create_client(client, FLOOD_ADDRESS), spotKey=DISTANT_KEYS[0])

    assert rider_id in fetch_ids(client, SPOT_KEY, DISTANT_KEYS[0])


def test_flood_leaves_limit_of_beach_3_km_away(client: TestClient, settings: Settings) -> None:
    settings.address_posts_per_hour = 2

    statuses = post_reports(client, FLOOD_ADDRESS, [SPOT_KEY] * 30 + ["47.677_-2.760"] * 2)

    assert statuses == [201] * 2 + [429] * 28 + [201] * 2


def test_flood_of_10_areas_leaves_5_posts_to_other_area(
    client: TestClient, settings: Settings
) -> None:
    settings.address_posts_per_hour = 10
    post_reports(client, FLOOD_ADDRESS, sorted(DISTANT_KEYS[:10] * 10))

    assert post_reports(client, FLOOD_ADDRESS, [SPOT_KEY] * 6) == [201] * 5 + [429]


def test_posts_in_other_areas_never_exhaust_limit(client: TestClient, settings: Settings) -> None:
    settings.address_posts_per_hour = 1

    statuses = post_reports(client, "203.0.113.7", DISTANT_KEYS[:12])

    assert statuses == [201] * 12


def test_ipv6_site_shares_total_that_lowers_area_limit(
    client: TestClient, settings: Settings
) -> None:
    settings.address_posts_per_hour = 6
    for index, key in enumerate(DISTANT_KEYS[:5]):
        post_reports(client, f"2001:db8:0:{index}::1", [key] * 6)

    statuses = post_reports(client, "2001:db8:0:99::1", [DISTANT_KEYS[5]] * 6)

    assert statuses == [201] * 5 + [429]


def test_429_names_exceeded_limit(client: TestClient, settings: Settings) -> None:
    settings.address_posts_per_hour = 2

    responses = [client.post("/reports", json=build_body(deviceTag=tag)) for tag in "aabc"]

    assert [item.json().get("limit") for item in responses] == [None, "device", None, "address"]
