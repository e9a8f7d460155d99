"""Worked examples of the overview's figures. The factory's ride costs 220,000 LBP in Beirut."""

from dataclasses import replace
from datetime import date, datetime, timedelta

import pytest

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import SAMPLE_TRIP, create_ride
from dev.factories.stores import TRIPOLI
from tests.helpers.clock import advance_clock, set_clock
from tests.helpers.trips import list_nearby_drivers, request_ride, run_task
from zammour.core.runtime.clock import get_now
from zammour.reports.daily_reports import store_daily_reports
from zammour.reports.fleet import store_online_counts
from zammour.reports.overview import build_overview


@pytest.fixture(autouse=True)
def start_at_noon(app_context):
    set_clock("2026-06-10T12:00+03:00")


def create_ended_ride(iso_time, **columns):
    return create_ride(state="completed", ended_at=datetime.fromisoformat(iso_time), **columns)


def get_ride_counts_by_day():
    totals_by_day = build_overview(7).totals_by_day
    return {day: totals.ride_count for day, totals in totals_by_day.items() if totals.ride_count}


def test_only_completed_jobs_count_with_their_fares():
    for state in ("completed", "completed", "cancelled", "in_progress"):
        create_ride(state=state, final_fare_lbp=220_000)
    create_delivery(state="delivered", fee_lbp=150_000, collect_amount_lbp=900_000)
    create_delivery(state="cancelled", fee_lbp=150_000)

    totals = build_overview(1).totals

    assert (totals.ride_count, totals.delivery_count, totals.fare_lbp) == (2, 1, 590_000)


def test_dollar_total_uses_each_jobs_own_rate():
    create_ride(state="completed", lbp_per_usd=110_000)
    create_ride(state="completed", lbp_per_usd=55_000)
    create_ride(state="completed", lbp_per_usd=None)

    assert build_overview(1).totals.calculate_fare_usd(22_000) == 2 + 4 + 10


def test_acceptance_ignores_requests_withdrawn_before_an_answer():
    create_ride(state="completed")
    create_ride(state="cancelled", assigned_at=get_now())
    create_ride(state="expired")
    create_ride(state="cancelled", cancelled_by="driver", cancel_reason="declined")
    create_delivery(state="cancelled", cancel_reason="no_driver")
    create_ride(state="cancelled")

    assert build_overview(1).totals.acceptance_percent == 40


def test_search_through_several_drivers_is_one_request():
    create_ride(state="expired", next_ride_id=create_ride(state="completed").id)

    assert build_overview(1).totals.acceptance_percent == 100


def test_pickup_time_is_median_across_days():
    for day, minutes in [(8, 2), (9, 4), (10, 30)]:
        create_ended_ride(
            f"2026-06-{day:02}T09:00Z", arrived_at=get_now() + timedelta(minutes=minutes)
        )

    assert build_overview(7).totals.median_pickup_minutes == 4


@pytest.mark.parametrize(
    ("day", "start", "end"),
    [
        (date(2026, 6, 8), "2026-06-07T21:00Z", "2026-06-08T21:00Z"),
        (date(2026, 1, 8), "2026-01-07T22:00Z", "2026-01-08T22:00Z"),
        (date(2026, 3, 29), "2026-03-28T22:00Z", "2026-03-29T21:00Z"),
        (date(2026, 10, 24), "2026-10-23T21:00Z", "2026-10-24T22:00Z"),
    ],
    ids=["summer", "winter", "23 hours", "25 hours"],
)
def test_day_follows_beirut_midnight(day, start, end):
    set_clock(f"{day + timedelta(days=2)}T12:00Z")
    for boundary in map(datetime.fromisoformat, (start, end)):
        create_ride(state="completed", ended_at=boundary - timedelta(seconds=1))
        create_ride(state="completed", ended_at=boundary)

    one_day = timedelta(days=1)
    assert get_ride_counts_by_day() == {day - one_day: 1, day: 2, day + one_day: 1}


@pytest.mark.parametrize(("day_count", "expected_count"), [(1, 1), (7, 3), (30, 5)])
def test_period_includes_today_and_whole_earlier_days(day_count, expected_count):
    for day in ("06-10", "06-09", "06-04", "06-03", "05-12", "05-11"):
        create_ended_ride(f"2026-{day}T00:30+03:00")

    assert build_overview(day_count).totals.ride_count == expected_count


def test_previous_period_ends_at_same_time_of_day():
    for time in ("05-27T23:00", "05-28T01:00", "06-03T11:00", "06-03T13:00"):
        create_ended_ride(f"2026-{time}+03:00")

    assert build_overview(7).previous_totals.ride_count == 2


def test_towns_are_sorted_by_job_count():
    create_ride(state="completed")
    for _ in range(2):
        create_ride(state="completed", trip=replace(SAMPLE_TRIP, path=[TRIPOLI, TRIPOLI]))

    rows = [(town.en, totals.fare_lbp) for town, totals in build_overview(1).totals_by_town.items()]

    assert rows == [("Tripoli", 440_000), ("Beirut", 220_000)]


def test_town_without_jobs_shows_its_online_drivers():
    create_online_driver(TRIPOLI)

    overview = build_overview(1)

    [town] = overview.totals_by_town
    assert (town.en, overview.online_counts_by_town[town]) == ("Tripoli", 1)


def test_overview_reads_online_counts_that_worker_stored():
    create_online_driver(TRIPOLI)
    run_task(store_online_counts)
    create_online_driver(TRIPOLI)

    [(town, driver_count)] = build_overview(1).online_counts_by_town.items()

    assert (town.en, driver_count) == ("Tripoli", 1)


def test_repeated_empty_search_counts_once_per_rider():
    rider = create_user()
    for searcher in (rider, rider, create_user()):
        list_nearby_drivers(searcher, TRIPOLI)

    assert build_overview(1).totals.empty_search_count == 2


def test_empty_search_counts_after_rejected_booking():
    rider = create_user()
    request_ride(rider, create_driver(), driverId=None)

    list_nearby_drivers(rider)

    assert build_overview(1).totals.empty_search_count == 1


def test_search_that_finds_driver_is_not_counted():
    create_online_driver(TRIPOLI)
    list_nearby_drivers(pickup=TRIPOLI)

    assert build_overview(1).totals.empty_search_count == 0


def test_stored_days_equal_calculated_days():
    create_ride(state="completed", lbp_per_usd=89_500)
    create_delivery(state="delivered")
    advance_clock(days=5)
    expected_overview = build_overview(7)

    run_task(store_daily_reports)

    assert build_overview(7) == expected_overview


def test_stored_day_gains_ride_that_is_reported_late():
    run_task(store_daily_reports)
    create_ended_ride("2026-06-09T23:50+03:00")

    run_task(store_daily_reports)

    assert get_ride_counts_by_day() == {date(2026, 6, 9): 1}
