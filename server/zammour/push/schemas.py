from zammour.core.http.schemas import Schema, Text


class PushTokenSchema(Schema):
    token = Text(required=True, max_length=500)
