from typing import Any

from dev.factories.rides import create_held_award
from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint

blueprint = Blueprint("dev_point_holds", __name__)


@blueprint.post("/point-holds")
@require_user
def create_test_hold() -> tuple[dict[str, Any], int]:
    """Give the caller a ride with points on hold, which the dev entry's limit never produces."""
    return {"id": create_held_award(get_current_user()).id}, 201
