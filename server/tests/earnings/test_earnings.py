from datetime import UTC, datetime, timedelta

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver
from dev.factories.rides import create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from zammour.business_settings.service import save_business_settings
from zammour.core.runtime.clock import get_now

BEIRUT_MIDNIGHT = datetime(2030, 1, 14, 22, tzinfo=UTC)


def fetch_earnings(driver):
    earnings = create_client(driver).get("/driver/earnings/today").json
    return earnings["cashLbp"], earnings["rideCount"], earnings["deliveryCount"]


def test_cash_sums_fares_and_fees_without_goods():
    driver = create_driver()
    create_ride(state="completed", driver=driver)
    create_delivery(state="delivered", driver=driver, fee_lbp=140_000, collect_amount_lbp=900_000)

    assert fetch_earnings(driver) == (360_000, 1, 1)


def test_cancelled_ride_is_not_counted():
    assert fetch_earnings(create_ride(state="cancelled").driver.user) == (0, 0, 0)


def test_day_starts_at_midnight_in_beirut():
    advance_clock(seconds=(BEIRUT_MIDNIGHT - get_now()).total_seconds(), minutes=30)
    driver = create_driver()
    for ended_at in (BEIRUT_MIDNIGHT - timedelta(seconds=1), BEIRUT_MIDNIGHT):
        create_ride(state="completed", driver=driver, ended_at=ended_at)

    assert fetch_earnings(driver) == (220_000, 1, 0)


def request_range(driver, first_date, last_date):
    return create_client(driver).get(f"/driver/earnings?from={first_date}&to={last_date}")


def create_ended_ride(driver, end_time):
    create_ride(state="completed", driver=driver, ended_at=datetime.fromisoformat(end_time))


def test_day_of_range_equals_today():
    driver = create_ride(state="completed").driver.user
    today = create_client(driver).get("/driver/earnings/today").json

    assert request_range(driver, today["date"], today["date"]).json["days"] == [today]


def test_range_includes_days_without_jobs():
    driver = create_driver()
    create_ended_ride(driver, "2027-01-05T12:00Z")

    days = request_range(driver, "2027-01-04", "2027-01-06").json["days"]

    assert [day["cashLbp"] for day in days] == [0, 220_000, 0]


@pytest.mark.parametrize(
    ("day", "start_time", "hour_count"),
    [
        ("2027-01-05", "2027-01-04T22:00Z", 24),
        ("2027-03-28", "2027-03-27T22:00Z", 23),
        ("2027-10-30", "2027-10-29T21:00Z", 25),
    ],
)
def test_day_follows_daylight_saving_in_beirut(day, start_time, hour_count):
    driver, second = create_driver(), timedelta(seconds=1)
    start = datetime.fromisoformat(start_time)
    end = start + timedelta(hours=hour_count)
    for ended_at in (start - second, start, end - second, end):
        create_ride(state="completed", driver=driver, ended_at=ended_at)

    jobs = request_range(driver, day, day).json["jobs"]

    assert [datetime.fromisoformat(job["endedAt"]) for job in jobs] == [end - second, start]


def test_ride_is_named_by_its_area_only():
    driver = create_driver()
    create_ended_ride(driver, "2027-01-05T12:00Z")

    [job] = request_range(driver, "2027-01-05", "2027-01-05").json["jobs"]

    assert job["destinationArea"]["en"] == "Achrafieh, Beirut"


def test_delivery_is_named_by_its_store_and_number():
    order = create_delivery(state="delivered", fee_lbp=140_000)
    order.ended_at = BEIRUT_MIDNIGHT

    [job] = request_range(order.driver.user, "2030-01-15", "2030-01-15").json["jobs"]

    assert (job["storeName"], job["orderNumber"]) == (order.store.name, order.number)


def test_each_job_has_its_own_dollar_rate():
    driver = create_driver()
    create_ride(state="completed", driver=driver, ended_at=BEIRUT_MIDNIGHT, lbp_per_usd=80_000)
    order = create_delivery(state="delivered", driver=driver)
    order.ended_at, order.lbp_per_usd = BEIRUT_MIDNIGHT, 100_000

    jobs = request_range(driver, "2030-01-15", "2030-01-15").json["jobs"]

    assert {job["type"]: job["lbpPerUsd"] for job in jobs} == {"ride": 80_000, "delivery": 100_000}


@pytest.mark.parametrize(("second_rate", "expected_rate"), [(120_000, 80_000), (None, 75_000)])
def test_totals_convert_each_job_at_its_own_rate_or_else_the_current(second_rate, expected_rate):
    driver = create_driver()
    for rate in (60_000, second_rate):
        create_ride(state="completed", driver=driver, ended_at=BEIRUT_MIDNIGHT, lbp_per_usd=rate)
    save_business_settings(lbp_per_usd=100_000)

    earnings = request_range(driver, "2030-01-15", "2030-01-15").json

    assert earnings["lbpPerUsd"] == earnings["days"][0]["lbpPerUsd"] == expected_rate


def test_range_omits_jobs_of_other_drivers():
    create_ended_ride(create_driver(), "2027-01-05T12:00Z")

    assert request_range(create_driver(), "2027-01-05", "2027-01-05").json["jobs"] == []


@pytest.mark.parametrize(
    ("first_date", "last_date"),
    [
        pytest.param("2027-01-05", "2027-01-04", id="reversed"),
        pytest.param("2027-01-01", "2027-02-01", id="32 days"),
        pytest.param("9999-12-31", "9999-12-31", id="last date"),
        pytest.param("monday", "2027-01-04", id="not a date"),
    ],
)
def test_invalid_range_returns_422(first_date, last_date):
    assert get_error(request_range(create_driver(), first_date, last_date)) == (
        422,
        "invalid_input",
    )
