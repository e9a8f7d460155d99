from functools import reduce

import pytest

from dev.factories.rides import HAMRA
from tests.helpers.trips import AIRPORT, move_south
from zammour.drivers.tracks import RELOCATION_SECONDS, advance_track
from zammour.pricing.fixes import Fix, get_gps_limits

CONFIRMED_FIXES = [Fix(-5, HAMRA, 10), Fix(0, HAMRA, 10)]


def build_track(*fixes):
    return reduce(lambda track, fix: advance_track(track, fix, get_gps_limits()), fixes, None)


def build_stationary_fixes(coordinate, duration_seconds):
    return [Fix(5 + offset, coordinate, 5) for offset in range(0, duration_seconds + 1, 5)]


def test_plausible_fix_sets_position_and_heading():
    track = build_track(*CONFIRMED_FIXES, Fix(5, move_south(40), 10))

    assert (track.fix.coordinate, track.heading) == (move_south(40), 180)


def test_stationary_driver_keeps_heading():
    track = build_track(*CONFIRMED_FIXES, Fix(5, move_south(40), 10), Fix(10, move_south(37), 10))

    assert track.heading == 180


@pytest.mark.parametrize(
    "fix",
    [
        pytest.param(Fix(-1, move_south(20), 10), id="older"),
        pytest.param(Fix(5, move_south(20), 51), id="inaccurate"),
        pytest.param(Fix(5, AIRPORT, 5), id="implausible"),
    ],
)
def test_bad_fix_does_not_move_position(fix):
    assert build_track(*CONFIRMED_FIXES, fix).fix.coordinate == HAMRA


@pytest.mark.parametrize("spoofed_coordinate", [AIRPORT, move_south(1_000)])
def test_minute_of_spoofing_does_not_move_position(spoofed_coordinate):
    track = build_track(*CONFIRMED_FIXES, *build_stationary_fixes(spoofed_coordinate, 60))

    assert track.fix.coordinate == HAMRA


def test_first_true_fix_after_spoofing_is_accepted():
    true_fix = Fix(70, move_south(400), 10)

    track = build_track(*CONFIRMED_FIXES, *build_stationary_fixes(AIRPORT, 60), true_fix)

    assert track.fix == true_fix


def test_two_agreeing_fixes_replace_bad_first_fix():
    track = build_track(Fix(0, AIRPORT, 5), *build_stationary_fixes(HAMRA, 5))

    assert track.fix.coordinate == HAMRA


def test_persistent_outliers_replace_confirmed_position():
    track = build_track(*CONFIRMED_FIXES, *build_stationary_fixes(AIRPORT, RELOCATION_SECONDS))

    assert track.fix.coordinate == AIRPORT
