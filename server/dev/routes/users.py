from typing import Any
from uuid import UUID

from marshmallow import fields, validate

from dev.factories.accounts import create_user
from dev.factories.drivers import add_driver_profile
from dev.factories.points import MAX_POINTS, credit_points
from dev.factories.stores import create_store
from zammour.accounts.models import User
from zammour.accounts.schemas import SessionSchema
from zammour.accounts.sessions import issue_token
from zammour.core.auth.access import Role, allow_anonymous
from zammour.core.http.api import Blueprint
from zammour.core.http.schemas import Schema
from zammour.core.locales import Locale
from zammour.core.storage.transactions import get_row
from zammour.stores.models import Store
from zammour.stores.service import add_counter_staff

blueprint = Blueprint("dev_users", __name__)


class TestUserSchema(Schema):
    name = fields.String()
    locale = fields.Enum(Locale, by_value=True)
    roles = fields.List(fields.Enum(Role, by_value=True))
    points_balance = fields.Integer(load_default=0, validate=validate.Range(0, MAX_POINTS))
    store_id = fields.UUID(load_default=None)


class TestSessionSchema(SessionSchema):
    store_id = fields.UUID(required=True, allow_none=True)


@blueprint.post("/users")
@allow_anonymous
@blueprint.arguments(TestUserSchema)
@blueprint.response(201, TestSessionSchema)
def create_test_user(body: dict[str, Any]) -> dict[str, Any]:
    points_balance = body.pop("points_balance")
    store_id = body.pop("store_id")
    user = create_user(**body)
    credit_points(user, points_balance)
    if Role.DRIVER in user.roles:
        add_driver_profile(user)
    return {"token": issue_token(user), "user": user, "store_id": _assign_store(user, store_id)}


def _assign_store(user: User, counter_store_id: UUID | None) -> UUID | None:
    """Give an owner a new store and counter staff their store. Return the store's ID."""
    owned_store_id = create_store(user).id if Role.STORE in user.roles else None
    if Role.COUNTER in user.roles:
        counter_store_id = counter_store_id or owned_store_id or create_store().id
        add_counter_staff(get_row(Store, Store.id == counter_store_id), user)
    return owned_store_id or counter_store_id
