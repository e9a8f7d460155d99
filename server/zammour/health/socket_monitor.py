"""Watches one server process's sockets, because Redis can lose events and revocations."""

import logging
import time
from collections.abc import Callable
from itertools import count

from flask import Flask
from gevent.pool import Pool
from sqlalchemy import func, select

from zammour.accounts.models import SocketConnection
from zammour.core.http.error_handlers import OUTAGE_ERRORS, log_outage
from zammour.core.realtime.event_queue import find_subscription_address
from zammour.core.realtime.events import socketio
from zammour.core.storage.database import db
from zammour.dispatch.silence import record_api_heartbeat

CHECK_INTERVAL_SECONDS = 5
SIGN_IN_TIMEOUT_SECONDS = 30
# Concurrent disconnections share one transaction. Closing at most 100 at once lets HTTP requests
# run between those transactions.
CONCURRENT_CLOSE_COUNT = 100

logger = logging.getLogger(__name__)


class SocketMonitor:
    def __init__(self, app: Flask) -> None:
        self._app = app
        self._subscription_address: str | None = None
        self._anonymous_transport_ids: set[str] = set()

    def run(self, is_serving: Callable[[], bool]) -> None:
        """Never returns. At shutdown it closes the sockets, which gunicorn would wait for."""
        for elapsed_seconds in count(1):
            time.sleep(1)
            try:
                if not is_serving():
                    _close_transports()
                elif elapsed_seconds % CHECK_INTERVAL_SECONDS == 0:
                    self._check_sockets()
                if elapsed_seconds % SIGN_IN_TIMEOUT_SECONDS == 0:
                    self.close_anonymous_transports()
            except OUTAGE_ERRORS as error:
                log_outage(error)
            except Exception:
                logger.exception("Socket check failed")

    def close_anonymous_transports(self) -> None:
        """Close the transports that had no signed-in socket at this call and the previous one."""
        signed_in_ids = set(_get_transport_ids_by_socket_id().values())
        anonymous_ids = socketio.server.eio.sockets.keys() - signed_in_ids
        for transport_id in anonymous_ids & self._anonymous_transport_ids:
            # disconnect blocks until its close packet is written, which the client can delay.
            socketio.start_background_task(socketio.server.eio.disconnect, transport_id)
        self._anonymous_transport_ids = anonymous_ids

    def _check_sockets(self) -> None:
        with self._app.app_context():
            _disconnect_revoked_sockets()
            address = find_subscription_address()
            record_api_heartbeat()  # PostgreSQL and Redis have both just answered.
        if address:
            # A new address means that Redis reconnected, and events published meanwhile were lost.
            if self._subscription_address not in (None, address):
                _close_transports()
            self._subscription_address = address


def _disconnect_revoked_sockets() -> None:
    """Disconnect this process's sockets whose SocketConnection row has been deleted."""
    # One text parameter is far cheaper to bind than an array of thousands.
    socket_ids = func.string_to_array(",".join(_get_transport_ids_by_socket_id()), ",")
    statement = select(func.unnest(socket_ids)).except_(select(SocketConnection.socket_id))
    revoked_socket_ids = db.session.scalars(statement).all()
    db.session.commit()  # The disconnect handler takes a connection of its own.
    for socket_id in revoked_socket_ids:
        socketio.server.disconnect(socket_id, ignore_queue=True)


def _close_transports() -> None:
    """Make every client reconnect with backoff, and then refetch its state."""
    transport_ids = _get_transport_ids_by_socket_id().values()
    Pool(CONCURRENT_CLOSE_COUNT).map(socketio.server.eio.disconnect, transport_ids)


def _get_transport_ids_by_socket_id() -> dict[str, str]:
    return dict(socketio.server.manager.get_participants("/", None))
