from datetime import date, datetime
from enum import StrEnum
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import Entity
from zammour.core.storage.state_machine import StateMachine
from zammour.drivers.models import VehicleColour
from zammour.photos.service import get_photo_version


class ApplicationState(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    NEEDS_CHANGES = "needs_changes"
    APPROVED = "approved"
    REJECTED = "rejected"


class ApplicationField(StrEnum):
    """Each name, in lower case, is a column. Each value is that column's JSON key."""

    FULL_NAME = "fullName"
    DATE_OF_BIRTH = "dateOfBirth"
    TOWN = "town"
    LICENCE_NUMBER = "licenceNumber"
    PLATE = "plate"
    VEHICLE_COLOUR = "vehicleColour"


class PhotoKind(StrEnum):
    ID_FRONT = "id_front"
    ID_BACK = "id_back"
    LICENCE = "licence"
    VEHICLE = "vehicle"
    SELFIE = "selfie"


class UpdateKind(StrEnum):
    """What an approved driver sends for review, instead of a whole application."""

    LICENCE = "licence"
    VEHICLE = "vehicle"
    REACTIVATION = "reactivation"


# An item is a field or a photo. Every item is required, and a reviewer can flag any of them.
APPLICATION_ITEMS = tuple(item.value for item in (*ApplicationField, *PhotoKind))
ITEMS_BY_UPDATE_KIND: dict[UpdateKind, tuple[str, ...]] = {
    UpdateKind.LICENCE: (ApplicationField.LICENCE_NUMBER, PhotoKind.LICENCE),
    UpdateKind.VEHICLE: (
        ApplicationField.PLATE,
        ApplicationField.VEHICLE_COLOUR,
        PhotoKind.VEHICLE,
    ),
    UpdateKind.REACTIVATION: (ApplicationField.LICENCE_NUMBER, PhotoKind.LICENCE, PhotoKind.SELFIE),
}
# The columns that are copied from identity documents, and are as private as the photos.
DOCUMENT_COLUMN_NAMES = ("date_of_birth", "licence_number")


APPLICATION_TRANSITIONS = {
    ApplicationState.DRAFT: {ApplicationState.SUBMITTED},
    ApplicationState.SUBMITTED: {
        ApplicationState.NEEDS_CHANGES,
        ApplicationState.APPROVED,
        ApplicationState.REJECTED,
    },
    ApplicationState.NEEDS_CHANGES: {
        ApplicationState.SUBMITTED,
        ApplicationState.REJECTED,
        ApplicationState.DRAFT,
    },
}


class Flag(TypedDict):
    field: str
    note: str
    flagged_value: str


class DriverApplication(StateMachine, Entity):
    __tablename__ = "driver_applications"
    __table_args__ = (
        Index(
            "uq_driver_applications_active_user",
            "user_id",
            unique=True,
            postgresql_where=text("state IN ('draft', 'submitted', 'needs_changes')"),
        ),
        Index(None, "user_id", "created_at"),
        Index(None, "state", "submitted_at", "id"),
    )

    TRANSITIONS = APPLICATION_TRANSITIONS

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    state: Mapped[ApplicationState] = mapped_column(default=ApplicationState.DRAFT)
    update_kind: Mapped[UpdateKind | None]  # None for a whole application.
    full_name: Mapped[str | None]
    date_of_birth: Mapped[date | None]
    town: Mapped[str | None]
    licence_number: Mapped[str | None]
    plate: Mapped[str | None]
    vehicle_colour: Mapped[VehicleColour | None]
    photo_paths: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    flags: Mapped[list[Flag]] = mapped_column(JSONB, default=list)
    # The previous value of `flags`, kept at resubmission so that the reviewer sees what changed.
    resolved_flags: Mapped[list[Flag]] = mapped_column(JSONB, default=list)
    rejection_note: Mapped[str | None]
    submitted_at: Mapped[datetime | None]
    reviewed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    user: Mapped[User] = relationship()

    @property
    def required_items(self) -> tuple[str, ...]:
        return ITEMS_BY_UPDATE_KIND[self.update_kind] if self.update_kind else APPLICATION_ITEMS

    @property
    def is_decided(self) -> bool:
        return self.state in (ApplicationState.APPROVED, ApplicationState.REJECTED)

    @property
    def field_values(self) -> dict[str, Any]:
        """The fields that have a value, by column name."""
        column_names = (field.name.lower() for field in ApplicationField)
        return {name: getattr(self, name) for name in column_names if getattr(self, name)}

    @property
    def item_values(self) -> dict[str, str]:
        """The text of each filled field and the storage path of each photo, by item."""
        field_texts = {
            ApplicationField[name.upper()].value: str(value)
            for name, value in self.field_values.items()
        }
        return field_texts | self.photo_paths

    @property
    def applicant_field_values(self) -> dict[str, Any]:
        """The `field_values` that the applicant may read."""
        hidden_names = DOCUMENT_COLUMN_NAMES if self.is_decided else ()
        return {
            name: value for name, value in self.field_values.items() if name not in hidden_names
        }

    @property
    def photos(self) -> list[dict[str, str]]:
        """The kind and URL of each photo that the applicant may download."""
        if self.is_decided:
            return []
        return [
            {
                "kind": kind,
                "url": f"/applications/{self.id}/photos/{kind}?v={get_photo_version(path)}",
            }
            for kind in PhotoKind
            if (path := self.photo_paths.get(kind))
        ]

    @property
    def flag_statuses(self) -> list[dict[str, Any]]:
        return [{**flag, "is_changed": self.is_changed(flag)} for flag in self.flags]

    def is_changed(self, flag: Flag) -> bool:
        return self.item_values[flag["field"]] != flag["flagged_value"]
