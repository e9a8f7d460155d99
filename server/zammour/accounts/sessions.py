"""Session tokens. A token names an AuthSession row, which holds its expiry."""

from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from flask import Response
from flask_jwt_extended import JWTManager, create_access_token, get_jwt
from sqlalchemy import ColumnElement, delete, select, update

from zammour.accounts.models import AuthSession, SocketConnection, User
from zammour.core.clock import get_now
from zammour.core.config import get_settings
from zammour.core.database import db
from zammour.core.error_handlers import build_error_response
from zammour.core.errors import UnauthorizedError
from zammour.core.events import socketio
from zammour.core.transactions import insert_row, run_after_commit

SESSION_CLAIM = "sid"
RENEWAL_INTERVAL = timedelta(days=1)

jwt_manager = JWTManager()


def create_session(user: User) -> AuthSession:
    return insert_row(AuthSession(user=user, expires_at=get_now() + _get_lifetime()))


def issue_token(user: User) -> str:
    claims = {SESSION_CLAIM: str(create_session(user).id)}
    return create_access_token(str(user.id), additional_claims=claims, expires_delta=False)


def authenticate_session(session_id: UUID) -> AuthSession:
    """Return the unexpired session and renew it, or raise UnauthorizedError."""
    now = get_now()
    session = db.session.get(AuthSession, session_id)
    if session is None or session.expires_at <= now or session.user.suspended_at:
        raise UnauthorizedError("unauthorized", "The session has expired or was revoked")
    if now + _get_lifetime() - session.expires_at >= RENEWAL_INTERVAL:
        # Unlike an attribute change, this tolerates a row that a concurrent request has deleted.
        renewal = update(AuthSession).filter_by(id=session_id)
        db.session.execute(renewal.values(expires_at=now + _get_lifetime()))
    return session


def revoke_session(session_id: UUID) -> None:
    _revoke_sessions(AuthSession.id == session_id)


def revoke_current_session() -> None:
    revoke_session(UUID(get_jwt()[SESSION_CLAIM]))


def revoke_user_sessions(user: User) -> None:
    _revoke_sessions(AuthSession.user_id == user.id)


def _revoke_sessions(condition: ColumnElement[bool]) -> None:
    socket_ids = select(SocketConnection.socket_id).join(AuthSession).where(condition)
    for socket_id in db.session.scalars(socket_ids):
        run_after_commit(partial(socketio.server.disconnect, socket_id))
    db.session.execute(delete(AuthSession).where(condition))


def _get_lifetime() -> timedelta:
    return timedelta(days=get_settings().session_lifetime_days)


@jwt_manager.user_lookup_loader
def _load_user(_header: dict[str, Any], claims: dict[str, Any]) -> User:
    return authenticate_session(UUID(claims[SESSION_CLAIM])).user


@jwt_manager.unauthorized_loader
@jwt_manager.invalid_token_loader
def _reject_token(reason: str) -> Response:
    return build_error_response(401, "unauthorized", reason)
