from datetime import timedelta
from typing import Any

from dev.factories.accounts import create_user
from dev.factories.drivers import create_driver
from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.transactions import insert_row
from zammour.dispatch.models import Offer, OfferState
from zammour.drivers.models import DriverStatus
from zammour.geo.routing import Route
from zammour.points.models import AwardState, ImplausibleAward, PointsReason
from zammour.pricing.fares import calculate_fare, get_current_tariff
from zammour.rides.models import (
    ASSIGNED_RIDE_STATES,
    DistanceSource,
    Ride,
    RideActor,
    RideCancelReason,
    RideState,
)

HAMRA = Coordinate(33.8959, 35.4822)
ACHRAFIEH = Coordinate(33.8869, 35.5200)
ACTIVE_RIDE_STATES = (RideState.REQUESTED, *ASSIGNED_RIDE_STATES)
SAMPLE_TRIP = Route(4_200, 660, [HAMRA, ACHRAFIEH], is_approximate=False)
SAMPLE_APPROACH = Route(300, 60, [Coordinate(33.8959, 35.4790), HAMRA], is_approximate=False)


def create_ride(
    *,
    state: RideState = RideState.REQUESTED,
    rider: User | None = None,
    driver: User | None = None,
    trip: Route = SAMPLE_TRIP,
    **columns: Any,
) -> Ride:
    """Insert a ride in `state`, without events or points. `columns` sets other Ride columns."""
    state = RideState(state)
    tariff = get_current_tariff()
    fare = calculate_fare(trip.distance_meters, tariff)
    default_columns = {
        "rider_id": (rider or create_user()).id,
        "driver_id": (driver or create_driver()).id,
        "pickup_lat": trip.path[0].lat,
        "pickup_lng": trip.path[0].lng,
        "drop_lat": trip.path[-1].lat,
        "drop_lng": trip.path[-1].lng,
        "pickup_name": {"en": "Hamra", "ar": "الحمرا"},
        "destination_name": {"en": "Achrafieh", "ar": "الأشرفية"},
        "approach": SAMPLE_APPROACH if state in ACTIVE_RIDE_STATES else None,
        "distance_meters": fare.distance_meters,
        "est_fare_lbp": fare.total_lbp,
        "pin": "4807",
        "offer_expires_at": get_now() + timedelta(seconds=get_settings().offer_timeout_seconds),
        **_build_state_columns(state, fare.total_lbp),
    }
    ride = insert_row(Ride(state=state, trip=trip, tariff=tariff, **default_columns | columns))
    if state in ACTIVE_RIDE_STATES:
        offer = Offer(driver_id=ride.driver_id, ride_id=ride.id, expires_at=ride.offer_expires_at)
        if state != RideState.REQUESTED:
            offer.state = OfferState.ACCEPTED
            ride.driver.status = DriverStatus.BUSY
        insert_row(offer)
    return ride


def create_flagged_ride(driver: User | None = None) -> Ride:
    """Insert a ride whose driver has been silent since its start, an hour ago."""
    time_columns = ("created_at", "assigned_at", "arrived_at", "started_at", "driver_silent_since")
    times: dict[str, Any] = dict.fromkeys(time_columns, get_now() - timedelta(hours=1))
    return create_ride(state=RideState.IN_PROGRESS, driver=driver, is_flagged=True, **times)


def create_held_award(rider: User | None = None) -> ImplausibleAward:
    """Insert a ride that took no time, and hold its 14 points."""
    ride = create_ride(state=RideState.COMPLETED, rider=rider, points_earned=0, points_on_hold=14)
    award = ImplausibleAward(
        ride_id=ride.id,
        driver_id=ride.driver_id,
        user_id=ride.rider_id,
        points=ride.points_on_hold,
        reason=PointsReason.RIDE,
        state=AwardState.HELD,
    )
    return insert_row(award)


def _build_state_columns(state: RideState, fare_lbp: int) -> dict[str, Any]:
    now = get_now()
    started_columns = {"assigned_at": now, "arrived_at": now, "started_at": now}
    return {
        RideState.REQUESTED: {},
        RideState.ACCEPTED: {"assigned_at": now},
        RideState.ARRIVING: {"assigned_at": now, "arrived_at": now},
        RideState.IN_PROGRESS: started_columns,
        RideState.COMPLETED: {
            **started_columns,
            "dropped_off_at": now,
            "ended_at": now,
            "final_fare_lbp": fare_lbp,
            "distance_source": DistanceSource.GPS,
        },
        RideState.CANCELLED: {
            "ended_at": now,
            "cancelled_by": RideActor.RIDER,
            "cancel_reason": RideCancelReason.CANCELLED,
        },
        RideState.EXPIRED: {"ended_at": now},
    }[state]
