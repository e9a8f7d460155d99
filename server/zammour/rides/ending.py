"""The steps that every final state of a ride shares."""

from datetime import datetime, timedelta

from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.dispatch.driver_statistics import DriverStatistics, increment_counter
from zammour.dispatch.models import Offer, OfferState
from zammour.dispatch.offers import close_offer
from zammour.drivers.service import increment_ride_count
from zammour.rides.models import Ride, RideState


def end_ride(
    ride: Ride, final_state: RideState, offer_state: OfferState, ended_at: datetime | None = None
) -> None:
    """Move the locked `ride` to `final_state`, and release its driver."""
    ride.apply_transition(final_state)
    ride.ended_at = ended_at or get_now()
    grace_period = timedelta(seconds=get_settings().share_link_grace_seconds)
    ride.share_expires_at = ride.ended_at + grace_period
    ride.approach = ride.reroute = None
    ride.replaced_quotes.clear()
    close_offer(Offer.ride_id == ride.id, offer_state)
    if final_state == RideState.COMPLETED:
        increment_ride_count(ride.driver_id)
        increment_counter(ride.driver_id, DriverStatistics.completed_count)
