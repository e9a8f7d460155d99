"""Reads roads, barriers, parks and water from an OpenStreetMap extract."""

from array import array
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

import numpy as np
import osmium
import shapely
from osmium.filter import KeyFilter, TagFilter

from zammour.geo.projection import project_positions
from zammour.geo.roads.tags import Tags, get_road_class, is_blocking_barrier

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


class InvalidExtractError(Exception):
    pass


class Area(NamedTuple):
    kind: str
    polygon: shapely.Polygon


@dataclass(frozen=True)
class Extract:
    road_tags: list[Tags]
    # The nodes of all roads in sequence: each one's index in `road_tags`, ID and point.
    node_roads: np.ndarray
    node_ids: np.ndarray
    node_points: np.ndarray
    barrier_node_ids: list[int]
    areas: list[Area]


def read_extract(path: Path, report_progress: Callable[[str], None]) -> Extract:
    road_tags: list[Tags] = []
    areas: list[Area] = []
    barrier_node_ids = []
    # Typed arrays take a fraction of the memory of lists, and a country has millions of nodes.
    node_roads, node_ids, node_degrees = array("q"), array("q"), array("d")
    for entity_count, entity in enumerate(_read_entities(path), start=1):
        tags = dict(entity.tags)
        if isinstance(entity, osmium.osm.Node) and is_blocking_barrier(tags):
            barrier_node_ids.append(entity.id)
        elif isinstance(entity, osmium.osm.Area) and (kind := _get_area_kind(tags)):
            areas.extend(_convert_area(entity, kind))
        elif isinstance(entity, osmium.osm.Way) and get_road_class(tags):
            for nodes in _split_at_missing_nodes(entity):
                for node in nodes:
                    node_roads.append(len(road_tags))
                    node_ids.append(node.ref)
                    node_degrees.extend((node.lon, node.lat))
                road_tags.append(tags)
        if entity_count % PROGRESS_INTERVAL == 0:
            report_progress(f"  {entity_count:,} objects read")

    node_points = project_positions(np.reshape(node_degrees, (-1, 2)))
    return Extract(
        road_tags, np.array(node_roads), np.array(node_ids), node_points, barrier_node_ids, areas
    )


def _read_entities(path: Path) -> Iterator[osmium.osm.types.OSMEntity]:
    area_filter = TagFilter(*AREA_KINDS_BY_TAG)
    key_filter = KeyFilter("barrier", "highway", *(key for key, _ in AREA_KINDS_BY_TAG))
    try:
        yield from osmium.FileProcessor(path).with_areas(area_filter).with_filter(key_filter)
    except RuntimeError as error:
        raise InvalidExtractError(f"not a readable OpenStreetMap file ({error})") from error


def _split_at_missing_nodes(way: osmium.osm.Way) -> Iterator[list[osmium.osm.NodeRef]]:
    """Yield each run of located nodes: a clipped extract lacks the nodes outside its boundary."""
    for is_located, run in groupby(way.nodes, key=lambda node: node.location.valid()):
        nodes = list(run)
        if is_located and len(nodes) > 1:
            yield nodes


def _get_area_kind(tags: Tags) -> str | None:
    return next((kind for tag, kind in AREA_KINDS_BY_TAG.items() if tag in tags.items()), None)


def _convert_area(area: osmium.osm.Area, kind: str) -> Iterator[Area]:
    for outer_ring in area.outer_rings():
        holes = [_project_nodes(list(ring)) for ring in area.inner_rings(outer_ring)]
        yield Area(kind, shapely.Polygon(_project_nodes(list(outer_ring)), holes))


def _project_nodes(nodes: list[osmium.osm.NodeRef]) -> np.ndarray:
    return project_positions([(node.lon, node.lat) for node in nodes])
