from uuid import UUID

from flask import Blueprint, abort, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from sqlalchemy import select
from sqlalchemy.orm import joinedload
from wtforms import BooleanField, Field, ValidationError

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.database import db
from zammour.core.pagination import Cursor, Page, fetch_page
from zammour.core.transactions import get_row
from zammour.deliveries.cancellation import close_delivery
from zammour.support.models import Ticket, TicketState
from zammour.support.schemas import MAX_BODY_LENGTH
from zammour.support.service import close_ticket, reply_to_ticket
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_refusal
from zammour.web.console.fields import MultilineTextField
from zammour.web.console.pages import get_request_cursor, render_page, select_item

blueprint = Blueprint("tickets", __name__, url_prefix="/tickets")


class AnswerForm(FlaskForm):
    """Both buttons submit this form, so closing a ticket also sends a reply that was typed."""

    body = MultilineTextField(lazy_gettext("Your reply"), MAX_BODY_LENGTH, is_required=False)
    closes_ticket = BooleanField()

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
        with report_refusal():
            return _apply_answer(ticket_id, form)
    return _render_tickets(ticket_id, form)


@blueprint.post("/<uuid:ticket_id>/delivery/<any(complete, cancel):outcome>")
@require_reviewer
def close_linked_delivery(ticket_id: UUID, outcome: str) -> ResponseReturnValue:
    ticket = get_row(Ticket, Ticket.id == ticket_id)
    is_delivered = outcome == "complete"
    with report_refusal():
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
    return redirect(url_for(".show_tickets"))


def _render_tickets(ticket_id: UUID | None, form: AnswerForm) -> ResponseReturnValue:
    state = request.args.get("state", TicketState.OPEN, type=TicketState)
    page = _list_tickets(state, get_request_cursor())
    ticket = select_item(Ticket, ticket_id, page)
    return render_page("tickets.html", state=state, page=page, ticket=ticket, form=form)


def _list_tickets(state: TicketState, cursor: Cursor | None) -> Page[Ticket]:
    """Page through the urgent tickets and then the others. Open ones come oldest first."""

    def fetch_group(is_urgent: bool, group_cursor: Cursor | None) -> Page[Ticket]:
        statement = select(Ticket).filter_by(state=state, is_urgent=is_urgent)
        return fetch_page(
            statement.options(joinedload(Ticket.user)),
            group_cursor,
            oldest_first=state == TicketState.OPEN,
        )

    if cursor and not db.session.scalar(select(Ticket.is_urgent).filter_by(id=cursor.id)):
        return fetch_group(is_urgent=False, group_cursor=cursor)
    urgent_page = fetch_group(is_urgent=True, group_cursor=cursor)
    if urgent_page.next_cursor:
        return urgent_page
    regular_page = fetch_group(is_urgent=False, group_cursor=None)
    return Page([*urgent_page.items, *regular_page.items], regular_page.next_cursor)
