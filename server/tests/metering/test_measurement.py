"""Traces on and around a quoted route, without a map."""

import pytest
from hypothesis import given, settings, strategies

from tests.helpers.maps import build_coordinate
from tests.helpers.traces import build_quote, build_trace, measure_trace
from zammour.metering.measurement import DistanceMethod
from zammour.pricing.fixes import Fix

# 3,000 m in 500 s.
ROUTE_OFFSETS = [(0, 0), (1500, 0), (1500, 1500)]
QUOTE = build_quote(*ROUTE_OFFSETS)
TRACE = build_trace(*ROUTE_OFFSETS)
AIRPORT = build_coordinate(0, -4000)


def select_fixes(first_timestamp, last_timestamp=500):
    return [fix for fix in TRACE if first_timestamp <= fix.timestamp <= last_timestamp]


def spoof_trace(trace):
    return [fix._replace(coordinate=AIRPORT) for fix in trace]


@strategies.composite
def generate_trace(draw):
    """Return a trip at any speed, plus arbitrary fixes that may share its timestamps."""
    meters_per_second = draw(strategies.integers(0, 30))
    trace = [
        Fix(timestamp, build_coordinate(timestamp * meters_per_second, 0), 10)
        for timestamp in range(0, 501, 20)
    ]
    offsets = strategies.integers(-5000, 5000)
    arbitrary_fixes = strategies.builds(
        Fix,
        strategies.sampled_from(range(-20, 521, 10)),
        strategies.builds(build_coordinate, offsets, offsets),
        strategies.integers(0, 80),
    )
    return trace + draw(strategies.lists(arbitrary_fixes, max_size=8))


@pytest.mark.parametrize(
    "fixes",
    [
        pytest.param(TRACE, id="clean"),
        pytest.param(TRACE[::10], id="sparse"),
        pytest.param([*TRACE, Fix(252, AIRPORT, 5)], id="jump"),
        pytest.param([*TRACE, Fix(102, build_coordinate(610, 60), 10)], id="reflection"),
        pytest.param([Fix(0, AIRPORT, 5), *TRACE[1:]], id="spoofed first fix"),
        pytest.param(select_fixes(100), id="missing start"),
        pytest.param(select_fixes(0, 200) + select_fixes(300), id="outage"),
        pytest.param(
            select_fixes(0, 20) + spoof_trace(select_fixes(350, 450)) + select_fixes(455),
            id="spoofed after outage",
        ),
        pytest.param(select_fixes(0, 485), id="ends 90 m early"),
        pytest.param(build_trace(*ROUTE_OFFSETS, (1590, 1500)), id="ends 90 m beyond"),
    ],
)
def test_trace_along_quoted_route_is_billed_as_quoted(fixes):
    assert measure_trace(fixes, QUOTE) == (3000, DistanceMethod.QUOTED_ROUTE, QUOTE.path)


def test_trace_that_stops_early_is_billed_to_its_end():
    meters, method, path = measure_trace(select_fixes(0, 200), QUOTE)

    assert (meters, method) == (1200, DistanceMethod.PARTIAL_ROUTE)
    assert path[-1] == pytest.approx(build_coordinate(1200, 0))


def test_fixes_after_end_timestamp_are_ignored():
    assert measure_trace(TRACE, QUOTE, end_timestamp=100).meters == 600


def test_missing_end_with_time_to_arrive_is_billed_as_quoted():
    measurement = measure_trace(select_fixes(0, 100), QUOTE, end_timestamp=500)

    assert (measurement.meters, measurement.method) == (3000, DistanceMethod.ASSUMED_ROUTE)


def test_missing_end_without_time_to_arrive_is_not_billed():
    assert measure_trace(select_fixes(0, 100), QUOTE, end_timestamp=300).meters == 600


def test_inaccurate_last_fix_shows_that_vehicle_stayed():
    waiting_fixes = [Fix(time, build_coordinate(600, 40), 65) for time in range(105, 900, 5)]

    assert measure_trace(select_fixes(0, 100) + waiting_fixes, QUOTE).meters == 600


def test_spoofed_end_within_reach_does_not_raise_distance():
    fixes = select_fixes(0, 50) + spoof_trace(select_fixes(450))

    assert measure_trace(fixes, QUOTE).meters == 3000


def test_stop_away_from_route_after_outage_lowers_distance():
    final_fixes = [Fix(time, build_coordinate(0, -900), 10) for time in range(450, 501, 5)]

    assert measure_trace(select_fixes(0, 5) + final_fixes, QUOTE).meters == 900


def test_shortcut_across_dual_carriageway_is_not_billed_as_quoted():
    quote = build_quote((0, 0), (1500, 0), (1500, 20), (0, 20))

    measurement = measure_trace(build_trace((0, 0), (600, 0), (600, 20), (0, 20)), quote)

    assert measurement.meters == pytest.approx(1220, abs=50)


def test_trace_that_starts_far_from_pickup_is_billed_from_there():
    assert measure_trace(build_trace((600, 0), (1500, 0)), QUOTE).meters == 900


def test_return_along_route_is_billed():
    assert measure_trace(build_trace((0, 0), (1200, 0), (0, 0)), QUOTE).meters == 2400


@pytest.mark.parametrize(
    "fixes", [[], TRACE[:1], spoof_trace(TRACE)], ids=["none", "one", "spoofed"]
)
def test_trip_without_plausible_fixes_is_not_measured(fixes):
    assert measure_trace(fixes, QUOTE, end_timestamp=500) is None


def test_quote_without_length_is_measured():
    quote = build_quote((0, 0), (0, 0))

    assert measure_trace(build_trace((0, 0), (600, 0)), quote, end_timestamp=500).meters == 600


@settings(derandomize=True, deadline=None, database=None)
@given(generate_trace(), strategies.data())
def test_duplicated_or_reordered_fixes_never_change_measurement(trace, data):
    duplicates = data.draw(strategies.lists(strategies.sampled_from(trace)))
    altered_trace = data.draw(strategies.permutations(trace + duplicates))

    assert measure_trace(altered_trace, QUOTE, 500) == measure_trace(trace, QUOTE, 500)
