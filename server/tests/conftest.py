import socket
from collections.abc import Iterator
from contextlib import ExitStack
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import URL, make_url
from sqlalchemy.exc import OperationalError

from dev.database import drop_database, format_connection_error, prepare_database
from dev.settings import DevSettings
from shorecall_server.settings import Settings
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
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=DevSettings().redis_url,
    )


@pytest.fixture
def closed_port() -> int:
    """A loopback port that refuses connections."""
    with socket.socket() as temporary_socket:
        temporary_socket.bind(("127.0.0.1", 0))
        port: int = temporary_socket.getsockname()[1]
    return port


@pytest.fixture
def start_worker(settings: Settings, tmp_path: Path) -> Iterator[StartWorker]:
    """Start a uvicorn worker on the test database. Keyword arguments set environment variables."""
    urls = {"DATABASE_URL": str(settings.database_url), "REDIS_URL": str(settings.redis_url)}
    with ExitStack() as workers:

        def start_test_worker(**environment: str) -> Worker:
            log_path = tmp_path / f"worker-{uuid4().hex}.log"
            return workers.enter_context(run_worker(urls | environment, log_path))

        yield start_test_worker
