from functools import partial
from uuid import uuid4

import pytest

from dev.factories.rides import create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from tests.helpers.trips import enable_pushes, post_as_driver, post_as_rider
from zammour.accounts.sessions import issue_token
from zammour.chat import service
from zammour.core.locales import Locale
from zammour.core.runtime.adapters import get_adapters
from zammour.rides.models import RideState


@pytest.fixture
def ride():
    return create_ride(state=RideState.IN_PROGRESS)


def prepare_message(ride, sender, body="I'm here", client_id=None):
    message = {"clientId": client_id or uuid4(), "body": body}
    return partial(create_client(sender).post, f"/rides/{ride.id}/messages", json=message)


def post_message(*args, **kwargs):
    return prepare_message(*args, **kwargs)()


def fetch_messages(ride):
    return create_client(ride.rider).get(f"/rides/{ride.id}/messages").json["items"]


def test_driver_socket_receives_rider_message(ride, connect_socket):
    socket = connect_socket(issue_token(ride.driver.user))

    response = post_message(ride, ride.rider)

    assert socket.wait_for_event("chat:message") == response.json


def test_events_of_both_sides_equal_refetched_messages(ride, event_log):
    post_message(ride, ride.rider)
    post_message(ride, ride.driver.user)

    messages = fetch_messages(ride)

    assert len(messages) == 2
    assert event_log.get_payloads(ride.rider, "chat:message") == messages
    assert event_log.get_payloads(ride.driver.user, "chat:message") == messages


def test_message_order_does_not_depend_on_clock(ride):
    post_message(ride, ride.rider, "first")
    advance_clock(seconds=-10)
    post_message(ride, ride.driver.user, "second")

    assert [message["body"] for message in fetch_messages(ride)] == ["first", "second"]


def test_concurrent_messages_get_consecutive_sequence_numbers(ride):
    senders = [ride.rider, ride.driver.user] * 5

    run_concurrently([prepare_message(ride, sender) for sender in senders])

    assert [message["sequenceNumber"] for message in fetch_messages(ride)] == list(range(1, 11))


def test_concurrent_resends_deliver_one_message(ride, event_log):
    client_id = uuid4()

    responses = run_concurrently(
        [prepare_message(ride, ride.rider, client_id=client_id) for _ in range(5)]
    )

    [payload] = event_log.get_payloads(ride.driver.user, "chat:message")
    assert [response.json for response in responses] == [payload] * 5


def test_resend_after_ride_returns_stored_message(ride):
    send_request = prepare_message(ride, ride.rider)
    stored_message = send_request().json
    post_as_driver(ride, "complete")

    assert send_request().json == stored_message


@pytest.mark.parametrize("state", ["accepted", "arriving", "in_progress"])
def test_chat_is_open_during_ride(state):
    ride = create_ride(state=state)

    assert post_message(ride, ride.rider).status_code == 201


@pytest.mark.parametrize("state", ["requested", "completed", "cancelled", "expired"])
def test_chat_is_closed_before_and_after_ride(state):
    ride = create_ride(state=state)

    assert get_error(post_message(ride, ride.rider)) == (409, "chat_closed")


def test_chat_is_closed_after_rider_leaves(ride):
    post_as_rider(ride, "leave")

    assert get_error(post_message(ride, ride.driver.user)) == (409, "chat_closed")


def test_messages_are_readable_after_ride(ride):
    message = post_message(ride, ride.rider).json
    post_as_driver(ride, "complete")

    assert fetch_messages(ride) == [message]


@pytest.mark.parametrize("body", ["🛺" * 500, "<b>أنا هنا</b>", "100% %(name)s\n'; --"])
def test_body_is_stored_unchanged(ride, body):
    post_message(ride, ride.rider, body)

    assert fetch_messages(ride)[0]["body"] == body


@pytest.mark.parametrize("body", ["a" * 501, "", " \n\u200f", "a\0b"])
def test_invalid_body_is_rejected(ride, body):
    assert get_error(post_message(ride, ride.rider, body)) == (422, "invalid_input")


def test_message_above_limit_is_rejected(ride, monkeypatch):
    monkeypatch.setattr(service, "MAX_MESSAGES_PER_SENDER", 1)
    post_message(ride, ride.rider)

    assert get_error(post_message(ride, ride.rider)) == (409, "too_many_messages")


def test_message_limit_ignores_messages_of_other_side(ride, monkeypatch):
    monkeypatch.setattr(service, "MAX_MESSAGES_PER_SENDER", 1)
    post_message(ride, ride.rider)

    assert post_message(ride, ride.driver.user).status_code == 201


def test_recipient_gets_push_in_own_language(ride):
    ride.rider.locale = Locale.AR
    enable_pushes(ride.rider)

    post_message(ride, ride.driver.user, "On my way")

    [payload] = get_adapters().push_sender.get_sent_payloads(ride.rider_id)
    assert (payload["title"], payload["body"]) == ("رسالة من السائق", "On my way")


def test_recipient_marks_only_listed_messages_read(ride):
    post_message(ride, ride.driver.user)
    message = post_message(ride, ride.driver.user).json

    post_as_rider(ride, "messages/read", messageIds=[message["id"]])

    assert [message["isRead"] for message in fetch_messages(ride)] == [False, True]


def test_sender_cannot_mark_own_message_read(ride):
    message = post_message(ride, ride.rider).json

    post_as_rider(ride, "messages/read", messageIds=[message["id"]])

    assert fetch_messages(ride)[0]["isRead"] is False


def test_message_of_another_ride_is_not_marked_read(ride):
    message = post_message(ride, ride.driver.user).json
    other_ride = create_ride(state=RideState.IN_PROGRESS)

    post_as_rider(other_ride, "messages/read", messageIds=[message["id"]])

    assert fetch_messages(ride)[0]["isRead"] is False
