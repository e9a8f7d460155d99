from enum import StrEnum
from typing import TypedDict

from flask import g, has_request_context, request


class Locale(StrEnum):
    EN = "en"
    AR = "ar"


class LocalizedText(TypedDict):
    en: str
    ar: str


def get_request_locale() -> Locale:
    """Return `g.locale` if a web page's toggle set it, and otherwise follow Accept-Language."""
    if not has_request_context():
        return Locale.EN
    return g.get("locale") or Locale(request.accept_languages.best_match(Locale, Locale.EN))
