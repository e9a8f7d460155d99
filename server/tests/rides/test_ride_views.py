import pytest

from dev.factories.accounts import create_user
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import fetch_ride, post_as_driver, post_as_rider
from zammour.core.adapters import get_adapters


def share_ride(ride):
    return post_as_rider(ride, "share").json["url"].split("/t/")[1]


def fetch_shared_trip(token):
    return create_client().get(f"/shared-trips/{token}")


def list_ride_ids(user, **query):
    page = create_client(user).get("/rides", query_string=query).json
    return [ride["id"] for ride in page["items"]]


def get_push_titles(user):
    return [payload["title"] for payload in get_adapters().push_sender.get_sent_payloads(user.id)]


def test_only_rider_receives_pin():
    ride = create_ride(state="accepted")

    assert fetch_ride(ride, ride.rider)["pin"] == ride.pin
    assert "pin" not in fetch_ride(ride, ride.driver.user)


def test_driver_never_receives_rider_phone():
    ride = create_ride(state="accepted")

    assert ride.rider.phone not in str(fetch_ride(ride, ride.driver.user))


@pytest.mark.parametrize("field_name", ["driverPhone", "driverPosition", "approach"])
@pytest.mark.parametrize(
    ("state", "is_visible"), [("requested", False), ("accepted", True), ("completed", False)]
)
def test_rider_receives_private_driver_data_only_while_assigned(field_name, state, is_visible):
    ride = create_ride(state=state, driver=create_online_driver(HAMRA))

    assert bool(fetch_ride(ride, ride.rider)[field_name]) == is_visible


def test_events_equal_refetched_snapshots(event_log):
    ride = create_ride(state="accepted")

    post_as_driver(ride, "pin", pin=ride.pin)

    for user in (ride.rider, ride.driver.user):
        assert event_log.get_payloads(user, "ride:update")[-1] == fetch_ride(ride, user)


@pytest.mark.parametrize("action", ["accept", "cancel", "complete", "share"])
def test_unrelated_user_cannot_change_ride(action):
    response = create_client(create_driver()).post(f"/rides/{create_ride().id}/{action}")

    assert get_error(response) == (404, "not_found")


def test_rider_with_driver_role_cannot_accept_own_request():
    ride = create_ride(rider=create_driver())

    assert get_error(post_as_rider(ride, "accept")) == (403, "role_required")


def test_arrival_is_pushed_in_rider_language():
    ride = create_ride(state="accepted", rider=create_user(push_token="phone-1", locale="ar"))

    post_as_driver(ride, "arrive")

    assert get_push_titles(ride.rider) == ["وصل التوك توك"]


def test_cancellation_is_pushed_only_to_other_participant():
    rider, driver = create_user(push_token="phone-1"), create_driver(push_token="phone-2")

    post_as_rider(create_ride(state="accepted", rider=rider, driver=driver), "cancel")

    assert (get_push_titles(rider), get_push_titles(driver)) == ([], ["The ride was cancelled"])


@pytest.mark.parametrize(("state", "is_active"), [("arriving", True), ("completed", False)])
def test_active_ride_is_the_unfinished_one(state, is_active):
    response = create_client(create_ride(state=state).rider).get("/rides/active")

    assert bool(response.json["ride"]) == is_active


def test_history_lists_accepted_rides_newest_first():
    rider = create_user()
    states = ["completed", "expired", "completed"]
    older_ride, _, newer_ride = [create_ride(state=state, rider=rider) for state in states]

    assert list_ride_ids(rider) == [str(newer_ride.id), str(older_ride.id)]


def test_history_separates_roles():
    ride = create_ride(state="completed")

    assert list_ride_ids(ride.driver.user, role="driver") == [str(ride.id)]
    assert list_ride_ids(ride.driver.user) == []


def test_driver_rating_is_mean_of_rated_rides():
    driver = create_driver()
    first_ride, second_ride = [create_ride(state="completed", driver=driver) for _ in range(2)]
    post_as_rider(first_ride, "rating", rating=5)
    post_as_rider(first_ride, "rating", rating=5)

    assert post_as_rider(second_ride, "rating", rating=4).json["driver"]["rating"] == 4.5


def test_rating_cannot_change():
    response = post_as_rider(create_ride(state="completed", rating=5), "rating", rating=1)

    assert get_error(response) == (409, "already_rated")


def test_unfinished_ride_cannot_be_rated():
    response = post_as_rider(create_ride(state="in_progress"), "rating", rating=5)

    assert get_error(response) == (409, "ride_not_completed")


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


@pytest.mark.parametrize("token", ["0" * 32, "%00"])
def test_unknown_share_token_is_not_found(token):
    assert get_error(fetch_shared_trip(token)) == (404, "not_found")
