import pytest

from dev.factories.drivers import create_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    drive_route,
    move_south,
    post_as_driver,
    post_as_rider,
    upload_locations,
)
from zammour.core.runtime.adapters import get_adapters
from zammour.geo.routing import Route

TRIP = Route(6_300, 630, [HAMRA, move_south(6_300)], is_approximate=False)
EST_FARE_LBP = 305_000


@pytest.fixture
def ride():
    return create_ride(state="in_progress", trip=TRIP, driver=create_driver(push_token="phone-1"))


@pytest.mark.parametrize("action", ["dropoff", "complete"])
def test_distance_driven_after_rider_left_is_not_billed(ride, action):
    drive_route(ride, 0, 500)
    post_as_rider(ride, "leave")
    drive_route(ride, 500, 5_000)

    snapshot = post_as_driver(ride, action).json

    assert (snapshot["distanceKm"], snapshot["finalFareLbp"]) == (0.5, 100_000)


@pytest.mark.parametrize(("seconds", "expected_meters"), [(200, 2_000), (3_600, 6_300)])
def test_leaving_without_trace_bills_elapsed_share_of_quote(ride, seconds, expected_meters):
    advance_clock(seconds=seconds)

    post_as_rider(ride, "leave")

    assert (ride.distance_meters, ride.distance_source) == (expected_meters, "estimate")


def test_leaving_keeps_fare_of_earlier_dropoff(ride):
    post_as_driver(ride, "dropoff")

    post_as_rider(ride, "leave")

    assert ride.final_fare_lbp == EST_FARE_LBP


def test_leaving_publishes_fare_to_driver(ride, event_log):
    post_as_rider(ride, "leave")

    [snapshot] = event_log.get_payloads(ride.driver.user, "ride:update")
    assert snapshot["riderLeftAt"] is not None
    assert snapshot["finalFareLbp"] == 100_000


def test_leaving_is_pushed_to_driver(ride):
    post_as_rider(ride, "leave")

    [payload] = get_adapters().push_sender.get_sent_payloads(ride.driver_id)
    assert payload["title"] == "The rider has left the ride"


def test_leaving_is_reported_to_driver_without_socket(ride):
    assert not upload_locations(ride.driver.user).json["hasRiderLeft"]

    post_as_rider(ride, "leave")

    assert upload_locations(ride.driver.user).json["hasRiderLeft"]


def test_resume_restores_estimate(ride):
    drive_route(ride, 0, 200)
    post_as_driver(ride, "dropoff")

    snapshot = post_as_driver(ride, "resume").json

    assert (snapshot["finalFareLbp"], snapshot["droppedOffAt"]) == (None, None)
    assert snapshot["fareBreakdown"]["totalLbp"] == EST_FARE_LBP


def test_dropoff_after_resume_bills_whole_trip(ride):
    drive_route(ride, 0, 200)
    assert post_as_driver(ride, "dropoff").json["finalFareLbp"] == 100_000
    post_as_driver(ride, "resume")
    drive_route(ride, 200, 6_300)

    assert post_as_driver(ride, "dropoff").json["finalFareLbp"] == EST_FARE_LBP


def test_completion_after_lost_resume_response_bills_fare_on_driver_phone(ride):
    drive_route(ride, 0, 2_000)
    snapshot = post_as_driver(ride, "dropoff").json
    post_as_driver(ride, "resume")

    post_as_driver(ride, "complete", droppedOffAt=snapshot["droppedOffAt"])

    assert ride.final_fare_lbp == snapshot["finalFareLbp"] == 130_000


def test_repeated_resume_returns_same_snapshot(ride):
    post_as_driver(ride, "dropoff")

    assert post_as_driver(ride, "resume").json == post_as_driver(ride, "resume").json


def test_resume_after_completion_is_rejected(ride):
    post_as_driver(ride, "complete")

    assert get_error(post_as_driver(ride, "resume")) == (409, "invalid_transition")


def test_resume_after_rider_left_is_rejected(ride):
    post_as_rider(ride, "leave")

    assert get_error(post_as_driver(ride, "resume")) == (409, "rider_left")
