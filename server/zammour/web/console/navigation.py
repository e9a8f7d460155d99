"""The console's URL structure, and the sidebar's queue counts.

A section is at `/console/<section>`, an item at `/console/<section>/<id>`, and an item's actions
and photos are below that.
"""

import re
from typing import Any

from flask import request
from sqlalchemy import ColumnElement, func, select

from zammour.applications.models import ApplicationState, DriverApplication
from zammour.core.storage.database import Base, db
from zammour.deliveries.models import DeliveryOrder
from zammour.points.models import AwardState, ImplausibleAward
from zammour.rides.models import Ride
from zammour.support.models import Ticket, TicketState
from zammour.web.console.labels import SECTIONS

PAGE_PATH = re.compile(rf"/console(/({'|'.join(SECTIONS)})(/(new|[0-9a-f-]{{36}}(/ledger)?))?)?")
LIST_PARAMETERS = ("state", "query", "from", "to", "sort", "order", "cursor")


def get_page_path() -> str:
    """Return the GET path of the list or item, such as /users/<id> for /users/<id>/suspend."""
    match = PAGE_PATH.match(request.path)
    assert match, f"{request.path} is outside the console"
    return match[0]


def keep_list_parameters(endpoint: str, values: dict[str, Any]) -> None:
    """Give URLs within a section the list's tab, search and page, so that an action keeps them."""
    if request.query_string and endpoint.startswith(f"{request.blueprint}."):
        parameters = request.args.to_dict()
        for name in LIST_PARAMETERS:
            values.setdefault(name, parameters.get(name))


def get_pending_counts() -> dict[str, int]:
    """Return the number of items in each queue, for the sidebar's badges."""
    is_submitted = DriverApplication.state == ApplicationState.SUBMITTED
    is_open = Ticket.state == TicketState.OPEN
    counts = {
        "applications": _select_count(DriverApplication, is_submitted),
        "tickets": _select_count(Ticket, is_open),
        "flags": _select_flag_count(Ride) + _select_flag_count(DeliveryOrder),
        "holds": _select_count(ImplausibleAward, ImplausibleAward.state == AwardState.HELD),
        "urgentTickets": _select_count(Ticket, is_open & Ticket.is_urgent),
    }
    statement = select(*(count.label(name) for name, count in counts.items()))
    return db.session.execute(statement).one()._asdict()


def _select_flag_count(model: type[Ride | DeliveryOrder]) -> ColumnElement[int]:
    return _select_count(model, model.is_flagged & model.ended_at.is_(None))


def _select_count(model: type[Base], condition: ColumnElement[bool]) -> ColumnElement[int]:
    return select(func.count()).select_from(model).where(condition).scalar_subquery()
