import pytest

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from dev.factories.stores import create_store
from tests.helpers.clients import get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import post_to_delivery, request_ride


@pytest.fixture
def rider():
    return create_user()


def create_cancelled_rides(count, **columns):
    for _ in range(count):
        create_ride(state="cancelled", **columns)


def cancel_new_orders(count, state):
    store = create_store(coordinate=HAMRA)
    orders = [create_delivery(state=state, store=store) for _ in range(count)]
    for order in orders:
        post_to_delivery(order, store.owner, "cancel")
    return orders


@pytest.mark.parametrize(("cancellation_count", "expected_status"), [(4, 201), (5, 429)])
def test_cooldown_starts_at_five_cancellations_of_one_driver(
    rider, cancellation_count, expected_status
):
    driver = create_online_driver(HAMRA)
    create_cancelled_rides(cancellation_count, rider=rider, driver=driver)

    assert request_ride(rider, driver).status_code == expected_status


@pytest.mark.parametrize(("cancellation_count", "expected_status"), [(11, 201), (12, 429)])
def test_cooldown_starts_at_twelve_cancellations_in_total(
    rider, cancellation_count, expected_status
):
    create_cancelled_rides(cancellation_count, rider=rider)

    assert request_ride(rider, create_online_driver(HAMRA)).status_code == expected_status


def test_cancellations_by_driver_start_no_cooldown(rider):
    driver = create_online_driver(HAMRA)
    create_cancelled_rides(5, rider=rider, driver=driver, cancelled_by="driver")

    assert request_ride(rider, driver).status_code == 201


def test_cooldown_ends_after_retry_delay(rider):
    create_cancelled_rides(12, rider=rider)
    response = request_ride(rider, create_online_driver(HAMRA))

    advance_clock(seconds=response.json["error"]["details"]["retryAfterSeconds"])

    assert request_ride(rider, create_online_driver(HAMRA)).status_code == 201


def test_store_cooldown_starts_at_twelve_cancelled_searches():
    order, *_ = cancel_new_orders(12, "searching")

    assert get_error(post_to_delivery(order, order.store.owner, "resend")) == (429, "rate_limited")


def test_orders_cancelled_before_search_start_no_cooldown():
    order, *_ = cancel_new_orders(12, "awaiting_location")

    assert post_to_delivery(order, order.store.owner, "resend").json["state"] == "awaiting_location"
