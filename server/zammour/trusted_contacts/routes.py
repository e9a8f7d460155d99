from typing import Any
from uuid import UUID

from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page
from zammour.trusted_contacts import schemas, service
from zammour.trusted_contacts.models import TrustedContact

blueprint = Blueprint("trusted_contacts", __name__)


@blueprint.get("/trusted-contacts")
@require_user
@blueprint.response(200, schemas.TrustedContactPageSchema)
def list_trusted_contacts() -> Page[TrustedContact]:
    """List the user's trusted contacts, oldest first."""
    return Page(service.list_contacts(get_current_user()))


@blueprint.post("/trusted-contacts")
@require_user
@blueprint.arguments(schemas.TrustedContactInputSchema)
@blueprint.response(201, schemas.TrustedContactSchema)
def create_trusted_contact(body: dict[str, Any]) -> TrustedContact:
    """Add one of up to three contacts. Repeating a number renames its contact."""
    return service.save_contact(get_current_user(), **body)


@blueprint.delete("/trusted-contacts/<uuid:contact_id>")
@require_user
@blueprint.response(204)
def delete_trusted_contact(contact_id: UUID) -> None:
    """Remove a contact, if the user has it."""
    service.delete_contact(get_current_user(), contact_id)
