"""Encodes the features of a tile in the Mapbox vector tile format."""

import gzip
import time
from collections.abc import Iterable, Iterator
from itertools import islice
from pathlib import Path
from typing import Any

import mapbox_vector_tile
import shapely

from zammour.geo.basemap.coast import load_land, load_sea
from zammour.geo.basemap.feature_store import Feature, read_features
from zammour.geo.basemap.place_features import find_place_features
from zammour.geo.basemap.tiles import Tile
from zammour.geo.event_loop import yield_to_event_loop

# In tile units.
TILE_EXTENT = 4096
TILE_TOLERANCE = 2
# Lets lines and labels cross a tile's edge without a seam.
MARGIN_FRACTION = 1 / 64

IMPORTED_LAYERS = ("sea", "areas", "roads", "road_labels", "landmarks")
FEATURE_BATCH_SIZE = 20
# A dense tile takes long to encode, so sockets and other requests run at this interval.
PAUSE_INTERVAL_SECONDS = 0.003


def render_tile(tile: Tile, map_directory: Path | None) -> bytes:
    """Return the gzipped tile, with only the bundled layers if `map_directory` is None."""
    layers: dict[str, Iterable[Feature]] = {
        "land": [Feature(load_land(), {})],
        "places": find_place_features(tile, map_directory),
    }
    if map_directory:
        bounds = tile.get_bounds(MARGIN_FRACTION)
        for layer_name in IMPORTED_LAYERS:
            layers[layer_name] = read_features(map_directory, layer_name, bounds, tile.zoom)
    else:
        layers["sea"] = [Feature(load_sea(), {})]
    content = mapbox_vector_tile.encode(
        [
            {"name": layer_name, "features": _pause_periodically(_fit_features(features, tile))}
            for layer_name, features in layers.items()
        ]
    )
    return gzip.compress(content, mtime=0)


def _fit_features(features: Iterable[Feature], tile: Tile) -> Iterator[dict[str, Any]]:
    """Yield `features` clipped to `tile`, in tile units."""
    origin = tile.get_bounds()[:2]
    scale = TILE_EXTENT / tile.size
    remaining_features = iter(features)
    while batch := list(islice(remaining_features, FEATURE_BATCH_SIZE)):
        geometries = [feature.geometry for feature in batch]
        geometries = shapely.clip_by_rect(geometries, *tile.get_bounds(MARGIN_FRACTION))
        geometries = shapely.transform(geometries, lambda points: (points - origin) * scale)
        geometries = shapely.simplify(geometries, TILE_TOLERANCE, preserve_topology=False)
        for feature, geometry in zip(batch, geometries, strict=True):
            yield {"geometry": geometry, "properties": feature.properties}


def _pause_periodically(features: Iterable[dict[str, Any]]) -> Iterator[dict[str, Any]]:
    resume_time = time.monotonic()
    for feature in features:
        yield feature
        if time.monotonic() - resume_time > PAUSE_INTERVAL_SECONDS:
            yield_to_event_loop()
            resume_time = time.monotonic()
