from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema

from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import MAX_NOTE_LENGTH, LatLngSchema, LocalizedTextSchema, Text
from zammour.saved_places.models import SavedPlaceKind
from zammour.saved_places.service import SavedPlaceInput

MAX_LABEL_LENGTH = 40


class SavedPlaceInputSchema(LatLngSchema):
    kind = fields.Enum(SavedPlaceKind, by_value=True, required=True)
    label = Text(min_length=0, max_length=MAX_LABEL_LENGTH, allow_none=True)
    note = Text(min_length=0, max_length=MAX_NOTE_LENGTH, allow_none=True)
    names = fields.Nested(LocalizedTextSchema)
    areas = fields.Nested(LocalizedTextSchema)

    @validates_schema
    def validate_label(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["kind"] == SavedPlaceKind.OTHER and not data.get("label"):
            raise ValidationError("Required when kind is other.", "label")

    @post_load
    def create_input(self, data: dict[str, Any], **kwargs: Any) -> SavedPlaceInput:
        return SavedPlaceInput(**data)


class SavedPlaceSchema(LatLngSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(SavedPlaceKind, by_value=True, required=True)
    label = fields.String(required=True, allow_none=True)
    note = fields.String(required=True, allow_none=True)
    names = fields.Nested(LocalizedTextSchema, required=True)
    areas = fields.Nested(LocalizedTextSchema, required=True)


class SavedPlacePageSchema(PageSchema):
    items = fields.List(fields.Nested(SavedPlaceSchema), required=True)
