from typing import Any

from sqlalchemy import ColumnElement, func

ARABIC_VOWEL_MARKS = "\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652"


def fold_arabic_letters(value: Any) -> ColumnElement[str]:
    """Merge the spellings of alef, final yeh and teh marbuta, and remove vowel marks."""
    return func.translate(value, "أإآىة" + ARABIC_VOWEL_MARKS, "ااايه")
