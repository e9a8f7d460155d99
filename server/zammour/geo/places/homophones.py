"""Removes distant results that only sound like a query whose own spelling was found."""

from collections.abc import Iterable, Iterator
from functools import lru_cache
from itertools import chain

import numpy as np

from zammour.geo.places.gazetteer import Gazetteer
from zammour.geo.places.name_matching import MAX_SHORT_PREFIX_LENGTH
from zammour.geo.places.normalization import (
    build_phonetic_key,
    build_phonetic_keys,
    get_category_keys,
    split_name,
)
from zammour.geo.places.place import Place

MAX_HOMOPHONE_METERS = 5_000
MIN_IMPORTANCE_GAP = 0.35


def remove_distant_homophones(
    gazetteer: Gazetteer, ranked_indices: list[int], query: str, position: np.ndarray | None
) -> Iterator[int]:
    """Yield `ranked_indices` without other spellings far from the first and from `position`."""
    words = [word for word in split_name(query) if not get_category_keys(word)]
    keys_by_word = {word: build_phonetic_key(word) for word in words}
    best_place = gazetteer.places[ranked_indices[0]]
    if len("".join(words)) <= MAX_SHORT_PREFIX_LENGTH or not _has_words(best_place, keys_by_word):
        yield from ranked_indices
        return

    place_indices = np.array(ranked_indices)
    distances = gazetteer.measure_distances(place_indices, gazetteer.positions[ranked_indices[0]])
    if position is not None:
        distances = np.minimum(distances, gazetteer.measure_distances(place_indices, position))
    for index, distance in zip(ranked_indices, distances.tolist(), strict=True):
        place = gazetteer.places[index]
        # A shop that has the typed spelling must not hide the town that it is named after.
        is_more_important = place.importance >= best_place.importance + MIN_IMPORTANCE_GAP
        if (
            distance <= MAX_HOMOPHONE_METERS
            or is_more_important
            or _has_query_name(place, best_place, keys_by_word)
        ):
            yield index


def _has_query_name(place: Place, best_place: Place, keys_by_word: dict[str, str]) -> bool:
    """Return whether `place` has the name that was typed, in any spelling.

    Latin spellings vary, so if only `best_place` has the typed one, the Arabic names decide: Taibe
    and Taybeh are both الطيبة, but Sanaya is السنية and Sanayeh is الصنائع.
    """
    if not _has_words(place, keys_by_word):
        return False
    if _has_spelling(place, keys_by_word) or not _has_spelling(best_place, keys_by_word):
        return True
    words, best_words = (set(split_name(item.name_ar)) for item in (place, best_place))
    return not (words and best_words and words.isdisjoint(best_words))


def _has_spelling(place: Place, words: Iterable[str]) -> bool:
    text, _ = _normalize_names(place.name_en, place.name_ar)
    return all(word in text for word in words)


def _has_words(place: Place, keys_by_word: dict[str, str]) -> bool:
    """Return whether the displayed names of `place` contain each word or its phonetic key."""
    text, keys = _normalize_names(place.name_en, place.name_ar)
    return all(word in text or key in keys for word, key in keys_by_word.items())


@lru_cache(maxsize=10_000)
def _normalize_names(*names: str) -> tuple[str, list[str]]:
    """Return `names` without their spaces, and the phonetic key of each name and each word."""
    words_by_name = list(map(split_name, names))
    joined_names = list(map("".join, words_by_name))
    return " ".join(joined_names), build_phonetic_keys(chain(joined_names, *words_by_name))
