from datetime import date

from zammour.core.auth.access import Role, get_current_user, require_role
from zammour.core.http.api import Blueprint
from zammour.earnings import service
from zammour.earnings.schemas import DailyEarningsSchema, DateRangeSchema, EarningsSchema

blueprint = Blueprint("earnings", __name__)


@blueprint.get("/driver/earnings/today")
@require_role(Role.DRIVER)
@blueprint.response(200, DailyEarningsSchema)
def get_today_earnings() -> service.DailyEarnings:
    """Get the cash from today's rides and deliveries."""
    return service.calculate_today_earnings(get_current_user())


@blueprint.get("/driver/earnings")
@require_role(Role.DRIVER)
@blueprint.arguments(DateRangeSchema, location="query")
@blueprint.response(200, EarningsSchema)
def get_earnings(date_range: dict[str, date]) -> service.Earnings:
    """Get the totals and the jobs of up to 31 local days, including `from` and `to`."""
    return service.calculate_earnings(get_current_user(), **date_range)
