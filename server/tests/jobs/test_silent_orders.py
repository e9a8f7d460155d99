from datetime import datetime

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    enable_pushes,
    fetch_delivery,
    get_driver_state,
    list_pushes,
    post_to_delivery,
    run_task,
)
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.deliveries.cancellation import close_delivery
from zammour.jobs.deadlines import apply_job_deadlines, list_flagged_jobs


def create_silent_order(state, **duration):
    order = create_delivery(state=state)
    enable_pushes(order.store.owner)
    advance_clock(**duration)
    run_task(apply_job_deadlines)
    return order


def post_as_store(order, action, **body):
    return post_to_delivery(order, order.store.owner, action, **body)


def test_store_is_told_after_5_silent_minutes(event_log):
    owner = create_silent_order("assigned", minutes=5).store.owner

    assert event_log.get_payloads(owner, "delivery:update")[-1]["driverSilentSince"]
    assert "find another driver" in list_pushes(owner)[-1]["body"]


def test_store_releases_silent_courier_and_next_driver_gets_offer():
    order = create_silent_order("assigned", minutes=5)
    next_driver = create_online_driver(HAMRA)

    post_as_store(order, "release-driver")

    assert get_driver_state(next_driver)["offer"]["deliveryId"] == str(order.id)


@pytest.mark.parametrize(
    ("state", "minutes", "expected_code"),
    [("assigned", 4, "driver_not_silent"), ("picked_up", 5, "invalid_transition")],
)
def test_release_needs_silent_courier_before_pickup(state, minutes, expected_code):
    order = create_silent_order(state, minutes=minutes)

    assert get_error(post_as_store(order, "release-driver")) == (409, expected_code)


def test_order_searches_again_after_15_silent_minutes():
    order = create_silent_order("assigned", minutes=5)
    advance_clock(minutes=10)

    body = fetch_delivery(order, order.store.owner)

    assert (body["state"], body["replacementReason"]) == ("searching", "courier_silent")
    assert (body["driver"], body["driverSilentSince"]) == (None, None)


def test_picked_up_order_is_flagged_for_reviewers():
    order = create_silent_order("picked_up", minutes=15)

    assert list_flagged_jobs() == [order]


def test_picked_up_order_is_flagged_for_store():
    order = create_silent_order("picked_up", minutes=15)

    assert fetch_delivery(order, order.store.owner)["isFlagged"]


def test_store_gets_push_about_flagged_order():
    order = create_silent_order("picked_up", minutes=15)

    assert "Try calling" in list_pushes(order.store.owner)[-1]["body"]


@pytest.mark.parametrize(("minutes", "has_eta"), [(4, True), (5, False)])
def test_customer_sees_no_eta_of_silent_courier(minutes, has_eta):
    order = create_delivery(state="picked_up", driver=create_online_driver(HAMRA))
    advance_clock(minutes=minutes)

    assert ('class="eta"' in create_client().get(f"/d/{order.link_token}").text) == has_eta


@pytest.mark.parametrize(("is_delivered", "state"), [(True, "delivered"), (False, "cancelled")])
def test_store_closes_flagged_order(is_delivered, state):
    order = create_silent_order("picked_up", minutes=15)

    assert post_as_store(order, "close", isDelivered=is_delivered).json["state"] == state


def test_store_cannot_close_order_that_is_not_flagged():
    order = create_silent_order("picked_up", minutes=14)

    assert get_error(post_as_store(order, "close", isDelivered=False)) == (409, "driver_not_silent")


@pytest.mark.parametrize("is_delivered", [True, False])
def test_stored_completion_counts_after_order_is_closed(is_delivered):
    order = create_silent_order("picked_up", minutes=10)
    completed_at = get_now()
    advance_clock(hours=1)
    post_as_store(order, "close", isDelivered=is_delivered)

    body = post_to_delivery(
        order, order.driver.user, "complete", completedAt=completed_at.isoformat()
    ).json

    assert (body["state"], body["cancelReason"]) == ("delivered", None)
    assert datetime.fromisoformat(body["endedAt"]) == completed_at


def test_stored_completion_counts_after_reviewer_cancels_unflagged_order():
    order = close_delivery(create_delivery(state="picked_up").id, is_delivered=False)

    assert post_to_delivery(order, order.driver.user, "complete").json["state"] == "delivered"


def test_order_that_reviewer_cancels_before_pickup_cannot_be_completed():
    order = close_delivery(create_delivery(state="assigned").id, is_delivered=False)

    response = post_to_delivery(order, order.driver.user, "complete")

    assert get_error(response) == (409, "invalid_transition")


@pytest.mark.parametrize(
    "path",
    [
        "/deliveries/{order.id}",
        "/deliveries/active",
        "/deliveries/finished",
        "/delivery-links/{order.link_token}",
        "/d/{order.link_token}",
    ],
)
def test_read_applies_search_deadline_without_worker(path):
    order = create_delivery(state="searching")
    db.session.commit()
    advance_clock(hours=1)

    create_client(order.store.owner).get(path.format(order=order))

    assert (order.state, order.cancel_reason) == ("cancelled", "no_driver")


def test_driver_state_applies_timeout_without_worker():
    courier = create_delivery(state="assigned").driver.user
    advance_clock(minutes=15)

    assert get_driver_state(courier)["delivery"] is None


def test_overdue_order_does_not_prevent_account_deletion_without_worker():
    owner = create_delivery(state="searching").store.owner
    advance_clock(minutes=40)

    assert create_client(owner).delete("/me").status_code == 204
