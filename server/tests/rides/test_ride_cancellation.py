from functools import partial

import pytest

from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from tests.helpers.trips import fetch_ride, post_as_driver, post_as_rider, request_ride, run_task
from zammour.core.runtime.adapters import get_adapters
from zammour.rides.cancellation import close_ride, leave_ride
from zammour.rides.offering import expire_ride_requests

RACE_REPETITIONS = range(5)


def prepare_action(ride, user, action):
    return partial(create_client(user).post, f"/rides/{ride.id}/{action}")


@pytest.mark.parametrize("state", ["requested", "accepted", "arriving"])
def test_rider_cancels_before_trip_starts(state):
    ride = post_as_rider(create_ride(state=state), "cancel").json

    assert (ride["state"], ride["cancelledBy"]) == ("cancelled", "rider")


def test_rider_cannot_cancel_trip_in_progress():
    response = post_as_rider(create_ride(state="in_progress"), "cancel")

    assert get_error(response) == (409, "invalid_transition")


def test_decline_records_actor_and_reason():
    ride = post_as_driver(create_ride(), "decline").json

    assert (ride["cancelledBy"], ride["cancelReason"]) == ("driver", "declined")


def test_declining_overdue_request_expires_it():
    ride = create_ride()
    advance_clock(seconds=31)

    assert post_as_driver(ride, "decline").json["state"] == "expired"


def test_cancel_withdraws_driver_request(event_log):
    ride = create_ride()

    post_as_rider(ride, "cancel")

    [offer] = event_log.get_payloads(ride.driver.user, "request:closed")
    assert offer["state"] == "withdrawn"


@pytest.mark.parametrize("repetition", RACE_REPETITIONS)
def test_accept_racing_cancel_leaves_driver_free(repetition):
    ride = create_ride(driver=create_online_driver(HAMRA))

    accept_response, _ = run_concurrently(
        [
            prepare_action(ride, ride.driver.user, "accept"),
            prepare_action(ride, ride.rider, "cancel"),
        ]
    )

    assert accept_response.status_code == (200 if ride.assigned_at else 409)
    assert (ride.state, ride.driver.status) == ("cancelled", "online")


@pytest.mark.parametrize("repetition", RACE_REPETITIONS)
def test_accept_racing_expiry_has_one_outcome(repetition):
    ride = create_ride(driver=create_online_driver(HAMRA))
    clock = get_adapters().clock

    def expire_request():
        clock.advance(31)
        expire_ride_requests()

    response, _ = run_concurrently(
        [prepare_action(ride, ride.driver.user, "accept"), expire_request]
    )
    run_task(expire_ride_requests)  # The racing run skips the ride if the request has locked it.

    outcome = (response.status_code, ride.state, ride.driver.status)
    assert outcome in [(200, "accepted", "busy"), (409, "expired", "online")]


def test_rider_who_left_can_book_again():
    ride = create_ride(state="in_progress")

    leave_ride(ride.id, ride.rider)

    assert request_ride(ride.rider, create_online_driver(HAMRA)).status_code == 201


def test_leaving_hides_driver_position():
    ride = create_ride(state="in_progress", driver=create_online_driver(HAMRA))

    leave_ride(ride.id, ride.rider)

    assert fetch_ride(ride, ride.rider)["driverPosition"] is None


@pytest.mark.parametrize(
    ("is_completed", "expected"), [(True, ("completed", 220_000)), (False, ("cancelled", None))]
)
def test_reviewer_closes_ride_in_progress(is_completed, expected):
    ride = close_ride(create_ride(state="in_progress").id, is_completed)

    assert (ride.state, ride.final_fare_lbp) == expected
