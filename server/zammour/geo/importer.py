"""Converts an OpenStreetMap extract to a new map version."""

import hashlib
from collections.abc import Callable
from pathlib import Path

from zammour.core.runtime.config import get_settings
from zammour.geo.basemap.builder import write_basemap
from zammour.geo.extract import read_extract
from zammour.geo.map_storage import create_map_version, get_map_directory
from zammour.geo.places.indexing import write_place_index
from zammour.geo.roads.builder import build_road_map
from zammour.geo.roads.network import RoadNetwork
from zammour.geo.roads.road_map import save_road_map

CHECKSUM_FILE_NAME = "extract.sha256"


def import_map(extract_path: Path, report_progress: Callable[[str], None]) -> None:
    """Replace the current map. On InvalidExtractError, the current map stays in use."""
    with create_map_version() as map_directory:
        network = _import_roads(extract_path, map_directory, report_progress)
        report_progress("Indexing places")
        place_count = write_place_index(extract_path, map_directory)
        (map_directory / CHECKSUM_FILE_NAME).write_text(_calculate_checksum(extract_path))

    report_progress(
        f"Imported {network.link_meters.sum() / 1000:,.0f} km of roads, "
        f"{network.junction_count:,} junctions and {place_count:,} places"
    )


def is_extract_imported(extract_path: Path) -> bool:
    """Return whether the current map was built from a file with the same content."""
    map_directory = get_map_directory()
    if map_directory is None:
        return False
    return (map_directory / CHECKSUM_FILE_NAME).read_text() == _calculate_checksum(extract_path)


def _import_roads(
    extract_path: Path, map_directory: Path, report_progress: Callable[[str], None]
) -> RoadNetwork:
    report_progress(f"Reading {extract_path.name}")
    extract = read_extract(extract_path, report_progress)

    report_progress(f"Building the road network from {len(extract.road_tag_sets):,} roads")
    road_map = build_road_map(extract, get_settings().max_vehicle_speed_kmh)
    save_road_map(road_map, map_directory)

    report_progress("Building the basemap")
    write_basemap(extract, map_directory)
    return road_map.network


def _calculate_checksum(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()
