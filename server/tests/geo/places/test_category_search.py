import pytest

from tests.helpers.maps import ORIGIN, build_coordinate, build_road
from zammour.core.locales import Locale
from zammour.geo.places.categories import parse_category
from zammour.geo.places.service import search_places

CHURCH_TAGS = {"amenity": "place_of_worship", "religion": "christian"}


@pytest.fixture
def import_nodes(import_ways):
    """Returns a function that imports tagged nodes 500 m apart, the nearest to ORIGIN first."""

    def import_in_order(*tag_sets):
        node_tags = {build_coordinate(500 * index, 10): tags for index, tags in enumerate(tag_sets)}
        import_ways(build_road((0, 0), (1000, 0)), node_tags=node_tags)

    return import_in_order


def search_names(query, origin=ORIGIN):
    return [result.name for result in search_places(query, origin, Locale.EN).items]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("ATM near me", "atm"),
        ("صرّاف آلي", "atm"),
        ("distributeur de billets", "atm"),
        ("l'église la plus proche", "church"),
        ("أقرب كنيسه", "church"),
        ("gas station", "fuel"),
        ("سوبر ماركت", "supermarket"),
        ("فرن الشباك", None),
        ("Rizk Hospital", None),
        ("nearest", None),
    ],
)
def test_parses_category_in_three_languages(query, expected):
    assert parse_category(query) == expected


def test_lists_the_category_nearest_first_whatever_the_names(import_nodes):
    import_nodes(
        {"amenity": "cafe", "name": "Church Café"},
        {**CHURCH_TAGS, "name": "Mar Maroun"},
        {"amenity": "place_of_worship", "religion": "muslim", "name": "Al Nour"},
        {**CHURCH_TAGS, "name": "Saint Elias Church"},
    )

    assert search_names("church") == ["Mar Maroun", "Saint Elias Church"]


def test_finds_unnamed_atms_and_banks_that_have_one(import_nodes):
    import_nodes(
        {"amenity": "atm", "operator": "Zanbak"},
        {"amenity": "bank", "name": "Lily Bank", "atm": "yes"},
        {"amenity": "bank", "name": "Tulip Bank"},
    )

    assert search_names("atm") == ["Zanbak ATM", "Lily Bank"]


def test_category_without_places_lists_only_names_with_its_word(import_nodes):
    import_nodes(
        {"place": "village", "name": "الكنيسة"}, {"amenity": "school", "name": "Church School"}
    )

    assert search_names("church") == ["Church School"]


def test_untagged_place_needs_the_kind_of_the_category():
    assert search_names("hotel") == ["Phoenicia Hotel"]


def test_category_without_origin_lists_the_best_known_first():
    assert search_names("university", origin=None)[0] == "American University of Beirut"
