import pytest

from tests.helpers.maps import build_coordinate, build_road
from zammour.core.coordinates import Coordinate
from zammour.geo.places.reverse_geocoding import describe_location


@pytest.fixture
def street_map(import_ways):
    import_ways(
        build_road((-2000, 0), (0, 0), name="Zanbak Street"),
        node_tags={
            build_coordinate(-100, 10): {"amenity": "cafe", "name": "Café Lily"},
            build_coordinate(-500, 10): {
                "amenity": "hospital",
                "name": "Amal Hospital",
                "name:ar": "مستشفى الأمل",
            },
        },
    )


def describe_offset(east_meters, north_meters):
    return describe_location(build_coordinate(east_meters, north_meters)).name


def test_point_at_a_landmark_takes_its_name(street_map):
    assert describe_offset(-100, 0)["en"] == "Café Lily"


def test_point_close_to_a_main_landmark_is_near_it(street_map):
    assert describe_offset(-430, 0) == {"en": "Near Amal Hospital", "ar": "قرب مستشفى الأمل"}


def test_street_is_preferred_to_a_minor_landmark(street_map):
    assert describe_offset(-170, 0)["en"] == "Zanbak Street"


def test_point_off_the_street_is_near_a_minor_landmark(street_map):
    assert describe_offset(-100, 150)["en"] == "Near Café Lily"


def test_point_without_street_or_landmark_takes_its_settlement():
    assert describe_location(Coordinate(34.256, 35.66)).name["en"] == "Batroun"


def test_remote_point_is_near_a_town():
    assert describe_location(Coordinate(34.15, 36.44)).name["en"] == "Near Arsal"


def test_area_names_neighbourhood_and_town():
    address = describe_location(Coordinate(33.8868, 35.5197))

    assert address.area == {"en": "Achrafieh, Beirut", "ar": "الأشرفية، بيروت"}


def test_address_keeps_the_exact_coordinate():
    address = describe_location(Coordinate(33.88691, 35.51982))

    assert (address.lat, address.lng) == (33.88691, 35.51982)
