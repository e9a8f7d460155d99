from typing import Any
from uuid import UUID

from flask import Response, jsonify

from zammour.core.auth.access import Role, get_current_user, require_role, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.idempotency import make_idempotent
from zammour.core.http.pagination import Page
from zammour.core.storage.transactions import get_row
from zammour.deliveries import (
    booking,
    cancellation,
    customers,
    deadlines,
    driver_steps,
    queries,
    quoting,
    schemas,
)
from zammour.deliveries.models import DeliveryOrder
from zammour.deliveries.notifications import courier_delivery_schema, store_delivery_schema
from zammour.dispatch.schemas import JobCompletionSchema

blueprint = Blueprint("deliveries", __name__)


@blueprint.post("/deliveries")
@require_role(Role.STORE)
@make_idempotent
@blueprint.arguments(schemas.DeliveryRequestSchema)
@blueprint.response(201, schemas.StoreDeliverySchema)
def create_delivery(body: dict[str, Any]) -> DeliveryOrder:
    """Create an order, with the link for its customer."""
    return booking.create_order(get_current_user(), **body)


@blueprint.get("/deliveries/active")
@require_role(Role.STORE)
@blueprint.response(200, schemas.ActiveDeliveryPageSchema)
def list_active_deliveries() -> dict[str, Any]:
    """List the caller's open orders, delayed ones first, and the unresolved failed orders."""
    owner = get_current_user()
    orders = queries.list_open_orders(owner)
    deadlines.apply_order_deadlines(orders)
    return {
        "items": [order for order in orders if order.ended_at is None],
        "failed_items": queries.list_failed_orders(owner),
        "next_cursor": None,
    }


@blueprint.get("/deliveries/finished")
@require_role(Role.STORE)
@blueprint.arguments(schemas.FinishedDeliveryQuerySchema, location="query")
@blueprint.response(200, schemas.FinishedDeliveryPageSchema)
def list_finished_deliveries(query: dict[str, Any]) -> Page[DeliveryOrder]:
    """List ended orders, newest first. `query` is a name, a phone or an order's number."""
    owner = get_current_user()
    deadlines.apply_due_order_deadlines(DeliveryOrder.owner_id == owner.id)
    return queries.list_finished_orders(owner, **query)


@blueprint.get("/customers")
@require_role(Role.STORE)
@blueprint.arguments(schemas.CustomerQuerySchema, location="query")
@blueprint.response(200, schemas.CustomerPageSchema)
def list_customers(query: dict[str, Any]) -> Page[customers.Customer]:
    """List the caller's five latest customers whose number contains `phone`."""
    return Page(customers.list_customers(get_current_user(), **query))


@blueprint.get("/deliveries/<uuid:delivery_id>")
@require_user
@blueprint.response(200, {"oneOf": [schemas.StoreDeliverySchema, schemas.CourierDeliverySchema]})
def get_delivery(delivery_id: UUID) -> Response:
    """Get an order as its store or its courier."""
    user = get_current_user()
    order = queries.get_delivery(delivery_id, user)
    deadlines.apply_order_deadlines([order])
    schema = store_delivery_schema if order.owner_id == user.id else courier_delivery_schema
    return jsonify(schema.dump(order))


@blueprint.post("/deliveries/<uuid:delivery_id>/location")
@require_role(Role.STORE)
@blueprint.arguments(schemas.DeliveryLocationSchema)
@blueprint.response(200, schemas.StoreDeliverySchema)
def set_order_location(body: dict[str, Any], delivery_id: UUID) -> DeliveryOrder:
    """Set or change the drop-off location as the store, which determines the fee."""
    order = queries.lock_owned_order(delivery_id, get_current_user())
    return quoting.set_drop_location(order, **body)


@blueprint.post("/deliveries/<uuid:delivery_id>/fee-agreement")
@require_role(Role.STORE)
@blueprint.arguments(schemas.FeeAcceptanceSchema)
@blueprint.response(200, schemas.StoreDeliverySchema)
def record_fee_agreement(body: dict[str, Any], delivery_id: UUID) -> DeliveryOrder:
    """Record that the customer agreed to the fee by phone, and start the search for a driver."""
    order = queries.lock_owned_order(delivery_id, get_current_user())
    return quoting.accept_fee(order, **body, is_agreed_by_phone=True)


@blueprint.post("/deliveries/<uuid:delivery_id>/dismiss")
@require_role(Role.STORE)
@blueprint.response(200, schemas.StoreDeliverySchema)
def dismiss_failed_order(delivery_id: UUID) -> DeliveryOrder:
    """Remove a failed order from the active list. An unreturned package keeps it there."""
    return booking.dismiss_failure(queries.lock_owned_order(delivery_id, get_current_user()))


@blueprint.post("/deliveries/<uuid:delivery_id>/cancel")
@require_role(Role.STORE)
@blueprint.response(200, schemas.StoreDeliverySchema)
def cancel_delivery(delivery_id: UUID) -> DeliveryOrder:
    """Cancel an order before pickup, as its store."""
    return cancellation.cancel_delivery_as_store(delivery_id, get_current_user())


@blueprint.post("/deliveries/<uuid:delivery_id>/release-driver")
@require_role(Role.STORE)
@blueprint.response(200, schemas.StoreDeliverySchema)
def release_delivery_driver(delivery_id: UUID) -> DeliveryOrder:
    """Search for another courier, when the assigned one is silent before pickup."""
    return deadlines.release_silent_courier(delivery_id, get_current_user())


@blueprint.post("/deliveries/<uuid:delivery_id>/close")
@require_role(Role.STORE)
@blueprint.arguments(schemas.DeliveryClosureSchema)
@blueprint.response(200, schemas.StoreDeliverySchema)
def close_flagged_delivery(body: dict[str, Any], delivery_id: UUID) -> DeliveryOrder:
    """End an order that was flagged because its courier fell silent after pickup."""
    return cancellation.close_flagged_delivery(delivery_id, get_current_user(), **body)


@blueprint.post("/deliveries/<uuid:delivery_id>/resend")
@require_role(Role.STORE)
@make_idempotent
@blueprint.response(200, schemas.StoreDeliverySchema)
def resend_delivery(delivery_id: UUID) -> DeliveryOrder:
    """Send again. An order that found no driver searches again; any other gets a new copy."""
    return booking.resend_order(delivery_id, get_current_user())


@blueprint.post("/deliveries/<uuid:delivery_id>/accept")
@require_role(Role.DRIVER)
@blueprint.response(200, schemas.CourierDeliverySchema)
def accept_delivery(delivery_id: UUID) -> DeliveryOrder:
    """Accept a delivery request."""
    order = get_row(
        DeliveryOrder, DeliveryOrder.id == delivery_id, queries.build_currency_condition()
    )
    return driver_steps.accept_delivery(order.id, get_current_user())


@blueprint.post("/deliveries/<uuid:delivery_id>/decline")
@require_role(Role.DRIVER)
@blueprint.response(200, schemas.DeclinedDeliverySchema)
def decline_delivery(delivery_id: UUID) -> DeliveryOrder:
    """Decline a delivery request, or cancel an accepted one before pickup, as the driver."""
    return driver_steps.decline_delivery(delivery_id, get_current_user())


@blueprint.post("/deliveries/<uuid:delivery_id>/pickup")
@require_role(Role.DRIVER)
@blueprint.response(200, schemas.CourierDeliverySchema)
def pick_up_delivery(delivery_id: UUID) -> DeliveryOrder:
    """Confirm that the courier has the package."""
    return driver_steps.pick_up_delivery(delivery_id, get_current_user())


@blueprint.post("/deliveries/<uuid:delivery_id>/complete")
@require_role(Role.DRIVER)
@blueprint.arguments(JobCompletionSchema, required=False)
@blueprint.response(200, schemas.CourierDeliverySchema)
def complete_delivery(body: dict[str, Any], delivery_id: UUID) -> DeliveryOrder:
    """Confirm that the package was delivered and the cash collected."""
    return driver_steps.complete_delivery(delivery_id, get_current_user(), **body)


@blueprint.post("/deliveries/<uuid:delivery_id>/fail")
@require_role(Role.DRIVER)
@blueprint.arguments(schemas.DeliveryFailureSchema)
@blueprint.response(200, schemas.CourierDeliverySchema)
def fail_delivery(body: dict[str, Any], delivery_id: UUID) -> DeliveryOrder:
    """Report that a picked-up order could not be delivered."""
    return driver_steps.fail_delivery(delivery_id, get_current_user(), **body)
