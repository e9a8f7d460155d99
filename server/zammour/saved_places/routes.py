from uuid import UUID

from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page
from zammour.saved_places import service
from zammour.saved_places.models import SavedPlace
from zammour.saved_places.schemas import (
    SavedPlaceInputSchema,
    SavedPlacePageSchema,
    SavedPlaceSchema,
)
from zammour.saved_places.service import SavedPlaceInput

blueprint = Blueprint("saved_places", __name__)


@blueprint.get("/me/saved-places")
@require_user
@blueprint.response(200, SavedPlacePageSchema)
def list_saved_places() -> Page[SavedPlace]:
    """List all saved places: home, work, and then the others."""
    return Page(service.list_saved_places(get_current_user()))


@blueprint.post("/me/saved-places")
@require_user
@blueprint.arguments(SavedPlaceInputSchema)
@blueprint.response(201, SavedPlaceSchema)
def create_saved_place(place_input: SavedPlaceInput) -> SavedPlace:
    """Save a place. A new home or work replaces the previous one."""
    return service.save_place(get_current_user(), place_input)


@blueprint.put("/me/saved-places/<uuid:saved_place_id>")
@require_user
@blueprint.arguments(SavedPlaceInputSchema)
@blueprint.response(200, SavedPlaceSchema)
def update_saved_place(place_input: SavedPlaceInput, saved_place_id: UUID) -> SavedPlace:
    """Change a saved place's kind, label or location."""
    return service.update_saved_place(get_current_user(), saved_place_id, place_input)


@blueprint.delete("/me/saved-places/<uuid:saved_place_id>")
@require_user
@blueprint.response(204)
def delete_saved_place(saved_place_id: UUID) -> None:
    """Delete a saved place."""
    service.delete_saved_place(get_current_user(), saved_place_id)
