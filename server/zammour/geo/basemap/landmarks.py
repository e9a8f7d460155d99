"""Reads the landmarks that people give directions by, which the basemap marks with icons."""

from collections.abc import Iterator
from pathlib import Path

import osmium
import shapely

from zammour.geo.basemap.feature_store import Feature
from zammour.geo.basemap.tiles import MAX_ZOOM
from zammour.geo.osm_tags import Tags, read_tag_items
from zammour.geo.places.osm_places import read_names, read_polyline
from zammour.geo.projection import project_lat_lng

AMENITIES = ("pharmacy", "school", "fuel", "hospital", "place_of_worship")
KINDS_BY_RELIGION = {"muslim": "mosque", "christian": "church"}


def read_landmarks(extract_path: Path) -> Iterator[Feature]:
    """Yield a point for each node or way. The names of an unnamed landmark are empty."""
    processor = (
        osmium.FileProcessor(extract_path, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(osmium.filter.TagFilter(*(("amenity", amenity) for amenity in AMENITIES)))
    )
    for osm_object in processor:
        tags = dict(read_tag_items(osm_object))
        kind, polyline = _get_kind(tags), read_polyline(osm_object)
        if kind and polyline:
            name_en, name_ar, _ = read_names(tags)
            yield Feature(
                shapely.MultiPoint(project_lat_lng(polyline)).envelope.centroid,
                {"kind": kind, "name_en": name_en or name_ar, "name_ar": name_ar or name_en},
                MAX_ZOOM,
            )


def _get_kind(tags: Tags) -> str | None:
    if tags["amenity"] == "place_of_worship":
        return KINDS_BY_RELIGION.get(tags.get("religion", ""))
    return tags["amenity"]
