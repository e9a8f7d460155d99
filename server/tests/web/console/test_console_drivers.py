from importlib import import_module

import pytest
from sqlalchemy import text

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver
from dev.factories.rides import create_ride
from tests.helpers.clients import create_client
from tests.helpers.console import (
    get_alerts,
    get_hidden_value,
    get_ids,
    get_listed_ids,
    list_audit_entries,
)
from tests.helpers.trips import post_as_driver, post_as_rider
from zammour.core.storage.database import db
from zammour.drivers.service import add_driver_rating, lock_driver_profile
from zammour.rides.models import RatingReason
from zammour.web.console.driver_table import select_driver_rows
from zammour.web.console.labels import RATING_REASONS


def test_statistics_follow_drivers_answers():
    driver = create_driver()
    create_delivery(state="delivered", driver=driver)
    post_as_driver(create_ride(driver=driver), "decline")
    post_as_rider(create_ride(driver=driver), "cancel")
    ride = create_ride(driver=driver)
    post_as_driver(ride, "accept")
    post_as_driver(ride, "cancel")

    row = db.session.execute(select_driver_rows()).one()

    assert (row.job_count, row.acceptance_percent, row.cancelled_count) == (1, 67, 1)


def test_migration_counts_earlier_rides():
    driver = create_driver()
    ride = create_ride(state="completed", driver=driver)
    create_ride(state="expired", driver=driver)
    create_ride(state="cancelled", driver=driver)
    create_ride(
        state="cancelled", driver=driver, cancelled_by="driver", assigned_at=ride.assigned_at
    )
    migration = import_module(
        "zammour.migrations.versions.202701091600_store_operations_statistics"
    )

    db.session.execute(text(migration.COUNT_PAST_JOBS))

    row = db.session.execute(select_driver_rows()).one()
    assert (row.job_count, row.acceptance_percent, row.cancelled_count) == (1, 67, 1)


@pytest.mark.parametrize(("order", "expected_indices"), [("", [2, 1, 0]), ("ascending", [1, 2, 0])])
def test_unrated_drivers_sort_last_by_rating(console, order, expected_indices):
    drivers = [create_driver() for _ in range(3)]
    add_driver_rating(drivers[1].id, 3)
    add_driver_rating(drivers[2].id, 5)

    listed_ids = get_listed_ids(console, f"/console/drivers?sort=rating&order={order}")

    assert listed_ids == get_ids(drivers[index] for index in expected_indices)


def test_deleted_driver_is_not_listed(console):
    driver, deleted_driver = create_driver(), create_driver()
    create_client(deleted_driver).delete("/me")

    assert get_listed_ids(console, "/console/drivers?sort=name") == get_ids([driver])


def test_pages_list_each_driver_once(console):
    drivers = [create_driver() for _ in range(21)]

    assert sorted(get_listed_ids(console, "/console/drivers")) == sorted(get_ids(drivers))


@pytest.mark.parametrize("query", ["b 2048", "5550123"])
def test_drivers_are_found_by_plate_or_licence(console, query):
    _, driver = create_driver(), create_driver()
    profile = lock_driver_profile(driver.id)
    profile.plate, profile.licence_number = "B 204817", "5550123"

    assert get_listed_ids(console, f"/console/drivers?query={query}") == get_ids([driver])


def test_search_form_keeps_selected_tab(console):
    assert get_hidden_value(console.get("/console/drivers?state=owing"), "state") == "owing"


def test_vehicle_edit_is_normalized_and_audited(console):
    driver = create_driver()

    console.submit_form(
        f"/console/drivers/{driver.id}", {"plate": "b-٢٠٤٨", "vehicle_colour": "blue"}
    )

    [entry] = list_audit_entries()
    assert lock_driver_profile(driver.id).plate == "B 2048"
    assert entry.details["changes"] == {
        "plate": ["M 482913", "B 2048"],
        "vehicle_colour": ["red", "blue"],
    }


def test_plate_without_digits_is_rejected(console):
    fields = {"plate": "none", "vehicle_colour": "blue"}

    response = console.submit_form(f"/console/drivers/{create_driver().id}", fields)

    assert get_alerts(response) == ["Enter the plate's letter and digits."]


def test_driver_page_shows_cash_owed(console):
    order = create_delivery(state="delivered", collect_amount_lbp=750_000, debt="cash")

    assert "750,000 LBP" in console.get(f"/console/drivers/{order.driver_id}").text


def test_driver_page_shows_rating_reasons(console):
    [reason, *_] = RatingReason
    ride = create_ride(state="completed", rating=2, rating_reasons=[reason])

    assert str(RATING_REASONS[reason]) in console.get(f"/console/drivers/{ride.driver_id}").text
