from math import ceil

import pytest

from dev.factories.accounts import create_user
from dev.factories.rides import ACHRAFIEH, HAMRA
from tests.helpers.clients import create_client, get_error
from tests.helpers.trips import (
    DAMASCUS,
)


def request_estimate(pickup, destination):
    body = {"pickup": pickup._asdict(), "destination": destination._asdict()}
    return create_client(create_user()).post("/estimates", json=body)


@pytest.mark.usefixtures("demo_map")
def test_estimate_applies_formula_to_displayed_distance():
    estimate = request_estimate(HAMRA, ACHRAFIEH).json

    expected_lbp = ceil((50_000 + 40_000 * estimate["distanceKm"]) / 5_000) * 5_000
    assert (estimate["estFareLbp"], estimate["maxFareLbp"]) == (expected_lbp, expected_lbp * 1.3)


@pytest.mark.usefixtures("demo_map")
def test_estimate_returns_road_route():
    first_point, *road_points, last_point = request_estimate(HAMRA, ACHRAFIEH).json["route"]

    assert (first_point, last_point) == (HAMRA._asdict(), ACHRAFIEH._asdict())
    assert road_points


@pytest.mark.parametrize("endpoints", [(DAMASCUS, HAMRA), (HAMRA, DAMASCUS)])
def test_estimate_outside_service_area_is_rejected(endpoints):
    assert get_error(request_estimate(*endpoints)) == (422, "outside_service_area")
