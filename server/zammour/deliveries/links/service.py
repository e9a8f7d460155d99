"""The customer's commands, authorised by the link token instead of an account."""

from zammour.core.errors import NotFoundError
from zammour.core.storage.transactions import get_row, lock_row
from zammour.deliveries.cancellation import cancel_before_pickup
from zammour.deliveries.deadlines import apply_order_deadlines
from zammour.deliveries.ending import end_delivery
from zammour.deliveries.models import DeliveryCancelReason, DeliveryOrder, DeliveryState
from zammour.deliveries.notifications import notify_store
from zammour.dispatch.link_tokens import validate_link_token


def get_linked_order(token: str) -> DeliveryOrder:
    """Raise NotFoundError with the code `not_found` or, after its lifetime, `link_expired`."""
    validate_link_token(token)
    order = get_row(DeliveryOrder, DeliveryOrder.link_token == token)
    apply_order_deadlines([order])
    if order.has_link_expired:
        raise NotFoundError("link_expired", "The delivery link has expired")
    return order


def lock_linked_order(token: str) -> DeliveryOrder:
    return lock_row(DeliveryOrder, DeliveryOrder.id == get_linked_order(token).id)


def decline_fee(token: str) -> DeliveryOrder:
    order = lock_linked_order(token)
    if order.state != DeliveryState.DECLINED:
        end_delivery(order, DeliveryState.DECLINED)
        notify_store(order)
    return order


def cancel_delivery_as_customer(token: str) -> DeliveryOrder:
    return cancel_before_pickup(lock_linked_order(token), DeliveryCancelReason.DECLINED)
