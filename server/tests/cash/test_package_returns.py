import pytest

from dev.factories.deliveries import create_delivery
from tests.helpers.cash import list_amounts, list_package_numbers, post_orders
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import fetch_delivery, post_to_delivery


@pytest.fixture
def closed_order(store, deliver_order):
    """An order that its store closed as undelivered while the courier was silent."""
    order = deliver_order(state="picked_up")
    advance_clock(minutes=15)
    post_to_delivery(order, store.owner, "close", isDelivered=False)
    return order


def test_second_failure_keeps_the_first_package(store, courier, fail_order):
    fail_order()
    advance_clock(seconds=1)
    fail_order()

    assert list_package_numbers(courier) == list_package_numbers(store.owner) == [1, 2]


def test_undelivered_order_owes_no_cash(courier, fail_order):
    fail_order()

    assert list_amounts(courier) == []


def test_package_stays_open_after_handover(courier, fail_order):
    post_orders(courier, "/package-handovers", fail_order())

    assert list_package_numbers(courier) == [1]


def test_receipt_closes_the_package(store, courier, fail_order):
    post_orders(store.owner, "/package-receipts", fail_order())

    assert list_package_numbers(courier) == []


def test_dismissed_order_stays_active_until_its_package_is_back(store, fail_order):
    post_to_delivery(fail_order(), store.owner, "dismiss")

    assert len(create_client(store.owner).get("/deliveries/active").json["failedItems"]) == 1


def test_store_can_follow_and_call_returning_courier(store, courier, fail_order):
    order = fetch_delivery(fail_order(), store.owner)

    assert order["driverPosition"] is not None
    assert order["driverPhone"] == courier.phone


def test_customer_cannot_follow_returning_courier(fail_order):
    response = create_client().get(f"/delivery-links/{fail_order().link_token}")

    assert response.json["driverPosition"] is None


@pytest.mark.parametrize(
    "end_return",
    [
        lambda order: post_orders(order.driver.user, "/package-handovers", order),
        lambda order: create_delivery(state="assigned", driver=order.driver.user),
        lambda _order: advance_clock(minutes=61),
    ],
    ids=["handover", "another job", "timeout"],
)
def test_position_is_private_after_the_return(store, fail_order, end_return):
    order = fail_order()

    end_return(order)

    assert fetch_delivery(order, store.owner)["driverPosition"] is None


def test_late_completion_turns_the_package_into_cash(courier, closed_order):
    post_to_delivery(closed_order, courier, "complete")

    assert (list_package_numbers(courier), list_amounts(courier)) == ([], [600_000])


def test_returned_package_cannot_be_delivered(store, courier, closed_order):
    post_orders(store.owner, "/package-receipts", closed_order)

    response = post_to_delivery(closed_order, courier, "complete")

    assert get_error(response) == (409, "invalid_transition")
