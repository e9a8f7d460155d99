"""A courier reports a handover, and only the store's receipt settles it. Both are idempotent."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from zammour.accounts.models import User
from zammour.cash import notifications
from zammour.core.errors import NotFoundError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import select_for_update
from zammour.deliveries.ending import open_debt
from zammour.deliveries.models import DebtKind, DeliveryOrder, DeliveryState
from zammour.deliveries.queries import build_participant_condition
from zammour.dispatch.job_states import require_job_state

DEBT_STATES = {DebtKind.CASH: DeliveryState.DELIVERED, DebtKind.PACKAGE: DeliveryState.CANCELLED}


def report_handover(driver: User, kind: DebtKind, delivery_ids: Collection[UUID]) -> None:
    orders = _lock_debts(DeliveryOrder.driver_id == driver.id, kind, delivery_ids)
    orders = [order for order in orders if order.handed_over_at is None]
    for order in orders:
        order.handed_over_at = get_now()
        if order.owner.deleted_at:  # No account remains that could confirm it.
            _settle_debt(order)
    notifications.notify_of_handover(orders)


def confirm_receipt(owner: User, kind: DebtKind, delivery_ids: Collection[UUID]) -> None:
    orders = _lock_debts(DeliveryOrder.owner_id == owner.id, kind, delivery_ids)
    for order in orders:
        _settle_debt(order)
    notifications.notify_of_receipt(orders)


def report_account_deletion(user: User) -> None:
    """Tell everyone who owes `user` or is owed by them. Call before the user's name is erased."""
    orders = _lock_orders(build_participant_condition(user), DeliveryOrder.debt.is_not(None))
    for order in orders:
        if order.owner_id == user.id and order.handed_over_at:
            _settle_debt(order)
    notifications.notify_of_deletion(orders, user)


def import_reminders(
    driver: User, amounts_lbp_by_store_id: dict[UUID, int], package_ids: Collection[UUID]
) -> None:
    """Open the debts of orders that ended under 1.1.0, which kept them only on the phone."""
    delivery_ids = list(package_ids)
    for store_id, amount_lbp in amounts_lbp_by_store_id.items():
        delivery_ids += _find_latest_delivery_ids(driver, store_id, amount_lbp)
    orders = _lock_orders(
        DeliveryOrder.id.in_(delivery_ids),
        DeliveryOrder.driver_id == driver.id,
        DeliveryOrder.ended_at.is_not(None),
        DeliveryOrder.debt.is_(None),
        DeliveryOrder.settled_at.is_(None),
    )
    for order in orders:
        open_debt(order)
    notifications.publish_debts(orders)


def _find_latest_delivery_ids(driver: User, store_id: UUID, amount_lbp: int) -> list[UUID]:
    """Return the latest deliveries of `driver` from that branch that `amount_lbp` covers."""
    running_total = func.sum(DeliveryOrder.collect_amount_lbp).over(
        order_by=(DeliveryOrder.ended_at.desc(), DeliveryOrder.id)
    )
    deliveries = (
        select(DeliveryOrder.id, running_total.label("total_lbp"))
        .where(DeliveryOrder.driver_id == driver.id, DeliveryOrder.store_id == store_id)
        .where(DeliveryOrder.state == DeliveryState.DELIVERED, DeliveryOrder.collect_amount_lbp > 0)
        .subquery()
    )
    statement = select(deliveries.c.id).where(deliveries.c.total_lbp <= amount_lbp)
    return list(db.session.scalars(statement))


def _lock_debts(
    is_caller: ColumnElement[bool], kind: DebtKind, delivery_ids: Collection[UUID]
) -> list[DeliveryOrder]:
    """Lock the orders of `delivery_ids`, and return those that are not settled yet."""
    orders = _lock_orders(DeliveryOrder.id.in_(delivery_ids), is_caller)
    if missing_ids := set(delivery_ids) - {order.id for order in orders}:
        raise NotFoundError("not_found", f"The caller has no order {min(missing_ids)}")
    for order in orders:
        require_job_state(order, DEBT_STATES[kind])
    return [order for order in orders if order.debt]


def _lock_orders(*conditions: ColumnElement[bool]) -> Sequence[DeliveryOrder]:
    statement = select_for_update(DeliveryOrder).where(*conditions)
    return db.session.scalars(statement.order_by(DeliveryOrder.created_at, DeliveryOrder.id)).all()


def _settle_debt(order: DeliveryOrder) -> None:
    order.debt = None
    order.settled_at = get_now()
