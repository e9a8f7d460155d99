from dataclasses import replace
from datetime import datetime, timedelta
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate
from zammour.core.locales import LocalizedText
from zammour.core.runtime.clock import get_now, has_passed
from zammour.core.storage.database import Entity
from zammour.core.storage.state_machine import StateMachine
from zammour.core.storage.text_search import define_search_vector
from zammour.dispatch.link_tokens import build_public_url, generate_link_token
from zammour.dispatch.models import JobType
from zammour.dispatch.progress import DriverPosition, find_driver_position
from zammour.dispatch.silence import SilenceColumns
from zammour.dispatch.stored_routes import RouteType
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.geo.routing import Route
from zammour.stores.models import Store

RETURN_TRACKING_DURATION = timedelta(hours=1)


class DeliveryState(StrEnum):
    AWAITING_LOCATION = "awaiting_location"
    AWAITING_ACCEPTANCE = "awaiting_acceptance"
    DECLINED = "declined"
    SEARCHING = "searching"
    ASSIGNED = "assigned"
    PICKED_UP = "picked_up"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


class DeliveryCancelReason(StrEnum):
    STORE_CANCELLED = "store_cancelled"
    LINK_EXPIRED = "link_expired"
    NO_DRIVER = "no_driver"
    NOT_DELIVERED = "not_delivered"
    CLOSED = "closed"
    # The customer withdrew after accepting the fee.
    DECLINED = "declined"


class DebtKind(StrEnum):
    CASH = "cash"
    PACKAGE = "package"


class FailureReason(StrEnum):
    CUSTOMER_UNREACHABLE = "customer_unreachable"
    CUSTOMER_REFUSED = "customer_refused"
    WRONG_ADDRESS = "wrong_address"
    OTHER = "other"


class UnassignmentReason(StrEnum):
    COURIER_CANCELLED = "courier_cancelled"
    COURIER_SILENT = "courier_silent"


class Unassignment(TypedDict):
    reason: str
    # In ISO 8601, because it is stored as JSON.
    unassigned_at: str


ASSIGNED_DELIVERY_STATES = (DeliveryState.ASSIGNED, DeliveryState.PICKED_UP)
RESENDABLE_STATES = (DeliveryState.DECLINED, DeliveryState.CANCELLED)

DELIVERY_TRANSITIONS = {
    DeliveryState.AWAITING_LOCATION: {
        DeliveryState.AWAITING_ACCEPTANCE,
        DeliveryState.DECLINED,
        DeliveryState.CANCELLED,
    },
    DeliveryState.AWAITING_ACCEPTANCE: {
        DeliveryState.AWAITING_ACCEPTANCE,
        DeliveryState.SEARCHING,
        DeliveryState.DECLINED,
        DeliveryState.CANCELLED,
    },
    DeliveryState.SEARCHING: {DeliveryState.ASSIGNED, DeliveryState.CANCELLED},
    DeliveryState.ASSIGNED: {
        DeliveryState.PICKED_UP,
        DeliveryState.SEARCHING,
        DeliveryState.CANCELLED,
    },
    DeliveryState.PICKED_UP: {DeliveryState.DELIVERED, DeliveryState.CANCELLED},
    # The store sends an order again after no driver was found, or the phone's stored completion
    # arrives after the picked-up order was closed.
    DeliveryState.CANCELLED: {DeliveryState.SEARCHING, DeliveryState.DELIVERED},
}


class DeliveryOrder(StateMachine, SilenceColumns, Entity):
    __tablename__ = "delivery_orders"
    __table_args__ = (
        Index("ix_delivery_orders_active", "owner_id", postgresql_where=text("ended_at IS NULL")),
        Index(
            "ix_delivery_orders_active_created_at",
            "created_at",
            "id",
            postgresql_where=text("ended_at IS NULL"),
        ),
        Index(None, "created_at", "id"),
        Index(None, "state", "created_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
        Index(None, "ended_at"),
        Index(None, "store_id", "created_at", "id"),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "driver_id", "created_at", "id"),
        Index(None, "driver_id", "ended_at"),
        Index(None, "owner_id", "ended_at"),
        Index(None, "owner_id", "settled_at", postgresql_where=text("settled_at IS NOT NULL")),
        Index(None, "owner_id", "debt", postgresql_where=text("debt IS NOT NULL")),
        Index(None, "driver_id", "debt", postgresql_where=text("debt IS NOT NULL")),
        Index(None, "owner_id", "customer_phone", postgresql_where=text("customer_phone <> ''")),
        Index("ix_delivery_orders_failed", "owner_id", postgresql_where=text("is_failure_pending")),
        Index(
            "ix_delivery_orders_silent",
            "ended_at",
            postgresql_where=text("is_flagged OR driver_silent_since IS NOT NULL"),
        ),
        CheckConstraint(
            "collect_amount_lbp IS NULL OR collect_amount_usd_cents IS NULL", name="one_currency"
        ),
    )
    JOB_TYPE = JobType.DELIVERY
    TRANSITIONS = DELIVERY_TRANSITIONS

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # The store's owner at creation. One index on it serves the lists of all branches.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("driver_profiles.user_id"))
    # For a copy made by "Send again", the first order of its chain of copies.
    original_order_id: Mapped[UUID | None] = mapped_column(ForeignKey("delivery_orders.id"))
    number: Mapped[int]
    state: Mapped[DeliveryState] = mapped_column(default=DeliveryState.AWAITING_LOCATION)

    customer_name: Mapped[str]
    customer_phone: Mapped[str]
    search_vector: Mapped[str | None] = define_search_vector("customer_name", "customer_phone")
    note: Mapped[str]
    collect_amount_lbp: Mapped[int | None]
    collect_amount_usd_cents: Mapped[int | None]
    link_token: Mapped[str] = mapped_column(unique=True, default=generate_link_token)

    drop_lat: Mapped[float | None]
    drop_lng: Mapped[float | None]
    destination_name: Mapped[LocalizedText | None] = mapped_column(JSONB(none_as_null=True))
    destination_area: Mapped[LocalizedText | None] = mapped_column(JSONB(none_as_null=True))
    building_note: Mapped[str] = mapped_column(default="")
    trip: Mapped[Route | None] = mapped_column(RouteType)
    approach: Mapped[Route | None] = mapped_column(RouteType)
    # The rest of the trip, once the driver has left the quoted route.
    reroute: Mapped[Route | None] = mapped_column(RouteType)
    distance_meters: Mapped[int | None]
    fee_lbp: Mapped[int | None]
    lbp_per_usd: Mapped[int | None]
    is_fee_agreed_by_phone: Mapped[bool] = mapped_column(default=False, server_default="false")

    needs_attention: Mapped[bool] = mapped_column(default=False)
    cancel_reason: Mapped[DeliveryCancelReason | None]
    failure_reason: Mapped[FailureReason | None]
    failure_note: Mapped[str | None]
    # The order failed, and its store has neither sent it again nor dismissed it.
    is_failure_pending: Mapped[bool] = mapped_column(default=False, server_default="false")
    # One entry for each courier who accepted the order and did not pick it up, oldest first.
    unassignments: Mapped[list[Unassignment]] = mapped_column(JSONB, server_default="[]")

    link_expires_at: Mapped[datetime]
    warning_due_at: Mapped[datetime | None]
    search_expires_at: Mapped[datetime | None]
    resent_at: Mapped[datetime | None]
    # When the customer accepted the fee. The API calls it acceptedAt.
    fee_accepted_at: Mapped[datetime | None] = mapped_column("accepted_at")
    assigned_at: Mapped[datetime | None]
    picked_up_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    # What the courier of an ended order owes its store. The store's receipt clears it.
    debt: Mapped[DebtKind | None]
    # When the courier reported handing it over, and when the store confirmed receiving it.
    handed_over_at: Mapped[datetime | None]
    settled_at: Mapped[datetime | None]

    store: Mapped[Store] = relationship()
    owner: Mapped[User] = relationship()
    driver: Mapped[DriverProfile | None] = relationship()

    @property
    def link_url(self) -> str:
        return build_public_url(f"/d/{self.link_token}")

    @hybrid_property
    def has_link_expired(self) -> bool:
        """The link does not expire between the customer's acceptance and the order's end."""
        can_expire = (self.fee_accepted_at == None) | (self.ended_at != None)  # noqa: E711
        return can_expire & has_passed(self.link_expires_at)

    @hybrid_property
    def has_search_expired(self) -> bool:
        return (self.state == DeliveryState.SEARCHING) & has_passed(self.search_expires_at)

    @hybrid_property
    def is_warning_due(self) -> bool:
        return has_passed(self.warning_due_at)

    @property
    def replacement_reason(self) -> UnassignmentReason | None:
        """Why the previous courier left, while the search for a replacement is running."""
        if self.state != DeliveryState.SEARCHING or not self.unassignments:
            return None
        latest = self.unassignments[-1]
        if self.resent_at and self.resent_at > datetime.fromisoformat(latest["unassigned_at"]):
            return None
        return UnassignmentReason(latest["reason"])

    @property
    def pickup(self) -> Coordinate:
        return self.store.coordinate

    @property
    def destination(self) -> Coordinate | None:
        if self.drop_lat is None or self.drop_lng is None:
            return None
        return Coordinate(self.drop_lat, self.drop_lng)

    @property
    def has_reusable_address(self) -> bool:
        return self.destination is not None and self.failure_reason != FailureReason.WRONG_ADDRESS

    @property
    def can_send_again(self) -> bool:
        return self.state in RESENDABLE_STATES and self.customer_phone != ""

    @property
    def assigned_approach(self) -> Route | None:
        """The approach starts at the driver's exact position, which is private until assignment."""
        return self.approach if self.state == DeliveryState.ASSIGNED else None

    @property
    def tracked_route(self) -> Route | None:
        """The route that the courier is on, or None while the courier's position is private."""
        if self.state == DeliveryState.PICKED_UP:
            return self.reroute or self.trip
        return self.assigned_approach

    @property
    def driver_position(self) -> DriverPosition | None:
        return find_driver_position(self.driver_id, self.tracked_route)

    @property
    def return_route(self) -> Route | None:
        """The way back with a package, or None while the courier's position is private."""
        if not (self.debt == DebtKind.PACKAGE and self.driver and self.trip and self.ended_at):
            return None
        # A busy courier's position belongs to another customer's job.
        is_returning = self.handed_over_at is None and self.driver.status == DriverStatus.ONLINE
        if not is_returning or get_now() - self.ended_at > RETURN_TRACKING_DURATION:
            return None
        return replace(self.trip, path=self.trip.path[::-1])

    @property
    def driver_position_for_store(self) -> DriverPosition | None:
        return find_driver_position(self.driver_id, self.tracked_route or self.return_route)

    @property
    def driver_phone(self) -> str | None:
        is_needed = self.state in ASSIGNED_DELIVERY_STATES or self.debt is not None
        return self.driver.user.phone if self.driver and is_needed else None
