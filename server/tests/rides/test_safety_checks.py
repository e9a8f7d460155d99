from dataclasses import replace
from random import Random

import pytest

from dev.factories.rides import ACHRAFIEH, HAMRA, create_ride
from tests.helpers.clock import advance_clock
from tests.helpers.trips import AIRPORT, move_south
from zammour.core.storage.database import db
from zammour.metering.traces import store_traces
from zammour.pricing.fixes import Fix
from zammour.rides.safety_checks import check_ride_safety

FIX_INTERVAL_SECONDS = 5


@pytest.fixture
def ride():
    ride = create_ride(state="in_progress")
    ride.trip = ride.reroute = replace(ride.trip, path=[HAMRA, ACHRAFIEH])
    return ride


def build_stop(coordinate, minutes):
    random = Random(1)
    fix_count = minutes * 60 // FIX_INTERVAL_SECONDS + 1
    return [move_south(random.gauss(0, 10), coordinate) for _ in range(fix_count)]


def build_departure(meters):
    return [move_south(offset_meters) for offset_meters in range(0, meters, 40)]


def check_trace(ride, coordinates, accuracy_meters=10):
    fixes = [
        Fix(ride.started_at.timestamp() + index * FIX_INTERVAL_SECONDS, coordinate, accuracy_meters)
        for index, coordinate in enumerate(coordinates)
    ]
    store_traces({ride.id: fixes})
    db.session.commit()
    advance_clock(seconds=len(fixes) * FIX_INTERVAL_SECONDS)
    check_ride_safety()
    db.session.refresh(ride)
    return ride.safety_check_reason


@pytest.mark.parametrize(
    ("coordinates", "expected_reason"),
    [
        pytest.param(build_stop(HAMRA, 9), None, id="short stop"),
        pytest.param(build_stop(HAMRA, 10), "long_stop", id="long stop"),
        pytest.param(build_departure(900), None, id="detour"),
        pytest.param(build_departure(1_600), "off_route", id="departure"),
        pytest.param([HAMRA, *build_stop(AIRPORT, 15)], None, id="spoofed position"),
    ],
)
def test_trace_decides_safety_check(ride, coordinates, expected_reason):
    assert check_trace(ride, coordinates) == expected_reason


def test_inaccurate_fixes_trigger_nothing(ride):
    assert check_trace(ride, build_stop(HAMRA, 15), accuracy_meters=300) is None


def test_continuing_stop_asks_only_rider_and_only_once(ride, event_log):
    db.session.commit()
    event_log.events.clear()
    check_trace(ride, build_stop(HAMRA, 11))

    check_ride_safety()

    assert [key for key, _ in event_log.events] == [(f"user:{ride.rider_id}", "ride:update")]
