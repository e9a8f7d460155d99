"""Declining, cancelling and leaving a ride, and its closure by a reviewer."""

from uuid import UUID

from zammour.accounts.models import User
from zammour.core.errors import ConflictError, InvalidInputError
from zammour.core.runtime.clock import get_now, has_passed
from zammour.core.storage.transactions import lock_row
from zammour.dispatch.assignment_cache import invalidate_assignment
from zammour.dispatch.job_states import require_job_state
from zammour.dispatch.models import OfferState
from zammour.rides.billing import set_partial_fare
from zammour.rides.destination_changes import (
    discard_unacknowledged_changes,
    restore_acknowledged_quote,
)
from zammour.rides.driver_steps import complete_locked_ride
from zammour.rides.ending import end_ride
from zammour.rides.models import UNSTARTED_RIDE_STATES, Ride, RideActor, RideCancelReason, RideState
from zammour.rides.notifications import notify_ride_participants, notify_rider_left
from zammour.rides.offering import continue_search, expire_overdue_rides
from zammour.rides.queries import get_actor, list_active_rides, lock_ride, lock_ride_as

STATED_REASONS = {
    RideActor.RIDER: (
        RideCancelReason.PLANS_CHANGED,
        RideCancelReason.LONG_WAIT,
        RideCancelReason.WRONG_PICKUP,
        RideCancelReason.DRIVER_ASKED,
        RideCancelReason.OTHER,
    ),
    RideActor.DRIVER: (
        RideCancelReason.NO_SHOW,
        RideCancelReason.PICKUP_UNREACHABLE,
        RideCancelReason.VEHICLE_PROBLEM,
        RideCancelReason.RIDER_ASKED,
        RideCancelReason.OTHER,
    ),
}


def decline_ride(ride_id: UUID, driver: User) -> Ride:
    """Decline a request. A ride that has expired or been cancelled is returned unchanged."""
    ride = lock_ride_as(RideActor.DRIVER, ride_id, driver)
    expire_overdue_rides(Ride.id == ride.id)
    if ride.state not in (RideState.CANCELLED, RideState.EXPIRED):
        require_job_state(ride, RideState.REQUESTED)
        cancel_locked_ride(ride, RideActor.DRIVER, RideCancelReason.DECLINED)
    return ride


def cancel_ride(
    ride_id: UUID, user: User, reason: RideCancelReason | None = None, note: str | None = None
) -> Ride:
    """Cancel the ride. For its rider, follow `next_ride_id` to the search's current ride."""
    ride = lock_ride(ride_id, user)
    actor = get_actor(ride, user)
    while actor == RideActor.RIDER and ride.next_ride_id:
        ride = lock_ride(ride.next_ride_id, user)
    if ride.cancelled_by != actor:
        require_job_state(ride, *UNSTARTED_RIDE_STATES)
        if reason:
            _validate_reason(ride, actor, reason)
        ride.cancel_note = note or None
        cancel_locked_ride(ride, actor, reason or RideCancelReason.CANCELLED)
    return ride


def leave_ride(ride_id: UUID, rider: User) -> Ride:
    """Fix the fare, hide the position and let `rider` book again. The ride stays in progress."""
    ride = lock_ride_as(RideActor.RIDER, ride_id, rider)
    if ride.rider_left_at is None:
        require_job_state(ride, RideState.IN_PROGRESS)
        ride.rider_left_at = get_now()
        if ride.final_fare_lbp is None:
            ride.dropped_off_at = ride.rider_left_at
            discard_unacknowledged_changes(ride)
            set_partial_fare(ride, ride.rider_left_at)
        invalidate_assignment(ride.driver_id)
        notify_rider_left(ride)
    return ride


def close_ride(ride_id: UUID, is_completed: bool) -> Ride:
    """End an unfinished ride for a reviewer. Only a ride in progress can be completed."""
    ride = lock_row(Ride, Ride.id == ride_id)
    if is_completed:
        require_job_state(ride, RideState.IN_PROGRESS)
        complete_locked_ride(ride, get_now())
    else:
        if ride.final_fare_lbp is None:
            # If the phone later uploads an offline completion, complete_ride bills this quote.
            restore_acknowledged_quote(ride)
        cancel_locked_ride(ride, RideActor.REVIEWER, RideCancelReason.CLOSED)
    return ride


def cancel_unstarted_rides(suspended_user: User) -> list[Ride]:
    """Cancel the user's rides that have not started, and return those in progress."""
    rides = [lock_ride(ride.id, suspended_user) for ride in list_active_rides(suspended_user)]
    for ride in rides:
        if ride.state == RideState.REQUESTED and ride.driver_id == suspended_user.id:
            decline_ride(ride.id, suspended_user)  # A search continues with the next driver.
        elif ride.state in UNSTARTED_RIDE_STATES:
            cancel_locked_ride(ride, RideActor.REVIEWER, RideCancelReason.SUSPENDED)
    return [ride for ride in rides if ride.state == RideState.IN_PROGRESS]


def cancel_locked_ride(ride: Ride, actor: RideActor, reason: RideCancelReason) -> None:
    offer_state = OfferState.DECLINED if actor == RideActor.DRIVER else OfferState.WITHDRAWN
    end_ride(ride, RideState.CANCELLED, offer_state)
    ride.cancelled_by = actor
    ride.cancel_reason = reason
    if actor == RideActor.DRIVER and ride.assigned_at is None:
        continue_search(ride)
    notify_ride_participants(ride)


def _validate_reason(ride: Ride, actor: RideActor, reason: RideCancelReason) -> None:
    if reason not in STATED_REASONS[actor]:
        expected_reasons = ", ".join(STATED_REASONS[actor])
        raise InvalidInputError(
            "invalid_input", f"A {actor}'s reason must be one of {expected_reasons}, got {reason}"
        )
    if reason == RideCancelReason.NO_SHOW and not has_passed(ride.no_show_allowed_at):
        raise ConflictError("no_show_too_early", "reason no_show is valid from noShowAllowedAt")
