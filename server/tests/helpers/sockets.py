from collections import defaultdict

import socketio

from dev.processes import wait_until


class RecordingSocket:
    """A Socket.IO client that keeps the payloads that it receives, by event name."""

    def __init__(self, server_url, token):
        self.payloads = defaultdict(list)
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda event_name, payload: self.payloads[event_name].append(payload))
        self.client.connect(
            server_url, auth={"token": token}, transports=["websocket"], wait_timeout=20
        )

    def wait_for_event(self, event_name):
        """Remove and return the oldest payload of `event_name`."""
        return wait_until(lambda: self.payloads[event_name], timeout_seconds=20).pop(0)
