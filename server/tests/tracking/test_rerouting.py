import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.rides import HAMRA, SAMPLE_TRIP, create_ride
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    build_location,
    fetch_ride,
    move_south,
    post_as_driver,
    post_as_rider,
    run_task,
    upload_locations,
)
from zammour.tracking.rerouting import reroute_job

DETOUR = move_south(600)


def move_driver(job, coordinate, **options):
    advance_clock(seconds=300)
    upload_locations(job.driver.user, build_location(coordinate, **options))


def test_new_route_is_published_to_rider_and_driver(event_log):
    ride = create_ride(state="in_progress")

    move_driver(ride, DETOUR)

    for user in (ride.rider, ride.driver.user):
        [snapshot] = event_log.get_payloads(user, "ride:update")
        assert snapshot["reroute"]["route"] == [DETOUR._asdict(), ride.destination._asdict()]
        assert snapshot["driverPosition"]["etaSeconds"] == snapshot["reroute"]["durationSeconds"]


def test_new_route_is_published_to_store_and_courier(event_log):
    order = create_delivery(state="picked_up")

    move_driver(order, DETOUR)

    for user in (order.store.owner, order.driver.user):
        snapshot = event_log.get_payloads(user, "delivery:update")[-1]
        assert snapshot["reroute"]["route"][0] == DETOUR._asdict()


def test_shared_trip_has_new_route():
    ride = create_ride(state="in_progress")
    post_as_rider(ride, "share")

    move_driver(ride, DETOUR)

    snapshot = create_client().get(f"/shared-trips/{ride.share_token}").json
    assert snapshot["reroute"]["route"][0] == DETOUR._asdict()


def test_delivery_link_has_new_route():
    order = create_delivery(state="picked_up")

    move_driver(order, DETOUR)

    snapshot = create_client().get(f"/delivery-links/{order.link_token}").json
    assert snapshot["reroute"]["route"][0] == DETOUR._asdict()


def test_later_positions_are_timed_on_new_route(event_log):
    ride = create_ride(state="in_progress")
    move_driver(ride, DETOUR)

    move_driver(ride, DETOUR)

    position = event_log.get_payloads(ride.rider, "driver:location")[-1]
    assert position["etaSeconds"] == ride.reroute.duration_seconds


def test_leaving_approach_replaces_it():
    ride = create_ride(state="accepted")

    move_driver(ride, DETOUR)

    snapshot = fetch_ride(ride, ride.rider)
    assert snapshot["approach"]["route"] == [DETOUR._asdict(), HAMRA._asdict()]
    assert snapshot["reroute"] is None


def test_reroute_keeps_quoted_route():
    ride = create_ride(state="in_progress")

    move_driver(ride, DETOUR)

    assert ride.trip == SAMPLE_TRIP


@pytest.mark.parametrize(("accuracy_meters", "is_rerouted"), [(10, True), (45, False)])
def test_distance_from_route_is_judged_by_accuracy(accuracy_meters, is_rerouted):
    ride = create_ride(state="in_progress")

    move_driver(ride, move_south(70), accuracy_meters=accuracy_meters)

    assert (ride.reroute is not None) == is_rerouted


def test_second_reroute_waits_for_minimum_interval():
    ride = create_ride(state="in_progress")
    move_driver(ride, DETOUR)

    move_driver(ride, move_south(1_200))

    assert ride.reroute.path[0] == DETOUR


def test_task_does_not_reveal_position_after_rider_left():
    ride = create_ride(state="in_progress")
    post_as_rider(ride, "leave")
    move_driver(ride, DETOUR)

    run_task(lambda: reroute_job(ride.driver_id))

    assert ride.reroute is None


def test_completion_erases_new_route():
    ride = create_ride(state="in_progress")
    move_driver(ride, DETOUR)

    assert post_as_driver(ride, "complete").json["reroute"] is None
