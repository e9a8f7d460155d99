"""Ranks places by how well they match a query, their importance and their distance."""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np

from zammour.core.coordinates import Coordinate
from zammour.geo.places.areas import estimate_radius_meters
from zammour.geo.places.gazetteer import Gazetteer
from zammour.geo.places.name_matching import NameMatches, match_names
from zammour.geo.places.normalization import split_name
from zammour.geo.places.place import Place
from zammour.geo.places.projection import project_to_meters


class RankWeights(NamedTuple):
    importance: float
    proximity: float


DEFAULT_WEIGHTS = RankWeights(importance=0.25, proximity=0.08)
# Hundreds of names match a short prefix about equally well.
SHORT_PREFIX_WEIGHTS = RankWeights(importance=0.35, proximity=0.16)
HALF_PROXIMITY_METERS = 5_000
DISPLAYED_PREFIX_BONUS = 0.12
MAX_BONUS_CANDIDATE_COUNT = 50
MAX_RANKED_NAME_COUNT = 100

MIN_AREA_SCORE = 0.75
MAX_AREA_COUNT = 3
AREA_RADIUS_FACTOR = 1.5
AREA_QUERY_FACTOR = 0.95
CATEGORY_SCORE = 0.9

ALL = slice(None)

# Place indices, and the score of each.
ScoredPlaces = tuple[np.ndarray, np.ndarray]


def rank_places(gazetteer: Gazetteer, query: str, origin: Coordinate | None) -> list[int]:
    """Return the indices of the places that match `query`, best first."""
    matches = match_names(gazetteer.term_index, query)
    if matches is None:
        return []
    place_indices, scores = _score_places(gazetteer, matches, origin)
    best_first = np.argsort(-scores)[:MAX_RANKED_NAME_COUNT]
    return list(dict.fromkeys(place_indices[best_first].tolist()))


def _score_places(
    gazetteer: Gazetteer, matches: NameMatches, origin: Coordinate | None
) -> ScoredPlaces:
    """Add importance and proximity to each match. A place appears once for each of its matches."""
    variants = [_score_names(gazetteer, matches, ALL), *_score_area_variants(gazetteer, matches)]
    place_indices, scores = map(np.concatenate, zip(*variants, strict=True))
    weights = SHORT_PREFIX_WEIGHTS if matches.short_prefix else DEFAULT_WEIGHTS
    scores += weights.importance * gazetteer.importances[place_indices]
    if origin:
        distances = gazetteer.measure_distances(place_indices, project_to_meters([origin])[0])
        scores += weights.proximity / (1 + distances / HALF_PROXIMITY_METERS)
    if matches.short_prefix:
        for index in np.argsort(-scores)[:MAX_BONUS_CANDIDATE_COUNT]:
            if _has_displayed_prefix(gazetteer.places[place_indices[index]], matches.short_prefix):
                scores[index] += DISPLAYED_PREFIX_BONUS
    return place_indices, scores


def _has_displayed_prefix(place: Place, prefix: str) -> bool:
    """Return whether `prefix` starts the displayed name, rather than an alias or a later word."""
    return "".join(split_name(place.get_name_in_script_of(prefix))).startswith(prefix)


def _score_names(
    gazetteer: Gazetteer, matches: NameMatches, rows: slice, columns: np.ndarray | slice = ALL
) -> ScoredPlaces:
    scores = matches.calculate_scores(rows, columns)
    return gazetteer.name_places[matches.name_indices[columns][scores > 0]], scores[scores > 0]


def _score_area_variants(gazetteer: Gazetteer, matches: NameMatches) -> Iterator[ScoredPlaces]:
    """Read the query as a name and an area, in either order, as in "Nini Hospital Tripoli"."""
    is_settlement = gazetteer.is_settlement[gazetteer.name_places[matches.name_indices]]
    [settlement_columns] = is_settlement.nonzero()
    if len(settlement_columns) == 0:
        return
    for name_rows, area_rows in _list_splits(len(matches.words)):
        areas = _score_names(gazetteer, matches, area_rows, settlement_columns)
        if not (best_areas := _select_best_areas(gazetteer, *areas)):
            continue
        place_indices, scores = _score_names_or_category(gazetteer, matches, name_rows)
        for area_index, area_score in best_areas:
            is_inside = _is_inside_area(gazetteer, place_indices, area_index)
            combined_scores = AREA_QUERY_FACTOR * np.sqrt(scores[is_inside] * area_score)
            yield place_indices[is_inside], combined_scores


def _list_splits(word_count: int) -> Iterator[tuple[slice, slice]]:
    for position in range(1, word_count):
        head, tail = slice(0, position), slice(position, word_count)
        yield head, tail
        yield tail, head


def _select_best_areas(
    gazetteer: Gazetteer, place_indices: np.ndarray, scores: np.ndarray
) -> list[tuple[int, float]]:
    is_close_match = scores >= MIN_AREA_SCORE
    place_indices, scores = place_indices[is_close_match], scores[is_close_match]
    ranks = scores + DEFAULT_WEIGHTS.importance * gazetteer.importances[place_indices]
    scores_by_area: dict[int, float] = {}
    for position in np.argsort(-ranks, kind="stable"):
        scores_by_area.setdefault(place_indices[position], scores[position])
    return list(scores_by_area.items())[:MAX_AREA_COUNT]


def _score_names_or_category(
    gazetteer: Gazetteer, matches: NameMatches, rows: slice
) -> ScoredPlaces:
    """Like _score_names, but one generic word, as in "pharmacy Hamra", means all of its kind."""
    if matches.is_generic_word[rows] != [True]:
        return _score_names(gazetteer, matches, rows)
    place_indices = gazetteer.name_places[matches.names_by_word[rows.start]]
    return place_indices, np.full(len(place_indices), CATEGORY_SCORE)


def _is_inside_area(gazetteer: Gazetteer, place_indices: np.ndarray, area_index: int) -> np.ndarray:
    area_importance = gazetteer.importances[area_index]
    distances = gazetteer.measure_distances(place_indices, gazetteer.positions[area_index])
    is_close = distances <= AREA_RADIUS_FACTOR * estimate_radius_meters(area_importance)
    # A settlement can only be inside a more important one: Hamra in Beirut, not the reverse.
    is_smaller = gazetteer.importances[place_indices] < area_importance
    return is_close & (is_smaller | ~gazetteer.is_settlement[place_indices])
