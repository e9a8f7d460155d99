from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import requests
from sqlalchemy import delete, text

from dev.factories.accounts import create_user
from dev.processes import (
    build_server_command,
    find_free_port,
    run_process,
    wait_for_server,
    wait_until,
)
from tests.helpers.sockets import RecordingSocket
from zammour.accounts.models import AuthSession
from zammour.accounts.service import lock_user
from zammour.accounts.sessions import issue_token
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import get_redis
from zammour.dispatch.silence import UPTIME_START_KEY
from zammour.health import socket_monitor

BLOCKED_LOCK_COUNT = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def revoke_sessions_without_message():
    db.session.execute(delete(AuthSession))
    db.session.commit()


def wait_for_disconnection(socket):
    return wait_until(lambda: not socket.client.connected)


def test_socket_is_disconnected_when_revocation_message_is_lost(connect_socket):
    socket = connect_socket(issue_token(create_user()))

    revoke_sessions_without_message()

    assert wait_for_disconnection(socket)


def test_running_server_records_expiring_heartbeat(connect_socket):
    connect_socket(issue_token(create_user()))

    assert wait_until(lambda: get_redis().ttl(UPTIME_START_KEY) > 0)


def test_sockets_are_closed_after_gap_in_event_subscription(connect_socket):
    # This disconnection shows that the monitor has seen the first subscription.
    revoked_socket = connect_socket(issue_token(create_user()))
    revoke_sessions_without_message()
    wait_for_disconnection(revoked_socket)
    socket = connect_socket(issue_token(create_user()))

    get_redis().client_kill_filter(_type="pubsub")

    assert wait_for_disconnection(socket)


def test_shutdown_finishes_request_and_does_not_wait_for_open_socket(environment):
    user, port = create_user(), find_free_port()
    token = issue_token(user)
    db.session.commit()
    command = [*build_server_command(port), "--graceful-timeout=90"]
    with run_process(command, environment) as server, ThreadPoolExecutor() as executor:
        url = wait_for_server(port)
        socket = RecordingSocket(url, token)
        lock_user(user.id)
        options = {"json": {"name": "Maya"}, "headers": {"Authorization": f"Bearer {token}"}}
        response = executor.submit(requests.patch, f"{url}/me", **options)
        wait_until(lambda: db.session.scalar(BLOCKED_LOCK_COUNT))

        server.terminate()
        wait_for_disconnection(socket)
        db.session.commit()

        assert response.result().status_code == 200
        assert server.wait(timeout=60) == 0


def test_transport_is_closed_if_anonymous_at_two_checks(app, monkeypatch):
    socketio = Mock()
    socketio.server.manager.get_participants.return_value = [("socket-1", "signed-in")]
    socketio.server.eio.sockets = dict.fromkeys(["signed-in", "anonymous"])
    monkeypatch.setattr(socket_monitor, "socketio", socketio)
    monitor = socket_monitor.SocketMonitor(app)
    monitor.close_anonymous_transports()
    socketio.server.eio.sockets["just-opened"] = None

    monitor.close_anonymous_transports()

    disconnect = socketio.server.eio.disconnect
    socketio.start_background_task.assert_called_once_with(disconnect, "anonymous")
