"""Approving, flagging and rejecting a driver application.

Each decision names the `version` that the reviewer saw, so that it never applies to an application
that another reviewer has decided or the applicant has changed since.
"""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from zammour.accounts.models import User
from zammour.accounts.service import grant_role
from zammour.applications.models import ApplicationState, DriverApplication, Flag, PhotoKind
from zammour.applications.notifications import notify_applicant
from zammour.core.auth.access import Role
from zammour.core.errors import ConflictError, ForbiddenError, InvalidInputError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.transactions import lock_row
from zammour.drivers.models import DriverProfile
from zammour.drivers.service import (
    create_driver_profile,
    lock_driver_profile,
    publish_driver_profile,
)


def approve_application(
    application_id: UUID, reviewer: User, version: int, licence_expires_on: date | None = None
) -> DriverApplication:
    """Copy the application's items to the driver's profile, which a whole application creates."""
    application = _lock_for_review(application_id, reviewer, version)
    _record_decision(application, ApplicationState.APPROVED)
    if application.plate and application.vehicle_colour:
        create_driver_profile(application.user, application.plate, application.vehicle_colour)

    profile = lock_driver_profile(application.user_id)
    if application.licence_number:
        profile.licence_number = application.licence_number
        _set_licence_expiry(profile, licence_expires_on)
    if PhotoKind.SELFIE in application.photo_paths:
        profile.verified_at = get_now()
    publish_driver_profile(profile)
    if application.update_kind is None:
        grant_role(application.user, Role.DRIVER)
    return application


def record_licence_expiry(driver_id: UUID, reviewer: User, licence_expires_on: date) -> None:
    """Add or correct the expiry date of a licence that is already approved."""
    _require_other_reviewer(driver_id, reviewer)
    profile = lock_driver_profile(driver_id)
    _set_licence_expiry(profile, licence_expires_on)
    publish_driver_profile(profile)


def reactivate_driver(driver_id: UUID, reviewer: User) -> None:
    """Approve the return of a driver whose identity the reviewer has checked outside the app."""
    _require_other_reviewer(driver_id, reviewer)
    profile = lock_driver_profile(driver_id)
    if not profile.needs_reactivation:
        raise ConflictError("invalid_transition", f"Driver {driver_id} needs no reactivation")
    profile.verified_at = get_now()
    publish_driver_profile(profile)


def flag_application(
    application_id: UUID, reviewer: User, version: int, notes_by_item: Mapping[str, str]
) -> DriverApplication:
    application = _lock_for_review(application_id, reviewer, version)
    if not notes_by_item or notes_by_item.keys() - application.required_items:
        raise InvalidInputError(
            "flag_required", "notes_by_item must have a non-empty subset of required_items"
        )
    application.flags = [
        Flag(field=item, note=note, flagged_value=application.item_values[item])
        for item, note in notes_by_item.items()
    ]
    _record_decision(application, ApplicationState.NEEDS_CHANGES)
    return application


def reject_application(
    application_id: UUID, reviewer: User, version: int, note: str
) -> DriverApplication:
    application = _lock_for_review(application_id, reviewer, version)
    application.flags = []
    application.rejection_note = note
    _record_decision(application, ApplicationState.REJECTED)
    return application


def _lock_for_review(application_id: UUID, reviewer: User, version: int) -> DriverApplication:
    application = lock_row(DriverApplication, DriverApplication.id == application_id)
    _require_other_reviewer(application.user_id, reviewer)
    if application.version != version:
        raise ConflictError(
            "stale_application",
            f"version is {version}, but the current one is {application.version}",
        )
    return application


def _require_other_reviewer(applicant_id: UUID, reviewer: User) -> None:
    if applicant_id == reviewer.id:
        raise ForbiddenError("own_application", "A reviewer cannot decide their own application")


def _set_licence_expiry(profile: DriverProfile, licence_expires_on: date | None) -> None:
    profile.licence_expires_on = licence_expires_on
    profile.licence_warned_at = None


def _record_decision(application: DriverApplication, state: ApplicationState) -> None:
    application.apply_transition(state)
    application.resolved_flags = []
    application.reviewed_at = get_now()
    notify_applicant(application)
