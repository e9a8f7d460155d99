"""Loads what each driver is doing, from the cache or else from PostgreSQL."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from zammour.accounts.models import User
from zammour.core.auth.access import Role
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder
from zammour.dispatch.assignment_cache import Assignment, cache_assignments, read_cached_assignments
from zammour.dispatch.models import OPEN_OFFER_STATES, Offer, OfferState
from zammour.drivers.models import DriverProfile
from zammour.rides.models import Ride, RideState

IS_OPEN_OFFER_OF_DRIVER = (Offer.driver_id == DriverProfile.user_id) & Offer.state.in_(
    OPEN_OFFER_STATES
)

# One statement, so that an offer and its job come from the same snapshot.
DRIVER_JOBS_STATEMENT = (
    select(DriverProfile.user_id, Offer, Ride, DeliveryOrder)
    .join(DriverProfile.user)
    .outerjoin(Offer, IS_OPEN_OFFER_OF_DRIVER)
    .outerjoin(Ride, Ride.id == Offer.ride_id)
    .outerjoin(DeliveryOrder, DeliveryOrder.id == Offer.delivery_id)
    .where(User.id.in_(bindparam("user_ids")), User.roles.contains([Role.DRIVER]))
)


class DriverJob(NamedTuple):
    """A driver's open offer, with its ride or its order. All are None for an idle driver."""

    offer: Offer | None
    ride: Ride | None
    order: DeliveryOrder | None


def fetch_driver_jobs(user_ids: Sequence[UUID]) -> dict[UUID, DriverJob]:
    """Omit the users who are not drivers."""
    rows = db.session.execute(DRIVER_JOBS_STATEMENT, {"user_ids": user_ids})
    return {driver_id: DriverJob(offer, ride, order) for driver_id, offer, ride, order in rows}


def load_assignments(user_ids: Sequence[UUID]) -> dict[UUID, Assignment]:
    """Omit the users who are not drivers."""
    assignments = read_cached_assignments(user_ids)
    uncached_ids = [user_id for user_id in user_ids if user_id not in assignments]
    if uncached_ids:
        fetched_assignments = {
            driver_id: _build_assignment(job)
            for driver_id, job in fetch_driver_jobs(uncached_ids).items()
        }
        cache_assignments(fetched_assignments)
        assignments.update(fetched_assignments)
    return assignments


def _build_assignment(job: DriverJob) -> Assignment:
    offer, ride, order = job
    if offer and offer.state == OfferState.PENDING:
        return Assignment(has_pending_offer=True)
    if ride:
        return Assignment(
            ride_id=str(ride.id),
            is_metered=ride.state == RideState.IN_PROGRESS,
            watcher_id=str(ride.rider_id),
            tracked_route=ride.tracked_route,
        )
    if order:
        return Assignment(
            delivery_id=str(order.id),
            watcher_id=str(order.owner_id),
            tracked_route=order.tracked_route,
        )
    return Assignment()
