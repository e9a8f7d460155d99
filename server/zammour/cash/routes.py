from typing import Any

from zammour.cash import schemas, settlement
from zammour.cash.balances import Balances, list_balances
from zammour.cash.daily_totals import CashDay, list_cash_days
from zammour.core.auth.access import Role, get_current_user, require_role, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page
from zammour.deliveries.models import DebtKind

blueprint = Blueprint("cash", __name__)


@blueprint.get("/cash-balances")
@require_user
@blueprint.response(200, schemas.BalancesSchema)
def list_cash_balances() -> Balances:
    """List unsettled cash and packages: a store's by driver, and a driver's by branch."""
    return list_balances(get_current_user())


@blueprint.get("/cash-days")
@require_role(Role.STORE)
@blueprint.arguments(schemas.CashDayQuerySchema, location="query")
@blueprint.response(200, schemas.CashDayPageSchema)
def list_daily_totals(query: dict[str, Any]) -> Page[CashDay]:
    """List the store's totals for today, and for each earlier day with a delivery or a receipt."""
    return list_cash_days(get_current_user(), **query)


@blueprint.post("/cash-handovers")
@require_role(Role.DRIVER)
@blueprint.arguments(schemas.DeliveryIdsSchema)
@blueprint.response(200, schemas.BalancesSchema)
def report_cash_handover(body: dict[str, Any]) -> Balances:
    """Tell the store that these orders' cash is handed over. It stays owed until the receipt."""
    settlement.report_handover(get_current_user(), DebtKind.CASH, **body)
    return list_balances(get_current_user())


@blueprint.post("/cash-receipts")
@require_role(Role.STORE)
@blueprint.arguments(schemas.DeliveryIdsSchema)
@blueprint.response(200, schemas.BalancesSchema)
def confirm_cash_receipt(body: dict[str, Any]) -> Balances:
    """Settle the cash of these delivered orders."""
    settlement.confirm_receipt(get_current_user(), DebtKind.CASH, **body)
    return list_balances(get_current_user())


@blueprint.post("/package-handovers")
@require_role(Role.DRIVER)
@blueprint.arguments(schemas.DeliveryIdsSchema)
@blueprint.response(200, schemas.BalancesSchema)
def report_package_handover(body: dict[str, Any]) -> Balances:
    """Tell the store that these packages are returned. They stay owed until the receipt."""
    settlement.report_handover(get_current_user(), DebtKind.PACKAGE, **body)
    return list_balances(get_current_user())


@blueprint.post("/package-receipts")
@require_role(Role.STORE)
@blueprint.arguments(schemas.DeliveryIdsSchema)
@blueprint.response(200, schemas.BalancesSchema)
def confirm_package_receipt(body: dict[str, Any]) -> Balances:
    """Confirm the return of these undelivered packages."""
    settlement.confirm_receipt(get_current_user(), DebtKind.PACKAGE, **body)
    return list_balances(get_current_user())


@blueprint.post("/debt-reminders")
@require_role(Role.DRIVER)
@blueprint.arguments(schemas.RemindersSchema)
@blueprint.response(200, schemas.BalancesSchema)
def import_debt_reminders(body: dict[str, Any]) -> Balances:
    """Record the cash and the package that app 1.1.0 had stored on the driver's phone."""
    amounts_lbp = {reminder["store_id"]: reminder["amount_lbp"] for reminder in body["cash"]}
    settlement.import_reminders(get_current_user(), amounts_lbp, body["package_ids"])
    return list_balances(get_current_user())
