import hmac
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert

from zammour.accounts.models import User
from zammour.accounts.service import lock_user, publish_user
from zammour.core.errors import ConflictError
from zammour.core.http.pagination import Cursor, Page, fetch_page
from zammour.core.locales import LocalizedText
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row
from zammour.points.models import (
    AwardState,
    ImplausibleAward,
    PointsEntry,
    PointsReason,
    ReferredPhone,
)


class Award(NamedTuple):
    """The arguments of append_entry, for points that have not been credited yet."""

    user_id: UUID
    points: int
    reason: PointsReason
    ref_id: UUID
    subject: LocalizedText | None = None


def calculate_ride_points(fare_lbp: int) -> int:
    settings = get_settings()
    return settings.points_per_ride + fare_lbp // settings.lbp_per_point


def award_ride_points(
    rider_id: UUID, ride_id: UUID, fare_lbp: int, destination_name: LocalizedText
) -> int:
    """Credit a completed ride and, for a first ride, the inviter. Return the rider's points."""
    for award in prepare_ride_awards(rider_id, ride_id, fare_lbp, destination_name):
        append_entry(*award)
    return calculate_ride_points(fare_lbp)


def prepare_ride_awards(
    rider_id: UUID, ride_id: UUID, fare_lbp: int, destination_name: LocalizedText
) -> list[Award]:
    """Lock the ride's recipients, record a first ride's referral, and return the awards due."""
    rider = db.session.get_one(User, rider_id)
    inviter_id = rider.invited_by if rider.invited_by and not _has_ride_award(rider_id) else None
    # Sorted, so that concurrent transactions take the two row locks in the same order.
    for user_id in sorted(filter(None, [rider_id, inviter_id])):
        lock_user(user_id)

    points = calculate_ride_points(fare_lbp)
    awards = [Award(rider_id, points, PointsReason.RIDE, ride_id, destination_name)]
    inviter = db.session.get_one(User, inviter_id) if inviter_id else None
    if inviter and not inviter.deleted_at and _record_referred_phone(rider):
        referral_points = get_settings().referral_points
        awards.append(Award(inviter.id, referral_points, PointsReason.REFERRAL, rider_id))
    return awards


def append_entry(
    user_id: UUID,
    delta: int,
    reason: PointsReason,
    ref_id: UUID,
    subject: LocalizedText | None = None,
) -> PointsEntry:
    """Change a balance and its ledger together. Nothing else writes either."""
    user = lock_user(user_id)
    new_balance = user.points_balance + delta
    if new_balance < 0:
        raise ConflictError(
            "insufficient_points",
            f"pointsBalance is {user.points_balance}, and {-delta} points are required",
            {"missingPoints": -new_balance},
        )
    user.points_balance = new_balance
    publish_user(user)
    return insert_row(
        PointsEntry(user_id=user_id, delta=delta, reason=reason, ref_id=ref_id, subject=subject)
    )


def adjust_points(user_id: UUID, delta: int, reason: str) -> User:
    """Add or deduct points for a reviewer. The member reads `reason` in the ledger."""
    user = lock_user(user_id)
    if user.deleted_at:
        raise ConflictError("account_deleted", f"User {user_id} is deleted")
    append_entry(user_id, delta, PointsReason.ADJUSTMENT, uuid4(), {"en": reason, "ar": reason})
    return user


def list_entries(user: User, cursor: Cursor | None, limit: int) -> Page[PointsEntry]:
    return fetch_page(select(PointsEntry).filter_by(user_id=user.id), cursor, limit)


def sum_held_points(user: User) -> int:
    return sum_implausible_points(
        ImplausibleAward.user_id == user.id, ImplausibleAward.state == AwardState.HELD
    )


def sum_implausible_points(*conditions: ColumnElement[bool]) -> int:
    return db.session.scalar(select(func.sum(ImplausibleAward.points)).where(*conditions)) or 0


def drop_held_points(user: User) -> None:
    db.session.execute(
        update(ImplausibleAward)
        .where(ImplausibleAward.user_id == user.id, ImplausibleAward.state == AwardState.HELD)
        .values(state=AwardState.DROPPED)
    )


def erase_entry_subjects(user: User) -> None:
    db.session.execute(
        update(PointsEntry).where(PointsEntry.user_id == user.id).values(subject=None)
    )


def _has_ride_award(user_id: UUID) -> bool:
    has_entry = exists().where(
        PointsEntry.user_id == user_id, PointsEntry.reason == PointsReason.RIDE
    )
    # A ride whose points were held has an ImplausibleAward and no PointsEntry. Without this check,
    # an invitee who then changes phone number would earn the inviter a second reward.
    has_award = exists().where(
        ImplausibleAward.user_id == user_id, ImplausibleAward.reason == PointsReason.RIDE
    )
    return db.session.scalars(select(has_entry | has_award)).one()


def _record_referred_phone(invitee: User) -> bool:
    """Return False if the phone number has triggered a referral before, under any account."""
    # The hash is keyed, because a plain hash of a phone number is reversed by enumeration.
    key = get_settings().secret_key.encode()
    phone_hash = hmac.digest(key, f"referral:{invitee.phone}".encode(), "sha256").hex()
    statement = insert(ReferredPhone).values(phone_hash=phone_hash).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(ReferredPhone.phone_hash)) is not None
