"""Sessions. Every request reads its AuthSession row, so a revocation takes effect at once."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from flask import current_app
from sqlalchemy import ColumnElement, delete, select, update

from zammour.accounts.models import AuthSession, SocketConnection, User
from zammour.core.batching import Batcher
from zammour.core.clock import get_now
from zammour.core.config import get_settings
from zammour.core.database import db
from zammour.core.errors import UnauthorizedError
from zammour.core.events import socketio
from zammour.core.tokens import TokenClaims, sign_token, verify_request_token
from zammour.core.transactions import insert_row, run_after_commit

RENEWAL_INTERVAL = timedelta(days=1)


def create_session(user: User) -> AuthSession:
    return insert_row(AuthSession(user=user, expires_at=get_now() + _get_lifetime()))


def issue_token(user: User) -> str:
    return sign_token(TokenClaims(user.id, create_session(user).id))


def authenticate_session(session_id: UUID) -> AuthSession:
    """Return the unexpired session and renew it, or raise UnauthorizedError."""
    session = db.session.get(AuthSession, session_id)
    if session is None or not _renew_if_valid(session):
        raise _build_session_error()
    return session


def load_user(session_id: UUID) -> User:
    return authenticate_session(session_id).user


def _load_users(session_ids: list[UUID]) -> dict[UUID, User]:
    # The order keeps the renewals of two batches from deadlocking.
    statement = select(AuthSession).where(AuthSession.id.in_(session_ids)).order_by(AuthSession.id)
    sessions = db.session.scalars(statement).all()
    return {session.id: session.user for session in sessions if _renew_if_valid(session)}


session_batcher = Batcher(_load_users)


def load_user_in_batch(session_id: UUID) -> User:
    """Like load_user, but concurrent requests share one query, and the user is detached."""
    users_by_session_id = session_batcher.submit_item(current_app, session_id)
    if session_id not in users_by_session_id:
        raise _build_session_error()
    return users_by_session_id[session_id]


def revoke_session(session_id: UUID) -> None:
    _revoke_sessions(AuthSession.id == session_id)


def revoke_current_session() -> None:
    revoke_session(verify_request_token().session_id)


def revoke_user_sessions(user: User) -> None:
    _revoke_sessions(AuthSession.user_id == user.id)


def _revoke_sessions(condition: ColumnElement[bool]) -> None:
    socket_ids = select(SocketConnection.socket_id).join(AuthSession).where(condition)
    for socket_id in db.session.scalars(socket_ids):
        run_after_commit(partial(socketio.server.disconnect, socket_id))
    db.session.execute(delete(AuthSession).where(condition))


def _renew_if_valid(session: AuthSession) -> bool:
    now = get_now()
    if session.expires_at <= now or session.user.suspended_at:
        return False
    expires_at = now + _get_lifetime()
    if expires_at - session.expires_at >= RENEWAL_INTERVAL:
        # Unlike an attribute change, this tolerates a row that a concurrent request has deleted.
        renewal = update(AuthSession).filter_by(id=session.id)
        db.session.execute(renewal.values(expires_at=expires_at))
    return True


def _build_session_error() -> UnauthorizedError:
    return UnauthorizedError("unauthorized", "The session has expired or was revoked")


def _get_lifetime() -> timedelta:
    return timedelta(days=get_settings().session_lifetime_days)
