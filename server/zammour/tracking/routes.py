from typing import Any

from zammour.accounts.sessions import revoke_current_session
from zammour.core.auth.access import Role, get_current_user, require_role
from zammour.core.auth.account_locks import LockMode
from zammour.core.auth.tokens import get_token_claims
from zammour.core.http.api import Blueprint
from zammour.core.http.request_logging import skip_access_log
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.drivers.schemas import DriverProfileSchema
from zammour.tracking import driver_state, schemas
from zammour.tracking.driving_sessions import require_driver_session

blueprint = Blueprint("tracking", __name__)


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
@require_driver_session
@skip_access_log
@blueprint.arguments(schemas.FixUploadSchema)
@blueprint.response(200, schemas.FixUploadResultSchema)
def upload_driver_locations(body: dict[str, Any]) -> driver_state.FixUploadResult:
    """Upload up to 100 fixes, and get the pending offer. An empty list only marks presence."""
    return driver_state.upload_fixes(get_token_claims(), body["locations"])


@blueprint.post("/auth/sign-out", tags=["accounts"])
@require_role(None, lock_mode=LockMode.EXCLUSIVE)
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the session token, and its push token."""
    # The accounts package cannot import driver_state, which is why this route is in tracking.
    driver_state.stop_driving(get_current_user(), get_token_claims().session_id)
    revoke_current_session()
