"""Ranks places by how well they match a query, their importance and their distance."""

from collections.abc import Iterator

import numpy as np

from zammour.core.coordinates import Coordinate
from zammour.geo.places.areas import estimate_radius_meters
from zammour.geo.places.gazetteer import Gazetteer
from zammour.geo.places.name_matching import NameMatches, match_names
from zammour.geo.places.projection import project_to_meters

IMPORTANCE_WEIGHT = 0.25
PROXIMITY_WEIGHT = 0.08
HALF_PROXIMITY_METERS = 5_000
MAX_RANKED_NAME_COUNT = 100

MIN_AREA_SCORE = 0.75
MAX_AREA_COUNT = 3
AREA_RADIUS_FACTOR = 1.5
AREA_QUERY_FACTOR = 0.95

ALL = slice(None)


def rank_places(gazetteer: Gazetteer, query: str, origin: Coordinate | None) -> list[int]:
    """Return the indices of the places that match `query`, best first."""
    matches = match_names(gazetteer.term_index, query)
    if matches is None:
        return []
    place_indices = gazetteer.name_places[matches.name_indices]
    scores = matches.calculate_scores(ALL, ALL)
    for columns, area_scores in _score_area_readings(gazetteer, matches, place_indices):
        scores[columns] = np.maximum(scores[columns], area_scores)

    place_indices, scores = place_indices[scores > 0], scores[scores > 0]
    scores += IMPORTANCE_WEIGHT * gazetteer.importances[place_indices]
    if origin:
        distances = gazetteer.measure_distances(place_indices, project_to_meters([origin])[0])
        scores += PROXIMITY_WEIGHT / (1 + distances / HALF_PROXIMITY_METERS)
    best_first = np.argsort(-scores)[:MAX_RANKED_NAME_COUNT]
    return list(dict.fromkeys(place_indices[best_first].tolist()))


def _score_area_readings(
    gazetteer: Gazetteer, matches: NameMatches, place_indices: np.ndarray
) -> Iterator[tuple[np.ndarray, np.ndarray]]:
    """Read the query as a name and an area, as in "pharmacy Hamra". Yield columns and scores."""
    is_settlement = gazetteer.is_settlement[place_indices]
    importances = gazetteer.importances[place_indices]
    settlement_columns = np.flatnonzero(is_settlement)
    for name_rows, area_rows in _list_splits(len(matches.word_weights)):
        area_scores = matches.calculate_scores(area_rows, settlement_columns)
        area_ranks = area_scores + IMPORTANCE_WEIGHT * importances[settlement_columns]
        for area in np.argsort(-area_ranks)[:MAX_AREA_COUNT]:
            if area_scores[area] < MIN_AREA_SCORE:
                continue
            area_index = place_indices[settlement_columns[area]]
            area_importance = gazetteer.importances[area_index]
            distances = gazetteer.measure_distances(place_indices, gazetteer.positions[area_index])
            is_close = distances <= AREA_RADIUS_FACTOR * estimate_radius_meters(area_importance)
            # Hamra is in Beirut, but Beirut is not in Hamra.
            columns = np.flatnonzero(is_close & ~(is_settlement & (importances >= area_importance)))
            name_scores = matches.calculate_scores(name_rows, columns)
            yield columns, AREA_QUERY_FACTOR * np.sqrt(name_scores * area_scores[area])


def _list_splits(word_count: int) -> Iterator[tuple[slice, slice]]:
    for position in range(1, word_count):
        head, tail = slice(position), slice(position, None)
        yield head, tail
        yield tail, head
