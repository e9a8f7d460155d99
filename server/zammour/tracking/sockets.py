"""The inbound `driver:location` event: one fix, or `{locations: [...]}`.

The acknowledgement is `{error: null}` once the fixes are stored, or `{error: {code, message}}`.
"""

from functools import partial
from typing import Any

from flask import Flask
from marshmallow import ValidationError

from zammour.accounts.sockets import get_socket_claims, has_socket_role
from zammour.core.auth.access import Role
from zammour.core.errors import ApiError
from zammour.core.http.error_handlers import OUTAGE_ERRORS
from zammour.core.realtime.events import SocketEvent, socketio
from zammour.pricing.fixes import Fix
from zammour.tracking.ingest import submit_fixes
from zammour.tracking.schemas import FixSchema, FixUploadSchema

fix_schema = FixSchema()
fix_upload_schema = FixUploadSchema()


def register_location_handler(app: Flask) -> None:
    socketio.server.on(SocketEvent.DRIVER_LOCATION, partial(_handle_location, app))


def load_fixes(payload: Any) -> list[Fix]:
    if isinstance(payload, dict) and "locations" in payload:
        return fix_upload_schema.load(payload)["locations"]
    return [fix_schema.load(payload)]


def _handle_location(
    app: Flask, socket_id: str, payload: Any = None, *_extra_arguments: Any
) -> dict[str, Any]:
    try:
        if not has_socket_role(app, socket_id, Role.DRIVER):
            return _build_error_reply("role_required", "This event requires the driver role")
        submit_fixes(app, get_socket_claims(socket_id), load_fixes(payload))
    except ValidationError as error:
        return _build_error_reply("invalid_input", f"Validation failed: {error.messages}")
    except ApiError as error:
        return _build_error_reply(error.code, error.message)
    except OUTAGE_ERRORS:
        return _build_error_reply("service_unavailable", "PostgreSQL or Redis is unavailable")
    return {"error": None}


def _build_error_reply(code: str, message: str) -> dict[str, Any]:
    return {"error": {"code": code, "message": message}}
