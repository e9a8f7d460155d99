from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from zammour.accounts.models import User
from zammour.core.http.pagination import Cursor, Page, fetch_page
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.gifts.models import Reservation, ReservationState


def get_reservation(reservation_id: UUID, user: User) -> Reservation:
    return get_row(Reservation, Reservation.id == reservation_id, Reservation.user_id == user.id)


def list_reservations(user: User, cursor: Cursor | None, limit: int) -> Page[Reservation]:
    return fetch_page(select(Reservation).filter_by(user_id=user.id), cursor, limit)


def list_active_reservations(user: User) -> Sequence[Reservation]:
    statement = select(Reservation).where(
        Reservation.user_id == user.id,
        Reservation.state == ReservationState.RESERVED,
        Reservation.expires_at > get_now(),
    )
    return db.session.scalars(statement.order_by(Reservation.expires_at)).all()


def find_overdue_reservation_ids(limit: int) -> Sequence[UUID]:
    statement = select(Reservation.id).where(Reservation.is_overdue)
    return db.session.scalars(statement.order_by(Reservation.expires_at).limit(limit)).all()
