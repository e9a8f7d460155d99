"""What the sections' views share: rendering, paging and loading the selected item."""

from typing import Any
from uuid import UUID

from flask import abort, g, render_template, request
from flask.typing import ResponseReturnValue
from sqlalchemy import Row, Select

from zammour.core.http.pagination import Cursor, Page, fetch_rows, parse_cursor
from zammour.web.console.navigation import get_pending_counts
from zammour.web.messages import bind_page_locale


def render_page(template_name: str, **context: Any) -> ResponseReturnValue:
    """Render a page. A successful POST redirects, so a POST that renders one was refused."""
    status_code = g.get("refusal_status_code", 422) if request.method == "POST" else 200
    with bind_page_locale():
        return render_template(f"console/{template_name}", **context), status_code


def render_section(section: str, page: Page[Row], **context: Any) -> ResponseReturnValue:
    return render_page(
        f"{section}.html",
        section=section,
        page=page,
        reviewer=g.reviewer,
        pending_counts=get_pending_counts(get_first_row(page)),
        **context,
    )


def get_request_cursor() -> Cursor | None:
    if "cursor" not in request.args:
        return None
    try:
        return parse_cursor(request.args["cursor"])
    except ValueError:
        abort(404)


def load_item(statement: Select[*tuple[Any, ...]], item_id: UUID | None) -> Any:
    """Return the row that `statement` selects by `id`, or None without an ID."""
    if item_id is None:
        return None
    rows = fetch_rows(statement, id=item_id)
    return rows[0] if rows else abort(404)


def get_first_row(page: Page[Row]) -> Row | None:
    """A list opens its first item, unless the path names another."""
    return page.items[0] if page.items else None


def get_first_id(page: Page[Row]) -> UUID | None:
    return page.items[0].id if page.items else None
