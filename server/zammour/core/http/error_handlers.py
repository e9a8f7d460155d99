"""Converts exceptions to `{error: {code, message, details}}` responses."""

import logging
from typing import Any

from flask import Flask, Response, jsonify
from redis import RedisError
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from zammour.core.errors import ApiError

OUTAGE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError, RedisError)

CODES_BY_STATUS = {
    400: "invalid_input",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    422: "invalid_input",
}

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, message: str, details: dict[str, Any] | None = None
) -> Response:
    response = jsonify(error={"code": code, "message": message, "details": details or {}})
    response.status_code = status_code
    return response


def handle_api_error(error: ApiError) -> Response:
    response = build_error_response(error.status_code, error.code, error.message, error.details)
    if "retryAfterSeconds" in error.details:
        response.retry_after = error.details["retryAfterSeconds"]
    return response


def log_outage(error: Exception) -> None:
    cause_class = type(getattr(error, "orig", error))  # SQLAlchemy wraps psycopg2's error.
    logger.error("Service unavailable: %s.%s", cause_class.__module__, cause_class.__name__)


def handle_outage(error: Exception) -> Response:
    log_outage(error)
    return build_error_response(503, "service_unavailable", "PostgreSQL or Redis is unavailable")


def handle_http_exception(error: HTTPException) -> Response:
    # A failed commit arrives here wrapped in an InternalServerError.
    cause = getattr(error, "original_exception", None)
    if isinstance(cause, OUTAGE_ERRORS):
        return handle_outage(cause)

    status_code = error.code or 500
    code = CODES_BY_STATUS.get(status_code, "internal_error")
    # webargs attaches {location: {field: [message]}} to a validation failure.
    messages_by_location = getattr(error, "data", {}).get("messages")
    if messages_by_location:
        [fields] = messages_by_location.values()
        message = f"Validation failed: {fields}"
        return build_error_response(status_code, code, message, {"fields": fields})
    return build_error_response(status_code, code, error.description or error.name)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_outage)
