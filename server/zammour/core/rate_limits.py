"""Rate limits. Every route shares one: per user, or per address for anonymous callers."""

from flask_limiter import ApplicationLimit, Limiter
from flask_limiter.util import get_remote_address

from zammour.core.config import get_settings
from zammour.core.errors import UnauthorizedError
from zammour.core.tokens import verify_request_token


def _get_token_user_id() -> str | None:
    """Check the signature, or a forged token could use up another user's allowance."""
    try:
        return str(verify_request_token().user_id)
    except UnauthorizedError:
        return None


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
