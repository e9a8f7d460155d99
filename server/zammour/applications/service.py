"""Drafting, correcting and submitting a driver application."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.exc import IntegrityError
from werkzeug.datastructures import FileStorage

from zammour.accounts.models import User
from zammour.applications.models import (
    ApplicationField,
    ApplicationState,
    DriverApplication,
    PhotoKind,
    UpdateKind,
)
from zammour.applications.notifications import publish_application
from zammour.core.auth.access import Role
from zammour.core.errors import ConflictError, InvalidInputError, NotFoundError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row, insert_row, lock_row
from zammour.photos.service import delete_photo, save_photo

PHOTO_DIRECTORY_NAME = "applications"


def find_current_application(user: User) -> DriverApplication | None:
    """Return the user's newest application, which is the active one if there is one."""
    statement = select(DriverApplication).where(DriverApplication.user_id == user.id)
    return db.session.scalar(statement.order_by(DriverApplication.created_at.desc()).limit(1))


def create_application(user: User, **field_values: Any) -> DriverApplication:
    if Role.DRIVER in user.roles:
        raise ConflictError("already_driver", f"User {user.id} already has the driver role")
    return _insert_draft(user, **field_values)


def start_driver_update(driver: User, kind: UpdateKind) -> DriverApplication:
    """Return the driver's draft of `kind`, or create it in place of any other draft."""
    current = find_current_application(driver)
    if current and (current.state, current.update_kind) == (ApplicationState.DRAFT, kind):
        return current
    delete_user_applications(driver, DriverApplication.state == ApplicationState.DRAFT)
    return _insert_draft(driver, update_kind=kind, full_name=driver.name)


def update_application(application_id: UUID, user: User, **field_values: Any) -> DriverApplication:
    """Set fields by column name. A non-editable field is accepted if its value is unchanged."""
    application = _lock_own_application(application_id, user)
    for column_name, value in field_values.items():
        if value != getattr(application, column_name):
            _require_editable_item(application, ApplicationField[column_name.upper()])
            setattr(application, column_name, value)
    return application


def set_photo(
    application_id: UUID, user: User, kind: PhotoKind, file: FileStorage
) -> DriverApplication:
    application = _lock_own_application(application_id, user)
    _require_editable_item(application, kind)
    if previous_path := application.photo_paths.get(kind):
        delete_photo(previous_path)
    storage_path = save_photo(file, PHOTO_DIRECTORY_NAME)
    application.photo_paths = {**application.photo_paths, kind: storage_path}
    return application


def get_photo_path(application_id: UUID, viewer: User, kind: str) -> str:
    """Return a photo's storage path to a reviewer, or to its applicant before the decision."""
    application = get_row(DriverApplication, DriverApplication.id == application_id)
    is_own_pending = application.user_id == viewer.id and not application.is_decided
    storage_path = application.photo_paths.get(kind)
    if storage_path is None or not (is_own_pending or Role.REVIEWER in viewer.roles):
        raise NotFoundError("not_found", f"Application {application_id} has no {kind} photo")
    return storage_path


def submit_application(
    application_id: UUID, user: User, confirmed_fields: Collection[str] = ()
) -> DriverApplication:
    application = _lock_own_application(application_id, user)
    if application.state == ApplicationState.SUBMITTED:
        return application

    application.apply_transition(ApplicationState.SUBMITTED)
    _require_all_items(application)
    _require_flags_resolved(application, confirmed_fields)
    application.resolved_flags, application.flags = application.flags, []
    application.submitted_at = get_now()
    publish_application(application)
    return application


def delete_user_applications(user: User, *conditions: ColumnElement[bool]) -> None:
    """Erase the user's applications that meet `conditions`, and their photos."""
    statement = delete(DriverApplication).where(DriverApplication.user_id == user.id, *conditions)
    for photo_paths in db.session.scalars(statement.returning(DriverApplication.photo_paths)):
        for storage_path in photo_paths.values():
            delete_photo(storage_path)


def _insert_draft(user: User, **columns: Any) -> DriverApplication:
    application = DriverApplication(user_id=user.id, **columns)
    try:
        return insert_row(application)
    except IntegrityError as error:
        raise ConflictError(
            "active_application_exists", f"User {application.user_id} has an active application"
        ) from error


def _lock_own_application(application_id: UUID, user: User) -> DriverApplication:
    return lock_row(
        DriverApplication,
        DriverApplication.id == application_id,
        DriverApplication.user_id == user.id,
    )


def _require_editable_item(application: DriverApplication, item: str) -> None:
    if item not in application.required_items:
        raise ConflictError("item_not_required", f"{item} is not part of this update")
    if application.state == ApplicationState.DRAFT:
        return
    if application.state != ApplicationState.NEEDS_CHANGES:
        raise ConflictError(
            "application_locked", f"An application in state {application.state} cannot be edited"
        )
    if all(flag["field"] != item for flag in application.flags):
        raise ConflictError("item_not_flagged", f"{item} is not flagged", {"item": item})


def _require_all_items(application: DriverApplication) -> None:
    missing_items = [
        item for item in application.required_items if item not in application.item_values
    ]
    if missing_items:
        raise InvalidInputError(
            "application_incomplete", f"Missing items: {missing_items}", {"items": missing_items}
        )


def _require_flags_resolved(
    application: DriverApplication, confirmed_fields: Collection[str]
) -> None:
    unchanged_items = [
        flag["field"]
        for flag in application.flags
        if not application.is_changed(flag) and flag["field"] not in confirmed_fields
    ]
    if unchanged_items:
        raise InvalidInputError(
            "flagged_items_unchanged",
            f"Flagged items that are neither changed nor confirmed: {unchanged_items}",
            {"items": unchanged_items},
        )
