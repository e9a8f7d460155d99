"""Rate limits. Every route shares one: per user, or per address for anonymous callers."""

import time
from collections.abc import Callable
from functools import wraps
from math import ceil
from typing import Any

from flask import current_app, request
from limits import RateLimitItem, RateLimitItemPerMinute
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter

from zammour.core.auth.access import View
from zammour.core.auth.tokens import verify_request_token
from zammour.core.errors import RateLimitError, UnauthorizedError
from zammour.core.runtime.config import get_settings
from zammour.core.storage.redis_client import create_connection_pool


def create_rate_limiter(redis_url: str) -> RateLimiter:
    return FixedWindowRateLimiter(RedisStorage(redis_url, create_connection_pool(redis_url)))


def enforce_limit(limit: RateLimitItem, scope: str, caller_key: object) -> None:
    """Count one request of `caller_key` in `scope`, and raise RateLimitError above `limit`."""
    rate_limiter: RateLimiter = current_app.extensions["rate_limiter"]
    if not rate_limiter.hit(limit, scope, str(caller_key)):
        reset_timestamp = rate_limiter.get_window_stats(limit, scope, str(caller_key)).reset_time
        details = {"retryAfterSeconds": max(1, ceil(reset_timestamp - time.time()))}
        raise RateLimitError("rate_limited", f"Limit: {limit}", details)


def enforce_shared_limit() -> None:
    if request.endpoint in (None, "static"):
        return
    if hasattr(current_app.view_functions[str(request.endpoint)], "skips_shared_limit"):
        return
    settings = get_settings()
    try:
        # Without the signature check, a forged token could use up another user's allowance.
        caller_key: object = verify_request_token().user_id
        request_count = settings.requests_per_user_per_minute
    except UnauthorizedError:
        caller_key, request_count = request.remote_addr, settings.requests_per_ip_per_minute
    enforce_limit(RateLimitItemPerMinute(request_count), "shared", caller_key)


def skip_shared_limit(view: Any) -> View:
    view.skips_shared_limit = True
    return view


def create_limit_decorator(enforce_route_limit: Callable[[], None]) -> Callable[[View], View]:
    """Return a decorator that calls `enforce_route_limit` before its view."""

    def decorate(view: View) -> View:
        @wraps(view)
        def call_within_limit(*args: Any, **kwargs: Any) -> Any:
            enforce_route_limit()
            return view(*args, **kwargs)

        return call_within_limit

    return decorate
