"""Chooses what the basemap draws of an extract, and from which zoom level."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import filterfalse
from pathlib import Path

import numpy as np
import shapely

from zammour.geo.basemap.coast import fit_sea_to_roads
from zammour.geo.basemap.feature_store import MAX_ZOOM, Feature, write_features
from zammour.geo.extract import Area, Extract
from zammour.geo.places.normalization import is_arabic
from zammour.geo.places.osm_places import NAME_TAGS
from zammour.geo.projection import WORLD_SIZE
from zammour.geo.roads.tags import Tags, get_road_class

DISPLAY_CLASSES: dict[str | None, str] = {
    "motorway": "highway",
    "trunk": "highway",
    "primary": "primary",
    "secondary": "secondary",
    "tertiary": "tertiary",
    "service": "service",
    "track": "service",
}
ROAD_MIN_ZOOMS = {
    "highway": 6,
    "primary": 7,
    "secondary": 9,
    "tertiary": 11,
    "street": 12,
    "service": 14,
}
LABEL_MIN_ZOOMS = {"highway": 13, "primary": 13, "secondary": 13}
# An area is drawn once it covers this fraction of a tile: about 5 by 5 pixels.
MIN_AREA_FRACTION = 1e-4


def write_basemap(extract: Extract, map_directory: Path) -> None:
    road_lines = shapely.linestrings(extract.node_points, indices=extract.node_roads)
    layers: dict[str, Iterable[Feature]] = {
        "sea": [Feature(fit_sea_to_roads(road_lines), {})],
        "areas": _build_areas(extract.areas),
        "roads": _build_roads(extract.road_tags, road_lines),
        "road_labels": _build_road_labels(extract.road_tags, road_lines),
    }
    write_features(map_directory, layers)


def _build_areas(areas: list[Area]) -> Iterator[Feature]:
    for kind, polygon in areas:
        world_fraction = polygon.area / WORLD_SIZE**2
        zooms = (zoom for zoom in range(MAX_ZOOM) if world_fraction * 4**zoom >= MIN_AREA_FRACTION)
        yield Feature(polygon, {"kind": kind}, next(zooms, MAX_ZOOM))


def _build_roads(road_tags: list[Tags], road_lines: np.ndarray) -> Iterator[Feature]:
    lines_by_class = defaultdict(list)
    for tags, line in zip(road_tags, road_lines, strict=True):
        lines_by_class[_get_display_class(tags)].append(line)
    for display_class, lines in lines_by_class.items():
        for line in _merge_lines(lines):
            yield Feature(line, {"class": display_class}, ROAD_MIN_ZOOMS[display_class])


def _build_road_labels(road_tags: list[Tags], road_lines: np.ndarray) -> Iterator[Feature]:
    lines_by_label = defaultdict(list)
    for tags, line in zip(road_tags, road_lines, strict=True):
        if names := [tags[key] for key in NAME_TAGS if key in tags]:
            name_en = next(filterfalse(is_arabic, names), names[0])
            name_ar = next(filter(is_arabic, names), names[0])
            min_zoom = LABEL_MIN_ZOOMS.get(_get_display_class(tags), MAX_ZOOM)
            lines_by_label[name_en, name_ar, min_zoom].append(line)
    for (name_en, name_ar, min_zoom), lines in lines_by_label.items():
        for line in _merge_lines(lines):
            yield Feature(line, {"name_en": name_en, "name_ar": name_ar}, min_zoom)


def _get_display_class(tags: Tags) -> str:
    return DISPLAY_CLASSES.get(get_road_class(tags), "street")


def _merge_lines(lines: list[shapely.LineString]) -> np.ndarray:
    """Join ways end to end: a street is mapped in pieces that are too short for its label."""
    return shapely.get_parts(shapely.line_merge(shapely.multilinestrings(lines)))
