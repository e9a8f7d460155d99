from typing import Any

from marshmallow import ValidationError, fields, post_dump, validate, validates_schema

from zammour.accounts.names import get_first_name
from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import LatLngSchema, LocalizedTextSchema, Schema, Text
from zammour.dispatch.models import JobType
from zammour.support.models import Ticket, TicketKind, TicketState
from zammour.support.ticket_jobs import summarize_job

MAX_BODY_LENGTH = 2000


class JobReferenceSchema(Schema):
    ride_id = fields.UUID(allow_none=True)
    delivery_id = fields.UUID(allow_none=True)

    @validates_schema
    def validate_single_job(self, data: dict[str, Any], **_: Any) -> None:
        if data.get("ride_id") and data.get("delivery_id"):
            raise ValidationError("Must not be combined with rideId.", "deliveryId")


class TicketRequestSchema(JobReferenceSchema):
    body = Text(required=True, max_length=MAX_BODY_LENGTH)
    is_urgent = fields.Boolean()


class TicketReplyRequestSchema(Schema):
    body = Text(required=True, max_length=MAX_BODY_LENGTH)


class TicketReadSchema(Schema):
    reply_count = fields.Integer(required=True, strict=True, validate=validate.Range(min=0))


class AlertPositionSchema(LatLngSchema):
    accuracy_meters = fields.Float(allow_none=True, validate=validate.Range(min=0))
    recorded_at = fields.AwareDateTime(allow_none=True)


class AlertRequestSchema(JobReferenceSchema):
    position = fields.Nested(AlertPositionSchema, allow_none=True)


class AlertStatusSchema(Schema):
    seen_at = fields.DateTime(required=True, allow_none=True, attribute="assigned_at")
    reviewer_name = fields.String(required=True, allow_none=True, attribute="assignee.name")
    marked_safe_at = fields.DateTime(required=True, allow_none=True)
    expires_at = fields.DateTime(required=True, attribute="alert_expires_at")

    @post_dump
    def omit_family_name(self, data: dict[str, Any], **_: Any) -> dict[str, Any]:
        name = data.get("reviewerName")
        return data | {"reviewerName": name and get_first_name(name)}


class TicketJobSchema(Schema):
    type = fields.Enum(JobType, by_value=True, required=True)
    id = fields.UUID(required=True)
    state = fields.String(required=True)
    destination_name = fields.Nested(LocalizedTextSchema, required=True, allow_none=True)
    order_number = fields.Integer(required=True, allow_none=True)
    driver_name = fields.String(required=True, allow_none=True)
    fare_lbp = fields.Integer(required=True, allow_none=True)
    lbp_per_usd = fields.Integer(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
    ended_at = fields.DateTime(required=True, allow_none=True)


class TicketJobPageSchema(PageSchema):
    items = fields.List(fields.Nested(TicketJobSchema), required=True)


class TicketRideSchema(Schema):
    id = fields.UUID(required=True)
    destination_name = fields.Nested(LocalizedTextSchema, required=True)
    created_at = fields.DateTime(required=True)


class TicketReplySchema(Schema):
    id = fields.UUID(required=True)
    body = fields.String(required=True)
    is_from_user = fields.Boolean(required=True)
    created_at = fields.DateTime(required=True)


class TicketSchema(Schema):
    id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    kind = fields.Enum(TicketKind, by_value=True, required=True)
    state = fields.Enum(TicketState, by_value=True, required=True)
    body = fields.String(required=True)
    is_urgent = fields.Boolean(required=True)
    user_id = fields.UUID(required=True)
    ride_id = fields.UUID(required=True, allow_none=True)
    ride = fields.Nested(TicketRideSchema, required=True, allow_none=True)
    delivery_id = fields.UUID(required=True, allow_none=True, attribute="delivery_order_id")
    job = fields.Nested(TicketJobSchema, required=True, allow_none=True)
    replies = fields.List(fields.Nested(TicketReplySchema), required=True)
    created_at = fields.DateTime(required=True)
    replied_at = fields.DateTime(required=True, allow_none=True)
    unread_reply_count = fields.Integer(required=True)
    reopenable_until = fields.DateTime(required=True, allow_none=True)
    alert = fields.Nested(AlertStatusSchema, required=True, allow_none=True)

    def get_attribute(self, ticket: Ticket, name: str, default: Any) -> Any:
        if name == "alert":
            return ticket if ticket.kind == TicketKind.ALERT else None
        value = super().get_attribute(ticket, name, default)
        return summarize_job(value, ticket.user_id) if value and name in ("job", "ride") else value


class TicketPageSchema(PageSchema):
    items = fields.List(fields.Nested(TicketSchema), required=True)
