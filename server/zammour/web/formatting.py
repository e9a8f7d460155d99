"""Jinja filters. Each follows the request's language and uses Western digits."""

from datetime import date, datetime, timedelta

import babel
import phonenumbers
from babel import dates, numbers
from flask_babel import get_locale, get_timezone, gettext

from zammour.accounts.models import User
from zammour.accounts.names import get_first_name, get_initial
from zammour.core.locales import Locale, get_request_locale
from zammour.core.runtime.clock import get_now
from zammour.core.text import isolate_phone_numbers
from zammour.pricing.fares import METERS_PER_KM
from zammour.pricing.formatting import format_dollar_equivalent, format_fare, format_money

# ar_LB has the month names that Lebanon uses.
DATE_LOCALES = {Locale.EN: babel.Locale("en"), Locale.AR: babel.Locale("ar", "LB")}
MIN_COMPACT_NUMBER = 1_000_000
RELATIVE_TIME_UNITS = (timedelta(days=1), timedelta(hours=1), timedelta(minutes=1))


def format_number(number: int) -> str:
    return f"{number:,}"


def format_compact_number(number: int) -> str:
    """Abbreviate from a million, as in "402.6M"."""
    if number < MIN_COMPACT_NUMBER:
        return format_number(number)
    return numbers.format_compact_decimal(number, locale=get_request_locale(), fraction_digits=1)


def format_percent(percent: int | None) -> str:
    return "–" if percent is None else f"{percent}%"


def format_distance(distance_meters: int) -> str:
    distance = f"{distance_meters / METERS_PER_KM:.1f}"
    return gettext("%(distance)s km", distance=distance)


def format_phone(e164_phone: str) -> str:
    number = phonenumbers.parse(e164_phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def format_user_name(user: User) -> str:
    """Fall back to the phone before registration, and to a fixed text after deletion."""
    return user.name or (format_phone(user.phone) if user.phone else gettext("Deleted account"))


def format_time(value: datetime) -> str:
    return format_datetime(value, "HH:mm")


def format_datetime(value: datetime, pattern: str = "d MMM y · HH:mm") -> str:
    return dates.format_datetime(value, pattern, get_timezone(), _get_date_locale())


def format_day(day: date, pattern: str = "d MMM y") -> str:
    return dates.format_date(day, pattern, _get_date_locale())


def format_relative_time(past_time: datetime) -> str:
    """Round down to the largest unit, so that 110 minutes read "1 hour ago"."""
    elapsed_time = get_now() - past_time
    locale = _get_date_locale()
    for unit in RELATIVE_TIME_UNITS:
        if elapsed_time >= unit:
            offset = -(elapsed_time // unit) * unit
            return dates.format_timedelta(offset, threshold=1, add_direction=True, locale=locale)
    return gettext("Just now")


def format_age(past_time: datetime) -> str:
    """Like format_relative_time, but count the first minute in seconds."""
    seconds = max(0, int((get_now() - past_time).total_seconds()))
    if seconds < 60:
        return gettext("%(seconds)s s ago", seconds=seconds)
    return format_relative_time(past_time)


def _get_date_locale() -> babel.Locale:
    return DATE_LOCALES[Locale(get_locale().language)]


TEMPLATE_FILTERS = (
    format_age,
    format_number,
    format_compact_number,
    format_percent,
    format_money,
    format_fare,
    format_dollar_equivalent,
    format_distance,
    format_phone,
    format_user_name,
    get_first_name,
    get_initial,
    isolate_phone_numbers,
    format_day,
    format_time,
    format_datetime,
    format_relative_time,
)
