from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

from fastapi.testclient import TestClient
from sqlalchemy import Engine, text
from sqlalchemy.exc import OperationalError

from tests.reports.factories import SPOT_KEY, fetch_ids, post_report_id


def close_other_connections(engine: Engine) -> None:
    """Close the application's connections to the test database, as a MySQL restart does."""
    query = text(
        "SELECT id FROM information_schema.processlist "
        "WHERE db = DATABASE() AND id != CONNECTION_ID()"
    )
    with engine.connect() as connection:
        for connection_id in connection.scalars(query).all():
            # A connection of an earlier test can close after the SELECT.
            with suppress(OperationalError):
                connection.execute(text(f"KILL {connection_id}"))


def test_fails_no_request_after_mysql_closes_connections(
    client: TestClient, engine: Engine
) -> None:
    first_id = post_report_id(client)
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: fetch_ids(client, SPOT_KEY), range(40)))

    close_other_connections(engine)

    second_id = post_report_id(client)
    assert [fetch_ids(client, SPOT_KEY) for _ in range(10)] == [[second_id, first_id]] * 10
