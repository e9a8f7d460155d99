"""The addresses and the bounds of map tiles."""

from typing import NamedTuple

import shapely

from zammour.geo.projection import WORLD_SIZE, project_lng_lat

Bounds = tuple[float, float, float, float]

# Clients enlarge the tiles of this level for closer views.
MAX_ZOOM = 14
# Lebanon and its surroundings, as far as the bundled sea reaches. No tile outside it is served,
# which also bounds the cache.
SERVED_AREA = shapely.transform(shapely.box(34.0, 32.5, 37.5, 35.2), project_lng_lat)


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    @property
    def size(self) -> float:
        return WORLD_SIZE / 2**self.zoom

    def get_bounds(self, margin_fraction: float = 0) -> Bounds:
        """Return the west, south, east and north edges, in projected units."""
        margin = self.size * margin_fraction
        west = self.x * self.size - WORLD_SIZE / 2
        north = WORLD_SIZE / 2 - self.y * self.size
        return west - margin, north - self.size - margin, west + self.size + margin, north + margin


def is_tile_served(tile: Tile) -> bool:
    return (
        tile.zoom <= MAX_ZOOM
        and max(tile.x, tile.y) < 2**tile.zoom
        and SERVED_AREA.intersects(shapely.box(*tile.get_bounds()))
    )
