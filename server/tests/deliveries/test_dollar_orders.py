"""`create_client` sends no app version, so it stands for app 1.1.0."""

from functools import partial

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA
from dev.factories.stores import create_store
from tests.helpers.clients import create_app_client, create_client
from tests.helpers.trips import (
    enable_pushes,
    get_driver_state,
    list_pushes,
    post_to_delivery,
    run_task,
)
from zammour.core.storage.database import db
from zammour.deliveries.tasks import dispatch_deliveries
from zammour.dispatch.offers import find_open_offer

create_dollar_order = partial(create_delivery, collect_amount_usd_cents=1250)


def post_dollar_order(create_caller, **fields):
    store = create_store()
    body = {"storeId": store.id, "customerName": "Nour", "customerPhone": "03123456", **fields}
    return create_caller(store.owner).post(
        "/deliveries", json=body | {"collectAmountUsdCents": 850}
    )


@pytest.fixture
def courier():
    driver = create_online_driver(HAMRA)
    create_app_client(driver).get("/driver/state")
    return driver


def test_order_keeps_its_dollar_amount():
    order = post_dollar_order(create_app_client).json

    assert (order["collectAmountUsdCents"], order["collectAmountLbp"]) == (850, None)


def test_order_in_two_currencies_is_rejected():
    assert post_dollar_order(create_app_client, collectAmountLbp=90_000).status_code == 422


def test_creation_requires_the_app_version():
    assert "X-App-Version" in post_dollar_order(create_client).text


def test_copy_keeps_the_dollar_amount():
    order = create_dollar_order(state="declined")

    response = create_app_client(order.owner).post(f"/deliveries/{order.id}/resend")

    assert response.json["collectAmountUsdCents"] == 1250


def test_offer_has_the_dollar_amount(courier):
    create_dollar_order(state="searching")
    run_task(dispatch_deliveries)

    offer = create_app_client(courier).get("/driver/state").json["offer"]

    assert offer["collectAmountUsdCents"] == 1250


def test_offer_push_has_the_dollar_value_of_the_fee(courier):
    enable_pushes(courier)
    order = create_dollar_order(state="searching")
    order.fee_lbp, order.lbp_per_usd = 140_000, 100_000

    run_task(dispatch_deliveries)

    assert "≈ $1.40" in list_pushes(courier)[0]["body"]


def test_driver_who_last_used_the_old_app_gets_no_offer(courier):
    get_driver_state(courier)
    create_dollar_order(state="searching")

    run_task(dispatch_deliveries)

    assert find_open_offer(courier.id) is None


def test_old_app_cannot_accept(courier):
    order = create_dollar_order(state="searching")
    run_task(dispatch_deliveries)

    assert post_to_delivery(order, courier, "accept").status_code == 404


def test_old_app_does_not_receive_the_job(courier):
    create_dollar_order(state="picked_up", driver=courier)

    assert get_driver_state(courier)["delivery"] is None


@pytest.mark.parametrize(("state", "path"), [("searching", "active"), ("delivered", "finished")])
def test_only_the_current_app_lists_the_order(state, path):
    owner = create_dollar_order(state=state).owner

    item_counts = [
        len(create_caller(owner).get(f"/deliveries/{path}").json["items"])
        for create_caller in (create_app_client, create_client)
    ]

    assert item_counts == [1, 0]


def test_order_is_published_only_under_its_own_event(event_log):
    owner = create_dollar_order().owner
    db.session.commit()

    assert event_log.get_payloads(owner, "delivery:update") == []
    assert len(event_log.get_payloads(owner, "usd_delivery:update")) == 1
