import pytest

from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_app_client, create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    DAMASCUS,
    drive_route,
    enable_pushes,
    fetch_ride,
    list_pushes,
    move_south,
    post_as_driver,
    post_as_rider,
    upload_locations,
)
from zammour.core.storage.transactions import count_rows
from zammour.geo.routing import Route, find_route
from zammour.rides.cancellation import close_ride
from zammour.rides.destination_changes import MAX_DESTINATION_CHANGES
from zammour.rides.quote_models import ReplacedQuote

TRIP = Route(1_300, 130, [HAMRA, move_south(1_300)], is_approximate=False)
FIRST_FARE_LBP = 105_000
NEW_DESTINATION = move_south(4_500)


@pytest.fixture
def ride():
    return create_ride(state="in_progress", trip=TRIP)


def change_destination(ride, destination=NEW_DESTINATION):
    return post_as_rider(ride, "destination", destination=destination._asdict())


def test_estimate_adds_new_route_to_distance_driven(ride):
    drive_route(ride, 0, 1_000)

    snapshot = change_destination(ride, HAMRA).json

    expected_meters = 1_000 + find_route(move_south(1_000), HAMRA).distance_meters
    assert snapshot["distanceKm"] * 1_000 == pytest.approx(expected_meters, abs=60)


def test_change_before_start_routes_from_pickup():
    snapshot = change_destination(create_ride(state="accepted")).json

    assert (snapshot["route"][0], snapshot["reroute"]) == (HAMRA._asdict(), None)


def test_preview_equals_estimate_after_change(ride):
    drive_route(ride, 0, 1_000)
    path = f"/rides/{ride.id}/destination/estimate"

    preview = create_client(ride.rider).get(path, query_string=NEW_DESTINATION._asdict()).json

    assert fetch_ride(ride, ride.rider)["estFareLbp"] == FIRST_FARE_LBP
    assert preview.items() <= change_destination(ride).json.items()


def test_cap_follows_new_estimate(ride):
    drive_route(ride, 0, 1_000)
    change_destination(ride)
    drive_route(ride, 1_000, 4_000)

    snapshot = post_as_driver(ride, "dropoff").json

    assert snapshot["maxFareLbp"] == snapshot["estFareLbp"] * 130 // 100
    assert snapshot["finalFareLbp"] > FIRST_FARE_LBP * 130 // 100


def test_repeated_change_alerts_driver_once(ride):
    enable_pushes(ride.driver.user)

    change_destination(ride)
    change_destination(ride)

    assert [push["title"] for push in list_pushes(ride.driver.user)] == [
        "The destination has changed"
    ]


def test_upload_reports_change_until_it_is_acknowledged(ride):
    change_destination(ride)
    assert upload_locations(ride.driver.user).json["hasNewDestination"]

    post_as_driver(ride, "destination/acknowledge", destinationChangeCount=1)

    assert not upload_locations(ride.driver.user).json["hasNewDestination"]


def test_share_link_follows_change(ride):
    token = post_as_rider(ride, "share").json["url"].split("/")[-1]

    change_destination(ride)

    shared_trip = create_client().get(f"/shared-trips/{token}").json
    assert shared_trip["destination"] == NEW_DESTINATION._asdict()


@pytest.mark.parametrize("change_count", [0, 1, 2])
def test_offline_completion_bills_estimate_on_driver_phone(ride, change_count):
    changes = [change_destination(ride, move_south(meters)).json for meters in (3_000, 4_500)]
    fares = [FIRST_FARE_LBP, *(snapshot["estFareLbp"] for snapshot in changes)]

    post_as_driver(ride, "complete", destinationChangeCount=change_count)

    assert fetch_ride(ride, ride.rider)["finalFareLbp"] == fares[change_count]


def test_completion_without_count_bills_acknowledged_estimate(ride):
    acknowledged_fare_lbp = change_destination(ride, move_south(3_000)).json["estFareLbp"]
    post_as_driver(ride, "destination/acknowledge", destinationChangeCount=1)
    assert change_destination(ride).json["acknowledgedFareLbp"] == acknowledged_fare_lbp

    assert post_as_driver(ride, "complete").json["finalFareLbp"] == acknowledged_fare_lbp


def test_completion_after_closure_bills_estimate_on_driver_phone(ride):
    change_destination(ride)
    close_ride(ride.id, is_completed=False)

    snapshot = post_as_driver(ride, "complete", destinationChangeCount=0).json

    assert snapshot["finalFareLbp"] == FIRST_FARE_LBP


def test_driver_receives_new_estimate_before_acknowledging(ride):
    new_fare_lbp = change_destination(ride).json["estFareLbp"]

    state = create_app_client(ride.driver.user).get("/driver/state").json

    assert state["ride"]["estFareLbp"] == new_fare_lbp


def test_push_states_new_estimate(ride):
    enable_pushes(ride.driver.user)
    create_app_client(ride.driver.user).get("/driver/state")

    new_fare_lbp = change_destination(ride).json["estFareLbp"]

    assert f"{new_fare_lbp:,}" in list_pushes(ride.driver.user)[0]["body"]


def test_offline_completion_bills_estimate_that_app_1_1_0_received(ride):
    change_destination(ride)
    state = create_client(ride.driver.user).get("/driver/state").json

    post_as_driver(ride, "complete")

    assert fetch_ride(ride, ride.rider)["finalFareLbp"] == state["ride"]["estFareLbp"]


def test_push_to_app_1_1_0_omits_new_estimate(ride):
    enable_pushes(ride.driver.user)
    create_client(ride.driver.user).get("/driver/state")

    change_destination(ride)

    assert list_pushes(ride.driver.user)[0]["body"] == "Open Zammour for the details."


def test_leaving_bills_estimate_on_driver_phone(ride):
    change_destination(ride)
    advance_clock(minutes=14)

    post_as_rider(ride, "leave")

    assert fetch_ride(ride, ride.rider)["finalFareLbp"] == FIRST_FARE_LBP


def test_leaving_withdraws_change_that_driver_has_not_received(ride):
    change_destination(ride)

    post_as_rider(ride, "leave")

    assert not upload_locations(ride.driver.user).json["hasNewDestination"]


def test_ending_deletes_earlier_destinations(ride):
    change_destination(ride)

    post_as_driver(ride, "complete")

    assert count_rows(ReplacedQuote) == 0


def test_change_after_dropoff_is_rejected(ride):
    post_as_driver(ride, "dropoff")

    assert get_error(change_destination(ride)) == (409, "fare_fixed")


def test_change_to_uncovered_place_is_rejected(ride):
    assert get_error(change_destination(ride, DAMASCUS)) == (422, "outside_service_area")


def test_driver_cannot_change_destination(ride):
    response = post_as_driver(ride, "destination", destination=NEW_DESTINATION._asdict())

    assert get_error(response) == (403, "role_required")


def test_change_past_limit_is_rejected(ride):
    for index in range(MAX_DESTINATION_CHANGES):
        change_destination(ride, move_south(2_000 + 100 * index))

    assert get_error(change_destination(ride)) == (409, "destination_change_limit_reached")
