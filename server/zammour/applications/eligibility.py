"""A driver needs a valid licence, and a new approval after a long absence, to go online."""

from collections.abc import Sequence
from datetime import timedelta

from celery import shared_task
from sqlalchemy import ColumnElement, ColumnExpressionArgument, func, select

from zammour.accounts.models import User
from zammour.applications.notifications import notify_licence_expiry
from zammour.core.auth.access import Role
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_local_date, get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.drivers.service import set_driver_status


def require_eligible_driver(profile: DriverProfile) -> None:
    """Raise ConflictError unless the driver may go online. A job in progress may be finished."""
    if profile.status == DriverStatus.BUSY:
        return
    if profile.needs_reactivation:
        raise ConflictError("reactivation_required", f"Driver {profile.user_id} was away too long")
    if profile.has_expired_licence:
        raise ConflictError("licence_expired", f"Driver {profile.user_id} has an expired licence")


def build_expiring_licence_condition() -> ColumnElement[bool]:
    """Match active drivers whose licence has expired, or will within `licence_warning_days`."""
    last_date = get_local_date() + timedelta(days=get_settings().licence_warning_days)
    is_active_driver = User.roles.contains([Role.DRIVER]) & User.suspended_at.is_(None)
    return (
        (DriverProfile.licence_expires_on <= last_date)
        & DriverProfile.verified_at.is_not(None)
        & DriverProfile.user.has(is_active_driver)
    )


@shared_task
def enforce_driver_eligibility() -> None:
    _deactivate_absent_drivers()
    _warn_of_expiring_licences()
    _take_unlicensed_drivers_offline()


def _deactivate_absent_drivers() -> None:
    """Clear `verified_at`, so that a later fix, which sets `last_seen_at`, does not reactivate."""
    cutoff = get_now() - timedelta(days=get_settings().max_driver_absence_days)
    last_active_at = func.greatest(DriverProfile.verified_at, DriverProfile.last_seen_at)
    for profile in _lock_profiles(DriverProfile.verified_at.is_not(None), last_active_at <= cutoff):
        profile.verified_at = None
        set_driver_status(profile, DriverStatus.OFFLINE)


def _warn_of_expiring_licences() -> None:
    is_unwarned = DriverProfile.licence_warned_at.is_(None)
    for profile in _lock_profiles(build_expiring_licence_condition(), is_unwarned):
        profile.licence_warned_at = get_now()
        notify_licence_expiry(profile)


def _take_unlicensed_drivers_offline() -> None:
    is_online = DriverProfile.status == DriverStatus.ONLINE
    for profile in _lock_profiles(is_online, DriverProfile.has_expired_licence):
        set_driver_status(profile, DriverStatus.OFFLINE)
        notify_licence_expiry(profile)


def _lock_profiles(*conditions: ColumnExpressionArgument[bool]) -> Sequence[DriverProfile]:
    """A profile that another transaction has locked is left for the next run."""
    statement = select(DriverProfile).where(*conditions)
    return db.session.scalars(statement.with_for_update(of=DriverProfile, skip_locked=True)).all()
