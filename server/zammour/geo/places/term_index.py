"""An inverted index from terms to the names that contain them.

A term is the phonetic key of a word, of adjacent words written together, or a category key.
"""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise

import numpy as np

from zammour.geo.places.normalization import (
    build_phonetic_key,
    build_skeleton,
    convert_to_construct_state,
    get_category_keys,
    remove_arabic_article,
    remove_stop_words,
    split_words,
)

GENERIC_WORD_WEIGHT = 0.4
LAST_CHARACTER = "\U0010ffff"


@dataclass
class TermIndex:
    """Term `i` has the postings from `posting_offsets[i]` to `posting_offsets[i + 1]`."""

    terms: list[str]  # Sorted.
    skeletons: list[str]  # Sorted.
    skeleton_terms: np.ndarray  # The term index of each skeleton.
    posting_offsets: np.ndarray
    posting_names: np.ndarray
    posting_coverages: np.ndarray  # The fraction of the name that the term accounts for.

    @cached_property
    def term_indices(self) -> dict[str, int]:
        return {term: index for index, term in enumerate(self.terms)}

    @cached_property
    def term_lengths(self) -> np.ndarray:
        return np.fromiter(map(len, self.terms), np.int32)

    @cached_property
    def name_count(self) -> int:
        return int(self.posting_names.max()) + 1

    def has_prefix(self, prefix: str) -> bool:
        """Return whether a term equals or starts with `prefix`."""
        index = bisect_left(self.terms, prefix)
        return index < len(self.terms) and self.terms[index].startswith(prefix)

    def find_by_prefix(self, prefix: str) -> np.ndarray:
        """Return the terms that start with `prefix` and are longer."""
        start = bisect_right(self.terms, prefix)
        return np.arange(start, bisect_right(self.terms, prefix + LAST_CHARACTER))

    def find_by_skeleton(self, skeleton: str) -> list[int]:
        return self._find_by_skeleton_range(skeleton, skeleton)

    def find_by_skeleton_prefix(self, prefix: str) -> list[int]:
        return self._find_by_skeleton_range(prefix, prefix + LAST_CHARACTER)

    def find_postings(self, term_indices: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
        """Return the postings of all `term_indices`, and each one's position in `term_indices`."""
        offsets = self.posting_offsets
        return _expand_ranges(offsets[term_indices], offsets[term_indices + 1])

    def _find_by_skeleton_range(self, first: str, last: str) -> list[int]:
        start, end = bisect_left(self.skeletons, first), bisect_right(self.skeletons, last)
        return self.skeleton_terms[start:end].tolist()


def build_term_index(names: list[str]) -> TermIndex:
    postings_by_term = defaultdict(list)
    for name_index, name in enumerate(names):
        for term, coverage in _extract_terms(name).items():
            postings_by_term[term].append((name_index, coverage))

    terms = sorted(postings_by_term)
    skeletons = list(map(build_skeleton, terms))
    postings = np.array([posting for term in terms for posting in postings_by_term[term]])
    return TermIndex(
        terms=terms,
        skeletons=sorted(skeletons),
        skeleton_terms=np.array(sorted(range(len(terms)), key=skeletons.__getitem__)),
        posting_offsets=np.cumsum([0, *(len(postings_by_term[term]) for term in terms)]),
        posting_names=postings[:, 0].astype(np.int32),
        posting_coverages=postings[:, 1].astype(np.float32),
    )


def list_compound_spans(words: list[str]) -> list[tuple[int, int]]:
    """Return the bounds of the words that may be written as one: each pair, and all of them."""
    spans = [(start, last + 1) for start, last in pairwise(range(len(words)))]
    if len(words) > 2:
        spans.append((0, len(words)))
    # Next to letters, a number would be read as Arabizi.
    return [(start, end) for start, end in spans if not any(map(str.isdigit, words[start:end]))]


def _extract_terms(name: str) -> dict[str, float]:
    """Return each term of `name` with its coverage."""
    all_words = split_words(name)
    words = [remove_arabic_article(word) for word in remove_stop_words(all_words)]
    weights = [GENERIC_WORD_WEIGHT if get_category_keys(word) else 1 for word in words]
    total_weight = sum(weights)

    coverages = {}
    for word, weight in zip(words, weights, strict=True):
        keys = map(build_phonetic_key, {word, convert_to_construct_state(word)})
        for term in [*keys, *get_category_keys(word)]:
            coverages[term] = weight / total_weight
    for start, end in list_compound_spans(words):
        term = build_phonetic_key("".join(words[start:end]))
        coverages[term] = sum(weights[start:end]) / total_weight
    if all_words != words and not any(map(str.isdigit, words)):
        coverages[build_phonetic_key("".join(all_words))] = 1
    return coverages


def _expand_ranges(starts: np.ndarray, stops: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """Return the values of each range(start, stop), concatenated, and each value's range index.

    The starts [3, 8] and the stops [5, 9] give the values [3, 4, 8] and the indices [0, 0, 1].
    """
    lengths = stops - starts
    range_indices = np.arange(len(lengths)).repeat(lengths)
    # Within one range, each value exceeds its position in the output by the same amount.
    shifts = stops - lengths.cumsum()
    return np.arange(len(range_indices)) + shifts[range_indices], range_indices
