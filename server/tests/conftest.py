from collections.abc import Iterator
from contextlib import ExitStack
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import URL, Engine, delete

from dev.database import (
    create_temporary_database,
)
from dev.settings import DevSettings, build_environment
from shorecall_server.app import create_app
from shorecall_server.database import create_database_engine
from shorecall_server.reports.models import RateLimitRecord, ReportRecord
from shorecall_server.settings import Settings
from tests.ports import find_free_ports
from tests.tcp_proxy import TcpProxy, run_tcp_proxy
from tests.workers import StartWorker, Worker, run_worker


@pytest.fixture(scope="session")
def database_url() -> Iterator[URL]:
    """A temporary database on the development MySQL server, built from the migrations."""
    try:
        with create_temporary_database() as url:
            yield url
    except SystemExit as error:
        pytest.exit(str(error), pytest.ExitCode.TESTS_FAILED)


@pytest.fixture
def settings(database_url: URL) -> Settings:
    return DevSettings(
        database_url=database_url.render_as_string(hide_password=False),
        # Property and concurrency tests exceed the defaults from one address.
        address_reads_per_minute=1_000_000,
        address_concurrent_writes=1000,
    )


@pytest.fixture(autouse=True)
def engine(database_url: URL) -> Iterator[Engine]:
    """An engine for the test database, whose tables are empty when the test starts."""
    engine = create_database_engine(database_url.render_as_string(hide_password=False))
    with engine.begin() as connection:
        connection.execute(delete(ReportRecord))
        connection.execute(delete(RateLimitRecord))
    yield engine
    engine.dispose()


@pytest.fixture
def client(settings: Settings) -> Iterator[TestClient]:
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def redis_proxy(settings: Settings) -> Iterator[TcpProxy]:
    url = settings.redis_url
    with run_tcp_proxy(url.host or "localhost", url.port or 6379) as proxy:
        yield proxy


@pytest.fixture
def closed_port() -> int:
    """A loopback port that refuses connections."""
    return find_free_ports(1)[0]


@pytest.fixture
def start_worker(database_url: URL, tmp_path: Path) -> Iterator[StartWorker]:
    """Start a uvicorn worker on the test database. Keyword arguments set environment variables."""
    # Concurrent posts from one address must reach MySQL together.
    defaults = build_environment(database_url) | {"ADDRESS_CONCURRENT_WRITES": "1000"}
    with ExitStack() as workers:

        def start_test_worker(**environment: str) -> Worker:
            log_path = tmp_path / f"worker-{uuid4().hex}.log"
            return workers.enter_context(run_worker(defaults | environment, log_path))

        yield start_test_worker
