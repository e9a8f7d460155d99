"""Finds accounts by the start of each word of the name, or the start of the phone number."""

import re
from typing import Any

from sqlalchemy import ColumnElement, Index, func, select, text
from sqlalchemy.orm import aliased

from zammour.accounts.models import User
from zammour.core.pagination import Cursor, Page, fetch_page
from zammour.core.text import normalize_digits

ARABIC_VOWEL_MARKS = "\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652"
COUNTRY_CODE = "961"
SEARCH_CONFIGURATION = text("'simple'")


def _fold_arabic_letters(value: Any) -> ColumnElement[str]:
    """Merge the spellings of alef, final yeh and teh marbuta, and remove vowel marks."""
    return func.translate(value, "أإآىة" + ARABIC_VOWEL_MARKS, "ااايه")


SEARCH_VECTOR = func.to_tsvector(
    SEARCH_CONFIGURATION,
    _fold_arabic_letters(func.coalesce(User.name, "") + func.replace(User.phone, "+", " ")),
)
Index("ix_users_search", SEARCH_VECTOR, postgresql_using="gin")


def search_users(query: str, cursor: Cursor | None) -> Page[User]:
    """List the accounts that match `query`, or all of them if it is empty, newest first."""
    statement = select(User).where(User.deleted_at.is_(None))
    if search_terms := _build_search_terms(query):
        search_query = func.to_tsquery(SEARCH_CONFIGURATION, _fold_arabic_letters(search_terms))
        matches = statement.where(SEARCH_VECTOR.bool_op("@@")(search_query))
        # Without MATERIALIZED, PostgreSQL may walk the whole table in page order for a rare name.
        statement = select(aliased(User, matches.cte().prefix_with("MATERIALIZED")))
    return fetch_page(statement, cursor)


def _build_search_terms(query: str) -> str:
    words = re.findall(rf"(?:[^\W_]|[{ARABIC_VOWEL_MARKS}])+", normalize_digits(query))
    if "".join(words).isdecimal() and (digits := "".join(words).lstrip("0")):
        return f"{digits}:* | {COUNTRY_CODE}{digits}:*"
    return " & ".join(f"{word}:*" for word in words)
