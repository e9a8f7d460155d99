"""Runs a seeded server and worker on temporary storage, until standard input closes.

Prints `READY <url>` when the server answers. Each Playwright worker starts one.
"""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager

from celery import Celery
from celery.beat import EmbeddedService, Scheduler
from celery.contrib.testing.worker import start_worker

from dev.app import create_dev_app
from dev.environments import create_temporary_environment
from dev.prepare import migrate_and_seed
from dev.processes import build_server_command, find_free_port, run_process, wait_for_server


@contextmanager
def run_worker_threads(celery: Celery) -> Iterator[None]:
    """Run the worker and scheduler in this process, which has already loaded the application."""
    scheduler = EmbeddedService(celery, thread=True, scheduler_cls=Scheduler)
    with start_worker(celery, perform_ping_check=False):
        scheduler.start()
        yield
        scheduler.stop()


def main() -> None:
    port = find_free_port()
    with create_temporary_environment() as environment:
        os.environ.update(environment, PUBLIC_URL=f"http://127.0.0.1:{port}", LOG_LEVEL="ERROR")
        # gunicorn loads the application while this process prepares the database.
        with run_process([*build_server_command(port), "--graceful-timeout=0"]):
            app = create_dev_app()
            migrate_and_seed(app)
            with run_worker_threads(app.extensions["celery"]):
                print(f"READY {wait_for_server(port)}", flush=True)
                sys.stdin.read()


if __name__ == "__main__":
    main()
