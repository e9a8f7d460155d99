"""Where the reviewer is, and how much work waits in each queue.

A section is at `/console/<section>`, an item at `/console/<section>/<id>`, and an item's actions
and photos are below that.
"""

import re
from typing import Any

from flask import request
from sqlalchemy import Row, func, select

from zammour.applications.models import ApplicationState, DriverApplication
from zammour.core.http.pagination import fetch_rows
from zammour.support.models import Ticket, TicketState
from zammour.web.console.labels import SECTIONS

PAGE_PATH = re.compile(rf"/console(/({'|'.join(SECTIONS)})(/(new|[0-9a-f-]{{36}}))?)?")
LIST_PARAMETERS = ("state", "query", "cursor")

PENDING_CONDITIONS = {
    "applications": DriverApplication.state == ApplicationState.SUBMITTED,
    "tickets": Ticket.state == TicketState.OPEN,
    "urgentTickets": (Ticket.state == TicketState.OPEN) & Ticket.is_urgent,
}
# Each section's list selects these columns too, which saves its page a query.
PENDING_COUNT_COLUMNS = [
    select(func.count()).where(condition).correlate(None).label(name)
    for name, condition in PENDING_CONDITIONS.items()
]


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


def get_pending_counts(list_row: Row | None = None) -> dict[str, int]:
    """Read the counts from a row of a section's list, or query them if there is none."""
    row = list_row or fetch_rows(select(*PENDING_COUNT_COLUMNS))[0]
    return {name: getattr(row, name) for name in PENDING_CONDITIONS}
