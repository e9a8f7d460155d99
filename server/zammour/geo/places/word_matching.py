"""Finds the index terms that one typed word may mean, each with a similarity from 0 to 1."""

import re
from collections.abc import Iterable, Iterator

import numpy as np
from rapidfuzz.distance import Indel

from zammour.geo.places.normalization import (
    KEY_ALPHABET,
    build_phonetic_key,
    build_phonetic_keys,
    build_skeleton,
    convert_to_construct_state,
    get_category_keys,
    remove_arabic_article,
)
from zammour.geo.places.term_index import TermIndex

# A term's index and its similarity.
TermMatch = tuple[int, float]

ATTACHED_LATIN_ARTICLE = re.compile("^[ae]l(?=...)")
# The phonetic key of "zzzz" is "z", which would match initials and the start of Zahle.
REPEATED_LETTER = re.compile(r"(.)\1{3,}")
VARIANT_FACTOR = 0.95
TYPO_SIMILARITY = 0.8
# The lowest and the highest similarity of another spelling, and of a prefix.
SPELLING_SIMILARITIES = (0.5, 0.97)
PREFIX_SIMILARITIES = (0.8, 0.95)
MIN_SPELLING_RATIO = 0.6
MIN_PREFIX_SPELLING_RATIO = 0.7
MIN_PREFIX_LENGTH = 2
# A shorter key would match initials.
MIN_CORRECTED_KEY_LENGTH = 3
MIN_CORRECTED_PREFIX_LENGTH = 5
MIN_SKELETON_LENGTH = 2
MIN_SKELETON_PREFIX_LENGTH = 3
TYPO_WORD_LENGTHS = range(4, 21)
WILDCARD = "?"
# These change the sound of an adjacent letter, so the wildcard cannot stand for them.
DIGRAPH_LETTERS = "chk"


def match_word(
    index: TermIndex, word: str, *, is_generic: bool, allows_prefix: bool, allows_typo: bool
) -> tuple[np.ndarray, np.ndarray]:
    """Return term indices and their similarities. A term may appear more than once."""
    if word.isdigit():
        return _convert_to_arrays(_match_terms(index, [word], 1))
    if REPEATED_LETTER.fullmatch(word):
        return _convert_to_arrays([])

    allows_prefix = allows_prefix and len(word) >= MIN_PREFIX_LENGTH
    variants = _list_variants(word)
    if is_generic:  # Skip other spellings, or "port" would match Beirut by its consonants.
        matches = _match_terms(index, get_category_keys(word), 1)
    else:
        matches = [
            (term_index, similarity * factor)
            for key, factor in variants.items()
            for term_index, similarity in _match_spellings(index, key, allows_prefix)
        ]
    if allows_typo and len(word) in TYPO_WORD_LENGTHS:
        typo_keys = _list_typo_keys(word)
        matches += _match_corrected_keys(index, typo_keys, TYPO_SIMILARITY)
        if allows_prefix and not any(map(index.has_prefix, variants)):
            matches += _match_corrected_prefixes(index, typo_keys)

    # The matches above are few, but a short prefix starts thousands of terms.
    arrays = [_convert_to_arrays(matches)]
    if allows_prefix:
        arrays += [_match_prefix(index, key, factor) for key, factor in variants.items()]
    term_indices, similarities = zip(*arrays, strict=True)
    return np.concatenate(term_indices), np.concatenate(similarities)


def _list_variants(word: str) -> dict[str, float]:
    """Return the phonetic keys that `word` may stand for, each with a confidence factor."""
    alternatives = {
        word,  # The ال of الياس is not an article.
        ATTACHED_LATIN_ARTICLE.sub("", word),
        convert_to_construct_state(word),
        word.replace("2", ""),  # In Arabizi, 2 is a qaf or a hamza.
    }
    variants = dict.fromkeys(map(build_phonetic_key, alternatives), VARIANT_FACTOR)
    variants[build_phonetic_key(remove_arabic_article(word))] = 1
    return {key: factor for key, factor in variants.items() if key}


def _match_terms(index: TermIndex, terms: Iterable[str], similarity: float) -> list[TermMatch]:
    return [(index.term_indices[term], similarity) for term in terms if term in index.term_indices]


def _match_corrected_keys(index: TermIndex, keys: set[str], similarity: float) -> list[TermMatch]:
    terms = [
        key for key in index.term_indices.keys() & keys if len(key) >= MIN_CORRECTED_KEY_LENGTH
    ]
    return _match_terms(index, terms, similarity)


def _match_corrected_prefixes(index: TermIndex, keys: set[str]) -> Iterator[TermMatch]:
    for key in keys:
        if len(key) >= MIN_CORRECTED_PREFIX_LENGTH and index.has_prefix(key):
            yield from zip(*_match_prefix(index, key, TYPO_SIMILARITY), strict=True)


def _match_spellings(index: TermIndex, key: str, allows_prefix: bool) -> Iterator[TermMatch]:
    """Match `key` itself, and the terms that have or start with its consonants."""
    yield from _match_terms(index, [key], 1)
    skeleton = build_skeleton(key)
    if len(skeleton) >= MIN_SKELETON_LENGTH:
        yield from _compare_vowels(index, key, index.find_by_skeleton(skeleton))
    if allows_prefix and len(skeleton) >= MIN_SKELETON_PREFIX_LENGTH:
        candidates = index.find_by_skeleton_prefix(skeleton)
        for term_index, similarity in _compare_vowels(index, key, candidates, max_length=len(key)):
            typed_fraction = min(len(key) / len(index.terms[term_index]), 1)
            yield term_index, similarity * _scale_to_range(PREFIX_SIMILARITIES, typed_fraction)


def _compare_vowels(
    index: TermIndex, key: str, term_indices: list[int], max_length: int | None = None
) -> Iterator[TermMatch]:
    min_ratio = MIN_PREFIX_SPELLING_RATIO if max_length else MIN_SPELLING_RATIO
    for term_index in term_indices:
        ratio = Indel.normalized_similarity(key, index.terms[term_index][:max_length])
        if ratio >= min_ratio:
            yield term_index, _scale_to_range(SPELLING_SIMILARITIES, ratio)


def _match_prefix(index: TermIndex, key: str, factor: float) -> tuple[np.ndarray, np.ndarray]:
    term_indices = index.find_by_prefix(key)
    typed_fractions = len(key) / index.term_lengths[term_indices]
    return term_indices, factor * _scale_to_range(PREFIX_SIMILARITIES, typed_fractions)


def _scale_to_range[NumberT: (float, np.ndarray)](
    bounds: tuple[float, float], fraction: NumberT
) -> NumberT:
    lowest, highest = bounds
    return lowest + (highest - lowest) * fraction


def _convert_to_arrays(matches: list[TermMatch]) -> tuple[np.ndarray, np.ndarray]:
    term_indices = np.array([term_index for term_index, _ in matches], int)
    return term_indices, np.array([similarity for _, similarity in matches], float)


def _list_typo_keys(word: str) -> set[str]:
    """Return the keys within one insertion, deletion, substitution or transposition."""
    word = remove_arabic_article(word)
    edited_words = [word + WILDCARD]
    for position, letter in enumerate(word):
        head, tail = word[:position], word[position + 1 :]
        edited_words += [
            head + tail,
            head + tail[:1] + letter + tail[1:],
            head + WILDCARD + letter + tail,
        ]
        for replacement in WILDCARD + DIGRAPH_LETTERS:
            edited_words.append(head + replacement + tail)
    keys = set(build_phonetic_keys(edited_words))
    patterns = " ".join([key for key in keys if WILDCARD in key])
    return keys.union(*(patterns.replace(WILDCARD, sound).split() for sound in KEY_ALPHABET))
