"""Renders Mapbox vector tiles and caches them in the directory of their map version."""

import gzip
from collections.abc import Iterable, Iterator
from itertools import islice
from pathlib import Path
from typing import Any, NamedTuple
from uuid import uuid4

import gevent
import mapbox_vector_tile
import shapely

from zammour.geo.basemap.coast import load_land, load_sea
from zammour.geo.basemap.feature_store import MAX_ZOOM, Bounds, Feature, read_features
from zammour.geo.basemap.place_features import find_place_features
from zammour.geo.map_storage import get_map_directory
from zammour.geo.projection import WORLD_SIZE, project_positions

# Lebanon and its surroundings, as far as the bundled sea reaches. No tile outside it is served,
# which also bounds the cache.
SERVED_AREA = shapely.transform(shapely.box(34.0, 32.5, 37.5, 35.2), project_positions)

# In tile units. The buffer lets lines and labels cross a tile's edge without a seam.
TILE_EXTENT = 4096
TILE_BUFFER = 64
TILE_TOLERANCE = 2

IMPORTED_LAYERS = ("sea", "areas", "roads", "road_labels")
FEATURE_BATCH_SIZE = 50
# Above zero, because sleep(0) may resume without polling the sockets.
BATCH_PAUSE_SECONDS = 0.0001


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    @property
    def size(self) -> float:
        return WORLD_SIZE / 2**self.zoom

    def get_bounds(self, buffer: int = 0) -> Bounds:
        margin = self.size * buffer / TILE_EXTENT
        west = self.x * self.size - WORLD_SIZE / 2
        north = WORLD_SIZE / 2 - self.y * self.size
        return west - margin, north - self.size - margin, west + self.size + margin, north + margin


def is_tile_served(tile: Tile) -> bool:
    return (
        tile.zoom <= MAX_ZOOM
        and max(tile.x, tile.y) < 2**tile.zoom
        and SERVED_AREA.intersects(shapely.box(*tile.get_bounds()))
    )


def get_compressed_tile(tile: Tile) -> bytes:
    map_directory = get_map_directory()
    if map_directory is None:
        return _render_tile(tile, None)
    path = map_directory / "tiles" / f"{tile.zoom}-{tile.x}-{tile.y}.mvt.gz"
    if not path.exists():
        path.parent.mkdir(exist_ok=True)
        # The rename keeps a concurrent request from reading a partly written file.
        temporary_path = path.with_name(uuid4().hex)
        temporary_path.write_bytes(_render_tile(tile, map_directory))
        temporary_path.replace(path)
    return path.read_bytes()


def _render_tile(tile: Tile, map_directory: Path | None) -> bytes:
    layers: dict[str, Iterable[Feature]] = {
        "land": [Feature(load_land(), {})],
        "sea": [Feature(load_sea(), {})],
        "places": find_place_features(tile.get_bounds(), tile.zoom),
    }
    if map_directory:
        bounds = tile.get_bounds(TILE_BUFFER)
        for layer_name in IMPORTED_LAYERS:
            layers[layer_name] = read_features(map_directory, layer_name, bounds, tile.zoom)
    content = mapbox_vector_tile.encode(
        [
            {"name": layer_name, "features": _fit_features(features, tile)}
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
        geometries = shapely.clip_by_rect(geometries, *tile.get_bounds(TILE_BUFFER))
        geometries = shapely.transform(geometries, lambda points: (points - origin) * scale)
        geometries = shapely.simplify(geometries, TILE_TOLERANCE, preserve_topology=False)
        for feature, geometry in zip(batch, geometries, strict=True):
            yield {"geometry": geometry, "properties": feature.properties}
        # A dense tile takes long to encode, so sockets and other requests run between batches.
        gevent.sleep(BATCH_PAUSE_SECONDS)
