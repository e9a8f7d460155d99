"""The steps that every final state of an order shares, and its delay warning."""

from datetime import datetime, timedelta

from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.deliveries.models import DebtKind, DeliveryCancelReason, DeliveryOrder, DeliveryState
from zammour.deliveries.notifications import publish_delivery, push_delivery_state
from zammour.dispatch.driver_statistics import DriverStatistics, increment_counter
from zammour.dispatch.models import Offer, OfferState
from zammour.dispatch.offers import close_offer


def calculate_warning_deadline() -> datetime:
    return get_now() + timedelta(minutes=get_settings().delivery_warning_minutes)


def reset_warning(order: DeliveryOrder, due_at: datetime | None = None) -> None:
    order.needs_attention = False
    order.warning_due_at = due_at


def open_debt(order: DeliveryOrder) -> None:
    """Record the cash or the package that the courier of the ended `order` holds, if any."""
    order.debt = order.handed_over_at = None
    if order.picked_up_at is None or order.driver_id == order.owner_id:
        return
    if order.state != DeliveryState.DELIVERED:
        order.debt = DebtKind.PACKAGE
    elif order.collect_amount_lbp or order.collect_amount_usd_cents:
        order.debt = DebtKind.CASH


def end_delivery(
    order: DeliveryOrder, final_state: DeliveryState, ended_at: datetime | None = None
) -> None:
    """Move the locked `order` to `final_state`, and release its courier or withdraw its offer."""
    order.apply_transition(final_state)
    order.ended_at = ended_at or get_now()
    if order.fee_accepted_at:
        grace_period = timedelta(seconds=get_settings().delivery_link_grace_seconds)
        order.link_expires_at = max(order.link_expires_at, order.ended_at + grace_period)
    order.approach = order.reroute = None
    order.is_failure_pending = final_state != DeliveryState.DELIVERED
    open_debt(order)
    reset_warning(order)
    offer_state = OfferState.FINISHED if order.picked_up_at else OfferState.WITHDRAWN
    close_offer(Offer.delivery_id == order.id, offer_state)
    if order.driver_id and final_state == DeliveryState.DELIVERED:
        increment_counter(order.driver_id, DriverStatistics.completed_count)


def cancel_locked_delivery(order: DeliveryOrder, reason: DeliveryCancelReason) -> None:
    """Cancel the locked `order`, and send a push to each participant who did not cancel it."""
    end_delivery(order, DeliveryState.CANCELLED)
    order.cancel_reason = reason
    order.is_failure_pending = reason != DeliveryCancelReason.STORE_CANCELLED
    publish_delivery(order)
    if reason != DeliveryCancelReason.STORE_CANCELLED:
        push_delivery_state(order, order.owner_id)
    if order.driver_id and reason != DeliveryCancelReason.NOT_DELIVERED:
        push_delivery_state(order, order.driver_id)
