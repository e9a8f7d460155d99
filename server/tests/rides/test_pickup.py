import pytest

from dev.factories.accounts import create_user
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import fetch_ride, post_as_driver, post_as_rider, request_ride, run_task
from zammour.privacy.tasks import erase_expired_customers
from zammour.rides.retention import anonymize_rides

DETAILS = {"passenger_name": "Teta", "passenger_phone": "+96171000111", "pickup_note": "Blue gate"}


def get_details(snapshot):
    return [snapshot[key] for key in ("passengerName", "passengerPhone", "pickupNote")]


def set_call_permission(ride, is_allowed):
    path = f"/rides/{ride.id}/call-permission"
    return create_client(ride.rider).put(path, json={"isCallAllowed": is_allowed})


def test_booking_stores_note_and_normalized_passenger():
    passenger = {"name": "Teta", "phone": "71 000 111"}

    response = request_ride(
        create_user(), create_online_driver(HAMRA), passenger=passenger, pickupNote=" Blue gate "
    )

    assert get_details(response.json) == list(DETAILS.values())


def test_invalid_passenger_phone_is_rejected():
    passenger = {"name": "Teta", "phone": "123"}

    response = request_ride(create_user(), create_online_driver(HAMRA), passenger=passenger)

    assert get_error(response) == (422, "invalid_phone")


def test_assigned_driver_receives_details():
    ride = create_ride(state="accepted", **DETAILS)

    assert get_details(fetch_ride(ride, ride.driver.user)) == list(DETAILS.values())


@pytest.mark.parametrize("state", ["requested", "completed"])
def test_unassigned_driver_receives_no_details(state):
    ride = create_ride(state=state, is_call_allowed=True, **DETAILS)

    snapshot = fetch_ride(ride, ride.driver.user)

    assert [*get_details(snapshot), snapshot["riderPhone"]] == [None] * 4


def test_share_link_names_passenger_without_phone():
    token = (
        post_as_rider(create_ride(state="accepted", **DETAILS), "share").json["url"].split("/")[-1]
    )

    response = create_client().get(f"/shared-trips/{token}")

    assert response.json["riderName"] == "Teta"
    assert DETAILS["passenger_phone"] not in response.text


def test_account_deletion_erases_details():
    ride = create_ride(state="completed", **DETAILS)

    anonymize_rides(ride.rider)

    assert get_details(fetch_ride(ride, ride.rider)) == [None] * 3


def test_retention_erases_details():
    ride = create_ride(state="completed", **DETAILS)
    advance_clock(days=91)

    run_task(erase_expired_customers)

    assert [getattr(ride, name) for name in DETAILS] == [None] * 3


@pytest.mark.parametrize(
    ("choices", "is_shared"), [([], False), ([True], True), ([True, False], False)]
)
def test_driver_has_rider_phone_only_while_calls_are_allowed(choices, is_shared):
    ride = create_ride(state="accepted")

    for is_allowed in choices:
        set_call_permission(ride, is_allowed)

    expected_phone = ride.rider.phone if is_shared else None
    assert fetch_ride(ride, ride.driver.user)["riderPhone"] == expected_phone


@pytest.mark.parametrize(("state", "seconds"), [("accepted", 301), ("arriving", 290)])
def test_early_no_show_is_rejected(state, seconds):
    ride = create_ride(state=state)
    advance_clock(seconds=seconds)

    assert get_error(post_as_driver(ride, "cancel", reason="no_show")) == (409, "no_show_too_early")


def test_no_show_is_recorded_after_five_minutes():
    ride = create_ride(state="arriving")
    advance_clock(minutes=5)

    assert post_as_driver(ride, "cancel", reason="no_show").json["cancelReason"] == "no_show"


def test_rider_reason_is_recorded():
    response = post_as_rider(create_ride(state="accepted"), "cancel", reason="long_wait")

    assert response.json["cancelReason"] == "long_wait"


def test_rider_cannot_state_driver_reason():
    response = post_as_rider(create_ride(state="accepted"), "cancel", reason="vehicle_problem")

    assert get_error(response) == (422, "invalid_input")


def test_saved_place_keeps_note():
    client = create_client(create_user())

    client.post("/me/saved-places", json={"kind": "home", "note": "Blue gate", **HAMRA._asdict()})

    assert client.get("/me/saved-places").json["items"][0]["note"] == "Blue gate"
