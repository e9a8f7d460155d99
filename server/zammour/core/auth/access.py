"""Access rules. Every route declares one with a decorator."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import wraps
from typing import Any

from flask import current_app, g, request

from zammour.core.auth.account_locks import LockMode, lock_account
from zammour.core.auth.tokens import get_token_claims
from zammour.core.errors import ForbiddenError
from zammour.core.http.rate_limits import enforce_user_limit

View = Callable[..., Any]


class Role(StrEnum):
    RIDER = "rider"
    DRIVER = "driver"
    STORE = "store"
    REVIEWER = "reviewer"
    COUNTER = "counter"


@dataclass(frozen=True)
class AccessRule:
    allows_anonymous: bool = False
    role: Role | None = None


def attach_access_rule(view: Any, access_rule: AccessRule) -> View:
    view.access_rule = access_rule
    return view


def allow_anonymous(view: View) -> View:
    return attach_access_rule(view, AccessRule(allows_anonymous=True))


def get_current_user() -> Any:
    """Return the User that the route's access rule authenticated."""
    return g.current_user


def receive_request_body() -> None:
    """Read the whole body before the first query, so that a slow client holds no connection."""
    request.get_data(parse_form_data=True)


def require_role(
    role: Role | None, lock_mode: LockMode | None = LockMode.SHARED
) -> Callable[[View], View]:
    """Require a valid Bearer token and, unless `role` is None, that role.

    A request other than GET or HEAD holds the user's account lock in `lock_mode`.
    """

    def decorate(view: View) -> View:
        @wraps(view)
        def authorize_request(*args: Any, **kwargs: Any) -> Any:
            claims = get_token_claims()
            receive_request_body()
            if lock_mode and request.method not in ("GET", "HEAD"):
                lock_account(claims.user_id, lock_mode)
            # create_app supplies accounts.sessions.load_user, because core cannot import accounts.
            load_user = current_app.extensions["user_loader"]
            g.current_user = load_user(claims.session_id, claims.user_id)
            enforce_user_limit()
            if role and role not in g.current_user.roles:
                raise ForbiddenError("role_required", f"This call requires the {role} role")
            return view(*args, **kwargs)

        return attach_access_rule(authorize_request, AccessRule(role=role))

    return decorate


require_user = require_role(None)
