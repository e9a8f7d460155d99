"""Jinja filters. Each follows the request's language and uses Western digits."""

from datetime import datetime, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

import phonenumbers
from babel import dates

from zammour.core.locales import Locale
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.pricing.fares import METERS_PER_KM
from zammour.web.messages import get_page_locale, gettext

# ar_LB has the month names that Lebanon uses.
DATE_LOCALES = {Locale.EN: "en", Locale.AR: "ar_LB"}
MONTH_NAMES = {
    locale: dict(dates.get_month_names("abbreviated", locale=date_locale))
    for locale, date_locale in DATE_LOCALES.items()
}
RELATIVE_TIME_UNITS = (timedelta(days=1), timedelta(hours=1), timedelta(minutes=1))


def format_number(number: int) -> str:
    return f"{number:,}"


def format_money(amount_lbp: int) -> str:
    return gettext("%(amount)s LBP", amount=format_number(amount_lbp))


def format_distance(distance_meters: int) -> str:
    distance = f"{distance_meters / METERS_PER_KM:.1f}"
    return gettext("%(distance)s km", distance=distance)


# A console list is rendered again for each item that the reviewer opens.
@lru_cache(maxsize=256)
def format_phone(e164_phone: str) -> str:
    number = phonenumbers.parse(e164_phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def format_time(value: datetime) -> str:
    return f"{_convert_to_local_time(value):%H:%M}"


def format_datetime(value: datetime) -> str:
    time = _convert_to_local_time(value)
    month_name = MONTH_NAMES[get_page_locale()][time.month]
    return f"{time.day} {month_name} {time.year} · {time.hour:02}:{time.minute:02}"


def format_relative_time(past_time: datetime) -> str:
    elapsed_time = get_now() - past_time
    for unit in RELATIVE_TIME_UNITS:
        if elapsed_time >= unit:
            return _format_elapsed_time(elapsed_time // unit, unit, get_page_locale())
    return gettext("Just now")


def _convert_to_local_time(value: datetime) -> datetime:
    return value.astimezone(ZoneInfo(get_settings().time_zone))


@lru_cache(maxsize=1024)
def _format_elapsed_time(unit_count: int, unit: timedelta, locale: Locale) -> str:
    return dates.format_timedelta(
        -unit_count * unit, threshold=1, add_direction=True, locale=DATE_LOCALES[locale]
    )


TEMPLATE_FILTERS = (
    format_number,
    format_money,
    format_distance,
    format_phone,
    format_time,
    format_datetime,
    format_relative_time,
)
