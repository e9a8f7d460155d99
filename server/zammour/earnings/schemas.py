from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from zammour.core.http.schemas import LocalizedTextSchema, Schema
from zammour.core.runtime.clock import SUPPORTED_YEARS
from zammour.dispatch.models import JobType
from zammour.dispatch.schemas import Kilometers

MAX_DAY_COUNT = 31


class DateRangeSchema(Schema):
    first_date = fields.Date(required=True, data_key="from")
    last_date = fields.Date(required=True, data_key="to")

    @validates_schema
    def validate_range(self, data: dict[str, date], **_: Any) -> None:
        if any(day.year not in SUPPORTED_YEARS for day in data.values()):
            raise ValidationError("`from` and `to` must be in the years 2000 to 2999")
        if not 0 <= (data["last_date"] - data["first_date"]).days < MAX_DAY_COUNT:
            raise ValidationError(f"Must be 0 to {MAX_DAY_COUNT - 1} days after `from`", "to")


class DailyEarningsSchema(Schema):
    date = fields.Date(required=True)
    cash_lbp = fields.Integer(required=True)
    lbp_per_usd = fields.Integer(required=True, allow_none=True)
    ride_count = fields.Integer(required=True)
    delivery_count = fields.Integer(required=True)


class PaidJobSchema(Schema):
    id = fields.UUID(required=True)
    type = fields.Enum(JobType, by_value=True, required=True)
    date = fields.Date(required=True)
    ended_at = fields.DateTime(required=True)
    amount_lbp = fields.Integer(required=True)
    lbp_per_usd = fields.Integer(required=True, allow_none=True)
    distance_km = Kilometers(required=True, attribute="distance_meters")
    destination_area = fields.Nested(LocalizedTextSchema, required=True, allow_none=True)
    store_name = fields.String(required=True, allow_none=True)
    order_number = fields.Integer(required=True, allow_none=True)


class EarningsSchema(Schema):
    days = fields.List(fields.Nested(DailyEarningsSchema), required=True)
    jobs = fields.List(fields.Nested(PaidJobSchema), required=True)
    lbp_per_usd = fields.Integer(required=True, allow_none=True)
