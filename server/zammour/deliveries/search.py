from datetime import timedelta

from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.runtime.task_queue import enqueue_task
from zammour.deliveries.ending import calculate_warning_deadline, reset_warning
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.deliveries.tasks import dispatch_deliveries


def start_search(order: DeliveryOrder) -> None:
    """Move the locked `order` to `searching`, with no courier and new deadlines."""
    order.apply_transition(DeliveryState.SEARCHING)
    order.driver = order.assigned_at = order.ended_at = order.cancel_reason = None
    order.search_expires_at = get_now() + timedelta(minutes=get_settings().delivery_search_minutes)
    reset_warning(order, calculate_warning_deadline())
    enqueue_task(dispatch_deliveries)
