"""Jinja filters. Each follows the request's language and uses Western digits."""

from datetime import datetime, timedelta

import phonenumbers
from babel import dates
from flask_babel import gettext

from zammour.core.clock import get_now
from zammour.core.config import get_settings
from zammour.core.locales import Locale, get_request_locale

# ar_LB has the month names that Lebanon uses.
DATE_LOCALES = {Locale.EN: "en", Locale.AR: "ar_LB"}


def format_number(number: int) -> str:
    return f"{number:,}"


def format_money(amount_lbp: int) -> str:
    return gettext("%(amount)s LBP", amount=format_number(amount_lbp))


def format_distance(distance_meters: int) -> str:
    return gettext("%(distance)s km", distance=f"{distance_meters / 1000:.1f}")


def format_phone(e164_phone: str) -> str:
    number = phonenumbers.parse(e164_phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def format_datetime(value: datetime, pattern: str = "d MMM y · HH:mm") -> str:
    """Format `value` in the country's time zone."""
    time_zone = dates.get_timezone(get_settings().time_zone)
    return dates.format_datetime(value, pattern, time_zone, _get_date_locale())


def format_relative_time(past_time: datetime) -> str:
    elapsed_time = get_now() - past_time
    if elapsed_time < timedelta(minutes=1):
        return gettext("Just now")
    return dates.format_timedelta(-elapsed_time, add_direction=True, locale=_get_date_locale())


def _get_date_locale() -> str:
    return DATE_LOCALES[get_request_locale()]


TEMPLATE_FILTERS = (
    format_number,
    format_money,
    format_distance,
    format_phone,
    format_datetime,
    format_relative_time,
)
