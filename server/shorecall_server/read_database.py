"""The connections of GET /reports. They use asyncio, which halves the CPU time of a thread pool."""

import ssl
from collections.abc import Callable
from typing import Any, TypeVar

from sqlalchemy import Connection, Dialect, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from shorecall_server.database import CONNECT_OPTIONS, POOL_OPTIONS

Result = TypeVar("Result")


def create_read_engine(database_url: str) -> AsyncEngine:
    """Create a pool with no ping and no rollback, so that a query is one round trip."""
    engine = create_async_engine(
        make_url(database_url).set(drivername="mysql+asyncmy"),
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        # As in PyMySQL, a password is RSA-encrypted if the connection has no TLS.
        connect_args=CONNECT_OPTIONS | {"allow_public_key_retrieval": True},
        **POOL_OPTIONS,
    )
    event.listen(engine.sync_engine, "do_connect", _connect_with_preferred_tls)
    return engine


async def run_read(engine: AsyncEngine, read: Callable[[Connection], Result]) -> Result:
    """Call `read`, and once more after a disconnect, which has invalidated the whole pool."""
    try:
        return await _run_on_connection(engine, read)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
        return await _run_on_connection(engine, read)


async def _run_on_connection(engine: AsyncEngine, read: Callable[[Connection], Result]) -> Result:
    # `async with` would create a task to close each connection.
    connection = await engine.connect()
    try:
        return await connection.run_sync(read)
    finally:
        await connection.close()


def _connect_with_preferred_tls(
    dialect: Dialect, _record: object, arguments: list[Any], options: dict[str, Any]
) -> DBAPIConnection | None:
    """Use TLS if the server has it, as PyMySQL does by default and asyncmy does not."""
    if "ssl" in options:
        return None
    try:
        return dialect.connect(*arguments, **options, ssl={"verify_mode": False})
    except dialect.loaded_dbapi.OperationalError as error:
        if not isinstance(error.__cause__, ssl.SSLError):
            raise
        return dialect.connect(*arguments, **options)
