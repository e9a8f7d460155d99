"""The driver's steps in a delivery. Repeating a step changes nothing."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists

from zammour.accounts.models import User
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.task_queue import enqueue_task
from zammour.core.storage.database import db
from zammour.core.storage.transactions import lock_row
from zammour.deliveries.ending import cancel_locked_delivery, end_delivery, reset_warning
from zammour.deliveries.models import (
    DeliveryCancelReason,
    DeliveryOrder,
    DeliveryState,
    FailureReason,
    UnassignmentReason,
)
from zammour.deliveries.notifications import notify_store, publish_delivery
from zammour.deliveries.search import replace_courier
from zammour.deliveries.tasks import dispatch_deliveries
from zammour.dispatch.assignment_cache import invalidate_assignment
from zammour.dispatch.job_states import clamp_completion_time, require_job_state
from zammour.dispatch.models import Offer, OfferState
from zammour.dispatch.offers import accept_offer, close_offer
from zammour.drivers.models import DriverProfile


def accept_delivery(delivery_id: UUID, driver: User) -> DeliveryOrder:
    order = _lock_offered_order(delivery_id, driver)
    if order.driver_id != driver.id:
        accept_offer(_build_offer_condition(delivery_id, driver))
        order.apply_transition(DeliveryState.ASSIGNED)
        order.driver = db.session.get_one(DriverProfile, driver.id)
        order.assigned_at = get_now()
        reset_warning(order)
        notify_store(order)
    return order


def decline_delivery(delivery_id: UUID, driver: User) -> DeliveryOrder:
    """Decline the offer, or unassign `driver` before pickup. The next driver gets an offer."""
    order = _lock_offered_order(delivery_id, driver)
    if order.driver_id == driver.id and order.ended_at is None:
        replace_courier(order, UnassignmentReason.COURIER_CANCELLED)
    elif close_offer(_build_offer_condition(delivery_id, driver), OfferState.DECLINED):
        enqueue_task(dispatch_deliveries)
    return order


def pick_up_delivery(delivery_id: UUID, driver: User) -> DeliveryOrder:
    order = _lock_assigned_order(delivery_id, driver)
    if order.picked_up_at is None:
        order.apply_transition(DeliveryState.PICKED_UP)
        order.picked_up_at = get_now()
        invalidate_assignment(driver.id)
        notify_store(order)
    return order


def complete_delivery(
    delivery_id: UUID, driver: User, completed_at: datetime | None = None
) -> DeliveryOrder:
    """Record the courier's completion, also of an order that was closed after its pickup."""
    order = _lock_assigned_order(delivery_id, driver)
    completed_at = clamp_completion_time(completed_at, order.picked_up_at)
    if order.state != DeliveryState.DELIVERED:
        was_closed = order.picked_up_at and order.cancel_reason == DeliveryCancelReason.CLOSED
        # A store that has the package back is owed no cash for it.
        if not was_closed or order.settled_at:
            require_job_state(order, DeliveryState.PICKED_UP)
        order.cancel_reason = None
        end_delivery(order, DeliveryState.DELIVERED, completed_at)
        notify_store(order)
    elif order.ended_at and completed_at < order.ended_at:
        order.ended_at = completed_at  # It decides which day's earnings include the order.
        publish_delivery(order)
    return order


def fail_delivery(
    delivery_id: UUID, driver: User, reason: FailureReason, note: str | None = None
) -> DeliveryOrder:
    order = _lock_assigned_order(delivery_id, driver)
    if order.picked_up_at is None:
        raise ConflictError("not_picked_up", f"Order {order.id} has not been picked up")
    if order.failure_reason is None:
        order.failure_reason = reason
        order.failure_note = note or None
        cancel_locked_delivery(order, DeliveryCancelReason.NOT_DELIVERED)
    return order


def _build_offer_condition(delivery_id: UUID, driver: User) -> ColumnElement[bool]:
    return (Offer.delivery_id == delivery_id) & (Offer.driver_id == driver.id)


def _lock_offered_order(delivery_id: UUID, driver: User) -> DeliveryOrder:
    was_offered = exists().where(_build_offer_condition(delivery_id, driver))
    return lock_row(DeliveryOrder, DeliveryOrder.id == delivery_id, was_offered)


def _lock_assigned_order(delivery_id: UUID, driver: User) -> DeliveryOrder:
    return lock_row(
        DeliveryOrder, DeliveryOrder.id == delivery_id, DeliveryOrder.driver_id == driver.id
    )
