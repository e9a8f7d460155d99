import pytest

from dev.factories.accounts import create_user
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import fetch_ride, list_pushes, move_south, post_as_driver, post_as_rider


def list_ride_ids(user, **query):
    page = create_client(user).get("/rides", query_string=query).json
    return [ride["id"] for ride in page["items"]]


def get_push_titles(user):
    return [payload["title"] for payload in list_pushes(user)]


def test_ride_summary_includes_rider_left_at():
    ride = create_ride(state="in_progress")
    create_client(ride.rider).post(f"/rides/{ride.id}/leave")

    [item] = create_client(ride.rider).get("/rides").json["items"]

    assert item["riderLeftAt"] is not None


def test_only_rider_receives_pin():
    ride = create_ride(state="accepted")

    assert fetch_ride(ride, ride.rider)["pin"] == ride.pin
    assert "pin" not in fetch_ride(ride, ride.driver.user)


def test_driver_receives_no_rider_phone_without_consent():
    ride = create_ride(state="accepted")

    snapshot = fetch_ride(ride, ride.driver.user)

    assert snapshot["riderPhone"] is None
    assert ride.rider.phone not in str(snapshot)


@pytest.mark.parametrize("field_name", ["driverPosition", "approach"])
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


def test_rider_with_driver_role_cannot_accept_own_request():
    ride = create_ride(rider=create_driver())

    assert get_error(post_as_rider(ride, "accept")) == (403, "role_required")


def test_arrival_is_pushed_in_rider_language():
    ride = create_ride(state="accepted", rider=create_user(push_token="phone-1", locale="ar"))

    post_as_driver(ride, "arrive")

    assert get_push_titles(ride.rider) == ["وصل التوك توك"]


@pytest.mark.parametrize(
    ("distance_meters", "fix_age_seconds", "expected_title"),
    [
        (250, 0, "Your tuk-tuk is here"),
        (1_200, 0, "Your driver reports arriving"),
        (1_200, 60, "Your tuk-tuk is here"),
    ],
)
def test_arrival_push_depends_on_recent_fix(distance_meters, fix_age_seconds, expected_title):
    driver = create_online_driver(move_south(distance_meters))
    ride = create_ride(state="accepted", rider=create_user(push_token="phone-1"), driver=driver)
    advance_clock(seconds=fix_age_seconds)

    post_as_driver(ride, "arrive")

    assert get_push_titles(ride.rider) == [expected_title]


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
