from marshmallow import fields

from zammour.core.http.schemas import LocalizedTextSchema, Schema


class ConfigSchema(Schema):
    search_radius_meters = fields.Integer(required=True)
    location_interval_seconds = fields.Integer(required=True)
    stale_position_seconds = fields.Integer(required=True)
    offer_timeout_seconds = fields.Integer(required=True)
    arrival_radius_meters = fields.Integer(required=True)
    long_trip_meters = fields.Integer(required=True)
    pin_max_attempts = fields.Integer(required=True)
    pin_lock_seconds = fields.Integer(required=True)
    delivery_link_lifetime_hours = fields.Integer(required=True)
    delivery_warning_minutes = fields.Integer(required=True)
    delivery_search_minutes = fields.Integer(required=True)
    points_per_ride = fields.Integer(required=True)
    lbp_per_point = fields.Integer(required=True)
    referral_points = fields.Integer(required=True)
    reservation_lifetime_days = fields.Integer(required=True)
    max_photo_bytes = fields.Integer(required=True)
    licence_warning_days = fields.Integer(required=True)
    document_retention_days = fields.Integer(required=True)
    trace_retention_days = fields.Integer(required=True)
    customer_retention_days = fields.Integer(required=True)
    minimum_app_version = fields.String(required=True, allow_none=True)
    app_store_url = fields.String(required=True, allow_none=True)
    play_store_url = fields.String(required=True, allow_none=True)
    support_phone = fields.String(required=True, allow_none=True)
    lbp_per_usd = fields.Integer(required=True, allow_none=True)
    pause_message = fields.Nested(
        LocalizedTextSchema,
        required=True,
        allow_none=True,
        metadata={"description": "Null unless new bookings are paused."},
    )
