"""Rate limits. All routes share one counter per session, or per address for anonymous callers.

A request also counts for its user, but only once its session has proved valid. Otherwise a
revoked token, whose signature stays correct, could exhaust its owner's limit.
"""

import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from math import ceil
from typing import NoReturn

from flask import Blueprint, g, request
from flask_limiter import Limiter, RequestLimit
from flask_limiter.util import get_remote_address
from limits import parse
from redis import RedisError

from zammour.core.errors import ApiError, RateLimitError
from zammour.core.runtime.config import get_settings
from zammour.core.runtime.process_locks import get_process_lock

# gevent resumes a sleep of 0 within the same iteration of its loop, and any other in a later one.
ANONYMOUS_INTERVAL_SECONDS = 0.000_001


def _get_caller_key() -> str:
    return str(g.token_claims.session_id) if g.token_claims else get_remote_address()


def _get_scope(_endpoint: str) -> str:
    return "separate" if request.blueprint in _separate_blueprint_names else "global"


def _get_application_limit() -> str:
    if g.token_claims:
        return f"{get_settings().requests_per_user_per_minute}/minute"
    return f"{get_settings().requests_per_ip_per_minute}/minute"


def _handle_breach(request_limit: RequestLimit) -> NoReturn:
    retry_after_seconds = request_limit.reset_at - time.time()
    raise build_rate_limit_error("requests", request_limit.limit, retry_after_seconds)


limiter = Limiter(
    _get_caller_key, application_limits=[_get_application_limit], on_breach=_handle_breach
)
_separate_blueprint_names: set[str] = set()


@limiter.shared_limit(_get_application_limit, _get_scope)
def _count_caller_request() -> None:
    """Count the request for its session or address, as `application_limits` does elsewhere."""


@limiter.shared_limit(
    _get_application_limit, _get_scope, key_func=lambda: str(g.token_claims.user_id)
)
def _count_user_request() -> None:
    """Count the request towards the limit that the user's sessions share."""


def enforce_user_limit() -> None:
    """Call once the request's session has proved valid."""
    # current_limit is None if Redis failed during the session's count on an allow_redis_outage
    # route. Counting again would make an alert wait for a second REDIS_TIMEOUT_SECONDS.
    if limiter.current_limit:
        with suppress(RedisError):
            _count_user_request()


def allow_redis_outage(blueprint: Blueprint) -> None:
    """Count the requests to `blueprint` separately, and admit them all while Redis is down."""
    _separate_blueprint_names.add(blueprint.name)
    limiter.exempt(blueprint)

    @blueprint.before_request
    def enforce_caller_limit() -> None:
        with suppress(RedisError):
            _count_caller_request()


def throttle_anonymous_request() -> None:
    """Admit one anonymous request per client address in each iteration of the event loop.

    Otherwise 300 simultaneous code requests all run in one iteration, and other users' requests
    wait about 300 ms for it to end.
    """
    if g.token_claims is None:
        with get_process_lock("anonymous_request", get_remote_address()):
            time.sleep(ANONYMOUS_INTERVAL_SECONDS)


def enforce_limit(limit: str, scope: str, key: object = "all", cost: int = 1) -> None:
    """Apply a `limit` such as "100/day" to something other than requests, such as fixes."""
    counter = parse(limit), scope, str(key)
    if not limiter.limiter.hit(*counter, cost=cost):
        reset_timestamp = limiter.limiter.get_window_stats(*counter).reset_time
        raise build_rate_limit_error(scope, limit, reset_timestamp - time.time())


@contextmanager
def reserve_quota(limit: str, scope: str, key: object = "all") -> Iterator[None]:
    """Like enforce_limit, but an attempt does not count if it, or the block, raises an ApiError."""
    try:
        enforce_limit(limit, scope, key)
        yield
    except ApiError:
        limiter.limiter.hit(parse(limit), scope, str(key), cost=-1)
        raise


def build_rate_limit_error(scope: str, limit: object, retry_after_seconds: float) -> RateLimitError:
    """The app selects its message by `scope`, and has a general one for an unknown scope."""
    details = {"retryAfterSeconds": max(1, ceil(retry_after_seconds)), "scope": scope}
    return RateLimitError("rate_limited", f"The limit of {scope} is {limit}", details)
