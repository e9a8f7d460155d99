"""gettext for HTML. Flask-Babel finds its catalogue anew for each string, so these are memoised."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from functools import cache, lru_cache

import flask_babel
from markupsafe import Markup

from zammour.core.locales import Locale, get_request_locale

page_locale: ContextVar[Locale | None] = ContextVar("page_locale", default=None)


def get_page_locale() -> Locale:
    return page_locale.get() or get_request_locale()


@contextmanager
def bind_page_locale() -> Iterator[None]:
    """Spare a page's hundred strings and times the lookup through Flask's context proxies."""
    token = page_locale.set(get_request_locale())
    try:
        yield
    finally:
        page_locale.reset(token)


def gettext(message: str, **values: object) -> Markup:
    """Translate `message` into the request's language, and insert the escaped `values`."""
    translation = _get_translation(get_page_locale(), message)
    return translation % values if values else translation


def ngettext(singular: str, plural: str, count: int, **values: object) -> Markup:
    translation = _get_plural_translation(get_page_locale(), singular, plural, count)
    return translation % {"num": count, **values}


def lazy_gettext(message: str) -> flask_babel.LazyString:
    return flask_babel.LazyString(gettext, message)


@cache
def _get_translation(locale: Locale, message: str) -> Markup:
    with flask_babel.force_locale(locale):
        return Markup(flask_babel.get_translations().gettext(message))


@lru_cache(maxsize=1024)
def _get_plural_translation(locale: Locale, singular: str, plural: str, count: int) -> Markup:
    with flask_babel.force_locale(locale):
        return Markup(flask_babel.get_translations().ngettext(singular, plural, count))
