import pytest

from dev.factories.deliveries import create_delivery
from tests.helpers.trips import fetch_delivery, get_driver_state, post_to_delivery
from zammour.deliveries.cancellation import close_delivery


def post_as_courier(order, action, **body):
    return post_to_delivery(order, order.driver.user, action, **body)


@pytest.mark.parametrize(
    ("state", "action", "expected_state"),
    [
        ("assigned", "accept", "assigned"),
        ("assigned", "pickup", "picked_up"),
        ("picked_up", "complete", "delivered"),
        ("picked_up", "fail", "cancelled"),
    ],
)
def test_repeated_step_returns_current_state(state, action, expected_state):
    order = create_delivery(state=state)
    post_as_courier(order, action, reason="other")

    assert post_as_courier(order, action, reason="other").json["state"] == expected_state


@pytest.mark.parametrize(
    ("state", "action"), [("assigned", "complete"), ("assigned", "fail"), ("picked_up", "decline")]
)
def test_step_in_wrong_state_is_rejected(state, action):
    assert post_as_courier(create_delivery(state=state), action, reason="other").status_code == 409


def test_courier_cancellation_returns_order_to_searching():
    order = create_delivery(state="assigned")

    post_as_courier(order, "decline")

    assert (order.state, order.driver_id) == ("searching", None)


def test_decline_returns_new_version_of_order():
    order = create_delivery(state="assigned")
    assigned_version = order.version

    snapshot = post_as_courier(order, "decline").json

    assert snapshot["state"] == "searching"
    assert snapshot["version"] == order.version > assigned_version


def test_failure_reason_reaches_store():
    order = create_delivery(state="picked_up")

    post_as_courier(order, "fail", reason="wrong_address")

    assert fetch_delivery(order, order.store.owner)["failureReason"] == "wrong_address"


@pytest.mark.parametrize(("state", "expected"), [("picked_up", "+9613123456"), ("delivered", None)])
def test_courier_receives_customer_phone_only_during_job(state, expected):
    order = create_delivery(state=state)

    assert fetch_delivery(order, order.driver.user)["customerPhone"] == expected


def test_courier_never_receives_link_token():
    order = create_delivery(state="assigned")

    snapshot = fetch_delivery(order, order.driver.user)

    assert snapshot["id"] == str(order.id)
    assert order.link_token not in str(snapshot)


def test_events_equal_refetched_snapshots(event_log):
    order = create_delivery(state="assigned")

    post_as_courier(order, "pickup")

    for user in (order.store.owner, order.driver.user):
        assert event_log.get_payloads(user, "delivery:update")[-1] == fetch_delivery(order, user)


@pytest.mark.parametrize("is_delivered", [True, False])
def test_reviewer_closure_frees_courier(is_delivered):
    order = close_delivery(create_delivery(state="picked_up").id, is_delivered)

    assert get_driver_state(order.driver.user)["delivery"] is None
