import gzip
from functools import partial
from unittest.mock import Mock

import mapbox_vector_tile
import pytest
import shapely

from tests.helpers.clients import create_client, get_error
from tests.helpers.concurrency import run_concurrently
from tests.helpers.maps import ORIGIN, build_road
from zammour.geo.basemap import tile_cache
from zammour.geo.basemap.coast import fit_sea_to_roads, load_sea
from zammour.geo.basemap.feature_store import FILE_NAME
from zammour.geo.map_storage import get_map_directory
from zammour.geo.projection import project_lat_lng

COUNTRY_TILE_URL = "/tiles/7/76/51.mvt"
STREET_TILE_URL = "/tiles/14/9807/6551.mvt"
ROAD = build_road((0, 0), (200, 0))


def fetch_properties(url, layer_name):
    layers = mapbox_vector_tile.decode(create_client().get(url).data)
    return [feature["properties"] for feature in layers[layer_name]["features"]]


@pytest.mark.parametrize("layer_name", ["land", "sea"])
def test_tile_without_map_has_bundled_polygons(layer_name):
    assert len(fetch_properties(COUNTRY_TILE_URL, layer_name)) == 1


def test_country_tile_labels_cities_in_both_languages():
    places = fetch_properties(COUNTRY_TILE_URL, "places")

    assert ("Beirut", "بيروت") in [(place["name_en"], place["name_ar"]) for place in places]


def test_country_tile_omits_minor_roads(import_ways):
    import_ways(build_road((0, 0), (5000, 0)), build_road((0, 0), (0, -5000), highway="trunk"))

    assert fetch_properties(COUNTRY_TILE_URL, "roads") == [{"class": "highway"}]


@pytest.mark.parametrize(
    ("tags", "expected_names"),
    [
        ({"name": "شارع بلس", "name:en": "Bliss Street"}, ("Bliss Street", "شارع بلس")),
        ({"name": "Rue Gouraud"}, ("Rue Gouraud", "Rue Gouraud")),
        ({"name": "Rue Gouraud;Rue 69"}, ("Rue Gouraud", "Rue Gouraud")),
    ],
)
def test_street_has_a_label_for_each_language(import_ways, tags, expected_names):
    import_ways(build_road((0, 0), (200, 0), **tags))

    [label] = fetch_properties(STREET_TILE_URL, "road_labels")

    assert (label["name_en"], label["name_ar"]) == expected_names


@pytest.mark.parametrize(("amenity", "expected_count"), [("hospital", 1), ("cafe", 0)])
def test_street_tile_labels_only_major_landmarks(import_ways, amenity, expected_count):
    import_ways(ROAD, node_tags={ORIGIN: {"amenity": amenity, "name": "Zanbak"}})

    names = [place["name_en"] for place in fetch_properties(STREET_TILE_URL, "places")]

    assert names.count("Zanbak") == expected_count


@pytest.mark.parametrize(
    ("tags", "expected_kinds"),
    [
        ({"amenity": "pharmacy"}, ["pharmacy"]),
        ({"amenity": "school"}, ["school"]),
        ({"amenity": "fuel"}, ["fuel"]),
        ({"amenity": "hospital"}, ["hospital"]),
        ({"amenity": "place_of_worship", "religion": "muslim"}, ["mosque"]),
        ({"amenity": "place_of_worship", "religion": "christian"}, ["church"]),
        ({"amenity": "place_of_worship"}, []),
        ({"amenity": "cafe"}, []),
    ],
)
def test_landmark_kind_follows_its_tags(import_ways, tags, expected_kinds):
    import_ways(ROAD, node_tags={ORIGIN: tags})

    landmarks = fetch_properties(STREET_TILE_URL, "landmarks")

    assert [landmark["kind"] for landmark in landmarks] == expected_kinds


def test_landmark_mapped_as_an_outline_has_one_label(import_ways):
    outline = build_road((0, 10), (100, 10), (100, 100), (0, 10))
    import_ways(ROAD, outline._replace(tags={"amenity": "school", "name": "Zanbak"}))

    assert fetch_properties(STREET_TILE_URL, "landmarks") == [
        {"kind": "school", "name_en": "Zanbak", "name_ar": "Zanbak"}
    ]


def test_street_tile_has_parks(import_ways):
    outline = build_road((0, 10), (100, 10), (100, 100), (0, 10))
    import_ways(ROAD, outline._replace(tags={"leisure": "park"}))

    assert fetch_properties(STREET_TILE_URL, "areas") == [{"kind": "park"}]


def test_sea_does_not_cover_a_road_on_the_shore():
    shore = load_sea().buffer(-20).boundary
    road_line = shore.intersection(shapely.Point(project_lat_lng([ORIGIN])).buffer(2700))

    assert road_line.intersects(load_sea())
    assert not road_line.intersects(fit_sea_to_roads(shapely.get_parts(road_line)))


def test_repeated_tile_is_served_from_the_disk_cache(import_ways):
    import_ways(ROAD)
    create_client().get(STREET_TILE_URL)

    (get_map_directory() / FILE_NAME).unlink()

    assert fetch_properties(STREET_TILE_URL, "roads") == [{"class": "street"}]


def test_import_invalidates_cached_tiles(import_ways):
    import_ways(ROAD)
    create_client().get(STREET_TILE_URL)

    import_ways(build_road((0, 0), (200, 0), highway="primary"))

    assert fetch_properties(STREET_TILE_URL, "roads") == [{"class": "primary"}]


def test_tile_is_compressed_when_client_accepts_gzip():
    response = create_client().get(COUNTRY_TILE_URL, headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == create_client().get(COUNTRY_TILE_URL).data


def test_unchanged_tile_returns_304():
    etag = create_client().get(COUNTRY_TILE_URL).headers["ETag"]

    assert create_client().get(COUNTRY_TILE_URL, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    "tile", ["15/19615/13102", "14/0/0", "2/4/1", "7/-1/51", f"{10**30}/0/0", f"7/{10**400}/0"]
)
def test_tile_outside_served_range_returns_404(tile):
    assert get_error(create_client().get(f"/tiles/{tile}.mvt")) == (404, "not_found")


def test_concurrent_requests_render_uncached_tile_once(import_ways, monkeypatch):
    import_ways(ROAD)
    render_tile = Mock(wraps=tile_cache.render_tile)
    monkeypatch.setattr(tile_cache, "render_tile", render_tile)

    responses = run_concurrently([partial(create_client().get, COUNTRY_TILE_URL) for _ in range(8)])

    assert [response.status_code for response in responses] == [200] * 8
    assert render_tile.call_count == 1
