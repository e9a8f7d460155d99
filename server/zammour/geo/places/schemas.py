from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from zammour.core.coordinates import Coordinate
from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import LatLngSchema, LocalizedTextSchema, Schema, Text
from zammour.geo.places.place import PlaceKind
from zammour.geo.places.service import PasteProblem

# Enough for a message with a map link.
MAX_QUERY_LENGTH = 1000


class PlaceQuerySchema(Schema):
    """Loads the `query` and `origin` arguments of `search_places`."""

    query = Text(required=True, min_length=0, max_length=MAX_QUERY_LENGTH)
    lat = fields.Float(validate=validate.Range(-90, 90))
    lng = fields.Float(validate=validate.Range(-180, 180))

    @post_load
    def create_origin(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        if ("lat" in data) != ("lng" in data):
            raise ValidationError("lat and lng must be given together.")
        origin = Coordinate(data["lat"], data["lng"]) if "lat" in data else None
        return {"query": data["query"], "origin": origin}


class PlaceSchema(LatLngSchema):
    name = fields.String(required=True)
    area = fields.String(required=True)
    kind = fields.Enum(PlaceKind, by_value=True, required=True)
    distance_meters = fields.Integer(required=True, allow_none=True)
    names = fields.Nested(LocalizedTextSchema, required=True)
    areas = fields.Nested(LocalizedTextSchema, required=True)


class PlacePageSchema(PageSchema):
    items = fields.List(fields.Nested(PlaceSchema), required=True)
    problem = fields.Enum(
        PasteProblem, by_value=True, metadata={"description": "Why pasted text gave no `items`."}
    )


class ReverseGeocodedPlaceSchema(PlaceSchema):
    is_covered = fields.Boolean(required=True)
