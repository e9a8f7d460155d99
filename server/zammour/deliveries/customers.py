"""A store's past customers. They are read from its orders, so they are erased with them."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, array_agg
from sqlalchemy.orm import defer

from zammour.accounts.models import User
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder
from zammour.deliveries.queries import build_phone_condition

MAX_CUSTOMERS = 5


@dataclass(frozen=True)
class Customer:
    name: str
    phone: str
    # The order whose drop-off is the customer's address.
    located_order: DeliveryOrder | None


def list_customers(owner: User, phone: str) -> list[Customer]:
    """Return the customers whose number contains `phone`, by the time of their latest order."""
    order_ids = array_agg(
        aggregate_order_by(
            DeliveryOrder.id, DeliveryOrder.drop_lat.is_(None), DeliveryOrder.created_at.desc()
        )
    )
    last_ordered_at = func.max(DeliveryOrder.created_at).label("last_ordered_at")
    customers = (
        select(order_ids[1].label("order_id"), last_ordered_at)
        .where(DeliveryOrder.owner_id == owner.id, DeliveryOrder.customer_phone != "")
        .where(build_phone_condition(phone))
        .group_by(DeliveryOrder.customer_phone)
        .order_by(last_ordered_at.desc())
        .limit(MAX_CUSTOMERS)
        .subquery()
    )
    statement = (
        select(DeliveryOrder)
        .join(customers, customers.c.order_id == DeliveryOrder.id)
        .options(defer(DeliveryOrder.trip))
        .order_by(customers.c.last_ordered_at.desc())
    )
    return [_build_customer(order) for order in db.session.scalars(statement)]


def _build_customer(order: DeliveryOrder) -> Customer:
    located_order = order if order.has_reusable_address else None
    return Customer(order.customer_name, order.customer_phone, located_order)
