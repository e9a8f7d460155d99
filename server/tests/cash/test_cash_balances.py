from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver
from dev.factories.rides import HAMRA
from dev.factories.stores import create_store
from tests.helpers.cash import fetch_balances, list_amounts, post_orders
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import enable_pushes, fetch_delivery, list_pushes
from zammour.cash.balances import DriverDebt, sum_driver_debts
from zammour.cash.money import Money


def fetch_days(owner, **query):
    return create_client(owner).get("/cash-days", query_string=query).json


def test_store_and_driver_see_the_same_sum(store, courier, deliver_order):
    deliver_order()
    deliver_order(collect_amount_lbp=1_075_000)

    assert list_amounts(store.owner) == list_amounts(courier) == [1_675_000]


def test_dollars_are_summed_apart_from_pounds(store, deliver_order):
    deliver_order()
    deliver_order(collect_amount_lbp=None, collect_amount_usd_cents=1250)

    [balance] = fetch_balances(store.owner)["items"]

    assert (balance["amountLbp"], balance["amountUsdCents"]) == (600_000, 1250)


def test_store_groups_by_driver_and_driver_by_branch(store, courier, deliver_order):
    deliver_order()
    deliver_order(store=create_store(store.owner, coordinate=HAMRA))

    assert (list_amounts(store.owner), list_amounts(courier)) == ([1_200_000], [600_000] * 2)


def test_prepaid_order_is_not_owed(store, deliver_order):
    deliver_order(collect_amount_lbp=None)

    assert list_amounts(store.owner) == []


def test_owner_owes_nothing_for_own_delivery(courier, deliver_order):
    deliver_order(store=create_store(courier, coordinate=HAMRA))

    assert list_amounts(courier) == []


def test_driver_balance_omits_customer_name(courier, deliver_order):
    deliver_order()

    [balance] = fetch_balances(courier)["items"]

    assert [order["customerName"] for order in balance["orders"]] == [""]


def test_handover_does_not_settle(store, courier, deliver_order):
    post_orders(courier, "/cash-handovers", deliver_order())

    [balance] = fetch_balances(store.owner)["items"]

    assert balance["amountLbp"] == 600_000
    assert balance["orders"][0]["handedOverAt"] is not None


def test_repeated_handover_pushes_once(store, courier, deliver_order):
    order = deliver_order()
    enable_pushes(store.owner)

    post_orders(courier, "/cash-handovers", order)
    post_orders(courier, "/cash-handovers", order)

    [push] = list_pushes(store.owner)
    assert "600,000 LBP" in push["body"]


def test_receipt_settles_only_its_orders(store, courier, deliver_order):
    order = deliver_order()
    deliver_order(collect_amount_lbp=90_000)

    post_orders(store.owner, "/cash-receipts", order)

    assert list_amounts(store.owner) == list_amounts(courier) == [90_000]


def test_receipt_with_order_of_another_store_settles_nothing(store, deliver_order):
    orders = deliver_order(), create_delivery(state="delivered", collect_amount_lbp=90_000)

    response = post_orders(store.owner, "/cash-receipts", *orders)

    assert get_error(response) == (404, "not_found")
    assert list_amounts(store.owner) == [600_000]


def test_receipt_before_delivery_is_rejected(store, deliver_order):
    response = post_orders(store.owner, "/cash-receipts", deliver_order(state="picked_up"))

    assert get_error(response) == (409, "invalid_transition")


def test_store_has_driver_phone_until_receipt(store, courier, deliver_order):
    order = deliver_order()
    assert fetch_delivery(order, store.owner)["driverPhone"] == courier.phone

    post_orders(store.owner, "/cash-receipts", order)

    assert fetch_delivery(order, store.owner)["driverPhone"] is None


def test_cash_is_received_on_the_day_of_its_receipt(store, deliver_order):
    order = deliver_order()
    advance_clock(days=1)
    post_orders(store.owner, "/cash-receipts", order)

    totals = [
        (day["deliveryCount"], day["collected"]["amountLbp"], day["received"]["amountLbp"])
        for day in fetch_days(store.owner)["items"]
    ]

    assert totals == [(0, 0, 600_000), (1, 600_000, 0)]


def test_next_page_skips_days_without_activity(store, deliver_order):
    deliver_order()
    advance_clock(days=20)

    page = fetch_days(store.owner, cursor=fetch_days(store.owner)["nextCursor"])

    assert [day["deliveryCount"] for day in page["items"]] == [1]
    assert page["nextCursor"] is None


def test_debts_are_summed_for_the_given_drivers(courier, deliver_order):
    oldest_order = deliver_order()
    advance_clock(minutes=1)
    deliver_order(driver=create_driver())
    deliver_order()

    debts = sum_driver_debts([courier.id])

    assert debts == {courier.id: DriverDebt(Money(1_200_000, 0), oldest_order.ended_at)}
