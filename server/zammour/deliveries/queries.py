import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, func, select, true
from sqlalchemy.orm import defer, joinedload

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_partial_phone
from zammour.core.http.app_version import is_usd_supported
from zammour.core.http.pagination import Cursor, Page, fetch_page
from zammour.core.storage.database import db
from zammour.core.storage.text_search import fold_arabic_letters
from zammour.core.storage.transactions import get_row, lock_row, select_for_update
from zammour.core.text import normalize_digits
from zammour.deliveries.models import DebtKind, DeliveryOrder, DeliveryState

MAX_FAILED_ORDERS = 100
# Fewer digits occur in most phone numbers, so they match only an order's number.
MIN_PHONE_DIGITS = 3


def get_delivery(delivery_id: UUID, user: User) -> DeliveryOrder:
    """Return an order whose owner or courier is `user`, or raise NotFoundError."""
    return get_row(
        DeliveryOrder,
        DeliveryOrder.id == delivery_id,
        build_participant_condition(user),
        build_currency_condition(),
    )


def lock_owned_order(delivery_id: UUID, owner: User) -> DeliveryOrder:
    return lock_row(
        DeliveryOrder, DeliveryOrder.id == delivery_id, DeliveryOrder.owner_id == owner.id
    )


def list_active_deliveries(user: User) -> Sequence[DeliveryOrder]:
    """Return the unfinished orders whose owner or courier is `user`."""
    statement = select(DeliveryOrder).where(
        build_participant_condition(user), DeliveryOrder.ended_at.is_(None)
    )
    return db.session.scalars(statement).all()


def list_open_orders(owner: User) -> list[DeliveryOrder]:
    """Return delayed orders, then those without a location, then the rest, each newest first."""
    statement = (
        select(DeliveryOrder)
        .where(DeliveryOrder.owner_id == owner.id, DeliveryOrder.ended_at.is_(None))
        .where(build_currency_condition())
        .options(joinedload(DeliveryOrder.store), joinedload(DeliveryOrder.driver))
        .order_by(
            (DeliveryOrder.needs_attention | DeliveryOrder.driver_silent_since.is_not(None)).desc(),
            DeliveryOrder.state != DeliveryState.AWAITING_LOCATION,
            DeliveryOrder.created_at.desc(),
        )
    )
    return list(db.session.scalars(statement))


def list_failed_orders(owner: User) -> Sequence[DeliveryOrder]:
    """Return the failed orders that the store has not dealt with, newest first."""
    is_unresolved = DeliveryOrder.is_failure_pending | (DeliveryOrder.debt == DebtKind.PACKAGE)
    statement = (
        select(DeliveryOrder)
        .where(DeliveryOrder.owner_id == owner.id, is_unresolved, build_currency_condition())
        .options(joinedload(DeliveryOrder.store), joinedload(DeliveryOrder.driver))
        .order_by(DeliveryOrder.ended_at.desc())
        .limit(MAX_FAILED_ORDERS)
    )
    return db.session.scalars(statement).all()


def list_finished_orders(
    owner: User, cursor: Cursor | None, limit: int, query: str, store_id: UUID | None
) -> Page[DeliveryOrder]:
    statement = (
        select(DeliveryOrder)
        .where(DeliveryOrder.owner_id == owner.id, DeliveryOrder.ended_at.is_not(None))
        .where(build_currency_condition())
        .options(
            joinedload(DeliveryOrder.store),
            joinedload(DeliveryOrder.driver),
            defer(DeliveryOrder.trip),
        )
    )
    if query:
        statement = statement.where(_build_search_condition(query))
    if store_id:
        statement = statement.where(DeliveryOrder.store_id == store_id)
    return fetch_page(statement, cursor, limit)


def lock_open_orders(
    condition: ColumnElement[bool], *, skip_locked: bool = False
) -> Sequence[DeliveryOrder]:
    """Lock and return the unfinished orders that match `condition`, oldest first."""
    statement = (
        select_for_update(DeliveryOrder, skip_locked=skip_locked)
        .where(condition, DeliveryOrder.ended_at.is_(None))
        .order_by(DeliveryOrder.created_at, DeliveryOrder.id)
    )
    return db.session.scalars(statement).all()


def build_participant_condition(user: User) -> ColumnElement[bool]:
    return (DeliveryOrder.owner_id == user.id) | (DeliveryOrder.driver_id == user.id)


def build_currency_condition() -> ColumnElement[bool]:
    """Match the orders whose amount the calling app can show."""
    return true() if is_usd_supported() else DeliveryOrder.collect_amount_usd_cents.is_(None)


def build_phone_condition(text: str) -> ColumnElement[bool]:
    """Match a part of the customer's phone, with or without a country code or a trunk zero."""
    return DeliveryOrder.customer_phone.contains(normalize_partial_phone(text))


def _build_search_condition(query: str) -> ColumnElement[bool]:
    text = normalize_digits(query)
    digits = re.sub(r"[\s#+()/-]", "", text)
    if not digits.isdecimal():
        name = func.lower(fold_arabic_letters(DeliveryOrder.customer_name))
        return func.strpos(name, func.lower(fold_arabic_letters(text))) > 0
    has_number = cast(DeliveryOrder.number, Text) == digits
    if len(digits) < MIN_PHONE_DIGITS:
        return has_number
    return has_number | build_phone_condition(digits)
