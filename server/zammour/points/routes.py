from typing import Any

from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import PageQuerySchema
from zammour.points import service
from zammour.points.schemas import PointsEntryPageSchema

blueprint = Blueprint("points", __name__)


@blueprint.get("/points/entries")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PointsEntryPageSchema)
def list_points_entries(query: dict[str, Any]) -> dict[str, Any]:
    """List the user's ledger, newest first, with the total of the points on hold."""
    user = get_current_user()
    page = service.list_entries(user, **query)
    return {**vars(page), "points_on_hold": service.sum_held_points(user)}
