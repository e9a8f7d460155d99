from collections.abc import Callable
from uuid import UUID

from flask_babel import gettext

from zammour.core.auth.access import Role
from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.deliveries.models import (
    DeliveryCancelReason,
    DeliveryOrder,
    DeliveryState,
    UnassignmentReason,
)
from zammour.deliveries.schemas import CourierDeliverySchema, StoreDeliverySchema
from zammour.push.service import enqueue_push

store_delivery_schema = StoreDeliverySchema()
courier_delivery_schema = CourierDeliverySchema()


def publish_delivery(order: DeliveryOrder) -> None:
    publish_event(order.owner_id, _get_event_name(order), store_delivery_schema, order)
    if order.driver_id:
        publish_event(order.driver_id, _get_event_name(order), courier_delivery_schema, order)


def notify_unassigned_courier(order: DeliveryOrder, courier_id: UUID) -> None:
    publish_event(courier_id, _get_event_name(order), courier_delivery_schema, order)
    if order.replacement_reason == UnassignmentReason.COURIER_SILENT:
        _push_message(
            order, courier_id, lambda: gettext("You were offline, so another driver will take it.")
        )


def notify_store(order: DeliveryOrder) -> None:
    """Publish a change that the store did not make, and push it to the store."""
    publish_delivery(order)
    push_delivery_state(order, order.owner_id)


def push_delivery_state(order: DeliveryOrder, user_id: UUID) -> None:
    _push_message(order, user_id, lambda: _describe_state(order))


def push_silence_warning(order: DeliveryOrder) -> None:
    _push_message(order, order.owner_id, lambda: _describe_silence(order))


def _get_event_name(order: DeliveryOrder) -> SocketEvent:
    """A dollar order has an event of its own, which an app without dollar amounts ignores."""
    return (
        SocketEvent.USD_DELIVERY_UPDATE
        if order.collect_amount_usd_cents
        else SocketEvent.DELIVERY_UPDATE
    )


def _push_message(order: DeliveryOrder, user_id: UUID, build_body: Callable[[], str]) -> None:
    role = Role.STORE if user_id == order.owner_id else Role.DRIVER
    enqueue_push(
        user_id,
        lambda: PushPayload(
            title=_build_title(order, user_id),
            body=build_body(),
            data={"type": "delivery", "deliveryId": str(order.id), "role": role.value},
        ),
    )


def _build_title(order: DeliveryOrder, user_id: UUID) -> str:
    """A courier gets a push only when the job ends, so that title omits the customer's name."""
    if user_id != order.owner_id:
        return gettext("Order %(number)s", number=order.number)
    return gettext("Order %(number)s for %(name)s", number=order.number, name=order.customer_name)


def _describe_silence(order: DeliveryOrder) -> str:
    if order.is_flagged:
        return gettext("We can't reach the driver who has this order. Try calling them.")
    return gettext("We can't reach the driver. You can wait, or find another driver.")


def _describe_state(order: DeliveryOrder) -> str:
    match order.state:
        case DeliveryState.AWAITING_LOCATION | DeliveryState.AWAITING_ACCEPTANCE:
            return gettext("The customer hasn't answered yet. Send the link again.")
        case DeliveryState.DECLINED:
            return gettext("The customer declined the delivery.")
        case DeliveryState.SEARCHING if order.needs_attention:
            return gettext("No driver has accepted yet. We're still looking.")
        case DeliveryState.SEARCHING:
            return _describe_search(order.replacement_reason)
        case DeliveryState.ASSIGNED:
            return gettext("A driver is on the way to your store.")
        case DeliveryState.PICKED_UP:
            return gettext("The order is on the way to the customer.")
        case DeliveryState.DELIVERED:
            return gettext("The customer has received the order.")
        case DeliveryState.CANCELLED:
            return _describe_cancellation(order.cancel_reason)


def _describe_search(reason: UnassignmentReason | None) -> str:
    match reason:
        case UnassignmentReason.COURIER_CANCELLED:
            return gettext("The driver cancelled. We're looking for another one.")
        case UnassignmentReason.COURIER_SILENT:
            return gettext("We lost contact with the driver. We're looking for another one.")
        case None:
            return gettext("We're looking for a driver for this order.")


def _describe_cancellation(reason: DeliveryCancelReason | None) -> str:
    match reason:
        case DeliveryCancelReason.NO_DRIVER:
            return gettext("No driver was found. You can send the order again.")
        case DeliveryCancelReason.LINK_EXPIRED:
            return gettext("The link expired before the customer answered.")
        case DeliveryCancelReason.NOT_DELIVERED:
            return gettext("The driver couldn't deliver the order and is bringing it back.")
        case DeliveryCancelReason.DECLINED:
            return gettext("The customer cancelled the delivery.")
        case _:
            return gettext("The delivery has been cancelled.")
