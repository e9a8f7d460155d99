import pytest

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.gifts import create_gift
from dev.factories.stores import create_store
from tests.helpers.clients import create_client, get_error
from tests.helpers.console import list_audit_entries
from tests.helpers.trips import post_to_delivery


@pytest.fixture
def closed_store(console):
    store = create_store()
    create_gift(store)
    console.submit_form(f"/console/stores/{store.id}/close")
    return store


def post_order(store):
    body = {"storeId": str(store.id), "customerName": "Rana", "customerPhone": "70123456"}
    return create_client(store.owner).post("/deliveries", json=body)


def test_closed_store_takes_no_order(closed_store):
    assert get_error(post_order(closed_store)) == (409, "store_closed")


def test_closed_store_leaves_its_owners_branches(closed_store):
    assert create_client(closed_store.owner).get("/stores").json["items"] == []


def test_closed_store_offers_no_gift(closed_store):
    assert create_client(create_user()).get("/gifts").json["items"] == []


def test_order_in_progress_survives_closure(console):
    order = create_delivery(state="picked_up")
    console.submit_form(f"/console/stores/{order.store_id}/close")

    post_to_delivery(order, order.driver.user, "complete")

    assert order.state == "delivered"


def test_reopened_store_takes_orders(console, closed_store):
    console.submit_form(f"/console/stores/{closed_store.id}/reopen")

    assert post_order(closed_store).status_code == 201


def test_closing_twice_is_audited_once(console, closed_store):
    console.submit_form(f"/console/stores/{closed_store.id}/close")

    assert [entry.action for entry in list_audit_entries()] == ["store.closed"]
