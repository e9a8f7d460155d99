from marshmallow import fields

from zammour.chat.models import MAX_MESSAGES_PER_SENDER
from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import BoundedList, Schema, Text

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
    is_read = fields.Boolean(required=True)


class MessagesReadSchema(Schema):
    message_ids = BoundedList(fields.UUID(), max_length=MAX_MESSAGES_PER_SENDER, required=True)


class MessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageSchema), required=True)
