from marshmallow import fields

from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import Schema, Text

MAX_BODY_LENGTH = 500


class MessageRequestSchema(Schema):
    client_id = fields.UUID(required=True)
    body = Text(required=True, max_length=MAX_BODY_LENGTH)


class MessageSchema(MessageRequestSchema):
    id = fields.UUID(required=True)
    ride_id = fields.UUID(required=True)
    sender_id = fields.UUID(required=True)
    sequence_number = fields.Integer(required=True)
    sent_at = fields.DateTime(required=True, attribute="created_at")


class MessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageSchema), required=True)
