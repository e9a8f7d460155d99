"""Web Mercator. A "point" is a projected (x, y), in metres at the equator's scale."""

from math import cos, radians

import numpy as np
from numpy.typing import ArrayLike

from zammour.core.coordinates import EARTH_RADIUS_METERS, Coordinate

WORLD_SIZE = 2 * np.pi * EARTH_RADIUS_METERS
METERS_PER_DEGREE = WORLD_SIZE / 360
COORDINATE_DECIMALS = 6
LEBANON_GROUND_SCALE = cos(radians(33.9))


def project_lng_lat(positions: ArrayLike) -> np.ndarray:
    """Convert rows of (lng, lat) to rows of (x, y)."""
    angles = np.radians(positions)
    angles[:, 1] = np.arcsinh(np.tan(angles[:, 1]))
    return angles * EARTH_RADIUS_METERS


def project_lat_lng(coordinates: ArrayLike) -> np.ndarray:
    """Convert rows of (lat, lng) to rows of (x, y)."""
    return project_lng_lat(np.fliplr(coordinates))


def unproject_points(points: np.ndarray) -> list[Coordinate]:
    angles = points / EARTH_RADIUS_METERS
    angles[:, 1] = np.arctan(np.sinh(angles[:, 1]))
    positions = np.degrees(angles).round(COORDINATE_DECIMALS)
    return [Coordinate(lat, lng) for lng, lat in positions.tolist()]


def project_to_meters(coordinates: ArrayLike) -> np.ndarray:
    """Convert (lat, lng) pairs to a plane whose distances are within 1% throughout Lebanon."""
    return project_lat_lng(np.reshape(coordinates, (-1, 2))) * LEBANON_GROUND_SCALE


def project_to_local_meters(coordinates: ArrayLike, origin: Coordinate) -> np.ndarray:
    """Convert (lat, lng), or rows of it, to metres on the ground north and east of `origin`."""
    scale = (METERS_PER_DEGREE, METERS_PER_DEGREE * cos(radians(origin.lat)))
    return np.subtract(coordinates, origin) * scale


def calculate_ground_scale(y: np.ndarray) -> np.ndarray:
    """Return the metres on the ground that one projected unit covers at `y`."""
    return 1 / np.cosh(y / EARTH_RADIUS_METERS)
