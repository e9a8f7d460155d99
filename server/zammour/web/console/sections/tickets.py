from collections.abc import Sequence
from uuid import UUID

from flask import Blueprint, flash, g, get_template_attribute, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from sqlalchemy import select
from sqlalchemy.orm import defaultload, joinedload, selectinload
from wtforms import BooleanField, Field, ValidationError

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.http.pagination import fetch_page
from zammour.core.http.rate_limits import limiter
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.rides.models import Ride
from zammour.support.models import Ticket, TicketKind, TicketReply, TicketState
from zammour.support.review import close_ticket, reply_to_ticket
from zammour.support.schemas import MAX_BODY_LENGTH
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_api_error
from zammour.web.console.fields import MultilineTextField
from zammour.web.console.pages import (
    get_first_item,
    get_request_cursor,
    render_item_page,
    render_section,
)
from zammour.web.console.sections.alerts import assign_alert_to_reviewer, describe_positions

OTHER_TICKET_COUNT = 10

blueprint = Blueprint("tickets", __name__, url_prefix="/tickets")


class TicketResponseForm(FlaskForm):
    """Both buttons submit this form, so closing a ticket also sends a reply that was typed."""

    body = MultilineTextField(lazy_gettext("Your reply"), MAX_BODY_LENGTH, is_required=False)
    closes_ticket = BooleanField("")

    def validate_body(self, field: Field) -> None:
        if not field.data and not self.closes_ticket.data:
            raise ValidationError(gettext("Write a reply first."))


@blueprint.get("")
@blueprint.get("/<uuid:ticket_id>")
@limiter.exempt  # An alert must open, and take a reply, while Redis is down.
@require_reviewer
def show_tickets(ticket_id: UUID | None = None) -> ResponseReturnValue:
    return _render_tickets(ticket_id, TicketResponseForm())


@blueprint.get("/<uuid:ticket_id>/replies")
@require_reviewer
def show_replies(ticket_id: UUID) -> str:
    render_replies = get_template_attribute("console/macros/tickets.html", "render_replies")
    return render_replies(get_row(Ticket, Ticket.id == ticket_id))


@blueprint.post("/<uuid:ticket_id>")
@limiter.exempt
@require_reviewer
def respond_to_ticket(ticket_id: UUID) -> ResponseReturnValue:
    form = TicketResponseForm()
    if form.validate():
        with report_api_error():
            return _apply_response(ticket_id, form)
    return _render_tickets(ticket_id, form)


def _apply_response(ticket_id: UUID, form: TicketResponseForm) -> ResponseReturnValue:
    assign_alert_to_reviewer(ticket_id)
    if form.body.data:
        ticket = reply_to_ticket(ticket_id, g.reviewer, form.body.data)
        changes = {"reply_count": [len(ticket.replies) - 1, len(ticket.replies)]}
        record_audit_entry(
            g.reviewer, AuditAction.TICKET_ANSWERED, ticket, ticket.user, changes=changes
        )
    if not form.closes_ticket.data:
        flash(gettext("Reply sent."))
        return redirect(url_for(".show_tickets", ticket_id=ticket_id))

    ticket = close_ticket(ticket_id)
    record_audit_entry(g.reviewer, AuditAction.TICKET_CLOSED, ticket, ticket.user)
    flash(gettext("Ticket closed."))
    return redirect(url_for(".show_tickets", cursor=None))


def _render_tickets(ticket_id: UUID | None, form: TicketResponseForm) -> ResponseReturnValue:
    statement = select(Ticket).options(
        joinedload(Ticket.user),
        selectinload(Ticket.replies).joinedload(TicketReply.author),
        defaultload(Ticket.ride).options(joinedload(Ride.rider), joinedload(Ride.driver)),
    )
    ticket = db.one_or_404(statement.where(Ticket.id == ticket_id)) if ticket_id else None
    default_state = ticket.state if ticket else TicketState.OPEN
    state = request.args.get("state", default_state, type=TicketState)
    is_queue = state == TicketState.OPEN
    page = fetch_page(
        statement.where(Ticket.state == state),
        get_request_cursor(),
        oldest_first=is_queue,
        rank=~Ticket.is_urgent if is_queue else None,
    )
    ticket = ticket or get_first_item(page)
    context = {"ticket": ticket, "form": form, "other_tickets": _list_other_tickets(ticket)}
    if ticket_id and ticket and ticket.kind == TicketKind.ALERT:
        positions = describe_positions(ticket)
        return render_item_page("tickets", "alert.html", positions=positions, **context)
    return render_section("tickets", page, state=state, **context)


def _list_other_tickets(ticket: Ticket | None) -> Sequence[Ticket]:
    if ticket is None:
        return []
    statement = (
        select(Ticket)
        .where(Ticket.user_id == ticket.user_id, Ticket.id != ticket.id)
        .order_by(Ticket.created_at.desc())
        .limit(OTHER_TICKET_COUNT)
    )
    return db.session.scalars(statement).all()
