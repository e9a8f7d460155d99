"""Limits the points that two accounts can earn by completing rides that were never driven."""

from datetime import timedelta
from uuid import UUID

from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.transactions import count_rows, get_row, insert_row, lock_row
from zammour.points.models import AwardState, ImplausibleAward, PointsReason
from zammour.points.service import append_entry, prepare_ride_awards, sum_implausible_points
from zammour.pricing.fixes import get_gps_limits
from zammour.rides.models import DistanceSource, Ride
from zammour.rides.notifications import publish_ride

LIMIT_PERIOD = timedelta(days=30)
MIN_PLAUSIBLE_METERS = 200
# One rider and one driver plausibly share this many rides in the period of their distance source.
MAX_REPEAT_COUNT = 4
REPEAT_PERIODS = {DistanceSource.GPS: timedelta(days=1), DistanceSource.ESTIMATE: LIMIT_PERIOD}


def is_implausible(ride: Ride) -> bool:
    """Return whether the completed `ride` is too short, too fast, or repeated too often."""
    max_meters = ride.trip_seconds * get_gps_limits().max_meters_per_second
    if not MIN_PLAUSIBLE_METERS <= ride.distance_meters <= max_meters:
        return True
    assert ride.distance_source, f"Ride {ride.id} in state {ride.state} has no final fare"
    repeat_count = count_rows(
        Ride,
        Ride.rider_id == ride.rider_id,
        Ride.driver_id == ride.driver_id,
        Ride.distance_source == ride.distance_source,
        Ride.ended_at > get_now() - REPEAT_PERIODS[ride.distance_source],
    )
    return repeat_count > MAX_REPEAT_COUNT


def award_or_hold_points(ride: Ride) -> None:
    """Credit each award of an implausible `ride` that fits whole in its driver's limit.

    The other awards are held. A driver has one ride at a time, so the sum cannot be raced.
    """
    ride.points_earned = 0
    awards = prepare_ride_awards(ride.rider_id, ride.id, ride.fare.total_lbp, ride.destination_name)
    for award in awards:
        is_within_limit = award.points <= _calculate_remaining_points(ride.driver_id)
        implausible_award = ImplausibleAward(
            ride_id=ride.id,
            driver_id=ride.driver_id,
            user_id=award.user_id,
            points=award.points,
            reason=award.reason,
            state=AwardState.PAID if is_within_limit else AwardState.HELD,
        )
        _apply_award_state(insert_row(implausible_award), ride)


def resolve_hold(award_id: UUID, is_released: bool) -> ImplausibleAward:
    """Release or drop a held award, for a reviewer."""
    ride_id = get_row(ImplausibleAward, ImplausibleAward.id == award_id).ride_id
    ride = lock_row(Ride, Ride.id == ride_id)
    award = lock_row(ImplausibleAward, ImplausibleAward.id == award_id)
    award.apply_transition(AwardState.RELEASED if is_released else AwardState.DROPPED)
    _apply_award_state(award, ride)
    publish_ride(ride)
    return award


def _calculate_remaining_points(driver_id: UUID) -> int:
    return get_settings().implausible_ride_points_limit - sum_implausible_points(
        ImplausibleAward.driver_id == driver_id,
        ImplausibleAward.state == AwardState.PAID,
        ImplausibleAward.created_at > get_now() - LIMIT_PERIOD,
    )


def _apply_award_state(award: ImplausibleAward, ride: Ride) -> None:
    """Credit a paid or released `award`, and show the rider's own award on the receipt."""
    is_credited = award.state in (AwardState.PAID, AwardState.RELEASED)
    if award.reason == PointsReason.RIDE:
        ride.points_on_hold = award.points if award.state == AwardState.HELD else 0
        if is_credited:
            ride.points_earned = award.points
            append_entry(award.user_id, award.points, award.reason, ride.id, ride.destination_name)
    elif is_credited:
        append_entry(award.user_id, award.points, award.reason, ref_id=ride.rider_id)
