"""Builds, opens and queries the two OSRM datasets of a map version."""

import atexit
import os
import subprocess
import sys
from collections.abc import Iterable
from enum import StrEnum
from functools import lru_cache
from pathlib import Path
from typing import Any, NamedTuple

import osrm
import shapely
from pypolyline.cutil import decode_polyline

from zammour.core.coordinates import Coordinate
from zammour.core.runtime.config import get_settings
from zammour.geo.extract import InvalidExtractError
from zammour.geo.map_storage import get_map_directory

PROFILES_DIRECTORY = Path(__file__).parent / "profiles"
# About 2.5 m.
PATH_TOLERANCE_DEGREES = 0.000_025
POLYLINE_DECIMALS = 6


class Profile(StrEnum):
    """The name of a Lua file in PROFILES_DIRECTORY, and of the dataset that it builds."""

    ROUTING = "routing"
    MATCHING = "matching"


class RoadRoute(NamedTuple):
    """OSRM's route, which joins the points on the road that two coordinates snap to."""

    meters: float
    seconds: float
    # From each of the two coordinates to the road.
    snap_meters: tuple[float, float]
    end: Coordinate
    polyline: str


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


def request_route(
    profile: Profile, start: Coordinate, end: Coordinate, **options: Any
) -> RoadRoute | None:
    """Return None without a map or a connection. `options` are those of osrm.RouteParameters."""
    graph = get_road_graph(profile)
    if graph is None:
        return None
    parameters = osrm.RouteParameters(
        coordinates=convert_to_lng_lat([start, end]),
        geometries=f"polyline{POLYLINE_DECIMALS}",
        overview="full",
        generate_hints=False,
        **options,
    )
    try:
        response = graph.Route(parameters)
    except RuntimeError:  # How the bindings report NoRoute and NoSegment.
        return None
    route, waypoints = response["routes"][0], response["waypoints"]
    source, target = waypoints[0], waypoints[1]
    return RoadRoute(
        meters=route["distance"],
        seconds=route["duration"],
        snap_meters=(source["distance"], target["distance"]),
        end=Coordinate(lat=target["location"][1], lng=target["location"][0]),
        polyline=route["geometry"],
    )


def build_path(start: Coordinate, road_route: RoadRoute, end: Coordinate) -> list[Coordinate]:
    """Return the simplified line from `start` along `road_route` to `end`."""
    road_points = decode_polyline(road_route.polyline.encode(), POLYLINE_DECIMALS)
    line = shapely.linestrings([(start.lng, start.lat), *road_points, (end.lng, end.lat)])
    simplified_line = shapely.simplify(line, PATH_TOLERANCE_DEGREES, preserve_topology=False)
    return [Coordinate(lat, lng) for lng, lat in shapely.get_coordinates(simplified_line).tolist()]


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


# The bindings print a leak warning for each dataset that is still open when Python exits.
atexit.register(_open_road_graph.cache_clear)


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
