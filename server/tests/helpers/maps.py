"""Map fixtures. A test that asks for neither of them runs without an imported map."""

from math import cos, degrees, radians

import pytest

from dev.demo_map import write_demo_map
from dev.osm_writer import Way, write_extract
from zammour.core.coordinates import EARTH_RADIUS_METERS, Coordinate
from zammour.geo.importer import import_map
from zammour.geo.map_storage import (
    CURRENT_LINK_NAME,
    activate_map_version,
    get_map_directory,
    get_maps_directory,
)

ORIGIN = Coordinate(33.88, 35.5)


def deactivate_map():
    (get_maps_directory() / CURRENT_LINK_NAME).unlink(missing_ok=True)


@pytest.fixture(scope="session")
def demo_map_directory(app, tmp_path_factory):
    extract_path = tmp_path_factory.mktemp("demo_map") / "demo.osm.pbf"
    write_demo_map(extract_path)
    with app.app_context():
        import_map(extract_path, report_progress=print, is_forced=True)
        # Under this name, later imports do not delete it as an old version.
        directory = get_map_directory().rename(get_maps_directory() / "demo")
        deactivate_map()
    return directory


@pytest.fixture
def demo_map(app_context, demo_map_directory):
    """Makes the demo map of Beirut the current map, for the `server_url` server too."""
    activate_map_version(demo_map_directory)
    yield
    deactivate_map()


@pytest.fixture
def import_ways(app_context, tmp_path):
    """Returns a function that imports a map of the given `Way` values and tagged nodes."""

    def write_and_import(*ways, **options):
        extract_path = tmp_path / "ways.osm.pbf"
        write_extract(extract_path, ways, **options)
        import_map(extract_path, report_progress=print, is_forced=True)

    yield write_and_import
    deactivate_map()


def build_coordinate(east_meters, north_meters):
    """Return the coordinate at the given offsets from a point in Beirut."""
    lat = ORIGIN.lat + degrees(north_meters / EARTH_RADIUS_METERS)
    lng = ORIGIN.lng + degrees(east_meters / EARTH_RADIUS_METERS / cos(radians(ORIGIN.lat)))
    return Coordinate(lat, lng)


def build_road(*offsets, highway="residential", **tags):
    """Return a way through `offsets`, each a pair of build_coordinate arguments."""
    return Way([build_coordinate(*offset) for offset in offsets], {"highway": highway, **tags})


def approx_meters(expected_meters):
    """OSRM measures on an ellipsoid and build_coordinate on a sphere, which differ by 0.3%."""
    return pytest.approx(expected_meters, rel=0.004, abs=1)
