import pytest

from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import post_as_driver, post_as_rider


def share_ride(ride):
    return post_as_rider(ride, "share").json["url"].split("/t/")[1]


def fetch_shared_trip(token):
    return create_client().get(f"/shared-trips/{token}")


def test_shared_trip_shows_live_position():
    token = share_ride(create_ride(state="in_progress", driver=create_online_driver(HAMRA)))

    assert fetch_shared_trip(token).json["driverPosition"]["lat"] == HAMRA.lat


def test_shared_trip_has_no_pin_or_phone():
    response = fetch_shared_trip(share_ride(create_ride(state="accepted")))

    assert "pin" not in response.json
    assert "+961" not in response.text


def test_shared_position_stops_at_end_of_ride():
    ride = create_ride(state="in_progress", driver=create_online_driver(HAMRA))
    token = share_ride(ride)
    post_as_driver(ride, "complete")
    advance_clock(minutes=59)

    assert fetch_shared_trip(token).json["driverPosition"] is None


def test_share_link_expires_one_hour_after_ride():
    ride = create_ride(state="in_progress")
    token = share_ride(ride)
    post_as_driver(ride, "complete")
    advance_clock(hours=1)

    assert get_error(fetch_shared_trip(token)) == (404, "trip_ended")


@pytest.mark.parametrize(("state", "is_visible"), [("requested", False), ("accepted", True)])
def test_shared_trip_shows_approach_only_after_acceptance(state, is_visible):
    response = fetch_shared_trip(share_ride(create_ride(state=state)))

    assert bool(response.json["approach"]) == is_visible


def test_ended_ride_cannot_be_shared():
    assert get_error(post_as_rider(create_ride(state="completed"), "share")) == (409, "ride_ended")
