"""An invented town on Beirut's real coastline, for development and tests."""

from collections.abc import Iterator
from itertools import cycle, groupby
from pathlib import Path
from random import Random
from typing import NamedTuple

import shapely

from dev.demo_names import (
    FAMILY_NAMES,
    MOSQUE_NAMES,
    NOUNS,
    SAINT_NAMES,
    Name,
    build_name_tags,
)
from dev.demo_streets import build_streets, find_enclosed_areas
from dev.osm_writer import Way, write_extract
from zammour.core.coordinates import Coordinate
from zammour.geo.bundled_data import load_bundled_area
from zammour.geo.projection import project_lng_lat, unproject_points

# With this seed, Hamra to Beirut Arab University is the 4.2 km trip of acceptance check 2.
RANDOM_SEED = 10

CITY_BOX = shapely.box(35.45, 33.861, 35.565, 33.92)
# Lengths are in projected units, of about 0.83 m.
COAST_SETBACK = 45
CORNER_RADIUS, BAY_RADIUS = 600, 150
STREET_SETBACK = 14
MIN_PLOT_AREA = 7000
PARK_COUNT, LANDMARK_COUNT = 54, 280


class LandmarkKind(NamedTuple):
    tags: dict[str, str]
    name_template: Name
    names: list[Name]


WORSHIP_TAGS = {"amenity": "place_of_worship"}
PHARMACY = LandmarkKind({"amenity": "pharmacy"}, ("{} Pharmacy", "صيدلية {}"), NOUNS)
SCHOOL = LandmarkKind({"amenity": "school"}, ("{} School", "مدرسة {}"), NOUNS)
FUEL = LandmarkKind({"amenity": "fuel"}, ("{} Station", "محطة {}"), FAMILY_NAMES)
HOSPITAL = LandmarkKind({"amenity": "hospital"}, ("{} Hospital", "مستشفى {}"), FAMILY_NAMES)
MOSQUE = LandmarkKind(WORSHIP_TAGS | {"religion": "muslim"}, ("{} Mosque", "جامع {}"), MOSQUE_NAMES)
CHURCH = LandmarkKind(
    WORSHIP_TAGS | {"religion": "christian"}, ("{} Church", "كنيسة {}"), SAINT_NAMES
)
LANDMARK_PATTERN = [*[PHARMACY, SCHOOL, MOSQUE, PHARMACY, FUEL, CHURCH] * 3, HOSPITAL]


def write_demo_map(path: Path) -> None:
    random = Random(RANDOM_SEED)
    streets = build_streets(_build_city_outline(), random)
    plots = shapely.buffer(find_enclosed_areas(streets), -STREET_SETBACK, join_style="mitre")
    large_plots = [plot for plot in shapely.get_parts(plots) if plot.area > MIN_PLOT_AREA]
    chosen_plots = random.sample(large_plots, PARK_COUNT + LANDMARK_COUNT)
    roads = [Way(_list_coordinates(line), tags) for line, tags in streets]
    write_extract(
        path,
        [*roads, *_build_parks(chosen_plots[:PARK_COUNT])],
        node_tags=dict(_build_landmarks(chosen_plots[PARK_COUNT:], random)),
    )


def _build_city_outline() -> shapely.Polygon:
    land = load_bundled_area("lebanon_land.geojson").intersection(CITY_BOX)
    land = shapely.transform(land, project_lng_lat)
    # Shrinking and growing again removes piers and rounds the corners.
    city = land.buffer(-CORNER_RADIUS - COAST_SETBACK).buffer(CORNER_RADIUS + BAY_RADIUS)
    return city.buffer(-BAY_RADIUS).simplify(1)


def _list_coordinates(geometry: shapely.Geometry) -> list[Coordinate]:
    """Return the vertices of `geometry`, merging neighbours that round to one coordinate."""
    coordinates = unproject_points(shapely.get_coordinates(geometry))
    return [coordinate for coordinate, _ in groupby(coordinates)]


def _build_parks(plots: list[shapely.Polygon]) -> Iterator[Way]:
    for plot, name in zip(plots, cycle(NOUNS)):
        name_tags = build_name_tags(("{} Garden", "حديقة {}"), name)
        yield Way(_list_coordinates(plot.exterior), {"leisure": "park", **name_tags})


def _build_landmarks(
    plots: list[shapely.Polygon], random: Random
) -> Iterator[tuple[Coordinate, dict[str, str]]]:
    for plot, kind in zip(plots, cycle(LANDMARK_PATTERN)):
        [coordinate] = _list_coordinates(
            plot.exterior.interpolate(random.random(), normalized=True)
        )
        yield coordinate, kind.tags | build_name_tags(kind.name_template, random.choice(kind.names))
