"""The deadlines of all open jobs, and the jobs whose driver is silent."""

from collections.abc import Sequence
from operator import attrgetter

from celery import shared_task
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import defer, joinedload

from zammour.accounts.models import User
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows
from zammour.deliveries import queries as delivery_queries
from zammour.deliveries.deadlines import apply_order_deadlines
from zammour.deliveries.models import DeliveryOrder
from zammour.jobs.handlers import Job
from zammour.rides import queries as ride_queries
from zammour.rides.deadlines import apply_ride_deadlines
from zammour.rides.models import Ride


@shared_task
def apply_job_deadlines() -> None:
    refresh_open_jobs()


def apply_user_deadlines(user: User) -> None:
    """Apply the deadlines of the open jobs whose rider, store owner or driver is `user`."""
    apply_ride_deadlines(_fetch_open_rows(Ride, ride_queries.build_participant_condition(user)))
    apply_order_deadlines(
        _fetch_open_rows(DeliveryOrder, delivery_queries.build_participant_condition(user))
    )


def list_silent_jobs() -> list[Job]:
    """Return the open jobs whose driver is silent, longest silence first."""
    silent_jobs = [job for job in refresh_open_jobs() if job.driver_silent_since]
    return sorted(silent_jobs, key=attrgetter("driver_silent_since"))


def list_flagged_jobs() -> list[Job]:
    """Return the silent jobs that have started and reached the timeout, so need a person."""
    return [job for job in list_silent_jobs() if job.is_flagged]


def count_flagged_jobs() -> int:
    """Count the stored flags. Unlike the lists, this is cheap enough for every page."""
    models = (Ride, DeliveryOrder)
    return sum(count_rows(model, model.is_flagged & model.ended_at.is_(None)) for model in models)


def refresh_open_jobs() -> list[Job]:
    """Apply the deadlines of every open job, and return the jobs that remain open."""
    rides = _fetch_open_rows(Ride)
    apply_ride_deadlines(rides)
    orders = _fetch_open_rows(DeliveryOrder)
    apply_order_deadlines(orders)
    jobs: list[Job] = [*rides, *orders]
    return [job for job in jobs if job.ended_at is None]


def _fetch_open_rows[JobT: (Ride, DeliveryOrder)](
    model: type[JobT], *conditions: ColumnElement[bool]
) -> Sequence[JobT]:
    statement = (
        select(model)
        .where(model.ended_at.is_(None), *conditions)
        .options(joinedload(model.driver), *map(defer, (model.trip, model.approach, model.reroute)))
    )
    return db.session.scalars(statement).all()
