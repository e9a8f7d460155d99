"""Describes a coordinate by its nearest landmark or street, and its area."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.locales import LocalizedText
from zammour.geo.places.areas import estimate_radius_meters, format_near
from zammour.geo.places.gazetteer import Gazetteer
from zammour.geo.places.indexing import get_gazetteer
from zammour.geo.places.place import Place
from zammour.geo.places.projection import project_to_meters

AT_LANDMARK_METERS = 25
ON_STREET_METERS = 50
NEAR_MAIN_LANDMARK_METERS = 100
NEAR_LANDMARK_METERS = 300
MAIN_LANDMARK_IMPORTANCE = 0.4


@dataclass(frozen=True)
class Address:
    name: LocalizedText
    area: LocalizedText
    lat: float
    lng: float


def describe_location(coordinate: Coordinate) -> Address:
    _, address = reverse_geocode(get_gazetteer(), coordinate)
    return address


def describe_area(coordinate: Coordinate) -> LocalizedText:
    """Return the town or neighbourhood of `coordinate`, without a street or a landmark."""
    return describe_areas([coordinate])[0]


def describe_areas(coordinates: list[Coordinate]) -> list[LocalizedText]:
    if not coordinates:
        return []
    gazetteer = get_gazetteer()
    settlement_indices = gazetteer.area_locator.find_settlements(project_to_meters(coordinates))
    return [gazetteer.describe_settlement(index) for index in settlement_indices]


def find_main_towns(coordinates: Sequence[Coordinate]) -> list[Place]:
    """Return the nearest city or district capital of each coordinate."""
    if not coordinates:
        return []
    gazetteer = get_gazetteer()
    town_indices = gazetteer.area_locator.find_main_towns(project_to_meters(coordinates))
    return [gazetteer.places[index] for index in town_indices]


def reverse_geocode(gazetteer: Gazetteer, coordinate: Coordinate) -> tuple[Place, Address]:
    """Return the place that `coordinate` is described by, and the description."""
    positions = project_to_meters([coordinate])
    settlement_index = gazetteer.area_locator.find_settlements(positions)[0]
    place = _find_reference_place(gazetteer, positions[0])
    if place:
        area = gazetteer.describe_settlement(settlement_index)
        radius_meters = AT_LANDMARK_METERS if place.is_point_of_interest else np.inf
    else:
        place = gazetteer.places[settlement_index]
        area = gazetteer.describe_area(settlement_index)
        radius_meters = float(estimate_radius_meters(gazetteer.importances[settlement_index]))
    is_at_place = calculate_distance_meters(coordinate, place.coordinate) <= radius_meters
    return place, Address(place.name if is_at_place else format_near(place.name), area, *coordinate)


def _find_reference_place(gazetteer: Gazetteer, position: np.ndarray) -> Place | None:
    return (
        _find_landmark(gazetteer, position, AT_LANDMARK_METERS)
        or _find_landmark(gazetteer, position, NEAR_MAIN_LANDMARK_METERS, MAIN_LANDMARK_IMPORTANCE)
        or _find_street(gazetteer, position)
        or _find_landmark(gazetteer, position, NEAR_LANDMARK_METERS)
    )


def _find_landmark(
    gazetteer: Gazetteer, position: np.ndarray, radius_meters: int, min_importance: float = 0
) -> Place | None:
    place_indices = np.array(gazetteer.place_tree.query_ball_point(position, radius_meters), int)
    nearest_first = np.argsort(gazetteer.measure_distances(place_indices, position))
    for place_index in place_indices[nearest_first]:
        place = gazetteer.places[place_index]
        if place.is_point_of_interest and place.importance >= min_importance:
            return place
    return None


def _find_street(gazetteer: Gazetteer, position: np.ndarray) -> Place | None:
    way_indices = gazetteer.way_tree.query_nearest(shapely.Point(position), ON_STREET_METERS)
    return gazetteer.places[gazetteer.way_places[way_indices[0]]] if len(way_indices) else None
