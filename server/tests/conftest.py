import socket
from collections.abc import Iterator
from contextlib import ExitStack
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import URL, Engine, delete, make_url
from sqlalchemy.exc import OperationalError

from dev.database import drop_database, format_connection_error, prepare_database
from dev.settings import DevSettings, build_environment
from shorecall_server.app import create_app
from shorecall_server.database import create_database_engine
from shorecall_server.reports.models import RateLimitRecord, ReportRecord
from shorecall_server.settings import Settings
from tests.tcp_proxy import TcpProxy, run_tcp_proxy
from tests.workers import StartWorker, Worker, run_worker


@pytest.fixture(scope="session")
def database_url() -> Iterator[URL]:
    """A temporary database on the development MySQL server, built from the migrations."""
    url = make_url(str(DevSettings().database_url)).set(database=f"shorecall_test_{uuid4().hex}")
    try:
        prepare_database(url)
    except OperationalError as error:
        pytest.exit(format_connection_error(url, error), pytest.ExitCode.TESTS_FAILED)
    yield url
    drop_database(url)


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
    with socket.socket() as temporary_socket:
        temporary_socket.bind(("127.0.0.1", 0))
        port: int = temporary_socket.getsockname()[1]
    return port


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
