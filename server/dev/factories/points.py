from uuid import uuid4

from dev.factories.accounts import create_user
from zammour.accounts.models import User
from zammour.core.locales import LocalizedText
from zammour.points.models import PointsReason
from zammour.points.service import append_entry

MAX_POINTS = 1_000_000_000
DESTINATION_NAME = LocalizedText(en="Old Souk", ar="السوق القديم")


def credit_points(user: User, points: int) -> None:
    """Raise the balance through a ledger entry, so that it still equals the ledger's sum."""
    if points:
        append_entry(user.id, points, PointsReason.RIDE, uuid4(), DESTINATION_NAME)


def create_member(points_balance: int = 120) -> User:
    user = create_user()
    credit_points(user, points_balance)
    return user
