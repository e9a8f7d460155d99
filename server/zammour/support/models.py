from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.storage.database import Entity
from zammour.core.storage.state_machine import StateMachine
from zammour.deliveries.models import DeliveryOrder
from zammour.rides.models import Ride


class TicketKind(StrEnum):
    HELP = "help"
    LEFT_RIDE = "left_ride"
    # A job that had started when its user was suspended.
    SUSPENSION = "suspension"


class TicketState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


TICKET_TRANSITIONS = {TicketState.OPEN: {TicketState.CLOSED}}


class TicketReply(Entity):
    __tablename__ = "ticket_replies"

    ticket_id: Mapped[UUID] = mapped_column(
        ForeignKey("tickets.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]

    author: Mapped[User] = relationship()


class Ticket(StateMachine, Entity):
    __tablename__ = "tickets"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "state", "created_at", "id"),
        Index(
            "ix_tickets_open",
            text("(NOT is_urgent)"),
            "created_at",
            "id",
            postgresql_where=text("state = 'open'"),
        ),
    )

    TRANSITIONS = TICKET_TRANSITIONS

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"))
    delivery_order_id: Mapped[UUID | None] = mapped_column(ForeignKey("delivery_orders.id"))
    kind: Mapped[TicketKind] = mapped_column(default=TicketKind.HELP)
    # Empty unless `kind` is HELP.
    body: Mapped[str] = mapped_column(default="")
    is_urgent: Mapped[bool]
    state: Mapped[TicketState] = mapped_column(default=TicketState.OPEN)
    replied_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
    ride: Mapped[Ride | None] = relationship()
    delivery_order: Mapped[DeliveryOrder | None] = relationship()
    replies: Mapped[list[TicketReply]] = relationship(order_by=TicketReply.created_at)

    @hybrid_property
    def is_visible_to_user(self) -> bool:
        return self.kind != TicketKind.SUSPENSION
