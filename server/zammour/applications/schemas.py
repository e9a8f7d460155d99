import re
from datetime import date
from typing import Any

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, validate

from zammour.applications.models import (
    APPLICATION_ITEMS,
    ApplicationField,
    ApplicationState,
    PhotoKind,
    UpdateKind,
)
from zammour.core.http.schemas import BoundedList, Code, Schema, Text
from zammour.core.runtime.clock import get_local_date
from zammour.core.text import normalize_digits
from zammour.drivers.models import VehicleColour

MINIMUM_AGE = 18
MAXIMUM_AGE = 100
# Includes Arabic-Indic digits, because the app checks the text before it is normalised.
CONTAINS_DIGIT = validate.Regexp(".*[0-9٠-٩۰-۹]", error="Must contain a digit.")


def calculate_age(date_of_birth: date) -> int:
    today = get_local_date()
    is_before_birthday = (today.month, today.day) < (date_of_birth.month, date_of_birth.day)
    return today.year - date_of_birth.year - is_before_birthday


class DateOfBirth(fields.Date):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> date:
        text = normalize_digits(str(value)).strip()
        date_of_birth = super()._deserialize(text, attr, data, **kwargs)
        if not MINIMUM_AGE <= calculate_age(date_of_birth) <= MAXIMUM_AGE:
            raise ValidationError(f"Age must be between {MINIMUM_AGE} and {MAXIMUM_AGE}.")
        return date_of_birth


class Plate(Code):
    """Upper-case letters and Western digits, with one space between the two: `M 123456`."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return " ".join(re.findall(r"\d+|\D+", super()._deserialize(value, attr, data, **kwargs)))


class ApplicationFieldsSchema(Schema):
    full_name = Text(min_length=3, max_length=80)
    date_of_birth = DateOfBirth(
        metadata={"x-minimum-age": MINIMUM_AGE, "x-maximum-age": MAXIMUM_AGE}
    )
    town = Text(min_length=2, max_length=60)
    licence_number = Code(min_length=4, max_length=20, validate=CONTAINS_DIGIT)
    plate = Plate(min_length=2, max_length=12, validate=CONTAINS_DIGIT)
    vehicle_colour = fields.Enum(VehicleColour, by_value=True)


class DriverUpdateSchema(Schema):
    kind = fields.Enum(UpdateKind, by_value=True, required=True)


class SubmissionSchema(Schema):
    confirmed_fields = BoundedList(
        fields.Enum(ApplicationField, by_value=True),
        max_length=len(ApplicationField),
        metadata={"description": "Flagged fields whose unchanged value is correct"},
    )


class PhotoUploadSchema(Schema):
    file = Upload(required=True)


class ApplicationPhotoSchema(Schema):
    kind = fields.Enum(PhotoKind, by_value=True, required=True)
    url = fields.String(
        required=True, metadata={"description": "A path on the API that needs the Bearer token"}
    )


class ApplicationFlagSchema(Schema):
    field = fields.String(required=True, validate=validate.OneOf(APPLICATION_ITEMS))
    note = fields.String(required=True)
    is_changed = fields.Boolean(required=True)


class ApplicationSchema(Schema):
    id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    user_id = fields.UUID(required=True)
    state = fields.Enum(ApplicationState, by_value=True, required=True)
    update_kind = fields.Enum(UpdateKind, by_value=True, required=True, allow_none=True)
    required_items = fields.List(
        fields.String(validate=validate.OneOf(APPLICATION_ITEMS)), required=True
    )
    applicant_field_values = fields.Nested(
        ApplicationFieldsSchema, required=True, data_key="fields"
    )
    photos = fields.List(fields.Nested(ApplicationPhotoSchema), required=True)
    flag_statuses = fields.List(
        fields.Nested(ApplicationFlagSchema), required=True, data_key="flags"
    )
    rejection_note = fields.String(required=True, allow_none=True)
    submitted_at = fields.DateTime(required=True, allow_none=True)
    reviewed_at = fields.DateTime(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class CurrentApplicationSchema(Schema):
    application = fields.Nested(ApplicationSchema, required=True, allow_none=True)
