import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import suppress
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import URL, Engine, func, select

from dev.settings import build_environment
from dev.worker import main
from shorecall_server.redis_client import create_redis_client
from shorecall_server.reports import counter_repository
from shorecall_server.reports.models import RateLimitRecord, ReportRecord
from shorecall_server.settings import Settings
from tests.polling import TIMEOUT_SECONDS, wait_until
from tests.reports.factories import SPOT_KEY, insert_reports
from tests.workers import SERVER_DIRECTORY

WORKER_SCRIPT = """
from dev.worker import main
from shorecall_server import jobs

jobs.CLEANUP_INTERVAL_SECONDS = 1
main()
"""


@pytest.fixture(autouse=True)
def delete_broker_keys(settings: Settings) -> Iterator[None]:
    yield
    with create_redis_client(str(settings.redis_url)) as redis_client:
        for key in redis_client.scan_iter(f"{settings.redis_namespace}:*"):
            redis_client.delete(key)


@pytest.fixture
def job_worker(database_url: URL) -> Iterator[None]:
    """The development worker and scheduler, with an interval of 1 s."""
    environment = build_environment(database_url)
    command = [sys.executable, "-c", WORKER_SCRIPT]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=os.environ | environment) as process:
        yield
        process.terminate()


def count_rows(engine: Engine) -> list[int | None]:
    with engine.connect() as connection:
        return [
            connection.scalar(select(func.count()).select_from(model))
            for model in (ReportRecord, RateLimitRecord)
        ]


@pytest.mark.usefixtures("job_worker")
def test_scheduled_job_deletes_expired_reports_and_counters(engine: Engine) -> None:
    now = datetime.now(UTC)
    for age_minutes in (181, 170):
        insert_reports(engine, [SPOT_KEY], age_minutes)
    with engine.begin() as connection:
        counter_repository.lock_counter(connection, "expired", now - timedelta(minutes=1))
        counter_repository.lock_counter(connection, "unexpired", now + timedelta(minutes=10))

    wait_until(lambda: count_rows(engine) == [1, 1], "1 remaining report and 1 remaining counter")


def test_dev_worker_exits_when_its_terminal_closes(database_url: URL, engine: Engine) -> None:
    insert_reports(engine, [SPOT_KEY], age_minutes=181)
    # As under `npm run dev`, stdout is a pipe, and SIGHUP goes to the process group.
    with subprocess.Popen(
        [sys.executable, "-m", "dev.worker"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | build_environment(database_url),
        stdout=subprocess.PIPE,
        start_new_session=True,
    ) as process:
        try:
            wait_until(lambda: count_rows(engine)[0] == 0, "the first run of the job")

            os.killpg(process.pid, signal.SIGHUP)

            # Returns only when every process that inherits stdout has exited.
            process.communicate(timeout=TIMEOUT_SECONDS)
            assert process.returncode == 0
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


def test_dev_worker_exits_with_one_line_when_redis_is_unavailable(
    monkeypatch: pytest.MonkeyPatch, closed_port: int
) -> None:
    monkeypatch.setenv("REDIS_URL", f"redis://:secret@127.0.0.1:{closed_port}/0")

    with pytest.raises(SystemExit) as exit_info:
        main()

    [message] = str(exit_info.value).splitlines()
    assert f"Redis is unavailable at 127.0.0.1:{closed_port}." in message
