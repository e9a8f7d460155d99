"""Socket authentication. The client sends its session token as `auth.token`.

Thousands of sockets can drop and reconnect at once, so both steps are batched.
"""

from contextlib import suppress
from functools import partial
from typing import Any, TypedDict
from uuid import UUID

from flask import Flask
from flask_socketio import ConnectionRefusedError
from sqlalchemy import delete, func, insert, select

from zammour.accounts.models import AuthSession, SocketConnection, User
from zammour.accounts.sessions import describe_session_end, load_users
from zammour.core.auth.access import Role
from zammour.core.auth.tokens import TokenClaims, decode_claims
from zammour.core.http.error_handlers import OUTAGE_ERRORS
from zammour.core.realtime.events import get_user_room, socketio
from zammour.core.runtime.config import get_settings
from zammour.core.storage.batching import Batcher
from zammour.core.storage.database import db
from zammour.core.storage.transactions import run_after_commit


class SocketSession(TypedDict):
    claims: TokenClaims
    roles: list[str]


def register_connection_handlers(app: Flask) -> None:
    socketio.server.on("connect", partial(_handle_connect, app))
    socketio.server.on("disconnect", partial(_handle_disconnect, app))


def get_socket_claims(socket_id: str) -> TokenClaims:
    return socketio.server.get_session(socket_id)["claims"]


def has_socket_role(app: Flask, socket_id: str, role: Role) -> bool:
    """Check the roles at the handshake, and reload them in case `role` was granted since."""
    session = socketio.server.get_session(socket_id)
    if role not in session["roles"]:
        with app.app_context():
            session["roles"] = db.session.get_one(User, session["claims"].user_id).roles
    return role in session["roles"]


def _handle_connect(app: Flask, socket_id: str, _environ: Any, auth: Any = None) -> None:
    """Only ConnectionRefusedError makes python-socketio send `connect_error` to the client."""
    try:
        session = connection_batcher.submit_item(app, (socket_id, auth)).get(socket_id)
        if session is None:
            raise ConnectionRefusedError("unauthorized", _describe_rejection(app, auth))
    except OUTAGE_ERRORS as error:
        raise ConnectionRefusedError("service_unavailable") from error
    # python-socketio puts each socket in a room of its own, which no event uses, and iterates over
    # all rooms at each disconnection.
    socketio.server.leave_room(socket_id, socket_id)
    socketio.server.enter_room(socket_id, get_user_room(session["claims"].user_id))
    with suppress(KeyError):  # The transport has closed, and the disconnect handler runs next.
        socketio.server.save_session(socket_id, session)


def _describe_rejection(app: Flask, auth: Any) -> dict[str, str]:
    with app.app_context():
        claims = _decode_auth(auth)
        return describe_session_end(claims.user_id) if claims else {}


def _decode_auth(auth: Any) -> TokenClaims | None:
    return decode_claims(auth.get("token", "")) if isinstance(auth, dict) else None


def _handle_disconnect(app: Flask, socket_id: str, _reason: str) -> None:
    # An exception would keep the socket in memory. Retention deletes a row that stays behind.
    with suppress(*OUTAGE_ERRORS):
        disconnection_batcher.submit_item(app, socket_id)


def _insert_connections(handshakes: list[tuple[str, Any]]) -> dict[str, SocketSession]:
    """Record the sockets that have a valid session, and return their state by socket ID."""
    session_ids = {}
    for socket_id, auth in handshakes:
        if claims := _decode_auth(auth):
            session_ids[socket_id] = claims.session_id
    users = load_users(session_ids.values(), lock=True)

    rows, socket_sessions = [], {}
    for socket_id, session_id in session_ids.items():
        if user := users.get(session_id):
            rows.append({"socket_id": socket_id, "session_id": session_id})
            socket_sessions[socket_id] = SocketSession(
                claims=TokenClaims(user.id, session_id), roles=user.roles
            )
    if rows:
        db.session.execute(insert(SocketConnection), rows)
        _disconnect_excess_sockets([user.id for user in users.values()])
    return socket_sessions


def _disconnect_excess_sockets(user_ids: list[UUID]) -> None:
    """Keep the newest `sockets_per_user` sockets of each user.

    Rejecting the newest instead would let dead connections block a phone that reconnects.
    """
    recency = func.row_number().over(
        partition_by=AuthSession.user_id, order_by=SocketConnection.created_at.desc()
    )
    connections = (
        select(SocketConnection.id, recency.label("recency"))
        .join(AuthSession)
        .where(AuthSession.user_id.in_(user_ids))
        .subquery()
    )
    is_excess = connections.c.recency > get_settings().sockets_per_user
    statement = delete(SocketConnection).where(SocketConnection.id == connections.c.id, is_excess)
    for socket_id in db.session.scalars(statement.returning(SocketConnection.socket_id)):
        # Each disconnection waits for its own batch, which must not delay these handshakes. It has
        # no effect on a socket whose handshake is unfinished, and SocketMonitor disconnects those.
        disconnect = partial(socketio.server.disconnect, socket_id)
        run_after_commit(partial(socketio.start_background_task, disconnect))


def _delete_connections(socket_ids: list[str]) -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id.in_(socket_ids)))


connection_batcher = Batcher(_insert_connections, window_seconds=0.05)
disconnection_batcher = Batcher(_delete_connections, window_seconds=0.01)
