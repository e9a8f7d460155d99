from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import Base, Entity


class Store(Entity):
    """One branch. An owner may have several."""

    __tablename__ = "stores"
    __table_args__ = (Index(None, "created_at", "id"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    # The public number, which couriers and customers can call.
    phone: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    is_gift_pickup: Mapped[bool]
    # A closed store takes no new orders or reservations.
    closed_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship()

    @hybrid_property
    def accepts_reservations(self) -> bool:
        return self.is_gift_pickup & (self.closed_at == None)  # noqa: E711

    @property
    def coordinate(self) -> Coordinate:
        return Coordinate(self.lat, self.lng)


class StaffMembership(Base):
    """The one store at whose gift counter a user works."""

    __tablename__ = "staff_memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
