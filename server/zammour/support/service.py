"""Opening and listing a user's own tickets."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import joinedload, selectinload

from zammour.accounts.models import User
from zammour.accounts.service import lock_user
from zammour.core.errors import ConflictError
from zammour.core.http.pagination import Cursor, Page, fetch_page
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows, get_row, insert_row
from zammour.rides.cancellation import leave_ride
from zammour.rides.models import Ride
from zammour.rides.queries import get_ride
from zammour.support.models import Ticket, TicketKind, TicketState
from zammour.support.notifications import publish_ticket

MAX_OPEN_TICKETS = 20


def _build_visibility_condition(user_id: UUID) -> ColumnElement[bool]:
    return (Ticket.user_id == user_id) & Ticket.is_visible_to_user


def create_ticket(
    user: User, body: str, ride_id: UUID | None = None, is_urgent: bool = False
) -> Ticket:
    ride = get_ride(ride_id, user) if ride_id else None
    _enforce_open_ticket_limit(lock_user(user.id))
    ticket = insert_row(Ticket(user=user, ride=ride, body=body, is_urgent=is_urgent))
    publish_ticket(ticket)
    return ticket


def report_left_ride(ride_id: UUID, rider: User) -> Ticket:
    """Release the rider from a ride in progress, and open one urgent ticket for that ride."""
    ride = leave_ride(ride_id, rider)
    identity = {"user_id": rider.id, "ride_id": ride.id, "kind": TicketKind.LEFT_RIDE}
    ticket = db.session.scalar(select(Ticket).filter_by(**identity))
    if ticket is None:
        ticket = insert_row(Ticket(**identity, is_urgent=True))
        publish_ticket(ticket)
    return ticket


def delete_user_tickets(user: User) -> None:
    db.session.execute(delete(Ticket).where(Ticket.user_id == user.id))


def get_ticket(ticket_id: UUID, user: User) -> Ticket:
    return get_row(Ticket, Ticket.id == ticket_id, _build_visibility_condition(user.id))


def list_tickets(user: User, cursor: Cursor | None, limit: int) -> Page[Ticket]:
    statement = (
        select(Ticket)
        .where(_build_visibility_condition(user.id))
        .options(
            joinedload(Ticket.ride).defer(Ride.trip),
            selectinload(Ticket.replies),
        )
    )
    return fetch_page(statement, cursor, limit)


def _enforce_open_ticket_limit(user: User) -> None:
    ticket_count = count_rows(
        Ticket, _build_visibility_condition(user.id), Ticket.state == TicketState.OPEN
    )
    if ticket_count >= MAX_OPEN_TICKETS:
        raise ConflictError(
            "too_many_open_tickets",
            f"A user may have at most {MAX_OPEN_TICKETS} open tickets",
            {"maxOpenTickets": MAX_OPEN_TICKETS},
        )
