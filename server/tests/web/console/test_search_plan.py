import pytest
from sqlalchemy import select, true

from dev.factories.accounts import create_user
from dev.factories.rides import create_ride
from zammour.core.storage.database import db
from zammour.rides.models import Ride
from zammour.web.console import search_plan
from zammour.web.console.search_plan import SearchPlan

SAMPLE_SIZE = 3


@pytest.fixture(autouse=True)
def reduce_thresholds(monkeypatch):
    monkeypatch.setattr(search_plan, "SAMPLE_SIZE", SAMPLE_SIZE)
    monkeypatch.setattr(search_plan, "MIN_SCAN_MATCH_COUNT", 1)
    monkeypatch.setattr(search_plan, "MIN_SCAN_KEY_COUNT", 2 * SAMPLE_SIZE)


def set_sampled_user_count(monkeypatch, user_count):
    monkeypatch.setattr(search_plan, "_count_sampled_users", lambda _words: user_count)


def create_rides(rider, ride_count):
    for _ in range(ride_count):
        create_ride(rider=rider, state="completed")


def get_plan_name(query):
    statement = SearchPlan([query]).filter_rows(
        select(Ride), user_id_columns=[Ride.rider_id], has_state=true()
    )
    return "sorted_keys" if "DISTINCT ON" in str(statement.compile(db.engine)) else "scan"


def test_list_shorter_than_sample_is_scanned():
    create_rides(create_user(), SAMPLE_SIZE - 1)

    assert get_plan_name("rizk") == "scan"


def test_common_name_with_recent_rides_is_scanned(monkeypatch):
    set_sampled_user_count(monkeypatch, 1)
    create_rides(create_user(name="Dalia Rizk"), SAMPLE_SIZE)

    assert get_plan_name("rizk") == "scan"


def test_common_name_without_rides_uses_sorted_keys(monkeypatch):
    set_sampled_user_count(monkeypatch, 1)
    create_user(name="Dalia Rizk")
    create_rides(create_user(), SAMPLE_SIZE)

    assert get_plan_name("rizk") == "sorted_keys"


def test_rare_name_with_few_rides_uses_sorted_keys(monkeypatch):
    set_sampled_user_count(monkeypatch, 0)
    create_rides(create_user(name="Dalia Rizk"), SAMPLE_SIZE)

    assert get_plan_name("rizk") == "sorted_keys"


def test_rare_name_with_many_recent_rides_is_scanned(monkeypatch):
    set_sampled_user_count(monkeypatch, 0)
    create_rides(create_user(name="Dalia Rizk"), 2 * SAMPLE_SIZE)

    assert get_plan_name("rizk") == "scan"


def test_full_phone_number_uses_sorted_keys():
    create_rides(create_user(phone="+9613555666"), 2 * SAMPLE_SIZE)

    assert get_plan_name("03555666") == "sorted_keys"
