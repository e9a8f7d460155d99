from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from zammour.accounts.models import User
from zammour.core.auth.access import Role
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder
from zammour.dispatch.models import OPEN_OFFER_STATES, Offer
from zammour.drivers.models import DriverProfile
from zammour.jobs.handlers import Job
from zammour.rides.models import Ride


class OpenJob(NamedTuple):
    """A pending or accepted offer, with the job that it refers to."""

    offer: Offer
    job: Job


def fetch_open_jobs(user_ids: Sequence[UUID]) -> dict[UUID, OpenJob | None]:
    """Map each driver in `user_ids` to a job, or to None if idle. Other users are omitted."""
    is_open_offer = (Offer.driver_id == DriverProfile.user_id) & Offer.state.in_(OPEN_OFFER_STATES)
    # Read the offer and its job in one statement. Between two statements the job could end, which
    # would pair an open offer with a job that has no approach route.
    statement = (
        select(DriverProfile.user_id, Offer, Ride, DeliveryOrder)
        .join(DriverProfile.user)
        .outerjoin(Offer, is_open_offer)
        .outerjoin(Ride, Ride.id == Offer.ride_id)
        .outerjoin(DeliveryOrder, DeliveryOrder.id == Offer.delivery_id)
        .where(User.id.in_(user_ids), User.roles.contains([Role.DRIVER]))
    )
    return {
        driver_id: OpenJob(offer, ride or order) if offer else None
        for driver_id, offer, ride, order in db.session.execute(statement)
    }
