from functools import partial

import pytest

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.rides import HAMRA
from dev.factories.stores import create_store
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from tests.helpers.trips import post_to_delivery, run_task
from zammour.core.runtime.adapters import get_adapters
from zammour.deliveries import booking
from zammour.deliveries.tasks import dispatch_deliveries
from zammour.jobs.deadlines import apply_job_deadlines


def submit_order(store, headers=None, **fields):
    body = {"storeId": str(store.id), "customerName": "Nour", "customerPhone": "03 123 456"}
    return create_client(store.owner).post("/deliveries", json=body | fields, headers=headers)


def create_order_without_driver():
    order = create_delivery(state="searching")
    advance_clock(minutes=20)
    run_task(dispatch_deliveries)
    return order


def list_order_numbers(owner, list_name):
    page = create_client(owner).get(f"/deliveries/{list_name}").json
    return [order["number"] for order in page["items"]]


def test_new_order_has_customer_link():
    order = submit_order(create_store()).json

    assert len(order["linkToken"]) == 32
    assert order["linkUrl"].endswith(f"/d/{order['linkToken']}")


def test_customer_phone_may_be_landline():
    order = submit_order(create_store(), customerPhone="٠١ ٣٤٥ ٦٧٨").json

    assert order["customerPhone"] == "+9611345678"


def test_order_numbers_continue_across_branches():
    store = create_store()
    submit_order(store)

    assert submit_order(create_store(store.owner)).json["number"] == 2


def test_retried_submission_creates_one_order():
    store = create_store()

    for _ in range(2):
        submit_order(store, headers={"Idempotency-Key": "tap-1"})

    assert list_order_numbers(store.owner, "active") == [1]


def test_open_orders_are_limited(monkeypatch):
    monkeypatch.setattr(booking, "MAX_OPEN_ORDERS", 1)

    assert get_error(submit_order(create_delivery().store)) == (409, "too_many_open_orders")


def test_active_list_starts_with_orders_that_need_action():
    store = create_store(coordinate=HAMRA)
    create_delivery(store=store)
    create_delivery(store=store, state="searching", needs_attention=True)
    create_delivery(store=store, state="assigned")

    assert list_order_numbers(store.owner, "active") == [2, 1, 3]


def test_finished_list_holds_ended_orders():
    store = create_store(coordinate=HAMRA)
    for state in ("delivered", "picked_up", "declined", "cancelled"):
        create_delivery(store=store, state=state)

    assert list_order_numbers(store.owner, "finished") == [4, 3, 1]


@pytest.mark.parametrize("state", ["delivered", "declined"])
def test_finished_list_item_agrees_with_order(state):
    order = create_delivery(state=state)
    client = create_client(order.store.owner)

    [item] = client.get("/deliveries/finished").json["items"]

    assert item.items() <= client.get(f"/deliveries/{order.id}").json.items()


def test_store_is_warned_once_after_five_minutes():
    owner = create_user(push_token="phone-1")
    create_delivery(store=create_store(owner))
    advance_clock(minutes=5)

    run_task(apply_job_deadlines)
    run_task(apply_job_deadlines)

    assert len(get_adapters().push_sender.get_sent_payloads(owner.id)) == 1


def test_long_search_needs_attention():
    order = create_delivery(state="searching")
    advance_clock(minutes=5)

    run_task(apply_job_deadlines)

    assert order.needs_attention


def test_cancel_before_pickup_frees_courier():
    order = create_delivery(state="assigned")

    post_to_delivery(order, order.store.owner, "cancel")

    assert (order.state, order.driver.status) == ("cancelled", "online")


def test_cancel_after_pickup_is_rejected():
    order = create_delivery(state="picked_up")

    response = post_to_delivery(order, order.store.owner, "cancel")

    assert get_error(response) == (409, "already_picked_up")


def test_resend_restarts_search_that_found_no_driver():
    order = create_order_without_driver()

    post_to_delivery(order, order.store.owner, "resend")

    assert (order.state, order.ended_at) == ("searching", None)


def test_previous_owner_cannot_restart_search_from_transferred_branch():
    order = create_order_without_driver()
    previous_owner, order.store.owner = order.store.owner, create_user()

    assert get_error(post_to_delivery(order, previous_owner, "resend")) == (404, "not_found")


def test_resend_copies_declined_order():
    order = create_delivery(state="declined")

    copy = post_to_delivery(order, order.store.owner, "resend").json

    assert (copy["number"], copy["state"], copy["note"]) == (2, "awaiting_location", order.note)


def resend_order(order_id, owner):
    return create_client(owner).post(f"/deliveries/{order_id}/resend").json


def test_second_resend_returns_open_copy():
    order = create_delivery(state="declined")
    copy = resend_order(order.id, order.store.owner)

    assert resend_order(order.id, order.store.owner)["id"] == copy["id"]


def test_concurrent_resends_create_one_copy():
    order = create_delivery(state="declined")
    clients = [create_client(order.store.owner) for _ in range(4)]

    responses = run_concurrently(
        [partial(client.post, f"/deliveries/{order.id}/resend") for client in clients]
    )

    assert len({response.json["id"] for response in responses}) == 1


def test_resend_of_original_returns_open_copy_of_its_copy():
    order = create_delivery(state="declined")
    owner = order.store.owner
    first_copy = resend_order(order.id, owner)
    create_client(owner).post(f"/deliveries/{first_copy['id']}/cancel")
    second_copy = resend_order(first_copy["id"], owner)

    assert resend_order(order.id, owner)["id"] == second_copy["id"] != first_copy["id"]


@pytest.mark.parametrize(("state", "list_name"), [("assigned", "active"), ("declined", "finished")])
def test_lists_omit_orders_of_another_store(state, list_name):
    create_delivery(state=state)

    assert list_order_numbers(create_store().owner, list_name) == []
