import pytest

from dev.factories.deliveries import create_delivery
from tests.helpers.clients import get_error
from tests.helpers.trips import enable_pushes, get_driver_state, list_pushes, post_to_link


@pytest.mark.parametrize("state", ["searching", "assigned"])
def test_customer_cancels_before_pickup(state):
    order = post_to_link(create_delivery(state=state), "cancel").json

    assert (order["state"], order["cancelReason"]) == ("cancelled", "declined")


def test_cancellation_frees_the_courier():
    order = create_delivery(state="assigned")

    post_to_link(order, "cancel")

    assert get_driver_state(order.driver.user)["delivery"] is None


def test_repeated_cancellation_pushes_once_to_store_and_courier():
    order = create_delivery(state="assigned")
    users = order.owner, order.driver.user
    for user in users:
        enable_pushes(user)

    post_to_link(order, "cancel")
    post_to_link(order, "cancel")

    bodies = [push["body"] for user in users for push in list_pushes(user)]
    assert bodies == ["The customer cancelled the delivery."] * 2


def test_push_names_the_role_of_its_recipient():
    order = create_delivery(state="assigned")
    users = order.owner, order.driver.user
    for user in users:
        enable_pushes(user)

    post_to_link(order, "cancel")

    assert [list_pushes(user)[0]["data"]["role"] for user in users] == ["store", "driver"]


def test_customer_cannot_cancel_after_pickup():
    response = post_to_link(create_delivery(state="picked_up"), "cancel")

    assert get_error(response) == (409, "already_picked_up")
