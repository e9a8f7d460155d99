from tests.helpers.cash import fetch_balances, list_amounts, post_orders
from tests.helpers.clients import create_client
from tests.helpers.trips import enable_pushes, list_pushes


def delete_account(user):
    assert create_client(user).delete("/me").status_code == 204


def test_store_is_told_what_a_deleted_driver_owes(store, courier, deliver_order, fail_order):
    deliver_order()
    fail_order()
    driver_name = courier.name
    enable_pushes(store.owner)

    delete_account(courier)

    [push] = list_pushes(store.owner)
    assert push["title"] == driver_name
    assert "600,000 LBP + the package of order 2" in push["body"]


def test_debt_outlives_the_driver_account(store, courier, deliver_order):
    deliver_order()

    delete_account(courier)

    [balance] = fetch_balances(store.owner)["items"]
    assert (balance["amountLbp"], balance["driver"]["name"]) == (600_000, None)


def test_driver_is_told_that_the_owner_is_deleted(store, courier, deliver_order):
    deliver_order()
    enable_pushes(courier)

    delete_account(store.owner)

    [push] = list_pushes(courier)
    assert "You still hold 600,000 LBP" in push["body"]


def test_handover_settles_once_the_owner_is_deleted(store, courier, deliver_order):
    order = deliver_order()
    delete_account(store.owner)

    post_orders(courier, "/cash-handovers", order)

    assert list_amounts(courier) == []


def test_owner_deletion_settles_what_was_handed_over(store, courier, deliver_order):
    post_orders(courier, "/cash-handovers", deliver_order())

    delete_account(store.owner)

    assert list_amounts(courier) == []
