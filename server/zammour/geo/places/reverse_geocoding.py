"""Describes a coordinate in two lines, by its street, a landmark and its area."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.locales import LocalizedText
from zammour.geo.places.areas import estimate_radius_meters, format_near
from zammour.geo.places.gazetteer import Gazetteer
from zammour.geo.places.indexing import get_gazetteer
from zammour.geo.places.place import Place, PlaceKind
from zammour.geo.projection import project_to_meters

AT_LANDMARK_METERS = 25
ON_STREET_METERS = 50
STREET_LANDMARK_METERS = 120
NEAR_LANDMARK_METERS = 300
MAIN_LANDMARK_IMPORTANCE = 0.4
# A driver sees these from the road, unlike a doctor's office.
SIGNPOSTED_CATEGORIES = frozenset(
    ["pharmacy", "school", "fuel", "mosque", "church", "bank", "hotel", "supermarket", "bakery"]
)
# Some readers cannot read a name that exists in one script only.
SINGLE_SCRIPT_FACTOR = 0.7


@dataclass(frozen=True)
class Address:
    """Two lines, such as the `name` "Hamra Street" and the `area` "By City Pharmacy · Hamra"."""

    name: LocalizedText
    area: LocalizedText
    lat: float
    lng: float


def describe_location(coordinate: Coordinate, chosen_name: LocalizedText | None = None) -> Address:
    """Return the address of `coordinate`, with `chosen_name` as its first line if it is given."""
    _, address = reverse_geocode(get_gazetteer(), coordinate, chosen_name)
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


def reverse_geocode(
    gazetteer: Gazetteer, coordinate: Coordinate, chosen_name: LocalizedText | None = None
) -> tuple[Place, Address]:
    """Return the place that `coordinate` is named after, and its address."""
    positions = project_to_meters([coordinate])
    settlement_index = gazetteer.area_locator.find_settlements(positions)[0]
    settlement = gazetteer.places[settlement_index]
    street = _find_street(gazetteer, positions[0])
    landmark = _find_landmark(
        gazetteer, positions[0], STREET_LANDMARK_METERS if street else NEAR_LANDMARK_METERS
    )
    place = street or landmark or settlement
    detail = _select_detail(chosen_name or place.name, street, landmark)
    if (
        landmark
        and landmark.importance >= MAIN_LANDMARK_IMPORTANCE
        and _is_at_place(landmark, coordinate)
    ):
        place, detail = landmark, None
    name = chosen_name or (
        place.name if _is_at_place(place, coordinate) else format_near(place.name)
    )

    parent_index = gazetteer.parents[settlement_index]
    if name in (settlement.name, format_near(settlement.name)):
        area = gazetteer.describe_area(settlement_index)
    elif name == gazetteer.places[parent_index].name:  # A town's centre is in a neighbourhood.
        area = gazetteer.describe_area(parent_index)
    elif detail:
        area = {
            "en": f"{detail['en']} · {settlement.name['en']}",
            "ar": f"{detail['ar']} · {settlement.name['ar']}",
        }
    else:
        area = gazetteer.describe_settlement(settlement_index)
    return place, Address(name, area, *coordinate)


def _select_detail(
    name: LocalizedText, street: Place | None, landmark: Place | None
) -> LocalizedText | None:
    """Return the landmark if `name` is the street, and otherwise the street."""
    if street is None:
        return None
    if name != street.name:
        return street.name
    if landmark is None:
        return None
    return {"en": f"By {landmark.name['en']}", "ar": f"قرب {landmark.name['ar']}"}


def _is_at_place(place: Place, coordinate: Coordinate) -> bool:
    distance_meters = calculate_distance_meters(coordinate, place.coordinate)
    if place.is_settlement:
        return bool(distance_meters <= estimate_radius_meters(np.array(place.importance)))
    return place.kind == PlaceKind.STREET or distance_meters <= AT_LANDMARK_METERS


def _find_landmark(gazetteer: Gazetteer, position: np.ndarray, radius_meters: int) -> Place | None:
    """Return the point of interest that is easiest to find from `position`, in either language."""
    place_indices = np.array(gazetteer.place_tree.query_ball_point(position, radius_meters), int)
    distances = gazetteer.measure_distances(place_indices, position)
    costs = {
        place: (distance + AT_LANDMARK_METERS) / _estimate_prominence(place)
        for index, distance in zip(place_indices, distances, strict=True)
        if (place := gazetteer.places[index]).is_point_of_interest
    }
    return min(costs, key=costs.__getitem__, default=None)


def _estimate_prominence(place: Place) -> float:
    prominence = place.importance
    if SIGNPOSTED_CATEGORIES.intersection(place.categories):
        prominence = max(prominence, MAIN_LANDMARK_IMPORTANCE)
    return prominence if place.is_bilingual else prominence * SINGLE_SCRIPT_FACTOR


def _find_street(gazetteer: Gazetteer, position: np.ndarray) -> Place | None:
    way_indices = gazetteer.way_tree.query_nearest(shapely.Point(position), ON_STREET_METERS)
    return gazetteer.places[gazetteer.way_places[way_indices[0]]] if len(way_indices) else None
