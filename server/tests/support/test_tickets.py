import pytest

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.rides import create_ride
from dev.factories.support import create_ticket
from tests.helpers.clients import create_client, get_error
from tests.helpers.trips import post_as_rider
from zammour.core.errors import ConflictError
from zammour.core.locales import Locale
from zammour.core.runtime.adapters import get_adapters
from zammour.core.storage.database import db
from zammour.support.review import close_ticket, create_suspension_tickets, reply_to_ticket
from zammour.support.service import MAX_OPEN_TICKETS


@pytest.fixture
def reviewer():
    return create_reviewer()


def post_ticket(user, headers=None, **fields):
    return create_client(user).post("/tickets", json={"body": "Help", **fields}, headers=headers)


def post_leave(ride):
    return post_as_rider(ride, "leave")


def fetch_tickets(user):
    return create_client(user).get("/tickets").json["items"]


def create_user_at_ticket_limit():
    user = create_user()
    for _ in range(MAX_OPEN_TICKETS):
        create_ticket(user)
    return user


def test_ticket_is_open_and_not_urgent_by_default():
    ticket = post_ticket(create_user()).json

    assert (ticket["state"], ticket["isUrgent"]) == ("open", False)


def test_user_marks_ticket_urgent():
    assert post_ticket(create_user(), isUrgent=True).json["isUrgent"] is True


def test_ticket_describes_linked_ride():
    ride = create_ride(state="completed")

    post_ticket(ride.rider, rideId=ride.id)

    assert fetch_tickets(ride.rider)[0]["ride"]["destinationName"] == ride.destination_name


@pytest.mark.parametrize("body", ["  ", "a" * 2001])
def test_invalid_body_is_rejected(body):
    assert get_error(post_ticket(create_user(), body=body)) == (422, "invalid_input")


def test_retried_request_creates_one_ticket():
    user, headers = create_user(), {"Idempotency-Key": "tap-1"}
    post_ticket(user, headers)

    response = post_ticket(user, headers)

    assert fetch_tickets(user) == [response.json]


def test_open_tickets_are_limited():
    assert get_error(post_ticket(create_user_at_ticket_limit())) == (409, "too_many_open_tickets")


def test_list_has_own_tickets_newest_first():
    user = create_user()
    create_ticket(user, body="first")
    create_ticket(user, body="second")
    create_ticket(body="another user's")

    assert [ticket["body"] for ticket in fetch_tickets(user)] == ["second", "first"]


def test_list_omits_suspension_ticket():
    ride = create_ride(state="in_progress")

    create_suspension_tickets(ride.rider, [ride], [])

    assert fetch_tickets(ride.rider) == []


def test_user_reads_replies_oldest_first(reviewer):
    ticket = create_ticket()
    reply_to_ticket(ticket.id, reviewer, "first")
    reply_to_ticket(ticket.id, reviewer, "second")

    response = create_client(ticket.user).get(f"/tickets/{ticket.id}")

    assert [reply["body"] for reply in response.json["replies"]] == ["first", "second"]


def test_each_change_publishes_newer_snapshot(reviewer, event_log):
    ticket = create_ticket()
    reply_to_ticket(ticket.id, reviewer, "We found your bag.")
    close_ticket(ticket.id)
    db.session.commit()

    payloads = event_log.get_payloads(ticket.user, "ticket:update")

    assert [payload["version"] for payload in payloads] == [1, 2, 3]
    assert payloads[-1:] == fetch_tickets(ticket.user)


def test_reply_sends_push_in_user_language(reviewer):
    user = create_user(locale=Locale.AR, push_token="device-1")

    reply_to_ticket(create_ticket(user).id, reviewer, "We found your bag.")
    db.session.commit()

    [payload] = get_adapters().push_sender.get_sent_payloads(user.id)
    assert payload["title"] == "وصلك ردّ على طلب المساعدة"


def test_closed_ticket_rejects_reply(reviewer):
    ticket = close_ticket(create_ticket().id)

    with pytest.raises(ConflictError, match="is closed"):
        reply_to_ticket(ticket.id, reviewer, "We found your bag.")


def test_leave_opens_urgent_ticket_for_ride():
    ride = create_ride(state="in_progress")

    ticket = post_leave(ride).json

    assert (ticket["kind"], ticket["isUrgent"]) == ("left_ride", True)
    assert ticket["rideId"] == str(ride.id)


def test_repeated_leave_returns_same_ticket():
    ride = create_ride(state="in_progress")

    assert post_leave(ride).json["id"] == post_leave(ride).json["id"]


def test_leave_ignores_open_ticket_limit():
    ride = create_ride(state="in_progress", rider=create_user_at_ticket_limit())

    assert post_leave(ride).status_code == 200


def test_leave_is_rejected_before_trip_starts():
    assert post_leave(create_ride(state="accepted")).status_code == 409
