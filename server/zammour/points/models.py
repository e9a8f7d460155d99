from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.locales import LocalizedText
from zammour.core.storage.database import Base, Entity
from zammour.core.storage.state_machine import StateMachine


class PointsReason(StrEnum):
    RIDE = "ride"
    REFERRAL = "referral"
    GIFT_RESERVE = "gift_reserve"
    GIFT_REFUND = "gift_refund"
    ADJUSTMENT = "adjustment"


class PointsEntry(Entity):
    """A ledger entry. A trigger rejects DELETE, and UPDATE of any column except `subject`."""

    __tablename__ = "points_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "reason", "ref_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    delta: Mapped[int]
    reason: Mapped[PointsReason]
    # The ID of the ride, the invitee or the reservation. An adjustment has a random one.
    ref_id: Mapped[UUID]
    # The name of the destination or the gift, or the reason of an adjustment.
    subject: Mapped[LocalizedText | None] = mapped_column(JSONB(none_as_null=True))


class AwardState(StrEnum):
    PAID = "paid"
    HELD = "held"
    RELEASED = "released"
    DROPPED = "dropped"


AWARD_TRANSITIONS = {AwardState.HELD: {AwardState.RELEASED, AwardState.DROPPED}}


class ImplausibleAward(StateMachine, Entity):
    """Points from an implausible ride: `paid` within its driver's limit, and `held` above it."""

    __tablename__ = "implausible_awards"
    __table_args__ = (
        UniqueConstraint("ride_id", "reason"),
        Index(None, "driver_id", "created_at"),
        Index(None, "state", "created_at", "id"),
    )
    TRANSITIONS = AWARD_TRANSITIONS

    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"))
    # The recipient: the rider, or the rider's inviter.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    points: Mapped[int]
    reason: Mapped[PointsReason]
    state: Mapped[AwardState]

    user: Mapped[User] = relationship()


class ReferredPhone(Base):
    """The keyed hash of a phone number that has triggered a referral. It outlives the account."""

    __tablename__ = "referred_phones"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
