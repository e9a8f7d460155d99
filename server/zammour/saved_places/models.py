from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.locales import LocalizedText
from zammour.core.storage.database import Entity


class SavedPlaceKind(StrEnum):
    HOME = "home"
    WORK = "work"
    OTHER = "other"


class SavedPlace(Entity):
    __tablename__ = "saved_places"
    __table_args__ = (
        Index(None, "user_id", "kind", unique=True, postgresql_where=text("kind <> 'other'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[SavedPlaceKind]
    label: Mapped[str | None]
    # The default note for the driver when this place is the pickup.
    note: Mapped[str | None]
    names: Mapped[LocalizedText] = mapped_column(JSONB)
    areas: Mapped[LocalizedText] = mapped_column(JSONB)
    lat: Mapped[float]
    lng: Mapped[float]
