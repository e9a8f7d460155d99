from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import defer, joinedload

from zammour.accounts.models import User
from zammour.core.http.pagination import Cursor, Page, fetch_page
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row, select_for_update
from zammour.deliveries.models import DeliveryOrder, DeliveryState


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
    statement = (
        select(DeliveryOrder)
        .where(DeliveryOrder.owner_id == owner.id, DeliveryOrder.ended_at.is_(None))
        .options(joinedload(DeliveryOrder.store), joinedload(DeliveryOrder.driver))
        .order_by(
            (DeliveryOrder.needs_attention | DeliveryOrder.driver_silent_since.is_not(None)).desc(),
            DeliveryOrder.state != DeliveryState.AWAITING_LOCATION,
            DeliveryOrder.created_at.desc(),
        )
    )
    return list(db.session.scalars(statement))


def list_finished_orders(owner: User, cursor: Cursor | None, limit: int) -> Page[DeliveryOrder]:
    statement = (
        select(DeliveryOrder)
        .where(DeliveryOrder.owner_id == owner.id, DeliveryOrder.ended_at.is_not(None))
        .options(
            joinedload(DeliveryOrder.store),
            joinedload(DeliveryOrder.driver),
            defer(DeliveryOrder.trip),
        )
    )
    return fetch_page(statement, cursor, limit)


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
