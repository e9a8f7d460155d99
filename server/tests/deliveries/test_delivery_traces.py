import pytest

from dev.factories.deliveries import create_delivery
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import AIRPORT, build_location, upload_locations
from zammour.core.runtime.clock import get_now
from zammour.core.storage.transactions import count_rows
from zammour.deliveries.driver_steps import complete_delivery
from zammour.deliveries.retention import anonymize_deliveries_before
from zammour.deliveries.traces import fetch_delivery_path
from zammour.metering.models import JobFix


@pytest.fixture
def order():
    """Return a delivered order with a fix at its store, and a spoofed one."""
    order = create_delivery(state="picked_up")
    for coordinate in (order.pickup, AIRPORT):
        advance_clock(seconds=5)
        upload_locations(order.driver.user, build_location(coordinate))
    return complete_delivery(order.id, order.driver.user)


def test_courier_path_omits_spoofed_fix(order):
    assert fetch_delivery_path(order) == [order.pickup]


@pytest.mark.parametrize("role", ["courier", "owner"])
def test_account_deletion_erases_trace(order, role):
    create_client(order.owner if role == "owner" else order.driver.user).delete("/me")

    assert count_rows(JobFix) == 0


def test_trace_expires_with_customer_address(order):
    advance_clock(seconds=1)

    anonymize_deliveries_before(get_now())

    assert count_rows(JobFix) == 0
