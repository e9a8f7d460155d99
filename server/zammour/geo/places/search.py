"""Ranks places by how well they match a query, their importance and their distance."""

from collections.abc import Iterator
from itertools import combinations, filterfalse
from typing import NamedTuple

import numpy as np

from zammour.core.coordinates import Coordinate
from zammour.geo.places.areas import estimate_radius_meters
from zammour.geo.places.categories import list_named_categories, parse_category
from zammour.geo.places.gazetteer import Gazetteer
from zammour.geo.places.homophones import MAX_HOMOPHONE_METERS, remove_distant_homophones
from zammour.geo.places.name_matching import NameMatches, match_names
from zammour.geo.places.normalization import is_junction_word, split_name, split_words
from zammour.geo.places.place import Place
from zammour.geo.projection import project_to_meters


class RankWeights(NamedTuple):
    importance: float
    proximity: float


DEFAULT_WEIGHTS = RankWeights(importance=0.25, proximity=0.08)
# Hundreds of names match a short prefix equally well, so importance and proximity weigh more.
SHORT_PREFIX_WEIGHTS = RankWeights(importance=0.35, proximity=0.16)
HALF_PROXIMITY_METERS = 5_000
DISPLAYED_PREFIX_BONUS = 0.12
MAX_BONUS_CANDIDATE_COUNT = 50
MAX_RANKED_NAME_COUNT = 100
OMITTED_JUNCTION_PENALTY = 0.11
EXACT_MATCH_SCORE = 0.98

MIN_AREA_SCORE = 0.75
MAX_AREA_COUNT = 3
AREA_RADIUS_FACTOR = 1.5
AREA_QUERY_FACTOR = 0.95
CATEGORY_SCORE = 0.9

ALL = slice(None)

# Place indices, and the score of each.
ScoredPlaces = tuple[np.ndarray, np.ndarray]


def rank_places(gazetteer: Gazetteer, query: str, origin: Coordinate | None) -> Iterator[int]:
    """Yield the indices of the places that match `query`, best first."""
    position = project_to_meters([origin])[0] if origin else None
    if category := parse_category(query):
        return iter(_rank_category(gazetteer, query, category, position))
    return _rank_names(gazetteer, query, position)


def find_named_settlement(gazetteer: Gazetteer, text: str) -> Place | None:
    """Return the most important settlement that consecutive words of `text` name."""
    matches = match_names(gazetteer.term_index, text)
    if matches is None:
        return None
    settlements: list[Place] = []
    for start, end in combinations(range(len(matches.words) + 1), 2):
        place_indices, scores = _score_names(gazetteer, matches, slice(start, end))
        is_named = gazetteer.is_settlement[place_indices] & (scores >= EXACT_MATCH_SCORE)
        settlements += [gazetteer.places[index] for index in place_indices[is_named]]
    return max(settlements, key=lambda place: place.importance, default=None)


def _rank_category(
    gazetteer: Gazetteer, query: str, category: str, position: np.ndarray | None
) -> list[int]:
    """Order the places of `category` by distance from `position`, or else by importance."""
    place_indices = gazetteer.places_by_category[category]
    if len(place_indices) == 0 and position is not None:
        place_indices = _find_named_after_category(gazetteer, query, category, position)
    if position is None:
        sort_keys = -gazetteer.importances[place_indices]
    else:
        sort_keys = gazetteer.measure_distances(place_indices, position)
    return place_indices[np.argsort(sort_keys)[:MAX_RANKED_NAME_COUNT]].tolist()


def _find_named_after_category(
    gazetteer: Gazetteer, query: str, category: str, position: np.ndarray
) -> np.ndarray:
    """On a map without churches, a nearby "Saint Elias Church School" is the best guess."""
    place_indices = np.array(
        [
            index
            for index in _rank_names(gazetteer, query, position)
            if category in list_named_categories(gazetteer.places[index])
        ],
        int,
    )
    distances = gazetteer.measure_distances(place_indices, position)
    return place_indices[distances <= MAX_HOMOPHONE_METERS]


def _rank_names(gazetteer: Gazetteer, query: str, position: np.ndarray | None) -> Iterator[int]:
    """Match `query` as it is and, because a name may contain one, without its junction words."""
    variants = [_score_places(gazetteer, query, position)]
    words = split_words(query)
    if any(map(is_junction_word, words)):
        query = " ".join(filterfalse(is_junction_word, words))
        place_indices, scores = _score_places(gazetteer, query, position)
        variants.append((place_indices, scores - OMITTED_JUNCTION_PENALTY))
    place_indices, scores = map(np.concatenate, zip(*variants, strict=True))
    best_first = np.argsort(-scores)[:MAX_RANKED_NAME_COUNT]
    if ranked_indices := list(dict.fromkeys(place_indices[best_first].tolist())):
        yield from remove_distant_homophones(gazetteer, ranked_indices, query, position)


def _score_places(gazetteer: Gazetteer, query: str, position: np.ndarray | None) -> ScoredPlaces:
    """Add importance and proximity to each match. A place appears once for each of its matches."""
    matches = match_names(gazetteer.term_index, query)
    if matches is None:
        return np.empty(0, int), np.empty(0)
    variants = [_score_names(gazetteer, matches, ALL), *_score_area_variants(gazetteer, matches)]
    place_indices, scores = map(np.concatenate, zip(*variants, strict=True))
    weights = SHORT_PREFIX_WEIGHTS if matches.short_prefix else DEFAULT_WEIGHTS
    scores += weights.importance * gazetteer.importances[place_indices]
    if position is not None:
        distances = gazetteer.measure_distances(place_indices, position)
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
    """Like _score_names, but a category or one generic word means all places of its kind."""
    if category := parse_category(" ".join(matches.words[rows])):
        place_indices = gazetteer.places_by_category[category]
    elif matches.is_generic_word[rows] == [True]:
        place_indices = gazetteer.name_places[matches.names_by_word[rows.start]]
    else:
        return _score_names(gazetteer, matches, rows)
    return place_indices, np.full(len(place_indices), CATEGORY_SCORE)


def _is_inside_area(gazetteer: Gazetteer, place_indices: np.ndarray, area_index: int) -> np.ndarray:
    area_importance = gazetteer.importances[area_index]
    distances = gazetteer.measure_distances(place_indices, gazetteer.positions[area_index])
    is_close = distances <= AREA_RADIUS_FACTOR * estimate_radius_meters(area_importance)
    # A settlement can only be inside a more important one: Hamra in Beirut, not the reverse.
    is_smaller = gazetteer.importances[place_indices] < area_importance
    return is_close & (is_smaller | ~gazetteer.is_settlement[place_indices])
