"""Each SQL prefilter must match every job for which its Python rules find a due action."""

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from tests.helpers.clock import advance_clock
from zammour.core.runtime.clock import get_now
from zammour.deliveries import deadlines as order_deadlines
from zammour.dispatch.deadlines import fetch_open_rows
from zammour.rides import deadlines as ride_deadlines

# Every 30 seconds for half an hour, and then every 30 minutes until 25 hours have passed.
STEP_SECONDS = [30] * 60 + [1_800] * 49
OPEN_RIDE_STATES = ["requested", "accepted", "arriving", "in_progress"]
OPEN_ORDER_STATES = [
    "awaiting_location",
    "awaiting_acceptance",
    "searching",
    "assigned",
    "picked_up",
]

pytestmark = pytest.mark.parametrize("is_driver_seen", [False, True])


def list_missed_times(deadlines, job, is_driver_seen):
    """Return the times at which an action is due, but the prefilter does not match `job`."""
    missed_times = []
    for seconds in STEP_SECONDS:
        advance_clock(seconds=seconds)
        if is_driver_seen and job.driver:
            job.driver.last_seen_at = get_now()
        if run_action := deadlines._find_due_action(job):
            if job not in fetch_open_rows(type(job), deadlines._build_due_condition()):
                missed_times.append(get_now())
            run_action()
    return missed_times


@pytest.mark.parametrize("state", OPEN_RIDE_STATES)
def test_prefilter_matches_due_ride(state, is_driver_seen):
    assert list_missed_times(ride_deadlines, create_ride(state=state), is_driver_seen) == []


@pytest.mark.parametrize("state", OPEN_ORDER_STATES)
def test_prefilter_matches_due_order(state, is_driver_seen):
    assert list_missed_times(order_deadlines, create_delivery(state=state), is_driver_seen) == []
