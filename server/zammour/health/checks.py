"""Checks of the worker and the data directory, whose failures most requests do not reveal."""

from datetime import datetime, timedelta
from tempfile import TemporaryFile
from typing import Any

from celery import shared_task

from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.redis_client import get_redis

HEARTBEAT_KEY = "worker:heartbeat"
HEARTBEAT_TIMEOUT = timedelta(minutes=1)


@shared_task
def record_worker_heartbeat() -> None:
    """This periodic task runs only while both the scheduler and a worker are running."""
    get_redis().set(HEARTBEAT_KEY, get_now().isoformat())


def find_worker_heartbeat() -> datetime | None:
    heartbeat: Any = get_redis().get(HEARTBEAT_KEY)
    return datetime.fromisoformat(heartbeat) if heartbeat else None


def is_worker_silent() -> bool:
    heartbeat_at = find_worker_heartbeat()
    return heartbeat_at is None or get_now() - heartbeat_at > HEARTBEAT_TIMEOUT


def is_data_directory_writable() -> bool:
    """Write a byte, because a permission check would miss a full disk."""
    try:
        with TemporaryFile(dir=get_settings().data_directory, buffering=0) as file:
            file.write(b"0")
    except OSError:
        return False
    return True
