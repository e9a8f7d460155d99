"""Amounts as text for pages and pushes, in the current language and with Western digits."""

from flask_babel import gettext

# A dollar equivalent is rounded to 5 cents, as in the app.
DOLLAR_ROUNDING_STEPS = 20


def format_money(amount_lbp: int | None, amount_usd_cents: int | None = None) -> str:
    """Join the amounts that are not zero, as in "150,000 LBP + $12.50"."""
    parts = []
    if amount_lbp or not amount_usd_cents:
        parts.append(gettext("%(amount)s LBP", amount=f"{amount_lbp or 0:,}"))
    if amount_usd_cents:
        dollars = f"{amount_usd_cents / 100:,.2f}".removesuffix(".00")
        parts.append(gettext("$%(amount)s", amount=dollars))
    return " + ".join(parts)


def format_dollar_equivalent(
    amount_lbp: int | None, lbp_per_usd: int | None, amount_usd_cents: int | None = None
) -> str:
    """Format 250,000 at 89,500 as "≈ $2.80", left to right. Return "" without an amount or rate.

    `amount_usd_cents` is a total's part that is already in dollars.
    """
    if not (amount_lbp and lbp_per_usd):
        return ""
    step_count = int(amount_lbp * DOLLAR_ROUNDING_STEPS / lbp_per_usd + 0.5)
    dollars = step_count / DOLLAR_ROUNDING_STEPS + (amount_usd_cents or 0) / 100
    amount = f"\u2066≈ ${dollars:,.2f}\u2069"
    return gettext("%(amount)s in total", amount=amount) if amount_usd_cents else amount


def format_fare(amount_lbp: int | None, lbp_per_usd: int | None) -> str:
    """Format 250,000 at 89,500 as "250,000 LBP (≈ $2.80)", or as LBP alone without a rate."""
    equivalent = format_dollar_equivalent(amount_lbp, lbp_per_usd)
    return format_money(amount_lbp) + (f" ({equivalent})" if equivalent else "")
