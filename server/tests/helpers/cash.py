from tests.helpers.clients import create_client


def fetch_balances(user):
    return create_client(user).get("/cash-balances").json


def list_amounts(user):
    return [balance["amountLbp"] for balance in fetch_balances(user)["items"]]


def list_package_numbers(user):
    balances = fetch_balances(user)["packages"]
    return sorted(order["number"] for balance in balances for order in balance["orders"])


def post_orders(user, path, *orders):
    return create_client(user).post(path, json={"deliveryIds": [order.id for order in orders]})
