from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update

from zammour.accounts.models import User
from zammour.chat.models import MAX_MESSAGES_PER_SENDER, Message
from zammour.chat.notifications import notify_chat_participants
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import has_passed
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows, insert_row
from zammour.rides.models import ASSIGNED_RIDE_STATES, Ride
from zammour.rides.queries import get_ride, lock_ride


def send_message(ride_id: UUID, sender: User, client_id: UUID, body: str) -> Message:
    """Store and deliver a message. A resend returns the stored one, even after the ride."""
    ride = lock_ride(ride_id, sender)
    identity = {"ride_id": ride.id, "sender_id": sender.id, "client_id": client_id}
    stored_message = db.session.scalar(select(Message).filter_by(**identity))
    if stored_message:
        return stored_message

    _require_open_chat(ride)
    _enforce_message_limit(ride, sender)
    sequence_number = _get_last_sequence_number(ride) + 1
    message = insert_row(Message(**identity, sequence_number=sequence_number, body=body))

    notify_chat_participants(ride, message)
    return message


def list_messages(ride_id: UUID, user: User) -> Sequence[Message]:
    ride = get_ride(ride_id, user)
    if user.id == ride.driver_id and has_passed(ride.driver_chat_expires_at):
        return []
    statement = select(Message).where(Message.ride_id == ride.id)
    return db.session.scalars(statement.order_by(Message.sequence_number)).all()


def mark_messages_read(ride_id: UUID, recipient: User, message_ids: list[UUID]) -> None:
    """Ignore the IDs of messages that `recipient` has not received in this ride."""
    ride = lock_ride(ride_id, recipient)
    statement = update(Message).where(
        Message.ride_id == ride.id, Message.sender_id != recipient.id, Message.id.in_(message_ids)
    )
    db.session.execute(statement.values(is_read=True))


def delete_user_messages(user: User) -> None:
    db.session.execute(delete(Message).where(Message.sender_id == user.id))


def _require_open_chat(ride: Ride) -> None:
    if ride.state not in ASSIGNED_RIDE_STATES or ride.rider_left_at:
        raise ConflictError(
            "chat_closed", f"Ride {ride.id} is not accepted, has ended or was left by the rider"
        )


def _enforce_message_limit(ride: Ride, sender: User) -> None:
    message_count = count_rows(Message, Message.ride_id == ride.id, Message.sender_id == sender.id)
    if message_count >= MAX_MESSAGES_PER_SENDER:
        raise ConflictError(
            "too_many_messages",
            f"A sender may send at most {MAX_MESSAGES_PER_SENDER} messages per ride",
            {"maxMessages": MAX_MESSAGES_PER_SENDER},
        )


def _get_last_sequence_number(ride: Ride) -> int:
    statement = select(func.max(Message.sequence_number)).where(Message.ride_id == ride.id)
    return db.session.scalar(statement) or 0
