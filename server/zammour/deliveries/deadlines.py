"""The deadlines of an order. Reading the order applies them, and so does a periodic task."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, or_

from zammour.accounts.models import User
from zammour.deliveries.ending import cancel_locked_delivery
from zammour.deliveries.models import (
    DeliveryCancelReason,
    DeliveryOrder,
    DeliveryState,
    UnassignmentReason,
)
from zammour.deliveries.notifications import notify_store, publish_delivery, push_silence_warning
from zammour.deliveries.queries import lock_owned_order
from zammour.deliveries.search import replace_courier
from zammour.dispatch.deadlines import DueAction, fetch_open_rows, run_due_actions
from zammour.dispatch.job_states import require_job_state
from zammour.dispatch.silence import (
    Silence,
    build_possible_silence_condition,
    measure_silence,
    require_silent_driver,
)


def apply_order_deadlines(orders: Iterable[DeliveryOrder]) -> None:
    run_due_actions(DeliveryOrder, orders, _find_due_action)


def apply_due_order_deadlines(*conditions: ColumnElement[bool]) -> None:
    """Load only the orders that match `conditions` and for which an action may be due."""
    apply_order_deadlines(fetch_open_rows(DeliveryOrder, _build_due_condition(), *conditions))


def release_silent_courier(delivery_id: UUID, owner: User) -> DeliveryOrder:
    """Replace a courier who is silent before pickup, without waiting for the timeout."""
    order = lock_owned_order(delivery_id, owner)
    apply_order_deadlines([order])
    if order.state != DeliveryState.SEARCHING:
        require_job_state(order, DeliveryState.ASSIGNED)
        require_silent_driver(order)
        replace_courier(order, UnassignmentReason.COURIER_SILENT)
    return order


def _build_due_condition() -> ColumnElement[bool]:
    return or_(
        DeliveryOrder.has_link_expired,
        DeliveryOrder.has_search_expired,
        DeliveryOrder.is_warning_due,
        build_possible_silence_condition(DeliveryOrder),
    )


def _find_due_action(order: DeliveryOrder) -> DueAction | None:
    if order.ended_at:
        return None
    if order.has_link_expired:
        return partial(cancel_locked_delivery, order, DeliveryCancelReason.LINK_EXPIRED)
    if order.has_search_expired:
        return partial(cancel_locked_delivery, order, DeliveryCancelReason.NO_DRIVER)
    if order.is_warning_due:
        return partial(_report_delay, order)
    return _find_silence_action(order)


def _find_silence_action(order: DeliveryOrder) -> DueAction | None:
    if order.driver is None:
        return None
    silence = measure_silence(order, order.driver, order.assigned_at, order.picked_up_at)
    if silence.has_timed_out and order.state == DeliveryState.ASSIGNED:
        return partial(replace_courier, order, UnassignmentReason.COURIER_SILENT)
    return partial(_report_silence, order, silence) if silence != order.silence else None


def _report_delay(order: DeliveryOrder) -> None:
    order.needs_attention = True
    order.warning_due_at = None
    notify_store(order)


def _report_silence(order: DeliveryOrder, silence: Silence) -> None:
    order.silence = silence
    publish_delivery(order)
    if order.is_flagged or (silence.started_at and order.state == DeliveryState.ASSIGNED):
        push_silence_warning(order)
