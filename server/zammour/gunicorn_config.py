"""gunicorn settings, selected with `-c python:zammour.gunicorn_config`."""

from typing import Any

import gevent
from psycogreen.gevent import gevent_wait_callback
from psycopg2 import OperationalError
from psycopg2.extensions import set_wait_callback

# A failed ping and a failed reconnection together stay below the app's 10 s request timeout.
POSTGRES_TIMEOUT_SECONDS = 4

worker_class = "gevent"
worker_connections = 10_000
graceful_timeout = 10
control_socket_disable = True


def post_fork(_server: object, _worker: object) -> None:
    set_wait_callback(_wait_for_postgres)


def post_worker_init(worker: Any) -> None:
    # The master process loads this file, and must not import what gevent has yet to patch.
    from zammour.health.socket_monitor import SocketMonitor

    gevent.spawn(SocketMonitor(worker.wsgi).run, is_serving=lambda: worker.alive)


def _wait_for_postgres(connection: Any) -> None:
    """Make psycopg2 yield to the event loop, and fail when PostgreSQL does not answer."""
    try:
        gevent_wait_callback(connection, timeout=POSTGRES_TIMEOUT_SECONDS)
    except TimeoutError as error:
        message = f"PostgreSQL did not answer within {POSTGRES_TIMEOUT_SECONDS} s"
        raise OperationalError(message) from error
