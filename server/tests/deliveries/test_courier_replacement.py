import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    build_location,
    enable_pushes,
    fetch_delivery,
    get_driver_state,
    list_pushes,
    post_to_delivery,
    run_task,
    upload_locations,
)
from zammour.deliveries.tasks import dispatch_deliveries


@pytest.fixture
def courier():
    return create_online_driver(HAMRA)


@pytest.fixture
def order(courier):
    """An order that `courier` accepted and then cancelled."""
    order = create_delivery(state="assigned", driver=courier)
    enable_pushes(order.store.owner)
    post_to_delivery(order, courier, "decline")
    return order


def resend_after_search_deadline(order, courier):
    advance_clock(minutes=20)
    run_task(dispatch_deliveries)
    upload_locations(courier, build_location(HAMRA))
    return post_to_delivery(order, order.store.owner, "resend")


def test_store_is_told_that_courier_cancelled(order):
    assert list_pushes(order.store.owner)[-1]["body"].startswith("The driver cancelled")


def test_customer_is_told_that_courier_cancelled(order):
    assert "Your driver cancelled" in create_client().get(f"/d/{order.link_token}").text


def test_cancellation_stays_in_timeline_after_next_courier_accepts(order):
    next_courier = create_online_driver(HAMRA)
    run_task(dispatch_deliveries)
    post_to_delivery(order, next_courier, "accept")

    body = fetch_delivery(order, order.store.owner)

    assert [entry["reason"] for entry in body["unassignments"]] == ["courier_cancelled"]
    assert body["replacementReason"] is None


def test_resent_order_is_offered_to_driver_who_declined_earlier_search(order, courier):
    resend_after_search_deadline(order, courier)

    assert get_driver_state(courier)["offer"]["deliveryId"] == str(order.id)


def test_resent_order_has_no_replacement_reason(order, courier):
    assert resend_after_search_deadline(order, courier).json["replacementReason"] is None
