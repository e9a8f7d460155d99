from typing import Any

from marshmallow import fields, validate

from dev.factories.gifts import create_gift
from dev.factories.points import MAX_POINTS
from zammour.core.auth.access import allow_anonymous
from zammour.core.http.api import Blueprint
from zammour.core.http.schemas import Schema
from zammour.core.storage.transactions import get_row
from zammour.gifts.models import Gift
from zammour.gifts.schemas import GiftSchema
from zammour.stores.models import Store

MAX_STOCK = 1_000_000_000

blueprint = Blueprint("dev_gifts", __name__)


class TestGiftSchema(Schema):
    store_id = fields.UUID(required=True)
    cost_points = fields.Integer(required=True, validate=validate.Range(1, MAX_POINTS))
    stock = fields.Integer(required=True, validate=validate.Range(0, MAX_STOCK))


@blueprint.post("/gifts")
@allow_anonymous
@blueprint.arguments(TestGiftSchema)
@blueprint.response(201, GiftSchema)
def create_test_gift(body: dict[str, Any]) -> Gift:
    store = get_row(Store, Store.id == body["store_id"])
    return create_gift(store, cost_points=body["cost_points"], stock=body["stock"])
