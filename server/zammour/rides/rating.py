from collections.abc import Iterable
from uuid import UUID

from zammour.accounts.models import User
from zammour.core.errors import ConflictError
from zammour.dispatch.blocks import block_driver
from zammour.drivers.service import add_driver_rating
from zammour.rides.models import RatingReason, Ride, RideActor, RideState
from zammour.rides.notifications import publish_ride
from zammour.rides.queries import lock_ride_as


def rate_ride(
    ride_id: UUID, rider: User, rating: int, reasons: Iterable[RatingReason] = ()
) -> Ride:
    ride = lock_ride_as(RideActor.RIDER, ride_id, rider)
    if ride.state != RideState.COMPLETED:
        raise ConflictError("ride_not_completed", f"A ride in state {ride.state} cannot be rated")
    if ride.rating is None:
        ride.rating = rating
        ride.rating_reasons = sorted(set(reasons))
        add_driver_rating(ride.driver_id, rating)
        if rating == 1:
            block_driver(rider.id, ride.driver_id)
        publish_ride(ride)
    elif ride.rating != rating:
        raise ConflictError("already_rated", f"Ride {ride.id} already has rating {ride.rating}")
    return ride
