from itertools import pairwise
from random import Random

import pytest

from dev.osm_writer import TurnRestriction
from tests.helpers.maps import approx_meters, build_coordinate, build_road
from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.runtime.config import get_settings
from zammour.geo.routing import estimate_durations, find_route, find_route_from_vehicle

# Three sides of a block of 1,000 by 200 m. A test adds the side from (0, 0) to (1000, 0).
BYPASS = build_road((0, 0), (0, 200), (1000, 200), (1000, 0))


def find_route_between(start_offset, end_offset):
    return find_route(build_coordinate(*start_offset), build_coordinate(*end_offset))


def build_expected_path(*offsets):
    return [pytest.approx(build_coordinate(*offset), abs=1e-5) for offset in offsets]


def generate_beirut_coordinates(count):
    random = Random(1)
    return [
        Coordinate(random.uniform(33.865, 33.897), random.uniform(35.485, 35.55))
        for _ in range(count)
    ]


def test_route_without_map_is_approximated_from_straight_line():
    route = find_route_between((0, 0), (1000, 0))

    assert (route.distance_meters, route.is_approximate) == (1450, True)


@pytest.mark.parametrize("step", [1, -1])
def test_path_follows_road_shape_in_travel_order(import_ways, step):
    import_ways(BYPASS, build_road((0, 200), (0, 300)), build_road((1000, 200), (1000, 300)))
    offsets = [(0, 50), (0, 200), (1000, 200), (1000, 30)][::step]

    route = find_route_between(offsets[0], offsets[-1])

    assert route.path == build_expected_path(*offsets)


def test_route_within_one_segment_does_not_visit_a_junction(import_ways):
    import_ways(build_road((0, 0), (1000, 0)))

    assert find_route_between((430, 0), (410, 0)).distance_meters == approx_meters(20)


def test_route_to_its_own_start_is_empty(import_ways):
    import_ways(BYPASS)

    assert find_route_between((10, 50), (10, 50)).distance_meters == 0


def test_route_against_one_way_street_circles_the_block(import_ways):
    import_ways(build_road((0, 0), (1000, 0), oneway="yes"), BYPASS)

    assert find_route_between((600, 0), (400, 0)).distance_meters == approx_meters(2200)


def test_route_circles_a_roundabout_in_its_direction(import_ways):
    import_ways(build_road((0, 0), (50, 0), (50, 50), (0, 50), (0, 0), junction="roundabout"))

    assert find_route_between((10, 0), (0, 10)).distance_meters == approx_meters(180)


def test_route_leaves_a_two_way_loop_by_its_nearer_end(import_ways):
    import_ways(
        build_road((0, 0), (200, 0), (200, 200), (0, 200), (0, 0)), build_road((0, 0), (-500, 0))
    )

    assert find_route_between((0, 50), (-100, 0)).distance_meters == approx_meters(150)


def test_route_avoids_a_barrier(import_ways):
    bollard = {build_coordinate(500, 0): {"barrier": "bollard"}}
    import_ways(build_road((0, 0), (500, 0), (1000, 0)), BYPASS, node_tags=bollard)

    assert find_route_between((400, 0), (600, 0)).distance_meters == approx_meters(2200)


@pytest.mark.parametrize(
    "tags", [{"access": "private"}, {"access": "destination"}, {"highway": "motorway"}]
)
def test_route_prefers_a_reasonable_alternative(import_ways, tags):
    import_ways(
        build_road((0, 0), (1000, 0), **tags), BYPASS._replace(tags={"highway": "tertiary"})
    )

    assert find_route_between((0, 0), (1000, 0)).distance_meters == approx_meters(1400)


def test_motorway_without_reasonable_alternative_is_timed_without_penalty(import_ways):
    import_ways(
        build_road((0, 0), (1000, 0), highway="motorway", maxspeed="100"),
        build_road((0, -50), (0, 0), (0, 3000), (1000, 3000), (1000, 0), (1000, -50)),
    )

    assert find_route_between((0, -50), (1000, -50)).duration_seconds == 9 + 90 + 9


@pytest.mark.parametrize("step", [1, -1])
@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "motorway", "oneway": "no"},
        {"highway": "motorway_link"},
        {"highway": "trunk", "motorroad": "yes"},
        {"bridge": "viaduct"},
        {"tunnel": "yes"},
    ],
)
def test_endpoint_does_not_snap_to_a_road_without_stopping(import_ways, tags, step):
    import_ways(
        build_road((0, 0), (1000, 0), (3000, 0)), build_road((3000, 0), (3000, 20), (0, 20), **tags)
    )

    route = find_route_between(*[(500, 20), (1000, 0)][::step])

    assert route.distance_meters == approx_meters(20 * 1.45 + 500)


@pytest.mark.parametrize(
    ("tags", "expected_meters"),
    [
        ({"restriction": "no_left_turn"}, 2400),
        ({"restriction": "no_left_turn", "except": "motorcar"}, 200),
        ({"restriction:hgv": "no_left_turn"}, 200),
    ],
)
def test_route_obeys_turn_restrictions_for_its_vehicle(import_ways, tags, expected_meters):
    from_way, to_way = build_road((-100, 0), (0, 0)), build_road((0, 0), (0, 200))
    detour = build_road((0, 0), (1000, 0), (1000, 200), (0, 200), oneway="yes")
    restriction = TurnRestriction(from_way, build_coordinate(0, 0), to_way, tags)
    import_ways(from_way, to_way, detour, restrictions=[restriction])

    assert find_route_between((-100, 0), (0, 100)).distance_meters == approx_meters(expected_meters)


@pytest.mark.parametrize(("heading", "expected_meters"), [(90, 1420), (None, 20 * 1.45 + 400)])
def test_route_from_moving_vehicle_stays_on_its_motorway(import_ways, heading, expected_meters):
    import_ways(
        build_road((0, 20), (1000, 20), highway="motorway"),
        build_road((1000, 20), (1000, 0), (0, 0), (0, 20)),
    )

    route = find_route_from_vehicle(build_coordinate(500, 20), heading, build_coordinate(100, 0))

    assert route.distance_meters == approx_meters(expected_meters)


def test_route_between_unconnected_roads_is_a_straight_line(import_ways):
    import_ways(build_road((0, 0), (100, 0)), build_road((900, 0), (1000, 0)))

    assert find_route_between((0, 0), (1000, 0)).distance_meters == 1450


def test_duration_between_unconnected_roads_is_that_of_a_straight_line(import_ways):
    import_ways(build_road((0, 0), (100, 0)), build_road((900, 0), (1000, 0)))

    assert estimate_durations([build_coordinate(0, 0)], build_coordinate(1000, 0)) == [261]


def test_speed_is_capped_at_the_vehicle_maximum(import_ways, monkeypatch):
    monkeypatch.setattr(get_settings(), "max_vehicle_speed_kmh", 30)
    import_ways(build_road((0, 0), (1000, 0), highway="trunk"))

    assert find_route_between((0, 0), (1000, 0)).duration_seconds == 120


def test_start_does_not_snap_to_an_isolated_road(import_ways):
    # OSRM prefers a network to an isolated road once it has 1,000 directed segments.
    junctions = [(east, 0) for east in range(0, 6000, 20)]
    side_streets = [build_road((east, 0), (east, -50)) for east, _ in junctions]
    import_ways(build_road(*junctions), *side_streets, build_road((0, 100), (50, 100)))

    assert find_route_between((0, 100), (1000, 0)).distance_meters == approx_meters(1145)


def test_two_nodes_at_one_location_stay_connected(import_ways):
    import_ways(
        build_road((0, 0), (500, 0)),
        build_road((500, 0), (500.0001, 0)),
        build_road((500.0001, 0), (1000, 0)),
    )

    assert find_route_between((490, 0), (1000, 0)).distance_meters == approx_meters(510)


@pytest.mark.parametrize(("north_meters", "expected_result"), [(600, False), (800, True)])
def test_route_is_approximate_when_mostly_off_road(import_ways, north_meters, expected_result):
    import_ways(build_road((0, 0), (1000, 0)))

    assert find_route_between((0, 0), (1000, north_meters)).is_approximate == expected_result


def test_points_nearer_to_each_other_than_to_a_road_are_joined_directly(import_ways):
    import_ways(build_road((0, 0), (1000, 0)))

    assert find_route_between((0, 2000), (0, 3000)).distance_meters == 1450


def test_points_in_an_unmapped_area_take_no_long_detour(import_ways):
    import_ways(build_road((0, 400), (0, 9000), (2000, 9000), (2000, 400)))

    assert find_route_between((0, 0), (2000, 0)).distance_meters == 2900


@pytest.mark.parametrize("step", [1, -1])
def test_route_with_an_end_far_beyond_the_map_is_a_straight_line(import_ways, step):
    import_ways(BYPASS)

    assert find_route_between(*[(0, 0), (0, 60_000)][::step]).distance_meters == 87_000


@pytest.mark.usefixtures("demo_map")
def test_path_length_matches_route_distance():
    for start, end in pairwise(generate_beirut_coordinates(30)):
        route = find_route(start, end)

        path_meters = sum(calculate_distance_meters(*pair) for pair in pairwise(route.path))
        # The off-road legs are drawn straight but count 1.45 times.
        assert path_meters == pytest.approx(route.distance_meters, abs=80)


@pytest.mark.usefixtures("demo_map")
def test_estimate_durations_equals_route_durations():
    destination, *origins = generate_beirut_coordinates(30)
    origins.append(Coordinate(34.43, 35.84))

    expected_durations = [find_route(origin, destination).duration_seconds for origin in origins]
    assert estimate_durations(origins, destination) == expected_durations


def test_estimate_durations_without_map_uses_straight_lines():
    assert estimate_durations([build_coordinate(0, 1000)], build_coordinate(0, 0)) == [261]


@pytest.mark.usefixtures("demo_map")
def test_estimate_durations_accepts_no_origins():
    assert estimate_durations([], build_coordinate(0, 0)) == []
