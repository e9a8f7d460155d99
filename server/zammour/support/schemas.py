from typing import Any

from marshmallow import fields, post_dump

from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import LocalizedTextSchema, Schema, Text
from zammour.geo.places.reverse_geocoding import describe_area
from zammour.support.models import Ticket, TicketKind, TicketState

MAX_BODY_LENGTH = 2000


class TicketRequestSchema(Schema):
    body = Text(required=True, max_length=MAX_BODY_LENGTH)
    ride_id = fields.UUID(allow_none=True)
    is_urgent = fields.Boolean()


class TicketRideSchema(Schema):
    id = fields.UUID(required=True)
    destination_name = fields.Nested(LocalizedTextSchema, required=True)
    created_at = fields.DateTime(required=True)


class TicketReplySchema(Schema):
    id = fields.UUID(required=True)
    body = fields.String(required=True)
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
    replies = fields.List(fields.Nested(TicketReplySchema), required=True)
    created_at = fields.DateTime(required=True)
    replied_at = fields.DateTime(required=True, allow_none=True)

    @post_dump(pass_original=True)
    def redact_destination(self, data: dict[str, Any], ticket: Ticket, **_: Any) -> dict[str, Any]:
        """A ticket outlasts its ride, so the driver's names only the destination's area."""
        if ticket.ride and ticket.ride.driver_id == ticket.user_id:
            data["ride"]["destinationName"] = describe_area(ticket.ride.destination)
        return data


class TicketPageSchema(PageSchema):
    items = fields.List(fields.Nested(TicketSchema), required=True)
