"""The connections of GET /reports. They use asyncio, which halves the CPU time of a thread pool."""

import ssl
from collections.abc import Callable
from typing import Any, TypeVar

from sqlalchemy import Connection, Dialect, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from shorecall_server.database import CONNECT_OPTIONS, POOL_OPTIONS

# SQLAlchemy collects the URL's other TLS options, such as ssl_ca, in "ssl".
TLS_OPTIONS = {"ssl", "ssl_verify_cert", "ssl_verify_identity"}
OMITTED_OPTIONS = TLS_OPTIONS | {"ssl_disabled", "write_timeout"}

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
    event.listen(engine.sync_engine, "do_connect", _connect_with_pymysql_options)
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


def _connect_with_pymysql_options(
    dialect: Dialect, _record: object, arguments: list[Any], pymysql_options: dict[str, Any]
) -> DBAPIConnection:
    """Apply the URL's options as PyMySQL does. By default it uses TLS if the server has it."""
    options = {
        name: value for name, value in pymysql_options.items() if name not in OMITTED_OPTIONS
    }
    if pymysql_options.get("ssl_disabled"):
        return dialect.connect(*arguments, **options)
    try:
        return dialect.connect(*arguments, **options, ssl=_build_ssl_options(pymysql_options))
    except dialect.loaded_dbapi.OperationalError as error:
        is_tls_required = any(pymysql_options.get(name) for name in TLS_OPTIONS)
        if is_tls_required or not isinstance(error.__cause__, ssl.SSLError):
            raise
        return dialect.connect(*arguments, **options)


def _build_ssl_options(pymysql_options: dict[str, Any]) -> dict[str, Any]:
    """Verify only what PyMySQL verifies. asyncmy would always verify certificate and host name."""
    ssl_options = pymysql_options.get("ssl", {})
    if pymysql_options.get("ssl_verify_identity"):
        overrides = {"verify_mode": True, "check_hostname": True}
    elif verify_mode := pymysql_options.get("ssl_verify_cert"):
        overrides = {"verify_mode": verify_mode, "check_hostname": False}
    elif "ca" in ssl_options or "capath" in ssl_options:
        overrides = {}
    else:
        overrides = {"verify_mode": False, "check_hostname": False}
    return {**ssl_options, **overrides}
