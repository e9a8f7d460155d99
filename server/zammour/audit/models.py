from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.storage.database import Entity


class AuditAction(StrEnum):
    """Each value is `<subject type>.<change>`."""

    APPLICATION_APPROVED = "application.approved"
    LICENCE_EXPIRY_RECORDED = "application.expiry_recorded"
    DRIVER_REACTIVATED = "application.driver_reactivated"
    APPLICATION_FLAGGED = "application.flagged"
    APPLICATION_REJECTED = "application.rejected"
    ALERT_TAKEN = "ticket.alert_taken"
    TICKET_ANSWERED = "ticket.answered"
    TICKET_CLOSED = "ticket.closed"
    # Only entries from release 1.1.0 have the next two actions.
    DELIVERY_COMPLETED = "ticket.delivery_completed"
    DELIVERY_CANCELLED = "ticket.delivery_cancelled"
    ORDER_DELIVERED = "delivery.completed"
    ORDER_CANCELLED = "delivery.cancelled"
    RIDE_COMPLETED = "ride.completed"
    RIDE_CANCELLED = "ride.cancelled"
    CHAT_OPENED = "ride.chat_opened"
    VEHICLE_UPDATED = "driver.vehicle_updated"
    HOLD_RELEASED = "hold.released"
    HOLD_DROPPED = "hold.dropped"
    STORE_CREATED = "store.created"
    STORE_UPDATED = "store.updated"
    STORE_CLOSED = "store.closed"
    STORE_REOPENED = "store.reopened"
    STAFF_ADDED = "store.staff_added"
    STAFF_REMOVED = "store.staff_removed"
    GIFT_CREATED = "gift.created"
    GIFT_UPDATED = "gift.updated"
    ROLE_GRANTED = "user.role_granted"
    ROLE_REVOKED = "user.role_revoked"
    USER_SUSPENDED = "user.suspended"
    USER_REINSTATED = "user.reinstated"
    POINTS_ADJUSTED = "user.points_adjusted"
    RESERVATION_CANCELLED = "user.reservation_cancelled"
    SETTINGS_UPDATED = "settings.updated"
    MAP_IMPORTED = "map.imported"

    @property
    def subject_type(self) -> str:
        return self.partition(".")[0]


class AuditEntry(Entity):
    """A change by operations staff. People are referenced by ID, so deletion anonymises them."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "affected_user_id", "created_at", "id"),
    )

    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))  # None for the CLI.
    action: Mapped[AuditAction]
    subject_id: Mapped[UUID]
    affected_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)

    actor: Mapped[User | None] = relationship(foreign_keys=actor_id)
    affected_user: Mapped[User | None] = relationship(foreign_keys=affected_user_id)
