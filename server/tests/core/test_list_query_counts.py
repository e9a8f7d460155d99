from datetime import timedelta

import pytest

from dev.factories.accounts import generate_phone
from dev.factories.deliveries import create_delivery, create_failed_delivery
from dev.factories.drivers import create_driver
from dev.factories.gifts import create_gift, create_reservation
from dev.factories.points import credit_points
from dev.factories.rides import HAMRA, create_ride
from dev.factories.stores import create_store
from dev.factories.support import create_ticket
from tests.helpers.clients import count_queries, create_client
from zammour.core.runtime.clock import get_now


def create_owned_delivery(owner, state, **options):
    create_delivery(state=state, store=create_store(owner, coordinate=HAMRA), **options)


def create_open_and_failed_orders(owner):
    create_owned_delivery(owner, "picked_up")
    create_failed_delivery(store=create_store(owner, coordinate=HAMRA))


def create_cash_and_package_debts(owner):
    create_owned_delivery(owner, "delivered", collect_amount_lbp=250_000)
    create_failed_delivery(store=create_store(owner, coordinate=HAMRA))


def create_delivery_on_earlier_day(owner):
    order = create_delivery(state="delivered", store=create_store(owner, coordinate=HAMRA))
    order.ended_at -= timedelta(days=order.number - 1)


def create_paid_reservation(user):
    credit_points(user, 100)
    create_reservation(user)


ITEM_FACTORIES = {
    "/rides": lambda user: create_ride(state="completed", rider=user),
    "/rides?role=driver": lambda user: create_ride(state="completed", driver=user),
    "/deliveries/active": create_open_and_failed_orders,
    "/deliveries/finished": lambda user: create_owned_delivery(user, "delivered"),
    "/deliveries/finished?query=nour": lambda user: create_owned_delivery(user, "delivered"),
    "/customers": lambda user: create_owned_delivery(
        user, "delivered", customer_phone=generate_phone()
    ),
    "/cash-balances": create_cash_and_package_debts,
    "/cash-days": create_delivery_on_earlier_day,
    "/points/entries": lambda user: credit_points(user, 10),
    "/gifts": lambda _user: create_gift(),
    "/reservations": create_paid_reservation,
    "/reservations/active": create_paid_reservation,
    "/stores": create_store,
    "/tickets/jobs": lambda user: create_ride(state="completed", rider=user),
    "/tickets": lambda user: create_ticket(user, ride=create_ride(state="completed", rider=user)),
}


@pytest.mark.parametrize("path", ITEM_FACTORIES)
def test_query_count_does_not_depend_on_item_count(path):
    user, create_item = create_driver(), ITEM_FACTORIES[path]
    client = create_client(user)
    create_item(user)
    expected_count = count_queries(client, path)

    for _ in range(3):
        create_item(user)

    assert len(client.get(path).json["items"]) == 4
    assert count_queries(client, path) == expected_count


def test_query_count_of_earnings_does_not_depend_on_job_count():
    driver, today = create_driver(), get_now().date()
    path = f"/driver/earnings?from={today}&to={today + timedelta(days=1)}"
    client = create_client(driver)
    expected_count = count_queries(client, path)

    for _ in range(2):
        create_ride(state="completed", driver=driver)
        create_delivery(state="delivered", driver=driver)

    assert len(client.get(path).json["jobs"]) == 4
    assert count_queries(client, path) == expected_count
