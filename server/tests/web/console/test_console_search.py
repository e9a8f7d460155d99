"""A search has the same results whichever way SearchPlan reads the table."""

from datetime import datetime

import pytest

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver
from dev.factories.rides import HAMRA, create_ride
from dev.factories.stores import create_store
from tests.helpers.console import download_rows, get_ids, get_listed_ids
from zammour.web.console import csv_export, search_plan

THRESHOLDS_BY_PLAN = {
    "sorted_keys": {"SAMPLE_SIZE": 1},
    "scan": {"SAMPLE_SIZE": 1_000},
    "scan_with_lookups": {"SAMPLE_SIZE": 1_000, "MIN_LOOKUP_MATCH_COUNT": 0},
}


@pytest.fixture(autouse=True, params=THRESHOLDS_BY_PLAN)
def select_plan(request, monkeypatch):
    for name, value in THRESHOLDS_BY_PLAN[request.param].items():
        monkeypatch.setattr(search_plan, name, value)


@pytest.mark.parametrize("query", ["احمد", "walid", "03 555 666", "03 555", "b204817", "٢٠٤٨١٧"])
def test_rides_are_found_by_name_phone_or_plate(console, query):
    create_ride()
    rider = create_user(name="أحمد حيدر", phone="+9613555666")
    ride = create_ride(rider=rider, driver=create_driver(name="Walid Karam"))
    ride.driver.plate = "B 204817"

    assert get_listed_ids(console, f"/console/rides?query={query}") == get_ids([ride])


def test_query_without_digit_does_not_match_plate(console):
    ride = create_ride()
    ride.driver.plate = "X 204817"

    assert get_listed_ids(console, "/console/rides?query=x") == []


@pytest.mark.parametrize("query", ["dalia", "76 555 666", "76 555", "cedar"])
def test_orders_are_found_by_customer_or_store(console, query):
    create_delivery()
    store = create_store(name="Cedar Books", coordinate=HAMRA)
    order = create_delivery(store=store, customer_name="Dalia Rizk", customer_phone="+96176555666")

    assert get_listed_ids(console, f"/console/deliveries?query={query}") == get_ids([order])


def test_search_lists_ride_once_when_rider_and_driver_match(console):
    ride = create_ride(rider=create_user(name="Dalia Rizk"), driver=create_driver(name="Ali Rizk"))

    rows = download_rows(console, "/console/rides/export.csv?query=rizk")

    assert [row["Reference"] for row in rows] == get_ids([ride])


def test_search_pages_through_matches_newest_first(console, monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 2)
    rides = [create_ride(rider=create_user(name="Dalia Rizk")) for _ in range(5)]

    rows = download_rows(console, "/console/rides/export.csv?query=rizk")

    assert [row["Reference"] for row in rows] == get_ids(reversed(rides))


def test_search_applies_state_filter(console):
    rider = create_user(name="Dalia Rizk")
    rides = [create_ride(rider=rider, state=state) for state in ("completed", "cancelled")]

    listed_ids = get_listed_ids(console, "/console/rides?query=rizk&state=completed")

    assert listed_ids == get_ids(rides[:1])


def test_search_omits_erased_customer(console):
    order = create_delivery(customer_name="Dalia Rizk")
    order.customer_name = ""

    assert get_listed_ids(console, "/console/deliveries?query=dalia") == []


def test_search_applies_date_filter(console):
    rider = create_user(name="Dalia Rizk")
    times = [datetime.fromisoformat(f"2026-06-0{day}T12:00Z") for day in (7, 8, 9)]
    rides = [create_ride(rider=rider, state="completed", created_at=time) for time in times]

    listed_ids = get_listed_ids(console, "/console/rides?query=rizk&from=2026-06-08&to=2026-06-08")

    assert listed_ids == get_ids([rides[1]])


def test_orders_are_found_by_driver(console):
    create_delivery(state="delivered")
    order = create_delivery(state="delivered", driver=create_driver(name="Walid Karam"))

    assert get_listed_ids(console, "/console/deliveries?query=walid") == get_ids([order])


def test_search_omits_deleted_user(console):
    create_user(name="Dalia Rizk", deleted_at=datetime.fromisoformat("2026-06-07T12:00Z"))

    assert get_listed_ids(console, "/console/users?query=rizk") == []


@pytest.mark.parametrize("section", ["users", "drivers"])
def test_account_is_found_by_name(console, section):
    create_driver()
    driver = create_driver(name="Walid Karam")

    assert get_listed_ids(console, f"/console/{section}?query=walid") == get_ids([driver])
