"""Deletes the documents of rejected and abandoned applications."""

from datetime import datetime

from sqlalchemy import or_, select

from zammour.applications.models import ApplicationState, DriverApplication
from zammour.core.storage.database import db
from zammour.photos.service import delete_photo


def delete_documents_before(cutoff: datetime) -> None:
    """Delete the photos of each such application that has not changed since `cutoff`.

    A rejected application keeps its fields, which identify the person if they apply again.
    """
    has_photos = DriverApplication.photo_paths != {}
    has_document_fields = or_(
        DriverApplication.date_of_birth.is_not(None), DriverApplication.licence_number.is_not(None)
    )
    is_rejected = DriverApplication.state == ApplicationState.REJECTED
    is_unsent = DriverApplication.state.in_(
        [ApplicationState.DRAFT, ApplicationState.NEEDS_CHANGES]
    )
    statement = select(DriverApplication).where(
        DriverApplication.updated_at < cutoff,
        (is_rejected & has_photos) | (is_unsent & (has_photos | has_document_fields)),
    )
    for application in db.session.scalars(statement.with_for_update(skip_locked=True)):
        for storage_path in application.photo_paths.values():
            delete_photo(storage_path)
        application.photo_paths = {}
        if not application.is_decided:
            _reset_to_draft(application)


def _reset_to_draft(application: DriverApplication) -> None:
    """Make every item editable, so that an applicant who returns can send the documents again."""
    if application.state == ApplicationState.NEEDS_CHANGES:
        application.apply_transition(ApplicationState.DRAFT)
    application.flags = []
    application.submitted_at = application.date_of_birth = application.licence_number = None
