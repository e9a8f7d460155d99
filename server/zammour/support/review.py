"""Taking, answering and closing tickets, and opening those that a suspension causes."""

from collections.abc import Iterable
from uuid import UUID

from zammour.accounts.models import User
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import lock_row
from zammour.deliveries.models import DeliveryOrder
from zammour.rides.models import Ride
from zammour.support.models import Ticket, TicketKind, TicketReply, TicketState
from zammour.support.notifications import notify_ticket_author, publish_ticket


def create_suspension_tickets(
    user: User, rides: Iterable[Ride], orders: Iterable[DeliveryOrder]
) -> None:
    columns = {"user": user, "kind": TicketKind.SUSPENSION, "is_urgent": True}
    db.session.add_all(Ticket(**columns, ride=ride) for ride in rides)
    db.session.add_all(Ticket(**columns, delivery_order=order) for order in orders)


def assign_alert(ticket_id: UUID, reviewer: User) -> Ticket | None:
    """Assign an alert to `reviewer`. Return None if the ticket is not an unassigned alert."""
    ticket = lock_row(Ticket, Ticket.id == ticket_id)
    if ticket.kind != TicketKind.ALERT or ticket.assigned_at:
        return None
    ticket.assignee = reviewer
    ticket.assigned_at = get_now()
    ticket.escalation_due_at = None
    publish_ticket(ticket)
    return ticket


def reply_to_ticket(ticket_id: UUID, reviewer: User, body: str) -> Ticket:
    ticket = lock_row(Ticket, Ticket.id == ticket_id)
    if ticket.state == TicketState.CLOSED:
        raise ConflictError("ticket_closed", f"Ticket {ticket.id} is closed")
    ticket.replies.append(TicketReply(author=reviewer, body=body))
    ticket.replied_at = get_now()
    notify_ticket_author(ticket)
    return ticket


def close_ticket(ticket_id: UUID) -> Ticket:
    ticket = lock_row(Ticket, Ticket.id == ticket_id)
    ticket.apply_transition(TicketState.CLOSED)
    ticket.closed_at = get_now()
    publish_ticket(ticket)
    return ticket
