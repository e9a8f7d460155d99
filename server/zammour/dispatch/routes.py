from zammour.core.auth.access import Role, get_current_user, require_role, require_user
from zammour.core.coordinates import Coordinate
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page
from zammour.core.http.schemas import CoordinateSchema
from zammour.dispatch import demand, nearby_drivers
from zammour.dispatch.schemas import BusyAreaPageSchema, NearbyDriverPageSchema

blueprint = Blueprint("dispatch", __name__)


@blueprint.get("/drivers/nearby")
@require_user
@blueprint.arguments(CoordinateSchema, location="query")
@blueprint.response(200, NearbyDriverPageSchema)
def list_nearby_drivers(pickup: Coordinate) -> Page[nearby_drivers.NearbyDriver]:
    """List up to 20 available drivers, by road ETA, with positions rounded to about 100 m."""
    return Page(nearby_drivers.search_nearby_drivers(get_current_user(), pickup))


@blueprint.get("/driver/busy-areas")
@require_role(Role.DRIVER)
@blueprint.response(200, BusyAreaPageSchema)
def list_busy_areas() -> Page[demand.BusyArea]:
    """List where at least 3 riders have looked for a driver in the last 30 minutes."""
    return Page(demand.list_busy_areas())
