"""Filters the lists of users and stores by the `query` parameter."""

import re

from flask import request
from sqlalchemy import ColumnElement, Index, func, select, text
from sqlalchemy.orm import aliased

from zammour.accounts.models import User
from zammour.core.storage.text_search import ARABIC_VOWEL_MARKS, fold_arabic_letters
from zammour.core.text import normalize_digits
from zammour.stores.models import Store

MAX_QUERY_LENGTH = 80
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


def build_store_conditions(words: list[str]) -> list[ColumnElement[bool]]:
    name = fold_arabic_letters(Store.name)
    return [name.icontains(fold_arabic_letters(word)) for word in words]


def build_matching_users(words: list[str]) -> type[User]:
    """Return an alias of User that has the accounts whose name or phone starts with `words`."""
    query = func.to_tsquery(SEARCH_CONFIGURATION, fold_arabic_letters(_build_search_terms(words)))
    matches = select(User).where(SEARCH_VECTOR.bool_op("@@")(query))
    # Without MATERIALIZED, PostgreSQL may walk the whole table in page order for a rare name.
    return aliased(User, matches.cte().prefix_with("MATERIALIZED"))


def _build_search_terms(words: list[str]) -> str:
    if "".join(words).isdecimal() and (digits := "".join(words).lstrip("0")):
        digits = re.sub(f"^{COUNTRY_CODE}0", COUNTRY_CODE, digits)
        return f"{digits}:* | {COUNTRY_CODE}{digits}:*"
    return " & ".join(f"{word}:*" for word in words)
