"""The rides and orders that a ticket can refer to."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import defer, joinedload

from zammour.accounts.models import User
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder
from zammour.deliveries.queries import get_delivery
from zammour.jobs.handlers import JOB_HANDLERS, Job
from zammour.jobs.summaries import JobSummary
from zammour.rides.models import ASSIGNED_RIDE_STATES, Ride
from zammour.rides.queries import build_participant_condition, get_ride

RECENT_JOB_COUNT = 20


def summarize_job(job: Job, viewer_id: UUID) -> JobSummary:
    return JOB_HANDLERS[job.JOB_TYPE].summarize_job(job, viewer_id)


def resolve_job(user: User, ride_id: UUID | None, delivery_id: UUID | None) -> Job | None:
    """Return the user's job with the given ID, by default the active one. Raise NotFoundError."""
    if ride_id:
        return get_ride(ride_id, user)
    if delivery_id:
        return get_delivery(delivery_id, user)
    return find_active_job(user)


def find_active_job(user: User) -> Job | None:
    """Return the accepted job that `user` drives or rides, including a ride that they have left."""
    rides = select(Ride).where(
        build_participant_condition(user),
        Ride.ended_at.is_(None),
        Ride.state.in_(ASSIGNED_RIDE_STATES),
    )
    orders = select(DeliveryOrder).filter_by(driver_id=user.id, ended_at=None)
    return db.session.scalar(rides.order_by(Ride.created_at.desc())) or db.session.scalar(orders)


def list_recent_jobs(user: User) -> list[JobSummary]:
    """Return the user's newest rides and orders, in any role."""
    is_accepted = Ride.assigned_at.is_not(None)
    # One query for each role, so that each reads one index in its order.
    conditions = (
        (Ride, is_accepted & (Ride.rider_id == user.id)),
        (Ride, is_accepted & (Ride.driver_id == user.id)),
        (DeliveryOrder, DeliveryOrder.owner_id == user.id),
        (DeliveryOrder, DeliveryOrder.driver_id == user.id),
    )
    jobs: set[Job] = set()
    for model, condition in conditions:
        statement = (
            select(model)
            .where(condition)
            .options(joinedload(model.driver), defer(model.trip))
            .order_by(model.created_at.desc())
            .limit(RECENT_JOB_COUNT)
        )
        jobs.update(db.session.scalars(statement))
    newest_jobs = sorted(jobs, key=lambda job: job.created_at, reverse=True)[:RECENT_JOB_COUNT]
    return [summarize_job(job, user.id) for job in newest_jobs]
