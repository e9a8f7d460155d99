from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.locales import LocalizedText
from zammour.core.storage.database import Base, Entity


class PointsReason(StrEnum):
    RIDE = "ride"
    REFERRAL = "referral"
    GIFT_RESERVE = "gift_reserve"
    GIFT_REFUND = "gift_refund"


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
    # The ID of the ride, the invitee or the reservation.
    ref_id: Mapped[UUID]
    # The name of the destination or the gift.
    subject: Mapped[LocalizedText | None] = mapped_column(JSONB(none_as_null=True))


class ReferredPhone(Base):
    """The keyed hash of a phone number that has triggered a referral. It outlives the account."""

    __tablename__ = "referred_phones"

    phone_hash: Mapped[str] = mapped_column(primary_key=True)
