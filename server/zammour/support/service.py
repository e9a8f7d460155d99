"""Opening and listing a user's own tickets."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import defer, joinedload, selectinload

from zammour.accounts.models import User
from zammour.accounts.service import lock_user
from zammour.core.errors import ConflictError
from zammour.core.http.pagination import Cursor, Page, fetch_page
from zammour.core.runtime.clock import get_now, has_passed
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows, get_row, insert_row, lock_row
from zammour.deliveries.models import DeliveryOrder
from zammour.rides.cancellation import leave_ride
from zammour.rides.models import Ride
from zammour.support.escalation import ESCALATION_DELAY
from zammour.support.models import Ticket, TicketKind, TicketReply, TicketState
from zammour.support.notifications import publish_ticket
from zammour.support.ticket_jobs import resolve_job

MAX_OPEN_TICKETS = 20
MAX_USER_REPLIES = 100


def _build_visibility_condition(user_id: UUID) -> ColumnElement[bool]:
    return (Ticket.user_id == user_id) & Ticket.is_visible_to_user


def create_ticket(
    user: User,
    body: str,
    ride_id: UUID | None = None,
    is_urgent: bool = False,
    delivery_id: UUID | None = None,
) -> Ticket:
    job = resolve_job(user, ride_id, delivery_id)
    _enforce_open_ticket_limit(lock_user(user.id))
    ticket = insert_row(Ticket(user=user, job=job, body=body, is_urgent=is_urgent))
    publish_ticket(ticket)
    return ticket


def add_user_reply(ticket_id: UUID, user: User, body: str) -> Ticket:
    """Append the user's reply, which reopens a ticket that was closed within REOPEN_PERIOD."""
    ticket = lock_ticket(ticket_id, user)
    if has_passed(ticket.reopenable_until):
        raise ConflictError("ticket_closed", f"Ticket {ticket.id} can no longer be reopened")
    if sum(reply.is_from_user for reply in ticket.replies) >= MAX_USER_REPLIES:
        raise ConflictError(
            "too_many_replies", f"A user may reply at most {MAX_USER_REPLIES} times"
        )
    if ticket.state == TicketState.CLOSED:
        ticket.apply_transition(TicketState.OPEN)
        ticket.closed_at = None
        if ticket.is_active_alert:
            # The console's alarm sounds only for an open alert whose `assigned_at` is None.
            ticket.assignee = ticket.assigned_at = None
            ticket.escalation_due_at = get_now() + ESCALATION_DELAY
    ticket.replies.append(TicketReply(author=user, body=body, is_from_user=True))
    ticket.version += 1  # A new reply alone would not update the ticket's row.
    publish_ticket(ticket)
    return ticket


def mark_replies_read(ticket_id: UUID, user: User, reply_count: int) -> Ticket:
    """Mark the first `reply_count` replies as read. One that arrived meanwhile stays unread."""
    ticket = lock_ticket(ticket_id, user)
    ticket.read_reply_count = max(ticket.read_reply_count, min(reply_count, len(ticket.replies)))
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


def lock_ticket(ticket_id: UUID, user: User) -> Ticket:
    return lock_row(Ticket, Ticket.id == ticket_id, _build_visibility_condition(user.id))


def list_tickets(user: User, cursor: Cursor | None, limit: int) -> Page[Ticket]:
    statement = (
        select(Ticket)
        .where(_build_visibility_condition(user.id))
        .options(
            joinedload(Ticket.ride).options(defer(Ride.trip), joinedload(Ride.driver)),
            joinedload(Ticket.delivery_order).joinedload(DeliveryOrder.driver),
            joinedload(Ticket.assignee),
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
