"""The service area: Lebanon's land border, and its coast buffered by 300 m."""

import shapely

from zammour.core.coordinates import Coordinate
from zammour.core.errors import InvalidInputError
from zammour.geo.bundled_data import load_bundled_area


def is_covered(coordinate: Coordinate) -> bool:
    service_area = load_bundled_area("lebanon_coverage.geojson")
    return bool(shapely.contains_xy(service_area, coordinate.lng, coordinate.lat))


def require_coverage(*coordinates: Coordinate) -> None:
    for coordinate in coordinates:
        if not is_covered(coordinate):
            raise InvalidInputError(
                "outside_service_area",
                f"lat={coordinate.lat}, lng={coordinate.lng} is outside the service area",
            )
