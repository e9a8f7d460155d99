"""Filters the console's lists by the `query` parameter."""

import re
from typing import Any
from uuid import UUID

from flask import request
from sqlalchemy import ColumnElement, Select, desc, func, or_, select, union_all
from sqlalchemy.orm import Mapped
from wtforms import Form, HiddenField, SearchField

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_partial_phone
from zammour.core.storage.database import Entity, db
from zammour.core.storage.text_search import (
    ARABIC_VOWEL_MARKS,
    SEARCH_CONFIGURATION,
    fold_arabic_letters,
)
from zammour.core.text import normalize_code, normalize_digits
from zammour.deliveries.models import DeliveryOrder
from zammour.drivers.models import DriverProfile

MAX_QUERY_LENGTH = 80
MAX_SORTED_MATCH_COUNT = 10_000
MAX_RARE_NAME_USER_COUNT = 500
COUNTRY_CODE = "961"


class SearchForm(Form):
    """A list's query string. The hidden fields keep its tab and its order across a search."""

    query = SearchField()
    state = HiddenField()
    sort = HiddenField()
    order = HiddenField()

    def __init__(self) -> None:
        super().__init__(request.args)


def get_search_words() -> list[str]:
    query = normalize_digits(request.args.get("query", "")[:MAX_QUERY_LENGTH])
    return re.findall(rf"(?:[^\W_]|[{ARABIC_VOWEL_MARKS}])+", query)


def build_name_conditions(column: Any, words: list[str]) -> list[ColumnElement[bool]]:
    return [fold_arabic_letters(column).icontains(fold_arabic_letters(word)) for word in words]


def build_code_condition(column: Any, words: list[str]) -> ColumnElement[bool]:
    """Match a part of a plate or a licence number, whatever its separators."""
    return func.replace(column, " ", "").contains(normalize_code("".join(words)))


def build_user_condition(words: list[str]) -> ColumnElement[bool]:
    return _build_prefix_condition(User.search_vector, words)


def build_customer_condition(words: list[str]) -> ColumnElement[bool]:
    return _build_prefix_condition(DeliveryOrder.search_vector, words)


def select_user_ids(words: list[str]) -> Select[UUID]:
    """Match by name, phone or plate. A statement that uses the result twice evaluates it once."""
    statements = [select(User.id).where(build_user_condition(words))]
    # Matching plates reads every driver, so `words` without a digit are only matched as a name.
    if _has_digit(words):
        has_plate = build_code_condition(DriverProfile.plate, words)
        statements.append(select(DriverProfile.user_id).where(has_plate))
    return select(union_all(*statements).cte())


def apply_search[RowT: Entity](
    statement: Select[RowT], words: list[str], *conditions: ColumnElement[bool]
) -> Select[RowT]:
    """Keep the rows that meet any of the indexed `conditions` for `words`, newest first.

    For `or_`, PostgreSQL reads rows in page order until the page is full. That suits a common name,
    but reads the whole table for a rare one, or for a driver who left long ago. Up to
    MAX_SORTED_MATCH_COUNT of their rows are therefore found in the indexes, and sorted.
    """
    if _is_common_name(words):
        return statement.where(or_(*conditions))
    model = statement.column_descriptions[0]["entity"]
    key_selects = [select(model.created_at, model.id).where(condition) for condition in conditions]
    keys = union_all(*key_selects).limit(MAX_SORTED_MATCH_COUNT + 1).subquery()
    match_count = db.session.execute(select(func.count()).select_from(keys)).scalar_one()
    if match_count > MAX_SORTED_MATCH_COUNT:
        return statement.where(or_(*conditions))
    # The keys are sorted before the join, so that only the page's rows are read from the table.
    matches = select(keys).distinct().order_by(*map(desc, keys.columns)).subquery()
    return statement.join(matches, matches.c.id == model.id).order_by(*map(desc, matches.columns))


def _is_common_name(words: list[str]) -> bool:
    if _has_digit(words):
        return False
    user_ids = select(User.id).where(build_user_condition(words))
    return db.session.scalar(user_ids.offset(MAX_RARE_NAME_USER_COUNT).limit(1)) is not None


def _has_digit(words: list[str]) -> bool:
    return any(character.isdecimal() for character in "".join(words))


def _build_prefix_condition(vector: Mapped[str | None], words: list[str]) -> ColumnElement[bool]:
    """Match a name whose words, or a phone whose digits, start with `words`."""
    terms = " & ".join(f"{word}:*" for word in words)
    query = "".join(words)
    if query.isdecimal() and (digits := normalize_partial_phone(query)):
        terms = f"{digits}:* | {COUNTRY_CODE}{digits}:*"
    return vector.bool_op("@@")(func.to_tsquery(SEARCH_CONFIGURATION, fold_arabic_letters(terms)))
