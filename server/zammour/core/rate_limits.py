"""Rate limits. Every route shares one: per user, or per address for anonymous callers."""

from contextlib import suppress

from flask import g, request
from flask_jwt_extended import decode_token
from flask_limiter import ApplicationLimit, Limiter
from flask_limiter.util import get_remote_address
from jwt import PyJWTError

from zammour.core.config import get_settings


def _get_token_user_id() -> str | None:
    """Check the signature, or a forged token could use up another user's allowance."""
    if "token_user_id" not in g:
        g.token_user_id = None
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        with suppress(PyJWTError):
            g.token_user_id = decode_token(token)["sub"]
    return g.token_user_id


def _get_caller_key() -> str:
    return _get_token_user_id() or get_remote_address()


def _get_caller_limit() -> str:
    if _get_token_user_id():
        return f"{get_settings().requests_per_user_per_minute}/minute"
    return f"{get_settings().requests_per_ip_per_minute}/minute"


limiter = Limiter(
    get_remote_address,
    application_limits=[ApplicationLimit(_get_caller_limit, key_function=_get_caller_key)],
)
