from typing import Any

from zammour.core.auth.access import require_user
from zammour.core.auth.tokens import get_token_claims
from zammour.core.http.api import Blueprint
from zammour.core.http.schemas import Schema, Text
from zammour.push import tokens

blueprint = Blueprint("push", __name__)


class PushTokenSchema(Schema):
    token = Text(required=True, max_length=500)


@blueprint.put("/me/push-token")
@require_user
@blueprint.arguments(PushTokenSchema)
@blueprint.response(204)
def register_push_token(body: dict[str, Any]) -> None:
    """Register this session's phone for push messages."""
    tokens.register_push_token(get_token_claims().session_id, **body)
