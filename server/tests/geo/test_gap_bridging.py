import gevent
import pytest

from tests.helpers.maps import build_coordinate, build_road
from zammour.geo.gap_bridging import measure_gap_distance

STREET = build_road((0, 0), (1000, 0))


def measure_gap(start_offset, end_offset):
    return measure_gap_distance(build_coordinate(*start_offset), build_coordinate(*end_offset))


def test_gap_without_map_is_approximated_from_straight_line():
    assert measure_gap((0, 0), (1000, 0)) == 1450


def test_gap_follows_the_road_around_a_corner(import_ways):
    import_ways(STREET, build_road((1000, 0), (1000, 500)))

    assert measure_gap((700, 0), (1000, 400)) == 700


def test_gap_ignores_speeds_and_one_way_streets(import_ways):
    import_ways(
        build_road((0, 0), (1000, 0), highway="track", oneway="yes"),
        build_road((0, 0), (0, 200), (1000, 200), (1000, 0)),
    )

    assert measure_gap((1000, 60), (0, 60)) == 1120


def test_gps_error_beside_the_road_is_not_counted(import_ways):
    import_ways(STREET)

    assert measure_gap((100, 20), (400, 20)) == 300


@pytest.mark.parametrize("step", [1, -1])
def test_fix_nearer_to_a_flyover_adds_no_detour(import_ways, step):
    flyover = build_road((400, -300), (400, 300), (1000, 300), (1000, 0))
    import_ways(STREET, flyover)

    assert measure_gap(*[(100, 0), (400, 10)][::step]) == pytest.approx(300, abs=15)


def test_leg_far_from_the_road_is_counted(import_ways):
    import_ways(STREET)

    assert measure_gap((0, 0), (1000, 100)) == 1145


@pytest.mark.parametrize("step", [1, -1])
def test_gap_with_an_end_far_beyond_the_map_is_a_straight_line(import_ways, step):
    import_ways(STREET)

    assert measure_gap(*[(0, 0), (0, 60_000)][::step]) == 87_000


def test_bridging_lets_other_greenlets_run():
    greenlet = gevent.spawn(lambda: None)

    measure_gap((0, 0), (1000, 0))

    assert greenlet.ready()
