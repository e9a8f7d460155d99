"""Six gifts, and two weeks of activity that leave the test rider with 120 points."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seeds.accounts import ensure_test_user
from dev.seeds.stores import ensure_test_stores
from zammour.accounts.models import User
from zammour.core.auth.access import Role
from zammour.core.locales import LocalizedText
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.gifts.catalogue import create_gift
from zammour.gifts.models import Gift, GiftIcon
from zammour.points.models import PointsEntry, PointsReason

# Name, icon, cost in points, stock, number of pickup stores
GIFTS = [
    (LocalizedText(en="Coffee cup", ar="كوب قهوة"), GiftIcon.CUP, 100, 12, 2),
    (LocalizedText(en="Tote bag", ar="حقيبة قماش"), GiftIcon.BAG, 150, 8, 2),
    (LocalizedText(en="Umbrella", ar="مظلّة"), GiftIcon.UMBRELLA, 300, 2, 1),
    (LocalizedText(en="Zammour T-shirt", ar="قميص زمّور"), GiftIcon.SHIRT, 400, 0, 2),
    (LocalizedText(en="Power bank", ar="شاحن متنقّل"), GiftIcon.BATTERY, 650, 6, 2),
    (LocalizedText(en="Headphones", ar="سمّاعات رأس"), GiftIcon.HEADPHONES, 900, 5, 1),
]

# Age in hours, reason, points, destination
LEDGER_ENTRIES = [
    (310, PointsReason.RIDE, 15, LocalizedText(en="Mar Mikhael", ar="مار مخايل")),
    (221, PointsReason.RIDE, 12, LocalizedText(en="Raouche", ar="الروشة")),
    (147, PointsReason.RIDE, 15, LocalizedText(en="Badaro", ar="بدارو")),
    (76, PointsReason.RIDE, 14, LocalizedText(en="Gemmayzeh", ar="الجميزة")),
    (49, PointsReason.REFERRAL, 50, None),
    (22, PointsReason.RIDE, 14, LocalizedText(en="Achrafieh", ar="الأشرفية")),
]


def seed_data() -> None:
    if db.session.scalar(select(Gift.id).limit(1)):
        return
    store_ids = [store.id for store in ensure_test_stores()]
    for name, icon, cost_points, stock, store_count in GIFTS:
        create_gift(name, icon, cost_points, stock, store_ids[:store_count])
    _seed_ledger(ensure_test_user(Role.RIDER))


def _seed_ledger(rider: User) -> None:
    """Insert the rows directly, because append_entry cannot backdate an entry."""
    for age_hours, reason, points, destination_name in LEDGER_ENTRIES:
        rider.points_balance += points
        db.session.add(
            PointsEntry(
                user_id=rider.id,
                delta=points,
                reason=reason,
                ref_id=uuid4(),
                subject=destination_name,
                created_at=get_now() - timedelta(hours=age_hours),
            )
        )
