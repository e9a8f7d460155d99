"""The deadlines of a ride. Reading the ride applies them, and so does a periodic task."""

from collections.abc import Iterable
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, or_

from zammour.accounts.models import User
from zammour.core.runtime.config import get_settings
from zammour.dispatch.deadlines import DueAction, fetch_open_rows, run_due_actions
from zammour.dispatch.job_states import require_job_state
from zammour.dispatch.silence import (
    Silence,
    build_possible_silence_condition,
    measure_silence,
    require_silent_driver,
)
from zammour.rides.cancellation import cancel_locked_ride
from zammour.rides.driver_steps import complete_locked_ride
from zammour.rides.models import ASSIGNED_RIDE_STATES, Ride, RideActor, RideCancelReason, RideState
from zammour.rides.notifications import publish_ride, push_silence_warning
from zammour.rides.offering import expire_overdue_rides
from zammour.rides.queries import lock_ride_as


def apply_ride_deadlines(rides: Iterable[Ride]) -> None:
    run_due_actions(Ride, rides, _find_due_action)


def apply_due_ride_deadlines(*conditions: ColumnElement[bool]) -> None:
    """Load only the rides that match `conditions` and for which an action may be due."""
    apply_ride_deadlines(fetch_open_rows(Ride, _build_due_condition(), *conditions))


def release_silent_driver(ride_id: UUID, rider: User) -> Ride:
    """Cancel an unstarted ride whose driver is silent, without waiting for the timeout."""
    ride = lock_ride_as(RideActor.RIDER, ride_id, rider)
    apply_ride_deadlines([ride])
    if ride.cancel_reason != RideCancelReason.DRIVER_SILENT:
        require_job_state(ride, RideState.ACCEPTED, RideState.ARRIVING)
        require_silent_driver(ride)
        cancel_locked_ride(ride, RideActor.RIDER, RideCancelReason.DRIVER_SILENT)
    return ride


def _build_due_condition() -> ColumnElement[bool]:
    return or_(
        Ride.is_request_overdue, Ride.is_trip_overdue, build_possible_silence_condition(Ride)
    )


def _find_due_action(ride: Ride) -> DueAction | None:
    if ride.is_request_overdue:
        return partial(expire_overdue_rides, Ride.id == ride.id)
    if ride.state not in ASSIGNED_RIDE_STATES:
        return None
    if ride.started_at and ride.is_trip_overdue:
        completion_deadline = ride.started_at + timedelta(hours=get_settings().max_ride_hours)
        return partial(complete_locked_ride, ride, completion_deadline)

    silence = measure_silence(ride, ride.driver, ride.assigned_at, ride.arrived_at, ride.started_at)
    if silence.has_timed_out and ride.started_at is None:
        return partial(cancel_locked_ride, ride, RideActor.REVIEWER, RideCancelReason.DRIVER_SILENT)
    return partial(_report_silence, ride, silence) if silence != ride.silence else None


def _report_silence(ride: Ride, silence: Silence) -> None:
    ride.silence = silence
    publish_ride(ride)
    if silence.started_at and ride.started_at is None:
        push_silence_warning(ride)
