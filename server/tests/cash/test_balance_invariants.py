"""Seeded sequences of deliveries, failures, handovers, receipts, retries and restarts."""

from collections import Counter
from dataclasses import dataclass

from hypothesis import HealthCheck, seed, settings, strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver
from dev.factories.rides import HAMRA
from dev.factories.stores import create_store
from tests.helpers.clients import create_app_client
from zammour.core.storage.database import db

SEED = 18
AMOUNT_FIELDS = ("amountLbp", "amountUsdCents")

party_indexes = strategies.integers(0, 1)
amounts = strategies.sampled_from([(0, 0), (90_000, 0), (1_075_000, 0), (0, 850), (0, 1200)])


@dataclass
class ExpectedOrder:
    id: str
    owner_id: str
    driver_id: str
    amounts: Counter
    kind: str
    is_owed: bool
    is_handed_over: bool = False


def sum_amounts(items):
    return Counter({field: sum(item[field] for item in items) for field in AMOUNT_FIELDS})


class CashMachine(RuleBasedStateMachine):
    orders = Bundle("orders")

    def __init__(self):
        super().__init__()
        self.stores = [create_store(coordinate=HAMRA) for _ in range(2)]
        self.drivers = [create_driver() for _ in range(2)]
        self.expected_orders = []
        self.sent_requests = []
        self.sign_in()

    def sign_in(self):
        users = [*self.drivers, *(store.owner for store in self.stores)]
        self.clients = {str(user.id): create_app_client(user) for user in users}

    def send_command(self, user_id, path, body):
        assert self.clients[user_id].post(path, json=body).status_code == 200
        self.sent_requests.append((user_id, path, body))

    @rule(
        target=orders,
        store_index=party_indexes,
        driver_index=party_indexes,
        amount=amounts,
        is_delivered=strategies.booleans(),
    )
    def end_order(self, store_index, driver_index, amount, is_delivered):
        row = create_delivery(
            state="picked_up",
            store=self.stores[store_index],
            driver=self.drivers[driver_index],
            collect_amount_lbp=amount[0],
            collect_amount_usd_cents=amount[1],
        )
        order = ExpectedOrder(
            *map(str, (row.id, row.owner_id, row.driver_id)),
            amounts=Counter(dict(zip(AMOUNT_FIELDS, amount, strict=True))),
            kind="cash" if is_delivered else "package",
            is_owed=any(amount) or not is_delivered,
        )
        action = "complete" if is_delivered else "fail"
        self.send_command(order.driver_id, f"/deliveries/{order.id}/{action}", {"reason": "other"})
        self.expected_orders.append(order)
        return order

    @rule(order=orders)
    def report_handover(self, order):
        self.send_command(order.driver_id, f"/{order.kind}-handovers", {"deliveryIds": [order.id]})
        order.is_handed_over = True

    @rule(batch=strategies.lists(orders, min_size=1, max_size=3))
    def confirm_receipt(self, batch):
        owner_id, kind = batch[0].owner_id, batch[0].kind
        path, body = f"/{kind}-receipts", {"deliveryIds": [order.id for order in batch]}
        if any((order.owner_id, order.kind) != (owner_id, kind) for order in batch):
            assert self.clients[owner_id].post(path, json=body).status_code in (404, 409)
            return
        self.send_command(owner_id, path, body)
        for order in batch:
            order.is_owed = False

    @precondition(lambda self: self.sent_requests)
    @rule(request_index=strategies.integers(0, 100))
    def retry_request(self, request_index):
        self.send_command(*self.sent_requests[request_index % len(self.sent_requests)])

    @rule()
    def restart_sessions(self):
        """End every user's session and the server's database connections."""
        for client in self.clients.values():
            client.post("/auth/sign-out")
        db.session.commit()
        db.engine.dispose()
        self.sign_in()

    @invariant()
    def check_balances(self):
        for user_id, client in self.clients.items():
            response = client.get("/cash-balances").json
            owed_orders = {
                order.id: order
                for order in self.expected_orders
                if order.is_owed and user_id in (order.owner_id, order.driver_id)
            }
            assert sorted(
                (order["id"], kind, balance["driverId"], order["handedOverAt"] is not None)
                for kind, key in (("cash", "items"), ("package", "packages"))
                for balance in response[key]
                for order in balance["orders"]
            ) == sorted(
                (order.id, order.kind, order.driver_id, order.is_handed_over)
                for order in owed_orders.values()
            )
            for balance in response["items"]:
                expected_amounts = [owed_orders[order["id"]].amounts for order in balance["orders"]]
                assert sum_amounts([balance]) == sum_amounts(expected_amounts)

    @rule()
    def check_collected_cash_is_held_or_received(self):
        for store in self.stores:
            client = self.clients[str(store.owner_id)]
            days = client.get("/cash-days").json["items"]
            held = sum_amounts(client.get("/cash-balances").json["items"])
            received = sum_amounts([day["received"] for day in days])
            assert sum_amounts([day["collected"] for day in days]) == held + received


def test_balances_always_agree_with_the_orders():
    run_state_machine_as_test(
        seed(SEED)(CashMachine),
        settings=settings(
            max_examples=5,
            stateful_step_count=20,
            deadline=None,
            database=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
