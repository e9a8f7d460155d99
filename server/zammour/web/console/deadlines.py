from zammour.health.checks import is_worker_silent
from zammour.jobs.deadlines import apply_due_deadlines


def apply_missed_deadlines() -> None:
    """Apply the deadlines of all open jobs, unless the worker is applying them."""
    if is_worker_silent():
        apply_due_deadlines()
