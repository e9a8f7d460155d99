"""Scores the indexed names against the words of a query, in any order."""

from dataclasses import dataclass
from itertools import compress
from typing import NamedTuple

import numpy as np

from zammour.geo.places.normalization import (
    get_category_keys,
    remove_arabic_article,
    remove_stop_words,
    split_words,
)
from zammour.geo.places.term_index import TermIndex, list_compound_spans
from zammour.geo.places.word_matching import match_word

MAX_WORD_COUNT = 8
GENERIC_QUERY_WORD_WEIGHT = 0.5
FULL_WEIGHT_WORD_LENGTH = 3
MIN_QUERY_SIMILARITY = 0.6
COVERAGE_WEIGHT = 0.3
GENERIC_QUERY_COVERAGE = 0.5
MIN_ABBREVIATION_LENGTH = 4
MAX_SHORT_PREFIX_LENGTH = 3


class SpanMatches(NamedTuple):
    """The terms that match the query's words from `start` up to `end`, written as one word."""

    start: int
    end: int
    term_similarities: np.ndarray
    # The postings of those terms, with each one's name and its term's row in `term_similarities`.
    postings: np.ndarray
    name_indices: np.ndarray
    term_rows: np.ndarray


@dataclass(frozen=True)
class NameMatches:
    """The two matrices have a row for each query word and a column for each candidate name."""

    words: list[str]
    name_indices: np.ndarray
    word_weights: np.ndarray
    is_generic_word: list[bool]
    names_by_word: list[np.ndarray]  # Every name that each word matches, candidate or not.
    similarities: np.ndarray
    coverages: np.ndarray
    short_prefix: str | None  # The whole query, if it is too short to identify a name.

    def calculate_scores(self, rows: slice, columns: np.ndarray | slice) -> np.ndarray:
        """Return 1 where the words in `rows` are the whole name, and 0 where too few match."""
        weights = self.word_weights[rows, np.newaxis] / self.word_weights[rows].sum()
        similarity = (weights * self.similarities[rows, columns]).sum(axis=0)
        coverage = np.minimum(self.coverages[rows, columns].sum(axis=0), 1)
        if all(self.is_generic_word[rows]):
            # Use one coverage, so that "pharmacy" ranks "Rizk Pharmacy" as high as "Pharmacy".
            coverage[:] = GENERIC_QUERY_COVERAGE
        scores = similarity * (1 - COVERAGE_WEIGHT * (1 - coverage))
        return np.where(similarity >= MIN_QUERY_SIMILARITY, scores, 0)


def match_names(index: TermIndex, query: str) -> NameMatches | None:
    """Return the candidate names for `query`, or None if it has no words."""
    all_words = split_words(query)[:MAX_WORD_COUNT]
    words = remove_stop_words(all_words)
    if not words:
        return None
    is_short = len(words) == 1 and len(words[0]) <= MAX_SHORT_PREFIX_LENGTH
    # A short query is a prefix, not a generic word: "mar" (saint) must also match Marjayoun.
    is_generic_word = [bool(get_category_keys(word)) and not is_short for word in words]
    spans = [_match_span(index, *span, is_generic_word) for span in _list_spans(words, all_words)]
    name_indices = _select_candidates(index, spans, is_generic_word)
    similarities, coverages = _build_matrices(index, spans, name_indices, len(words))
    word_weights = np.array([_calculate_word_weight(word) for word in words])
    names_by_word = [span.name_indices for span in spans[: len(words)]]
    return NameMatches(
        words,
        name_indices,
        word_weights,
        is_generic_word,
        names_by_word,
        similarities,
        coverages,
        short_prefix=words[0] if is_short else None,
    )


def _calculate_word_weight(word: str) -> float:
    if get_category_keys(word):
        return GENERIC_QUERY_WORD_WEIGHT
    return 1 if word.isdigit() else min(len(word) / FULL_WEIGHT_WORD_LENGTH, 1)


def _list_spans(words: list[str], all_words: list[str]) -> list[tuple[str, int, int]]:
    """Return the text and the bounds of each word, followed by those of the compounds."""
    spans = [(word, position, position + 1) for position, word in enumerate(words)]
    for start, end in list_compound_spans(words):
        spans.append(("".join(map(remove_arabic_article, words[start:end])), start, end))
    if all_words != words:  # "Beit ed Dine" is Beiteddine, and "mar el" starts Mar Elias.
        spans.append(("".join(all_words), 0, len(words)))
    return spans


def _match_span(
    index: TermIndex, text: str, start: int, end: int, is_generic_word: list[bool]
) -> SpanMatches:
    # The last word may be unfinished, and an earlier one abbreviated, as in "univ libanaise".
    is_last = end == len(is_generic_word)
    may_be_abbreviated = end - start == 1 and len(text) >= MIN_ABBREVIATION_LENGTH
    term_indices, similarities = match_word(
        index,
        text,
        is_generic=end - start == 1 and is_generic_word[start],
        allows_prefix=is_last or may_be_abbreviated,
        allows_typo=not any(is_generic_word[start:end]),
    )
    postings, term_rows = index.find_postings(term_indices)
    name_indices = index.posting_names.take(postings)
    return SpanMatches(start, end, similarities, postings, name_indices, term_rows)


def _select_candidates(
    index: TermIndex, spans: list[SpanMatches], is_generic_word: list[bool]
) -> np.ndarray:
    """Skip the thousands of names that share only a generic word with a more specific query."""
    specific_spans = [span for span in spans if not all(is_generic_word[span.start : span.end])]
    is_candidate = np.zeros(index.name_count, bool)
    for span in specific_spans or spans:
        is_candidate[span.name_indices] = True
    return np.flatnonzero(is_candidate)


def _build_matrices(
    index: TermIndex, spans: list[SpanMatches], name_indices: np.ndarray, word_count: int
) -> tuple[np.ndarray, np.ndarray]:
    """Return the similarity and the coverage of each word's best posting in each name."""
    columns_by_name = np.full(index.name_count, -1, np.int32)
    columns_by_name[name_indices] = np.arange(len(name_indices))
    cells = [_list_cells(index, span, columns_by_name) for span in spans]

    similarity_matrix, coverage_matrix = np.zeros((2, word_count, len(name_indices)))
    for row in range(word_count):
        row_cells = compress(cells, [span.start <= row < span.end for span in spans])
        columns, similarities, coverages = map(np.concatenate, zip(*row_cells, strict=True))
        # Uncapped, "dahr" in "dahr ahmar" would match the start of that compound instead of "Dahr".
        capped_coverages = np.minimum(coverages, 1 / word_count)
        # Where a column repeats, NumPy assigns the last value, which this order makes the best.
        order = (similarities + COVERAGE_WEIGHT * capped_coverages).argsort()
        similarity_matrix[row, columns[order]] = similarities[order]
        coverage_matrix[row, columns[order]] = coverages[order]
    return similarity_matrix, coverage_matrix


def _list_cells(
    index: TermIndex, span: SpanMatches, columns_by_name: np.ndarray
) -> tuple[np.ndarray, np.ndarray, np.ndarray]:
    """Return the column, similarity and coverage of the postings of `span` in candidate names."""
    columns = columns_by_name.take(span.name_indices)
    [kept] = (columns >= 0).nonzero()
    coverages = index.posting_coverages[span.postings[kept]] / (span.end - span.start)
    return columns[kept], span.term_similarities[span.term_rows[kept]], coverages
