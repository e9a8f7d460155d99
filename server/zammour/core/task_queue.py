"""Celery set-up. A task runs in an application context and owns one transaction."""

from collections.abc import Callable
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask, current_app

from zammour.core.database import db
from zammour.core.transactions import run_after_commit

beat_schedule: dict[str, dict[str, Any]] = {}


def register_periodic_task(interval_seconds: int) -> Callable[[Callable[[], None]], Task]:
    """Declare an idempotent task that the scheduler enqueues every `interval_seconds`."""

    def decorate(function: Callable[[], None]) -> Task:
        task_name = f"{function.__module__}.{function.__name__}"
        beat_schedule[task_name] = {
            "task": task_name,
            "schedule": interval_seconds,
            # Runs that accumulate while no worker is alive are discarded.
            "options": {"expires": interval_seconds * 2},
        }
        return shared_task(name=task_name)(function)

    return decorate


def enqueue_task(task: Task, *arguments: Any, countdown_seconds: float | None = None) -> None:
    """Enqueue `task` after the commit, so that the worker finds the rows that it needs."""
    bound_task = current_app.extensions["celery"].tasks[task.name]
    run_after_commit(lambda: bound_task.apply_async(arguments, countdown=countdown_seconds))


def create_celery(app: Flask, redis_url: str) -> Celery:
    class TransactionalTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                db.session.commit()

    celery = Celery(app.name, broker=redis_url, task_cls=TransactionalTask)
    celery.conf.update(
        beat_schedule=beat_schedule,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
    )
    celery.set_default()
    return celery
