"""Keep device tags, comments and coordinates out of uvicorn's log records."""

import logging
import traceback

UVICORN_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


def configure_log_redaction() -> None:
    for logger_name in UVICORN_LOGGER_NAMES:
        logger = logging.getLogger(logger_name)
        logger.addFilter(remove_query_strings)
        logger.addFilter(remove_exception_messages)


def remove_query_strings(record: logging.LogRecord) -> bool:
    """Truncate each request target in `record.args` at "?": spot keys are coordinates."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def remove_exception_messages(record: logging.LogRecord) -> bool:
    """Log only the types and stack frames of `record.exc_info`.

    The messages of MySQL and pydantic exceptions quote the rejected values.
    """
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_redacted_traceback(record.exc_info[1])
        record.exc_info = None
    return True


def format_redacted_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback (most recent call last):\n{frames}{type(error).__name__}"
    if isinstance(error, BaseExceptionGroup):
        return "\n".join([text, *map(format_redacted_traceback, error.exceptions)])
    return text
