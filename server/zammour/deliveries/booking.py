"""A store's creation and resending of orders."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.service import lock_user
from zammour.business_settings.service import require_open_bookings
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows, insert_row
from zammour.deliveries.ending import calculate_warning_deadline
from zammour.deliveries.models import (
    RESENDABLE_STATES,
    DeliveryCancelReason,
    DeliveryOrder,
    DeliveryState,
)
from zammour.deliveries.notifications import publish_delivery
from zammour.deliveries.queries import lock_owned_order
from zammour.deliveries.quoting import set_drop_location
from zammour.deliveries.search import start_search
from zammour.dispatch.cooldown import enforce_cooldown
from zammour.dispatch.job_states import require_job_state
from zammour.stores.service import get_open_store

MAX_OPEN_ORDERS = 100
MAX_ORDER_NUMBER = 999
MAX_CANCELLATIONS = 12


def create_order(
    owner: User,
    store_id: UUID,
    customer_name: str,
    customer_phone: str,
    note: str,
    collect_amount_lbp: int | None = None,
    collect_amount_usd_cents: int | None = None,
    location: dict[str, Any] | None = None,
    original_order_id: UUID | None = None,
) -> DeliveryOrder:
    """Create an order. `location` holds the arguments of set_drop_location, if they are known."""
    require_open_bookings()
    store = get_open_store(store_id, owner)
    normalized_phone = normalize_phone(customer_phone, allow_landline=True)
    _enforce_open_order_limit(owner)
    _enforce_cooldown(owner)
    link_lifetime = timedelta(hours=get_settings().delivery_link_lifetime_hours)
    order = DeliveryOrder(
        store_id=store.id,
        owner_id=owner.id,
        original_order_id=original_order_id,
        number=_get_next_order_number(owner),
        customer_name=customer_name,
        customer_phone=normalized_phone,
        note=note,
        collect_amount_lbp=collect_amount_lbp or None,
        collect_amount_usd_cents=collect_amount_usd_cents or None,
        link_expires_at=get_now() + link_lifetime,
        warning_due_at=calculate_warning_deadline(),
    )
    insert_row(order)
    if location:
        return set_drop_location(order, **location)
    publish_delivery(order)
    return order


def resend_order(delivery_id: UUID, owner: User) -> DeliveryOrder:
    """Restart the search of a NO_DRIVER order with a valid link, or else return a new copy.

    Of an order and its copies, at most one is open. If there is one, return it instead.
    """
    order = lock_owned_order(delivery_id, owner)
    if order.state == DeliveryState.SEARCHING:
        return order
    require_job_state(order, *RESENDABLE_STATES)
    dismiss_failure(order)
    original_order_id = order.original_order_id or order.id
    if open_order := _find_open_copy(original_order_id, owner):
        return open_order
    if order.cancel_reason == DeliveryCancelReason.NO_DRIVER and order.link_expires_at > get_now():
        require_open_bookings()
        get_open_store(order.store_id, owner)  # The branch may have closed or changed owner.
        _enforce_open_order_limit(owner)
        start_search(order)
        publish_delivery(order)
        return order
    return create_order(
        owner,
        order.store_id,
        order.customer_name,
        order.customer_phone,
        order.note,
        order.collect_amount_lbp,
        order.collect_amount_usd_cents,
        _get_confirmed_location(order),
        original_order_id,
    )


def dismiss_failure(order: DeliveryOrder) -> DeliveryOrder:
    """Record that the store has dealt with the locked `order`, if it failed."""
    if order.is_failure_pending:
        order.is_failure_pending = False
        publish_delivery(order)
    return order


def _get_confirmed_location(order: DeliveryOrder) -> dict[str, Any] | None:
    """Return the drop-off whose fee the customer accepted, unless the courier found it wrong."""
    if not (order.fee_accepted_at and order.has_reusable_address):
        return None
    return {
        "lat": order.drop_lat,
        "lng": order.drop_lng,
        "building_note": order.building_note,
        "destination_name": order.destination_name,
    }


def _find_open_copy(original_order_id: UUID, owner: User) -> DeliveryOrder | None:
    # Resends of two different copies lock different orders, so the owner's lock serialises them.
    lock_user(owner.id)
    return db.session.scalar(
        select(DeliveryOrder).where(
            DeliveryOrder.owner_id == owner.id,
            DeliveryOrder.ended_at.is_(None),
            func.coalesce(DeliveryOrder.original_order_id, DeliveryOrder.id) == original_order_id,
        )
    )


def _enforce_open_order_limit(owner: User) -> None:
    # Without the owner's lock, concurrent orders could exceed the limit or share a number.
    lock_user(owner.id)
    order_count = count_rows(
        DeliveryOrder, DeliveryOrder.owner_id == owner.id, DeliveryOrder.ended_at.is_(None)
    )
    if order_count >= MAX_OPEN_ORDERS:
        raise ConflictError(
            "too_many_open_orders",
            f"An owner may have at most {MAX_OPEN_ORDERS} open orders",
            {"limit": MAX_OPEN_ORDERS},
        )


def _enforce_cooldown(owner: User) -> None:
    """Count only the orders whose fee was accepted, because no driver is asked before that."""
    is_cancellation = (
        (DeliveryOrder.owner_id == owner.id)
        & (DeliveryOrder.cancel_reason == DeliveryCancelReason.STORE_CANCELLED)
        & DeliveryOrder.fee_accepted_at.is_not(None)
    )
    enforce_cooldown(DeliveryOrder, is_cancellation, MAX_CANCELLATIONS)


def _get_next_order_number(owner: User) -> int:
    last_number = db.session.scalar(
        select(DeliveryOrder.number)
        .where(DeliveryOrder.owner_id == owner.id)
        .order_by(DeliveryOrder.created_at.desc())
        .limit(1)
    )
    return (last_number or 0) % MAX_ORDER_NUMBER + 1
