"""Prices a trip, and keeps a booking at or below the estimate that its rider saw."""

from dataclasses import asdict, dataclass, replace
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from zammour.business_settings.service import get_business_settings
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.geo.coverage import require_coverage
from zammour.geo.routing import Route, find_route
from zammour.pricing.fares import Tariff, build_tariff, calculate_fare, calculate_fare_cap
from zammour.rides.quote_models import QuotedTariff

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
    trip_hash = _hash_trip(rider_id, pickup, destination)
    values = {"tariff_values": asdict(estimate.tariff), "expires_at": get_now() + QUOTE_LIFETIME}
    statement = insert(QuotedTariff).values(trip_hash=trip_hash, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["trip_hash"], set_=values))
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
    quoted_tariff = db.session.get(QuotedTariff, _hash_trip(rider_id, pickup, destination))
    if quoted_tariff and quoted_tariff.expires_at > get_now():
        quote = replace(estimate, tariff=Tariff(**quoted_tariff.tariff_values))
        if estimate.exceeds_fare(quote.est_fare_lbp, quote.max_fare_lbp):
            return quote
    return estimate


def _hash_trip(rider_id: UUID, pickup: Coordinate, destination: Coordinate) -> str:
    return sha256(f"{rider_id} {pickup} {destination}".encode()).hexdigest()
