from typing import Any
from uuid import UUID

from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.idempotency import make_idempotent
from zammour.core.http.pagination import Page, PageQuerySchema
from zammour.support import service
from zammour.support.models import Ticket
from zammour.support.schemas import TicketPageSchema, TicketRequestSchema, TicketSchema

blueprint = Blueprint("support", __name__)


@blueprint.post("/tickets")
@require_user
@make_idempotent
@blueprint.arguments(TicketRequestSchema)
@blueprint.response(201, TicketSchema)
def create_ticket(body: dict[str, Any]) -> Ticket:
    """Open a help ticket, optionally about one of the user's rides."""
    return service.create_ticket(get_current_user(), **body)


@blueprint.get("/tickets")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, TicketPageSchema)
def list_tickets(query: dict[str, Any]) -> Page[Ticket]:
    """List the user's tickets with their replies, newest first."""
    return service.list_tickets(get_current_user(), **query)


@blueprint.get("/tickets/<uuid:ticket_id>")
@require_user
@blueprint.response(200, TicketSchema)
def get_ticket(ticket_id: UUID) -> Ticket:
    """Get one of the user's tickets."""
    return service.get_ticket(ticket_id, get_current_user())


@blueprint.post("/rides/<uuid:ride_id>/leave")
@require_user
@blueprint.response(200, TicketSchema)
def leave_ride(ride_id: UUID) -> Ticket:
    """Report that the rider has left a ride in progress. Repeating it returns the same ticket."""
    return service.report_left_ride(ride_id, get_current_user())
