from zammour.core.runtime.task_queue import register_periodic_task
from zammour.rides.ending import expire_overdue_rides


@register_periodic_task(interval_seconds=10)
def expire_ride_requests() -> None:
    """Each request also enqueues this task with a countdown to its deadline."""
    # Waiting for a locked ride could deadlock with a request that needs an offer expired here.
    expire_overdue_rides(skip_locked=True)
