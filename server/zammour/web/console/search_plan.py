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
# Collecting and sorting this many keys takes about 5 ms.
MIN_SCAN_KEY_COUNT = 10_000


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
            return self._build_membership_condition(user_id_column)
        # A scalar subquery runs once for each row. EXISTS could collect all users, as IN does.
        users = self._user_ids.subquery()
        return select(true()).where(users.c.id == user_id_column).limit(1).scalar_subquery()

    def filter_rows[RowT: Entity](
        self,
        statement: Select[RowT],
        *,
        conditions: Sequence[ColumnElement[bool]] = (),
        user_id_columns: Sequence[Any] = (),
        has_state: ColumnElement[bool],
        period: Sequence[ColumnElement[bool]] = (),
    ) -> Select[RowT]:
        """Keep the matching rows that meet `has_state` and `period`, newest first.

        A row matches if it meets any of the indexed `conditions`, or if any of its
        `user_id_columns` refers to a matching user. `period` holds the bounds on `created_at`.
        """
        model = statement.column_descriptions[0]["entity"]
        is_match = or_(*conditions, *map(self.build_participant_condition, user_id_columns))
        key_conditions = [*conditions, *map(self._build_membership_condition, user_id_columns)]
        key_select = select(model.created_at, model.id).where(*period)
        keys = union_all(*map(key_select.where, key_conditions))
        rows = select(model.id).where(has_state, *period).order_by(model.created_at.desc())
        # A list with fewer rows than a sample, such as the active rides, is always quick to scan.
        if self._has_frequent_matches(rows, is_match, keys) or not _has_min_rows(rows, SAMPLE_SIZE):
            return statement.where(has_state, *period, _exclude_indexes(is_match))

        # The keys are sorted before the join, so that only the page's rows are read from the table.
        columns = keys.subquery().c
        unique_keys = select(*columns).ext(distinct_on(*columns))
        matches = unique_keys.order_by(*map(desc, columns)).subquery()
        statement = statement.join(matches, matches.c.id == model.id)
        # With an index for `has_state`, PostgreSQL would read all its rows before the join.
        return statement.where(_exclude_indexes(has_state)).order_by(*map(desc, matches.c))

    def _build_membership_condition(self, user_id_column: Any) -> ColumnElement[bool]:
        return user_id_column.in_(select(self._user_id_cte))

    def _has_frequent_matches(
        self, rows: Select[UUID], is_match: ColumnElement[bool], keys: CompoundSelect[Any, UUID]
    ) -> bool:
        """`rows` are those that a scan would test with `is_match`, and `keys` are the matches."""
        if self._is_full_phone:
            return False
        # A scan would take seconds to find the rides of a driver who left long ago, or to find that
        # the matching users have none.
        if not _has_min_rows(_select_sampled_matches(rows, is_match), MIN_SCAN_MATCH_COUNT):
            return False
        # A new driver with 6 rides passes that test, and a scan for 20 would read the whole table.
        has_many_users = self._sampled_user_count >= MIN_SCAN_MATCH_COUNT
        return has_many_users or _has_min_rows(keys, MIN_SCAN_KEY_COUNT)


def _is_full_phone(words: list[str]) -> bool:
    """A full number matches one person, which needs no sample."""
    try:
        normalize_phone("".join(words), allow_landline=True)
    except InvalidInputError:
        return False
    return True


def _count_sampled_users(words: list[str]) -> int:
    """IDs are random, so the users with the lowest ones are an unbiased sample."""
    users = select(User.id).order_by(User.id)
    matches = _select_sampled_matches(users, build_user_condition(words))
    return db.session.execute(select(func.count()).select_from(matches.subquery())).scalar_one()


def _select_sampled_matches(rows: Select[UUID], is_match: ColumnElement[bool]) -> Select[UUID]:
    """Select those of the first SAMPLE_SIZE `rows` that meet `is_match`."""
    sample = rows.add_columns(is_match.label("is_match")).limit(SAMPLE_SIZE).subquery()
    return select(sample.c.id).where(sample.c.is_match)


def _has_min_rows(statement: Select[UUID] | CompoundSelect[Any, UUID], min_count: int) -> bool:
    return db.session.scalar(statement.offset(min_count - 1).limit(1)) is not None


def _exclude_indexes(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """No index applies to COALESCE, so PostgreSQL tests `condition` on rows in page order."""
    return func.coalesce(condition, False)
