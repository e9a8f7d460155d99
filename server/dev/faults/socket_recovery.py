"""Checks that events and revocation cross between server processes after Redis restarts."""

from collections.abc import Iterator
from dataclasses import replace

import socketio

from dev.faults.client import RetryingClient
from dev.faults.cluster import Cluster
from dev.processes import wait_until
from zammour.core.realtime.events import SocketEvent


def find_socket_failures(cluster: Cluster, client: RetryingClient) -> Iterator[str]:
    """Hold a socket on the first server, and send requests to the second."""
    client = replace(client, servers=[cluster.second_server])
    payloads = []
    socket = socketio.Client(reconnection=False, handle_sigint=False)
    socket.on(SocketEvent.USER_UPDATE, payloads.append)

    def ensure_connection() -> None:
        if not socket.connected:
            options = {"auth": {"token": client.token}, "transports": ["websocket"]}
            socket.connect(cluster.first_server.url, wait_timeout=20, **options)

    def is_event_relayed() -> bool:
        ensure_connection()  # A server closes its sockets after it has missed events.
        # Each attempt sends an event, because Redis drops those that precede the subscription.
        client.send_request("PATCH", "/me", json={"name": "Maya"})
        return bool(payloads)

    ensure_connection()
    cluster.redis.kill()
    cluster.redis.start()
    try:
        wait_until(is_event_relayed)
        client.send_request("POST", "/auth/sign-out")
        wait_until(lambda: not socket.connected)
    except TimeoutError:
        yield f"{'Revocation' if payloads else 'Events'} did not work after Redis restarted"
    finally:
        socket.disconnect()
