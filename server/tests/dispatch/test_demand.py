import pytest

from dev.factories.accounts import create_user
from dev.factories.drivers import create_driver
from dev.factories.rides import ACHRAFIEH, HAMRA
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import list_nearby_drivers, move_south, run_task
from zammour.dispatch.demand import refresh_busy_areas


def search_as_new_riders(*pickups):
    for pickup in pickups:
        list_nearby_drivers(create_user(), pickup)


def list_busy_areas():
    run_task(refresh_busy_areas)
    return create_client(create_driver()).get("/driver/busy-areas").json["items"]


def test_area_of_three_riders_is_centred_on_grid():
    search_as_new_riders(HAMRA, HAMRA, HAMRA)

    [area] = list_busy_areas()

    assert (area["lat"], area["lng"]) == pytest.approx((33.895, 35.4825))


def test_riders_in_adjacent_cells_form_one_area():
    search_as_new_riders(HAMRA, HAMRA, move_south(280), move_south(280))

    assert len(list_busy_areas()) == 1


def test_two_riders_form_no_area():
    search_as_new_riders(HAMRA, HAMRA, ACHRAFIEH)

    assert list_busy_areas() == []


def test_repeated_searches_count_as_one_rider():
    rider = create_user()
    for meters in (0, 280, 560):
        list_nearby_drivers(rider, move_south(meters))

    assert list_busy_areas() == []


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(29, 1), (31, 0)])
def test_search_counts_for_30_minutes(age_minutes, expected_count):
    search_as_new_riders(HAMRA, HAMRA, HAMRA)

    advance_clock(minutes=age_minutes)

    assert len(list_busy_areas()) == expected_count


def test_busiest_area_is_first():
    search_as_new_riders(*[HAMRA] * 3, *[ACHRAFIEH] * 4)

    assert [area["radiusMeters"] for area in list_busy_areas()] == [350, 325]


def test_account_deletion_removes_search():
    rider = create_user()
    list_nearby_drivers(rider, HAMRA)
    search_as_new_riders(HAMRA, HAMRA)

    create_client(rider).delete("/me")

    assert list_busy_areas() == []
