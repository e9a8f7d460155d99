from zammour.geo.coverage import is_covered
from zammour.geo.places.gazetteer import read_bundled_places
from zammour.geo.places.indexing import get_gazetteer
from zammour.geo.places.normalization import is_arabic
from zammour.geo.places.search import rank_places


def test_has_at_least_250_places():
    assert len(read_bundled_places()) >= 250


def test_has_no_duplicates():
    assert len(get_gazetteer().places) == len(read_bundled_places())


def test_every_place_is_inside_the_service_area():
    assert [place for place in read_bundled_places() if not is_covered(place.coordinate)] == []


def test_every_place_has_a_latin_and_an_arabic_name():
    names = [place.name for place in read_bundled_places()]

    assert [name for name in names if is_arabic(name["en"]) or not is_arabic(name["ar"])] == []


def test_every_name_finds_its_place_first():
    gazetteer = get_gazetteer()

    missed_names = [
        name
        for place_index, place in enumerate(gazetteer.places)
        for name in place.all_names
        if next(rank_places(gazetteer, name, None), None) != place_index
    ]

    assert missed_names == []
