from collections import defaultdict

import socketio
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.processes import wait_until


class RecordingSocket:
    """A Socket.IO client that keeps the payloads that it receives, by event name."""

    def __init__(self, server_url, token):
        self.payloads = defaultdict(list)
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda event_name, payload: self.payloads[event_name].append(payload))
        connect_errors = []
        self.client.on("connect_error", connect_errors.append)
        try:
            self.client.connect(
                server_url, auth={"token": token}, transports=["websocket"], wait_timeout=60
            )
        except SocketConnectionError as error:
            error.add_note(f"connect_error payloads: {connect_errors}")
            raise

    def wait_for_event(self, event_name):
        """Remove and return the oldest payload of `event_name`."""
        return wait_until(lambda: self.payloads[event_name]).pop(0)
