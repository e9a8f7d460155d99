from zammour.core.auth.access import Role, get_current_user, require_role
from zammour.core.http.api import Blueprint
from zammour.earnings import service
from zammour.earnings.schemas import DailyEarningsSchema

blueprint = Blueprint("earnings", __name__)


@blueprint.get("/driver/earnings/today")
@require_role(Role.DRIVER)
@blueprint.response(200, DailyEarningsSchema)
def get_today_earnings() -> service.DailyEarnings:
    """Get the cash from today's rides and deliveries."""
    return service.calculate_today_earnings(get_current_user())
