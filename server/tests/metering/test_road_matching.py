"""Traces that leave the quoted route."""

from random import Random

import gevent
import pytest

from tests.helpers.maps import approx_meters, build_coordinate, build_road
from tests.helpers.traces import build_quote, build_trace, measure_trace
from zammour.core.coordinates import Coordinate
from zammour.metering.measurement import DistanceMethod
from zammour.pricing.fixes import Fix

QUOTE = build_quote((0, 0), (1200, 0))
# 2,400 m in 400 s.
DETOUR_OFFSETS = [(0, 0), (0, 600), (1200, 600), (1200, 0)]
DETOUR_ROAD = build_road(*DETOUR_OFFSETS)
TRACE = build_trace(*DETOUR_OFFSETS)
# About 20 m.
NOISE_DEGREES = 0.0002


@pytest.mark.parametrize("tags", [{}, {"oneway": "-1"}, {"tunnel": "yes"}])
def test_detour_is_matched_on_any_road_in_any_direction(import_ways, tags):
    import_ways(build_road(*DETOUR_OFFSETS, **tags), build_road((0, 0), (1200, 0)))

    meters, method, _ = measure_trace([*TRACE[::7], TRACE[-1]], QUOTE)

    assert (meters, method) == (approx_meters(2400), DistanceMethod.MATCHED)


@pytest.mark.parametrize(
    "fixes", [TRACE[:10] + TRACE[35:], TRACE[30:], TRACE[:50]], ids=["middle", "start", "end"]
)
def test_outage_follows_road_around_corner(import_ways, fixes):
    import_ways(DETOUR_ROAD)

    assert measure_trace(fixes, QUOTE, end_timestamp=400).meters == approx_meters(2400)


def test_road_too_long_for_outage_is_not_billed(import_ways):
    import_ways(build_road((0, 0), (0, 600), (400, 600), (400, 1200), (0, 1200), (0, 2100)))
    # The outage lasts 70 s, and the road across it is 1,400 m long.
    later_fixes = [
        fix._replace(timestamp=fix.timestamp + 170) for fix in build_trace((0, 1200), (0, 2100))
    ]

    measurement = measure_trace(build_trace((0, 0), (0, 600)) + later_fixes, QUOTE)

    assert measurement.meters == approx_meters(2100)


def test_noise_adds_no_distance(import_ways):
    import_ways(DETOUR_ROAD)
    random = Random(1)
    noisy_trace = [
        Fix(timestamp, Coordinate(*(random.gauss(axis, NOISE_DEGREES) for axis in coordinate)), 30)
        for timestamp, coordinate, _ in TRACE
    ]

    assert measure_trace(noisy_trace, QUOTE).meters == pytest.approx(2400, abs=80)


def test_fix_on_flyover_adds_no_detour(import_ways):
    import_ways(DETOUR_ROAD, build_road((600, 300), (600, 900), (1200, 900), (1200, 600)))
    fixes = [*TRACE[:40], Fix(200, build_coordinate(600, 612), 10), *TRACE[41:]]

    assert measure_trace(fixes, QUOTE).meters == approx_meters(2400)


def test_trace_off_mapped_roads_is_joined_directly(import_ways):
    import_ways(build_road((0, 0), (1200, 0)))

    meters, method, _ = measure_trace(build_trace((0, 0), (0, 600), (1200, 600)), QUOTE)

    assert (meters, method) == (approx_meters(1800), DistanceMethod.STRAIGHT_LINES)


@pytest.mark.parametrize(("drift_meters", "accuracy_meters"), [(25, 10), (70, 35)])
def test_drift_while_parked_adds_nothing(drift_meters, accuracy_meters):
    parked_fixes = [
        Fix(time, build_coordinate(drift_meters * (time % 2), 600), accuracy_meters)
        for time in range(110, 1000, 5)
    ]
    arrival = [fix._replace(accuracy_meters=accuracy_meters) for fix in TRACE[:21:4]]

    assert measure_trace(arrival + parked_fixes[:-1], QUOTE).meters == 600


def test_matching_lets_other_greenlets_run():
    greenlet = gevent.spawn(lambda: [gevent.sleep(0.0001) for _ in range(5)])

    measure_trace(TRACE, QUOTE)

    assert greenlet.ready()
