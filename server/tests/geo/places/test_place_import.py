import pytest

from dev.osm_writer import Multipolygon, Way
from tests.helpers.maps import build_coordinate, build_road
from zammour.core.coordinates import Coordinate
from zammour.core.locales import Locale
from zammour.geo.places.service import search_places

ROAD = build_road((0, 0), (1000, 0))
IMPORTED_TYRE = Coordinate(33.27, 35.21)


def find_results(query):
    return search_places(query, None, Locale.EN).items


def find_named(name):
    return [result for result in find_results(name) if result.name == name]


@pytest.fixture
def import_node(import_ways):
    def import_with_road(tags, coordinate=ROAD.coordinates[0]):
        import_ways(ROAD, node_tags={coordinate: tags})

    return import_with_road


def test_node_is_named_in_both_languages(import_node):
    import_node({"amenity": "cafe", "name": "مقهى الزنبق", "name:fr": "Café Zanbak"})

    assert find_results("zanbak")[0].names == {"en": "Café Zanbak", "ar": "مقهى الزنبق"}


def test_missing_translation_falls_back_to_the_other_language(import_node):
    import_node({"shop": "bakery", "name": "Zanbak"})

    assert find_results("zanbak")[0].names == {"en": "Zanbak", "ar": "Zanbak"}


def test_street_number_is_not_shown_as_the_translation_of_a_name(import_ways):
    import_ways(build_road((0, 0), (1000, 0), name="شارع 76", **{"name:en": "Dr. Zanbak"}))

    assert find_results("zanbak")[0].names == {"en": "Dr. Zanbak", "ar": "Dr. Zanbak"}


def test_street_with_only_a_number_has_it_in_both_languages(import_ways):
    import_ways(build_road((0, 0), (1000, 0), name="شارع ٧٦"))

    assert find_results("street 76")[0].names == {"en": "Street 76", "ar": "شارع 76"}


def test_street_does_not_take_the_arabic_name_of_the_next_street(import_ways):
    import_ways(
        build_road((0, 0), (500, 0), name="شارع الزنبق", **{"name:en": "Zanbak Street"}),
        build_road((500, 0), (1000, 0), name="شارع الزنبق", **{"name:en": "Malek Street"}),
    )

    assert find_results("malek street")[0].names == {"en": "Malek Street", "ar": "Malek Street"}


def test_alternative_names_are_searchable(import_node):
    import_node({"shop": "bakery", "name": "Zanbak", "alt_name": "Lily;Tulipe"})

    assert find_results("tulipe")[0].name == "Zanbak"


def test_named_object_that_is_not_a_destination_is_skipped(import_node):
    import_node({"power": "tower", "name": "Zanbak"})

    assert find_named("Zanbak") == []


def test_name_without_letters_does_not_break_the_import(import_node):
    import_node({"shop": "bakery", "name": "?", "name:en": "Zanbak"})

    assert len(find_named("Zanbak")) == 1


def test_building_is_located_at_its_centre(import_ways):
    corners = [(0, 100), (200, 100), (200, 300), (0, 300), (0, 100)]
    outline = [build_coordinate(*corner) for corner in corners]
    import_ways(ROAD, Way(outline, {"amenity": "hospital", "name": "Zanbak"}))

    [result] = find_named("Zanbak")

    assert (result.lat, result.lng) == pytest.approx(build_coordinate(100, 200), abs=1e-5)


def test_multipolygon_is_located_at_its_centre(import_ways):
    corners = [build_coordinate(*corner) for corner in [(0, 100), (200, 100), (200, 300), (0, 300)]]
    halves = [Way(corners[:3], {}), Way([*corners[2:], corners[0]], {})]
    campus = Multipolygon(halves, {"amenity": "university", "name": "Zanbak"})
    import_ways(ROAD, *halves, multipolygons=[campus])

    [result] = find_named("Zanbak")

    assert (result.lat, result.lng) == pytest.approx(build_coordinate(100, 200), abs=1e-5)


def test_ways_of_one_street_are_merged(import_ways):
    import_ways(
        build_road((0, 0), (1000, 0), name="Zanbak Street"),
        build_road((1000, 0), (2000, 0), name="Rue Zanbak"),
        build_road((2000, 0), (3000, 0), name="شارع الزنبق"),
    )

    assert [result.kind for result in find_results("zanbak")] == ["street"]


def test_distant_streets_of_one_name_stay_separate(import_ways):
    import_ways(
        build_road((0, 0), (500, 0), name="Zanbak Street"),
        build_road((500, 0), (9000, 0)),
        build_road((9000, 0), (9500, 0), name="Zanbak Street"),
    )

    assert len(find_named("Zanbak Street")) == 2


def test_villages_that_share_an_alternative_name_stay_separate(import_ways):
    node_tags = {
        build_coordinate(9000, 0): {"place": "village", "name": "Zanbak", "alt_name": "Tulipe"},
        build_coordinate(9900, 0): {"place": "village", "name": "Tulipe"},
    }
    import_ways(ROAD, node_tags=node_tags)

    assert {"Zanbak", "Tulipe"} <= {result.name for result in find_results("tulipe")}


@pytest.mark.parametrize(
    ("amenity", "name", "expected_count"),
    [("hospital", "Zanbak", 1), ("pharmacy", "Zanbak Pharmacy", 2)],
)
def test_generic_word_separates_only_minor_places(import_ways, amenity, name, expected_count):
    node_tags = {
        build_coordinate(0, 100): {"amenity": "hospital", "name": "Zanbak Hospital"},
        build_coordinate(0, 200): {"amenity": amenity, "name": name},
    }

    import_ways(ROAD, node_tags=node_tags)

    assert len(find_results("zanbak")) == expected_count


def test_results_omit_name_that_differs_only_by_accents(import_ways):
    node_tags = {
        build_coordinate(0, 100): {"amenity": "cafe", "name": "Zanbak"},
        build_coordinate(0, 110): {"shop": "bakery", "name": "Zânbak"},
    }

    import_ways(ROAD, node_tags=node_tags)

    assert len(find_results("zanbak")) == 1


def test_imported_place_replaces_its_bundled_duplicate(import_node):
    import_node({"place": "city", "name": "Tyre"}, IMPORTED_TYRE)

    assert [(result.lat, result.lng) for result in find_named("Tyre")] == [IMPORTED_TYRE]


def test_imported_place_keeps_bundled_names(import_node):
    import_node({"place": "city", "name": "Sour"}, IMPORTED_TYRE)

    assert find_results("Tyre")[0].names == {"en": "Sour", "ar": "صور"}


def test_village_inside_a_city_is_its_neighbourhood(import_node):
    import_node({"place": "village", "name": "Zanbak"})

    assert [(item.kind, item.area) for item in find_named("Zanbak")] == [
        ("neighbourhood", "Beirut")
    ]


def test_search_follows_a_new_import(import_node):
    import_node({"shop": "bakery", "name": "Zanbak"})
    assert find_named("Zanbak")

    import_node({"shop": "bakery", "name": "Tulipe"})

    assert find_named("Zanbak") == []
