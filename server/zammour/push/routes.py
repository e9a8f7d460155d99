from typing import Any

from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.push import service
from zammour.push.schemas import PushTokenSchema

blueprint = Blueprint("push", __name__)


@blueprint.put("/me/push-token")
@require_user
@blueprint.arguments(PushTokenSchema)
@blueprint.response(204)
def register_push_token(body: dict[str, Any]) -> None:
    """Register the phone that receives this user's push messages."""
    service.register_push_token(get_current_user(), **body)
