from typing import Any

from marshmallow import fields

from dev.seeds.accounts import ensure_test_user
from zammour.accounts.phone_numbers import normalize_phone
from zammour.accounts.schemas import PhoneSchema, SessionSchema
from zammour.accounts.sessions import issue_token
from zammour.core.auth.access import Role, allow_anonymous
from zammour.core.errors import NotFoundError
from zammour.core.http.api import Blueprint
from zammour.core.http.schemas import Schema
from zammour.core.runtime.adapters import get_adapters

blueprint = Blueprint("dev_sign_in", __name__)


class TestLoginSchema(Schema):
    role = fields.Enum(Role, by_value=True, required=True)


@blueprint.get("/sign-in-code")
@allow_anonymous
@blueprint.arguments(PhoneSchema, location="query")
def get_sign_in_code(query: dict[str, Any]) -> dict[str, Any]:
    code = get_adapters().code_sender.get_last_code(normalize_phone(query["phone"]))
    if code is None:
        raise NotFoundError("not_found", f"No code was sent to {query['phone']}")
    return {"code": code}


@blueprint.post("/test-login")
@allow_anonymous
@blueprint.arguments(TestLoginSchema)
@blueprint.response(200, SessionSchema)
def sign_in_test_user(body: dict[str, Any]) -> dict[str, Any]:
    user = ensure_test_user(body["role"])
    return {"token": issue_token(user), "user": user}
