from celery import shared_task

from zammour.rides.ending import expire_overdue_rides


@shared_task
def expire_ride_requests() -> None:
    """Each request also enqueues this task with a countdown to its deadline."""
    # Waiting for a locked ride could deadlock with a request that needs an offer expired here.
    expire_overdue_rides(skip_locked=True)
