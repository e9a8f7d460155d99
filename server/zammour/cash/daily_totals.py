"""A store's totals for each local day."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import NamedTuple

from sqlalchemy import func, or_, select

from zammour.accounts.models import User
from zammour.cash.money import Money, sum_goods
from zammour.core.http.pagination import Page
from zammour.core.runtime.clock import (
    convert_to_local_date,
    get_day_end,
    get_day_start,
    get_local_date,
)
from zammour.core.storage.database import db
from zammour.deliveries.models import DebtKind, DeliveryOrder, DeliveryState

DAYS_PER_PAGE = 7
TIME_COLUMNS = (DeliveryOrder.ended_at, DeliveryOrder.settled_at)
AMOUNT_COLUMNS = (DeliveryOrder.collect_amount_lbp, DeliveryOrder.collect_amount_usd_cents)


class OrderRow(NamedTuple):
    debt: DebtKind | None
    ended_at: datetime | None
    settled_at: datetime | None
    collect_amount_lbp: int | None
    collect_amount_usd_cents: int | None


@dataclass(frozen=True)
class CashDay:
    """Cash is collected on the day of its delivery, and received on the day of its receipt."""

    date: date
    delivered_orders: list[OrderRow] = field(default_factory=list)
    settled_orders: list[OrderRow] = field(default_factory=list)

    @property
    def delivery_count(self) -> int:
        return len(self.delivered_orders)

    @property
    def collected(self) -> Money:
        return sum_goods(self.delivered_orders)

    @property
    def received(self) -> Money:
        return sum_goods(self.settled_orders)


def list_cash_days(owner: User, cursor: date | None) -> Page[CashDay]:
    """Return the day `cursor`, by default today, and the active days of the week before it."""
    last_date = cursor or get_local_date()
    dates = [last_date - timedelta(days=offset) for offset in range(DAYS_PER_PAGE)]
    start, end = get_day_start(dates[-1]), get_day_end(last_date)
    days_by_date = {local_date: CashDay(local_date) for local_date in dates}

    def find_day(moment: datetime | None) -> CashDay | None:
        return days_by_date.get(convert_to_local_date(moment)) if moment else None

    for order in _list_delivered_orders(owner, start, end):
        if day := find_day(order.ended_at):
            day.delivered_orders.append(order)
        # Cash that was never owed, as when owners deliver themselves, is received at once.
        if order.debt is None and (day := find_day(order.settled_at or order.ended_at)):
            day.settled_orders.append(order)

    days = [
        day
        for day in days_by_date.values()
        if day.date == last_date or day.delivered_orders or day.settled_orders
    ]
    previous_time = _find_latest_activity(owner, before=start)
    return Page(days, convert_to_local_date(previous_time).isoformat() if previous_time else None)


def _list_delivered_orders(owner: User, start: datetime, end: datetime) -> list[OrderRow]:
    """Return only the columns that the totals need, because a week has hundreds of orders."""
    statement = (
        select(DeliveryOrder.debt, *TIME_COLUMNS, *AMOUNT_COLUMNS)
        .where(DeliveryOrder.owner_id == owner.id, DeliveryOrder.state == DeliveryState.DELIVERED)
        .where(or_(*(column.between(start, end) for column in TIME_COLUMNS)))
    )
    return [OrderRow(*row) for row in db.session.execute(statement)]


def _find_latest_activity(owner: User, before: datetime) -> datetime | None:
    latest_times = [
        select(func.max(column))
        .where(DeliveryOrder.owner_id == owner.id, DeliveryOrder.state == DeliveryState.DELIVERED)
        .where(column < before)
        .scalar_subquery()
        for column in TIME_COLUMNS
    ]
    return db.session.scalar(select(func.greatest(*latest_times)))
