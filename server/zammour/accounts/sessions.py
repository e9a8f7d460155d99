"""Sessions. Every request reads its AuthSession row, so a revocation takes effect at once."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from typing import Any, NamedTuple
from uuid import UUID

from flask import current_app
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Uuid,
    any_,
    bindparam,
    delete,
    select,
    update,
)

from zammour.accounts.models import AuthSession, SocketConnection, User
from zammour.core.auth.tokens import TokenClaims, sign_token, verify_request_token
from zammour.core.errors import UnauthorizedError
from zammour.core.realtime.events import socketio
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.batching import Batcher
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row, run_after_commit

RENEWAL_INTERVAL = timedelta(days=1)

VALID_SESSIONS_STATEMENT = (
    select(AuthSession.id.label("session_id"), AuthSession.expires_at)
    .join(AuthSession.user)
    .where(
        AuthSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        AuthSession.expires_at > bindparam("now"),
        User.suspended_at.is_(None),
    )
    .order_by(AuthSession.id)  # Keeps the renewals of two batches from deadlocking.
)
USERS_STATEMENT = VALID_SESSIONS_STATEMENT.add_columns(User)
IDENTITIES_STATEMENT = VALID_SESSIONS_STATEMENT.add_columns(User.id, User.roles)
LOCKED_IDENTITIES_STATEMENT = IDENTITIES_STATEMENT.with_for_update(
    of=AuthSession, read=True, key_share=True
)


class Identity(NamedTuple):
    """The columns of a User that an access check needs."""

    id: UUID
    roles: list[str]


def create_session(user: User) -> AuthSession:
    return insert_row(AuthSession(user=user, expires_at=get_now() + _get_lifetime()))


def issue_token(user: User) -> str:
    return sign_token(TokenClaims(user.id, create_session(user).id))


def load_user(session_id: UUID) -> User:
    """Return the user of a valid session and renew it, or raise UnauthorizedError."""
    rows = _fetch_and_renew_sessions(USERS_STATEMENT, [session_id])
    if not rows:
        raise _build_session_error()
    return rows[0].User


def load_identities(session_ids: list[UUID], *, lock: bool = False) -> dict[UUID, Identity]:
    """Renew the valid sessions, and omit the others. With `lock`, revoking them has to wait."""
    statement = LOCKED_IDENTITIES_STATEMENT if lock else IDENTITIES_STATEMENT
    rows = _fetch_and_renew_sessions(statement, session_ids)
    return {session_id: Identity(user_id, roles) for session_id, _, user_id, roles in rows}


session_batcher = Batcher(load_identities, window_seconds=0.01)


def load_identity_in_batch(session_id: UUID) -> Identity:
    """Like load_user, but concurrent requests share one query."""
    identities = session_batcher.submit_item(current_app, session_id)
    if session_id not in identities:
        raise _build_session_error()
    return identities[session_id]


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


def _fetch_and_renew_sessions(statement: Executable, session_ids: list[UUID]) -> Sequence[Any]:
    now = get_now()
    rows = db.session.execute(statement, {"session_ids": session_ids, "now": now}).all()
    expires_at = now + _get_lifetime()
    for row in rows:
        if expires_at - row.expires_at >= RENEWAL_INTERVAL:
            renewal = update(AuthSession).filter_by(id=row.session_id)
            db.session.execute(renewal.values(expires_at=expires_at))
    return rows


def _build_session_error() -> UnauthorizedError:
    return UnauthorizedError("unauthorized", "The session has expired or was revoked")


def _get_lifetime() -> timedelta:
    return timedelta(days=get_settings().session_lifetime_days)
