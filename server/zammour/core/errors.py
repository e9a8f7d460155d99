"""Errors that become API responses. The app shows its own translation of `code`."""

from typing import Any


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        """`details` holds JSON values under camelCase keys, for the translated message."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503
