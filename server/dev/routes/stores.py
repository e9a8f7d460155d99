from typing import Any

from marshmallow import fields

from dev.factories.stores import create_store
from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.schemas import CoordinateSchema, Schema
from zammour.stores.models import Store
from zammour.stores.schemas import StoreSchema

blueprint = Blueprint("dev_stores", __name__)


class TestBranchSchema(Schema):
    name = fields.String(required=True)
    coordinate = fields.Nested(CoordinateSchema, required=True)


@blueprint.post("/stores")
@require_user
@blueprint.arguments(TestBranchSchema)
@blueprint.response(201, StoreSchema)
def create_test_branch(body: dict[str, Any]) -> Store:
    """Add a branch for the caller, who thereby gets the store role."""
    return create_store(get_current_user(), **body)
