"""Estimates the neighbourhood or town of a position from the settlements' centre points."""

import numpy as np
from scipy.spatial import KDTree

from zammour.core.locales import LocalizedText
from zammour.geo.places.place import Place, PlaceKind

COUNTRY_NAME: LocalizedText = {"en": "Lebanon", "ar": "لبنان"}
RADIUS_METERS_BY_IMPORTANCE = {0.45: 1_000, 0.7: 1_500, 0.9: 2_500, 1: 4_000}
CANDIDATE_TOWN_COUNT = 8
NEIGHBOURHOOD_RADIUS_METERS = 1_000
MAIN_TOWN_IMPORTANCE = 0.8


def estimate_radius_meters(importances: np.ndarray) -> np.ndarray:
    """Return how far settlements of these importances extend from their centres."""
    return np.interp(
        importances, list(RADIUS_METERS_BY_IMPORTANCE), list(RADIUS_METERS_BY_IMPORTANCE.values())
    )


def format_near(name: LocalizedText) -> LocalizedText:
    return {"en": f"Near {name['en']}", "ar": f"قرب {name['ar']}"}


class AreaLocator:
    def __init__(self, places: list[Place], positions: np.ndarray) -> None:
        self._places = places
        self._positions = positions
        self._towns = self._find_indices(PlaceKind.TOWN)
        self._neighbourhoods = self._find_indices(PlaceKind.NEIGHBOURHOOD)
        town_importances = np.array([places[index].importance for index in self._towns])
        self._town_radii = estimate_radius_meters(town_importances)
        self._main_towns = self._towns[town_importances >= MAIN_TOWN_IMPORTANCE]
        self._town_tree = KDTree(positions[self._towns])
        self._neighbourhood_tree = KDTree(positions[self._neighbourhoods])

    def find_settlements(self, positions: np.ndarray) -> np.ndarray:
        """Return the place index of each position's neighbourhood, or else of its town."""
        distances, nearest = self._neighbourhood_tree.query(positions)
        neighbourhoods = self._neighbourhoods[nearest]
        towns = self._find_towns(positions)
        is_same_town = self._find_towns(self._positions[neighbourhoods]) == towns
        is_inside = is_same_town & (distances <= NEIGHBOURHOOD_RADIUS_METERS)
        return np.where(is_inside, neighbourhoods, towns)

    def find_parents(self) -> np.ndarray:
        """Return the index of each place's settlement. A town's is the nearest main town."""
        parents = self.find_settlements(self._positions)
        parents[self._neighbourhoods] = self._find_towns(self._positions[self._neighbourhoods])
        _, nearest = KDTree(self._positions[self._main_towns]).query(self._positions[self._towns])
        parents[self._towns] = self._main_towns[nearest]
        return parents

    def _find_towns(self, positions: np.ndarray) -> np.ndarray:
        """Measure in radii, so that a city's edge is not assigned to the village beside it."""
        distances, candidates = self._town_tree.query(positions, CANDIDATE_TOWN_COUNT)
        best_columns = (distances / self._town_radii[candidates]).argmin(axis=1)
        return self._towns[candidates[np.arange(len(positions)), best_columns]]

    def _find_indices(self, kind: PlaceKind) -> np.ndarray:
        return np.flatnonzero([place.kind == kind for place in self._places])
