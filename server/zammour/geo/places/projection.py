from collections.abc import Sequence
from math import cos, radians

import numpy as np

from zammour.geo.projection import project_lat_lng

LEBANON_GROUND_SCALE = cos(radians(33.9))


def project_to_meters(coordinates: Sequence[tuple[float, float]]) -> np.ndarray:
    """Convert (lat, lng) pairs to a plane whose distances are within 1% throughout Lebanon."""
    return project_lat_lng(np.reshape(coordinates, (-1, 2))) * LEBANON_GROUND_SCALE
