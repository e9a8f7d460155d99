"""Chooses what the basemap draws of an extract, and from which zoom level."""

from collections.abc import Iterable, Iterator
from pathlib import Path

import numpy as np
import shapely

from zammour.geo.basemap.coast import fit_sea_to_roads
from zammour.geo.basemap.feature_store import Feature, write_features
from zammour.geo.basemap.landmarks import read_landmarks
from zammour.geo.basemap.tiles import MAX_ZOOM
from zammour.geo.extract import Area, Extract, get_road_class
from zammour.geo.osm_tags import Tags
from zammour.geo.places.osm_places import read_names
from zammour.geo.projection import WORLD_SIZE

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
# The roads of a class are stored as one feature for each cell. A cell is a tile of this many zoom
# levels beyond the first on which the class is drawn.
CELL_ZOOM_OFFSET = 4
# An area is drawn once it covers this fraction of a tile: about 5 by 5 pixels.
MIN_AREA_FRACTION = 1e-4


def write_basemap(extract: Extract, extract_path: Path, map_directory: Path) -> None:
    road_lines = shapely.linestrings(extract.node_points, indices=extract.node_roads)
    layers: dict[str, Iterable[Feature]] = {
        "sea": [Feature(fit_sea_to_roads(road_lines), {})],
        "areas": _build_areas(extract.areas),
        "roads": _build_roads(extract, road_lines),
        "road_labels": _build_road_labels(extract, road_lines),
        "landmarks": read_landmarks(extract_path),
    }
    write_features(map_directory, layers)


def _build_areas(areas: list[Area]) -> Iterator[Feature]:
    for kind, polygon in areas:
        world_fraction = polygon.area / WORLD_SIZE**2
        zooms = (zoom for zoom in range(MAX_ZOOM) if world_fraction * 4**zoom >= MIN_AREA_FRACTION)
        yield Feature(polygon, {"kind": kind}, next(zooms, MAX_ZOOM))


def _build_roads(extract: Extract, road_lines: np.ndarray) -> Iterator[Feature]:
    road_classes = np.array(list(map(_get_display_class, extract.tag_sets)))[extract.road_tag_sets]
    for display_class, min_zoom in ROAD_MIN_ZOOMS.items():
        lines = road_lines[road_classes == display_class]
        cell_size = WORLD_SIZE / 2 ** (min_zoom + CELL_ZOOM_OFFSET)
        cells = shapely.bounds(lines)[:, :2] // cell_size
        _, cell_indices = np.unique(cells, axis=0, return_inverse=True)
        for geometry in _merge_lines(lines, cell_indices):
            yield Feature(geometry, {"class": display_class}, min_zoom)


def _build_road_labels(extract: Extract, road_lines: np.ndarray) -> Iterator[Feature]:
    tag_set_labels = list(map(_build_label, extract.tag_sets))
    road_labels = [tag_set_labels[tag_set] for tag_set in extract.road_tag_sets.tolist()]
    labels = list(dict.fromkeys(filter(None, road_labels)))
    indices_by_label = {label: index for index, label in enumerate(labels)}
    label_indices = np.array([indices_by_label[label] for label in road_labels if label], int)
    streets = _merge_lines(road_lines[list(map(bool, road_labels))], label_indices)
    # Streets of one name may be far apart, so each part is a feature.
    for line, label_index in zip(*shapely.get_parts(streets, return_index=True), strict=True):
        name_en, name_ar, min_zoom = labels[label_index]
        yield Feature(line, {"name_en": name_en, "name_ar": name_ar}, min_zoom)


def _build_label(tags: Tags) -> tuple[str, str, int] | None:
    """Return the English name, the Arabic name and the minimum zoom of a named road."""
    name_en, name_ar, _ = read_names(tags)
    min_zoom = LABEL_MIN_ZOOMS.get(_get_display_class(tags), MAX_ZOOM)
    return (name_en or name_ar, name_ar or name_en, min_zoom) if name_en or name_ar else None


def _get_display_class(tags: Tags) -> str:
    return DISPLAY_CLASSES.get(get_road_class(tags), "street")


def _merge_lines(lines: np.ndarray, group_indices: np.ndarray) -> np.ndarray:
    """Return one geometry for each group, with its lines joined end to end where they meet."""
    order = group_indices.argsort(kind="stable")
    return shapely.line_merge(shapely.multilinestrings(lines[order], indices=group_indices[order]))
