import re
from datetime import datetime

import pytest
from flask import has_request_context

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from tests.helpers.clock import advance_clock
from tests.helpers.console import download_rows, get_ids, get_listed_ids
from tests.helpers.trips import post_as_driver
from zammour.web.console import csv_export


def test_rides_are_listed_newest_first(console):
    rides = [create_ride(state="completed"), create_ride()]

    assert get_listed_ids(console, "/console/rides") == get_ids(reversed(rides))


@pytest.mark.parametrize(
    ("tab", "state"),
    [
        ("active", "accepted"),
        ("completed", "completed"),
        ("cancelled", "cancelled"),
        ("unaccepted", "expired"),
    ],
)
def test_rides_are_filtered_by_state(console, tab, state):
    rides = {
        name: create_ride(state=name) for name in ("accepted", "completed", "cancelled", "expired")
    }

    assert get_listed_ids(console, f"/console/rides?state={tab}") == get_ids([rides[state]])


def test_search_for_nearest_driver_is_listed_once(console):
    last_ride = create_ride(state="completed")
    create_ride(state="expired", next_ride_id=last_ride.id)

    assert get_listed_ids(console, "/console/rides") == get_ids([last_ride])


@pytest.mark.parametrize(("tab", "expected_count"), [("unaccepted", 1), ("cancelled", 0)])
def test_declined_request_is_listed_as_unaccepted(console, tab, expected_count):
    post_as_driver(create_ride(), "decline")

    assert len(get_listed_ids(console, f"/console/rides?state={tab}")) == expected_count


def test_order_without_driver_is_not_listed_as_cancelled(console):
    create_delivery(state="cancelled", cancel_reason="no_driver")
    order = create_delivery(state="cancelled", cancel_reason="store_cancelled")

    assert get_listed_ids(console, "/console/deliveries?state=cancelled") == get_ids([order])


def test_ride_list_applies_deadlines_without_worker(console):
    ride = create_ride()
    advance_clock(minutes=5)

    assert get_listed_ids(console, "/console/rides?state=unaccepted") == get_ids([ride])


def test_order_list_applies_deadlines_without_worker(console):
    order = create_delivery(state="searching")
    advance_clock(minutes=40)

    assert get_listed_ids(console, "/console/deliveries?state=unaccepted") == get_ids([order])


def test_export_applies_deadlines_without_worker(console):
    create_ride()
    advance_clock(minutes=5)

    assert [row["Status"] for row in download_rows(console)] == ["Not answered"]


def test_date_filter_covers_whole_beirut_days(console):
    times = ("06-08T23:59", "06-09T00:00", "06-09T23:59", "06-10T00:00")
    rides = [create_ride(created_at=datetime.fromisoformat(f"2026-{time}+03:00")) for time in times]

    listed_ids = get_listed_ids(console, "/console/rides?from=2026-06-09&to=2026-06-09")

    assert listed_ids == get_ids([rides[2], rides[1]])


@pytest.mark.parametrize("day", ["tomorrow", "1999-12-31", "9999-12-31"])
def test_date_filter_rejects_unsupported_day(console, day):
    assert console.get(f"/console/rides?to={day}").status_code == 404


@pytest.mark.parametrize(
    ("name", "value"), [("state", "completed"), ("query", "maya"), ("from", "2026-06-09")]
)
def test_filter_form_shows_submitted_value(console, name, value):
    page = console.get(f"/console/rides?{name}={value}").text

    assert re.search(f'name="{name}"[^>]* value="{value}"', page)


def test_unread_export_leaves_no_request_context(console):
    response = console.get("/console/rides/export.csv")

    assert (response.status_code, has_request_context()) == (200, False)


def test_export_marks_arabic_as_utf8(console):
    create_ride(rider=create_user(name="فاطمة حيدر"))

    data = console.get("/console/rides/export.csv").data

    assert data.startswith(b"\xef\xbb\xbf")
    assert "فاطمة حيدر".encode() in data


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("=SUM(A1)", "'=SUM(A1)"),
        ("+Maya", "'+Maya"),
        ("-Maya", "'-Maya"),
        (" @Maya", "' @Maya"),
        ("Maya;=A1", "Maya;'=A1"),
        ("007", "'007"),
        ("1/2", "'1/2"),
        ('Maya, "M"\nKhoury', 'Maya, "M"\nKhoury'),
    ],
)
def test_export_keeps_user_text_as_text(console, name, expected_cell):
    create_ride(rider=create_user(name=name))

    assert [row["Rider"] for row in download_rows(console)] == [expected_cell]


def test_exported_phone_is_neither_number_nor_formula(console):
    create_delivery(customer_phone="+9613123456")

    [row] = download_rows(console, "/console/deliveries/export.csv")

    assert row["Customer's phone"] == "(+961) 3 123 456"


def test_export_has_local_times_and_plain_amounts(console):
    create_ride(state="completed", created_at=datetime.fromisoformat("2026-06-08T21:30Z"))

    [row] = download_rows(console)

    assert (row["Requested"], row["Fare, LBP"]) == ("2026-06-09 00:30:00", "220000")


def test_export_applies_filters_across_batches(console, monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 2)
    create_ride(state="cancelled")
    rides = [create_ride(state="completed") for _ in range(5)]

    rows = download_rows(console, "/console/rides/export.csv?state=completed")

    assert [row["Reference"] for row in rows] == get_ids(reversed(rides))
