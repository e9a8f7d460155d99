from functools import partial

import pytest

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.deliveries import create_delivery
from dev.factories.rides import ACHRAFIEH, HAMRA, create_ride
from dev.factories.support import create_alert
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from tests.helpers.outages import simulate_redis_outage
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows
from zammour.privacy.deletion import delete_account
from zammour.privacy.tasks import delete_expired_traces
from zammour.support.alerts import MAX_RECENT_ALERTS, mark_alert_safe
from zammour.support.models import Ticket
from zammour.support.review import assign_alert, close_ticket


def post_alert(user, headers=None, **fields):
    return create_client(user).post("/alerts", json=fields, headers=headers)


def put_position(alert, coordinate):
    create_client(alert.user).put(f"/alerts/{alert.id}/position", json=coordinate._asdict())


def test_alert_without_body_opens_urgent_ticket():
    ticket = create_client(create_user()).post("/alerts").json

    assert (ticket["kind"], ticket["state"], ticket["isUrgent"]) == ("alert", "open", True)


def test_rider_alert_carries_active_ride():
    ride = create_ride(state="in_progress")

    assert post_alert(ride.rider).json["rideId"] == str(ride.id)


def test_courier_alert_carries_active_order():
    order = create_delivery(state="picked_up")

    assert post_alert(order.driver.user).json["deliveryId"] == str(order.id)


def test_delayed_alert_carries_named_ride_that_has_ended():
    ride = create_ride(state="completed")

    assert post_alert(ride.rider, rideId=ride.id).json["rideId"] == str(ride.id)


def test_alert_naming_foreign_job_arrives_without_it():
    assert post_alert(create_user(), rideId=create_ride().id).json["job"] is None


def test_concurrent_alerts_return_same_ticket():
    user = create_user()
    clients = [create_client(user) for _ in range(4)]

    responses = run_concurrently([partial(client.post, "/alerts") for client in clients])

    assert len({response.json["id"] for response in responses}) == 1


def test_retry_after_closing_opens_no_second_alert():
    user, headers = create_user(), {"Idempotency-Key": "tap-1"}
    close_ticket(post_alert(user, headers).json["id"])

    post_alert(user, headers)

    assert count_rows(Ticket) == 1


@pytest.mark.parametrize(
    "end_alert",
    [
        lambda alert: mark_alert_safe(alert.id, alert.user),
        lambda alert: close_ticket(alert.id),
        lambda alert: advance_clock(hours=2),
    ],
    ids=["safe", "closed", "expired"],
)
def test_alert_after_inactive_one_is_new(end_alert):
    alert = create_alert()
    end_alert(alert)

    assert post_alert(alert.user).json["id"] != str(alert.id)


def test_alert_on_next_ride_is_new():
    earlier_ride = create_ride(state="completed")
    earlier_alert = post_alert(earlier_ride.rider, rideId=earlier_ride.id).json
    ride = create_ride(state="in_progress", rider=earlier_ride.rider)

    assert post_alert(ride.rider).json["id"] != earlier_alert["id"]


def test_new_alerts_are_limited():
    user = create_user()
    for _ in range(MAX_RECENT_ALERTS):
        mark_alert_safe(create_alert(user).id, user)

    assert get_error(post_alert(user)) == (429, "rate_limited")


def test_alert_sends_event_to_its_author_only(event_log):
    ride = create_ride(state="in_progress")
    client = create_client(ride.rider)
    event_log.events.clear()

    client.post("/alerts")

    assert {key for key, _ in event_log.events} == {(f"user:{ride.rider_id}", "ticket:update")}


def test_alert_leaves_ride_version_unchanged():
    ride = create_ride(state="in_progress")
    version = ride.version

    post_alert(ride.rider)

    assert ride.version == version


def test_alert_arrives_while_redis_is_down():
    client = create_client(create_ride(state="in_progress").rider)

    with simulate_redis_outage():
        client.post("/alerts")

    assert count_rows(Ticket) == 1


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/tickets/{}", None),
        ("PUT", "/alerts/{}/position", HAMRA._asdict()),
        ("POST", "/tickets/{}/replies", {"body": "Near the bridge"}),
        ("POST", "/alerts/{}/safe", None),
    ],
)
def test_user_learns_that_alert_is_seen_while_redis_is_down(method, path, body):
    alert = create_alert(create_ride(state="in_progress").rider)
    assign_alert(alert.id, create_reviewer())
    client = create_client(alert.user)

    with simulate_redis_outage():
        response = client.open(path.format(alert.id), method=method, json=body)

    assert response.json["alert"]["seenAt"]


def test_alert_requests_are_limited(monkeypatch):
    monkeypatch.setattr(get_settings(), "requests_per_user_per_minute", 1)
    user = create_user()
    post_alert(user)

    assert get_error(post_alert(user)) == (429, "rate_limited")


def test_assigned_alert_gives_reviewer_first_name():
    alert = create_alert()
    assign_alert(alert.id, create_user(name="Rima Saad"))

    assert post_alert(alert.user).json["alert"]["reviewerName"] == "Rima"


def test_first_reviewer_keeps_alert():
    alert, reviewer = create_alert(), create_reviewer()
    assign_alert(alert.id, reviewer)

    assign_alert(alert.id, create_reviewer())

    assert alert.assignee == reviewer


def test_active_alert_follows_phone():
    alert = create_alert()

    put_position(alert, ACHRAFIEH)

    assert (alert.lat, alert.lng) == ACHRAFIEH


def test_safe_alert_ignores_position():
    alert = create_alert()
    mark_alert_safe(alert.id, alert.user)

    put_position(alert, ACHRAFIEH)

    assert (alert.lat, alert.lng) == HAMRA


def test_position_is_erased_after_retention_period():
    alert = create_alert()
    db.session.commit()
    advance_clock(days=91)

    delete_expired_traces()

    db.session.refresh(alert)
    assert alert.lat is None


def test_account_deletion_deletes_alert():
    delete_account(create_alert().user)

    assert count_rows(Ticket) == 0
