"""An invented street grid on Beirut's real coastline, for development and tests."""

from collections.abc import Iterator
from itertools import cycle
from pathlib import Path
from typing import NamedTuple

import numpy as np
import shapely

from dev.demo_street_names import STREET_NAMES
from dev.osm_writer import Way, write_extract
from zammour.geo.bundled_data import load_bundled_area
from zammour.geo.projection import project_lng_lat, unproject_points

# Lengths are in projected units, of about 0.83 m.
CITY_BOX = shapely.box(35.45, 33.861, 35.565, 33.92)
[GRID_ORIGIN] = project_lng_lat([(35.465, 33.853)])
COLUMN_COUNT, ROW_COUNT = 64, 40
BLOCK_WIDTH, BLOCK_HEIGHT = 185, 170
COAST_SETBACK = 45
CORNER_RADIUS, BAY_RADIUS = 600, 150

# The class of each row and column, repeating.
ROAD_CLASS_PATTERN = (
    *("primary", "residential", "residential", "tertiary", "residential", "residential"),
    *("secondary", "residential", "residential", "tertiary", "residential", "residential"),
)
# The (column, row) of each block that is a park.
PARK_BLOCKS = [
    *[(11, 34), (12, 34), (16, 28), (8, 25), (25, 31), (35, 23), (40, 27), (31, 27)],
    *[(25, 13), (26, 13), (25, 14), (26, 14), (16, 17), (46, 16), (52, 23), (37, 9)],
]


class Street(NamedTuple):
    line: shapely.LineString
    tags: dict[str, str]


def write_demo_map(path: Path) -> None:
    city = _build_city_outline()
    ring_road_tags = {"highway": "trunk", **_build_name_tags("Ring Road", "الطريق الدائري")}
    streets = [Street(shapely.LineString(city.exterior), ring_road_tags)]
    for line, tags in _build_grid_streets():
        parts = shapely.get_parts(line.intersection(city))
        streets.extend(Street(part, tags) for part in parts if part.length > BLOCK_WIDTH)
    write_extract(path, [*_connect_streets(streets), *_build_parks()])


def _build_city_outline() -> shapely.Polygon:
    land = load_bundled_area("lebanon_land.geojson").intersection(CITY_BOX)
    land = shapely.transform(land, project_lng_lat)
    # Shrinking and growing again removes piers and rounds the corners.
    city = land.buffer(-CORNER_RADIUS - COAST_SETBACK).buffer(CORNER_RADIUS + BAY_RADIUS)
    return city.buffer(-BAY_RADIUS).simplify(1)


def _build_grid_line(cells: list[tuple[int, int]]) -> shapely.LineString:
    """Return the line through (column, row) pairs, on a grid that is tilted and gently bent."""
    columns, rows = np.transpose(cells)
    x = BLOCK_WIDTH * (columns + 0.18 * np.sin(columns * 1.7)) - 16 * rows + 55 * np.sin(rows / 4)
    y = BLOCK_HEIGHT * (rows + 0.14 * np.sin(rows * 2.1)) + 15 * columns + 70 * np.sin(columns / 6)
    return shapely.LineString(GRID_ORIGIN + np.column_stack((x, y)))


def _build_grid_streets() -> Iterator[Street]:
    names = cycle(STREET_NAMES)
    for row in range(ROW_COUNT):
        name_en, name_ar = next(names)
        name_tags = _build_name_tags(f"{name_en} Street", f"شارع {name_ar}")
        line = _build_grid_line([(column, row) for column in range(COLUMN_COUNT)])
        yield Street(line, _build_road_tags(row) | name_tags)
    for column in range(COLUMN_COUNT):
        road_tags = _build_road_tags(column)
        if road_tags["highway"] in ("primary", "secondary"):
            name_en, name_ar = next(names)
            name_tags = _build_name_tags(f"{name_en} Avenue", f"جادة {name_ar}")
        else:
            name_tags = _build_name_tags(f"Street {column}", f"شارع {column}")
        line = _build_grid_line([(column, row) for row in range(ROW_COUNT + 1)])
        yield Street(line, road_tags | name_tags)


def _build_road_tags(index: int) -> dict[str, str]:
    tags = {"highway": ROAD_CLASS_PATTERN[index % len(ROAD_CLASS_PATTERN)]}
    if index % 3 == 1:
        tags["oneway"] = "yes" if index % 2 else "-1"
    return tags


def _build_name_tags(name_en: str, name_ar: str) -> dict[str, str]:
    return {"name": name_ar, "name:en": name_en, "name:ar": name_ar}


def _connect_streets(streets: list[Street]) -> Iterator[Way]:
    """Yield each street with a node wherever another one meets it."""
    noded_lines = shapely.union_all([street.line for street in streets])
    nodes = shapely.STRtree(shapely.get_parts(shapely.extract_unique_points(noded_lines)))
    for line, tags in streets:
        line_nodes = nodes.geometries[nodes.query(line, "dwithin", distance=0.001)]
        line_nodes = line_nodes[line.project(line_nodes).argsort()]
        coordinates = unproject_points(shapely.get_coordinates(line_nodes))
        coordinates = list(dict.fromkeys(coordinates))
        yield Way([*coordinates, coordinates[0]] if line.is_closed else coordinates, tags)


def _build_parks() -> Iterator[Way]:
    for column, row in PARK_BLOCKS:
        corners = [(column, row), (column + 1, row), (column + 1, row + 1), (column, row + 1)]
        park = shapely.Polygon(_build_grid_line(corners)).buffer(-14)
        yield Way(unproject_points(shapely.get_coordinates(park)), {"leisure": "park"})
