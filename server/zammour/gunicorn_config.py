"""gunicorn settings, selected with `-c python:zammour.gunicorn_config`."""

from psycogreen.gevent import patch_psycopg

worker_class = "gevent"
worker_connections = 10_000
graceful_timeout = 10
control_socket_disable = True


def post_fork(_server: object, _worker: object) -> None:
    """Make psycopg2 yield to the event loop while it waits for PostgreSQL."""
    patch_psycopg()
