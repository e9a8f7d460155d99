"""Reads roads, barriers, parks and water from an OpenStreetMap extract."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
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


class Road(NamedTuple):
    tags: Tags
    node_ids: np.ndarray
    points: np.ndarray


class Area(NamedTuple):
    kind: str
    polygon: shapely.Polygon


@dataclass
class Extract:
    roads: list[Road] = field(default_factory=list)
    areas: list[Area] = field(default_factory=list)
    barrier_node_ids: list[int] = field(default_factory=list)


def read_extract(path: Path, report_progress: Callable[[str], None]) -> Extract:
    extract = Extract()
    for entity_count, entity in enumerate(_read_entities(path), start=1):
        tags = dict(entity.tags)
        if isinstance(entity, osmium.osm.Node) and is_blocking_barrier(tags):
            extract.barrier_node_ids.append(entity.id)
        elif isinstance(entity, osmium.osm.Way) and get_road_class(tags):
            extract.roads.extend(_convert_way(entity, tags))
        elif isinstance(entity, osmium.osm.Area) and (kind := _get_area_kind(tags)):
            extract.areas.extend(_convert_area(entity, kind))
        if entity_count % PROGRESS_INTERVAL == 0:
            report_progress(f"  {len(extract.roads):,} roads read")
    return extract


def _read_entities(path: Path) -> Iterator[osmium.osm.types.OSMEntity]:
    area_filter = TagFilter(*AREA_KINDS_BY_TAG)
    key_filter = KeyFilter("barrier", "highway", *(key for key, _ in AREA_KINDS_BY_TAG))
    try:
        yield from osmium.FileProcessor(path).with_areas(area_filter).with_filter(key_filter)
    except RuntimeError as error:
        raise InvalidExtractError(f"not a readable OpenStreetMap file ({error})") from error


def _convert_way(way: osmium.osm.Way, tags: Tags) -> Iterator[Road]:
    """Yield each run of located nodes: a clipped extract lacks the nodes outside its boundary."""
    for is_located, run in groupby(way.nodes, key=lambda node: node.location.valid()):
        nodes = list(run)
        if is_located and len(nodes) > 1:
            yield Road(tags, np.array([node.ref for node in nodes]), _project_nodes(nodes))


def _get_area_kind(tags: Tags) -> str | None:
    return next((kind for tag, kind in AREA_KINDS_BY_TAG.items() if tag in tags.items()), None)


def _convert_area(area: osmium.osm.Area, kind: str) -> Iterator[Area]:
    for outer_ring in area.outer_rings():
        holes = [_project_nodes(list(ring)) for ring in area.inner_rings(outer_ring)]
        yield Area(kind, shapely.Polygon(_project_nodes(list(outer_ring)), holes))


def _project_nodes(nodes: list[osmium.osm.NodeRef]) -> np.ndarray:
    return project_positions([(node.lon, node.lat) for node in nodes])
