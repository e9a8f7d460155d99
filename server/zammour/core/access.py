"""Access rules. Every route declares one, directly below its route decorator."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import wraps
from typing import Any

from flask_jwt_extended import get_current_user, verify_jwt_in_request

from zammour.core.errors import ForbiddenError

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


def require_role(role: Role | None) -> Callable[[View], View]:
    """Require a valid Bearer token and, unless `role` is None, that role."""

    def decorate(view: View) -> View:
        @wraps(view)
        def authorize_request(*args: Any, **kwargs: Any) -> Any:
            verify_jwt_in_request()
            if role and role not in get_current_user().roles:
                raise ForbiddenError("role_required", f"This call requires the {role} role")
            return view(*args, **kwargs)

        return attach_access_rule(authorize_request, AccessRule(role=role))

    return decorate


require_user = require_role(None)
