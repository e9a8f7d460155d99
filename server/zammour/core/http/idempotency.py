"""Replays a user's first successful response to a request with the same Idempotency-Key."""

from functools import wraps
from typing import Any
from uuid import UUID

from flask import Response, jsonify, make_response, request
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from zammour.core.auth.access import View, get_current_user
from zammour.core.errors import InvalidInputError
from zammour.core.http.models import IdempotencyRecord
from zammour.core.storage.database import db

MAX_KEY_LENGTH = 128
KEY_PARAMETER = {
    "name": "Idempotency-Key",
    "in": "header",
    "schema": {"type": "string", "maxLength": MAX_KEY_LENGTH},
}


def make_idempotent(view: View) -> View:
    """Decorate a route, between its access rule and its `arguments` and `response`."""

    @wraps(view)
    def replay_or_call(*args: Any, **kwargs: Any) -> Any:
        key = get_idempotency_key()
        if not key:
            return view(*args, **kwargs)

        record = claim_idempotency_record(get_current_user().id, request.path, key)
        if record.status_code is not None:
            return jsonify(record.response_body), record.status_code

        response: Response = make_response(view(*args, **kwargs))
        record.status_code = response.status_code
        record.response_body = response.get_json()
        return response

    return document_idempotency_key(replay_or_call)


def document_idempotency_key(view: View) -> View:
    """List the header in the route's OpenAPI operation."""
    view.header_parameters = [KEY_PARAMETER]  # type: ignore[attr-defined]
    return view


def get_idempotency_key() -> str | None:
    key = request.headers.get("Idempotency-Key")
    return _validate_key(key) if key else None


def find_response_body(user_id: UUID, key: str) -> Any | None:
    """Return the response to the user's successful request with `key`, if there was one."""
    statement = select(IdempotencyRecord.response_body).filter_by(user_id=user_id, key=key)
    return db.session.scalar(statement)


def claim_idempotency_record(user_id: UUID, path: str, key: str) -> IdempotencyRecord:
    """Insert the record, or wait for the concurrent request that did and return its record.

    A request that fails rolls its record back, so only successful responses are replayed.
    """
    identity = {"user_id": user_id, "path": path, "key": _validate_key(key)}
    db.session.execute(insert(IdempotencyRecord).values(identity).on_conflict_do_nothing())
    return db.session.scalars(select(IdempotencyRecord).filter_by(**identity)).one()


def _validate_key(key: str) -> str:
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        raise InvalidInputError(
            "invalid_input",
            f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable characters",
        )
    return key
