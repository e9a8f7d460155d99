"""Serialises the items of a list. Schema.dump makes seven calls per field, and this makes one."""

from collections.abc import Callable
from datetime import datetime
from functools import cached_property, partial
from operator import attrgetter
from typing import Any

from marshmallow import Schema, fields

from zammour.core.http.schemas import LocalizedTextSchema

Serializer = Callable[[Any], Any]

# Every enumeration is a StrEnum, so its members are JSON strings already.
JSON_FIELD_TYPES = (fields.Boolean, fields.Enum, fields.Float, fields.Integer, fields.String)
CONVERTERS_BY_FIELD_TYPE: dict[type, Serializer] = {
    fields.DateTime: datetime.isoformat,
    fields.UUID: str,
}


class Items(fields.List):
    """A list of objects, each of which has every attribute that `schema` names."""

    def __init__(self, schema: type[Schema]) -> None:
        super().__init__(fields.Nested(schema), required=True)
        self.item_schema = schema

    @cached_property
    def _serialize_item(self) -> Serializer:
        return _build_serializer(self.item_schema())

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return [self._serialize_item(item) for item in value]


def _build_serializer(schema: Schema) -> Serializer:
    if isinstance(schema, LocalizedTextSchema):
        return dict
    readers = [
        (field.data_key, _build_reader(name, field)) for name, field in schema.dump_fields.items()
    ]
    return lambda item: {key: read_value(item) for key, read_value in readers}


def _build_reader(name: str, field: fields.Field) -> Serializer:
    """Return a function that gives the JSON value of an item's `field`."""
    get_value = attrgetter(field.attribute or name)
    if type(field) in JSON_FIELD_TYPES:
        return get_value
    if isinstance(field, fields.Nested):
        convert_value = _build_serializer(field.schema)
    elif type(field) in CONVERTERS_BY_FIELD_TYPE:
        convert_value = CONVERTERS_BY_FIELD_TYPE[type(field)]
    else:
        return partial(field.serialize, name)
    return lambda item: None if (value := get_value(item)) is None else convert_value(value)
