from collections.abc import Sequence
from dataclasses import dataclass

from flask_babel import gettext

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


def format_cash(amount_lbp: int | None, amount_usd_cents: int | None) -> str:
    """Join the amounts that are not zero, as in "150,000 LBP + $12.50"."""
    parts = []
    if amount_lbp or not amount_usd_cents:
        parts.append(gettext("%(amount)s LBP", amount=f"{amount_lbp or 0:,}"))
    if amount_usd_cents:
        dollars = f"{amount_usd_cents / 100:,.2f}".removesuffix(".00")
        parts.append(gettext("$%(amount)s", amount=dollars))
    return " + ".join(parts)
