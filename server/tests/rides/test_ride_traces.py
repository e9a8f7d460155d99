from datetime import timedelta

from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clock import advance_clock
from tests.helpers.trips import AIRPORT, move_south, post_as_driver
from zammour.core.runtime.clock import get_now
from zammour.geo.routing import Route
from zammour.metering.traces import store_traces
from zammour.pricing.fixes import Fix
from zammour.rides.retention import anonymize_rides, erase_driven_paths_before

METERS_PER_SECOND = 8


def start_ride(quoted_meters):
    path = [HAMRA, move_south(quoted_meters)]
    trip = Route(quoted_meters, quoted_meters // METERS_PER_SECOND, path, is_approximate=False)
    return create_ride(state="in_progress", trip=trip)


def record_fixes(ride, coordinates, accuracy_meters=10):
    """Store a fix for every 5 s from now, and advance the clock to the last one."""
    timestamp = get_now().timestamp()
    fixes = [
        Fix(timestamp + 5 * index, coordinate, accuracy_meters)
        for index, coordinate in enumerate(coordinates, start=1)
    ]
    advance_clock(seconds=5 * len(fixes))
    store_traces({ride.id: fixes})


def drive_south(ride, meters):
    step_meters = 5 * METERS_PER_SECOND
    record_fixes(ride, map(move_south, range(step_meters, meters + 1, step_meters)))


def create_measured_ride():
    ride = start_ride(2_000)
    drive_south(ride, 2_000)
    post_as_driver(ride, "dropoff")
    return ride


def test_ordinary_ride_costs_its_estimate():
    ride = start_ride(4_760)
    drive_south(ride, 4_680)

    assert post_as_driver(ride, "dropoff").json["finalFareLbp"] == ride.est_fare_lbp


def test_early_exit_with_poor_accuracy_is_not_billed_to_destination():
    ride = start_ride(6_300)
    drive_south(ride, 1_000)
    record_fixes(ride, [move_south(1_000)] * 5, accuracy_meters=65)

    assert post_as_driver(ride, "dropoff").json["finalFareLbp"] == 100_000


def test_airport_after_six_minute_outage_does_not_raise_fare():
    ride = start_ride(4_700)
    drive_south(ride, 2_600)
    advance_clock(seconds=360)
    record_fixes(ride, [AIRPORT] * 12)

    assert post_as_driver(ride, "dropoff").json["finalFareLbp"] == 240_000


def test_trace_over_fix_limit_is_measured_to_its_last_fix(monkeypatch):
    monkeypatch.setattr("zammour.metering.traces.MAX_FETCHED_FIX_COUNT", 20)
    ride = start_ride(6_300)
    drive_south(ride, 3_000)

    assert post_as_driver(ride, "dropoff").json["distanceKm"] == 3.0


def test_dropoff_stores_method_and_path():
    ride = create_measured_ride()

    assert (ride.distance_method, ride.driven_path) == ("quoted_route", ride.trip.path)


def test_resume_clears_method_and_path():
    ride = create_measured_ride()

    post_as_driver(ride, "resume")

    assert (ride.distance_method, ride.driven_path) == (None, None)


def test_anonymize_rides_erases_driven_path():
    ride = create_measured_ride()

    anonymize_rides(ride.driver.user)

    assert ride.driven_path is None


def test_driven_path_expires_with_fixes():
    old_ride, recent_ride = create_measured_ride(), create_measured_ride()

    erase_driven_paths_before(recent_ride.started_at - timedelta(seconds=1))

    assert (old_ride.driven_path, recent_ride.driven_path) == (None, recent_ride.trip.path)
