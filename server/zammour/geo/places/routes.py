from typing import Any

from flask import request

from zammour.core.auth.access import get_current_user, require_user
from zammour.core.coordinates import Coordinate
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page
from zammour.core.http.schemas import CoordinateSchema
from zammour.core.locales import Locale
from zammour.geo.places import service
from zammour.geo.places.schemas import (
    PlacePageSchema,
    PlaceQuerySchema,
    ReverseGeocodedPlaceSchema,
)
from zammour.geo.places.service import PlaceResult

blueprint = Blueprint("places", __name__)


@blueprint.get("/places")
@require_user
@blueprint.arguments(PlaceQuerySchema, location="query")
@blueprint.response(200, PlacePageSchema)
def search_places(arguments: dict[str, Any]) -> Page[PlaceResult]:
    """Search by name, category or pasted location. `lat` and `lng` favour nearby places."""
    return service.search_places(**arguments, locale=_get_response_locale())


@blueprint.get("/places/reverse")
@require_user
@blueprint.arguments(CoordinateSchema, location="query")
@blueprint.response(200, ReverseGeocodedPlaceSchema)
def reverse_geocode(coordinate: Coordinate) -> PlaceResult:
    """Describe a coordinate, and report whether it is inside the service area."""
    return service.find_place_at(coordinate, _get_response_locale())


def _get_response_locale() -> Locale:
    return Locale(request.accept_languages.best_match(Locale) or get_current_user().locale)
