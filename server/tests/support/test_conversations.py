from dev.factories.accounts import create_reviewer
from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from dev.factories.support import create_ticket
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from zammour.support import service
from zammour.support.review import close_ticket, reply_to_ticket


def post_reply(ticket, headers=None):
    path = f"/tickets/{ticket.id}/replies"
    return create_client(ticket.user).post(path, json={"body": "In Hamra."}, headers=headers)


def create_ticket_with_replies(reply_count):
    ticket = create_ticket()
    for _ in range(reply_count):
        reply_to_ticket(ticket.id, create_reviewer(), "Where are you now?")
    return ticket


def test_user_reply_follows_reviewer_reply():
    replies = post_reply(create_ticket_with_replies(1)).json["replies"]

    assert [reply["isFromUser"] for reply in replies] == [False, True]


def test_reply_increments_version():
    assert post_reply(create_ticket()).json["version"] == 2


def test_retried_reply_is_stored_once():
    ticket, headers = create_ticket(), {"Idempotency-Key": "tap-1"}
    post_reply(ticket, headers)

    post_reply(ticket, headers)

    assert len(ticket.replies) == 1


def test_reply_reopens_recently_closed_ticket():
    ticket = close_ticket(create_ticket().id)
    advance_clock(days=6)

    assert post_reply(ticket).json["state"] == "open"


def test_reply_is_rejected_a_week_after_closing():
    ticket = close_ticket(create_ticket().id)
    advance_clock(days=7)

    assert get_error(post_reply(ticket)) == (409, "ticket_closed")


def test_replies_are_limited(monkeypatch):
    monkeypatch.setattr(service, "MAX_USER_REPLIES", 1)
    ticket = create_ticket()
    post_reply(ticket)

    assert get_error(post_reply(ticket)) == (409, "too_many_replies")


def test_only_reviewer_replies_are_unread():
    assert post_reply(create_ticket_with_replies(2)).json["unreadReplyCount"] == 2


def test_reply_beyond_read_count_stays_unread():
    ticket = create_ticket_with_replies(3)

    response = create_client(ticket.user).post(f"/tickets/{ticket.id}/read", json={"replyCount": 2})

    assert response.json["unreadReplyCount"] == 1


def test_ticket_during_ride_carries_that_ride():
    ride = create_ride(state="in_progress")

    assert create_ticket(ride.rider).ride == ride


def test_store_ticket_refers_to_order():
    order = create_delivery()
    body = {"body": "The customer has no link.", "deliveryId": order.id}

    ticket = create_client(order.store.owner).post("/tickets", json=body).json

    assert ticket["job"]["orderNumber"] == order.number


def test_listed_job_has_its_dollar_rate():
    ride = create_ride(state="completed", lbp_per_usd=88_000)

    assert create_client(ride.rider).get("/tickets/jobs").json["items"][0]["lbpPerUsd"] == 88_000


def test_job_list_has_rides_and_orders_newest_first():
    order = create_delivery()
    ride = create_ride(state="completed", rider=order.store.owner)

    jobs = create_client(ride.rider).get("/tickets/jobs").json["items"]

    assert [(job["state"], job["driverName"], job["fareLbp"]) for job in jobs] == [
        ("completed", ride.driver.user.name, ride.final_fare_lbp),
        ("awaiting_location", None, None),
    ]


def test_driver_jobs_omit_the_drivers_own_name():
    driver = create_ride(state="completed").driver.user
    create_delivery(state="delivered", driver=driver)

    jobs = create_client(driver).get("/tickets/jobs").json["items"]

    assert [job["driverName"] for job in jobs] == [None, None]
