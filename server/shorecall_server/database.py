from datetime import UTC, datetime

from pymysql.constants.ER import LOCK_DEADLOCK
from sqlalchemy import Dialect, Engine, MetaData, TypeDecorator, create_engine
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import DeclarativeBase
from tenacity import retry, retry_if_exception, stop_after_attempt

from shorecall_server.database_errors import get_error_code

POOL_SIZE = 10
TIMEOUT_SECONDS = 2


class Base(DeclarativeBase):
    """The base class of all models. Alembic compares its metadata with the database."""

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored as UTC with millisecond precision."""

    impl = DATETIME(fsp=3)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


def create_database_engine(database_url: str) -> Engine:
    """Create the pool for transactions. It pings, because a lost commit cannot be retried."""
    return _create_engine(database_url, pool_pre_ping=True)


def create_read_engine(database_url: str) -> Engine:
    """Create a pool in which a query is one round trip. Use it with `retry_on_disconnect`."""
    return _create_engine(database_url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True)


def _create_engine(database_url: str, **options: object) -> Engine:
    """Create a fixed-size pool in which each blocking operation times out after TIMEOUT_SECONDS."""
    return create_engine(
        database_url,
        **options,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=TIMEOUT_SECONDS,
        # Exception messages would otherwise contain comments and spot keys.
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": TIMEOUT_SECONDS,
            "read_timeout": TIMEOUT_SECONDS,
            "write_timeout": TIMEOUT_SECONDS,
        },
    )


def is_deadlock(error: BaseException) -> bool:
    """Return whether MySQL rolled back the transaction to resolve a deadlock."""
    return get_error_code(error) == LOCK_DEADLOCK


# InnoDB turns the lock on a just-deleted counter into a gap lock, so two upserts can deadlock.
retry_on_deadlock = retry(
    retry=retry_if_exception(is_deadlock), stop=stop_after_attempt(3), reraise=True
)


def is_disconnect(error: BaseException) -> bool:
    return isinstance(error, DBAPIError) and error.connection_invalidated


# A disconnect invalidates the whole pool, so the second attempt has a new connection.
retry_on_disconnect = retry(
    retry=retry_if_exception(is_disconnect), stop=stop_after_attempt(2), reraise=True
)
