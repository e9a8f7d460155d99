"""Filters the console's lists by the `query` parameter."""

import re
from typing import Any
from uuid import UUID

from flask import request
from sqlalchemy import ColumnElement, CompoundSelect, func, select, union_all
from sqlalchemy.orm import Mapped
from wtforms import Form, HiddenField, SearchField

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import DEFAULT_CALLING_CODE, normalize_partial_phone
from zammour.core.storage.text_search import (
    ARABIC_VOWEL_MARKS,
    SEARCH_CONFIGURATION,
    fold_arabic_letters,
)
from zammour.core.text import normalize_code, normalize_digits
from zammour.deliveries.models import DeliveryOrder
from zammour.drivers.models import DriverProfile

MAX_QUERY_LENGTH = 80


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


def select_user_ids(words: list[str]) -> CompoundSelect[UUID]:
    """Match by name, phone or plate."""
    statements = [select(User.id).where(build_user_condition(words))]
    # Matching plates reads every driver, so `words` without a digit are only matched as a name.
    if any(character.isdecimal() for character in "".join(words)):
        has_plate = build_code_condition(DriverProfile.plate, words)
        statements.append(select(DriverProfile.user_id).where(has_plate))
    return union_all(*statements)


def _build_prefix_condition(vector: Mapped[str | None], words: list[str]) -> ColumnElement[bool]:
    """Match a name whose words, or a phone whose digits, start with `words`."""
    terms = " & ".join(f"{word}:*" for word in words)
    query = "".join(words)
    if query.isdecimal() and (digits := normalize_partial_phone(query)):
        terms = f"{digits}:* | {DEFAULT_CALLING_CODE.lstrip('+')}{digits}:*"
    return vector.bool_op("@@")(func.to_tsquery(SEARCH_CONFIGURATION, fold_arabic_letters(terms)))
