from dataclasses import dataclass

from zammour.core.coordinates import Coordinate
from zammour.geo.coverage import require_coverage
from zammour.geo.routing import Route, find_route
from zammour.pricing.fares import Tariff, calculate_fare, calculate_fare_cap, get_current_tariff


@dataclass(frozen=True)
class Estimate:
    trip: Route
    tariff: Tariff
    distance_meters: int
    est_fare_lbp: int
    max_fare_lbp: int


def estimate_ride(pickup: Coordinate, destination: Coordinate) -> Estimate:
    require_coverage(pickup, destination)
    trip = find_route(pickup, destination)
    tariff = get_current_tariff()
    fare = calculate_fare(trip.distance_meters, tariff)
    max_fare_lbp = calculate_fare_cap(fare.total_lbp, tariff)
    return Estimate(trip, tariff, fare.distance_meters, fare.total_lbp, max_fare_lbp)
