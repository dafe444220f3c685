from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from shorecall_server.settings import Settings
from tests.reports.factories import SPOT_KEY, build_body, create_client, fetch_ids, post_report_id

RETRY_FIELDS = {"deviceTag": "tag", "idempotencyKey": "key"}


def test_retry_returns_stored_report(client: TestClient) -> None:
    first = client.post("/reports", json=build_body(**RETRY_FIELDS))

    second = client.post("/reports", json=build_body(**RETRY_FIELDS, windKt=3))

    assert (second.status_code, second.json()) == (201, first.json())


def test_retry_counts_against_no_limit(client: TestClient, settings: Settings) -> None:
    settings.address_posts_per_hour = 2
    retry_body = build_body(**RETRY_FIELDS)
    bodies = [retry_body, retry_body, build_body(), retry_body, build_body()]

    statuses = [client.post("/reports", json=body).status_code for body in bodies]

    assert statuses == [201, 201, 201, 201, 429]


def test_other_idempotency_key_is_not_a_retry(client: TestClient) -> None:
    post_report_id(client, **RETRY_FIELDS)

    response = client.post("/reports", json=build_body(deviceTag="tag", idempotencyKey="other"))

    assert response.status_code == 429


@pytest.mark.parametrize("overrides", [{"deviceTag": "other"}, {"spotKey": "47.651_-2.760"}])
def test_idempotency_key_is_scoped_to_tag_and_spot(
    client: TestClient, overrides: dict[str, str]
) -> None:
    first_id = post_report_id(client, **RETRY_FIELDS)

    assert post_report_id(client, **RETRY_FIELDS | overrides) != first_id


def test_stores_concurrent_copies_once(client: TestClient) -> None:
    clients = [create_client(client, f"192.0.2.{index % 2}") for index in range(20)]

    with ThreadPoolExecutor(len(clients)) as executor:
        ids = set(executor.map(lambda item: post_report_id(item, **RETRY_FIELDS), clients))

    assert fetch_ids(client, SPOT_KEY) == list(ids)
