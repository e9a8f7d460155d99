from celery import shared_task

from zammour.rides.ending import expire_overdue_rides


@shared_task
def expire_ride_requests() -> None:
    """Expire overdue requests. request_ride enqueues this task for the ride's deadline."""
    # An HTTP request can hold one ride's lock while it waits for an offer that this task has
    # locked. Waiting for that ride would deadlock, so apply_job_deadlines expires it later.
    expire_overdue_rides(skip_locked=True)
