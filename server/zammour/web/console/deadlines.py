from zammour.health.checks import is_worker_silent
from zammour.jobs.deadlines import refresh_open_jobs


def apply_missed_deadlines() -> None:
    """Apply the deadlines of all open jobs, which is slow, unless the worker is applying them."""
    if is_worker_silent():
        refresh_open_jobs()
