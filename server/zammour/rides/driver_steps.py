"""The driver's steps, from acceptance to completion. Repeating a step changes nothing."""

from datetime import datetime, timedelta
from typing import NoReturn
from uuid import UUID

from zammour.accounts.models import User
from zammour.core.errors import ApiError, ConflictError, InvalidInputError
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.dispatch.assignment_cache import invalidate_assignment
from zammour.dispatch.job_states import clamp_completion_time, require_job_state
from zammour.dispatch.models import Offer, OfferState
from zammour.dispatch.offers import accept_offer
from zammour.points.service import award_ride_points
from zammour.rides.billing import clear_final_fare, set_final_fare
from zammour.rides.destination_changes import restore_acknowledged_quote
from zammour.rides.ending import end_ride
from zammour.rides.models import Ride, RideActor, RideCancelReason, RideState
from zammour.rides.notifications import notify_ride_participants, publish_ride
from zammour.rides.point_holds import award_or_hold_points, is_implausible
from zammour.rides.queries import lock_ride_as
from zammour.rides.traces import measure_ride_distance


def accept_ride(ride_id: UUID, driver: User) -> Ride:
    ride = lock_ride_as(RideActor.DRIVER, ride_id, driver)
    if ride.assigned_at is None:
        accept_offer(Offer.ride_id == ride.id)
        ride.apply_transition(RideState.ACCEPTED)
        ride.assigned_at = get_now()
        notify_ride_participants(ride)
    return ride


def arrive_at_pickup(ride_id: UUID, driver: User) -> Ride:
    ride = lock_ride_as(RideActor.DRIVER, ride_id, driver)
    if ride.arrived_at is None:
        ride.apply_transition(RideState.ARRIVING)
        ride.arrived_at = get_now()
        notify_ride_participants(ride)
    return ride


def start_ride(ride_id: UUID, driver: User, pin: str) -> Ride:
    ride = arrive_at_pickup(ride_id, driver)
    if ride.started_at:
        return ride
    require_job_state(ride, RideState.ARRIVING)
    if ride.pin_locked_until and ride.pin_locked_until > get_now():
        raise _build_pin_lock_error(ride.pin_locked_until)
    ride.pin_locked_until = None
    if pin != ride.pin:
        _reject_pin(ride)

    ride.apply_transition(RideState.IN_PROGRESS)
    ride.started_at = get_now()
    invalidate_assignment(ride.driver_id)
    notify_ride_participants(ride)
    return ride


def drop_off_rider(ride_id: UUID, driver: User) -> Ride:
    ride = lock_ride_as(RideActor.DRIVER, ride_id, driver)
    if ride.final_fare_lbp is None:
        require_job_state(ride, RideState.IN_PROGRESS)
        ride.dropped_off_at = get_now()
        ride.acknowledged_change_count = ride.destination_change_count
        set_final_fare(ride, measure_ride_distance(ride, ride.dropped_off_at))
        publish_ride(ride)
    return ride


def resume_ride(ride_id: UUID, driver: User) -> Ride:
    """Undo the drop-off, so that the next one measures the whole trip."""
    ride = lock_ride_as(RideActor.DRIVER, ride_id, driver)
    require_job_state(ride, RideState.IN_PROGRESS)
    if ride.rider_left_at:
        raise ConflictError(
            "rider_left", f"The rider has left ride {ride.id}, so its fare is final"
        )
    if ride.final_fare_lbp is not None:
        ride.dropped_off_at = None
        clear_final_fare(ride)
        publish_ride(ride)
    return ride


def complete_ride(
    ride_id: UUID,
    driver: User,
    completed_at: datetime | None = None,
    destination_change_count: int | None = None,
    dropped_off_at: datetime | None = None,
) -> Ride:
    """Record the driver's completion, also of a ride that ended while the phone was offline."""
    ride = lock_ride_as(RideActor.DRIVER, ride_id, driver)
    completed_at = clamp_completion_time(completed_at, ride.started_at)
    if ride.state != RideState.COMPLETED:
        was_closed = ride.started_at and ride.cancel_reason == RideCancelReason.CLOSED
        if not was_closed:
            require_job_state(ride, RideState.IN_PROGRESS)
        ride.cancelled_by = ride.cancel_reason = None
        if destination_change_count is not None and ride.final_fare_lbp is None:
            # Bill the estimate that the phone displayed, even if its acknowledgement was lost.
            ride.acknowledged_change_count = min(
                destination_change_count, ride.destination_change_count
            )
        if dropped_off_at and ride.final_fare_lbp is None:
            # The response to resume_ride was lost, so the phone collected the drop-off's fare.
            ride.dropped_off_at = clamp_completion_time(dropped_off_at, ride.started_at)
            restore_acknowledged_quote(ride)
            set_final_fare(ride, measure_ride_distance(ride, ride.dropped_off_at))
        complete_locked_ride(ride, completed_at)
    elif ride.ended_at and completed_at < ride.ended_at:
        ride.ended_at = completed_at  # It decides which day's earnings include the ride.
        ride.dropped_off_at = min(ride.dropped_off_at or completed_at, completed_at)
        publish_ride(ride)
    return ride


def complete_locked_ride(ride: Ride, completed_at: datetime) -> None:
    """Complete `ride` and award its points. Without an earlier drop-off, it costs the estimate."""
    if ride.final_fare_lbp is None:
        restore_acknowledged_quote(ride)
        set_final_fare(ride, measurement=None)
    end_ride(ride, RideState.COMPLETED, OfferState.FINISHED, completed_at)
    ride.dropped_off_at = min(ride.dropped_off_at or completed_at, completed_at)
    if is_implausible(ride):
        award_or_hold_points(ride)
    else:
        ride.points_earned = award_ride_points(
            ride.rider_id, ride.id, ride.fare.total_lbp, ride.destination_name
        )
    notify_ride_participants(ride)


def _reject_pin(ride: Ride) -> NoReturn:
    ride.failed_pin_count += 1
    error: ApiError
    if ride.remaining_pin_attempts > 0:
        details = {"remainingAttempts": ride.remaining_pin_attempts}
        error = InvalidInputError("wrong_pin", "pin does not match the ride's PIN", details)
    else:
        ride.failed_pin_count = 0
        ride.pin_locked_until = get_now() + timedelta(seconds=get_settings().pin_lock_seconds)
        error = _build_pin_lock_error(ride.pin_locked_until)
    publish_ride(ride)
    db.session.commit()  # The attempt counts although the request fails.
    raise error


def _build_pin_lock_error(locked_until: datetime) -> ConflictError:
    deadline = locked_until.isoformat()
    return ConflictError(
        "pin_locked", f"PIN entry is locked until {deadline}", {"lockedUntil": deadline}
    )
