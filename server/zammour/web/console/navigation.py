"""Where the reviewer is, and how much work waits in each queue.

A section is at `/console/<section>`, an item at `/console/<section>/<id>`, and an item's actions
and photos are below that.
"""

import re
from typing import Any

from flask import request
from sqlalchemy import func, select

from zammour.applications.models import ApplicationState, DriverApplication
from zammour.core.pagination import fetch_rows
from zammour.support.models import Ticket, TicketState
from zammour.web.console.labels import SECTIONS

PAGE_PATH = re.compile(rf"/console(/({'|'.join(SECTIONS)})(/(new|[0-9a-f-]{{36}}))?)?")
LIST_PARAMETERS = ("state", "query", "cursor")

PENDING_COUNTS_STATEMENT = select(
    select(func.count())
    .where(DriverApplication.state == ApplicationState.SUBMITTED)
    .label("applications"),
    func.count().label("tickets"),
    func.count().filter(Ticket.is_urgent).label("urgentTickets"),
).where(Ticket.state == TicketState.OPEN)


def get_page_path() -> str:
    """Return the path of the list or item that the request belongs to. It accepts a GET."""
    match = PAGE_PATH.match(request.path)
    assert match, f"{request.path} is outside the console"
    return match[0]


def keep_list_parameters(endpoint: str, values: dict[str, Any]) -> None:
    """Give URLs within a section the list's tab, search and page, so that an action keeps them."""
    if request.query_string and endpoint.startswith(f"{request.blueprint}."):
        for name in LIST_PARAMETERS:
            values.setdefault(name, request.args.get(name))


def count_pending_items() -> dict[str, int]:
    return fetch_rows(PENDING_COUNTS_STATEMENT)[0]._asdict()
