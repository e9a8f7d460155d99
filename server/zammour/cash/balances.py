"""What couriers owe stores. Every balance is summed from its orders, and none is stored."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import defer, joinedload

from zammour.accounts.models import User
from zammour.cash.money import Money, sum_goods
from zammour.core.auth.access import Role
from zammour.core.storage.database import db
from zammour.deliveries.models import DebtKind, DeliveryOrder
from zammour.deliveries.queries import build_participant_condition


@dataclass(frozen=True)
class Balance:
    """The unsettled orders between a store and one courier, oldest first."""

    viewer_role: Role
    orders: Sequence[DeliveryOrder]

    @property
    def oldest_order(self) -> DeliveryOrder:
        return self.orders[0]

    @property
    def goods(self) -> Money:
        return sum_goods(self.orders)


@dataclass(frozen=True)
class Balances:
    cash: list[Balance]
    packages: list[Balance]


@dataclass(frozen=True)
class DriverDebt:
    goods: Money
    oldest_delivery_at: datetime


def list_balances(user: User) -> Balances:
    """Group what `user` is owed by courier, and what `user` owes by branch."""
    statement = (
        select(DeliveryOrder)
        .where(build_participant_condition(user), DeliveryOrder.debt.is_not(None))
        .options(
            joinedload(DeliveryOrder.store),
            joinedload(DeliveryOrder.owner),
            joinedload(DeliveryOrder.driver),
            defer(DeliveryOrder.trip),
        )
        .order_by(DeliveryOrder.ended_at, DeliveryOrder.id)
    )

    def get_balance_key(order: DeliveryOrder) -> object:
        store_id = None if order.owner_id == user.id else order.store_id
        return order.debt, order.owner_id, order.driver_id, store_id

    balances = [
        Balance(Role.STORE if orders[0].owner_id == user.id else Role.DRIVER, orders)
        for orders in group_orders(db.session.scalars(statement), get_balance_key)
    ]
    return Balances(
        cash=[balance for balance in balances if balance.oldest_order.debt == DebtKind.CASH],
        packages=[balance for balance in balances if balance.oldest_order.debt == DebtKind.PACKAGE],
    )


def sum_driver_debts(driver_ids: Sequence[UUID]) -> dict[UUID, DriverDebt]:
    """Return, by driver ID, the cash owed to all stores. Drivers who owe none are omitted."""
    statement = (
        select(
            DeliveryOrder.driver_id,
            func.sum(DeliveryOrder.collect_amount_lbp),
            func.sum(DeliveryOrder.collect_amount_usd_cents),
            func.min(DeliveryOrder.ended_at),
        )
        .where(DeliveryOrder.driver_id.in_(driver_ids), DeliveryOrder.debt == DebtKind.CASH)
        .group_by(DeliveryOrder.driver_id)
    )
    return {
        driver_id: DriverDebt(Money(lbp or 0, usd_cents or 0), delivered_at)
        for driver_id, lbp, usd_cents, delivered_at in db.session.execute(statement)
        if driver_id and delivered_at
    }


def count_debtors(delivered_before: datetime) -> int:
    """Count the drivers who still owe the cash of an order that ended before `delivered_before`."""
    statement = select(func.count(DeliveryOrder.driver_id.distinct())).where(
        DeliveryOrder.debt == DebtKind.CASH, DeliveryOrder.ended_at < delivered_before
    )
    return db.session.scalars(statement).one()


def group_orders(
    orders: Iterable[DeliveryOrder], get_key: Callable[[DeliveryOrder], object]
) -> list[list[DeliveryOrder]]:
    groups = defaultdict(list)
    for order in orders:
        groups[get_key(order)].append(order)
    return list(groups.values())
