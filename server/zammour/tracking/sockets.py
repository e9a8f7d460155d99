"""The inbound `driver:location` event: one fix, or `{locations: [...]}`.

The acknowledgement is `{error: null}` once the fixes are committed, or `{error: {code, message}}`.
"""

from typing import Any

from flask import Flask
from marshmallow import ValidationError

from zammour.accounts.sockets import get_socket_user_id
from zammour.core.error_handlers import OUTAGE_ERRORS
from zammour.core.events import socketio
from zammour.tracking.fix_parsing import parse_fixes
from zammour.tracking.ingest import submit_fixes


def register_location_handler(app: Flask) -> None:
    """Register on the underlying server, which builds no Flask request context per event."""

    def handle_location(socket_id: str, payload: Any = None, *_extra_arguments: Any) -> Any:
        try:
            fixes = parse_fixes(payload)
            assignment = submit_fixes(app, get_socket_user_id(socket_id), fixes)
        except ValidationError as error:
            return _build_refusal("invalid_input", f"Validation failed: {error.messages}")
        except OUTAGE_ERRORS:
            return _build_refusal("service_unavailable", "PostgreSQL or Redis is unavailable")
        if assignment is None:
            return _build_refusal("role_required", "This event requires the driver role")
        return {"error": None}

    socketio.server.on("driver:location", handle_location)


def _build_refusal(code: str, message: str) -> dict[str, Any]:
    return {"error": {"code": code, "message": message}}
