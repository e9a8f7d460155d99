from typing import Any
from uuid import UUID

from marshmallow import fields

from dev.factories import applications as factories
from zammour.accounts.models import User
from zammour.applications.models import DriverApplication
from zammour.applications.schemas import ApplicationFieldsSchema, ApplicationSchema
from zammour.core.auth.access import allow_anonymous
from zammour.core.http.api import Blueprint
from zammour.core.http.schemas import Schema
from zammour.core.storage.transactions import get_row

blueprint = Blueprint("dev_applications", __name__)


class TestApplicationSchema(ApplicationFieldsSchema):
    user_id = fields.UUID(required=True)
    is_draft = fields.Boolean(load_default=False)


class TestReviewSchema(Schema):
    flags = fields.Dict(keys=fields.String(), values=fields.String())
    rejection_note = fields.String()
    licence_valid_days = fields.Integer()


@blueprint.post("/applications")
@allow_anonymous
@blueprint.arguments(TestApplicationSchema, as_kwargs=True)
@blueprint.response(201, ApplicationSchema)
def create_test_application(
    user_id: UUID, is_draft: bool, **field_values: Any
) -> DriverApplication:
    """Create a complete application with specimen photos, submitted unless `isDraft`."""
    create = factories.create_draft_application if is_draft else factories.create_application
    return create(get_row(User, User.id == user_id), **field_values)


@blueprint.post("/applications/<uuid:application_id>/review")
@allow_anonymous
@blueprint.arguments(TestReviewSchema)
@blueprint.response(200, ApplicationSchema)
def review_test_application(body: dict[str, Any], application_id: UUID) -> DriverApplication:
    """Flag with `flags` (notes by item), reject with `rejectionNote`, or else approve."""
    application = get_row(DriverApplication, DriverApplication.id == application_id)
    if "flags" in body:
        return factories.flag_application(application, body["flags"])
    if "rejection_note" in body:
        return factories.reject_application(application, body["rejection_note"])
    return factories.approve_application(application, **body)
