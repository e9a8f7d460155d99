from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, ForeignKey, Index, Table, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.locales import LocalizedText
from zammour.core.runtime.clock import has_passed
from zammour.core.storage.database import Entity, metadata
from zammour.core.storage.state_machine import StateMachine
from zammour.photos.service import get_photo_version
from zammour.stores.models import Store


class GiftIcon(StrEnum):
    """The icon that the app shows for a gift without a picture."""

    GIFT = "gift"
    CUP = "cup"
    BAG = "bag"
    UMBRELLA = "umbrella"
    HEADPHONES = "headphones"
    SHIRT = "shirt"
    BATTERY = "battery"
    TICKET = "ticket"


class ReservationState(StrEnum):
    RESERVED = "reserved"
    COLLECTED = "collected"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


RESERVATION_TRANSITIONS = {
    ReservationState.RESERVED: {
        ReservationState.COLLECTED,
        ReservationState.CANCELLED,
        ReservationState.EXPIRED,
    }
}


gift_stores = Table(
    "gift_stores",
    metadata,
    Column("gift_id", ForeignKey("gifts.id"), primary_key=True),
    Column("store_id", ForeignKey("stores.id"), primary_key=True),
)


class Gift(Entity):
    __tablename__ = "gifts"
    __table_args__ = (
        CheckConstraint("stock >= 0", name="stock_not_negative"),
        CheckConstraint("cost_points > 0", name="cost_points_positive"),
        Index(None, "created_at", "id"),
    )

    name: Mapped[LocalizedText] = mapped_column(JSONB)
    icon: Mapped[GiftIcon]
    picture_path: Mapped[str | None]
    cost_points: Mapped[int]
    # Excludes the items that are reserved.
    stock: Mapped[int]
    is_listed: Mapped[bool]

    stores: Mapped[list[Store]] = relationship(secondary=gift_stores, order_by=Store.name)

    @property
    def store_ids(self) -> list[UUID]:
        return [store.id for store in self.stores]

    @property
    def pickup_stores(self) -> list[Store]:
        return [store for store in self.stores if store.accepts_reservations]

    @property
    def picture_url(self) -> str | None:
        if self.picture_path is None:
            return None
        return f"/gifts/{self.id}/pictures/{get_photo_version(self.picture_path)}"


class Reservation(StateMachine, Entity):
    __tablename__ = "reservations"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "expires_at", postgresql_where=text("state = 'reserved'")),
    )

    TRANSITIONS = RESERVATION_TRANSITIONS

    gift_id: Mapped[UUID] = mapped_column(ForeignKey("gifts.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    qr_token: Mapped[str] = mapped_column(unique=True)
    state: Mapped[ReservationState] = mapped_column(default=ReservationState.RESERVED)
    # The points paid, which a refund returns even if the gift's cost has changed.
    cost_points: Mapped[int]
    expires_at: Mapped[datetime]
    collected_at: Mapped[datetime | None]
    collected_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    gift: Mapped[Gift] = relationship(lazy="joined", innerjoin=True)
    store: Mapped[Store] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User] = relationship(foreign_keys=user_id)

    @hybrid_property
    def is_overdue(self) -> bool:
        return (self.state == ReservationState.RESERVED) & has_passed(self.expires_at)
