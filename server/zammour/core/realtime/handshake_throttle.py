"""WSGI middleware that paces WebSocket upgrades and declines their compression."""

import time
from collections.abc import Iterable
from threading import Lock
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from wsproto.utilities import RemoteProtocolError

SOCKET_PATH = "/socket.io/"
UPGRADE_INTERVAL_SECONDS = 0.001
# Below the app's 10 s timeout, so that no upgrade starts for a client that has disconnected.
QUEUE_TIMEOUT_SECONDS = 8
# Engine.IO lets these escape when it cannot parse a handshake or a packet.
MALFORMED_INPUT_ERRORS = (RemoteProtocolError, ValueError, RecursionError)


class HandshakeThrottle:
    """Admits one upgrade per turn of the event loop, so a busy process admits fewer.

    If thousands of handshakes ran concurrently, each would exceed the app's timeout and be retried.
    """

    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self._wsgi_app = wsgi_app
        self._lock = Lock()

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._wsgi_app(environ, start_response)
        if not self._lock.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
            return _reject_upgrade(start_response, "503 Service Unavailable")
        try:
            time.sleep(UPGRADE_INTERVAL_SECONDS)
        finally:
            self._lock.release()
        # The zlib state of permessage-deflate takes about 100 KB per socket.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        try:
            return self._wsgi_app(environ, start_response)
        except MALFORMED_INPUT_ERRORS:
            return _reject_upgrade(start_response, "400 Bad Request")


def _reject_upgrade(start_response: StartResponse, status: str) -> Iterable[bytes]:
    start_response(status, [("Content-Length", "0")])
    return []
