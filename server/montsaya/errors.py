"""The API's one error shape: `{code, message, details?}`."""

import logging
from datetime import UTC, datetime
from typing import Any

from flask import Flask, Response, jsonify, request
from flask_limiter import RateLimitExceeded
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from montsaya.clock import get_seconds_until
from montsaya.extensions import limiter

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

CODES_BY_STATUS = {
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
}


class ApiError(Exception):
    """An error response. A 429 is raised as `RetryLaterError`."""

    def __init__(
        self, status: int, code: str, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details

    def create_response(self) -> Response:
        details = {} if self.details is None else {"details": self.details}
        response = jsonify(code=self.code, message=self.message, **details)
        response.status_code = self.status
        if self.status == 401:
            response.headers["WWW-Authenticate"] = "Bearer"
        return response


class RetryLaterError(ApiError):
    """A 429 that states the delay in Retry-After and in `details.retryAfterSeconds`."""

    def __init__(self, code: str, message: str, retry_at: datetime) -> None:
        self.retry_after_seconds = get_seconds_until(retry_at)
        super().__init__(429, code, message, {"retryAfterSeconds": self.retry_after_seconds})

    def create_response(self) -> Response:
        response = super().create_response()
        response.headers["Retry-After"] = str(self.retry_after_seconds)
        return response


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_type, handle_database_outage)


def handle_api_error(error: ApiError) -> Response:
    return error.create_response()


def handle_http_exception(error: HTTPException) -> Response:
    """Answer Werkzeug's errors, including the 500 that wraps an unhandled exception."""
    status = error.code or 500
    if status >= 500:
        code, message = "internal_error", "The server failed to process the request."
    elif status == 413:
        code, message = "payload_too_large", f"The body exceeds {request.max_content_length} bytes."
    else:
        code, message = CODES_BY_STATUS.get(status, "validation_failed"), str(error.description)

    response = ApiError(status, code, message).create_response()
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_rate_limit(error: RateLimitExceeded) -> Response:
    assert limiter.current_limit is not None
    retry_at = datetime.fromtimestamp(limiter.current_limit.reset_at, UTC)
    message = f"The request rate exceeds {error.description}."
    return RetryLaterError("rate_limited", message, retry_at).create_response()


def handle_database_outage(error: Exception) -> Response:
    logger.error("The database is unavailable: %s", error)
    return ApiError(503, "service_unavailable", "The database is unavailable.").create_response()
