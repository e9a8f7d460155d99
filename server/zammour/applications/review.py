"""Approving, flagging and rejecting a driver application.

Each decision names the `version` that the reviewer saw, so that it never applies to an application
that another reviewer has decided or the applicant has changed since.
"""

from collections.abc import Mapping
from uuid import UUID

from zammour.accounts.models import User
from zammour.accounts.service import grant_role
from zammour.applications.models import ApplicationState, DriverApplication, Flag
from zammour.applications.notifications import notify_applicant
from zammour.core.auth.access import Role
from zammour.core.errors import ConflictError, ForbiddenError, InvalidInputError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.transactions import lock_row
from zammour.drivers.service import create_driver_profile


def approve_application(application_id: UUID, reviewer: User, version: int) -> DriverApplication:
    application = _lock_for_review(application_id, reviewer, version)
    _record_decision(application, ApplicationState.APPROVED)
    field_values = application.field_values
    create_driver_profile(application.user, field_values["plate"], field_values["vehicle_colour"])
    grant_role(application.user, Role.DRIVER)
    return application


def flag_application(
    application_id: UUID, reviewer: User, version: int, notes_by_item: Mapping[str, str]
) -> DriverApplication:
    application = _lock_for_review(application_id, reviewer, version)
    if not notes_by_item:
        raise InvalidInputError("flag_required", "notes_by_item must have at least one item")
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
    if application.user_id == reviewer.id:
        raise ForbiddenError("own_application", "A reviewer cannot decide their own application")
    if application.version != version:
        raise ConflictError(
            "stale_application",
            f"version is {version}, but the current one is {application.version}",
        )
    return application


def _record_decision(application: DriverApplication, state: ApplicationState) -> None:
    application.apply_transition(state)
    application.resolved_flags = []
    application.reviewed_at = get_now()
    notify_applicant(application)
