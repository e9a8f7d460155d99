from flask_babel import gettext

from zammour.chat.models import Message
from zammour.chat.schemas import MessageSchema
from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.core.text import isolate_phone_numbers
from zammour.push.service import enqueue_push
from zammour.rides.models import Ride

message_schema = MessageSchema()


def notify_chat_participants(ride: Ride, message: Message) -> None:
    recipient_id = ride.driver_id if message.sender_id == ride.rider_id else ride.rider_id
    for user_id in (recipient_id, message.sender_id):
        publish_event(user_id, SocketEvent.CHAT_MESSAGE, message_schema, message)
    enqueue_push(recipient_id, lambda: _build_push_payload(ride, message))


def _build_push_payload(ride: Ride, message: Message) -> PushPayload:
    if message.sender_id == ride.driver_id:
        title = gettext("Message from your driver")
    else:
        title = gettext("Message from your rider")
    return PushPayload(
        title=title,
        body=isolate_phone_numbers(message.body),
        data={"type": "chat", "rideId": str(ride.id)},
    )
