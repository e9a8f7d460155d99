from datetime import UTC, datetime, timedelta

from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver
from dev.factories.rides import create_ride
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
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
