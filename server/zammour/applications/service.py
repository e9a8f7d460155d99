"""Drafting, correcting and submitting a driver application."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from werkzeug.datastructures import FileStorage

from zammour.accounts.models import User
from zammour.applications.models import (
    APPLICATION_ITEMS,
    ApplicationField,
    ApplicationState,
    DriverApplication,
    PhotoKind,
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
    application = DriverApplication(user_id=user.id, **field_values)
    try:
        return insert_row(application)
    except IntegrityError as error:
        raise ConflictError(
            "active_application_exists", f"User {application.user_id} has an active application"
        ) from error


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
    """Return a photo's storage path to its applicant or a reviewer."""
    conditions = [DriverApplication.id == application_id]
    if Role.REVIEWER not in viewer.roles:
        conditions.append(DriverApplication.user_id == viewer.id)
    storage_path = get_row(DriverApplication, *conditions).photo_paths.get(kind)
    if storage_path is None:
        raise NotFoundError("not_found", f"Application {application_id} has no {kind} photo")
    return storage_path


def submit_application(application_id: UUID, user: User) -> DriverApplication:
    application = _lock_own_application(application_id, user)
    if application.state == ApplicationState.SUBMITTED:
        return application

    application.apply_transition(ApplicationState.SUBMITTED)
    _require_all_items(application)
    _require_flagged_items_changed(application)
    application.resolved_flags, application.flags = application.flags, []
    application.submitted_at = get_now()
    publish_application(application)
    return application


def delete_user_applications(user: User) -> None:
    """Erase the user's applications and their photos."""
    statement = delete(DriverApplication).where(DriverApplication.user_id == user.id)
    for photo_paths in db.session.scalars(statement.returning(DriverApplication.photo_paths)):
        for storage_path in photo_paths.values():
            delete_photo(storage_path)


def _lock_own_application(application_id: UUID, user: User) -> DriverApplication:
    return lock_row(
        DriverApplication,
        DriverApplication.id == application_id,
        DriverApplication.user_id == user.id,
    )


def _require_editable_item(application: DriverApplication, item: str) -> None:
    if application.state == ApplicationState.DRAFT:
        return
    if application.state != ApplicationState.NEEDS_CHANGES:
        raise ConflictError(
            "application_locked", f"An application in state {application.state} cannot be edited"
        )
    if all(flag["field"] != item for flag in application.flags):
        raise ConflictError("item_not_flagged", f"{item} is not flagged", {"item": item})


def _require_all_items(application: DriverApplication) -> None:
    missing_items = [item for item in APPLICATION_ITEMS if item not in application.item_values]
    if missing_items:
        raise InvalidInputError(
            "application_incomplete", f"Missing items: {missing_items}", {"items": missing_items}
        )


def _require_flagged_items_changed(application: DriverApplication) -> None:
    unchanged_items = [
        flag["field"] for flag in application.flags if not application.is_changed(flag)
    ]
    if unchanged_items:
        raise InvalidInputError(
            "flagged_items_unchanged",
            f"Flagged items that have not changed: {unchanged_items}",
            {"items": unchanged_items},
        )
