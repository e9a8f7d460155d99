"""The land and the sea as the basemap draws them, in projected units."""

from functools import cache

import numpy as np
import shapely

from zammour.geo.bundled_data import load_bundled_area
from zammour.geo.projection import project_lng_lat

SMOOTHING_RADIUS = 90
# The land that is drawn on each side of a coastal road.
SHORE_WIDTH = 40


@cache
def load_land() -> shapely.Geometry:
    """Return the service area, which reaches under the sea and so leaves no gap at the coast."""
    return shapely.transform(load_bundled_area("lebanon_coverage.geojson"), project_lng_lat)


@cache
def load_sea() -> shapely.Geometry:
    sea = shapely.transform(load_bundled_area("mediterranean_sea.geojson"), project_lng_lat)
    # Shrinking first fills narrow inlets, and growing twice as far then removes thin spikes.
    return sea.buffer(-SMOOTHING_RADIUS).buffer(2 * SMOOTHING_RADIUS).buffer(-SMOOTHING_RADIUS)


def fit_sea_to_roads(road_lines: np.ndarray) -> shapely.Geometry:
    """Move the coarse bundled coastline outwards where it would put a road in the water."""
    shore = load_sea().buffer(SHORE_WIDTH)
    shapely.prepare(shore)
    coastal_lines = road_lines[shore.intersects(road_lines)]
    coastal_land = shapely.union_all(shapely.buffer(coastal_lines, SHORE_WIDTH))
    sea = load_sea().difference(coastal_land).buffer(-SMOOTHING_RADIUS).buffer(SMOOTHING_RADIUS)
    # The smaller parts are enclosed by roads, so they are land too.
    return max(shapely.get_parts(sea), key=shapely.area)
