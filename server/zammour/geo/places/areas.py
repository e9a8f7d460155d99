"""Estimates the neighbourhood or town of a position from the settlements' centre points."""

import numpy as np
from scipy.spatial import KDTree

from zammour.core.locales import LocalizedText
from zammour.geo.places.place import Place, PlaceKind
from zammour.geo.projection import project_to_meters

COUNTRY_NAME: LocalizedText = {"en": "Lebanon", "ar": "لبنان"}
RADIUS_METERS_BY_IMPORTANCE = {0.45: 1_000, 0.7: 1_500, 0.9: 2_500, 1: 4_000}
CANDIDATE_COUNT = 8
NEIGHBOURHOOD_RADIUS_METERS = 1_000
VILLAGE_IMPORTANCE = 0.6
MAIN_TOWN_IMPORTANCE = 0.8
CITY_IMPORTANCE = 0.9


def estimate_radius_meters(importances: np.ndarray) -> np.ndarray:
    """Return how far settlements of these importances extend from their centres."""
    return np.interp(
        importances, list(RADIUS_METERS_BY_IMPORTANCE), list(RADIUS_METERS_BY_IMPORTANCE.values())
    )


def format_near(name: LocalizedText) -> LocalizedText:
    return {"en": f"Near {name['en']}", "ar": f"قرب {name['ar']}"}


def reclassify_city_districts(places: list[Place]) -> list[Place]:
    """Turn villages inside a city into neighbourhoods, so that their addresses name the city."""
    cities = [
        place
        for place in places
        if place.kind == PlaceKind.TOWN and place.importance >= CITY_IMPORTANCE
    ]
    tree = KDTree(project_to_meters([place.coordinate for place in places]))
    indices_by_city = tree.query_ball_point(
        project_to_meters([city.coordinate for city in cities]),
        estimate_radius_meters(np.array([city.importance for city in cities])),
    )
    urban_indices = set().union(*indices_by_city)
    return [
        place._replace(kind=PlaceKind.NEIGHBOURHOOD)
        if index in urban_indices and place.is_settlement and place.importance <= VILLAGE_IMPORTANCE
        else place
        for index, place in enumerate(places)
    ]


class WeightedTree:
    """Finds the nearest of `place_indices`, with each distance divided by the place's weight."""

    def __init__(
        self, place_indices: np.ndarray, positions: np.ndarray, weights: np.ndarray
    ) -> None:
        self._place_indices = place_indices
        self._tree = KDTree(positions[place_indices])
        self._weights = weights[place_indices]

    def find_nearest(self, positions: np.ndarray) -> np.ndarray:
        distances, candidates = self._tree.query(positions, CANDIDATE_COUNT)
        best_columns = (distances / self._weights[candidates]).argmin(axis=1)
        return self._place_indices[candidates[np.arange(len(positions)), best_columns]]


class AreaLocator:
    """Assigns positions to settlements, each with a radius that grows with its importance."""

    def __init__(self, places: list[Place], positions: np.ndarray) -> None:
        importances = np.array([place.importance for place in places])
        towns = np.flatnonzero([place.kind == PlaceKind.TOWN for place in places])
        main_towns = towns[importances[towns] >= MAIN_TOWN_IMPORTANCE]
        neighbourhoods = np.flatnonzero([place.kind == PlaceKind.NEIGHBOURHOOD for place in places])
        # Skip neighbourhoods that lack `name_en` or `name_ar`: their addresses would mix scripts.
        is_bilingual = [places[index].is_bilingual for index in neighbourhoods]
        self._positions = positions
        self._towns = towns
        self._neighbourhoods = neighbourhoods
        self._town_tree = WeightedTree(towns, positions, estimate_radius_meters(importances))
        self._main_town_tree = WeightedTree(main_towns, positions, importances)
        self._neighbourhood_tree = WeightedTree(
            neighbourhoods[is_bilingual], positions, importances**2
        )

    def find_settlements(self, positions: np.ndarray) -> np.ndarray:
        """Return the place index of each position's neighbourhood, or else of its town."""
        towns = self._town_tree.find_nearest(positions)
        neighbourhoods = self._neighbourhood_tree.find_nearest(positions)
        centres = self._positions[neighbourhoods]
        is_same_town = self._town_tree.find_nearest(centres) == towns
        is_close = np.linalg.norm(centres - positions, axis=1) <= NEIGHBOURHOOD_RADIUS_METERS
        return np.where(is_same_town & is_close, neighbourhoods, towns)

    def find_main_towns(self, positions: np.ndarray) -> np.ndarray:
        return self._main_town_tree.find_nearest(positions)

    def find_parents(self) -> np.ndarray:
        """Return the index of each place's settlement. A town's is the nearest main town."""
        parents = self.find_settlements(self._positions)
        neighbourhoods, towns = self._neighbourhoods, self._towns
        parents[neighbourhoods] = self._town_tree.find_nearest(self._positions[neighbourhoods])
        parents[towns] = self._main_town_tree.find_nearest(self._positions[towns])
        return parents
