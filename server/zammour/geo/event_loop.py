import gevent

# Above zero, because sleep(0) may resume without polling the sockets.
PAUSE_SECONDS = 0.0001


def yield_to_event_loop() -> None:
    """Let sockets and other requests run during a long computation."""
    gevent.sleep(PAUSE_SECONDS)
