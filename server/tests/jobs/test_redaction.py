"""What a driver can read of a job that has ended."""

import json
from dataclasses import replace
from uuid import uuid4

import pytest

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery, replace_courier
from dev.factories.rides import SAMPLE_TRIP, create_ride
from dev.factories.support import create_ticket
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    enable_pushes,
    fetch_delivery,
    fetch_ride,
    list_pushes,
    post_as_driver,
    post_as_rider,
    post_to_delivery,
)
from zammour.core.coordinates import Coordinate

PICKUP = Coordinate(33.89591, 35.48221)
DESTINATION = Coordinate(33.88691, 35.52031)
ADDRESS = {"en": "Salam Building", "ar": "Salam Building"}
PRIVATE_VALUES = [
    "Maya",
    "Nour",
    "3123456",
    "Salam",
    "manakish",
    *map(str, (*PICKUP, *DESTINATION)),
]


def find_private_values(payload):
    assert payload
    return [value for value in PRIVATE_VALUES if value in json.dumps(payload)]


def create_private_ride(state):
    return create_ride(
        state=state,
        rider=create_user(name="Maya Khoury"),
        trip=replace(SAMPLE_TRIP, path=[PICKUP, DESTINATION]),
        pickup_name=ADDRESS,
        destination_name=ADDRESS,
        pickup_area=ADDRESS,
        destination_area=ADDRESS,
    )


def create_private_order(state):
    return create_delivery(
        state=state,
        destination=DESTINATION,
        destination_name=ADDRESS,
        destination_area=ADDRESS,
        building_note="Salam, 3rd",
    )


@pytest.mark.parametrize(
    ("state", "action"),
    [("requested", "decline"), ("accepted", "cancel"), ("in_progress", "complete")],
)
def test_ride_ending_is_redacted_in_response_and_event(state, action, event_log):
    ride = create_private_ride(state)

    response = post_as_driver(ride, action)

    assert response.json == event_log.get_payloads(ride.driver.user, "ride:update")[-1]
    assert find_private_values(response.json) == []


@pytest.mark.parametrize("action", ["accept", "arrive", "pin", "dropoff", "complete"])
def test_repeated_step_of_ended_ride_is_redacted(action):
    response = post_as_driver(create_private_ride("completed"), action, pin="4807")

    assert (response.status_code, find_private_values(response.json)) == (200, [])


def test_driver_history_is_redacted():
    driver = create_private_ride("completed").driver.user

    assert find_private_values(create_client(driver).get("/rides?role=driver").json["items"]) == []


def test_rider_cancellation_note_is_redacted():
    ride = create_private_ride("accepted")
    post_as_rider(ride, "cancel", note="I left Salam Building")

    assert find_private_values(fetch_ride(ride, ride.driver.user)) == []


def test_rider_leaving_is_redacted():
    ride = create_private_ride("in_progress")
    post_as_rider(ride, "leave")

    assert post_as_driver(ride, "complete").json["riderLeftAt"] is None


def test_driver_ticket_is_redacted():
    ride = create_private_ride("completed")
    body = {"body": "A bag was left behind.", "rideId": str(ride.id)}

    ticket = create_client(ride.driver.user).post("/tickets", json=body).json

    assert find_private_values(ticket["ride"]) == []


def test_driver_keeps_areas_times_and_amounts():
    ride = create_private_ride("completed")

    body = fetch_ride(ride, ride.driver.user)

    assert body["pickupName"]["en"] == "Hamra, Beirut"
    assert (body["endedAt"], body["finalFareLbp"]) == (ride.ended_at.isoformat(), 220_000)


def test_rider_keeps_addresses():
    ride = create_private_ride("completed")

    assert fetch_ride(ride, ride.rider)["destinationName"] == ADDRESS


@pytest.mark.parametrize(("minutes", "expected_counts"), [(59, [1, 1]), (60, [1, 0])])
def test_only_rider_reads_chat_an_hour_after_ride(minutes, expected_counts):
    ride = create_private_ride("in_progress")
    post_as_rider(ride, "messages", clientId=str(uuid4()), body="Salam Building")
    post_as_driver(ride, "complete")
    advance_clock(minutes=minutes)

    message_counts = [
        len(create_client(user).get(f"/rides/{ride.id}/messages").json["items"])
        for user in (ride.rider, ride.driver.user)
    ]

    assert message_counts == expected_counts


@pytest.mark.parametrize(
    ("state", "action"), [("assigned", "decline"), ("picked_up", "complete"), ("picked_up", "fail")]
)
def test_delivery_ending_is_redacted_in_response_and_event(state, action, event_log):
    order = create_private_order(state)
    courier = order.driver.user

    response = post_to_delivery(order, courier, action, reason="other")

    event = event_log.get_payloads(courier, "delivery:update")[-1]
    assert find_private_values([response.json, event]) == []


def test_ended_order_is_redacted():
    order = create_private_order("delivered")

    body = fetch_delivery(order, order.driver.user)

    assert (body["feeLbp"], find_private_values(body)) == (order.fee_lbp, [])


def test_cancellation_push_to_courier_is_redacted():
    order = create_private_order("assigned")
    enable_pushes(order.driver.user)

    post_to_delivery(order, order.store.owner, "cancel")

    assert find_private_values(list_pushes(order.driver.user)) == []


def test_ticket_of_former_courier_omits_name_of_next_courier():
    order = create_delivery(state="assigned")
    ticket = create_ticket(order.driver.user)
    replace_courier(order)

    body = create_client(ticket.user).get(f"/tickets/{ticket.id}").json

    assert body["job"]["driverName"] is None
