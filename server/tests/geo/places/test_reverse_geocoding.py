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
            build_coordinate(-800, 10): {"amenity": "doctors", "name": "Dr. Nader"},
            build_coordinate(-830, 10): {"amenity": "pharmacy", "name": "City Pharmacy"},
            build_coordinate(-500, 10): {
                "amenity": "hospital",
                "name": "Amal Hospital",
                "name:ar": "مستشفى الأمل",
            },
        },
    )


def describe_offset(east_meters, north_meters, chosen_name=None, language="en"):
    """Return the first line, and the second without its area."""
    address = describe_location(build_coordinate(east_meters, north_meters), chosen_name)
    return address.name[language], address.area[language].rpartition(" · ")[0]


def test_point_on_a_street_is_by_the_nearest_landmark(street_map):
    assert describe_offset(-100, 0) == ("Zanbak Street", "By Café Lily")


def test_arabic_address_has_the_same_street_and_landmark(street_map):
    assert describe_offset(-430, 0, language="ar") == ("Zanbak Street", "قرب مستشفى الأمل")


def test_point_at_a_main_landmark_takes_its_name(street_map):
    assert describe_offset(-500, 0) == ("Amal Hospital", "")


def test_street_without_a_landmark_has_only_its_area(street_map):
    assert describe_offset(-300, 0) == ("Zanbak Street", "")


def test_pharmacy_is_preferred_to_a_nearer_doctor(street_map):
    assert describe_offset(-800, 0) == ("Zanbak Street", "By City Pharmacy")


def test_chosen_name_is_followed_by_its_street(street_map):
    name = {"en": "Café Lily", "ar": "Café Lily"}

    assert describe_offset(-100, 10, name) == ("Café Lily", "Zanbak Street")


def test_point_off_the_street_is_near_a_minor_landmark(street_map):
    assert describe_offset(-100, 150) == ("Near Café Lily", "")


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


def test_chosen_town_is_not_described_by_its_own_neighbourhood():
    address = describe_location(Coordinate(33.9808, 35.6178), {"en": "Jounieh", "ar": "جونية"})

    assert address.area["en"] == "Lebanon"
