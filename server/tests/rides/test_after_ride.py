import pytest

from dev.factories.accounts import create_user
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import build_ride_body, fetch_ride, list_nearby_drivers, post_as_rider


def create_rated_ride(rating, **fields):
    ride = create_ride(state="completed", driver=create_online_driver(HAMRA))
    post_as_rider(ride, "rating", rating=rating, **fields)
    return ride


def test_rating_stores_reasons():
    assert create_rated_ride(2, reasons=["late", "late"]).rating_reasons == ["late"]


@pytest.mark.parametrize(("rating", "expected_count"), [(1, 0), (2, 1)])
def test_only_one_star_hides_driver(rating, expected_count):
    assert len(list_nearby_drivers(create_rated_ride(rating).rider)) == expected_count


def test_one_star_driver_is_offered_to_other_riders():
    create_rated_ride(1)

    assert len(list_nearby_drivers(create_user())) == 1


@pytest.mark.parametrize("overrides", [{}, {"driverId": None}], ids=["by ID", "nearest"])
def test_one_star_driver_cannot_be_requested(overrides):
    ride = create_rated_ride(1)

    response = create_client(ride.rider).post(
        "/rides", json=build_ride_body(ride.driver.user) | overrides
    )

    assert get_error(response) == (409, "driver_unavailable")


def test_repeated_completion_counts_one_ride():
    ride = create_ride(state="in_progress")
    client = create_client(ride.driver.user)
    client.post(f"/rides/{ride.id}/complete")

    client.post(f"/rides/{ride.id}/complete")

    assert fetch_ride(ride, ride.rider)["driver"]["rideCount"] == 1


@pytest.mark.parametrize(("elapsed_hours", "has_phone"), [(23, True), (24, False)])
def test_rider_has_driver_phone_for_a_day(elapsed_hours, has_phone):
    ride = create_ride(state="completed")

    advance_clock(hours=elapsed_hours)

    assert bool(fetch_ride(ride, ride.rider)["driverPhone"]) is has_phone


@pytest.mark.parametrize("state", ["requested", "cancelled"])
def test_rider_has_no_driver_phone_without_trip(state):
    ride = create_ride(state=state)

    assert fetch_ride(ride, ride.rider)["driverPhone"] is None
