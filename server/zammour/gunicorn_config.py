"""gunicorn settings, selected with `-c python:zammour.gunicorn_config`."""

import gc
import resource
from typing import Any

import gevent
from psycogreen.gevent import gevent_wait_callback
from psycopg2 import OperationalError
from psycopg2.extensions import set_wait_callback

# Added to the 5 s `pool_timeout`, this stays below the app's 10 s request timeout.
POSTGRES_TIMEOUT_SECONDS = 4
# With 5,000 sockets, a generation 0 collection takes 0.2 s, and at the default thresholds the
# collector uses an eighth of the CPU time. Sockets create few reference cycles, so it runs rarely.
GC_THRESHOLDS = (500_000, 2, 2)

worker_class = "gevent"
worker_connections = 10_000
graceful_timeout = 10
# A place query of 1,000 Arabic letters takes 6,000 bytes in a URL.
limit_request_line = 8190
control_socket_disable = True


def raise_open_file_limit() -> None:
    """Each connection takes a file descriptor, and the usual soft limit is 1,024."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    limit = max(soft_limit, 2 * worker_connections)
    if hard_limit != resource.RLIM_INFINITY:
        limit = min(limit, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (limit, hard_limit))


def enable_batched_accepts(worker: Any) -> None:
    """Keep gevent's default of accepting up to 100 connections per turn of the event loop.

    A worker lowers that to 1 if its copy of the settings has several workers. When thousands of
    sockets reconnect, HTTP requests would then wait behind them in the listen queue, and time out.
    """
    worker.cfg.set("workers", 1)


def post_fork(_server: object, worker: Any) -> None:
    raise_open_file_limit()
    enable_batched_accepts(worker)
    set_wait_callback(_wait_for_postgres)
    # Each socket has four greenlets, and each would keep a copy of the stack that spawned it.
    gevent.config.track_greenlet_tree = False


def post_worker_init(worker: Any) -> None:
    # The master process loads this file, and must not import what gevent has yet to patch.
    from zammour.health.socket_monitor import SocketMonitor
    from zammour.support.escalation import run_escalation_loop

    gevent.spawn(SocketMonitor(worker.wsgi).run, is_serving=lambda: worker.alive)
    gevent.spawn(run_escalation_loop, worker.wsgi)
    # Modules and the map live as long as the process, so collections need not traverse them.
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)


def _wait_for_postgres(connection: Any) -> None:
    """Make psycopg2 yield to the event loop, and fail when PostgreSQL does not answer."""
    try:
        gevent_wait_callback(connection, timeout=POSTGRES_TIMEOUT_SECONDS)
    except TimeoutError as error:
        message = f"PostgreSQL did not answer within {POSTGRES_TIMEOUT_SECONDS} s"
        raise OperationalError(message) from error
