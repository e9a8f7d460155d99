"""How a store or a reviewer ends an order."""

from uuid import UUID

from zammour.accounts.models import User
from zammour.core.errors import ConflictError
from zammour.core.storage.transactions import lock_row
from zammour.deliveries.deadlines import apply_order_deadlines
from zammour.deliveries.driver_steps import decline_delivery
from zammour.deliveries.ending import cancel_locked_delivery, end_delivery
from zammour.deliveries.models import (
    DeliveryCancelReason,
    DeliveryOrder,
    DeliveryState,
)
from zammour.deliveries.notifications import notify_store
from zammour.deliveries.queries import (
    build_participant_condition,
    lock_open_orders,
    lock_owned_order,
)
from zammour.dispatch.job_states import require_job_state
from zammour.dispatch.offers import find_open_offer


def cancel_delivery_as_store(delivery_id: UUID, owner: User) -> DeliveryOrder:
    order = lock_owned_order(delivery_id, owner)
    return cancel_before_pickup(order, DeliveryCancelReason.STORE_CANCELLED)


def cancel_before_pickup(order: DeliveryOrder, reason: DeliveryCancelReason) -> DeliveryOrder:
    """Cancel the locked `order`. One that is already cancelled is returned unchanged."""
    if order.state == DeliveryState.PICKED_UP:
        raise ConflictError("already_picked_up", f"Order {order.id} has been picked up")
    if order.state != DeliveryState.CANCELLED:
        cancel_locked_delivery(order, reason)
    return order


def close_flagged_delivery(delivery_id: UUID, owner: User, is_delivered: bool) -> DeliveryOrder:
    """End a flagged order for its store. One that has already ended is returned unchanged."""
    order = lock_owned_order(delivery_id, owner)
    apply_order_deadlines([order])
    if not order.is_flagged:
        raise ConflictError("driver_not_silent", f"Order {order.id} is not flagged")
    return order if order.ended_at else close_delivery(order.id, is_delivered)


def close_delivery(delivery_id: UUID, is_delivered: bool) -> DeliveryOrder:
    """End an unfinished order. Only a picked-up order can be delivered."""
    order = lock_row(DeliveryOrder, DeliveryOrder.id == delivery_id)
    if is_delivered:
        require_job_state(order, DeliveryState.PICKED_UP)
        end_delivery(order, DeliveryState.DELIVERED)
        notify_store(order)
    else:
        cancel_locked_delivery(order, DeliveryCancelReason.CLOSED)
    return order


def cancel_unstarted_deliveries(suspended_user: User) -> list[DeliveryOrder]:
    """Cancel an owner's orders and reassign a courier's. Return those already picked up."""
    is_affected = build_participant_condition(suspended_user)
    offer = find_open_offer(suspended_user.id)
    if offer and offer.delivery_id:
        is_affected |= DeliveryOrder.id == offer.delivery_id

    picked_up_orders = []
    for order in lock_open_orders(is_affected):
        if order.state == DeliveryState.PICKED_UP:
            picked_up_orders.append(order)
        elif order.owner_id == suspended_user.id:
            cancel_locked_delivery(order, DeliveryCancelReason.CLOSED)
        else:
            decline_delivery(order.id, suspended_user)
    return picked_up_orders
