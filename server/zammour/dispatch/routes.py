from zammour.core.auth.access import get_current_user, require_user
from zammour.core.coordinates import Coordinate
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page
from zammour.core.http.schemas import CoordinateSchema
from zammour.dispatch import nearby_drivers
from zammour.dispatch.schemas import NearbyDriverPageSchema

blueprint = Blueprint("dispatch", __name__)


@blueprint.get("/drivers/nearby")
@require_user
@blueprint.arguments(CoordinateSchema, location="query")
@blueprint.response(200, NearbyDriverPageSchema)
def list_nearby_drivers(pickup: Coordinate) -> Page[nearby_drivers.NearbyDriver]:
    """List up to 20 available drivers, by road ETA, with positions rounded to about 100 m."""
    return Page(nearby_drivers.list_nearby_drivers(get_current_user(), pickup))
