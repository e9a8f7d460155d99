import pytest

from dev.factories.rides import HAMRA
from zammour.core.coordinates import Coordinate
from zammour.geo.basemap.landmarks import read_landmarks
from zammour.geo.importer import find_stored_extract
from zammour.geo.routing import find_route

BEIRUT_ARAB_UNIVERSITY = Coordinate(33.8725, 35.4965)

pytestmark = pytest.mark.usefixtures("demo_map")


def test_trip_of_acceptance_check_2_is_4_2_km():
    route = find_route(HAMRA, BEIRUT_ARAB_UNIVERSITY)

    assert round(route.distance_meters / 1000, 1) == 4.2


def test_demo_map_has_every_landmark_kind():
    kinds = {landmark.properties["kind"] for landmark in read_landmarks(find_stored_extract())}

    assert kinds == {"pharmacy", "school", "fuel", "mosque", "church", "hospital"}
