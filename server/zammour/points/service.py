import hmac
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert

from zammour.accounts.models import User
from zammour.accounts.service import lock_user, publish_user
from zammour.core.errors import ConflictError
from zammour.core.http.pagination import Cursor, Page, fetch_page
from zammour.core.locales import LocalizedText
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row
from zammour.points.models import PointsEntry, PointsReason, ReferredPhone


def calculate_ride_points(fare_lbp: int) -> int:
    settings = get_settings()
    return settings.points_per_ride + fare_lbp // settings.lbp_per_point


def award_ride_points(
    rider_id: UUID, ride_id: UUID, fare_lbp: int, destination_name: LocalizedText
) -> int:
    """Credit a completed ride and, for a first ride, the inviter. Return the rider's points."""
    rider = db.session.get_one(User, rider_id)
    inviter_id = rider.invited_by if rider.invited_by and not _has_ride_entry(rider_id) else None
    # Sorted, so that concurrent transactions take the two row locks in the same order.
    for user_id in sorted(filter(None, [rider_id, inviter_id])):
        lock_user(user_id)

    points = calculate_ride_points(fare_lbp)
    append_entry(rider_id, points, PointsReason.RIDE, ride_id, destination_name)
    if inviter_id:
        _award_referral(db.session.get_one(User, inviter_id), rider)
    return points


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


def list_entries(user: User, cursor: Cursor | None, limit: int) -> Page[PointsEntry]:
    return fetch_page(select(PointsEntry).filter_by(user_id=user.id), cursor, limit)


def erase_entry_subjects(user: User) -> None:
    db.session.execute(
        update(PointsEntry).where(PointsEntry.user_id == user.id).values(subject=None)
    )


def _has_ride_entry(user_id: UUID) -> bool:
    has_entry = exists().where(
        PointsEntry.user_id == user_id, PointsEntry.reason == PointsReason.RIDE
    )
    return db.session.scalars(select(has_entry)).one()


def _award_referral(inviter: User, invitee: User) -> None:
    if not inviter.deleted_at and _record_referred_phone(invitee):
        append_entry(inviter.id, get_settings().referral_points, PointsReason.REFERRAL, invitee.id)


def _record_referred_phone(invitee: User) -> bool:
    """Return False if the phone number has triggered a referral before, under any account."""
    # The hash is keyed, because a plain hash of a phone number is reversed by enumeration.
    key = get_settings().secret_key.encode()
    phone_hash = hmac.digest(key, f"referral:{invitee.phone}".encode(), "sha256").hex()
    statement = insert(ReferredPhone).values(phone_hash=phone_hash).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(ReferredPhone.phone_hash)) is not None
