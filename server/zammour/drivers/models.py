from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.runtime.clock import get_local_date, get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import Base
from zammour.core.storage.state_machine import Versioned
from zammour.photos.service import get_photo_version


class DriverStatus(StrEnum):
    OFFLINE = "offline"
    ONLINE = "online"
    BUSY = "busy"


class VehicleColour(StrEnum):
    ORANGE = "orange"
    RED = "red"
    BLUE = "blue"
    GREEN = "green"
    YELLOW = "yellow"
    WHITE = "white"
    BLACK = "black"
    PURPLE = "purple"


class DriverProfile(Versioned, Base):
    """The `last_*` columns are a periodic copy of the live position, which is in Redis."""

    __tablename__ = "driver_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    status: Mapped[DriverStatus] = mapped_column(default=DriverStatus.OFFLINE)
    # The one session whose fixes are accepted.
    driving_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="SET NULL"), index=True
    )
    plate: Mapped[str]
    vehicle_colour: Mapped[VehicleColour]
    licence_number: Mapped[str | None]
    licence_expires_on: Mapped[date | None]  # The last valid day.
    licence_warned_at: Mapped[datetime | None]
    # When a reviewer last checked who the driver is. A long absence resets it to None.
    verified_at: Mapped[datetime | None] = mapped_column(default=get_now)
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    # The version of the app that last fetched the driver's state.
    app_version: Mapped[str | None]
    ride_count: Mapped[int] = mapped_column(server_default="0")
    # None until the driver has answered.
    has_photo_consent: Mapped[bool | None]
    photo_path: Mapped[str | None] = mapped_column(unique=True)
    last_lat: Mapped[float | None]
    last_lng: Mapped[float | None]
    last_seen_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def photo_url(self) -> str | None:
        return self.photo_path and f"/driver-photos/{UUID(get_photo_version(self.photo_path))}"

    @property
    def rating(self) -> float | None:
        return round(self.rating_sum / self.rating_count, 1) if self.rating_count else None

    @property
    def has_legacy_app(self) -> bool:
        """Whether the driver uses app 1.1.0, the last one that sends no version."""
        return self.app_version is None

    @hybrid_property
    def has_expired_licence(self) -> bool:
        return self.licence_expires_on is not None and self.licence_expires_on < get_local_date()

    @property
    def needs_reactivation(self) -> bool:
        """After a long absence, the driver's phone number may belong to someone else."""
        if self.verified_at is None:
            return True
        absence = get_now() - max(self.verified_at, self.last_seen_at or self.verified_at)
        return absence >= timedelta(days=get_settings().max_driver_absence_days)
