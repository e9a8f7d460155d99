"""The base schema, and the fields and schemas that several features share."""

from typing import Any

from marshmallow import EXCLUDE, ValidationError, fields, post_load, validate
from marshmallow import Schema as MarshmallowSchema

from zammour.core.coordinates import Coordinate
from zammour.core.text import convert_to_camel_case, has_visible_characters, normalize_code

MAX_NOTE_LENGTH = 200


class Schema(MarshmallowSchema):
    """Maps snake_case attributes to camelCase JSON keys."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class Text(fields.String):
    """Trimmed text of bounded length that PostgreSQL can store."""

    def __init__(self, *, max_length: int, min_length: int = 1, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text):
            raise ValidationError("Must not contain NUL characters or unpaired surrogates.")
        return text.strip() if has_visible_characters(text) else ""


class Code(Text):
    """A code, PIN or token, whatever its case, separators or digit script."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return normalize_code(super()._deserialize(value, attr, data, **kwargs))


class BoundedList(fields.List):
    """A list of at most `max_length` items, whose error names only the first invalid item.

    fields.List would validate and report every item before it checks the length.
    """

    def __init__(self, item_field: fields.Field, *, max_length: int, **kwargs: Any) -> None:
        self._validate_length = validate.Length(max=max_length)
        super().__init__(item_field, validate=self._validate_length, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self._validate_length(value)
        try:
            return super()._deserialize(value, attr, data, **kwargs)
        except ValidationError as error:
            if isinstance(error.messages, dict):
                first_index = min(error.messages)
                raise ValidationError({first_index: error.messages[first_index]}) from error
            raise


class LatLngSchema(Schema):
    """The base of schemas that have `lat` and `lng` beside other fields."""

    lat = fields.Float(required=True, validate=validate.Range(-90, 90))
    lng = fields.Float(required=True, validate=validate.Range(-180, 180))


class CoordinateSchema(LatLngSchema):
    @post_load
    def create_coordinate(self, data: dict[str, float], **kwargs: Any) -> Coordinate:
        return Coordinate(**data)


class LocalizedTextSchema(Schema):
    en = Text(required=True, max_length=200)
    ar = Text(required=True, max_length=200)


class ErrorDetailSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


class ErrorSchema(Schema):
    error = fields.Nested(ErrorDetailSchema, required=True)
