from typing import Any

from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page, PageQuerySchema
from zammour.points import service
from zammour.points.schemas import PointsEntryPageSchema

blueprint = Blueprint("points", __name__)


@blueprint.get("/points/entries")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PointsEntryPageSchema)
def list_points_entries(query: dict[str, Any]) -> Page[Any]:
    """List the user's ledger, newest first."""
    return service.list_entries(get_current_user(), **query)
