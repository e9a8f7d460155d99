from hashlib import sha256
from typing import Any

from flask import request

from zammour.core.auth.access import allow_anonymous
from zammour.core.coordinates import Coordinate
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page
from zammour.core.http.rate_limits import limiter
from zammour.core.http.schemas import CoordinateSchema
from zammour.core.locales import get_request_locale
from zammour.deliveries import quoting
from zammour.deliveries.links import service
from zammour.deliveries.models import DeliveryOrder
from zammour.deliveries.schemas import (
    DeliveryLocationSchema,
    FeeAcceptanceSchema,
    PublicDeliverySchema,
)
from zammour.geo.places.schemas import PlacePageSchema, PlaceQuerySchema, ReverseGeocodedPlaceSchema
from zammour.geo.places.service import PlaceResult, find_place_at, search_places

MAP_QUERIES_PER_MINUTE = 120

blueprint = Blueprint("delivery_links", __name__)


def _hash_link_token() -> str:
    """Return the rate limit's key. The token itself is a secret, and must stay out of Redis."""
    return sha256(str(request.view_args).encode()).hexdigest()


limit_map_queries = limiter.shared_limit(
    lambda: f"{MAP_QUERIES_PER_MINUTE}/minute", scope="delivery_link", key_func=_hash_link_token
)


@blueprint.get("/delivery-links/<token>")
@allow_anonymous
@blueprint.response(200, PublicDeliverySchema)
def get_linked_delivery(token: str) -> DeliveryOrder:
    """Get the customer's view of an order."""
    return service.get_linked_order(token)


@blueprint.post("/delivery-links/<token>/location")
@allow_anonymous
@limit_map_queries
@blueprint.arguments(DeliveryLocationSchema)
@blueprint.response(200, PublicDeliverySchema)
def set_delivery_location(body: dict[str, Any], token: str) -> DeliveryOrder:
    """Set or change the drop-off location, which determines the fee."""
    return quoting.set_drop_location(service.lock_linked_order(token), **body)


@blueprint.post("/delivery-links/<token>/accept")
@allow_anonymous
@blueprint.arguments(FeeAcceptanceSchema)
@blueprint.response(200, PublicDeliverySchema)
def accept_delivery_fee(body: dict[str, Any], token: str) -> DeliveryOrder:
    """Accept the fee that the page showed, and start the search for a driver."""
    return quoting.accept_fee(service.lock_linked_order(token), **body)


@blueprint.post("/delivery-links/<token>/decline")
@allow_anonymous
@blueprint.response(200, PublicDeliverySchema)
def decline_delivery_fee(token: str) -> DeliveryOrder:
    """Decline the delivery, which ends the order."""
    return service.decline_fee(token)


@blueprint.post("/delivery-links/<token>/cancel")
@allow_anonymous
@blueprint.response(200, PublicDeliverySchema)
def cancel_linked_delivery(token: str) -> DeliveryOrder:
    """Cancel an order before pickup, as its customer."""
    return service.cancel_delivery_as_customer(token)


@blueprint.get("/delivery-links/<token>/places")
@allow_anonymous
@limit_map_queries
@blueprint.arguments(PlaceQuerySchema, location="query")
@blueprint.response(200, PlacePageSchema)
def search_delivery_places(query: dict[str, Any], token: str) -> Page[PlaceResult]:
    """Search like `GET /places`, near the store unless `lat` and `lng` are given."""
    order = service.get_linked_order(token)
    origin = query["origin"] or order.store.coordinate
    return search_places(query["query"], origin, get_request_locale())


@blueprint.get("/delivery-links/<token>/places/reverse")
@allow_anonymous
@limit_map_queries
@blueprint.arguments(CoordinateSchema, location="query")
@blueprint.response(200, ReverseGeocodedPlaceSchema)
def reverse_geocode_delivery_location(coordinate: Coordinate, token: str) -> PlaceResult:
    """Describe the coordinate under the customer's map pin."""
    service.get_linked_order(token)
    return find_place_at(coordinate, get_request_locale())
