"""Request IDs and the access log."""

import logging
import re
import secrets
import time
from typing import Any

from flask import Response, current_app, g, has_app_context, request

from zammour.core.auth.access import View

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")

logger = logging.getLogger("zammour.access")


def get_request_id() -> str | None:
    return g.get("request_id") if has_app_context() else None


def skip_access_log(view: Any) -> View:
    """Log only the failures of a route that every phone calls every few seconds."""
    view.skips_access_log = True
    return view


def assign_request_id() -> None:
    """Keep the ID that the proxy assigned, so that both logs can be joined."""
    received_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(received_id)
    g.request_id = received_id if is_valid else secrets.token_hex(8)
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    view = current_app.view_functions.get(request.endpoint or "")
    if response.status_code >= 400 or not hasattr(view, "skips_access_log"):
        elapsed_ms = (time.perf_counter() - g.request_start_time) * 1000
        # Log the URL rule, because the path can hold a link token and the query a position.
        route = request.url_rule or "(no route)"
        logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, elapsed_ms)
    return response
