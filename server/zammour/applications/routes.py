from typing import Any
from uuid import UUID

from flask import Response

from zammour.applications import service
from zammour.applications.models import DriverApplication, PhotoKind
from zammour.applications.schemas import (
    ApplicationFieldsSchema,
    ApplicationSchema,
    CurrentApplicationSchema,
    DriverUpdateSchema,
    PhotoUploadSchema,
    SubmissionSchema,
)
from zammour.core.auth.access import Role, get_current_user, require_role, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.idempotency import make_idempotent
from zammour.photos.service import allow_photo_upload, send_photo

PHOTO_RULE = f"/applications/<uuid:application_id>/photos/<any({', '.join(PhotoKind)}):kind>"

blueprint = Blueprint("applications", __name__)


@blueprint.get("/applications/current")
@require_user
@blueprint.response(200, CurrentApplicationSchema)
def get_current_application() -> dict[str, Any]:
    """Get the user's newest driver application, in any state."""
    return {"application": service.find_current_application(get_current_user())}


@blueprint.post("/applications")
@require_user
@make_idempotent
@blueprint.arguments(ApplicationFieldsSchema)
@blueprint.response(201, ApplicationSchema)
def create_application(body: dict[str, Any]) -> DriverApplication:
    """Start a draft."""
    return service.create_application(get_current_user(), **body)


@blueprint.post("/applications/updates")
@require_role(Role.DRIVER)
@blueprint.arguments(DriverUpdateSchema)
@blueprint.response(200, ApplicationSchema)
def start_driver_update(body: dict[str, Any]) -> DriverApplication:
    """Start or resume a draft that has only a new licence, vehicle or proof of identity."""
    return service.start_driver_update(get_current_user(), body["kind"])


@blueprint.patch("/applications/<uuid:application_id>")
@require_user
@blueprint.arguments(ApplicationFieldsSchema)
@blueprint.response(200, ApplicationSchema)
def update_application(body: dict[str, Any], application_id: UUID) -> DriverApplication:
    """Change fields of a draft, or flagged fields."""
    return service.update_application(application_id, get_current_user(), **body)


@blueprint.put(PHOTO_RULE)
@allow_photo_upload
@require_user
@blueprint.arguments(PhotoUploadSchema, location="files")
@blueprint.response(200, ApplicationSchema)
def upload_application_photo(
    files: dict[str, Any], application_id: UUID, kind: str
) -> DriverApplication:
    """Add or replace a photo of a draft, or a flagged photo."""
    return service.set_photo(application_id, get_current_user(), PhotoKind(kind), files["file"])


@blueprint.get(PHOTO_RULE)
@require_user
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def download_application_photo(application_id: UUID, kind: str) -> Response:
    """Get a photo, as a reviewer, or as its applicant before the decision."""
    return send_photo(service.get_photo_path(application_id, get_current_user(), kind))


@blueprint.post("/applications/<uuid:application_id>/submit")
@require_user
@blueprint.arguments(SubmissionSchema, required=False)
@blueprint.response(200, ApplicationSchema)
def submit_application(body: dict[str, Any], application_id: UUID) -> DriverApplication:
    """Send a complete draft, or a corrected application, for review."""
    return service.submit_application(application_id, get_current_user(), **body)
