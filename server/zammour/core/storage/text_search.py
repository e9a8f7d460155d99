from typing import Any

from sqlalchemy import ColumnElement, Computed, Text, column, func, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

ARABIC_VOWEL_MARKS = "\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652"
SEARCH_CONFIGURATION = text("'simple'")


def fold_arabic_letters(value: Any) -> ColumnElement[str]:
    """Merge the spellings of alef, final yeh and teh marbuta, and remove vowel marks."""
    return func.translate(value, "أإآىة" + ARABIC_VOWEL_MARKS, "ااايه")


def define_search_vector(name_column: str, phone_column: str) -> Mapped[Any]:
    """Return a column that PostgreSQL generates from a name's words and a phone's digits."""
    name, phone = column(name_column, Text), column(phone_column, Text)
    document = fold_arabic_letters(func.coalesce(name, "") + func.replace(phone, "+", " "))
    vector = func.to_tsvector(SEARCH_CONFIGURATION, document)
    return mapped_column(TSVECTOR, Computed(vector, persisted=True), deferred=True)
