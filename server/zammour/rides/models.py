from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.locales import LocalizedText
from zammour.core.runtime.clock import get_now, has_passed
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import Entity
from zammour.core.storage.state_machine import StateMachine
from zammour.dispatch.models import JobType
from zammour.dispatch.progress import DriverPosition, find_driver_position
from zammour.dispatch.silence import SilenceColumns
from zammour.dispatch.stored_routes import PathType, RouteType
from zammour.drivers.models import DriverProfile
from zammour.geo.routing import Route
from zammour.metering.anomalies import TripAnomaly
from zammour.metering.measurement import DistanceMethod
from zammour.pricing.fares import Fare, Tariff, calculate_fare, calculate_fare_cap
from zammour.rides.quote_models import QuoteColumns, ReplacedQuote

PIN_LENGTH = 4
LOST_ITEM_CALL_PERIOD = timedelta(hours=24)


class RideState(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    ARRIVING = "arriving"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class RideActor(StrEnum):
    RIDER = "rider"
    DRIVER = "driver"
    REVIEWER = "reviewer"


class RideCancelReason(StrEnum):
    DECLINED = "declined"
    CANCELLED = "cancelled"
    SUSPENDED = "suspended"
    CLOSED = "closed"
    DRIVER_SILENT = "driver_silent"
    # The rider or the driver states one of these. Without one, the reason is CANCELLED.
    PLANS_CHANGED = "plans_changed"
    LONG_WAIT = "long_wait"
    WRONG_PICKUP = "wrong_pickup"
    DRIVER_ASKED = "driver_asked"
    NO_SHOW = "no_show"
    PICKUP_UNREACHABLE = "pickup_unreachable"
    VEHICLE_PROBLEM = "vehicle_problem"
    RIDER_ASKED = "rider_asked"
    OTHER = "other"


class RatingReason(StrEnum):
    UNSAFE_DRIVING = "unsafe_driving"
    BEHAVIOUR = "behaviour"
    OVERCHARGED = "overcharged"
    WRONG_ROUTE = "wrong_route"
    LATE = "late"
    VEHICLE = "vehicle"


class DistanceSource(StrEnum):
    GPS = "gps"
    ESTIMATE = "estimate"


ASSIGNED_RIDE_STATES = (RideState.ACCEPTED, RideState.ARRIVING, RideState.IN_PROGRESS)
UNSTARTED_RIDE_STATES = (RideState.REQUESTED, RideState.ACCEPTED, RideState.ARRIVING)

RIDE_TRANSITIONS = {
    RideState.REQUESTED: {RideState.ACCEPTED, RideState.CANCELLED, RideState.EXPIRED},
    RideState.ACCEPTED: {RideState.ARRIVING, RideState.CANCELLED},
    RideState.ARRIVING: {RideState.IN_PROGRESS, RideState.CANCELLED},
    # Only a reviewer cancels a ride in progress.
    RideState.IN_PROGRESS: {RideState.COMPLETED, RideState.CANCELLED},
    # The phone's stored completion arrives after a reviewer cancelled the started ride.
    RideState.CANCELLED: {RideState.COMPLETED},
}


class Ride(StateMachine, QuoteColumns, SilenceColumns, Entity):
    __tablename__ = "rides"
    __table_args__ = (
        CheckConstraint("rider_id <> driver_id", name="rider_is_not_driver"),
        Index(
            "uq_rides_active_rider_id",
            "rider_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL AND rider_left_at IS NULL"),
        ),
        Index("ix_rides_active", "created_at", "id", postgresql_where=text("ended_at IS NULL")),
        Index(
            "ix_rides_cancelled", "created_at", "id", postgresql_where=text("state = 'cancelled'")
        ),
        Index(
            "ix_rides_unassigned", "created_at", "id", postgresql_where=text("accepted_at IS NULL")
        ),
        Index(
            "ix_rides_with_driven_path",
            "started_at",
            postgresql_where=text("driven_path IS NOT NULL"),
        ),
        Index(None, "created_at", "id"),
        Index(None, "ended_at"),
        Index(None, "rider_id", "created_at", "id"),
        Index(None, "driver_id", "created_at", "id"),
        Index(None, "driver_id", "ended_at"),
        Index(None, "driver_id", "rating", postgresql_where=text("rating IS NOT NULL")),
        Index(None, "next_ride_id", postgresql_where=text("next_ride_id IS NOT NULL")),
    )
    JOB_TYPE = JobType.RIDE
    TRANSITIONS = RIDE_TRANSITIONS

    rider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"))
    state: Mapped[RideState] = mapped_column(default=RideState.REQUESTED)

    # A request for the nearest driver creates one ride for each driver that it asks.
    search_id: Mapped[UUID | None]
    next_ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"))

    # Set when the rider booked for someone else.
    passenger_name: Mapped[str | None]
    passenger_phone: Mapped[str | None]
    pickup_note: Mapped[str | None]
    is_call_allowed: Mapped[bool] = mapped_column(server_default="false")

    pickup_lat: Mapped[float]
    pickup_lng: Mapped[float]
    pickup_name: Mapped[LocalizedText] = mapped_column(JSONB)
    # An area is the second line of an address. It is null in the rows that release 1.1.0 stored.
    pickup_area: Mapped[LocalizedText | None] = mapped_column(JSONB(none_as_null=True))
    approach: Mapped[Route | None] = mapped_column(RouteType)
    # The rest of the trip, once the driver has left the quoted route.
    reroute: Mapped[Route | None] = mapped_column(RouteType)

    destination_change_count: Mapped[int] = mapped_column(server_default="0")
    # How many of those changes the driver's phone has received.
    acknowledged_change_count: Mapped[int] = mapped_column(server_default="0")

    tariff: Mapped[Tariff] = composite(Tariff)
    lbp_per_usd: Mapped[int | None]
    distance_source: Mapped[DistanceSource | None]
    # Evidence for a fare dispute. The path is erased with the ride's fixes.
    distance_method: Mapped[DistanceMethod | None]
    driven_path: Mapped[list[Coordinate] | None] = mapped_column(PathType, deferred=True)
    final_fare_lbp: Mapped[int | None]
    points_earned: Mapped[int | None]
    points_on_hold: Mapped[int] = mapped_column(server_default="0")
    rating: Mapped[int | None]
    rating_reasons: Mapped[list[str]] = mapped_column(JSONB, server_default="[]")
    # Why the rider was last asked whether everything is OK, and when.
    safety_check_reason: Mapped[TripAnomaly | None]
    safety_check_at: Mapped[datetime | None]

    pin: Mapped[str]
    failed_pin_count: Mapped[int] = mapped_column(default=0)
    pin_locked_until: Mapped[datetime | None]

    share_token: Mapped[str | None] = mapped_column(unique=True)
    share_expires_at: Mapped[datetime | None]

    cancelled_by: Mapped[RideActor | None]
    cancel_reason: Mapped[RideCancelReason | None]
    cancel_note: Mapped[str | None]

    offer_expires_at: Mapped[datetime]
    # When the driver accepted the request. The API calls it acceptedAt.
    assigned_at: Mapped[datetime | None] = mapped_column("accepted_at")
    arrived_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    dropped_off_at: Mapped[datetime | None]
    rider_left_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    rider: Mapped[User] = relationship()
    driver: Mapped[DriverProfile] = relationship()
    replaced_quotes: Mapped[list[ReplacedQuote]] = relationship(
        order_by=ReplacedQuote.change_count, cascade="all, delete-orphan"
    )

    @property
    def pickup(self) -> Coordinate:
        return Coordinate(self.pickup_lat, self.pickup_lng)

    @property
    def max_fare_lbp(self) -> int:
        return calculate_fare_cap(self.est_fare_lbp, self.tariff)

    @property
    def fare(self) -> Fare:
        return calculate_fare(self.distance_meters, self.tariff, self.max_fare_lbp)

    @hybrid_property
    def is_request_overdue(self) -> bool:
        return (self.state == RideState.REQUESTED) & has_passed(self.offer_expires_at)

    @hybrid_property
    def is_trip_overdue(self) -> bool:
        return has_passed(self.started_at, timedelta(hours=get_settings().max_ride_hours))

    @property
    def tracked_route(self) -> Route | None:
        """The route that the driver is on, or None while the driver's position is private."""
        if self.state not in ASSIGNED_RIDE_STATES or self.rider_left_at:
            return None
        return (self.reroute or self.trip) if self.state == RideState.IN_PROGRESS else self.approach

    @property
    def driver_position(self) -> DriverPosition | None:
        return find_driver_position(self.driver_id, self.tracked_route)

    @property
    def driver_chat_expires_at(self) -> datetime | None:
        """When the driver loses the ended ride's read-only chat, which often holds an address."""
        grace_period = timedelta(seconds=get_settings().driver_chat_grace_seconds)
        return self.ended_at + grace_period if self.ended_at else None

    @property
    def has_position_sharing_expired(self) -> bool:
        """Whether the ride has been open for so long that its share link hides the driver."""
        settings = get_settings()
        max_duration = max(
            timedelta(seconds=self.trip.duration_seconds * settings.share_position_duration_factor),
            timedelta(hours=settings.share_position_min_hours),
        )
        return has_passed(self.started_at or self.assigned_at, max_duration)

    @property
    def unconfirmed_arrival_meters(self) -> int | None:
        """The driver's distance from the pickup, if that contradicts the reported arrival.

        A position that was already stale at `arrived_at` does not count.
        """
        position = self.driver_position if self.state == RideState.ARRIVING else None
        if position is None or self.arrived_at is None:
            return None
        settings = get_settings()
        age_seconds = (self.arrived_at - position.recorded_at).total_seconds()
        meters = calculate_distance_meters(Coordinate(position.lat, position.lng), self.pickup)
        is_recent = age_seconds <= settings.stale_position_seconds
        return round(meters) if is_recent and meters > settings.arrival_radius_meters else None

    @property
    def trip_seconds(self) -> float:
        """The time from the PIN to the drop-off."""
        if self.started_at is None or self.dropped_off_at is None:
            raise ValueError(f"Ride {self.id} in state {self.state} has no drop-off")
        return (self.dropped_off_at - self.started_at).total_seconds()

    @property
    def assigned_approach(self) -> Route | None:
        """The approach starts at the driver's exact position, which is private until assignment."""
        return self.approach if self.assigned_at else None

    @property
    def driver_phone(self) -> str | None:
        """After a trip, the rider can still call about a lost item."""
        if self.started_at and self.ended_at and get_now() < self.ended_at + LOST_ITEM_CALL_PERIOD:
            return self.driver.user.phone
        return self.driver.user.phone if self.state in ASSIGNED_RIDE_STATES else None

    @property
    def no_show_allowed_at(self) -> datetime | None:
        wait = timedelta(minutes=get_settings().no_show_wait_minutes)
        return self.arrived_at + wait if self.arrived_at else None

    @property
    def acknowledged_fare_lbp(self) -> int:
        """The estimate that the driver's phone has, and that a ride without a drop-off costs."""
        if self.ended_at or self.acknowledged_change_count == self.destination_change_count:
            return self.est_fare_lbp
        return self.replaced_quotes[self.acknowledged_change_count].est_fare_lbp

    @property
    def driver_est_fare_lbp(self) -> int:
        """The estimate sent to the driver, who collects it after an offline arrival.

        A legacy app cannot acknowledge an estimate, so it keeps the one that its completion bills.
        """
        return self.acknowledged_fare_lbp if self.driver.has_legacy_app else self.est_fare_lbp

    @property
    def traveler_name(self) -> str | None:
        return self.passenger_name or self.rider.name

    @property
    def remaining_pin_attempts(self) -> int:
        return get_settings().pin_max_attempts - self.failed_pin_count
