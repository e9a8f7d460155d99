from functools import partial

import pytest
from sqlalchemy import select

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from tests.helpers.trips import (
    AIRPORT,
    build_location,
    list_nearby_drivers,
    move_south,
    post_as_driver,
    upload_locations,
)
from zammour.accounts.sessions import issue_token
from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import get_redis
from zammour.dispatch.assignment_cache import Assignment, cache_assignments
from zammour.drivers.live_positions import load_tracks
from zammour.metering.models import JobFix

parametrize_unusable_fixes = pytest.mark.parametrize(
    ("coordinate", "options"),
    [
        pytest.param(move_south(90), {"age_seconds": 20}, id="older"),
        pytest.param(move_south(90), {"age_seconds": -600}, id="future-dated"),
        pytest.param(move_south(90), {"accuracy_meters": 200}, id="inaccurate"),
        pytest.param(AIRPORT, {}, id="implausible"),
    ],
)


def list_stored_job_ids():
    return sorted(db.session.scalars(select(JobFix.job_id)))


@parametrize_unusable_fixes
def test_unusable_fix_does_not_move_driver_in_picker(coordinate, options):
    driver = create_online_driver(HAMRA)
    advance_clock(seconds=5)

    upload_locations(driver, build_location(coordinate, **options))

    assert list_nearby_drivers()[0]["lat"] == round(HAMRA.lat, 3)


@parametrize_unusable_fixes
def test_unusable_fix_is_not_relayed(coordinate, options, event_log):
    ride = create_ride(state="accepted", driver=create_online_driver(HAMRA))
    advance_clock(seconds=5)

    upload_locations(ride.driver.user, build_location(coordinate, **options))

    assert event_log.get_payloads(ride.rider, "driver:location") == []


def test_fix_at_pole_is_ignored():
    driver = create_driver()

    response = upload_locations(driver, build_location(Coordinate(90, 0)))

    assert response.status_code == 200
    assert load_tracks([driver.id]) == {}


def test_upload_of_over_100_fixes_is_rejected():
    response = upload_locations(create_driver(), *[build_location(HAMRA)] * 101)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("state", "expected_count"),
    [("requested", 0), ("accepted", 1), ("in_progress", 1), ("completed", 0)],
)
def test_rider_receives_position_only_while_assigned(state, expected_count, event_log):
    ride = create_ride(state=state)

    upload_locations(ride.driver.user, build_location(HAMRA))

    assert len(event_log.get_payloads(ride.rider, "driver:location")) == expected_count


def test_store_receives_courier_position_with_eta(event_log):
    order = create_delivery(state="picked_up")

    upload_locations(order.driver.user, build_location(HAMRA))

    [position] = event_log.get_payloads(order.store.owner, "driver:location")
    assert position["deliveryId"] == str(order.id)
    assert position["etaSeconds"] == order.trip.duration_seconds


@pytest.mark.parametrize(
    ("state", "expected_count"), [("assigned", 0), ("picked_up", 1), ("delivered", 0)]
)
def test_delivery_stores_fixes_between_pickup_and_end(state, expected_count):
    order = create_delivery(state=state)

    upload_locations(order.driver.user, build_location(HAMRA))

    assert list_stored_job_ids() == [order.id] * expected_count


def test_repeated_upload_stores_fix_once():
    ride, location = create_ride(state="in_progress"), build_location(HAMRA)

    for _ in range(2):
        upload_locations(ride.driver.user, location)

    assert list_stored_job_ids() == [ride.id]


def test_stale_cache_write_does_not_hide_started_ride():
    ride = create_ride(state="arriving")
    post_as_driver(ride, "pin", pin=ride.pin)
    cache_assignments({ride.driver_id: Assignment()})

    upload_locations(ride.driver.user, build_location(HAMRA))

    assert list_stored_job_ids() == [ride.id]


def test_fix_is_stored_after_redis_loses_data():
    ride = create_ride(state="in_progress")
    upload_locations(ride.driver.user)
    get_redis().flushall()

    upload_locations(ride.driver.user, build_location(HAMRA))

    assert list_stored_job_ids() == [ride.id]


def test_socket_fix_reaches_rider(connect_socket):
    ride = create_ride(state="accepted")
    rider_socket = connect_socket(issue_token(ride.rider))
    driver_socket = connect_socket(issue_token(ride.driver.user))

    driver_socket.client.emit("driver:location", build_location(HAMRA))

    assert rider_socket.wait_for_event("driver:location")["rideId"] == str(ride.id)


def test_acknowledged_fixes_of_concurrent_sockets_are_committed(connect_socket):
    rides = [create_ride(state="in_progress") for _ in range(4)]
    sockets = [connect_socket(issue_token(ride.driver.user)) for ride in rides]
    payload = {"locations": [build_location(HAMRA)]}

    acknowledgements = run_concurrently(
        [partial(socket.client.call, "driver:location", payload) for socket in sockets]
    )

    assert acknowledgements == [{"error": None}] * 4
    assert list_stored_job_ids() == sorted(ride.id for ride in rides)


def test_socket_rejects_fix_of_rider(connect_socket):
    client = connect_socket(issue_token(create_user())).client

    assert client.call("driver:location", build_location(HAMRA))["error"]["code"] == "role_required"


@pytest.mark.parametrize("payload", [None, "text", {"lat": "NaN"}, {"locations": [{}]}])
def test_socket_rejects_malformed_fix(payload, connect_socket):
    client = connect_socket(issue_token(create_driver())).client

    assert client.call("driver:location", payload)["error"]["code"] == "invalid_input"
