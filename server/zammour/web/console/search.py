"""Filters the console's lists by the `query` parameter."""

import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask import request
from sqlalchemy import ColumnElement, CompoundSelect, Index, func, select, text
from sqlalchemy.orm import aliased

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_partial_phone
from zammour.core.storage.database import db
from zammour.core.storage.text_search import ARABIC_VOWEL_MARKS, fold_arabic_letters
from zammour.core.text import normalize_digits
from zammour.drivers.models import DriverProfile

MAX_QUERY_LENGTH = 80
MAX_LISTED_ID_COUNT = 1_000
COUNTRY_CODE = "961"
SEARCH_CONFIGURATION = text("'simple'")
SEARCH_VECTOR = func.to_tsvector(
    SEARCH_CONFIGURATION,
    fold_arabic_letters(func.coalesce(User.name, "") + func.replace(User.phone, "+", " ")),
)
Index("ix_users_search", SEARCH_VECTOR, postgresql_using="gin")


def get_search_words() -> list[str]:
    query = normalize_digits(request.args.get("query", "")[:MAX_QUERY_LENGTH])
    return re.findall(rf"(?:[^\W_]|[{ARABIC_VOWEL_MARKS}])+", query)


def parse_phone_digits(words: list[str]) -> str | None:
    """Return the digits of `words` without a trunk prefix, or None if they contain a letter."""
    digits = "".join(words).lstrip("0")
    return normalize_partial_phone(digits) if digits.isdecimal() else None


def build_name_conditions(column: Any, words: list[str]) -> list[ColumnElement[bool]]:
    return [fold_arabic_letters(column).icontains(fold_arabic_letters(word)) for word in words]


def build_code_condition(column: Any, words: list[str]) -> ColumnElement[bool]:
    """Match a part of a plate or a licence number, whatever its separators."""
    return func.translate(column, " -/.", "").icontains("".join(words))


def build_matching_users(words: list[str]) -> type[User]:
    """Return an alias of User that has the accounts whose name or phone starts with `words`."""
    matches = select(User).where(_build_user_condition(words))
    # Without MATERIALIZED, PostgreSQL may walk the whole table in page order for a rare name.
    return aliased(User, matches.cte().prefix_with("MATERIALIZED"))


def find_matching_user_ids(words: list[str]) -> Sequence[UUID] | CompoundSelect[UUID]:
    """Match by name, phone or plate, and return an argument for `in_`.

    A few IDs are returned as a list, for which PostgreSQL uses the jobs' indexes by user.
    """
    statement = (
        select(User.id)
        .where(_build_user_condition(words))
        .union_all(
            select(DriverProfile.user_id).where(build_code_condition(DriverProfile.plate, words))
        )
    )
    user_ids = db.session.scalars(statement.limit(MAX_LISTED_ID_COUNT + 1)).all()
    return user_ids if len(user_ids) <= MAX_LISTED_ID_COUNT else statement


def _build_user_condition(words: list[str]) -> ColumnElement[bool]:
    terms = " & ".join(f"{word}:*" for word in words)
    if digits := parse_phone_digits(words):
        terms = f"{digits}:* | {COUNTRY_CODE}{digits}:*"
    return SEARCH_VECTOR.bool_op("@@")(
        func.to_tsquery(SEARCH_CONFIGURATION, fold_arabic_letters(terms))
    )
