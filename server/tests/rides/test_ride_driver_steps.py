from functools import partial

import pytest

from dev.factories.rides import create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from tests.helpers.trips import (
    drive_route,
    post_as_driver,
)
from zammour.core.runtime.config import get_settings

WRONG_PIN = "0000"


def lock_pin_entry(ride):
    for _ in range(3):
        post_as_driver(ride, "pin", pin=WRONG_PIN)


def post_concurrently(ride, action, request_count, **body):
    path = f"/rides/{ride.id}/{action}"
    clients = [create_client(ride.driver.user) for _ in range(request_count)]
    return run_concurrently([partial(client.post, path, json=body) for client in clients])


def drive_ride(distance_meters):
    """Return a ride in progress whose driver has uploaded a trace at 10 m/s."""
    ride = create_ride(state="in_progress")
    drive_route(ride, 0, distance_meters)
    return ride


def test_accept_makes_driver_busy():
    ride = create_ride()

    post_as_driver(ride, "accept")

    assert (ride.state, ride.driver.status) == ("accepted", "busy")


def test_accept_after_timeout_is_rejected():
    ride = create_ride()
    advance_clock(seconds=31)

    assert get_error(post_as_driver(ride, "accept")) == (409, "offer_closed")


@pytest.mark.parametrize("pin", ["4807", "٤٨٠٧", "48 07"])
def test_correct_pin_starts_trip(pin):
    ride = create_ride(state="arriving", pin="4807")

    assert post_as_driver(ride, "pin", pin=pin).json["state"] == "in_progress"


def test_wrong_pin_reports_remaining_attempts():
    error = post_as_driver(create_ride(state="arriving"), "pin", pin=WRONG_PIN).json["error"]

    assert (error["code"], error["details"]) == ("wrong_pin", {"remainingAttempts": 2})


def test_three_wrong_pins_lock_entry():
    ride = create_ride(state="accepted")
    lock_pin_entry(ride)
    advance_clock(seconds=119)

    assert get_error(post_as_driver(ride, "pin", pin=ride.pin)) == (409, "pin_locked")


def test_wrong_pin_counts_as_arrival():
    ride = create_ride(state="accepted")

    post_as_driver(ride, "pin", pin=WRONG_PIN)

    assert ride.state == "arriving"


def test_pin_lock_ends_after_two_minutes():
    ride = create_ride(state="accepted")
    lock_pin_entry(ride)
    advance_clock(seconds=120)

    assert post_as_driver(ride, "pin", pin=ride.pin).json["state"] == "in_progress"


def test_concurrent_wrong_pins_get_three_attempts():
    responses = post_concurrently(create_ride(state="arriving"), "pin", 8, pin=WRONG_PIN)

    codes = sorted(response.json["error"]["code"] for response in responses)
    assert codes == ["pin_locked"] * 6 + ["wrong_pin"] * 2


def test_dropoff_bills_measured_distance():
    ride = post_as_driver(drive_ride(5_000), "dropoff").json

    assert (ride["state"], ride["distanceSource"]) == ("in_progress", "gps")
    assert (ride["distanceKm"], ride["finalFareLbp"]) == (5.0, 250_000)


def test_dropoff_caps_fare():
    ride = post_as_driver(drive_ride(9_000), "dropoff").json

    assert (ride["finalFareLbp"], ride["fareBreakdown"]["isCapApplied"]) == (286_000, True)


def test_dropoff_without_fixes_charges_estimate():
    ride = post_as_driver(create_ride(state="in_progress"), "dropoff").json

    assert (ride["finalFareLbp"], ride["distanceSource"]) == (220_000, "estimate")


def test_ride_keeps_tariff_of_booking(monkeypatch):
    ride = drive_ride(5_000)
    monkeypatch.setattr(get_settings(), "base_fare_lbp", 70_000)

    assert post_as_driver(ride, "dropoff").json["finalFareLbp"] == 250_000


def test_complete_keeps_fare_of_dropoff():
    ride = drive_ride(5_000)
    post_as_driver(ride, "dropoff")

    assert post_as_driver(ride, "complete").json["finalFareLbp"] == 250_000


def test_complete_without_dropoff_charges_estimate():
    assert post_as_driver(drive_ride(5_000), "complete").json["finalFareLbp"] == 220_000


def test_complete_frees_driver():
    ride = create_ride(state="in_progress")

    post_as_driver(ride, "complete")

    assert ride.driver.status == "online"


def test_concurrent_completions_award_points_once():
    ride = create_ride(state="in_progress")

    responses = post_concurrently(ride, "complete", 4)

    assert [response.json["pointsEarned"] for response in responses] == [14] * 4
    assert ride.rider.points_balance == 14


@pytest.mark.parametrize(
    ("state", "action"),
    [
        ("requested", "accept"),
        ("requested", "decline"),
        ("accepted", "arrive"),
        ("accepted", "cancel"),
        ("arriving", "pin"),
        ("in_progress", "dropoff"),
        ("in_progress", "complete"),
    ],
)
def test_repeated_step_returns_same_snapshot(state, action):
    ride = create_ride(state=state)
    first_response = post_as_driver(ride, action, pin=ride.pin)

    second_response = post_as_driver(ride, action, pin=ride.pin)

    assert (second_response.status_code, second_response.json) == (200, first_response.json)


@pytest.mark.parametrize(
    ("state", "action"),
    [
        ("requested", "arrive"),
        ("requested", "pin"),
        ("accepted", "decline"),
        ("arriving", "dropoff"),
        ("arriving", "complete"),
        ("in_progress", "cancel"),
        ("cancelled", "pin"),
    ],
)
def test_step_in_wrong_state_is_rejected(state, action):
    ride = create_ride(state=state)

    assert get_error(post_as_driver(ride, action, pin=ride.pin)) == (409, "invalid_transition")
