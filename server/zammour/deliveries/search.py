from datetime import timedelta

from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.runtime.task_queue import enqueue_task
from zammour.deliveries.ending import calculate_warning_deadline, reset_warning
from zammour.deliveries.models import DeliveryOrder, DeliveryState, Unassignment, UnassignmentReason
from zammour.deliveries.notifications import notify_store, notify_unassigned_courier
from zammour.deliveries.tasks import dispatch_deliveries
from zammour.dispatch.models import Offer, OfferState
from zammour.dispatch.offers import close_offer


def start_search(order: DeliveryOrder) -> None:
    """Move the locked `order` to `searching`, with no courier and new deadlines."""
    if order.state == DeliveryState.CANCELLED:
        order.resent_at = get_now()
    order.apply_transition(DeliveryState.SEARCHING)
    order.driver = order.assigned_at = order.ended_at = order.cancel_reason = None
    order.is_failure_pending = False
    order.search_expires_at = get_now() + timedelta(minutes=get_settings().delivery_search_minutes)
    reset_warning(order, calculate_warning_deadline())
    enqueue_task(dispatch_deliveries)


def replace_courier(order: DeliveryOrder, reason: UnassignmentReason) -> None:
    """Unassign the courier of the locked `order` before pickup, and search for another."""
    courier_id = order.driver_id
    assert courier_id, f"Order {order.id} in state {order.state} has no courier"
    start_search(order)
    has_declined = reason == UnassignmentReason.COURIER_CANCELLED
    offer_state = OfferState.DECLINED if has_declined else OfferState.WITHDRAWN
    close_offer(Offer.delivery_id == order.id, offer_state)
    unassignment = Unassignment(reason=reason, unassigned_at=get_now().isoformat())
    order.unassignments = [*order.unassignments, unassignment]
    order.driver_silent_since = None
    notify_store(order)
    notify_unassigned_courier(order, courier_id)
