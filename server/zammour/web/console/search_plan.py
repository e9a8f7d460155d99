"""Chooses how a search reads its table.

PostgreSQL's statistics do not tell how many users a prefix matches. Left to itself, it reads a
million rides in page order for a rare name, and collects every user for a single digit.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    desc,
    func,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_phone
from zammour.core.errors import InvalidInputError
from zammour.core.storage.database import Entity, db
from zammour.web.console.search import build_user_condition, select_user_ids

SAMPLE_SIZE = 2_000
# With this many matches in a sample, about 8,000 rows fill a page.
MIN_SCAN_MATCH_COUNT = 5
# With this many users in a sample, looking up each row's users is faster than collecting them all.
MIN_LOOKUP_MATCH_COUNT = 50
MAX_SORTED_MATCH_COUNT = 10_000


class SearchPlan:
    def __init__(self, words: list[str]) -> None:
        self._is_full_phone = _is_full_phone(words)
        self._sampled_user_count = 0 if self._is_full_phone else _count_sampled_users(words)
        self._user_ids = select_user_ids(words)
        # A statement that uses the CTE for both a rider and a driver evaluates it once.
        self._user_id_cte = self._user_ids.cte()

    def build_participant_condition(self, user_id_column: Any) -> ColumnElement[bool]:
        """Match the rows whose `user_id_column` refers to a user who matches the words."""
        if self._sampled_user_count < MIN_LOOKUP_MATCH_COUNT:
            return user_id_column.in_(select(self._user_id_cte))
        # A scalar subquery runs once for each row. EXISTS could collect all users, as IN does.
        users = self._user_ids.subquery()
        return select(true()).where(users.c.id == user_id_column).limit(1).scalar_subquery()

    def filter_rows[RowT: Entity](
        self,
        statement: Select[RowT],
        conditions: Sequence[ColumnElement[bool]],
        period: Sequence[ColumnElement[bool]] = (),
    ) -> Select[RowT]:
        """Keep the rows that meet any of the indexed `conditions`, newest first.

        `period` repeats the statement's bounds on `created_at`, which the indexes can apply.
        """
        model = statement.column_descriptions[0]["entity"]
        is_match = or_(*conditions)
        key_select = select(model.created_at, model.id).where(*period)
        keys = union_all(*(key_select.where(condition) for condition in conditions))
        row_results = select(is_match).where(*period).order_by(model.created_at.desc())
        if self._is_scan_faster(row_results, keys):
            # No index applies to COALESCE, so PostgreSQL reads rows in page order.
            return statement.where(func.coalesce(is_match, False))

        # The keys are sorted before the join, so that only the page's rows are read from the table.
        columns = keys.subquery().c
        unique_keys = select(*columns).ext(distinct_on(*columns))
        matches = unique_keys.order_by(*map(desc, columns)).subquery()
        return statement.join(matches, matches.c.id == model.id).order_by(*map(desc, matches.c))

    def _is_scan_faster(self, row_results: Select[bool], keys: CompoundSelect[Any, UUID]) -> bool:
        """`row_results` has whether each row matches, newest first, and `keys` the matches."""
        if self._is_full_phone:
            return False
        if self._sampled_user_count >= MIN_SCAN_MATCH_COUNT:
            return True
        # A part of a plate or of a store's name can match few users, but many recent rows. A
        # driver who left long ago has many rows too, but a scan would take seconds to reach them.
        return (
            _count_sampled_matches(row_results) >= MIN_SCAN_MATCH_COUNT
            and db.session.scalar(keys.offset(MAX_SORTED_MATCH_COUNT).limit(1)) is not None
        )


def _is_full_phone(words: list[str]) -> bool:
    """A full number matches one person, which needs no sample."""
    try:
        normalize_phone("".join(words), allow_landline=True)
    except InvalidInputError:
        return False
    return True


def _count_sampled_users(words: list[str]) -> int:
    """IDs are random, so the users with the lowest ones are an unbiased sample."""
    return _count_sampled_matches(select(build_user_condition(words)).order_by(User.id))


def _count_sampled_matches(results: Select[bool]) -> int:
    """Count the true values among the first SAMPLE_SIZE `results`."""
    [is_match] = results.limit(SAMPLE_SIZE).subquery().c
    return db.session.execute(select(func.count()).where(is_match)).scalar_one()
