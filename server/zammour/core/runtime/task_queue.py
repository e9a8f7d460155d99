"""Celery set-up. A task runs in an application context and owns one transaction."""

from collections.abc import Iterable
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app, g

from zammour.core.http.request_logging import get_request_id
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import REDIS_TIMEOUT_OPTIONS
from zammour.core.storage.transactions import run_after_commit

BROKER_OPTIONS = {
    **REDIS_TIMEOUT_OPTIONS,
    # Publishing fails at once while Redis is down. The worker's consumer keeps retrying.
    "max_retries": 0,
    # With ack emulation, a worker that holds a countdown task crashes when Redis goes down. Without
    # it, a killed worker loses its countdown tasks, and the periodic tasks apply those deadlines.
    "ack_emulation": False,
}


def enqueue_task(task: Task, *arguments: Any, countdown_seconds: float | None = None) -> None:
    """Enqueue `task` after the commit, so that the worker finds the rows that it needs."""
    bound_task = current_app.extensions["celery"].tasks[task.name]
    options = {
        "countdown": countdown_seconds,
        "headers": {"request_id": get_request_id()},
        "argsrepr": "[redacted]",  # What Celery logs in place of the arguments.
    }
    run_after_commit(lambda: bound_task.apply_async(arguments, **options))


def create_celery(app: Flask, redis_url: str, tasks: Iterable[tuple[Task, int | None]]) -> Celery:
    class TransactionalTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                g.request_id = (self.request.headers or {}).get("request_id") or self.request.id
                self.run(*args, **kwargs)
                db.session.commit()

    celery = Celery(app.name, broker=redis_url, task_cls=TransactionalTask)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options=BROKER_OPTIONS,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_hijack_root_logger=False,
    )
    celery.set_default()
    celery.conf.beat_schedule = {
        task.name: {
            "task": task.name,
            "schedule": interval_seconds,
            # Discards the runs that accumulate in the queue while no worker is running.
            "options": {"expires": interval_seconds * 2},
        }
        for task, interval_seconds in tasks
        if interval_seconds
    }
    return celery
