from uuid import UUID

from flask_babel import gettext

from zammour.core.realtime.events import publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.deliveries.models import DeliveryCancelReason, DeliveryOrder, DeliveryState
from zammour.deliveries.schemas import CourierDeliverySchema, StoreDeliverySchema
from zammour.push.service import enqueue_push

store_delivery_schema = StoreDeliverySchema()
courier_delivery_schema = CourierDeliverySchema()


def publish_delivery(order: DeliveryOrder) -> None:
    publish_event(order.owner_id, "delivery:update", store_delivery_schema, order)
    if order.driver_id:
        publish_to_courier(order, order.driver_id)


def publish_to_courier(order: DeliveryOrder, driver_id: UUID) -> None:
    publish_event(driver_id, "delivery:update", courier_delivery_schema, order)


def notify_store(order: DeliveryOrder) -> None:
    """Publish a change that the store did not make, and push it to the store."""
    publish_delivery(order)
    push_delivery_state(order, order.owner_id)


def push_delivery_state(order: DeliveryOrder, user_id: UUID) -> None:
    enqueue_push(user_id, lambda: _build_push_payload(order))


def _build_push_payload(order: DeliveryOrder) -> PushPayload:
    return PushPayload(
        title=gettext(
            "Order %(number)s for %(name)s", number=order.number, name=order.customer_name
        ),
        body=_describe_state(order),
        data={"type": "delivery", "deliveryId": str(order.id)},
    )


def _describe_state(order: DeliveryOrder) -> str:
    match order.state:
        case DeliveryState.AWAITING_LOCATION | DeliveryState.AWAITING_ACCEPTANCE:
            return gettext("The customer hasn't answered yet. Send the link again.")
        case DeliveryState.DECLINED:
            return gettext("The customer declined the delivery.")
        case DeliveryState.SEARCHING if order.needs_attention:
            return gettext("No driver has accepted yet. We're still looking.")
        case DeliveryState.SEARCHING:
            return gettext("We're looking for a driver for this order.")
        case DeliveryState.ASSIGNED:
            return gettext("A driver is on the way to your store.")
        case DeliveryState.PICKED_UP:
            return gettext("The order is on the way to the customer.")
        case DeliveryState.DELIVERED:
            return gettext("The customer has received the order.")
        case DeliveryState.CANCELLED:
            return _describe_cancellation(order.cancel_reason)


def _describe_cancellation(reason: DeliveryCancelReason | None) -> str:
    match reason:
        case DeliveryCancelReason.NO_DRIVER:
            return gettext("No driver was found. You can send the order again.")
        case DeliveryCancelReason.LINK_EXPIRED:
            return gettext("The link expired before the customer answered.")
        case DeliveryCancelReason.NOT_DELIVERED:
            return gettext("The driver couldn't deliver the order and is bringing it back.")
        case _:
            return gettext("The delivery has been cancelled.")
