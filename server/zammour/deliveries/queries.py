from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import defer, joinedload

from zammour.accounts.models import User
from zammour.core.database import db
from zammour.core.pagination import Cursor, Page, PagedQuery
from zammour.core.transactions import get_row, select_for_update
from zammour.deliveries.models import DeliveryOrder, DeliveryState

OWNED_ORDERS_STATEMENT = (
    select(DeliveryOrder)
    .where(DeliveryOrder.owner_id == bindparam("owner_id"))
    .options(joinedload(DeliveryOrder.store, innerjoin=True), joinedload(DeliveryOrder.driver))
)
FINISHED_ORDERS_QUERY = PagedQuery(
    OWNED_ORDERS_STATEMENT.where(DeliveryOrder.ended_at.is_not(None)).options(
        defer(DeliveryOrder.trip), defer(DeliveryOrder.approach)
    )
)


def get_delivery(delivery_id: UUID, user: User) -> DeliveryOrder:
    """Return an order whose owner or courier is `user`, or raise NotFoundError."""
    return get_row(
        DeliveryOrder, DeliveryOrder.id == delivery_id, build_participant_condition(user)
    )


def list_active_deliveries(user: User) -> Sequence[DeliveryOrder]:
    """Return the unfinished orders whose owner or courier is `user`."""
    statement = select(DeliveryOrder).where(
        build_participant_condition(user), DeliveryOrder.ended_at.is_(None)
    )
    return db.session.scalars(statement).all()


def list_open_orders(owner: User) -> list[DeliveryOrder]:
    """Return delayed orders, then those without a location, then the rest, each newest first."""
    statement = OWNED_ORDERS_STATEMENT.where(DeliveryOrder.ended_at.is_(None)).order_by(
        DeliveryOrder.needs_attention.desc(),
        DeliveryOrder.state != DeliveryState.AWAITING_LOCATION,
        DeliveryOrder.created_at.desc(),
    )
    return list(db.session.scalars(statement, {"owner_id": owner.id}))


def list_finished_orders(owner: User, cursor: Cursor | None, limit: int) -> Page[DeliveryOrder]:
    return FINISHED_ORDERS_QUERY.fetch_page(cursor, limit, owner_id=owner.id)


def lock_open_orders(
    condition: ColumnElement[bool], *, skip_locked: bool = False
) -> Sequence[DeliveryOrder]:
    """Lock and return the unfinished orders that match `condition`, oldest first."""
    statement = (
        select_for_update(DeliveryOrder, skip_locked=skip_locked)
        .where(condition, DeliveryOrder.ended_at.is_(None))
        .order_by(DeliveryOrder.created_at, DeliveryOrder.id)
    )
    return db.session.scalars(statement).all()


def build_participant_condition(user: User) -> ColumnElement[bool]:
    return (DeliveryOrder.owner_id == user.id) | (DeliveryOrder.driver_id == user.id)
