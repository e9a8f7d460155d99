"""Reads settlements, streets and points of interest from an OpenStreetMap extract."""

import re
from collections.abc import Iterator
from itertools import filterfalse
from pathlib import Path
from statistics import fmean
from typing import Any, NamedTuple

import osmium

from zammour.core.coordinates import Coordinate
from zammour.core.text import normalize_digits
from zammour.geo.osm_tags import Tags, read_tag_items
from zammour.geo.places.categories import CATEGORIES, read_categories
from zammour.geo.places.normalization import is_arabic
from zammour.geo.places.place import Place, PlaceKind

Polyline = list[tuple[float, float]]

# In order of preference for the displayed name.
NAME_TAGS = ("name:en", "name:ar", "name", "name:fr", "int_name")
ALIAS_TAG = re.compile("(alt|short|official|old|loc)_name(:(en|ar|fr))?")
# Many streets have a name in one language, and only their municipal number in the other.
NUMBERED_STREET = re.compile(r"(?:street|rue|شارع)(?: رقم)? ?([\d-]+)", re.IGNORECASE)
MAX_NAME_LENGTH = 90
MAX_BRAND_LENGTH = 60

# The kind and importance of the first key that an object has. "*" stands for any other value.
CLASSIFICATIONS: dict[str, dict[str, tuple[PlaceKind, float]]] = {
    "place": {
        "city": (PlaceKind.TOWN, 0.9),
        "town": (PlaceKind.TOWN, 0.65),
        "village": (PlaceKind.TOWN, 0.45),
        "hamlet": (PlaceKind.TOWN, 0.35),
        "suburb": (PlaceKind.NEIGHBOURHOOD, 0.55),
        "quarter": (PlaceKind.NEIGHBOURHOOD, 0.45),
        "neighbourhood": (PlaceKind.NEIGHBOURHOOD, 0.45),
        "locality": (PlaceKind.NEIGHBOURHOOD, 0.25),
        "square": (PlaceKind.LANDMARK, 0.4),
    },
    "aeroway": {"aerodrome": (PlaceKind.AIRPORT, 0.5), "terminal": (PlaceKind.AIRPORT, 0.5)},
    "amenity": {
        "hospital": (PlaceKind.HEALTH, 0.45),
        **dict.fromkeys(["clinic", "doctors", "dentist", "pharmacy"], (PlaceKind.HEALTH, 0.2)),
        "university": (PlaceKind.EDUCATION, 0.45),
        **dict.fromkeys(["college", "school", "kindergarten"], (PlaceKind.EDUCATION, 0.25)),
        **dict.fromkeys(["restaurant", "cafe", "fast_food", "bar", "pub"], (PlaceKind.FOOD, 0.2)),
        "place_of_worship": (PlaceKind.WORSHIP, 0.3),
        "bus_station": (PlaceKind.LANDMARK, 0.4),
        "*": (PlaceKind.LANDMARK, 0.2),
    },
    "shop": {"mall": (PlaceKind.SHOP, 0.45), "*": (PlaceKind.SHOP, 0.2)},
    "tourism": {
        **dict.fromkeys(["hotel", "hostel", "guest_house"], (PlaceKind.HOTEL, 0.3)),
        **dict.fromkeys(["museum", "attraction"], (PlaceKind.LANDMARK, 0.4)),
        "*": (PlaceKind.LANDMARK, 0.2),
    },
    "healthcare": {"*": (PlaceKind.HEALTH, 0.2)},
    "highway": {
        **dict.fromkeys(["motorway", "trunk", "primary", "secondary"], (PlaceKind.STREET, 0.35)),
        "*": (PlaceKind.STREET, 0.25),
    },
    "historic": {"*": (PlaceKind.LANDMARK, 0.3)},
    "leisure": {"*": (PlaceKind.LANDMARK, 0.25)},
    "office": {"*": (PlaceKind.LANDMARK, 0.2)},
    "building": {"*": (PlaceKind.LANDMARK, 0.15)},
}


class Names(NamedTuple):
    """A name is empty where the object has none in that script."""

    name_en: str
    name_ar: str
    aliases: tuple[str, ...]


def read_osm_places(extract_path: Path) -> Iterator[tuple[Place, Polyline]]:
    """Yield the places among the nodes, ways and multipolygons. Only a street has a polyline."""
    processor = (
        osmium.FileProcessor(extract_path)
        .with_areas(osmium.filter.TagFilter(("type", "multipolygon")))
        .with_filter(osmium.filter.KeyFilter(*NAME_TAGS, "amenity"))
    )
    for osm_object in filterfalse(_is_duplicate_object, processor):
        tags = dict(read_tag_items(osm_object))
        classification = _classify_tags(tags)
        categories = read_categories(tags)
        name_en, name_ar, aliases = read_names(tags)
        if not (name_en or name_ar):
            name_en, name_ar = _build_default_names(tags, categories)
        polyline = read_polyline(osm_object)
        if classification and (name_en or name_ar) and polyline:
            kind, importance = classification
            is_street = kind == PlaceKind.STREET and len(polyline) > 1
            lat, lng = polyline[len(polyline) // 2] if is_street else _calculate_centre(polyline)
            place = Place(name_en, name_ar, kind, importance, lat, lng, aliases, categories)
            yield place, polyline if is_street else []


def read_names(tags: Tags) -> Names:
    keys = [*NAME_TAGS, *filter(ALIAS_TAG.fullmatch, tags)]
    values = [value.strip() for key in keys if key in tags for value in tags[key].split(";")]
    names = [name for name in dict.fromkeys(values) if 0 < len(name) <= MAX_NAME_LENGTH]
    proper_names = list(filterfalse(NUMBERED_STREET.fullmatch, names))
    name_en = next(filterfalse(is_arabic, proper_names), "")
    name_ar = next(filter(is_arabic, proper_names), "")
    if names and not proper_names:
        number = normalize_digits(NUMBERED_STREET.sub(r"\1", names[0]))
        name_en, name_ar = f"Street {number}", f"شارع {number}"
    return Names(name_en, name_ar, tuple(name for name in names if name not in (name_en, name_ar)))


def _build_default_names(tags: Tags, categories: tuple[str, ...]) -> tuple[str, str]:
    """Name an unnamed object by its category and its brand, as in "Audi ATM"."""
    brand = tags.get("brand", tags.get("operator", ""))[:MAX_BRAND_LENGTH]
    for category in categories:
        if default_names := CATEGORIES[category].default_names:
            name_en, name_ar = default_names
            return f"{brand} {name_en}".strip(), f"{name_ar} {brand}".strip()
    return "", ""


def _classify_tags(tags: Tags) -> tuple[PlaceKind, float] | None:
    for key, classifications in CLASSIFICATIONS.items():
        if key in tags and (result := classifications.get(tags[key], classifications.get("*"))):
            return result
    return None


def _is_duplicate_object(osm_object: Any) -> bool:
    """osmium yields a multipolygon relation, and a closed way, a second time as an area."""
    return osm_object.is_relation() or (osm_object.is_area() and osm_object.from_way())


def read_polyline(osm_object: Any) -> Polyline:
    """Return the points of a node, a way, or an area's most detailed outer ring."""
    if osm_object.is_area():
        nodes: Any = max(osm_object.outer_rings(), key=len, default=[])
    else:
        nodes = osm_object.nodes if osm_object.is_way() else [osm_object]
    locations = [node.location for node in nodes]
    # A way that crosses the edge of the extract refers to nodes that the file lacks.
    return [(location.lat, location.lon) for location in locations if location.valid()]


def _calculate_centre(polyline: Polyline) -> Coordinate:
    lats, lngs = zip(*set(polyline), strict=True)
    return Coordinate(round(fmean(lats), 7), round(fmean(lngs), 7))
