from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import defer

from zammour.accounts.models import User
from zammour.core.errors import ForbiddenError
from zammour.core.http.pagination import Cursor, Page, fetch_page
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows, get_row, lock_row
from zammour.rides.models import Ride, RideActor, RideState


def get_ride(ride_id: UUID, user: User) -> Ride:
    """Return a ride whose rider or driver is `user`, or raise NotFoundError."""
    return get_row(Ride, Ride.id == ride_id, build_participant_condition(user))


def lock_ride(ride_id: UUID, user: User) -> Ride:
    return lock_row(Ride, Ride.id == ride_id, build_participant_condition(user))


def lock_ride_as(actor: RideActor, ride_id: UUID, user: User) -> Ride:
    """Like lock_ride, but raise ForbiddenError when `user` is the other participant."""
    ride = lock_ride(ride_id, user)
    if get_actor(ride, user) != actor:
        raise ForbiddenError("role_required", f"Only the ride's {actor} may make this call")
    return ride


def get_actor(ride: Ride, participant: User) -> RideActor:
    return RideActor.RIDER if participant.id == ride.rider_id else RideActor.DRIVER


def has_unfinished_ride(user: User) -> bool:
    """Unlike list_active_rides, this counts a ride that the rider has left."""
    return count_rows(Ride, build_participant_condition(user), Ride.ended_at.is_(None)) > 0


def list_active_rides(user: User) -> Sequence[Ride]:
    """Return the unfinished rides that `user` drives, or rides and has not left."""
    is_on_ride = (Ride.driver_id == user.id) | (
        (Ride.rider_id == user.id) & Ride.rider_left_at.is_(None)
    )
    statement = select(Ride).where(is_on_ride, Ride.ended_at.is_(None)).order_by(Ride.id)
    return db.session.scalars(statement).all()


def list_ride_history(user: User, role: str, cursor: Cursor | None, limit: int) -> Page[Ride]:
    """Return the rides of `user` in `role`, without the requests that nobody accepted."""
    user_column = Ride.driver_id if role == RideActor.DRIVER else Ride.rider_id
    statement = select(Ride).where(user_column == user.id, Ride.assigned_at.is_not(None))
    return fetch_page(statement.options(defer(Ride.trip), defer(Ride.approach)), cursor, limit)


def build_participant_condition(user: User) -> ColumnElement[bool]:
    return (Ride.rider_id == user.id) | (Ride.driver_id == user.id)


def build_booking_condition() -> ColumnElement[bool]:
    """Match one ride per booking: of a search's rides, the one for the last driver asked."""
    return Ride.next_ride_id.is_(None)


def build_unaccepted_condition() -> ColumnElement[bool]:
    """Match the bookings that ended because no driver accepted them."""
    is_missed = (Ride.state == RideState.EXPIRED) | (Ride.cancelled_by == RideActor.DRIVER)
    return build_booking_condition() & is_missed & Ride.assigned_at.is_(None)
