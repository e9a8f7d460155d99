from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import Entity
from zammour.core.storage.state_machine import StateMachine
from zammour.deliveries.models import DeliveryOrder
from zammour.rides.models import Ride

REOPEN_PERIOD = timedelta(days=7)
ALERT_LIFETIME = timedelta(hours=2)


class TicketKind(StrEnum):
    HELP = "help"
    ALERT = "alert"
    LEFT_RIDE = "left_ride"
    # A job that had started when its user was suspended.
    SUSPENSION = "suspension"


class TicketState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


TICKET_TRANSITIONS = {
    TicketState.OPEN: {TicketState.CLOSED},
    TicketState.CLOSED: {TicketState.OPEN},
}


class TicketReply(Entity):
    __tablename__ = "ticket_replies"

    ticket_id: Mapped[UUID] = mapped_column(
        ForeignKey("tickets.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    is_from_user: Mapped[bool] = mapped_column(default=False, server_default="false")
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
        Index(
            "ix_tickets_to_escalate",
            "escalation_due_at",
            postgresql_where=text("escalation_due_at IS NOT NULL"),
        ),
    )

    TRANSITIONS = TICKET_TRANSITIONS

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"), index=True)
    delivery_order_id: Mapped[UUID | None] = mapped_column(ForeignKey("delivery_orders.id"))
    kind: Mapped[TicketKind] = mapped_column(default=TicketKind.HELP)
    # Empty unless `kind` is HELP.
    body: Mapped[str] = mapped_column(default="")
    is_urgent: Mapped[bool]
    state: Mapped[TicketState] = mapped_column(default=TicketState.OPEN)
    # The time of the last reply by a reviewer.
    replied_at: Mapped[datetime | None]
    read_reply_count: Mapped[int] = mapped_column(server_default="0")
    closed_at: Mapped[datetime | None]

    # The remaining columns are null unless `kind` is ALERT. The position is the user's phone's.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_meters: Mapped[float | None]
    located_at: Mapped[datetime | None]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    assigned_at: Mapped[datetime | None]
    marked_safe_at: Mapped[datetime | None]
    escalation_due_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(foreign_keys=user_id)
    assignee: Mapped[User | None] = relationship(foreign_keys=assignee_id)
    ride: Mapped[Ride | None] = relationship()
    delivery_order: Mapped[DeliveryOrder | None] = relationship()
    replies: Mapped[list[TicketReply]] = relationship(order_by=TicketReply.created_at)

    @hybrid_property
    def is_visible_to_user(self) -> bool:
        return self.kind != TicketKind.SUSPENSION

    @property
    def job(self) -> Ride | DeliveryOrder | None:
        return self.ride or self.delivery_order

    @job.setter
    def job(self, job: Ride | DeliveryOrder | None) -> None:
        self.ride = job if isinstance(job, Ride) else None
        self.delivery_order = job if isinstance(job, DeliveryOrder) else None

    @property
    def is_from_former_courier(self) -> bool:
        """Whether the user was unassigned from the ticket's order after opening the ticket."""
        order = self.delivery_order
        return order is not None and self.user_id not in (order.owner_id, order.driver_id)

    @property
    def unread_reply_count(self) -> int:
        return sum(not reply.is_from_user for reply in self.replies[self.read_reply_count :])

    @property
    def reopenable_until(self) -> datetime | None:
        return self.closed_at and self.closed_at + REOPEN_PERIOD

    @property
    def alert_expires_at(self) -> datetime:
        return self.created_at + ALERT_LIFETIME

    @property
    def is_active_alert(self) -> bool:
        """Whether the user may still be in the situation that this alert reported."""
        return (
            self.kind == TicketKind.ALERT
            and self.state == TicketState.OPEN
            and self.marked_safe_at is None
            and get_now() < self.alert_expires_at
        )
