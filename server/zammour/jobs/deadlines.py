"""The deadlines of all open jobs, and the jobs whose driver is silent."""

from operator import attrgetter

from celery import shared_task

from zammour.accounts.models import User
from zammour.deliveries import queries as delivery_queries
from zammour.deliveries.deadlines import apply_due_order_deadlines
from zammour.deliveries.models import DeliveryOrder
from zammour.dispatch.deadlines import fetch_open_rows
from zammour.jobs.handlers import Job
from zammour.rides import queries as ride_queries
from zammour.rides.deadlines import apply_due_ride_deadlines
from zammour.rides.models import Ride


@shared_task
def apply_job_deadlines() -> None:
    apply_due_deadlines()


def apply_due_deadlines() -> None:
    apply_due_ride_deadlines()
    apply_due_order_deadlines()


def apply_user_deadlines(user: User) -> None:
    """Apply the deadlines of the open jobs whose rider, store owner or driver is `user`."""
    apply_due_ride_deadlines(ride_queries.build_participant_condition(user))
    apply_due_order_deadlines(delivery_queries.build_participant_condition(user))


def list_silent_jobs() -> list[Job]:
    """Return the open jobs whose driver has been reported as silent, longest silence first."""
    jobs: list[Job] = [
        *fetch_open_rows(Ride, Ride.driver_silent_since.is_not(None)),
        *fetch_open_rows(DeliveryOrder, DeliveryOrder.driver_silent_since.is_not(None)),
    ]
    return sorted(jobs, key=attrgetter("driver_silent_since"))


def list_flagged_jobs() -> list[Job]:
    """Return the silent jobs that have started and reached the timeout, so need a person."""
    return [job for job in list_silent_jobs() if job.is_flagged]
