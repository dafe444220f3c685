"""Create, migrate and drop the development and test databases."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError

from dev.settings import DevSettings

PYPROJECT_PATH = Path(__file__).resolve().parent.parent / "pyproject.toml"


def create_alembic_config(database_url: URL) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: URL, revision: str = "head") -> None:
    """Create the database of `database_url` if it does not exist, and migrate it to `revision`."""
    _execute_ddl(database_url, "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4")
    command.upgrade(create_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[URL]:
    """Yield the URL of a new database at `revision` on the development server, then drop it."""
    url = make_url(str(DevSettings().database_url)).set(database=f"shorecall_test_{uuid4().hex}")
    try:
        prepare_database(url, revision)
    except OperationalError as error:
        sys.exit(format_connection_error(url, error))
    try:
        yield url
    finally:
        _execute_ddl(url, "DROP DATABASE {name}")


def format_connection_error(database_url: URL, error: OperationalError) -> str:
    return f"MySQL is unavailable at {database_url}: {error.orig}. Start it or set DATABASE_URL."


def _execute_ddl(database_url: URL, statement_template: str) -> None:
    """Execute `statement_template`, with the quoted database name substituted for `{name}`."""
    if not database_url.database:
        raise ValueError(f"DATABASE_URL has no database name: {database_url}")
    engine = create_engine(database_url.set(database=""), poolclass=NullPool)
    name = engine.dialect.identifier_preparer.quote(database_url.database)
    with engine.begin() as connection:
        connection.exec_driver_sql(statement_template.format(name=name))
