from collections.abc import Sequence
from math import cos, radians

import numpy as np

from zammour.core.coordinates import EARTH_RADIUS_METERS

REFERENCE_LAT = 33.9
METERS_PER_DEGREE = radians(EARTH_RADIUS_METERS) * np.array([1, cos(radians(REFERENCE_LAT))])


def project_to_meters(coordinates: Sequence[tuple[float, float]]) -> np.ndarray:
    """Convert (lat, lng) pairs to a plane whose distances are within 1% throughout Lebanon."""
    return np.array(coordinates).reshape(-1, 2) * METERS_PER_DEGREE
