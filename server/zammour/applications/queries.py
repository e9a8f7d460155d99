"""What a reviewer compares an application with."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select

from zammour.accounts.models import User
from zammour.applications.models import (
    ApplicationField,
    ApplicationState,
    DriverApplication,
    PhotoKind,
)
from zammour.core.storage.database import db
from zammour.drivers.models import DriverProfile

MAX_DUPLICATE_ACCOUNTS = 10


def find_approved_application(user_id: UUID, photo_kind: PhotoKind) -> DriverApplication | None:
    """Return the user's most recently approved application that has a photo of `photo_kind`."""
    statement = select(DriverApplication).where(
        DriverApplication.user_id == user_id,
        DriverApplication.state == ApplicationState.APPROVED,
        DriverApplication.photo_paths.has_key(photo_kind.value),
    )
    return db.session.scalar(statement.order_by(DriverApplication.reviewed_at.desc()).limit(1))


def list_duplicate_accounts(
    application: DriverApplication, field: ApplicationField
) -> Sequence[User]:
    """Return the other users who drive with, or have submitted, the same plate or licence.

    The result has at most MAX_DUPLICATE_ACCOUNTS users, suspended ones first.
    """
    column_name = field.name.lower()
    value = getattr(application, column_name)
    if value is None:
        return []
    driver_ids = select(DriverProfile.user_id).filter_by(**{column_name: value})
    applicant_ids = (
        select(DriverApplication.user_id)
        .filter_by(**{column_name: value})
        .where(DriverApplication.state != ApplicationState.DRAFT)
    )
    statement = select(User).where(
        User.id.in_(driver_ids.union(applicant_ids)), User.id != application.user_id
    )
    statement = statement.order_by(User.suspended_at.is_(None), User.created_at)
    return db.session.scalars(statement.limit(MAX_DUPLICATE_ACCOUNTS)).all()


def list_earlier_rejections(application: DriverApplication) -> Sequence[DriverApplication]:
    """Return the rejections of this person before `application`, under any account."""
    statement = select(DriverApplication).where(
        DriverApplication.state == ApplicationState.REJECTED,
        DriverApplication.id != application.id,
        or_(*_build_same_person_conditions(application)),
    )
    if application.is_decided:
        statement = statement.where(DriverApplication.reviewed_at < application.reviewed_at)
    return db.session.scalars(statement.order_by(DriverApplication.reviewed_at.desc())).all()


def _build_same_person_conditions(application: DriverApplication) -> list[ColumnElement[bool]]:
    conditions = [DriverApplication.user_id == application.user_id]
    if application.licence_number:
        conditions.append(DriverApplication.licence_number == application.licence_number)
    if application.date_of_birth:
        has_same_name = func.lower(DriverApplication.full_name) == func.lower(application.full_name)
        conditions.append(
            has_same_name & (DriverApplication.date_of_birth == application.date_of_birth)
        )
    return conditions
