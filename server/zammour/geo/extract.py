"""Reads the roads, parks and water of an OpenStreetMap extract, for the basemap."""

from array import array
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import numpy as np
import osmium
import shapely
from osmium.filter import KeyFilter, TagFilter

from zammour.geo.osm_tags import TagItems, Tags, read_tag_items
from zammour.geo.projection import calculate_ground_scale, project_lng_lat

# The `highway` values of roads for motor vehicles. A `_link` road counts as its parent class.
ROAD_CLASSES = {
    *("motorway", "trunk", "primary", "secondary", "tertiary", "unclassified"),
    *("road", "residential", "service", "living_street", "track"),
}
AREA_KINDS_BY_TAG = {
    ("natural", "water"): "water",
    ("landuse", "reservoir"): "water",
    ("leisure", "park"): "park",
    ("leisure", "garden"): "park",
    ("leisure", "golf_course"): "park",
    ("landuse", "forest"): "forest",
    ("natural", "wood"): "forest",
}
PROGRESS_INTERVAL = 50_000
LOCATION_UNITS_PER_DEGREE = 10_000_000


class InvalidExtractError(Exception):
    pass


class Area(NamedTuple):
    kind: str
    polygon: shapely.Polygon


@dataclass(frozen=True)
class Extract:
    # Many roads have equal tags, so each road has an index into the distinct sets. The set of a
    # way whose nodes are missing may have no road.
    tag_sets: list[Tags]
    road_tag_sets: np.ndarray
    # The nodes of all roads in sequence: each one's road index, ID and point.
    node_roads: np.ndarray
    node_ids: np.ndarray
    node_points: np.ndarray
    areas: list[Area]

    def measure_road_meters(self) -> int:
        step_lengths = np.hypot(*np.diff(self.node_points, axis=0).T)
        step_meters = step_lengths * calculate_ground_scale(self.node_points[1:, 1])
        return round(step_meters[np.diff(self.node_roads) == 0].sum())

    def count_junctions(self) -> int:
        """Count the nodes that two or more roads share."""
        _, use_counts = np.unique(self.node_ids, return_counts=True)
        return int((use_counts > 1).sum())


def get_road_class(tags: Tags) -> str | None:
    """Return one of ROAD_CLASSES, or None for any other way."""
    road_class = tags.get("highway", "").removesuffix("_link")
    return road_class if road_class in ROAD_CLASSES and tags.get("area") != "yes" else None


def read_extract(path: Path, report_progress: Callable[[str], None]) -> Extract:
    tag_set_indices: dict[TagItems, int] = {}
    way_tag_sets: list[int] = []
    areas: list[Area] = []
    # A typed array takes a fraction of the memory of a list, and a country has millions of nodes.
    node_values = array("q")
    for entity_count, entity in enumerate(_read_entities(path), start=1):
        tag_items = read_tag_items(entity)
        tags = dict(tag_items)
        if isinstance(entity, osmium.osm.Way) and get_road_class(tags):
            way_index = len(way_tag_sets)
            way_tag_sets.append(tag_set_indices.setdefault(tag_items, len(tag_set_indices)))
            for node in entity.nodes:
                node_values.fromlist([way_index, node.ref, node.location.x, node.location.y])
        elif isinstance(entity, osmium.osm.Area) and (kind := _get_area_kind(tags)):
            areas.extend(_convert_area(entity, kind))
        if entity_count % PROGRESS_INTERVAL == 0:
            report_progress(f"  {entity_count:,} objects read")

    nodes = np.reshape(node_values, (-1, 4))
    node_ways, node_ids, degrees = (
        nodes[:, 0],
        nodes[:, 1],
        nodes[:, 2:] / LOCATION_UNITS_PER_DEGREE,
    )
    kept_nodes, node_roads, road_ways = _split_at_missing_nodes(node_ways, degrees)
    if len(road_ways) == 0:
        raise InvalidExtractError("it contains no road")
    return Extract(
        tag_sets=[dict(tag_items) for tag_items in tag_set_indices],
        road_tag_sets=np.array(way_tag_sets, int)[road_ways],
        node_roads=node_roads,
        node_ids=node_ids[kept_nodes],
        node_points=project_lng_lat(degrees[kept_nodes]),
        areas=areas,
    )


def _read_entities(path: Path) -> Iterator[osmium.osm.types.OSMEntity]:
    area_filter = TagFilter(*AREA_KINDS_BY_TAG)
    key_filter = KeyFilter("highway", *(key for key, _ in AREA_KINDS_BY_TAG))
    try:
        yield from osmium.FileProcessor(path).with_areas(area_filter).with_filter(key_filter)
    except RuntimeError as error:
        raise InvalidExtractError(f"not a readable OpenStreetMap file ({error})") from error


def _split_at_missing_nodes(
    node_ways: np.ndarray, node_degrees: np.ndarray
) -> tuple[np.ndarray, np.ndarray, np.ndarray]:
    """Make a road of each run of located nodes: a clipped extract lacks those beyond its boundary.

    Return the indices of the nodes on roads, the road of each, and the way of each road.
    """
    # osmium gives a missing node a location that is out of range.
    is_located = (np.abs(node_degrees) <= (180, 90)).all(axis=1)
    is_way_start = np.diff(node_ways, prepend=-1) != 0
    node_runs = (is_way_start | ~is_located).cumsum()
    located_counts = np.bincount(node_runs, weights=is_located)
    kept_nodes = np.flatnonzero(is_located & (located_counts[node_runs] > 1))
    is_road_start = np.diff(node_runs[kept_nodes], prepend=-1) != 0
    return kept_nodes, is_road_start.cumsum() - 1, node_ways[kept_nodes[is_road_start]]


def _get_area_kind(tags: Tags) -> str | None:
    return next((kind for tag, kind in AREA_KINDS_BY_TAG.items() if tag in tags.items()), None)


def _convert_area(area: osmium.osm.Area, kind: str) -> Iterator[Area]:
    for outer_ring in area.outer_rings():
        holes = [_project_nodes(ring) for ring in area.inner_rings(outer_ring)]
        yield Area(kind, shapely.Polygon(_project_nodes(outer_ring), holes))


def _project_nodes(nodes: Iterable[osmium.osm.NodeRef]) -> np.ndarray:
    return project_lng_lat([(node.lon, node.lat) for node in nodes])
