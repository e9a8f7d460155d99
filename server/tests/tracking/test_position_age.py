import pytest

from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    AIRPORT,
    build_location,
    list_nearby_drivers,
    list_pushes,
    move_south,
    run_task,
    upload_locations,
)
from zammour.dispatch.unlisting import notify_unlisted_drivers
from zammour.drivers.service import take_driver_offline


def upload_coarse_fix(driver, coordinate):
    upload_locations(driver, build_location(coordinate, accuracy_meters=400))


def list_latitudes():
    return [driver["lat"] for driver in list_nearby_drivers()]


def test_driver_with_only_coarse_fix_is_listed():
    driver = create_driver()
    create_client(driver).put("/driver/status", json={"status": "online"})

    upload_coarse_fix(driver, HAMRA)

    assert list_latitudes() == [round(HAMRA.lat, 3)]


def test_coarse_fix_replaces_old_position():
    driver = create_online_driver(HAMRA)
    advance_clock(minutes=90)

    upload_coarse_fix(driver, move_south(900))

    assert list_latitudes() == [round(move_south(900).lat, 3)]


def test_unreachable_coarse_fix_is_ignored():
    driver = create_online_driver(HAMRA)
    advance_clock(seconds=40)

    upload_coarse_fix(driver, AIRPORT)

    assert list_latitudes() == [round(HAMRA.lat, 3)]


def test_coarse_fix_does_not_move_marker_of_job(event_log):
    ride = create_ride(state="accepted", driver=create_online_driver(HAMRA))
    advance_clock(seconds=40)

    upload_coarse_fix(ride.driver.user, move_south(300))

    assert event_log.get_payloads(ride.rider, "driver:location") == []


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(290, 1), (310, 0)])
def test_empty_uploads_keep_driver_listed_for_5_minutes(age_seconds, expected_count):
    driver = create_online_driver(HAMRA)
    advance_clock(seconds=age_seconds)

    upload_locations(driver)

    assert len(list_nearby_drivers()) == expected_count


def test_parked_driver_with_accurate_fixes_stays_listed():
    driver = create_online_driver(HAMRA)
    advance_clock(minutes=10)

    upload_locations(driver, build_location(HAMRA))

    assert len(list_nearby_drivers()) == 1


def test_unlisted_driver_gets_one_push():
    driver = create_online_driver(HAMRA, push_token="phone-1")
    advance_clock(seconds=310)

    for _ in range(2):
        run_task(notify_unlisted_drivers)

    assert [push["title"] for push in list_pushes(driver)] == ["You're not getting requests"]


def test_offline_driver_gets_no_unlisting_push():
    driver = create_online_driver(HAMRA, push_token="phone-1")
    take_driver_offline(driver)
    advance_clock(seconds=310)

    run_task(notify_unlisted_drivers)

    assert list_pushes(driver) == []
