"""The mapping from exceptions to HTTP error responses."""

import logging
from http import HTTPStatus
from typing import Any, Literal

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from shorecall_server.database_errors import get_error_code, is_transient_error
from shorecall_server.log_redaction import format_redacted_traceback

logger = logging.getLogger(__name__)


LimitSubject = Literal["device", "address"]


class RateLimitError(Exception):
    def __init__(
        self, limit_description: str, retry_after_seconds: int, limit: LimitSubject = "address"
    ) -> None:
        super().__init__(f"The limit is {limit_description}.")
        self.retry_after_seconds = retry_after_seconds
        self.limit = limit


class NotFoundError(Exception):
    pass


class FieldError(BaseModel):
    loc: list[str | int]
    msg: str
    type: str


class ErrorBody(BaseModel):
    detail: str | list[FieldError]
    limit: LimitSubject | None = Field(
        default=None,
        description="With status 429: whether the limit is of this device at this spot, "
        "or of the client address, which riders can share.",
    )


# Declaring 4XX removes FastAPI's default 422 response from the OpenAPI document.
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    400: {"model": ErrorBody, "description": "`detail` names each invalid field."},
    "4XX": {"model": ErrorBody, "description": "The request is rejected."},
    503: {"model": ErrorBody, "description": "MySQL is unavailable."},
}
RATE_LIMIT_RESPONSE: dict[int | str, dict[str, Any]] = {
    429: {
        "model": ErrorBody,
        "description": "A rate limit is exceeded.",
        "headers": {"Retry-After": {"description": "Seconds.", "schema": {"type": "integer"}}},
    }
}


def add_error_handler(app: FastAPI) -> None:
    for error_class in (
        RequestValidationError,
        NotFoundError,
        RateLimitError,
        DBAPIError,
        PoolTimeoutError,
    ):
        app.add_exception_handler(error_class, handle_error)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    match error:
        case RequestValidationError():
            # FieldError omits the rejected input: NaN and lone surrogates are not serializable.
            field_errors = [FieldError.model_validate(item) for item in error.errors()]
            return _create_response(HTTPStatus.BAD_REQUEST, field_errors)
        case NotFoundError():
            return _create_response(HTTPStatus.NOT_FOUND, str(error))
        case RateLimitError():
            response = _create_response(HTTPStatus.TOO_MANY_REQUESTS, str(error), error.limit)
            response.headers["Retry-After"] = str(error.retry_after_seconds)
            return response
        case _:
            return _handle_database_error(error)


def _handle_database_error(error: Exception) -> JSONResponse:
    # The message of a database error can quote a comment or a spot key.
    error_code = get_error_code(error)
    if is_transient_error(error):
        logger.warning("MySQL request failed: %s, code %s", type(error).__name__, error_code)
        return _create_response(HTTPStatus.SERVICE_UNAVAILABLE, "The database is unavailable.")
    logger.error("MySQL request failed, code %s\n%s", error_code, format_redacted_traceback(error))
    return _create_response(HTTPStatus.INTERNAL_SERVER_ERROR, "Internal server error.")


def _create_response(
    status: HTTPStatus, detail: str | list[FieldError], limit: LimitSubject | None = None
) -> JSONResponse:
    return JSONResponse(ErrorBody(detail=detail, limit=limit).model_dump(exclude_none=True), status)
