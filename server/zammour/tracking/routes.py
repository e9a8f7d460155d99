from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from flask import current_app
from werkzeug.exceptions import HTTPException

from zammour.accounts.sessions import revoke_session
from zammour.core.auth.access import (
    AccessRule,
    Role,
    View,
    attach_access_rule,
    get_current_user,
    require_role,
)
from zammour.core.auth.account_locks import LockMode
from zammour.core.auth.tokens import TokenClaims, get_token_claims
from zammour.core.http.api import Blueprint
from zammour.core.http.request_logging import skip_access_log
from zammour.dispatch.assignment_cache import Assignment
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.drivers.schemas import DriverProfileSchema
from zammour.tracking import driver_state, schemas
from zammour.tracking.driving_sessions import require_driver_role
from zammour.tracking.ingest import submit_fixes

blueprint = Blueprint("tracking", __name__)


def submit_uploaded_fixes(view: Callable[[UUID, Assignment], Any]) -> View:
    """Pass the body's fixes to `submit_fixes`, then call `view(driver_id, assignment)`.

    This is the view's access rule: `submit_fixes` admits only a driver's driving session, and
    unlike `require_role` it needs no SQL query while that session is cached.
    """

    @blueprint.arguments(schemas.FixUploadSchema)
    @wraps(view)
    def submit_body(claims: TokenClaims, body: dict[str, Any]) -> Any:
        return view(claims.user_id, submit_fixes(current_app, claims, body["locations"]))

    @wraps(submit_body)
    def authorize_request() -> Any:
        claims = get_token_claims()
        try:
            return submit_body(claims)
        except HTTPException:
            # The body is invalid, so submit_fixes did not run. A 401 or 403 precedes a 422.
            require_driver_role(claims)
            raise

    return attach_access_rule(authorize_request, AccessRule(role=Role.DRIVER))


@blueprint.get("/driver/state")
@require_role(Role.DRIVER)
@blueprint.response(200, schemas.DriverStateSchema)
def get_driver_state() -> driver_state.DriverState:
    """Get the driver's profile, with the pending offer or the current ride or delivery."""
    return driver_state.get_driver_state(get_current_user(), get_token_claims().session_id)


@blueprint.put("/driver/status")
@require_role(Role.DRIVER)
@blueprint.arguments(schemas.DriverStatusUpdateSchema)
@blueprint.response(200, DriverProfileSchema)
def change_driver_status(body: dict[str, Any]) -> DriverProfile:
    """Go online or offline. Going online makes this session the driving one."""
    if body["status"] == DriverStatus.OFFLINE:
        return driver_state.go_offline(get_current_user())
    return driver_state.go_online(get_current_user(), get_token_claims().session_id)


@blueprint.post("/driver/locations")
@submit_uploaded_fixes
@skip_access_log
@blueprint.response(200, schemas.FixUploadResultSchema)
def upload_driver_locations(
    driver_id: UUID, assignment: Assignment
) -> driver_state.FixUploadResult:
    """Upload up to 100 fixes, and get the pending offer. An empty list only marks presence."""
    return driver_state.build_upload_result(driver_id, assignment)


@blueprint.post("/auth/sign-out", tags=["accounts"])
@require_role(None, lock_mode=LockMode.EXCLUSIVE)
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the session token, and its push token."""
    # The accounts package cannot import driver_state, which is why this route is in tracking.
    session_id = get_token_claims().session_id
    driver_state.stop_driving(get_current_user(), session_id)
    revoke_session(session_id)
