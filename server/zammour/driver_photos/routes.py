from typing import Any
from uuid import UUID

from flask import Response
from marshmallow import fields

from zammour.core.auth.access import Role, allow_anonymous, get_current_user, require_role
from zammour.core.http.api import Blueprint
from zammour.core.http.schemas import Schema
from zammour.driver_photos import service
from zammour.drivers.models import DriverProfile
from zammour.drivers.schemas import DriverProfileSchema
from zammour.photos.service import send_photo

blueprint = Blueprint("driver_photos", __name__)


class PhotoConsentSchema(Schema):
    has_photo_consent = fields.Boolean(required=True)


@blueprint.put("/driver/photo-consent")
@require_role(Role.DRIVER)
@blueprint.arguments(PhotoConsentSchema)
@blueprint.response(200, DriverProfileSchema)
def set_photo_consent(body: dict[str, Any]) -> DriverProfile:
    """Show a small copy of the approved selfie to riders and customers, or delete that copy."""
    return service.set_photo_consent(get_current_user(), **body)


@blueprint.get("/driver-photos/<uuid:photo_id>")
@allow_anonymous
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_driver_photo(photo_id: UUID) -> Response:
    """Download the photo at a driver's photoUrl. Each consent gets a new random ID."""
    response = send_photo(service.get_photo_path(photo_id))
    response.headers["Cache-Control"] = "private, max-age=3600"
    return response
