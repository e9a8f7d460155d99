from marshmallow import fields

from zammour.core.http.schemas import Schema


class DailyEarningsSchema(Schema):
    date = fields.Date(required=True)
    cash_lbp = fields.Integer(required=True)
    ride_count = fields.Integer(required=True)
    delivery_count = fields.Integer(required=True)
