"""Converts an OpenStreetMap extract to a new map version."""

import hashlib
import shutil
from collections.abc import Callable
from pathlib import Path

from zammour.geo.basemap.builder import write_basemap
from zammour.geo.extract import InvalidExtractError, read_extract
from zammour.geo.manifest import (
    MAP_FORMAT,
    Manifest,
    read_manifest,
    read_road_meters,
    write_manifest,
)
from zammour.geo.map_storage import create_map_version, get_map_directory
from zammour.geo.places.indexing import write_place_index
from zammour.geo.road_graphs import Profile, build_road_graph

# A PBF file has no end marker, so a download that is cut between two blocks is a valid file with
# fewer roads.
MIN_ROAD_LENGTH_RATIO = 0.8


def import_map(
    source_path: Path, report_progress: Callable[[str], None], *, is_forced: bool = False
) -> None:
    """Replace the current map. On InvalidExtractError, the current map stays in use.

    With `is_forced`, the extract may have far fewer roads than the current map.
    """
    with create_map_version() as map_directory:
        extract_path = map_directory / "extract" / source_path.name
        extract_path.parent.mkdir()
        shutil.copyfile(source_path, extract_path)

        report_progress(f"Reading {extract_path.name}")
        extract = read_extract(extract_path, report_progress)
        road_meters, junction_count = extract.measure_road_meters(), extract.count_junctions()
        if not is_forced:
            _require_similar_road_length(road_meters)

        report_progress("Building the basemap")
        write_basemap(extract, extract_path, map_directory)
        del extract  # Frees its memory for OSRM's tools.

        for profile in Profile:
            report_progress(f"Building the {profile} graph")
            build_road_graph(profile, extract_path, map_directory)

        report_progress("Indexing places")
        place_count = write_place_index(extract_path, map_directory)
        manifest = Manifest(
            map_format=MAP_FORMAT,
            extract_path=str(extract_path.relative_to(map_directory)),
            extract_sha256=calculate_checksum(extract_path),
            road_meters=road_meters,
        )
        write_manifest(map_directory, manifest)

    report_progress(
        f"Imported {road_meters / 1000:,.0f} km of roads, "
        f"{junction_count:,} junctions and {place_count:,} places"
    )


def find_stored_extract() -> Path | None:
    """Return the current map's copy of the extract that it was built from."""
    map_directory = get_map_directory()
    if map_directory and (manifest := read_manifest(map_directory)):
        return map_directory / manifest.extract_path
    return None


def _require_similar_road_length(road_meters: int) -> None:
    map_directory = get_map_directory()
    current_meters = read_road_meters(map_directory) if map_directory else 0
    if road_meters < current_meters * MIN_ROAD_LENGTH_RATIO:
        raise InvalidExtractError(
            f"it has {road_meters / 1000:,.0f} km of roads, under {MIN_ROAD_LENGTH_RATIO:.0%} of "
            f"the current {current_meters / 1000:,.0f} km; pass --force if that is intended"
        )


def calculate_checksum(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()
