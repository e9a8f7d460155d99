from werkzeug.datastructures import FileStorage

from dev.factories.points import create_member
from dev.factories.stores import create_store
from zammour.accounts.models import User
from zammour.core.locales import LocalizedText
from zammour.gifts import catalogue
from zammour.gifts.models import Gift, GiftIcon, Reservation
from zammour.gifts.reservations import reserve_gift
from zammour.stores.models import Store

GIFT_NAME = LocalizedText(en="Coffee cup", ar="كوب قهوة")


def create_gift(
    store: Store | None = None,
    *,
    cost_points: int = 100,
    stock: int = 5,
    picture: FileStorage | None = None,
    is_listed: bool = True,
) -> Gift:
    store_ids = [(store or create_store()).id]
    return catalogue.create_gift(
        GIFT_NAME, GiftIcon.CUP, cost_points, stock, store_ids, picture, is_listed
    )


def create_reservation(member: User | None = None, gift: Gift | None = None) -> Reservation:
    """By default a new member with 120 points reserves one of 5 items that cost 100."""
    gift = gift or create_gift()
    return reserve_gift(gift.id, member or create_member(), gift.stores[0].id)
