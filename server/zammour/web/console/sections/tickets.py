from typing import Any
from uuid import UUID

from flask import Blueprint, abort, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import Row
from wtforms import BooleanField, Field, ValidationError

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.http.pagination import fetch_rows
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.deliveries.cancellation import close_delivery
from zammour.deliveries.models import DeliveryOrder
from zammour.support.models import Ticket, TicketState
from zammour.support.review import close_ticket, reply_to_ticket
from zammour.support.schemas import MAX_BODY_LENGTH
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_api_error
from zammour.web.console.fields import ConsoleForm, TextField
from zammour.web.console.pages import get_first_row, get_request_cursor, load_item, render_section
from zammour.web.console.queries import rides as ride_queries
from zammour.web.console.queries import tickets as queries
from zammour.web.messages import gettext, lazy_gettext

blueprint = Blueprint("tickets", __name__, url_prefix="/tickets")


class AnswerForm(ConsoleForm):
    """Both buttons submit this form, so closing a ticket also sends a reply that was typed."""

    body = TextField(lazy_gettext("Your reply"), MAX_BODY_LENGTH, is_required=False)
    closes_ticket = BooleanField("")

    def validate_body(self, field: Field) -> None:
        if not field.data and not self.closes_ticket.data:
            raise ValidationError(gettext("Write a reply first."))


@blueprint.get("")
@blueprint.get("/<uuid:ticket_id>")
@require_reviewer
def show_tickets(ticket_id: UUID | None = None) -> ResponseReturnValue:
    return _render_tickets(ticket_id, AnswerForm())


@blueprint.post("/<uuid:ticket_id>")
@require_reviewer
def answer_ticket(ticket_id: UUID) -> ResponseReturnValue:
    form = AnswerForm()
    if form.validate():
        with report_api_error():
            return _apply_answer(ticket_id, form)
    return _render_tickets(ticket_id, form)


@blueprint.post("/<uuid:ticket_id>/delivery/<any(complete, cancel):outcome>")
@require_reviewer
def close_linked_delivery(ticket_id: UUID, outcome: str) -> ResponseReturnValue:
    ticket = get_row(Ticket, Ticket.id == ticket_id)
    is_delivered = outcome == "complete"
    with report_api_error():
        close_delivery(ticket.delivery_order_id or abort(404), is_delivered)
        action = AuditAction.DELIVERY_COMPLETED if is_delivered else AuditAction.DELIVERY_CANCELLED
        record_audit_entry(g.reviewer, action, ticket, ticket.user)
        flash(gettext("Order closed."))
    return redirect(url_for(".show_tickets", ticket_id=ticket_id))


def _apply_answer(ticket_id: UUID, form: AnswerForm) -> ResponseReturnValue:
    if form.body.data:
        ticket = reply_to_ticket(ticket_id, g.reviewer, form.body.data)
        record_audit_entry(g.reviewer, AuditAction.TICKET_ANSWERED, ticket, ticket.user)
    if not form.closes_ticket.data:
        flash(gettext("Reply sent."))
        return redirect(url_for(".show_tickets", ticket_id=ticket_id))

    ticket = close_ticket(ticket_id)
    record_audit_entry(g.reviewer, AuditAction.TICKET_CLOSED, ticket, ticket.user)
    flash(gettext("Ticket closed."))
    return redirect(url_for(".show_tickets", cursor=None))


def _render_tickets(ticket_id: UUID | None, form: AnswerForm) -> ResponseReturnValue:
    ticket = load_item(queries.ITEM_STATEMENT, ticket_id)
    default_state = ticket.state if ticket else TicketState.OPEN
    state = request.args.get("state", default_state, type=TicketState)
    query = queries.OPEN_QUERY if state == TicketState.OPEN else queries.CLOSED_QUERY
    page = query.fetch_page(get_request_cursor())
    ticket = ticket or get_first_row(page)
    details = _load_ticket_details(ticket) if ticket else {}
    return render_section("tickets", page, state=state, ticket=ticket, form=form, **details)


def _load_ticket_details(ticket: Row) -> dict[str, Any]:
    order_id = ticket.delivery_order_id
    return {
        "replies": fetch_rows(queries.REPLIES_STATEMENT, id=ticket.id) if ticket.replied_at else [],
        "ride": load_item(ride_queries.ITEM_STATEMENT, ticket.ride_id),
        "order": order_id and db.session.get(DeliveryOrder, order_id),
    }
