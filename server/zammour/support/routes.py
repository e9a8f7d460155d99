from typing import Any
from uuid import UUID

from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.idempotency import make_idempotent
from zammour.core.http.pagination import Page, PageQuerySchema
from zammour.core.http.rate_limits import allow_redis_outage
from zammour.support import alerts, service, ticket_jobs
from zammour.support.models import Ticket
from zammour.support.schemas import (
    AlertPositionSchema,
    AlertRequestSchema,
    TicketJobPageSchema,
    TicketPageSchema,
    TicketReadSchema,
    TicketReplyRequestSchema,
    TicketRequestSchema,
    TicketSchema,
)

blueprint = Blueprint("support", __name__)
allow_redis_outage(blueprint)


@blueprint.post("/tickets")
@require_user
@make_idempotent
@blueprint.arguments(TicketRequestSchema)
@blueprint.response(201, TicketSchema)
def create_ticket(body: dict[str, Any]) -> Ticket:
    """Open a help ticket about a ride or order of the user, by default the active one."""
    return service.create_ticket(get_current_user(), **body)


@blueprint.get("/tickets")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, TicketPageSchema)
def list_tickets(query: dict[str, Any]) -> Page[Ticket]:
    """List the user's tickets with their replies, newest first."""
    return service.list_tickets(get_current_user(), **query)


@blueprint.get("/tickets/jobs")
@require_user
@blueprint.response(200, TicketJobPageSchema)
def list_ticket_jobs() -> Page[ticket_jobs.JobSummary]:
    """List the user's 20 newest rides and orders, which a ticket can refer to."""
    return Page(ticket_jobs.list_recent_jobs(get_current_user()))


@blueprint.get("/tickets/<uuid:ticket_id>")
@require_user
@blueprint.response(200, TicketSchema)
def get_ticket(ticket_id: UUID) -> Ticket:
    """Get one of the user's tickets."""
    return service.get_ticket(ticket_id, get_current_user())


@blueprint.post("/tickets/<uuid:ticket_id>/replies")
@require_user
@make_idempotent
@blueprint.arguments(TicketReplyRequestSchema)
@blueprint.response(201, TicketSchema)
def create_ticket_reply(body: dict[str, Any], ticket_id: UUID) -> Ticket:
    """Reply to a ticket. This reopens one that was closed in the last 7 days."""
    return service.add_user_reply(ticket_id, get_current_user(), **body)


@blueprint.post("/tickets/<uuid:ticket_id>/read")
@require_user
@blueprint.arguments(TicketReadSchema)
@blueprint.response(200, TicketSchema)
def mark_ticket_read(body: dict[str, Any], ticket_id: UUID) -> Ticket:
    """Mark the first `replyCount` replies as read."""
    return service.mark_replies_read(ticket_id, get_current_user(), **body)


@blueprint.post("/alerts")
@require_user
@make_idempotent
@blueprint.arguments(AlertRequestSchema, required=False)
@blueprint.response(201, TicketSchema)
def create_alert(body: dict[str, Any]) -> Ticket:
    """Open an urgent ticket with the user's active job. Repeating it returns the same ticket."""
    return alerts.raise_alert(get_current_user(), **body)


@blueprint.put("/alerts/<uuid:ticket_id>/position")
@require_user
@blueprint.arguments(AlertPositionSchema)
@blueprint.response(200, TicketSchema)
def update_alert_position(body: dict[str, Any], ticket_id: UUID) -> Ticket:
    """Update the phone's position. It is ignored once the alert is no longer active."""
    return alerts.update_alert_position(ticket_id, get_current_user(), body)


@blueprint.post("/alerts/<uuid:ticket_id>/safe")
@require_user
@blueprint.response(200, TicketSchema)
def mark_alert_safe(ticket_id: UUID) -> Ticket:
    """Tell the reviewers that the user is safe."""
    return alerts.mark_alert_safe(ticket_id, get_current_user())


@blueprint.post("/rides/<uuid:ride_id>/leave")
@require_user
@blueprint.response(200, TicketSchema)
def leave_ride(ride_id: UUID) -> Ticket:
    """Report that the rider has left a ride in progress. Repeating it returns the same ticket."""
    return service.report_left_ride(ride_id, get_current_user())
