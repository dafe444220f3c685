"""The classification of MySQL errors. Their classes do not separate an outage from a defect."""

from pymysql.constants import CR, ER
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

# PyMySQL has no constant for MySQL's ER_QUERY_TIMEOUT.
QUERY_TIMEOUT = 3024
TRANSIENT_ERROR_CODES = {
    CR.CR_CONNECTION_ERROR,
    CR.CR_CONN_HOST_ERROR,
    CR.CR_SERVER_GONE_ERROR,
    CR.CR_SERVER_LOST,
    ER.CON_COUNT_ERROR,
    ER.TOO_MANY_USER_CONNECTIONS,
    ER.USER_LIMIT_REACHED,
    ER.SERVER_SHUTDOWN,
    ER.NET_READ_ERROR,
    ER.NET_READ_INTERRUPTED,
    ER.NET_ERROR_ON_WRITE,
    ER.NET_WRITE_INTERRUPTED,
    ER.QUERY_INTERRUPTED,
    ER.LOCK_WAIT_TIMEOUT,
    ER.LOCK_DEADLOCK,
    QUERY_TIMEOUT,
}


def get_error_code(error: BaseException) -> int | None:
    arguments = error.orig.args if isinstance(error, DBAPIError) and error.orig else ()
    return arguments[0] if arguments and isinstance(arguments[0], int) else None


def is_transient_error(error: BaseException) -> bool:
    """Return whether `error` is a connection failure, a timeout or a lock conflict."""
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or get_error_code(error) in TRANSIENT_ERROR_CODES
    return isinstance(error, PoolTimeoutError)
