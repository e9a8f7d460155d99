"""Prices a trip, and keeps a booking at or below the estimate that its rider saw."""

import json
from dataclasses import asdict, dataclass, replace
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from zammour.business_settings.service import get_business_settings
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError
from zammour.core.storage.redis_client import get_redis
from zammour.geo.coverage import require_coverage
from zammour.geo.routing import Route, find_route
from zammour.pricing.fares import Tariff, build_tariff, calculate_fare, calculate_fare_cap

QUOTE_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class Estimate:
    trip: Route
    tariff: Tariff
    lbp_per_usd: int | None

    @property
    def distance_meters(self) -> int:
        return calculate_fare(self.trip.distance_meters, self.tariff).distance_meters

    @property
    def est_fare_lbp(self) -> int:
        return calculate_fare(self.trip.distance_meters, self.tariff).total_lbp

    @property
    def max_fare_lbp(self) -> int:
        return calculate_fare_cap(self.est_fare_lbp, self.tariff)

    def exceeds_fare(self, est_fare_lbp: int, max_fare_lbp: int) -> bool:
        return self.est_fare_lbp > est_fare_lbp or self.max_fare_lbp > max_fare_lbp


def estimate_ride(pickup: Coordinate, destination: Coordinate) -> Estimate:
    require_coverage(pickup, destination)
    trip = find_route(pickup, destination)
    settings = get_business_settings()
    return Estimate(trip, build_tariff(settings), settings.lbp_per_usd)


def quote_ride(rider_id: UUID, pickup: Coordinate, destination: Coordinate) -> Estimate:
    """Like estimate_ride, but store the tariff for `estimate_booking`."""
    estimate = estimate_ride(pickup, destination)
    key = _build_quote_key(rider_id, pickup, destination)
    get_redis().set(key, json.dumps(asdict(estimate.tariff)), ex=QUOTE_LIFETIME)
    return estimate


def estimate_booking(
    rider_id: UUID, pickup: Coordinate, destination: Coordinate, shown_fare: dict[str, int] | None
) -> Estimate:
    """Raise ConflictError if the current estimate or cap exceeds `shown_fare`.

    A client that sends no `shown_fare` cannot ask its rider again, so it keeps the tariff of its
    last quote for the trip, if that is cheaper.
    """
    estimate = estimate_ride(pickup, destination)
    if shown_fare:
        if estimate.exceeds_fare(**shown_fare):
            details = {"estFareLbp": estimate.est_fare_lbp, "maxFareLbp": estimate.max_fare_lbp}
            raise ConflictError("fare_changed", "The fare is higher than shownFare", details)
        return estimate
    if quoted_tariff := get_redis().get(_build_quote_key(rider_id, pickup, destination)):
        quote = replace(estimate, tariff=Tariff(**json.loads(str(quoted_tariff))))
        if estimate.exceeds_fare(quote.est_fare_lbp, quote.max_fare_lbp):
            return quote
    return estimate


def _build_quote_key(rider_id: UUID, pickup: Coordinate, destination: Coordinate) -> str:
    """Hash the trip, so that Redis holds no rider's places."""
    return "quote:" + sha256(f"{rider_id} {pickup} {destination}".encode()).hexdigest()
