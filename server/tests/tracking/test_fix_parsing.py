from math import inf, nan

import pytest
from marshmallow import Schema, ValidationError

from zammour.tracking.schemas import FixUploadSchema

LOCATION = {"lat": 33.9, "lng": 35.5, "accuracyMeters": 8, "recordedAt": "2026-07-04T21:30:00.250Z"}
VALUES = [
    *(0, -0.1, 90, 90.1, -90.1, 180, 180.1, -180.1, 10**400, inf, nan),
    *("33.9", "nan", "", True, None, [], {}),
    *("2026-07-04", "2026-07-04T21:30:00", "2026-07-04T21:30:00+03:00", "0001-01-01T00:00+23:00"),
]


def get_outcome(load, locations):
    try:
        return load(FixUploadSchema(), {"locations": locations})
    except ValidationError as error:
        return error.messages


@pytest.mark.parametrize("key", LOCATION)
def test_fast_path_agrees_with_schema_on_field_values(key):
    for value in VALUES:
        locations = [{**LOCATION, key: value}]

        assert get_outcome(FixUploadSchema.load, locations) == get_outcome(Schema.load, locations)


def test_fast_path_agrees_with_schema_on_list_shapes():
    for locations in [*VALUES, *([value] for value in VALUES), [LOCATION] * 100, [LOCATION] * 101]:
        assert get_outcome(FixUploadSchema.load, locations) == get_outcome(Schema.load, locations)
