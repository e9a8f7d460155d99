import socket
from contextlib import closing, suppress
from unittest.mock import Mock

import pytest
import websocket

from dev.factories.accounts import create_user
from dev.processes import wait_until
from zammour.accounts.sessions import issue_token
from zammour.core.realtime import socket_limits

# A Socket.IO connection request for a namespace that does not exist. Each one gets a reply.
PROBE_MESSAGE = "40/missing,"
UNKNOWN_EVENT_MESSAGE = '42["unknown"]'
CONNECTION_ERRORS = (websocket.WebSocketConnectionClosedException, ConnectionError)


@pytest.fixture
def anonymous_connection(server_url):
    url = f"ws{server_url.removeprefix('http')}/socket.io/?EIO=4&transport=websocket"
    with closing(websocket.create_connection(url, timeout=60)) as connection:
        connection.recv()
        yield connection


def send_probe(connection):
    """Return the server's reply, or None if the connection is closed."""
    with suppress(*CONNECTION_ERRORS):
        connection.send(PROBE_MESSAGE)
        return connection.recv() or None
    return None


@pytest.mark.parametrize(("message_count", "expects_reply"), [(120, True), (121, False)])
def test_socket_is_closed_above_120_messages(anonymous_connection, message_count, expects_reply):
    for _ in range(message_count - 1):
        anonymous_connection.send(UNKNOWN_EVENT_MESSAGE)

    assert bool(send_probe(anonymous_connection)) == expects_reply


def test_socket_is_closed_above_byte_limit(anonymous_connection):
    with suppress(*CONNECTION_ERRORS):
        for _ in range(9):
            anonymous_connection.send(f'42["unknown","{"x" * 60_000}"]')

    assert send_probe(anonymous_connection) is None


def test_message_count_restarts_each_minute(monkeypatch):
    clock = Mock(**{"monotonic.return_value": 0})
    monkeypatch.setattr(socket_limits, "time", clock)
    limited_socket = socket_limits.LimitedSocket(Mock(socket.socket), messages_per_minute=120)
    limited_socket.record_usage(message_count=120)

    clock.monotonic.return_value = 60
    limited_socket.record_usage(message_count=120)

    assert not limited_socket.is_closed


@pytest.mark.parametrize(("byte_count", "expects_yield"), [(170, False), (4096, True)])
def test_only_large_read_yields_before_next_read(monkeypatch, byte_count, expects_yield):
    clock = Mock(**{"monotonic.return_value": 0})
    monkeypatch.setattr(socket_limits, "time", clock)
    tcp_socket = Mock(socket.socket, **{"recv.return_value": bytes(byte_count)})
    limited_socket = socket_limits.LimitedSocket(tcp_socket, messages_per_minute=120)

    limited_socket.recv(4096)
    limited_socket.recv(4096)

    assert clock.sleep.called == expects_yield


def test_eleventh_socket_of_user_disconnects_oldest(connect_socket):
    user = create_user()

    oldest_socket, *newer_sockets = [connect_socket(issue_token(user)) for _ in range(11)]

    wait_until(lambda: not oldest_socket.client.connected)
    assert all(newer_socket.client.connected for newer_socket in newer_sockets)
