import pytest

from zammour.pricing.fares import calculate_fare, calculate_fare_cap, get_current_tariff


@pytest.mark.parametrize(
    ("distance_meters", "expected_lbp"),
    [(4_200, 220_000), (4_249, 220_000), (4_250, 225_000), (5_000, 250_000), (1_300, 105_000)],
)
def test_fare_follows_formula(distance_meters, expected_lbp):
    assert calculate_fare(distance_meters, get_current_tariff()).total_lbp == expected_lbp


def test_short_trip_costs_minimum_fare():
    fare = calculate_fare(300, get_current_tariff())

    assert (fare.total_lbp, fare.is_minimum_applied) == (100_000, True)


def test_breakdown_adds_up_to_total():
    fare = calculate_fare(4_200, get_current_tariff())

    assert (fare.base_lbp, fare.distance_lbp, fare.rounding_lbp) == (50_000, 168_000, 2_000)


def test_cap_is_not_rounded():
    assert calculate_fare_cap(220_000, get_current_tariff()) == 286_000


def test_cap_limits_fare():
    fare = calculate_fare(9_000, get_current_tariff(), cap_lbp=286_000)

    assert (fare.total_lbp, fare.is_cap_applied) == (286_000, True)
