from contextlib import closing
from functools import partial

import pytest
from websocket import create_connection
from werkzeug import Client, Response

from tests.helpers.concurrency import run_concurrently
from zammour.core.realtime import handshake_throttle


def test_socket_handshake_declines_compression(server_url):
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    headers = {"Sec-WebSocket-Extensions": "permessage-deflate"}

    with closing(create_connection(url, header=headers)) as connection:
        assert "sec-websocket-extensions" not in connection.getheaders()


@pytest.mark.parametrize(
    ("path", "expected_statuses"), [("/socket.io/", [200, 503]), ("/me", [200, 200])]
)
def test_only_upgrade_is_rejected_after_queue_timeout(path, expected_statuses, monkeypatch):
    monkeypatch.setattr(handshake_throttle, "UPGRADE_INTERVAL_SECONDS", 1)
    monkeypatch.setattr(handshake_throttle, "QUEUE_TIMEOUT_SECONDS", 0.01)
    client = Client(handshake_throttle.HandshakeThrottle(Response()))

    responses = run_concurrently([partial(client.get, path)] * 2)

    assert sorted(response.status_code for response in responses) == expected_statuses
