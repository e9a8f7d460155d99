import pytest

from dev.factories.rides import HAMRA
from tests.helpers.trips import move_south
from zammour.dispatch.progress import estimate_remaining_seconds
from zammour.geo.routing import Route

ROUTE = Route(1_000, 200, [HAMRA, move_south(1_000)], is_approximate=False)


@pytest.mark.parametrize(("driven_meters", "expected_seconds"), [(0, 200), (750, 50), (1_000, 0)])
def test_eta_is_proportional_to_remaining_route(driven_meters, expected_seconds):
    assert estimate_remaining_seconds(ROUTE, move_south(driven_meters)) == expected_seconds


def test_eta_includes_time_to_rejoin_route():
    assert estimate_remaining_seconds(ROUTE, move_south(-500)) == 290


def test_eta_on_zero_length_route_is_zero():
    assert estimate_remaining_seconds(Route(0, 0, [HAMRA, HAMRA], True), HAMRA) == 0
