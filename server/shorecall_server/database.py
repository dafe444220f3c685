from datetime import UTC, datetime

from pymysql.constants.ER import LOCK_DEADLOCK
from sqlalchemy import Dialect, Engine, MetaData, TypeDecorator, create_engine
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase
from tenacity import retry, retry_if_exception, stop_after_attempt

from shorecall_server.database_errors import get_error_code

POOL_SIZE = 10
TIMEOUT_SECONDS = 2
POOL_OPTIONS = {
    "pool_size": POOL_SIZE,
    "max_overflow": 0,
    "pool_timeout": TIMEOUT_SECONDS,
    # Exception messages would otherwise contain comments and spot keys.
    "hide_parameters": True,
}
CONNECT_OPTIONS = {
    "charset": "utf8mb4",
    "connect_timeout": TIMEOUT_SECONDS,
    "read_timeout": TIMEOUT_SECONDS,
}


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


def convert_to_naive_utc(time: datetime) -> datetime:
    return time.astimezone(UTC).replace(tzinfo=None)


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored as UTC with millisecond precision."""

    impl = DATETIME(fsp=3)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and convert_to_naive_utc(value)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


def create_database_engine(database_url: str) -> Engine:
    """Create a fixed-size pool in which each blocking operation times out after TIMEOUT_SECONDS."""
    return create_engine(
        database_url,
        pool_pre_ping=True,
        connect_args=CONNECT_OPTIONS | {"write_timeout": TIMEOUT_SECONDS},
        **POOL_OPTIONS,
    )


def is_deadlock(error: BaseException) -> bool:
    """Return whether MySQL rolled back the transaction to resolve a deadlock."""
    return get_error_code(error) == LOCK_DEADLOCK


# InnoDB turns the lock on a just-deleted counter into a gap lock, so two upserts can deadlock.
retry_on_deadlock = retry(
    retry=retry_if_exception(is_deadlock), stop=stop_after_attempt(3), reraise=True
)
