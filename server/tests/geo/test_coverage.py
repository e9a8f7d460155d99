import pytest

from zammour.core.coordinates import Coordinate
from zammour.core.errors import InvalidInputError
from zammour.geo.coverage import is_covered, require_coverage

COVERED = {
    "corniche": Coordinate(33.9021, 35.482),
    "tyre_peninsula": Coordinate(33.2735, 35.194),
    "sidon_sea_castle": Coordinate(33.5671, 35.371),
    "masnaa_border_crossing": Coordinate(33.703, 35.922),
    "wadi_khaled": Coordinate(34.616, 36.376),
}
NOT_COVERED = {
    "damascus": Coordinate(33.5138, 36.2765),
    "zabadani": Coordinate(33.725, 36.0972),
    "open_sea": Coordinate(33.895, 35.415),
    "north_pole": Coordinate(90, 0),
}


@pytest.mark.parametrize("name", COVERED)
def test_coast_and_border_towns_are_covered(name):
    assert is_covered(COVERED[name])


@pytest.mark.parametrize("name", NOT_COVERED)
def test_sea_and_other_countries_are_not_covered(name):
    assert not is_covered(NOT_COVERED[name])


def test_require_coverage_rejects_any_coordinate_outside():
    with pytest.raises(InvalidInputError) as error:
        require_coverage(COVERED["corniche"], NOT_COVERED["damascus"])

    assert error.value.code == "outside_service_area"
