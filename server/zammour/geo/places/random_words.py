"""Keeps random letters from finding a place that they happen to sound like."""

from collections import Counter
from itertools import pairwise
from math import prod

from rapidfuzz.distance import OSA

from zammour.geo.places.normalization import (
    build_phonetic_key,
    build_skeleton,
    remove_arabic_article,
    split_name,
    split_words,
)
from zammour.geo.places.place import Place

SAMPLE_PLACE_COUNT = 4_000
# About the number of letters in either script, with the word boundary.
ALPHABET_SIZE = 28
WORD_BOUNDARY = " "
# A word is random unless it is this many times likelier as a name than as uniform letters.
MIN_LIKELIHOOD_RATIO = 4


class LetterModel:
    """How often each letter follows another in the names of `places`."""

    def __init__(self, places: list[Place]) -> None:
        sample = places[:: max(len(places) // SAMPLE_PLACE_COUNT, 1)]
        words = set(split_words(" ".join(name for place in sample for name in place.all_names)))
        text = WORD_BOUNDARY.join(["", *words, ""])
        self._letter_counts = Counter(text)
        self._pair_counts = Counter(pairwise(text))

    def is_random(self, word: str) -> bool:
        pairs = pairwise(WORD_BOUNDARY + word + WORD_BOUNDARY)
        likelihood_ratio = prod(self._estimate_probability(*pair) * ALPHABET_SIZE for pair in pairs)
        # Names have no Arabizi digits, so their letters say nothing about such a word.
        return word.isalpha() and likelihood_ratio < MIN_LIKELIHOOD_RATIO

    def _estimate_probability(self, letter: str, next_letter: str) -> float:
        """Each pair counts once more than it was seen, so that none is impossible."""
        pair_count = self._pair_counts[letter, next_letter] + 1
        return pair_count / (self._letter_counts[letter] + ALPHABET_SIZE)


def has_close_spelling(place: Place, word: str) -> bool:
    """Return whether `word` starts a name of `place`, sounds the same, or is one typo from it."""
    word = remove_arabic_article(word)
    spellings = {spelling for name in place.all_names for spelling in _list_spellings(name)}
    if any(text.startswith(word) or OSA.distance(text, word) <= 1 for text in spellings):
        return True
    key, name_keys = build_phonetic_key(word), map(build_phonetic_key, spellings)
    if place.get_name_in_script_of(word):
        return key in name_keys
    # Across scripts, only the consonants can be compared.
    return build_skeleton(key) in map(build_skeleton, name_keys)


def _list_spellings(name: str) -> list[str]:
    words = split_name(name)
    return [*words, "".join(words), "".join(split_words(name))]
