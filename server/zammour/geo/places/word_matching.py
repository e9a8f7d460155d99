"""Finds the index terms that one typed word may mean, each with a similarity from 0 to 1."""

import re
from collections.abc import Iterator

import numpy as np
from rapidfuzz.distance import Indel
from rapidfuzz.process import cdist

from zammour.geo.places.normalization import (
    KEY_ALPHABET,
    build_phonetic_key,
    build_skeleton,
    get_category_keys,
    remove_arabic_article,
)
from zammour.geo.places.term_index import TermIndex

# Term indices, and the similarity of each.
TermMatches = tuple[np.ndarray, np.ndarray]

ATTACHED_LATIN_ARTICLE = re.compile("^[ae]l(?=...)")
ALTERNATIVE_READING_FACTOR = 0.95
TYPO_SIMILARITY = 0.8
MIN_SPELLING_RATIO = 0.6
MIN_PREFIX_LENGTH = 2
MIN_SKELETON_LENGTH = 2
MIN_SKELETON_PREFIX_LENGTH = 3
TYPO_WORD_LENGTHS = range(4, 21)


def match_word(index: TermIndex, word: str, *, allows_prefix: bool) -> TermMatches:
    """Return the matches of `word`, in which a term may appear more than once."""
    matches = [_match_terms(index, set(get_category_keys(word)), 1)]
    for key, factor in _list_readings(word).items():
        for term_indices, similarities in _match_key(index, key, word, allows_prefix):
            matches.append((term_indices, similarities * factor))
    if len(word) in TYPO_WORD_LENGTHS and _is_pronounceable(word):
        matches.append(_match_terms(index, _list_typo_keys(word), TYPO_SIMILARITY))
    term_index_arrays, similarity_arrays = zip(*matches, strict=True)
    return np.concatenate(term_index_arrays), np.concatenate(similarity_arrays)


def _list_readings(word: str) -> dict[str, float]:
    """Return the phonetic keys that `word` may stand for, each with a confidence factor."""
    alternatives = {
        word,  # The ال of الياس is not an article.
        ATTACHED_LATIN_ARTICLE.sub("", word),
        word if word.isdigit() else word.replace("2", ""),  # In Arabizi, 2 is a qaf or a hamza.
    }
    readings = dict.fromkeys(map(build_phonetic_key, alternatives), ALTERNATIVE_READING_FACTOR)
    return readings | {build_phonetic_key(remove_arabic_article(word)): 1}


def _is_pronounceable(word: str) -> bool:
    """Reject numbers, and repeated letters such as "zzzz", whose short key matches anything."""
    return not word.isdigit() and len(word) <= 2 * len(build_phonetic_key(word)) + 1


def _match_key(index: TermIndex, key: str, word: str, allows_prefix: bool) -> Iterator[TermMatches]:
    yield _match_terms(index, {key}, 1)
    if not _is_pronounceable(word):
        return
    skeleton = build_skeleton(key)
    if len(skeleton) >= MIN_SKELETON_LENGTH:
        yield _compare_spellings(index, key, index.find_by_skeleton(skeleton))
    if allows_prefix and len(word) >= MIN_PREFIX_LENGTH:
        term_indices = index.find_by_prefix(key)
        yield term_indices, _score_prefix(index, key, term_indices)
    if allows_prefix and len(skeleton) >= MIN_SKELETON_PREFIX_LENGTH:
        term_indices, similarities = _compare_spellings(
            index, key, index.find_by_skeleton_prefix(skeleton), max_length=len(key)
        )
        yield term_indices, similarities * _score_prefix(index, key, term_indices)


def _match_terms(index: TermIndex, terms: set[str], similarity: float) -> TermMatches:
    term_indices = [index.term_indices[term] for term in index.term_indices.keys() & terms]
    return np.array(term_indices, int), np.full(len(term_indices), similarity)


def _compare_spellings(
    index: TermIndex, key: str, term_indices: np.ndarray, max_length: int | None = None
) -> TermMatches:
    """Score terms that have the consonants of `key` by how well their vowels agree."""
    terms = [index.terms[term_index][:max_length] for term_index in term_indices.tolist()]
    ratios = cdist([key], terms, scorer=Indel.normalized_similarity)[0]
    is_similar = ratios >= MIN_SPELLING_RATIO
    return term_indices[is_similar], 0.5 + 0.47 * ratios[is_similar]


def _score_prefix(index: TermIndex, key: str, term_indices: np.ndarray) -> np.ndarray:
    typed_fractions = np.minimum(len(key) / index.term_lengths[term_indices], 1)
    return 0.8 + 0.15 * typed_fractions


def _list_typo_keys(word: str) -> set[str]:
    """Return the keys within one insertion, deletion, substitution or transposition."""
    word = remove_arabic_article(word)
    key = build_phonetic_key(word)
    key_splits = [(key[:position], key[position:]) for position in range(len(key) + 1)]
    word_splits = [(word[:position], word[position:]) for position in range(len(word))]
    # Deleting or swapping a letter can restore a digraph, so those edits precede the conversion.
    edited_words = [head + tail[1:] for head, tail in word_splits]
    edited_words += [head + tail[1] + tail[0] + tail[2:] for head, tail in word_splits[:-1]]
    return {
        *map(build_phonetic_key, edited_words),
        *[head + letter + tail for head, tail in key_splits for letter in KEY_ALPHABET],
        *[head + letter + tail[1:] for head, tail in key_splits for letter in KEY_ALPHABET],
    }
