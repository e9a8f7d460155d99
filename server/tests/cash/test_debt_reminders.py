"""`debt=None` makes an order like one that ended under 1.1.0."""

from dev.factories.drivers import create_driver
from tests.helpers.cash import list_amounts, list_package_numbers, post_orders
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock


def post_reminders(driver, store, amount_lbp=0, packages=()):
    cash = [{"storeId": store.id, "amountLbp": amount_lbp}]
    body = {"cash": cash, "packageIds": [order.id for order in packages]}
    assert create_client(driver).post("/debt-reminders", json=body).status_code == 200


def test_reminder_opens_the_latest_orders_that_it_covers(store, courier, deliver_order):
    for amount_lbp in (100_000, 200_000, 400_000):
        deliver_order(collect_amount_lbp=amount_lbp, debt=None)
        advance_clock(minutes=1)

    post_reminders(courier, store, 600_000)

    assert list_amounts(store.owner) == [600_000]


def test_reminder_includes_orders_that_are_already_owed(store, courier, deliver_order):
    deliver_order(debt=None)
    advance_clock(minutes=1)
    deliver_order()

    post_reminders(courier, store, 600_000)

    assert list_amounts(store.owner) == [600_000]


def test_repeated_reminder_does_not_undo_a_receipt(store, courier, deliver_order):
    order = deliver_order(debt=None)
    post_reminders(courier, store, 600_000)
    post_orders(store.owner, "/cash-receipts", order)

    post_reminders(courier, store, 600_000)

    assert list_amounts(store.owner) == []


def test_reminder_opens_a_package(store, courier, fail_order):
    post_reminders(courier, store, packages=[fail_order(debt=None)])

    assert list_package_numbers(store.owner) == [1]


def test_reminder_cannot_open_debt_of_another_driver(store, deliver_order):
    post_reminders(create_driver(), store, 600_000, packages=[deliver_order(debt=None)])

    assert list_amounts(store.owner) == []
