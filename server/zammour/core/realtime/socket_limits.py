"""Closes a WebSocket that sends too much, whether or not it has signed in."""

import time
from collections.abc import Iterable
from contextlib import suppress
from socket import SHUT_RDWR, socket
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from zammour.core.realtime.events import socketio
from zammour.core.realtime.handshake_throttle import SOCKET_PATH

# simple-websocket takes the connection from this key of the WSGI environment.
SOCKET_KEY = "gunicorn.socket"
WINDOW_SECONDS = 60
# The byte limit is the message limit times this. One fix takes about 130 bytes, and 100 take 12 KB.
MEAN_MESSAGE_BYTES = 4096
# A read of this size holds more than the single fix that a phone normally sends.
MIN_BURST_BYTES = 256


class LimitedSocket:
    """A TCP socket that shuts down once the messages or bytes of one minute exceed their limit."""

    def __init__(self, tcp_socket: socket, messages_per_minute: int) -> None:
        self.is_closed = False
        self._is_in_burst = False
        self._tcp_socket = tcp_socket
        self._messages_per_minute = messages_per_minute
        self._start_window()

    def __getattr__(self, name: str) -> Any:
        return getattr(self._tcp_socket, name)

    def recv(self, max_byte_count: int) -> bytes:
        self.yield_during_burst()
        data = self._tcp_socket.recv(max_byte_count)
        self._is_in_burst = len(data) >= MIN_BURST_BYTES
        self.record_usage(byte_count=len(data))
        return b"" if self.is_closed else data

    def yield_during_burst(self) -> None:
        """gevent yields only when no data is waiting, so a fast sender would block the loop."""
        if self._is_in_burst:
            time.sleep(0)

    def record_usage(self, *, message_count: int = 0, byte_count: int = 0) -> None:
        if time.monotonic() >= self._window_end_time:
            self._start_window()
        self._remaining_messages -= message_count
        self._remaining_bytes -= byte_count
        if self._remaining_messages < 0 or self._remaining_bytes < 0:
            self.is_closed = True
            with suppress(OSError):  # The connection has already ended.
                self._tcp_socket.shutdown(SHUT_RDWR)

    def _start_window(self) -> None:
        self._window_end_time = time.monotonic() + WINDOW_SECONDS
        self._remaining_messages = self._messages_per_minute
        self._remaining_bytes = self._messages_per_minute * MEAN_MESSAGE_BYTES


class SocketLimiter:
    """WSGI middleware that gives each WebSocket a LimitedSocket, and counts its messages."""

    def __init__(self, wsgi_app: WSGIApplication, messages_per_minute: int) -> None:
        self._wsgi_app = wsgi_app
        self._messages_per_minute = messages_per_minute
        # Engine.IO's handler also gets the messages that never reach an event handler: unknown
        # events, and everything that is sent before sign-in.
        self._dispatch_message = socketio.server.eio.handlers["message"]
        socketio.server.eio.on("message", self._handle_message)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["PATH_INFO"].startswith(SOCKET_PATH):
            environ[SOCKET_KEY] = LimitedSocket(environ[SOCKET_KEY], self._messages_per_minute)
        return self._wsgi_app(environ, start_response)

    def _handle_message(self, transport_id: str, data: str | bytes) -> None:
        environ = socketio.server.environ.get(transport_id)
        if environ is None:  # The transport closed while this message was buffered.
            return
        limited_socket = environ[SOCKET_KEY]
        limited_socket.record_usage(message_count=1)
        if not limited_socket.is_closed:
            self._dispatch_message(transport_id, data)
        limited_socket.yield_during_burst()
