import pytest

from dev.factories.accounts import create_user
from tests.helpers.clients import create_client
from zammour.core.locales import Locale

SASSINE_SQUARE = {"lat": 33.8868, "lng": 35.5197}
DAMASCUS = {"lat": 33.5138, "lng": 36.2765}


def get_response(path, parameters, locale=Locale.EN, headers=None):
    client = create_client(create_user(locale=locale))
    return client.get(path, query_string=parameters, headers=headers)


def test_search_returns_name_area_kind_and_distance():
    response = get_response("/places", {"query": "sassine", "lat": 33.8958, "lng": 35.5197})

    assert response.json["items"][0] == {
        "name": "Sassine Square",
        "area": "Achrafieh, Beirut",
        "kind": "landmark",
        "distanceMeters": 1001,
        "names": {"en": "Sassine Square", "ar": "ساحة ساسين"},
        "areas": {"en": "Achrafieh, Beirut", "ar": "الأشرفية، بيروت"},
        **SASSINE_SQUARE,
    }


def test_search_without_position_has_no_distance():
    assert get_response("/places", {"query": "zahle"}).json["items"][0]["distanceMeters"] is None


def test_search_defaults_to_the_users_locale():
    response = get_response("/places", {"query": "zahle"}, Locale.AR)

    assert response.json["items"][0]["name"] == "زحلة"


def test_accept_language_overrides_the_users_locale():
    response = get_response("/places", {"query": "zahle"}, headers={"Accept-Language": "ar-LB"})

    assert response.json["items"][0]["name"] == "زحلة"


def test_blank_query_returns_empty_page():
    assert get_response("/places", {"query": " "}).json == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(
    "parameters",
    [
        {},
        {"query": "a" * 1001},
        {"query": "a\0"},
        {"query": "hamra", "lat": 33.9},
        {"query": "hamra", "lat": "nan", "lng": 35.5},
        {"query": "hamra", "lat": 91, "lng": 35.5},
    ],
)
def test_search_rejects_invalid_parameters(parameters):
    assert get_response("/places", parameters).status_code == 422


def test_pasted_point_is_the_only_result_with_its_address():
    query = "I'm here: https://maps.google.com/?q=33.88681,35.51972"

    [place] = get_response("/places", {"query": query}).json["items"]

    assert (place["name"], place["lat"], place["lng"]) == ("Sassine Square", 33.88681, 35.51972)


@pytest.mark.parametrize(
    "query",
    [
        "geo:0,0?q=Sassine+Square",
        "https://www.google.com/maps/search/?api=1&query=Sassine%20Square",
        "https://www.google.com/maps/place/Sassine+Square/data=!4m2!3m1!1s0x151f:0x1a",
    ],
)
def test_link_with_only_a_name_searches_that_name(query):
    assert get_response("/places", {"query": query}).json["items"][0]["name"] == "Sassine Square"


@pytest.mark.parametrize(
    ("query", "expected_problem"),
    [
        ("https://maps.app.goo.gl/AbC123xyz", "link_without_location"),
        ("Hamra maps.app.goo.gl/AbC123xyz?g_st=iw", "link_without_location"),
        ("https://maps.apple/p/AbC123", "link_without_location"),
        ("https://waze.com/ul/hsy188m2f4", "link_without_location"),
        ("https://osm.org/go/xteP0z2a", "link_without_location"),
        ("33.5138, 36.2765", "outside_service_area"),
        ("https://maps.google.com/?q=-33.8688,151.2093", "outside_service_area"),
    ],
)
def test_unusable_pasted_text_reports_its_problem(query, expected_problem):
    page = get_response("/places", {"query": query}).json

    assert (page["items"], page["problem"]) == ([], expected_problem)


def test_search_accepts_position_at_the_pole():
    response = get_response("/places", {"query": "zahle", "lat": -90, "lng": 180})

    assert response.json["items"][0]["name"] == "Zahle"


def test_reverse_describes_covered_coordinate():
    place = get_response("/places/reverse", SASSINE_SQUARE).json

    assert (place["name"], place["isCovered"]) == ("Sassine Square", True)


def test_reverse_reports_coordinate_outside_service_area():
    place = get_response("/places/reverse", DAMASCUS).json

    assert (place["name"], place["isCovered"]) == ("Outside service area", False)


@pytest.mark.parametrize("path", ["/places", "/places/reverse"])
def test_anonymous_request_returns_401(path):
    assert create_client().get(path).status_code == 401
