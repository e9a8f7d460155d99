from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.runtime.clock import has_passed
from zammour.core.storage.database import Base, Entity
from zammour.core.storage.state_machine import StateMachine


class JobType(StrEnum):
    RIDE = "ride"
    DELIVERY = "delivery"


class OfferState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"
    FINISHED = "finished"


OPEN_OFFER_STATES = (OfferState.PENDING, OfferState.ACCEPTED)

OFFER_TRANSITIONS = {
    OfferState.PENDING: {
        OfferState.ACCEPTED,
        OfferState.DECLINED,
        OfferState.EXPIRED,
        OfferState.WITHDRAWN,
    },
    OfferState.ACCEPTED: {OfferState.DECLINED, OfferState.WITHDRAWN, OfferState.FINISHED},
}


def _build_open_offer_index(column_name: str) -> Index:
    return Index(
        f"uq_offers_open_{column_name}",
        column_name,
        unique=True,
        postgresql_where=column("state").in_([state.value for state in OPEN_OFFER_STATES]),
    )


class Offer(StateMachine, Entity):
    """A ride or delivery proposed to one driver. It stays `accepted` until that job ends."""

    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("num_nonnulls(ride_id, delivery_id) = 1", name="has_one_job"),
        _build_open_offer_index("driver_id"),
        _build_open_offer_index("ride_id"),
        _build_open_offer_index("delivery_id"),
    )
    TRANSITIONS = OFFER_TRANSITIONS

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"))
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"), index=True)
    delivery_id: Mapped[UUID | None] = mapped_column(ForeignKey("delivery_orders.id"), index=True)
    state: Mapped[OfferState] = mapped_column(default=OfferState.PENDING)
    expires_at: Mapped[datetime]

    @hybrid_property
    def is_overdue(self) -> bool:
        return (self.state == OfferState.PENDING) & has_passed(self.expires_at)

    @property
    def type(self) -> JobType:
        return self._get_job_key()[0]

    @property
    def job_id(self) -> UUID:
        return self._get_job_key()[1]

    def _get_job_key(self) -> tuple[JobType, UUID]:
        if self.ride_id:
            return JobType.RIDE, self.ride_id
        if self.delivery_id:
            return JobType.DELIVERY, self.delivery_id
        raise ValueError(f"Offer {self.id} has neither ride_id nor delivery_id")


class DriverBlock(Base):
    """A driver who is no longer offered to a rider."""

    __tablename__ = "driver_blocks"

    rider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"), primary_key=True)
