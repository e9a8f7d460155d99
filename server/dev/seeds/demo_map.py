"""Imports the extract at OSM_EXTRACT_PATH, or else the demo map."""

import os
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.demo_map import write_demo_map
from zammour.geo.extract import InvalidExtractError
from zammour.geo.importer import calculate_checksum, import_map
from zammour.geo.manifest import MAP_FORMAT, read_manifest
from zammour.geo.map_storage import get_map_directory


def is_extract_imported(extract_path: Path) -> bool:
    """Return whether the current map has this release's format and this file's content."""
    map_directory = get_map_directory()
    manifest = read_manifest(map_directory) if map_directory else None
    return (
        manifest is not None
        and manifest.map_format == MAP_FORMAT
        and manifest.extract_sha256 == calculate_checksum(extract_path)
    )


def ensure_map(extract_path: Path) -> None:
    try:
        if not is_extract_imported(extract_path):
            import_map(extract_path, report_progress=print, is_forced=True)
    except (InvalidExtractError, OSError) as error:
        sys.exit(f"Cannot import {extract_path}: {error}")


def seed_data() -> None:
    if configured_path := os.environ.get("OSM_EXTRACT_PATH"):
        ensure_map(Path(configured_path))
        return
    with TemporaryDirectory() as directory:
        demo_path = Path(directory) / "demo.osm.pbf"
        write_demo_map(demo_path)
        ensure_map(demo_path)
