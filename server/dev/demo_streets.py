"""The demo map's streets: curved main roads, and a differently angled grid in each district."""

from collections.abc import Iterator
from itertools import cycle
from random import Random
from typing import NamedTuple

import numpy as np
import shapely

from dev.demo_names import NOUNS, PERSON_NAMES, build_name_tags
from zammour.geo.projection import project_lng_lat

# The class and the (lng, lat) control points of each main road. Both ends are outside the city.
MAIN_ROADS = [
    ("secondary", [(35.46, 33.898), (35.5, 33.893), (35.52, 33.897), (35.57, 33.889)]),
    ("primary", [(35.46, 33.884), (35.487, 33.889), (35.51, 33.883), (35.55, 33.905)]),
    ("primary", [(35.47, 33.881), (35.495, 33.874), (35.53, 33.879), (35.57, 33.87)]),
    ("secondary", [(35.47, 33.87), (35.5, 33.866), (35.525, 33.871), (35.54, 33.855)]),
    ("secondary", [(35.478, 33.91), (35.479, 33.892), (35.488, 33.878), (35.489, 33.855)]),
    ("primary", [(35.495, 33.91), (35.49, 33.893), (35.501, 33.88), (35.501, 33.855)]),
    ("secondary", [(35.503, 33.91), (35.509, 33.892), (35.508, 33.878), (35.518, 33.855)]),
    ("secondary", [(35.53, 33.91), (35.529, 33.89), (35.519, 33.878), (35.528, 33.855)]),
    ("primary", [(35.512, 33.91), (35.52, 33.889), (35.54, 33.882), (35.55, 33.855)]),
    ("secondary", [(35.545, 33.91), (35.546, 33.887), (35.556, 33.877), (35.557, 33.855)]),
]
NAME_TEMPLATES = {
    "trunk": ("{} Road", "الطريق {}"),
    "primary": ("{} Boulevard", "بولفار {}"),
    "secondary": ("{} Avenue", "جادة {}"),
    "tertiary": ("{} Street", "شارع {}"),
    "residential": ("{} Street", "شارع {}"),
}
RING_ROAD_NAME = ("Ring", "الدائري")
# The tags of a district's lengthwise streets, repeating.
LENGTHWISE_TAGS = (
    {"highway": "residential"},
    {"highway": "residential", "oneway": "yes"},
    {"highway": "tertiary"},
    {"highway": "residential", "oneway": "-1"},
    {"highway": "residential"},
)

# Lengths are in projected units, of about 0.83 m.
BLOCK_LENGTH_RANGE, BLOCK_DEPTH_RANGE = (95, 200), (80, 160)
BEND_AMPLITUDE, BEND_SCALE = 50, 270
JUNCTION_JITTER = 11
GRID_MARGIN = 150
MIN_STREET_LENGTH = 60
# The probability that a cross street stops for one block, which makes two T-junctions.
GAP_PROBABILITY = 0.24
SMOOTHING_PASS_COUNT = 4


class Street(NamedTuple):
    line: shapely.LineString
    tags: dict[str, str]


def build_streets(city: shapely.Polygon, random: Random) -> list[Street]:
    main_roads = [Street(shapely.LineString(city.exterior), {"highway": "trunk"})]
    for road_class, positions in MAIN_ROADS:
        points = _round_corners(project_lng_lat(positions))
        main_roads.extend(_clip_street(points, city, {"highway": road_class}))
    side_streets = [
        street
        for district in find_enclosed_areas(list(_connect_streets(main_roads)))
        for street in _build_district_streets(district, random)
    ]

    side_street_names = [*NOUNS[len(main_roads) :], *PERSON_NAMES]
    random.shuffle(side_street_names)
    named_streets = [
        *zip(main_roads, [RING_ROAD_NAME, *NOUNS], strict=False),
        *zip(side_streets, cycle(side_street_names)),
    ]
    streets = [
        Street(line, tags | build_name_tags(NAME_TEMPLATES[tags["highway"]], name))
        for (line, tags), name in named_streets
    ]
    return list(_connect_streets(streets))


def find_enclosed_areas(streets: list[Street]) -> list[shapely.Polygon]:
    """Return the areas between `streets`, which must share a vertex wherever they meet."""
    lines = [street.line for street in streets]
    return list(shapely.polygonize([shapely.union_all(lines)]).geoms)


def _connect_streets(streets: list[Street]) -> Iterator[Street]:
    """Yield each street with a vertex wherever another one meets it."""
    noded_lines = shapely.union_all([street.line for street in streets])
    nodes = shapely.STRtree(shapely.get_parts(shapely.extract_unique_points(noded_lines)))
    for line, tags in streets:
        line_nodes = nodes.geometries[nodes.query(line, "dwithin", distance=0.001)]
        points = shapely.get_coordinates(line_nodes[line.project(line_nodes).argsort()])
        yield Street(shapely.LineString([*points, points[0]] if line.is_closed else points), tags)


def _round_corners(points: np.ndarray) -> np.ndarray:
    """Apply Chaikin's corner cutting, keeping both ends."""
    for _ in range(SMOOTHING_PASS_COUNT):
        starts, ends = points[:-1], points[1:]
        cuts = np.stack([0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends], axis=1)
        points = np.vstack([points[0], cuts.reshape(-1, 2), points[-1]])
    return points


def _clip_street(points: np.ndarray, area: shapely.Polygon, tags: dict[str, str]) -> list[Street]:
    parts = shapely.get_parts(shapely.LineString(points).intersection(area))
    return [Street(part, tags) for part in parts if part.length > MIN_STREET_LENGTH]


def _build_district_streets(district: shapely.Polygon, random: Random) -> Iterator[Street]:
    junctions = _build_junction_grid(district, random)
    for row, tags in zip(junctions, cycle(LENGTHWISE_TAGS)):
        yield from _clip_street(row, district, tags)
    for column in junctions.swapaxes(0, 1):
        gap_indices = [index for index in range(len(column)) if random.random() < GAP_PROBABILITY]
        for points in np.split(column, gap_indices):
            if len(points) > 1:
                yield from _clip_street(points, district, {"highway": "residential"})


def _build_junction_grid(district: shapely.Polygon, random: Random) -> np.ndarray:
    """Return the points, by row and column, of a bent grid whose rows follow `district`."""
    corners = shapely.get_coordinates(shapely.oriented_envelope(district).normalize())
    short_side, long_side = sorted(corners[[1, 3]] - corners[0], key=lambda side: np.hypot(*side))
    length, depth = np.hypot(*long_side), np.hypot(*short_side)
    x, y = np.meshgrid(
        _generate_offsets(length, BLOCK_LENGTH_RANGE, random),
        _generate_offsets(depth, BLOCK_DEPTH_RANGE, random),
    )
    phase = random.uniform(0, 2 * np.pi)
    bends = BEND_AMPLITUDE * np.sin(np.dstack([y + x / 2, x - y / 2]) / BEND_SCALE + phase)
    jitters = [random.uniform(-JUNCTION_JITTER, JUNCTION_JITTER) for _ in range(bends.size)]
    offsets = np.dstack([x, y]) + bends + np.reshape(jitters, bends.shape)
    return corners[0] + offsets @ np.array([long_side / length, short_side / depth])


def _generate_offsets(length: float, step_range: tuple[int, int], random: Random) -> list[float]:
    offsets: list[float] = [-GRID_MARGIN]
    while offsets[-1] < length + GRID_MARGIN:
        offsets.append(offsets[-1] + random.uniform(*step_range))
    return offsets
