from datetime import UTC, datetime, timedelta

import pytest
from flask import current_app, render_template_string

from zammour.core.runtime.clock import get_now

SUMMER_NIGHT = datetime(2026, 7, 4, 21, 30, tzinfo=UTC)


def apply_filter(filter_name, value, language):
    with current_app.test_request_context(headers={"Accept-Language": language}):
        return render_template_string("{{ value | " + filter_name + " }}", value=value)


@pytest.mark.parametrize(
    ("filter_name", "value", "language", "expected_text"),
    [
        ("format_money", 220_000, "en", "220,000 LBP"),
        ("format_money", 220_000, "ar", "220,000 ل.ل."),
        ("format_fare(89500)", 250_000, "en", "250,000 LBP (\u2066≈ $2.80\u2069)"),
        ("format_fare(none)", 250_000, "en", "250,000 LBP"),
        ("format_distance", 4_200, "ar", "4.2 كم"),
        ("format_phone", "+96170123456", "ar", "+961 70 123 456"),
        ("format_time", SUMMER_NIGHT, "ar", "00:30"),
        ("format_datetime", SUMMER_NIGHT, "en", "5 Jul 2026 · 00:30"),
        ("format_datetime", SUMMER_NIGHT, "ar", "5 تموز 2026 · 00:30"),
    ],
)
def test_filter_formats_value(filter_name, value, language, expected_text):
    assert apply_filter(filter_name, value, language) == expected_text


@pytest.mark.parametrize(
    ("elapsed_time", "language", "expected_text"),
    [
        (timedelta(seconds=5), "en", "Just now"),
        (timedelta(minutes=55), "en", "55 minutes ago"),
        (timedelta(minutes=110), "en", "1 hour ago"),
        (timedelta(days=15), "en", "2 weeks ago"),
        (timedelta(minutes=5), "ar", "قبل 5 دقائق"),
    ],
)
def test_relative_time_has_largest_whole_unit(elapsed_time, language, expected_text):
    past_time = get_now() - elapsed_time

    assert apply_filter("format_relative_time", past_time, language) == expected_text
