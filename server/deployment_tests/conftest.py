"""`.ci/run start_services check_deployment` runs these tests on an empty MySQL and Redis."""

import os
import shutil
from collections.abc import Iterator

import pytest
from sqlalchemy import Engine, NullPool, create_engine

from deployment_tests.deployment import Deployment, Installation
from deployment_tests.documentation import read_code_lines, read_command, read_exported_variables
from shorecall_server.database import create_database_engine
from tests.reports.factories import insert_reports
from tests.workers import SERVER_DIRECTORY

EXPIRED_SPOT_KEY = "47.651_-3.101"
UNEXPIRED_SPOT_KEY = "47.651_-3.102"


@pytest.fixture(scope="session")
def installation(tmp_path_factory: pytest.TempPathFactory) -> Installation:
    mysql_port, redis_port = os.environ["CI_MYSQL_PORT"], os.environ["CI_REDIS_PORT"]
    root_url = f"mysql+pymysql://root@127.0.0.1:{mysql_port}"
    with create_engine(root_url, poolclass=NullPool).begin() as connection:
        for statement in read_code_lines("sql"):
            connection.exec_driver_sql(statement)

    directory = tmp_path_factory.mktemp("installation") / "server"
    ignore = shutil.ignore_patterns(".*", "__pycache__", "dev", "*tests", "benchmarks")
    shutil.copytree(SERVER_DIRECTORY, directory, ignore=ignore)
    settings = read_exported_variables({":3306": f":{mysql_port}", ":6379": f":{redis_port}"})
    installation = Installation(directory, build_clean_environment() | settings)
    installation.run_command(read_command("poetry install"))
    installation.run_command(read_command("alembic"))
    return installation


def build_clean_environment() -> dict[str, str]:
    """Deactivate the tests' virtual environment, which Poetry would otherwise use."""
    environment = dict(os.environ)
    bin_directory = f"{environment.pop('VIRTUAL_ENV')}/bin"
    paths = [path for path in os.get_exec_path() if path != bin_directory]
    return environment | {"PATH": os.pathsep.join(paths)}


@pytest.fixture(scope="session")
def engine(installation: Installation) -> Iterator[Engine]:
    engine = create_database_engine(installation.environment["DATABASE_URL"])
    yield engine
    engine.dispose()


@pytest.fixture(scope="module")
def deployment(
    installation: Installation, engine: Engine, tmp_path_factory: pytest.TempPathFactory
) -> Iterator[Deployment]:
    """All processes, started on a database with an expired and an unexpired report."""
    insert_reports(engine, [EXPIRED_SPOT_KEY], age_minutes=181)
    insert_reports(engine, [UNEXPIRED_SPOT_KEY], age_minutes=170)
    deployment = Deployment(installation, tmp_path_factory.mktemp("output"))
    try:
        deployment.start_all()
        yield deployment
    finally:
        deployment.kill_all()
