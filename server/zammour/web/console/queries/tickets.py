from sqlalchemy import bindparam, select

from zammour.accounts.models import User
from zammour.core.http.pagination import PagedQuery
from zammour.support.models import Ticket, TicketReply, TicketState
from zammour.web.console.navigation import PENDING_COUNT_COLUMNS
from zammour.web.console.people import select_person

LIST_STATEMENT = select(
    Ticket.id,
    Ticket.created_at,
    Ticket.kind,
    Ticket.body,
    Ticket.is_urgent,
    Ticket.replied_at,
    select_person(Ticket.user_id).label("user"),
    Ticket.state,
    Ticket.ride_id,
    Ticket.delivery_order_id,
    Ticket.is_visible_to_user.label("is_visible_to_user"),
    select(User.locale).where(User.id == Ticket.user_id).label("user_locale"),
    *PENDING_COUNT_COLUMNS,
)
OPEN_QUERY = PagedQuery(
    LIST_STATEMENT.where(Ticket.state == TicketState.OPEN),
    oldest_first=True,
    rank=~Ticket.is_urgent,
)
CLOSED_QUERY = PagedQuery(LIST_STATEMENT.where(Ticket.state == TicketState.CLOSED))
ITEM_STATEMENT = LIST_STATEMENT.where(Ticket.id == bindparam("id"))
REPLIES_STATEMENT = (
    select(
        TicketReply.body,
        TicketReply.created_at,
        select_person(TicketReply.author_id).label("author"),
    )
    .where(TicketReply.ticket_id == bindparam("id"))
    .order_by(TicketReply.created_at)
)
