"""Rate limits. All routes share one counter per user, or per address for anonymous callers."""

import time
from math import ceil
from typing import NoReturn

from flask import g
from flask_limiter import Limiter, RequestLimit
from flask_limiter.util import get_remote_address

from zammour.core.errors import RateLimitError
from zammour.core.runtime.config import get_settings


def _get_caller_key() -> str:
    return str(g.token_claims.user_id) if g.token_claims else get_remote_address()


def _get_application_limit() -> str:
    if g.token_claims:
        return f"{get_settings().requests_per_user_per_minute}/minute"
    return f"{get_settings().requests_per_ip_per_minute}/minute"


def _raise_rate_limit_error(request_limit: RequestLimit) -> NoReturn:
    details = {"retryAfterSeconds": max(1, ceil(request_limit.reset_at - time.time()))}
    raise RateLimitError("rate_limited", f"The limit is {request_limit.limit}", details)


limiter = Limiter(
    _get_caller_key, application_limits=[_get_application_limit], on_breach=_raise_rate_limit_error
)
