import pytest
from hypothesis import given, settings, strategies

from tests.helpers.trips import AIRPORT, move_south
from zammour.core.coordinates import calculate_distance_meters
from zammour.pricing.fares import get_current_tariff
from zammour.pricing.fixes import Fix, get_gps_limits
from zammour.pricing.trip_distance import measure_trip_distance
from zammour.rides.billing import set_final_fare
from zammour.rides.models import Ride

METERS_PER_SECOND = 6
TRIP_SECONDS = 500
TRIP_METERS = METERS_PER_SECOND * TRIP_SECONDS
EST_FARE_LBP = 170_000
ROAD_FACTOR = 2

use_seeded_examples = settings(derandomize=True, deadline=None, database=None)


def build_fix(timestamp):
    return Fix(timestamp, move_south(timestamp * METERS_PER_SECOND), 10)


def build_trace(first_timestamp=0, last_timestamp=TRIP_SECONDS):
    return [build_fix(timestamp) for timestamp in range(first_timestamp, last_timestamp + 1, 5)]


def spoof_trace(trace):
    return [fix._replace(coordinate=AIRPORT) for fix in trace]


def measure_road_distance(start, end):
    return calculate_distance_meters(start, end) * ROAD_FACTOR


def measure_trace(fixes):
    start, end = build_fix(0), build_fix(TRIP_SECONDS)
    return measure_trip_distance(fixes, start, end, get_gps_limits(), measure_road_distance)


def calculate_final_fare(fixes):
    ride = Ride(tariff=get_current_tariff(), distance_meters=TRIP_METERS, est_fare_lbp=EST_FARE_LBP)
    set_final_fare(ride, measure_trace(fixes))
    return ride.final_fare_lbp


@strategies.composite
def generate_trace(draw):
    """Return a trip at any speed, plus arbitrary fixes that may share its timestamps."""
    meters_per_second = draw(strategies.integers(0, 30))
    trace = [
        Fix(timestamp, move_south(timestamp * meters_per_second), 10)
        for timestamp in range(0, TRIP_SECONDS + 1, 20)
    ]
    arbitrary_fixes = strategies.builds(
        Fix,
        strategies.sampled_from(range(-20, TRIP_SECONDS + 21, 10)),
        strategies.integers(0, 9_000).map(move_south),
        strategies.integers(0, 80),
    )
    return trace + draw(strategies.lists(arbitrary_fixes, max_size=8))


def test_clean_trace_measures_true_distance():
    assert measure_trace(build_trace()) == TRIP_METERS


def test_drift_while_parked_adds_nothing():
    drift = [Fix(time, move_south(1_200 + time % 10 * 3), 10) for time in range(205, 501, 5)]

    assert measure_trace(build_trace(0, 200) + drift) == 1_200


def test_drift_within_reported_accuracy_adds_nothing():
    drift = [Fix(time, move_south(1_180 + time % 10 * 8), 35) for time in range(205, 501, 5)]

    assert measure_trace(build_trace(0, 200) + drift) == 1_200


def test_stray_fixes_while_parked_add_nothing():
    drift = [
        Fix(time, move_south(1_240 if time % 30 == 0 else 1_200), 10) for time in range(205, 501, 5)
    ]

    assert measure_trace(build_trace(0, 200) + drift) == 1_200


def test_slow_traffic_is_measured():
    trace = [Fix(time, move_south(time * 0.6), 10) for time in range(0, TRIP_SECONDS + 1, 5)]

    assert measure_trace(trace) == pytest.approx(300, abs=25)


def test_return_journey_is_measured():
    trace = [
        Fix(time, move_south(min(time, TRIP_SECONDS - time) * METERS_PER_SECOND), 10)
        for time in range(0, TRIP_SECONDS + 1, 5)
    ]

    assert measure_trace(trace) == pytest.approx(TRIP_METERS, rel=0.02)


def test_inaccurate_fix_is_ignored():
    assert measure_trace([*build_trace(), Fix(102, move_south(700), 51)]) == TRIP_METERS


def test_fixes_outside_trip_time_are_ignored():
    assert measure_trace(build_trace(-100, 600)) == TRIP_METERS


@pytest.mark.parametrize("timestamp", [1, 252, 499])
def test_single_jump_is_ignored(timestamp):
    assert measure_trace([*build_trace(), Fix(timestamp, AIRPORT, 5)]) == TRIP_METERS


def test_spoofed_first_fix_does_not_discard_trace():
    assert measure_trace([Fix(0, AIRPORT, 5), *build_trace(5)]) == TRIP_METERS - 30


@pytest.mark.parametrize(
    "fixes",
    [
        pytest.param(build_trace(0, 200) + build_trace(300), id="gap"),
        pytest.param(build_trace(100), id="missing start"),
        pytest.param(build_trace(0, 400), id="missing end"),
        pytest.param(
            build_trace(0, 200) + spoof_trace(build_trace(205, 295)) + build_trace(300),
            id="spoofed interval",
        ),
    ],
)
def test_interval_without_plausible_fixes_is_bridged_by_road(fixes):
    assert measure_trace(fixes) == 2_400 + 600 * ROAD_FACTOR


@pytest.mark.parametrize(
    "fixes",
    [
        pytest.param([], id="no fixes"),
        pytest.param(build_trace(0, 245), id="less than half"),
        pytest.param(spoof_trace(build_trace()), id="spoofed trip"),
    ],
)
def test_poorly_covered_trip_is_not_measured(fixes):
    assert measure_trace(fixes) is None


@use_seeded_examples
@given(generate_trace(), strategies.data())
def test_duplicated_or_reordered_fixes_never_change_fare(trace, data):
    duplicates = data.draw(strategies.lists(strategies.sampled_from(trace)))
    altered_trace = data.draw(strategies.permutations(trace + duplicates))

    assert calculate_final_fare(altered_trace) == calculate_final_fare(trace)


@use_seeded_examples
@given(generate_trace())
def test_fare_never_exceeds_cap(trace):
    assert calculate_final_fare(trace) <= EST_FARE_LBP * 1.3
