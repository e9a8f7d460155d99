from collections.abc import Sequence
from dataclasses import dataclass

from zammour.deliveries.models import DeliveryOrder


@dataclass(frozen=True)
class Money:
    """Cash in two currencies, neither of which is ever converted into the other."""

    amount_lbp: int
    amount_usd_cents: int


def sum_goods(orders: Sequence[DeliveryOrder]) -> Money:
    return Money(
        sum(order.collect_amount_lbp or 0 for order in orders),
        sum(order.collect_amount_usd_cents or 0 for order in orders),
    )
