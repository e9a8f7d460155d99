from datetime import datetime
from unittest.mock import Mock

import pytest

from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.outages import simulate_api_outage
from tests.helpers.trips import (
    build_location,
    enable_pushes,
    fetch_ride,
    get_driver_state,
    list_pushes,
    post_as_driver,
    post_as_rider,
    request_ride,
    run_task,
    upload_locations,
)
from zammour.core.runtime.clock import get_now
from zammour.core.storage.redis_client import get_redis
from zammour.drivers.tasks import persist_last_positions
from zammour.jobs.deadlines import apply_job_deadlines, list_flagged_jobs, list_silent_jobs
from zammour.rides.cancellation import close_ride

UNSTARTED_STATES = ["accepted", "arriving"]


def create_silent_ride(state, **duration):
    ride = create_ride(state=state)
    enable_pushes(ride.rider)
    advance_clock(**duration)
    run_task(apply_job_deadlines)
    return ride


def upload_fix(ride):
    upload_locations(ride.driver.user, build_location(HAMRA))


def test_driver_is_not_silent_before_5_minutes():
    create_silent_ride("accepted", minutes=4, seconds=55)

    assert list_silent_jobs() == []


@pytest.mark.parametrize("state", UNSTARTED_STATES)
def test_rider_is_told_once_after_5_silent_minutes(state, event_log):
    ride = create_silent_ride(state, minutes=5)
    run_task(apply_job_deadlines)

    [event] = event_log.get_payloads(ride.rider, "ride:update")
    assert event["driverSilentSince"] == event["acceptedAt"]
    assert [push["title"] for push in list_pushes(ride.rider)] == ["We can't reach your driver"]


def test_deadline_task_skips_ride_of_recently_seen_driver(monkeypatch):
    ride = create_ride(state="in_progress")
    advance_clock(minutes=10)
    upload_fix(ride)
    run_task(persist_last_positions)
    apply_deadlines = Mock()
    monkeypatch.setattr("zammour.rides.deadlines.apply_ride_deadlines", apply_deadlines)

    run_task(apply_job_deadlines)

    apply_deadlines.assert_called_once_with([])


def test_upload_ends_silence():
    ride = create_silent_ride("accepted", minutes=14)

    upload_fix(ride)

    assert fetch_ride(ride, ride.rider)["driverSilentSince"] is None


def test_loss_of_redis_does_not_cancel_ride():
    ride = create_ride(state="accepted")
    advance_clock(minutes=20)
    upload_fix(ride)
    run_task(persist_last_positions)

    get_redis().delete("drivers:seen_times")

    assert fetch_ride(ride, ride.rider)["state"] == "accepted"


def test_api_outage_is_not_silence():
    ride = create_ride(state="accepted")

    simulate_api_outage(minutes=20)
    run_task(apply_job_deadlines)

    assert (ride.state, ride.driver_silent_since) == ("accepted", None)


@pytest.mark.parametrize(("minutes", "expected_state"), [(14, "accepted"), (15, "cancelled")])
def test_silence_counts_from_end_of_api_outage(minutes, expected_state):
    ride = create_ride(state="accepted")
    simulate_api_outage(minutes=20)

    advance_clock(minutes=minutes)

    assert fetch_ride(ride, ride.rider)["state"] == expected_state


def test_flag_survives_api_outage():
    ride = create_silent_ride("in_progress", minutes=15)

    simulate_api_outage(minutes=2)
    run_task(apply_job_deadlines)

    assert list_flagged_jobs() == [ride]


@pytest.mark.parametrize("request_count", [1, 2])
def test_rider_releases_silent_driver(request_count):
    ride = create_silent_ride("accepted", minutes=5)

    for _ in range(request_count):
        body = post_as_rider(ride, "release-driver").json

    assert (body["state"], body["cancelReason"]) == ("cancelled", "driver_silent")


def test_rider_cannot_release_driver_who_has_reconnected():
    ride = create_silent_ride("accepted", minutes=5)
    upload_fix(ride)

    assert get_error(post_as_rider(ride, "release-driver")) == (409, "driver_not_silent")


def test_rider_cannot_release_driver_after_start():
    ride = create_silent_ride("in_progress", minutes=5)

    assert get_error(post_as_rider(ride, "release-driver")) == (409, "invalid_transition")


@pytest.mark.parametrize("state", UNSTARTED_STATES)
def test_unstarted_ride_is_cancelled_after_15_silent_minutes(state):
    ride = create_silent_ride(state, minutes=15)

    assert (ride.state, ride.cancel_reason) == ("cancelled", "driver_silent")
    assert get_driver_state(ride.driver.user)["ride"] is None


def test_driver_state_applies_timeout_without_worker():
    ride = create_ride(state="accepted")
    advance_clock(minutes=15)

    body = get_driver_state(ride.driver.user)

    assert (body["ride"], body["profile"]["status"]) == (None, "online")


@pytest.mark.parametrize("state", ["accepted", "in_progress"])
def test_overdue_ride_does_not_prevent_account_deletion_without_worker(state):
    ride = create_ride(state=state)
    advance_clock(hours=24)

    assert create_client(ride.rider).delete("/me").status_code == 204


def test_rider_books_again_after_timeout_without_worker():
    ride = create_ride(state="accepted")
    advance_clock(minutes=15)

    assert request_ride(ride.rider, create_online_driver(HAMRA)).status_code == 201


@pytest.mark.parametrize(("minutes", "is_flagged"), [(14, False), (15, True)])
def test_started_ride_is_flagged_after_15_silent_minutes(minutes, is_flagged):
    ride = create_silent_ride("in_progress", minutes=minutes)

    assert (ride in list_flagged_jobs()) == is_flagged


def test_upload_removes_flag():
    upload_fix(create_silent_ride("in_progress", minutes=15))
    run_task(apply_job_deadlines)

    assert list_flagged_jobs() == []


def test_ride_completes_at_estimate_after_24_hours():
    ride = create_silent_ride("in_progress", hours=24)

    assert (ride.state, ride.final_fare_lbp) == ("completed", ride.est_fare_lbp)


def test_ride_completes_at_fixed_fare_after_24_hours_without_worker():
    ride = create_ride(
        state="in_progress", distance_meters=2_000, distance_source="gps", final_fare_lbp=130_000
    )
    advance_clock(hours=24)

    body = fetch_ride(ride, ride.rider)

    assert (body["state"], body["finalFareLbp"]) == ("completed", 130_000)


def test_stored_completion_corrects_end_time_of_timed_out_ride():
    ride = create_silent_ride("in_progress", minutes=20)
    completed_at = get_now()
    advance_clock(hours=24)
    run_task(apply_job_deadlines)

    body = post_as_driver(ride, "complete", completedAt=completed_at.isoformat()).json

    assert datetime.fromisoformat(body["endedAt"]) == completed_at


@pytest.mark.parametrize("silent_minutes", [2, 20])
def test_stored_completion_counts_after_reviewer_cancels_started_ride(silent_minutes):
    ride = create_silent_ride("in_progress", minutes=silent_minutes)
    close_ride(ride.id, is_completed=False)

    body = post_as_driver(ride, "complete").json

    assert (body["state"], body["cancelledBy"]) == ("completed", None)


def test_ride_that_reviewer_cancels_before_start_cannot_be_completed():
    ride = close_ride(create_ride(state="arriving").id, is_completed=False)

    assert get_error(post_as_driver(ride, "complete")) == (409, "invalid_transition")


def test_ride_cancelled_before_start_cannot_be_completed():
    ride = create_silent_ride("arriving", minutes=15)

    assert get_error(post_as_driver(ride, "complete")) == (409, "invalid_transition")
