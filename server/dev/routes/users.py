from typing import Any

from marshmallow import fields

from dev.factories.accounts import create_user
from zammour.accounts.schemas import SessionSchema
from zammour.accounts.sessions import issue_token
from zammour.core.access import Role, allow_anonymous
from zammour.core.api import Blueprint
from zammour.core.locales import Locale
from zammour.core.schemas import Schema

blueprint = Blueprint("dev_users", __name__)


class TestUserSchema(Schema):
    name = fields.String()
    locale = fields.Enum(Locale, by_value=True)
    roles = fields.List(fields.Enum(Role, by_value=True))


@blueprint.post("/users")
@allow_anonymous
@blueprint.arguments(TestUserSchema)
@blueprint.response(201, SessionSchema)
def create_test_user(body: dict[str, Any]) -> dict[str, Any]:
    user = create_user(**body)
    return {"token": issue_token(user), "user": user}
