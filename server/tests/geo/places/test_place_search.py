"""Matching and ranking, on the bundled places unless a test imports its own."""

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from tests.helpers.maps import build_coordinate
from zammour.core.coordinates import Coordinate
from zammour.core.locales import Locale
from zammour.geo.places.gazetteer import build_gazetteer
from zammour.geo.places.place import Place, PlaceKind
from zammour.geo.places.search import rank_places
from zammour.geo.places.service import MAX_RESULT_COUNT, search_places

BEIRUT = Coordinate(33.8938, 35.5018)
TRIPOLI = Coordinate(34.4367, 35.8497)


def search_names(query):
    return [result.name for result in search_places(query, BEIRUT, Locale.EN).items]


def build_place(name_en="", name_ar="", coordinate=BEIRUT, importance=0.2):
    return Place(name_en, name_ar, PlaceKind.SHOP, importance, *coordinate)


def find_places(places, query, origin=BEIRUT):
    gazetteer = build_gazetteer((place, []) for place in places)
    return [gazetteer.places[index] for index in rank_places(gazetteer, query, origin)]


def find_first_place(places, query, origin=BEIRUT):
    return find_places(places, query, origin)[0]


@pytest.mark.parametrize("query", ["Zahlé", "ZAHLEH", "Zahlah", "زحلة"])
def test_finds_french_english_and_arabic_spellings(query):
    assert search_names(query)[0] == "Zahle"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("3ersal", "Arsal"),
        ("2ana", "Qana"),
        ("5alde", "Khaldeh"),
        ("7amra", "Hamra"),
        ("8azir", "Ghazir"),
        ("bi2r 7asan", "Bir Hassan"),
    ],
)
def test_reads_arabizi_digits_as_letters(query, expected):
    assert search_names(query)[0] == expected


@pytest.mark.parametrize(
    "query",
    [
        "الأَشْرَفِيَّة",
        "الاشرفية",
        "الأشرفيه",
        "أشرفية",
        "الأشـــرفية",
        "\u200fالأشرفية\u202c",
        "ﺍﻷﺷﺮﻓﻴﺔ",
    ],
    ids=["diacritics", "hamza", "ta_marbuta", "article", "tatweel", "direction", "ligatures"],
)
def test_ignores_arabic_orthographic_differences(query):
    assert search_names(query)[0] == "Achrafieh"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("sinelfil", "Sin el Fil"),
        ("برجحمود", "Bourj Hammoud"),
        ("Kfar Chima", "Kfarchima"),
        ("Beit-ed-Dine", "Beiteddine"),
        (" A.U.B. ", "American University of Beirut"),
    ],
)
def test_ignores_spacing_and_punctuation(query, expected):
    assert search_names(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [("tripo", "Tripoli"), ("طراب", "Tripoli"), ("furn el ch", "Furn el Chebbak")],
)
def test_finds_prefix(query, expected):
    assert search_names(query)[0] == expected


def test_finds_abbreviated_first_word():
    assert search_names("univ balamand")[0] == "University of Balamand"


@pytest.mark.parametrize("query", ["Anelias", "Antelkias", "Anteliad", "Atnelias", "انطلباس"])
def test_tolerates_one_typo(query):
    assert search_names(query)[0] == "Antelias"


@pytest.mark.parametrize("query", ["Anreli", "Natelia", "انطبيا"])
def test_tolerates_one_typo_in_prefix(query):
    assert search_names(query)[0] == "Antelias"


@pytest.mark.parametrize("query", ["Cjoueifat", "Xhoueifat", "Hcoueifat", "Coueifat"])
def test_tolerates_typo_in_digraph(query):
    assert search_names(query)[0] == "Choueifat"


@pytest.mark.parametrize("query", ["hospital makassed", "hôpital Makassed", "مستشفى makassed"])
def test_generic_word_matches_in_any_language_and_order(query):
    assert search_names(query)[0] == "Makassed Hospital"


def test_generic_word_is_not_read_as_misspelled_name():
    assert search_names("port de Beyrouth")[0] == "Port of Beirut"


def test_latin_query_finds_place_named_only_in_arabic():
    place = build_place(name_ar="صيدلية الياسمين")

    assert find_first_place([place], "yasmine pharmacy") == place


def test_arabic_query_finds_place_named_only_in_latin():
    place = build_place("Pharmacie Khoury")

    assert find_first_place([place], "صيدلية خوري") == place


@pytest.mark.parametrize(
    ("place", "query"),
    [
        (build_place(name_ar="مزرعة الزنبق"), "mazraat el zanbak"),
        (build_place("Mazraat el Zanbak"), "مزرعة الزنبق"),
    ],
)
def test_ta_marbuta_matches_its_spoken_t(place, query):
    assert find_first_place([place], query) == place


def test_number_matches_exactly_in_either_digit_script():
    places = [build_place("Block 57"), build_place("Block 75"), build_place("Block 5")]

    assert find_first_place(places, "block ٧٥").name_en == "Block 75"


def test_ranks_whole_name_above_longer_name():
    assert search_names("baabda")[:2] == ["Baabda", "Baabdat"]


def test_ranks_exact_compound_name_above_better_known_typo():
    village = build_place("Dahr el Zanbak", importance=0.45)
    town = build_place("Deir el Zanbak", importance=0.7)._replace(aliases=("Der el Zanbak",))

    assert find_first_place([village, town], "dahr el zanbak") == village


def test_ranks_important_place_first():
    minor = build_place("Yasmine", coordinate=build_coordinate(-1000, 0))
    major = build_place("Yasmine", coordinate=build_coordinate(1100, 0), importance=0.45)

    assert find_first_place([minor, major], "yasmine", build_coordinate(0, 0)) == major


@pytest.mark.parametrize("origin", [BEIRUT, TRIPOLI])
def test_ranks_nearest_namesake_first(origin):
    places = [build_place("Yasmine", coordinate=coordinate) for coordinate in (BEIRUT, TRIPOLI)]

    assert find_first_place(places, "yasmine", origin).coordinate == origin


@pytest.mark.parametrize("query", ["yasmine tripoli", "طرابلس yasmine", "yasmine in trablos"])
def test_area_in_query_outweighs_distance(query):
    places = [build_place("Yasmine", coordinate=coordinate) for coordinate in (BEIRUT, TRIPOLI)]

    assert find_first_place(places, query).coordinate == TRIPOLI


def test_generic_word_with_area_finds_that_kind_there():
    assert search_names("مستشفى طرابلس")[0] == "Nini Hospital"


def test_neighbourhood_with_its_city_finds_the_neighbourhood():
    assert search_names("hamra beirut")[0] == "Hamra"


@pytest.mark.parametrize("query", ["3al hamra", "7ad el hamra", "ع الحمرا"])
def test_ignores_colloquial_prepositions(query):
    assert search_names(query)[0] == "Hamra"


@pytest.mark.parametrize(
    "query", ["مفرق تعلبايا", "عند المفرق تعلبايا", "mafra2 ta3labaya", "Taalabaya junction"]
)
def test_junction_word_finds_the_place_that_it_leads_to(query):
    assert search_names(query)[0] == "Taalabaya"


def test_name_with_a_junction_word_outranks_the_name_without_it():
    places = [build_place("Zanbak"), build_place("Carrefour Zanbak")]

    assert find_first_place(places, "carrefour zanbak").name_en == "Carrefour Zanbak"


@pytest.mark.parametrize(
    ("other_place", "is_listed"),
    [
        pytest.param(build_place("Zounbek", coordinate=TRIPOLI), False, id="distant_homophone"),
        pytest.param(build_place("Zounbek Market"), True, id="nearby_homophone"),
        pytest.param(build_place("Zanbaq", coordinate=TRIPOLI), True, id="distant_namesake"),
        pytest.param(build_place("Zanbakiye", coordinate=TRIPOLI), True, id="distant_completion"),
        pytest.param(build_place("Zounbek", "", TRIPOLI, 0.6), True, id="much_better_known"),
    ],
)
def test_good_match_excludes_only_distant_homophones(other_place, is_listed):
    assert (other_place in find_places([build_place("Zanbak"), other_place], "zanbak")) == is_listed


@pytest.mark.parametrize(("name_ar", "is_listed"), [("زنبق الشمال", True), ("زنبك", False)])
def test_distant_spelling_variant_is_listed_only_with_same_arabic_name(name_ar, is_listed):
    places = [build_place("Zanbak", "الزنبق"), build_place("Zanbaq", name_ar, TRIPOLI)]

    assert (places[1] in find_places(places, "zanbak")) == is_listed


def test_distant_homophone_is_listed_without_a_good_match():
    distant_place = build_place("Zounbek", coordinate=TRIPOLI)

    assert distant_place in find_places([build_place("Zinbak"), distant_place], "zanbak")


@pytest.mark.parametrize("query", ["mar", "مار"])
def test_short_generic_word_is_read_as_prefix(query):
    assert "Mar Mikhael" in search_names(query)[:4]


def test_short_prefix_ranks_nearby_neighbourhood_above_distant_town():
    names = search_names("mar")

    assert names.index("Mar Mikhael") < names.index("Marjayoun")


def test_short_prefix_ranks_displayed_name_above_alias():
    named = build_place("Zanbak")
    aliased = build_place("Lily", importance=0.3)._replace(aliases=("Zanzour",))

    assert find_first_place([aliased, named], "zan") == named


@pytest.mark.parametrize("query", ["kpmg", "kpmgq", "kpmgv audit"])
def test_finds_name_without_vowels(query):
    place = build_place("KPMGV Audit")

    assert find_first_place([place], query) == place


def test_abbreviated_generic_word_finds_its_synonym():
    place = build_place("Zanbak Street", importance=1)

    assert find_first_place([place], "blvd") == place


def test_arabic_query_finds_place_with_only_latin_name():
    place = build_place("Aafs")

    assert find_first_place([place], "عفص") == place


@pytest.mark.parametrize("query", ["hamraaaa", "الحمراااا"])
def test_finds_name_with_repeated_letter(query):
    assert search_names(query)[0] == "Hamra"


@pytest.mark.parametrize(
    "query", ["xkqzvw", "asdfgh", "zzqxw", "zzzz", "ضصثقف", "xkqzvw street", "?!", "🛺"]
)
def test_meaningless_query_finds_nothing(query):
    assert search_names(query) == []


@settings(derandomize=True, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(strategies.text() | strategies.text("ael23 7'-ءالةـ"))
def test_any_text_gives_bounded_result(query):
    assert len(search_names(query)) <= MAX_RESULT_COUNT
