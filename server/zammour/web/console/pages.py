"""Rendering and paging helpers for the sections' views."""

from collections.abc import Container
from typing import Any

from flask import abort, g, render_template, request
from flask.typing import ResponseReturnValue

from zammour.core.http.pagination import Cursor, Page, parse_cursor
from zammour.web.console.navigation import get_pending_counts


def render_page(template_name: str, **context: Any) -> ResponseReturnValue:
    """Render a page. A successful POST redirects, so a POST that renders gets an error status."""
    status_code = g.get("error_status_code", 422) if request.method == "POST" else 200
    return render_template(f"console/{template_name}", **context), status_code


def render_section(
    section: str, page: Page[Any] | None = None, **context: Any
) -> ResponseReturnValue:
    return render_item_page(section, f"{section}.html", page=page, **context)


def render_item_page(section: str, template_name: str, **context: Any) -> ResponseReturnValue:
    """Render `template_name` beside the sidebar, in which `section` is selected."""
    return render_page(
        template_name,
        section=section,
        reviewer=g.reviewer,
        pending_counts=get_pending_counts(),
        **context,
    )


def get_choice_parameter(name: str, choices: Container[str], default: str) -> str:
    value = request.args.get(name, default)
    return value if value in choices else default


def get_request_cursor() -> Cursor | None:
    if "cursor" not in request.args:
        return None
    try:
        return parse_cursor(request.args["cursor"])
    except ValueError:
        abort(404)


def get_first_item[ItemT](page: Page[ItemT]) -> ItemT | None:
    """Return the item that the detail pane shows when the path has no ID."""
    return page.items[0] if page.items else None
