"""Finds the index terms that one typed word may mean, each with a similarity from 0 to 1."""

import re
from collections.abc import Iterator

import numpy as np
from rapidfuzz.distance import Indel
from rapidfuzz.process import cdist

from zammour.geo.places.keyboard_noise import is_keyboard_noise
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

# Term indices, and the similarity of each.
TermMatches = tuple[np.ndarray, np.ndarray]

ATTACHED_LATIN_ARTICLE = re.compile("^[ae]l(?=...)")
ALTERNATIVE_READING_FACTOR = 0.95
TYPO_SIMILARITY = 0.8
# The lowest and the highest similarity of another spelling, and of a prefix.
SPELLING_SIMILARITIES = (0.5, 0.97)
PREFIX_SIMILARITIES = (0.8, 0.95)
MIN_SPELLING_RATIO = 0.6
MIN_PREFIX_SPELLING_RATIO = 0.7
MIN_PREFIX_LENGTH = 2
# A shorter key, such as that of "zzzz", would match initials.
MIN_CORRECTED_KEY_LENGTH = 3
MIN_SKELETON_LENGTH = 2
MIN_SKELETON_PREFIX_LENGTH = 3
TYPO_WORD_LENGTHS = range(4, 21)
WILDCARD = "?"
# These change the sound of an adjacent letter, so the wildcard cannot stand for them.
DIGRAPH_LETTERS = "chk"


def match_word(
    index: TermIndex, word: str, *, is_generic: bool, allows_prefix: bool, allows_typo: bool
) -> TermMatches:
    """Return the matches of `word`, in which a term may appear more than once."""
    if word.isdigit():
        return _match_terms(index, {word}, 1)
    if is_keyboard_noise(word):  # "Hamraaa" is Hamra, but "qwerty" is not an attempt at Qraita.
        return _match_corrected_keys(index, {build_phonetic_key(remove_arabic_article(word))}, 1)
    allows_prefix = allows_prefix and len(word) >= MIN_PREFIX_LENGTH
    matches = [_match_terms(index, set(get_category_keys(word) if is_generic else []), 1)]
    matches += _match_readings(index, word, allows_prefix, is_generic)
    if allows_typo and len(word) in TYPO_WORD_LENGTHS:
        matches.append(_match_corrected_keys(index, _list_typo_keys(word), TYPO_SIMILARITY))
    term_indices, similarities = zip(*matches, strict=True)
    return np.concatenate(term_indices), np.concatenate(similarities)


def _match_readings(
    index: TermIndex, word: str, allows_prefix: bool, is_generic: bool
) -> Iterator[TermMatches]:
    # A generic word is spelled correctly: "port" is not an attempt at Beirut.
    is_specific = not is_generic
    for key, factor in _list_readings(word).items():
        for term_indices, similarities in _match_key(index, key, allows_prefix, is_specific):
            yield term_indices, similarities * factor


def _list_readings(word: str) -> dict[str, float]:
    """Return the phonetic keys that `word` may stand for, each with a confidence factor."""
    alternatives = {
        word,  # The ال of الياس is not an article.
        ATTACHED_LATIN_ARTICLE.sub("", word),
        convert_to_construct_state(word),
        word.replace("2", ""),  # In Arabizi, 2 is a qaf or a hamza.
    }
    readings = dict.fromkeys(map(build_phonetic_key, alternatives), ALTERNATIVE_READING_FACTOR)
    readings[build_phonetic_key(remove_arabic_article(word))] = 1
    return {key: factor for key, factor in readings.items() if key}


def _match_key(
    index: TermIndex, key: str, allows_prefix: bool, is_specific: bool
) -> Iterator[TermMatches]:
    skeleton = build_skeleton(key)
    if is_specific:
        yield _match_terms(index, {key}, 1)
    if allows_prefix:
        term_indices = index.find_by_prefix(key)
        yield term_indices, _score_prefix(index, key, term_indices)
    if is_specific and len(skeleton) >= MIN_SKELETON_LENGTH:
        yield _compare_spellings(index, key, index.find_by_skeleton(skeleton))
    if allows_prefix and is_specific and len(skeleton) >= MIN_SKELETON_PREFIX_LENGTH:
        term_indices, similarities = _compare_spellings(
            index, key, index.find_by_skeleton_prefix(skeleton), max_length=len(key)
        )
        yield term_indices, similarities * _score_prefix(index, key, term_indices)


def _match_terms(index: TermIndex, terms: set[str], similarity: float) -> TermMatches:
    term_indices = [index.term_indices[term] for term in index.term_indices.keys() & terms]
    return np.array(term_indices, int), np.full(len(term_indices), similarity)


def _match_corrected_keys(index: TermIndex, keys: set[str], similarity: float) -> TermMatches:
    term_indices, similarities = _match_terms(index, keys, similarity)
    is_long_enough = index.term_lengths[term_indices] >= MIN_CORRECTED_KEY_LENGTH
    return term_indices[is_long_enough], similarities[is_long_enough]


def _compare_spellings(
    index: TermIndex, key: str, term_indices: np.ndarray, max_length: int | None = None
) -> TermMatches:
    """Score terms that have the consonants of `key` by how well their vowels agree."""
    terms = [index.terms[term_index][:max_length] for term_index in term_indices.tolist()]
    ratios = cdist([key], terms, scorer=Indel.normalized_similarity)[0]
    is_similar = ratios >= (MIN_PREFIX_SPELLING_RATIO if max_length else MIN_SPELLING_RATIO)
    return term_indices[is_similar], _scale_to_range(SPELLING_SIMILARITIES, ratios[is_similar])


def _score_prefix(index: TermIndex, key: str, term_indices: np.ndarray) -> np.ndarray:
    typed_fractions = np.minimum(len(key) / index.term_lengths[term_indices], 1)
    return _scale_to_range(PREFIX_SIMILARITIES, typed_fractions)


def _scale_to_range(bounds: tuple[float, float], fractions: np.ndarray) -> np.ndarray:
    lowest, highest = bounds
    return lowest + (highest - lowest) * fractions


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
