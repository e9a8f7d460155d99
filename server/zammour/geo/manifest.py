"""What a map version records about itself, and whether this release can use it."""

from pathlib import Path

import msgspec
import numpy as np

# Increase this when a release cannot read the maps of earlier ones, as after an upgrade of OSRM.
MAP_FORMAT = 2
MANIFEST_FILE_NAME = "manifest.json"
# Format 1, of release 1.1.0, has no manifest and no copy of its extract.
FORMAT_1_LINK_LENGTHS_PATH = "roads/network/link_meters.npy"

IMPORT_COMMAND = "flask --app zammour.cli map import FILE"
REBUILD_COMMAND = "flask --app zammour.cli map rebuild"


class Manifest(msgspec.Struct, frozen=True):
    map_format: int
    # Relative to the map version's directory.
    extract_path: str
    extract_sha256: str
    road_meters: int


def write_manifest(map_directory: Path, manifest: Manifest) -> None:
    (map_directory / MANIFEST_FILE_NAME).write_bytes(msgspec.json.encode(manifest))


def read_manifest(map_directory: Path) -> Manifest | None:
    """Return None for a map of format 1."""
    path = map_directory / MANIFEST_FILE_NAME
    return msgspec.json.decode(path.read_bytes(), type=Manifest) if path.exists() else None


def read_road_meters(map_directory: Path) -> int:
    if manifest := read_manifest(map_directory):
        return manifest.road_meters
    return round(np.load(map_directory / FORMAT_1_LINK_LENGTHS_PATH).sum())


def describe_map_error(map_directory: Path | None) -> str | None:
    """Return why this release cannot use the map, with the command that fixes it, or None."""
    if map_directory is None:
        return f"none is in DATA_DIRECTORY; run `{IMPORT_COMMAND}`"
    manifest = read_manifest(map_directory)
    if manifest is None:
        return f"release 1.1.0 built it, and kept no extract; run `{IMPORT_COMMAND}`"
    if manifest.map_format != MAP_FORMAT:
        return f"its format is {manifest.map_format}, not {MAP_FORMAT}; run `{REBUILD_COMMAND}`"
    return None
