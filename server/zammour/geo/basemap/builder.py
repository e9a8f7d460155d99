"""Chooses what the basemap draws of an extract, and from which zoom level."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import filterfalse
from pathlib import Path

import numpy as np
import shapely

from zammour.geo.basemap.feature_store import MAX_ZOOM, Feature, write_features
from zammour.geo.extract import Area, Extract, Road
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
    layers = {
        "areas": _build_areas(extract.areas),
        "roads": _build_roads(extract.roads),
        "road_labels": _build_road_labels(extract.roads),
    }
    write_features(map_directory, layers)


def _build_areas(areas: list[Area]) -> Iterator[Feature]:
    for kind, polygon in areas:
        world_fraction = polygon.area / WORLD_SIZE**2
        zooms = (zoom for zoom in range(MAX_ZOOM) if world_fraction * 4**zoom >= MIN_AREA_FRACTION)
        yield Feature(polygon, {"kind": kind}, next(zooms, MAX_ZOOM))


def _build_roads(roads: list[Road]) -> Iterator[Feature]:
    shapes_by_class = defaultdict(list)
    for road in roads:
        shapes_by_class[_get_display_class(road.tags)].append(road.points)
    for display_class, shapes in shapes_by_class.items():
        for line in _merge_shapes(shapes):
            yield Feature(line, {"class": display_class}, ROAD_MIN_ZOOMS[display_class])


def _build_road_labels(roads: list[Road]) -> Iterator[Feature]:
    shapes_by_label = defaultdict(list)
    for road in roads:
        if names := [road.tags[key] for key in NAME_TAGS if key in road.tags]:
            name_en = next(filterfalse(is_arabic, names), names[0])
            name_ar = next(filter(is_arabic, names), names[0])
            min_zoom = LABEL_MIN_ZOOMS.get(_get_display_class(road.tags), MAX_ZOOM)
            shapes_by_label[name_en, name_ar, min_zoom].append(road.points)
    for (name_en, name_ar, min_zoom), shapes in shapes_by_label.items():
        for line in _merge_shapes(shapes):
            yield Feature(line, {"name_en": name_en, "name_ar": name_ar}, min_zoom)


def _get_display_class(tags: Tags) -> str:
    return DISPLAY_CLASSES.get(get_road_class(tags), "street")


def _merge_shapes(shapes: list[np.ndarray]) -> np.ndarray:
    """Join ways end to end: a street is mapped in pieces that are too short for its label."""
    return shapely.get_parts(shapely.line_merge(shapely.MultiLineString(shapes)))
