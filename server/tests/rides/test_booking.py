import pytest

from dev.factories.accounts import create_user
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from tests.helpers.trips import (
    AIRPORT,
    fetch_ride,
    prepare_ride_request,
    request_ride,
    run_task,
)
from zammour.core.storage.transactions import count_rows
from zammour.dispatch.models import Offer
from zammour.geo.places.reverse_geocoding import describe_location
from zammour.rides.models import Ride
from zammour.rides.offering import expire_ride_requests


def test_request_sends_offer_to_driver(event_log):
    driver = create_online_driver(HAMRA)

    ride = request_ride(create_user(), driver).json

    [offer] = event_log.get_payloads(driver, "request:new")
    assert (offer["rideId"], offer["fareLbp"]) == (ride["id"], ride["estFareLbp"])


def test_request_geocodes_only_missing_names():
    name = {"en": "Home", "ar": "البيت"}

    ride = request_ride(create_user(), create_online_driver(HAMRA), destinationName=name).json

    assert (ride["pickupName"], ride["destinationName"]) == (describe_location(HAMRA).name, name)


def test_request_stores_the_second_line_of_each_address(demo_map):
    ride = request_ride(create_user(), create_online_driver(HAMRA)).json

    assert ride["pickupArea"] == describe_location(HAMRA).area
    assert "Achrafieh" in ride["destinationArea"]["en"]


def test_request_to_offline_driver_is_rejected():
    assert get_error(request_ride(create_user(), create_driver())) == (409, "driver_unavailable")


def test_request_to_distant_driver_is_rejected():
    response = request_ride(create_user(), create_online_driver(AIRPORT))

    assert get_error(response) == (409, "driver_unavailable")


def test_request_to_oneself_is_rejected():
    driver = create_online_driver(HAMRA)

    assert get_error(request_ride(driver, driver)) == (422, "self_booking")


def test_second_active_ride_is_rejected():
    response = request_ride(create_ride().rider, create_online_driver(HAMRA))

    assert get_error(response) == (409, "ride_already_active")


def test_twenty_concurrent_riders_produce_one_offer():
    driver = create_online_driver(HAMRA)

    responses = run_concurrently([prepare_ride_request(create_user(), driver) for _ in range(20)])

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert (count_rows(Ride), count_rows(Offer)) == (1, 1)


def test_concurrent_requests_of_one_rider_create_one_ride():
    rider = create_user()

    responses = run_concurrently(
        [prepare_ride_request(rider, create_online_driver(HAMRA)) for _ in range(5)]
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 4


def test_retried_request_creates_one_ride():
    rider, driver = create_user(), create_online_driver(HAMRA)
    headers = {"Idempotency-Key": "tap-1"}

    responses = run_concurrently(
        [prepare_ride_request(rider, driver, headers=headers) for _ in range(3)]
    )

    assert len({response.json["id"] for response in responses}) == count_rows(Ride) == 1


def test_overdue_request_does_not_block_new_request():
    ride = create_ride(driver=create_online_driver(HAMRA))
    advance_clock(seconds=31)

    assert request_ride(ride.rider, ride.driver.user).status_code == 201


def test_overdue_offer_does_not_block_another_rider():
    ride = create_ride(driver=create_online_driver(HAMRA))
    advance_clock(seconds=31)

    assert request_ride(create_user(), ride.driver.user).status_code == 201


@pytest.mark.parametrize(("seconds", "expected_state"), [(29, "requested"), (30, "expired")])
def test_task_expires_request_after_timeout(seconds, expected_state):
    ride = create_ride()
    advance_clock(seconds=seconds)

    run_task(expire_ride_requests)

    assert ride.state == expected_state


def test_reading_overdue_request_expires_it():
    ride = create_ride()
    advance_clock(seconds=31)

    assert fetch_ride(ride, ride.rider)["state"] == "expired"


def test_expiry_closes_driver_request(event_log):
    ride = create_ride()
    advance_clock(seconds=31)

    run_task(expire_ride_requests)

    [offer] = event_log.get_payloads(ride.driver.user, "request:closed")
    assert offer["state"] == "expired"
