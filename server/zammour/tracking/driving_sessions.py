"""A driver may be signed in on several phones. Only the driving session reports positions."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import lazyload

from zammour.accounts.models import AuthSession
from zammour.accounts.sessions import load_user
from zammour.core.auth.access import Role
from zammour.core.auth.account_locks import LockMode, lock_account
from zammour.core.auth.tokens import TokenClaims
from zammour.core.errors import ConflictError, ForbiddenError
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.dispatch.assignment_cache import invalidate_assignment
from zammour.drivers.live_positions import delete_live_position, find_seen_timestamp, save_tracks
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.drivers.service import lock_driver_profile, publish_driver_profile

IDLE_TAKEOVER_SECONDS = 3_600


def fetch_driving_sessions(driver_ids: Sequence[UUID]) -> dict[UUID, AuthSession]:
    """Return, by driver ID, the driving sessions that have not expired."""
    statement = (
        select(AuthSession)
        .options(lazyload(AuthSession.user))
        .join(DriverProfile, DriverProfile.driving_session_id == AuthSession.id)
        .where(DriverProfile.user_id.in_(driver_ids), AuthSession.expires_at > get_now())
    )
    return {session.user_id: session for session in db.session.scalars(statement)}


def set_driving_session(profile: DriverProfile, session_id: UUID) -> None:
    """Change the driving session of the locked `profile`. The caller publishes the profile."""
    if profile.driving_session_id not in (None, session_id):
        # The next phone may be far from this track, which would make its fixes outliers.
        delete_live_position(profile.user_id)
    profile.driving_session_id = session_id
    invalidate_assignment(profile.user_id)
    # Marks the driver as seen, so that the session does not count as lost before its first fix.
    save_tracks({profile.user_id: None}, get_now().timestamp())


def claim_driving_session(claims: TokenClaims) -> None:
    """Make an uploading session the driving one, or raise ConflictError if another one drives."""
    lock_account(claims.user_id, LockMode.SHARED)
    require_driver_role(claims)

    profile = lock_driver_profile(claims.user_id)
    driving_session = fetch_driving_sessions([claims.user_id]).get(claims.user_id)
    session = db.session.get_one(AuthSession, claims.session_id)
    if driving_session not in (None, session) and not _can_take_over(session, profile):
        raise ConflictError(
            "other_session_driving", "Another session drives. PUT /driver/status takes over"
        )
    set_driving_session(profile, session.id)
    publish_driver_profile(profile)


def require_driver_role(claims: TokenClaims) -> None:
    if Role.DRIVER not in load_user(claims.session_id, claims.user_id).roles:
        raise ForbiddenError("role_required", "An upload of fixes requires the driver role")


def _can_take_over(session: AuthSession, profile: DriverProfile) -> bool:
    """Return whether `session` takes over from a silent phone without the driver's command."""
    stored_timestamp = profile.last_seen_at.timestamp() if profile.last_seen_at else 0
    seen_timestamp = find_seen_timestamp(profile.user_id) or stored_timestamp
    silent_seconds = get_now().timestamp() - seen_timestamp
    if session.created_at.timestamp() > seen_timestamp:
        return silent_seconds > get_settings().driver_presence_seconds
    # An older session may be a phone at home, which must not take over during a loss of coverage.
    return profile.status != DriverStatus.BUSY and silent_seconds > IDLE_TAKEOVER_SECONDS
