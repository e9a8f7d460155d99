from flask_babel import gettext

from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.push.service import enqueue_push
from zammour.support.models import Ticket
from zammour.support.schemas import TicketSchema

ticket_schema = TicketSchema()


def publish_ticket(ticket: Ticket) -> None:
    if ticket.is_visible_to_user:
        publish_event(ticket.user_id, SocketEvent.TICKET_UPDATE, ticket_schema, ticket)


def notify_ticket_author(ticket: Ticket) -> None:
    publish_ticket(ticket)
    if ticket.is_visible_to_user:
        enqueue_push(ticket.user_id, lambda: _build_push_payload(ticket))


def _build_push_payload(ticket: Ticket) -> PushPayload:
    return PushPayload(
        title=gettext("We replied to your help request"),
        body=gettext("Open Help and safety to read the reply."),
        data={"type": "ticket", "ticketId": str(ticket.id)},
    )
