"""Sessions. A request is valid only while its AuthSession row exists."""

from collections.abc import Collection
from datetime import timedelta
from functools import partial
from uuid import UUID

from flask import current_app
from sqlalchemy import ColumnElement, delete, select, update

from zammour.accounts.models import AuthSession, SocketConnection, User
from zammour.core.auth.account_locks import LockMode, lock_account
from zammour.core.auth.tokens import TokenClaims, get_token_claims, sign_token
from zammour.core.errors import UnauthorizedError
from zammour.core.realtime.events import socketio
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row, run_after_commit

RENEWAL_INTERVAL = timedelta(days=1)


def create_session(user: User) -> AuthSession:
    return insert_row(AuthSession(user=user, expires_at=get_now() + _get_lifetime()))


def issue_token(user: User) -> str:
    return sign_token(TokenClaims(user.id, create_session(user).id))


def load_user(session_id: UUID, user_id: UUID | None = None) -> User:
    """Return the user of a valid session and renew it, or raise UnauthorizedError.

    A revoked session has no row, so the error's details need the `user_id` that its token names.
    """
    user = load_users([session_id]).get(session_id)
    if user is None:
        details = describe_session_end(user_id) if user_id else {}
        raise UnauthorizedError("unauthorized", "The session has expired or was revoked", details)
    return user


def lock_current_account() -> User:
    """Take the caller's exclusive account lock, and check that their session is still valid."""
    user_id, session_id = get_token_claims()
    lock_account(user_id, LockMode.EXCLUSIVE)
    return load_user(session_id, user_id)


def describe_session_end(user_id: UUID) -> dict[str, str]:
    """Return the error details for a correctly signed token of `user_id` that has no session."""
    user = db.session.get(User, user_id)
    if user and user.deleted_at:
        return {"reason": "account_deleted"}
    if user and user.suspended_at:
        return {"reason": "account_suspended"}
    return {}


def load_users(session_ids: Collection[UUID], *, lock: bool = False) -> dict[UUID, User]:
    """Renew the valid sessions among `session_ids`, and return their users by session ID.

    With `lock`, a revocation of these sessions waits until this transaction ends.
    """
    now = get_now()
    statement = (
        select(AuthSession.id, AuthSession.expires_at, User)
        .join(AuthSession.user)
        .where(AuthSession.id.in_(session_ids))
        .where(AuthSession.expires_at > now, User.suspended_at.is_(None))
        # Two transactions that renewed the same sessions in different orders could deadlock.
        .order_by(AuthSession.id)
    )
    if lock:
        statement = statement.with_for_update(of=AuthSession, read=True, key_share=True)

    users = {}
    renewed_expires_at = now + _get_lifetime()
    for session_id, expires_at, user in db.session.execute(statement).all():
        if renewed_expires_at - expires_at >= RENEWAL_INTERVAL:
            renewal = update(AuthSession).filter_by(id=session_id)
            db.session.execute(renewal.values(expires_at=renewed_expires_at))
        users[session_id] = user
    return users


def revoke_session(session_id: UUID) -> None:
    _revoke_sessions(AuthSession.id == session_id)


def revoke_user_sessions(user: User) -> None:
    _revoke_sessions(AuthSession.user_id == user.id)


def revoke_other_sessions(user: User) -> None:
    current_id = get_token_claims().session_id
    _revoke_sessions((AuthSession.user_id == user.id) & (AuthSession.id != current_id))


def _revoke_sessions(condition: ColumnElement[bool]) -> None:
    socket_ids = select(SocketConnection.socket_id).join(AuthSession).where(condition)
    for socket_id in db.session.scalars(socket_ids):
        run_after_commit(partial(socketio.server.disconnect, socket_id))
    deletion = delete(AuthSession).where(condition).returning(AuthSession.user_id)
    for user_id in set(db.session.scalars(deletion)):
        # create_app supplies invalidate_assignment, because accounts cannot import dispatch.
        current_app.extensions["revocation_listener"](user_id)


def _get_lifetime() -> timedelta:
    return timedelta(days=get_settings().session_lifetime_days)
