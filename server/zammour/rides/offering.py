"""Converts a ride to the request and the assignment that dispatch uses for every job type."""

from zammour.dispatch.assignment_cache import Assignment
from zammour.dispatch.job_requests import JobRequest
from zammour.dispatch.models import Offer
from zammour.geo.places.reverse_geocoding import describe_area
from zammour.rides.models import Ride


def build_ride_request(ride: Ride, offer: Offer) -> JobRequest:
    assert ride.approach, f"Ride {ride.id} in state {ride.state} has no approach"
    return JobRequest(
        offer=offer,
        fare_lbp=ride.est_fare_lbp,
        lbp_per_usd=ride.lbp_per_usd,
        distance_meters=ride.distance_meters,
        pickup_name=ride.pickup_name,
        destination_name=ride.destination_name,
        pickup_area=ride.pickup_area or describe_area(ride.pickup),
        destination_area=ride.destination_area or describe_area(ride.destination),
        approach=ride.approach,
        trip=ride.trip,
    )


def build_ride_assignment(ride: Ride) -> Assignment:
    return Assignment(
        ride_id=str(ride.id),
        trace_start_timestamp=ride.started_at.timestamp() if ride.started_at else None,
        has_rider_left=ride.rider_left_at is not None,
        has_new_destination=ride.destination_change_count > ride.acknowledged_change_count,
        watcher_id=str(ride.rider_id),
        tracked_route=ride.tracked_route,
    )
