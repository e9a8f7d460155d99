"""Builds and opens the two OSRM datasets of a map version."""

import os
import subprocess
import sys
from collections.abc import Iterable
from enum import StrEnum
from functools import lru_cache
from pathlib import Path

import osrm

from zammour.core.coordinates import Coordinate
from zammour.core.runtime.config import get_settings
from zammour.geo.extract import InvalidExtractError
from zammour.geo.map_storage import get_map_directory

PROFILES_DIRECTORY = Path(__file__).parent / "profiles"


class Profile(StrEnum):
    """The name of a Lua file in PROFILES_DIRECTORY, and of the dataset that it builds."""

    ROUTING = "routing"
    MATCHING = "matching"


def build_road_graph(profile: Profile, extract_path: Path, map_directory: Path) -> None:
    graph_path = _get_graph_path(profile, map_directory)
    graph_path.parent.mkdir()
    _run_osrm_tool(
        "extract",
        extract_path,
        f"--profile={PROFILES_DIRECTORY / profile}.lua",
        f"--output={graph_path}",
        "--driving-side-index=off",
    )
    _run_osrm_tool("partition", graph_path)
    _run_osrm_tool("customize", graph_path)


def get_road_graph(profile: Profile) -> osrm.OSRM | None:
    """Return None before the first import. A query holds the GIL until it returns."""
    map_directory = get_map_directory()
    return _open_road_graph(profile, map_directory) if map_directory else None


def convert_to_lng_lat(coordinates: Iterable[Coordinate]) -> list[tuple[float, float]]:
    """Return `coordinates` in OSRM's axis order."""
    return [(coordinate.lng, coordinate.lat) for coordinate in coordinates]


@lru_cache(maxsize=len(Profile))
def _open_road_graph(profile: Profile, map_directory: Path) -> osrm.OSRM:
    # Memory-mapped files open at once, and all processes on a host share their pages.
    return osrm.OSRM(
        storage_config=str(_get_graph_path(profile, map_directory)),
        algorithm="MLD",
        use_shared_memory=False,
        use_mmap=True,
    )


def _get_graph_path(profile: Profile, map_directory: Path) -> Path:
    return map_directory / profile / "roads.osrm"


def _run_osrm_tool(tool: str, *arguments: str | Path) -> None:
    result = subprocess.run(
        [sys.executable, "-m", "osrm", tool, "--verbosity=ERROR", *arguments],
        env=os.environ | {"MAX_VEHICLE_SPEED_KMH": str(get_settings().max_vehicle_speed_kmh)},
        capture_output=True,
        text=True,
    )
    if result.returncode != 0:
        output = " ".join(result.stderr.split())
        raise InvalidExtractError(f"osrm-{tool} exited with status {result.returncode} ({output})")
