"""A ride's final fare. The caller holds the ride's lock."""

from datetime import datetime

from zammour.metering.measurement import DistanceMethod, Measurement
from zammour.pricing.fares import calculate_fare
from zammour.rides.models import DistanceSource, Ride
from zammour.rides.traces import measure_ride_distance


def set_final_fare(ride: Ride, measurement: Measurement | None) -> None:
    """Bill `measurement`, or the estimated `ride.distance_meters` when it is None."""
    if measurement is None:
        ride.distance_source = DistanceSource.ESTIMATE
        ride.distance_method = DistanceMethod.ESTIMATE
    else:
        ride.distance_source = DistanceSource.GPS
        ride.distance_method = measurement.method
        ride.driven_path = measurement.path
        _set_billed_distance(ride, measurement.meters)
    ride.final_fare_lbp = ride.fare.total_lbp


def set_partial_fare(ride: Ride, left_at: datetime) -> None:
    """Bill the trip up to `left_at`.

    Without a usable trace, bill the share of the quoted route that the elapsed time covers: a
    rider who leaves after 2 of an estimated 10 minutes pays for 20% of the quoted distance.
    """
    assert ride.started_at, f"Ride {ride.id} in state {ride.state} has not started"
    measurement = measure_ride_distance(ride, left_at)
    elapsed_seconds = (left_at - ride.started_at).total_seconds()
    if measurement or elapsed_seconds >= ride.trip.duration_seconds:
        set_final_fare(ride, measurement)
        return
    elapsed_fraction = elapsed_seconds / ride.trip.duration_seconds
    _set_billed_distance(ride, round(ride.trip.distance_meters * elapsed_fraction))
    set_final_fare(ride, measurement=None)
    ride.distance_method = DistanceMethod.ELAPSED_TIME


def clear_final_fare(ride: Ride) -> None:
    _set_billed_distance(ride, ride.trip.distance_meters)
    ride.distance_source = None
    ride.distance_method = None
    ride.driven_path = None
    ride.final_fare_lbp = None


def _set_billed_distance(ride: Ride, distance_meters: int) -> None:
    ride.distance_meters = calculate_fare(distance_meters, ride.tariff).distance_meters
