from typing import Any
from uuid import UUID

from flask import Blueprint, abort, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import Row, bindparam, select
from wtforms import BooleanField, Field, ValidationError

from zammour.accounts.models import User
from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.database import db
from zammour.core.pagination import PagedQuery, fetch_rows
from zammour.core.transactions import get_row
from zammour.deliveries.cancellation import close_delivery
from zammour.deliveries.models import DeliveryOrder
from zammour.support.models import Ticket, TicketReply, TicketState
from zammour.support.schemas import MAX_BODY_LENGTH
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_refusal
from zammour.web.console.fields import ConsoleForm, TextField
from zammour.web.console.labels import TICKET_DESCRIPTIONS
from zammour.web.console.list_items import Badge, ListItem
from zammour.web.console.pages import fetch_list, get_first_id, load_item, render_section
from zammour.web.console.people import format_user_name, select_person
from zammour.web.console.sections import rides
from zammour.web.messages import gettext, lazy_gettext

LIST_STATEMENT = select(
    Ticket.id,
    Ticket.created_at,
    Ticket.kind,
    Ticket.body,
    Ticket.is_urgent,
    Ticket.replied_at,
    select_person(Ticket.user_id).label("user"),
)
OPEN_QUERY = PagedQuery(
    LIST_STATEMENT.where(Ticket.state == TicketState.OPEN),
    oldest_first=True,
    rank=~Ticket.is_urgent,
)
CLOSED_QUERY = PagedQuery(LIST_STATEMENT.where(Ticket.state == TicketState.CLOSED))
ITEM_STATEMENT = LIST_STATEMENT.add_columns(
    Ticket.state,
    Ticket.ride_id,
    Ticket.delivery_order_id,
    Ticket.is_visible_to_user.label("is_visible_to_user"),
    select(User.locale).where(User.id == Ticket.user_id).label("user_locale"),
).where(Ticket.id == bindparam("id"))
REPLIES_STATEMENT = (
    select(
        TicketReply.body,
        TicketReply.created_at,
        select_person(TicketReply.author_id).label("author"),
    )
    .where(TicketReply.ticket_id == bindparam("id"))
    .order_by(TicketReply.created_at)
)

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
    return redirect(url_for(".show_tickets", cursor=None))


def _render_tickets(ticket_id: UUID | None, form: AnswerForm) -> ResponseReturnValue:
    ticket = load_item(ITEM_STATEMENT, ticket_id)
    default_state = ticket.state if ticket else TicketState.OPEN
    state = request.args.get("state", default_state, type=TicketState)
    query = OPEN_QUERY if state == TicketState.OPEN else CLOSED_QUERY
    page = fetch_list(query, _build_list_item)
    ticket = ticket or load_item(ITEM_STATEMENT, get_first_id(page))
    details = _load_ticket_details(ticket) if ticket else {}
    return render_section("tickets", page, state=state, ticket=ticket, form=form, **details)


def _load_ticket_details(ticket: Row) -> dict[str, Any]:
    order_id = ticket.delivery_order_id
    return {
        "replies": fetch_rows(REPLIES_STATEMENT, id=ticket.id) if ticket.replied_at else [],
        "ride": load_item(rides.ITEM_STATEMENT, ticket.ride_id),
        "order": order_id and db.session.get(DeliveryOrder, order_id),
    }


def _build_list_item(row: Row) -> ListItem:
    badge = None
    if row.is_urgent:
        badge = Badge("danger", gettext("Urgent"))
    elif row.replied_at:
        badge = Badge("success", gettext("Replied"))
    caption = row.body or str(TICKET_DESCRIPTIONS[row.kind])
    return ListItem(row.id, format_user_name(row.user), caption, row.created_at, badge)
