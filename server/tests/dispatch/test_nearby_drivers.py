import pytest

from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clock import advance_clock
from tests.helpers.trips import list_nearby_drivers, move_south
from zammour.accounts.service import revoke_role
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate
from zammour.drivers.service import add_driver_rating, take_driver_offline


def test_nearby_drivers_are_sorted_by_eta():
    create_online_driver(move_south(2_900), name="Far")
    create_online_driver(move_south(1_000), name="Near")

    assert [driver["name"] for driver in list_nearby_drivers()] == ["Near", "Far"]


def test_nearby_driver_has_average_rating():
    driver = create_online_driver(HAMRA)
    for rating in (5, 4, 4):
        add_driver_rating(driver.id, rating)

    assert list_nearby_drivers()[0]["rating"] == 4.3


def test_nearby_position_is_rounded():
    create_online_driver(Coordinate(33.89563, 35.48249))

    [driver] = list_nearby_drivers()

    assert (driver["lat"], driver["lng"]) == (33.896, 35.482)


def test_list_holds_twenty_nearest_drivers():
    drivers = [create_online_driver(move_south(100 * index)) for index in range(22)]

    listed_ids = [driver["id"] for driver in list_nearby_drivers()]

    assert listed_ids == [str(driver.id) for driver in drivers[:20]]


def test_unavailable_drivers_do_not_hide_farther_driver():
    for _ in range(45):
        take_driver_offline(create_online_driver(HAMRA))
    create_online_driver(move_south(2_000), name="Far")

    assert [driver["name"] for driver in list_nearby_drivers()] == ["Far"]


def test_driver_beyond_radius_is_not_listed():
    create_online_driver(move_south(3_100))

    assert list_nearby_drivers() == []


def test_driver_unseen_for_over_a_minute_is_not_listed():
    create_online_driver(HAMRA)
    advance_clock(seconds=61)

    assert list_nearby_drivers() == []


@pytest.mark.parametrize("state", ["requested", "accepted"])
def test_driver_with_open_offer_is_not_listed(state):
    create_ride(state=state, driver=create_online_driver(HAMRA))

    assert list_nearby_drivers() == []


def test_driver_without_role_is_not_listed():
    revoke_role(create_online_driver(HAMRA), Role.DRIVER)

    assert list_nearby_drivers() == []


def test_caller_is_not_listed():
    assert list_nearby_drivers(create_online_driver(HAMRA)) == []


def test_pickup_outside_service_area_has_no_drivers():
    assert list_nearby_drivers(pickup=Coordinate(90, 0)) == []
