from contextlib import closing

from websocket import create_connection


def test_socket_handshake_declines_compression(server_url):
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    headers = {"Sec-WebSocket-Extensions": "permessage-deflate"}

    with closing(create_connection(url, header=headers)) as connection:
        assert "sec-websocket-extensions" not in connection.getheaders()
