from functools import cache
from pathlib import Path

import shapely

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_bundled_area(file_name: str) -> shapely.Geometry:
    """Return the union of the polygons in a GeoJSON file, prepared for repeated queries."""
    area = shapely.union_all(shapely.from_geojson((DATA_DIRECTORY / file_name).read_bytes()))
    shapely.prepare(area)
    return area
