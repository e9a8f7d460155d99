from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.storage.database import Entity

# The limit is per sender, so that a rider who reaches it does not block the driver's replies.
MAX_MESSAGES_PER_SENDER = 250


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("ride_id", "sequence_number"),
        UniqueConstraint("sender_id", "ride_id", "client_id"),
    )

    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]
    # Counts from 1 within a ride, so that the order does not depend on any clock.
    sequence_number: Mapped[int]
    body: Mapped[str]
    is_read: Mapped[bool] = mapped_column(server_default="false")
