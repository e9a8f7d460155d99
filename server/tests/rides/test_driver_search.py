import pytest

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.drivers import create_online_driver
from dev.factories.rides import ACHRAFIEH, HAMRA
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    build_location,
    enable_pushes,
    get_driver_state,
    list_pushes,
    move_south,
    run_task,
    upload_locations,
)
from zammour.moderation.service import suspend_user
from zammour.rides.offering import expire_ride_requests


@pytest.fixture
def rider():
    return create_user()


@pytest.fixture
def drivers():
    """Two drivers, the nearer one first."""
    return [create_online_driver(move_south(meters)) for meters in (900, 300)][::-1]


def request_nearest(rider, **fields):
    body = {"driverId": None, "pickup": HAMRA._asdict(), "destination": ACHRAFIEH._asdict()}
    return create_client(rider).post("/rides", json=body | fields)


def respond_to_offer(driver, action):
    ride_id = get_driver_state(driver)["offer"]["rideId"]
    return create_client(driver).post(f"/rides/{ride_id}/{action}").json


def fetch_active_ride(rider):
    return create_client(rider).get("/rides/active").json["ride"]


def test_search_starts_with_nearest_driver(rider, drivers):
    assert request_nearest(rider).json["driverId"] == str(drivers[0].id)


def test_search_without_drivers_is_rejected(rider):
    assert get_error(request_nearest(rider)) == (409, "driver_unavailable")


def test_decline_passes_same_booking_to_next_driver(rider, drivers):
    first_ride = request_nearest(rider, pickupNote="Blue gate").json

    respond_to_offer(drivers[0], "decline")

    ride = fetch_active_ride(rider)
    assert ride["driverId"] == str(drivers[1].id)
    for key in ("searchId", "pickupNote", "estFareLbp", "route"):
        assert ride[key] == first_ride[key]


def test_suspending_requested_driver_passes_request_to_next_driver(rider, drivers):
    request_nearest(rider)

    suspend_user(drivers[0].id, create_reviewer())

    assert fetch_active_ride(rider)["driverId"] == str(drivers[1].id)


def test_worker_passes_expired_request_to_next_driver(rider, drivers):
    request_nearest(rider)
    advance_clock(seconds=31)

    run_task(expire_ride_requests)

    assert get_driver_state(drivers[1])["offer"] is not None


def test_search_ends_with_one_push_after_last_driver(rider, drivers):
    enable_pushes(rider)
    request_nearest(rider)

    for driver in drivers:
        respond_to_offer(driver, "decline")

    assert fetch_active_ride(rider) is None
    assert [push["title"] for push in list_pushes(rider)] == ["No driver could take your ride"]


def test_cancelling_previous_ride_ends_search(rider, drivers):
    first_ride = request_nearest(rider).json
    respond_to_offer(drivers[0], "decline")

    create_client(rider).post(f"/rides/{first_ride['id']}/cancel")

    assert (fetch_active_ride(rider), get_driver_state(drivers[1])["offer"]) == (None, None)


def test_cancellation_after_acceptance_does_not_resume_search(rider, drivers):
    request_nearest(rider)
    ride = respond_to_offer(drivers[0], "accept")

    create_client(drivers[0]).post(f"/rides/{ride['id']}/cancel")

    assert fetch_active_ride(rider) is None


def test_long_overdue_request_ends_search(rider, drivers):
    request_nearest(rider)
    advance_clock(minutes=10)
    upload_locations(drivers[1], build_location(move_south(900)))

    assert fetch_active_ride(rider) is None
