from celery import shared_task
from sqlalchemy import func, select

from zammour.core.runtime.config import get_settings
from zammour.core.runtime.task_queue import enqueue_task
from zammour.core.storage.database import db
from zammour.deliveries.ending import cancel_locked_delivery
from zammour.deliveries.models import DeliveryCancelReason, DeliveryOrder, DeliveryState
from zammour.deliveries.offering import offer_order
from zammour.deliveries.queries import lock_open_orders


@shared_task
def dispatch_deliveries() -> None:
    """Offer each searching order to a driver, oldest first, or cancel it after its deadline."""
    # Allow one run at a time. With skip_locked, concurrent runs would divide the orders between
    # them, and a newer order could get the only available driver.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("dispatch_deliveries"))))
    has_new_offer = False
    for order in lock_open_orders(DeliveryOrder.state == DeliveryState.SEARCHING, skip_locked=True):
        if order.has_search_expired:
            cancel_locked_delivery(order, DeliveryCancelReason.NO_DRIVER)
        elif offer_order(order):
            has_new_offer = True
    if has_new_offer:
        enqueue_task(dispatch_deliveries, countdown_seconds=get_settings().offer_timeout_seconds)
