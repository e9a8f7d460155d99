import numpy as np
import pytest

from dev.factories.rides import ACHRAFIEH, HAMRA
from dev.osm_writer import write_extract
from dev.seeds.demo_map import is_extract_imported, seed_data
from tests.helpers.maps import approx_meters, build_coordinate, build_road
from zammour.geo.manifest import (
    FORMAT_1_LINK_LENGTHS_PATH,
    MANIFEST_FILE_NAME,
    MAP_FORMAT,
    describe_map_error,
)
from zammour.geo.map_storage import get_map_directory, get_maps_directory
from zammour.geo.routing import find_route

ROADS = [build_road((0, 0), (1000, 0)), build_road((1000, 0), (2000, 0))]


@pytest.fixture(autouse=True)
def previous_map(import_ways):
    import_ways(build_road((0, 0), (0, 500), (1000, 500), (1000, 0)))


@pytest.fixture
def extract_path(tmp_path):
    path = tmp_path / "new.osm.pbf"
    write_extract(path, ROADS)
    return path


@pytest.fixture(params=["empty", "html", "truncated", "roadless", "private"])
def bad_extract_path(request, extract_path):
    match request.param:
        case "empty":
            extract_path.write_bytes(b"")
        case "html":
            extract_path.write_text("<html>404 Not Found</html>")
        case "truncated":
            extract_path.write_bytes(extract_path.read_bytes()[:-10])
        case "roadless":
            write_extract(extract_path, [build_road((0, 0), (100, 0), highway="footway")])
        case "private":
            write_extract(extract_path, [build_road((0, 0), (2000, 0), access="private")])
    return extract_path


def run_import(app, path, *options):
    return app.test_cli_runner().invoke(args=["map", "import", str(path), *options])


def measure_route():
    return find_route(build_coordinate(0, 0), build_coordinate(1000, 0)).distance_meters


def downgrade_map_to_format_1(road_meters):
    (get_map_directory() / MANIFEST_FILE_NAME).unlink()
    lengths_path = get_map_directory() / FORMAT_1_LINK_LENGTHS_PATH
    lengths_path.parent.mkdir(parents=True)
    np.save(lengths_path, np.array([road_meters], np.float32))


def test_import_replaces_a_loaded_map(app, extract_path):
    assert measure_route() == approx_meters(2000)

    run_import(app, extract_path)

    assert measure_route() == approx_meters(1000)


def test_import_reports_its_totals(app, extract_path):
    assert "Imported 2 km of roads, 1 junctions" in run_import(app, extract_path).stdout


def test_import_keeps_only_current_and_previous_versions(app, extract_path):
    run_import(app, extract_path)
    previous_directory = get_map_directory()

    run_import(app, extract_path)

    assert set(get_maps_directory().glob("version-*")) == {previous_directory, get_map_directory()}


def test_import_deletes_the_directory_of_a_killed_import(app, extract_path):
    abandoned_directory = get_maps_directory() / "version-abandoned"
    abandoned_directory.mkdir()

    run_import(app, extract_path)

    assert not abandoned_directory.exists()


def test_bad_extract_fails_with_one_line(app, bad_extract_path):
    result = run_import(app, bad_extract_path)

    [message] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert message.startswith(f"Error: Cannot import {bad_extract_path}: ")


def test_bad_extract_leaves_no_files(app, bad_extract_path):
    expected_entries = set(get_maps_directory().iterdir())

    run_import(app, bad_extract_path)

    assert set(get_maps_directory().iterdir()) == expected_entries


def test_bad_extract_keeps_the_current_map(app, extract_path):
    extract_path.write_bytes(b"")

    run_import(app, extract_path)

    assert measure_route() == approx_meters(2000)


@pytest.mark.parametrize(
    ("road_meters", "options", "expected_exit_code"),
    [(1590, [], 1), (1610, [], 0), (1590, ["--force"], 0)],
)
def test_extract_with_under_80_percent_of_the_roads_needs_force(
    app, extract_path, road_meters, options, expected_exit_code
):
    write_extract(extract_path, [build_road((0, 0), (road_meters, 0))])

    assert run_import(app, extract_path, *options).exit_code == expected_exit_code


def test_extract_is_compared_with_a_format_1_map(app, extract_path):
    downgrade_map_to_format_1(road_meters=9000)

    assert "under 80% of the current 9 km" in run_import(app, extract_path).stderr


def test_rebuild_needs_only_the_stored_extract(app, extract_path):
    run_import(app, extract_path)
    previous_directory = get_map_directory()
    extract_path.unlink()

    app.test_cli_runner().invoke(args=["map", "rebuild"])

    assert get_map_directory() != previous_directory
    assert measure_route() == approx_meters(1000)


def test_error_for_a_format_1_map_names_the_import_command():
    downgrade_map_to_format_1(road_meters=2000)

    assert describe_map_error(get_map_directory()).endswith("map import FILE`")


def test_error_for_an_outdated_map_names_the_rebuild_command(monkeypatch):
    monkeypatch.setattr("zammour.geo.manifest.MAP_FORMAT", MAP_FORMAT + 1)

    assert describe_map_error(get_map_directory()).endswith("map rebuild`")


@pytest.mark.parametrize("way_nodes", ["n1,n2,n3,n4", "n4,n3,n2,n1", "n3,n1,n2,n3"])
def test_way_is_cut_at_a_node_missing_from_the_extract(app, tmp_path, way_nodes):
    path = tmp_path / "clipped.opl"
    path.write_text(
        f"n1 x35.5 y33.88\nn2 x35.5 y33.889\nn4 x35.5 y33.95\nw1 Thighway=primary N{way_nodes}\n"
    )

    assert "Imported 1 km of roads" in run_import(app, path, "--force").stdout


def test_named_way_whose_nodes_are_all_missing_is_skipped(app, tmp_path):
    path = tmp_path / "clipped.opl"
    path.write_text(
        "n1 x35.5 y33.88\nn2 x35.5 y33.889\n"
        "w1 Thighway=primary,name=Outside Nn3,n4\nw2 Thighway=primary,name=Inside Nn1,n2\n"
    )

    assert "Imported 1 km of roads" in run_import(app, path, "--force").stdout


def test_seed_imports_demo_map_from_hamra_to_achrafieh(monkeypatch):
    monkeypatch.delenv("OSM_EXTRACT_PATH", raising=False)

    seed_data()

    assert not find_route(HAMRA, ACHRAFIEH).is_approximate


def test_seed_imports_configured_extract(monkeypatch, extract_path):
    monkeypatch.setenv("OSM_EXTRACT_PATH", str(extract_path))

    seed_data()

    assert is_extract_imported(extract_path)


def test_seed_rebuilds_a_format_1_map(monkeypatch, extract_path):
    monkeypatch.setenv("OSM_EXTRACT_PATH", str(extract_path))
    downgrade_map_to_format_1(road_meters=9000)

    seed_data()

    assert describe_map_error(get_map_directory()) is None


def test_repeated_seed_keeps_the_map_version(monkeypatch):
    monkeypatch.delenv("OSM_EXTRACT_PATH", raising=False)
    seed_data()
    expected_directory = get_map_directory()

    seed_data()

    assert get_map_directory() == expected_directory
