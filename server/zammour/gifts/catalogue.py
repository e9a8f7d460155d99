from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload
from werkzeug.datastructures import FileStorage

from zammour.core.errors import ConflictError, InvalidInputError, NotFoundError
from zammour.core.locales import LocalizedText
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows, get_row, insert_row, lock_row
from zammour.gifts.models import Gift, GiftIcon, Reservation, ReservationState
from zammour.photos.service import delete_photo, get_photo_version, save_photo
from zammour.stores.models import Store

PICTURE_DIRECTORY_NAME = "gifts"


def list_gifts() -> Sequence[Gift]:
    """Return the listed gifts that have a pickup store, cheapest first."""
    statement = (
        select(Gift)
        .where(Gift.is_listed, Gift.stores.any(Store.accepts_reservations))
        .options(selectinload(Gift.stores))
        .order_by(Gift.cost_points, Gift.created_at)
    )
    return db.session.scalars(statement).all()


def get_picture_path(gift_id: UUID, version: str) -> str:
    """`version` is random and only signed-in users receive it, so it authorises the download."""
    picture_path = get_row(Gift, Gift.id == gift_id).picture_path
    if picture_path is None or get_photo_version(picture_path) != version:
        raise NotFoundError("not_found", f"Gift {gift_id} has no picture of this version")
    return picture_path


def create_gift(
    name: LocalizedText,
    icon: GiftIcon,
    cost_points: int,
    stock: int,
    store_ids: Collection[UUID],
    picture: FileStorage | None = None,
    is_listed: bool = True,
) -> Gift:
    return insert_row(
        Gift(
            name=name,
            icon=icon,
            cost_points=cost_points,
            stock=stock,
            stores=_get_stores(store_ids),
            picture_path=save_photo(picture, PICTURE_DIRECTORY_NAME) if picture else None,
            is_listed=is_listed,
        )
    )


def update_gift(
    gift_id: UUID,
    name: LocalizedText,
    icon: GiftIcon,
    cost_points: int,
    total_count: int,
    store_ids: Collection[UUID],
    picture: FileStorage | None = None,
    is_listed: bool = True,
) -> Gift:
    """`total_count` is the stock plus the claimed items, a sum that reservations do not change."""
    gift = lock_row(Gift, Gift.id == gift_id)
    claimed_count = count_claimed_items(gift)
    if total_count < claimed_count:
        raise ConflictError(
            "insufficient_stock", f"total_count must be >= {claimed_count}, got {total_count}"
        )
    gift.stock = total_count - claimed_count
    gift.name = name
    gift.icon = icon
    gift.cost_points = cost_points
    gift.stores = _get_stores(store_ids)
    gift.is_listed = is_listed
    if picture:
        remove_picture(gift)
        gift.picture_path = save_photo(picture, PICTURE_DIRECTORY_NAME)
    return gift


def count_claimed_items(gift: Gift) -> int:
    """Return the number of items that reservations have taken from the stock and not returned."""
    states = [ReservationState.RESERVED, ReservationState.COLLECTED]
    return count_rows(Reservation, Reservation.gift_id == gift.id, Reservation.state.in_(states))


def remove_picture(gift: Gift) -> None:
    if gift.picture_path:
        delete_photo(gift.picture_path)
        gift.picture_path = None


def _get_stores(store_ids: Collection[UUID]) -> list[Store]:
    stores = list(db.session.scalars(select(Store).where(Store.id.in_(store_ids))))
    if len(stores) != len(set(store_ids)):
        raise InvalidInputError("unknown_store", "store_ids contains an ID that no store has")
    return stores
