import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.stores import create_store
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import post_to_delivery


def list_failed_ids(owner):
    response = create_client(owner).get("/deliveries/active")
    return [order["id"] for order in response.json["failedItems"]]


def list_finished_ids(owner, **query):
    response = create_client(owner).get("/deliveries/finished", query_string=query)
    return [order["id"] for order in response.json["items"]]


def test_failed_order_stays_active_after_newer_orders_end():
    order = create_delivery(state="declined")
    advance_clock(days=2)
    for _ in range(21):
        create_delivery(state="cancelled", store=order.store)

    assert list_failed_ids(order.owner) == [str(order.id)]


@pytest.mark.parametrize("action", ["dismiss", "resend"])
def test_action_removes_failed_order_from_active_list(action):
    order = create_delivery(state="declined")

    post_to_delivery(order, order.owner, action)

    assert list_failed_ids(order.owner) == []


@pytest.mark.parametrize("query", ["itani", "احمد", "71 555", "+96171555000", "37", "#٣٧"])
def test_finished_order_is_found_by_name_phone_or_number(query):
    customer = {"customer_name": "أحمد Itani", "customer_phone": "+96171555000"}
    order = create_delivery(state="declined", number=37, **customer)
    create_delivery(state="declined", store=order.store)

    assert list_finished_ids(order.owner, query=query) == [str(order.id)]


def test_query_has_no_wildcards():
    assert list_finished_ids(create_delivery(state="declined").owner, query="%") == []


def test_finished_orders_are_filtered_by_branch():
    order = create_delivery(state="declined")
    create_delivery(state="declined", store=create_store(order.owner))

    assert list_finished_ids(order.owner, storeId=order.store_id) == [str(order.id)]
