from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Money:
    """Cash in two currencies, neither of which is ever converted into the other."""

    amount_lbp: int
    amount_usd_cents: int


class OrderAmounts(Protocol):
    @property
    def collect_amount_lbp(self) -> int | None: ...

    @property
    def collect_amount_usd_cents(self) -> int | None: ...


def sum_goods(orders: Sequence[OrderAmounts]) -> Money:
    return Money(
        sum(order.collect_amount_lbp or 0 for order in orders),
        sum(order.collect_amount_usd_cents or 0 for order in orders),
    )
