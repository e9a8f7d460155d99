"""The app's privacy and deletion texts, which `npm run build:web` copies to app_locales/."""

import json
import re
from functools import reduce
from operator import getitem
from pathlib import Path
from typing import Any

from babel import Locale as BabelLocale

from zammour.core.locales import Locale, get_request_locale

LOCALES_DIRECTORY = Path(__file__).with_name("app_locales")
TEXTS_BY_LOCALE = {
    locale: json.loads((LOCALES_DIRECTORY / f"{locale}.json").read_bytes()) for locale in Locale
}
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")


def get_app_text(key: str, **values: Any) -> str:
    """`key` is dotted, and `count` selects a plural form, as in the app."""
    locale = get_request_locale()
    if "count" in values:
        key += f"_{BabelLocale.parse(locale.value).plural_form(values['count'])}"
    text = reduce(getitem, key.split("."), TEXTS_BY_LOCALE[locale])
    return PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), text)


def list_privacy_topics() -> list[str]:
    texts = TEXTS_BY_LOCALE[Locale.EN]["privacy"]
    return [name for name, value in texts.items() if isinstance(value, dict)]
