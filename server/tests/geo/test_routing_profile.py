"""What the Lua profile makes of a tag. All cases share one map, since an import takes a second."""

import pytest

from dev.osm_writer import write_extract
from tests.helpers.maps import build_coordinate, build_road, deactivate_map
from zammour.geo.importer import import_map
from zammour.geo.routing import find_route

# The tags of a road, and whether it may be driven eastwards and westwards.
WAY_CASES = [
    ({}, (True, True)),
    ({"highway": "road"}, (True, True)),
    ({"highway": "trunk_link"}, (True, True)),
    ({"highway": "footway"}, (False, False)),
    ({"highway": "construction"}, (False, False)),
    ({"area": "yes"}, (False, False)),
    ({"access": "destination"}, (True, True)),
    ({"access": "no", "motor_vehicle": "yes"}, (True, True)),
    ({"access": "private;delivery"}, (True, True)),
    ({"access": "private"}, (False, False)),
    ({"access": "yes", "motor_vehicle": "no"}, (False, False)),
    ({"vehicle": "agricultural; forestry"}, (False, False)),
    ({"oneway": "yes"}, (True, False)),
    ({"oneway": "-1"}, (False, True)),
    ({"oneway": "reversible"}, (False, False)),
    ({"oneway": "no", "oneway:motor_vehicle": "yes"}, (True, False)),
    ({"junction": "roundabout"}, (True, False)),
    ({"highway": "motorway"}, (True, False)),
    ({"highway": "motorway", "oneway": "no"}, (True, True)),
]
# The tags of a node on the road, and whether it may be passed.
NODE_CASES = [
    ({"barrier": "bollard"}, False),
    ({"barrier": "bollard", "motor_vehicle": "yes"}, True),
    ({"barrier": "checkpoint"}, True),
    ({"barrier": "gate", "access": "private"}, False),
    ({"highway": "crossing", "access": "no"}, True),
]
SPEED_CASES = [
    ({"maxspeed": "20"}, 20),
    ({"maxspeed": "10 mph"}, 16.1),
    ({"maxspeed": "100"}, 34),
    ({"maxspeed": "LB:urban"}, 34),
    ({"maxspeed": "0"}, 34),
]
CASE_TAGS = [tags for tags, _ in (*WAY_CASES, *NODE_CASES, *SPEED_CASES)]


def get_north_offset(tags):
    return CASE_TAGS.index(tags) * 500


@pytest.fixture(scope="module", autouse=True)
def tagged_roads(app, tmp_path_factory):
    """Each case has a road of 1,000 m, with a slow track around it."""
    ways, node_tags = [], {}
    for tags in CASE_TAGS:
        north = get_north_offset(tags)
        road = build_road((0, north), (500, north), (1000, north), highway="primary")
        if any(tags == case_tags for case_tags, _ in NODE_CASES):
            node_tags[build_coordinate(500, north)] = tags
        else:
            road.tags.update(tags)
        corners = [(0, north), (0, north + 200), (1000, north + 200), (1000, north)]
        ways += [road, build_road(*corners, highway="track")]
    extract_path = tmp_path_factory.mktemp("profile") / "tags.osm.pbf"
    write_extract(extract_path, ways, node_tags)
    with app.app_context():
        import_map(extract_path, report_progress=print, is_forced=True)
        yield
        deactivate_map()


def find_open_directions(tags):
    north = get_north_offset(tags) + 10
    west, east = build_coordinate(0, north), build_coordinate(1000, north)
    return tuple(find_route(*ends).distance_meters < 1100 for ends in [(west, east), (east, west)])


@pytest.mark.parametrize(("tags", "expected_directions"), WAY_CASES)
def test_way_is_open_by_class_access_and_direction(tags, expected_directions):
    assert find_open_directions(tags) == expected_directions


@pytest.mark.parametrize(("tags", "is_open"), NODE_CASES)
def test_barrier_blocks_by_type_and_access(tags, is_open):
    assert find_open_directions(tags) == (is_open, is_open)


@pytest.mark.parametrize(("tags", "expected_kmh"), SPEED_CASES)
def test_maxspeed_only_lowers_the_speed(tags, expected_kmh):
    north = get_north_offset(tags)

    route = find_route(build_coordinate(50, north), build_coordinate(950, north))

    speed_kmh = route.distance_meters / route.duration_seconds * 3.6
    assert speed_kmh == pytest.approx(expected_kmh, abs=0.3)
