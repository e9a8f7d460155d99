"""Filters the console's lists by the `query` parameter."""

import re
from typing import Any
from uuid import UUID

from flask import request
from flask_wtf import FlaskForm
from sqlalchemy import (
    ColumnElement,
    Index,
    Select,
    any_,
    func,
    or_,
    select,
    text,
    union_all,
)
from wtforms import HiddenField, SearchField

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_partial_phone
from zammour.core.storage.database import Entity, db
from zammour.core.storage.text_search import ARABIC_VOWEL_MARKS, fold_arabic_letters
from zammour.core.text import normalize_digits
from zammour.deliveries.models import DeliveryOrder
from zammour.drivers.models import DriverProfile

MAX_QUERY_LENGTH = 80
MAX_SORTED_MATCH_COUNT = 1_000
COUNTRY_CODE = "961"
SEARCH_CONFIGURATION = text("'simple'")


def _build_search_vector(name: Any, phone: Any) -> ColumnElement[Any]:
    document = fold_arabic_letters(func.coalesce(name, "") + func.replace(phone, "+", " "))
    return func.to_tsvector(SEARCH_CONFIGURATION, document)


USER_VECTOR = _build_search_vector(User.name, User.phone)
CUSTOMER_VECTOR = _build_search_vector(DeliveryOrder.customer_name, DeliveryOrder.customer_phone)
Index("ix_users_search", USER_VECTOR, postgresql_using="gin")
Index("ix_delivery_orders_search", CUSTOMER_VECTOR, postgresql_using="gin")


class SearchForm(FlaskForm):
    """A list's query string. The hidden fields keep its tab and its order across a search."""

    query = SearchField(default="")
    state = HiddenField()
    sort = HiddenField()
    order = HiddenField()

    def __init__(self) -> None:
        super().__init__(request.args, meta={"csrf": False})


def get_search_words() -> list[str]:
    query = normalize_digits(SearchForm().query.data[:MAX_QUERY_LENGTH])
    return re.findall(rf"(?:[^\W_]|[{ARABIC_VOWEL_MARKS}])+", query)


def build_name_conditions(column: Any, words: list[str]) -> list[ColumnElement[bool]]:
    return [fold_arabic_letters(column).icontains(fold_arabic_letters(word)) for word in words]


def build_code_condition(column: Any, words: list[str]) -> ColumnElement[bool]:
    """Match a part of a plate or a licence number, whatever its separators."""
    return func.translate(column, " -/.", "").icontains("".join(words))


def build_user_condition(words: list[str]) -> ColumnElement[bool]:
    return _build_prefix_condition(USER_VECTOR, words)


def build_customer_condition(words: list[str]) -> ColumnElement[bool]:
    return _build_prefix_condition(CUSTOMER_VECTOR, words)


def select_user_ids(words: list[str]) -> Select[UUID]:
    """Match by name, phone or plate. A statement that uses the result twice evaluates it once."""
    statements = [select(User.id).where(build_user_condition(words))]
    # Matching plates reads every driver, so `words` without a digit are only matched as a name.
    if re.search(r"\d", "".join(words)):
        has_plate = build_code_condition(DriverProfile.plate, words)
        statements.append(select(DriverProfile.user_id).where(has_plate))
    return select(union_all(*statements).cte())


def combine_indexed_conditions(
    model: type[Entity], *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Return the equivalent of `or_(*conditions)` for a paged list of `model`.

    For `or_`, PostgreSQL reads rows in page order until the page is full, which is the whole table
    for a rare name. Up to MAX_SORTED_MATCH_COUNT matches are therefore selected by ID, and sorted.
    """
    ids = union_all(*(select(model.id).where(condition) for condition in conditions))
    if db.session.scalar(ids.offset(MAX_SORTED_MATCH_COUNT).limit(1)):
        return or_(*conditions)
    # PostgreSQL evaluates an array before the outer query, whereas it plans `in_` as a join.
    return model.id == any_(func.array(ids.scalar_subquery()))


def _build_prefix_condition(vector: ColumnElement[Any], words: list[str]) -> ColumnElement[bool]:
    """Match a name whose words, or a phone whose digits, start with `words`."""
    terms = " & ".join(f"{word}:*" for word in words)
    query = "".join(words)
    if query.isdecimal() and (digits := normalize_partial_phone(query)):
        terms = f"{digits}:* | {COUNTRY_CODE}{digits}:*"
    return vector.bool_op("@@")(func.to_tsquery(SEARCH_CONFIGURATION, fold_arabic_letters(terms)))
