import pytest

from zammour.geo.roads.tags import is_blocking_barrier, parse_road_profile


def parse_primary_road(tags):
    return parse_road_profile({"highway": "primary", **tags})


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "footway"},
        {"highway": "construction"},
        {"area": "yes"},
        {"access": "private"},
        {"access": "yes", "motor_vehicle": "no"},
        {"vehicle": "agricultural; forestry"},
        {"oneway": "reversible"},
    ],
)
def test_closed_way_has_no_profile(tags):
    assert parse_primary_road(tags) is None


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "road"},
        {"highway": "trunk_link"},
        {"access": "destination"},
        {"access": "no", "motor_vehicle": "yes"},
        {"access": "private;delivery"},
    ],
)
def test_open_way_has_a_profile(tags):
    assert parse_primary_road(tags) is not None


@pytest.mark.parametrize(
    ("tags", "expected_directions"),
    [
        ({}, (True, True)),
        ({"oneway": "yes"}, (True, False)),
        ({"oneway": "-1"}, (False, True)),
        ({"junction": "roundabout"}, (True, False)),
        ({"highway": "motorway"}, (True, False)),
        ({"highway": "motorway", "oneway": "no"}, (True, True)),
        ({"oneway": "no", "oneway:motor_vehicle": "yes"}, (True, False)),
    ],
)
def test_directions_follow_one_way_tags(tags, expected_directions):
    profile = parse_primary_road(tags)

    assert (profile.allows_forward, profile.allows_backward) == expected_directions


@pytest.mark.parametrize(
    ("maxspeed", "expected_kmh"),
    [("20", 20), ("10 mph", 16.09), ("100", 34), ("LB:urban", 34), ("0", 34)],
)
def test_maxspeed_only_lowers_the_speed(maxspeed, expected_kmh):
    profile = parse_primary_road({"maxspeed": maxspeed})

    assert profile.speed_kmh == pytest.approx(expected_kmh, abs=0.01)


@pytest.mark.parametrize(
    ("tags", "expected_result"),
    [
        ({"barrier": "bollard"}, True),
        ({"barrier": "bollard", "motor_vehicle": "yes"}, False),
        ({"barrier": "checkpoint"}, False),
        ({"barrier": "gate", "access": "private"}, True),
        ({"highway": "crossing", "access": "no"}, False),
    ],
)
def test_barrier_blocks_by_type_and_access(tags, expected_result):
    assert is_blocking_barrier(tags) == expected_result
