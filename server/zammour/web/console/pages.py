"""What the sections' views share: rendering, paging and selecting a list item."""

from typing import Any, TypeVar
from uuid import UUID

from flask import abort, g, render_template, request
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError
from sqlalchemy import func, select

from zammour.applications.models import ApplicationState, DriverApplication
from zammour.core.database import Entity, db
from zammour.core.pagination import Cursor, Page, PageQuerySchema
from zammour.core.transactions import get_row
from zammour.support.models import Ticket, TicketState

EntityT = TypeVar("EntityT", bound=Entity)

PENDING_CONDITIONS_BY_SECTION = {
    "applications": DriverApplication.state == ApplicationState.SUBMITTED,
    "tickets": Ticket.state == TicketState.OPEN,
}
PENDING_COUNTS_STATEMENT = select(
    *(
        select(func.count()).where(condition).label(section)
        for section, condition in PENDING_CONDITIONS_BY_SECTION.items()
    )
)

page_query_schema = PageQuerySchema()


def render_page(template_name: str, **context: Any) -> ResponseReturnValue:
    """Render a page. A successful POST redirects, so a POST that renders one was refused."""
    if "reviewer" in g:
        context["pending_counts"] = db.session.execute(PENDING_COUNTS_STATEMENT).mappings().one()
    status_code = g.get("refusal_status_code", 422) if request.method == "POST" else 200
    return render_template(f"console/{template_name}", **context), status_code


def get_request_cursor() -> Cursor | None:
    try:
        return page_query_schema.load(request.args)["cursor"]
    except ValidationError:
        abort(404)


def select_item(model: type[EntityT], row_id: UUID | None, page: Page[EntityT]) -> EntityT | None:
    """Return the row for the detail pane: the requested one, or else the first of `page`."""
    return get_row(model, model.id == row_id) if row_id else next(iter(page.items), None)
