from collections.abc import Callable, Sequence
from functools import partial
from uuid import UUID

from flask_babel import gettext

from zammour.accounts.models import User
from zammour.cash.balances import group_orders
from zammour.cash.money import sum_goods
from zammour.cash.schemas import DebtUpdateSchema
from zammour.core.auth.access import Role
from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.pricing.formatting import format_money
from zammour.push.service import enqueue_push

debt_update_schema = DebtUpdateSchema()


def publish_debts(orders: Sequence[DeliveryOrder]) -> None:
    for group in _group_by_parties(orders):
        update = {"delivery_ids": [order.id for order in group]}
        for role in (Role.STORE, Role.DRIVER):
            publish_event(
                _get_party_id(group[0], role), SocketEvent.DEBT_UPDATE, debt_update_schema, update
            )


def notify_of_handover(orders: Sequence[DeliveryOrder]) -> None:
    def build_body(items: str) -> str:
        return gettext("Handed over: %(items)s. Confirm it once you have it.", items=items)

    publish_debts(orders)
    _push_debts(orders, Role.STORE, build_body)


def notify_of_receipt(orders: Sequence[DeliveryOrder]) -> None:
    def build_body(items: str) -> str:
        return gettext("The store has received %(items)s.", items=items)

    publish_debts(orders)
    _push_debts(orders, Role.DRIVER, build_body)


def notify_of_deletion(orders: Sequence[DeliveryOrder], deleted_user: User) -> None:
    def build_store_body(items: str) -> str:
        return gettext("This driver deleted their account, and owes you %(items)s.", items=items)

    def build_driver_body(items: str) -> str:
        return gettext("The owner deleted their account. You still hold %(items)s.", items=items)

    publish_debts(orders)
    owed_orders = [order for order in orders if order.debt and order.driver_id == deleted_user.id]
    held_orders = [order for order in orders if order.debt and order.owner_id == deleted_user.id]
    _push_debts(owed_orders, Role.STORE, build_store_body)
    _push_debts(held_orders, Role.DRIVER, build_driver_body)


def _push_debts(
    orders: Sequence[DeliveryOrder], recipient_role: Role, build_body: Callable[[str], str]
) -> None:
    """Send one push for each pair of a store and a courier, titled with the other party's name."""

    def build_payload(group: list[DeliveryOrder]) -> PushPayload:
        driver = db.session.get_one(User, group[0].driver_id)
        return PushPayload(
            title=str(driver.name) if recipient_role == Role.STORE else group[0].store.name,
            body=build_body(_describe_debts(group)),
            data={"type": "debt", "role": recipient_role.value},
        )

    for group in _group_by_parties(orders):
        enqueue_push(_get_party_id(group[0], recipient_role), partial(build_payload, group))


def _describe_debts(orders: Sequence[DeliveryOrder]) -> str:
    parts = [
        gettext("the package of order %(number)s", number=order.number)
        for order in orders
        if order.state != DeliveryState.DELIVERED
    ]
    if delivered_orders := [order for order in orders if order.state == DeliveryState.DELIVERED]:
        goods = sum_goods(delivered_orders)
        parts.insert(0, format_money(goods.amount_lbp, goods.amount_usd_cents))
    return " + ".join(parts)


def _group_by_parties(orders: Sequence[DeliveryOrder]) -> list[list[DeliveryOrder]]:
    return group_orders(orders, lambda order: (order.owner_id, order.driver_id))


def _get_party_id(order: DeliveryOrder, role: Role) -> UUID:
    assert order.driver_id, f"Order {order.id} has no courier"
    return order.owner_id if role == Role.STORE else order.driver_id
