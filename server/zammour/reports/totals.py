"""The figures of a time interval by town. A job counts when it ends, in the town of its pickup."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Float, Integer, Select, case, cast, func, null, select

from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryCancelReason, DeliveryOrder, DeliveryState
from zammour.dispatch.empty_searches import EmptySearch
from zammour.geo.places.reverse_geocoding import find_main_towns
from zammour.rides.models import Ride, RideState
from zammour.rides.queries import build_unaccepted_condition
from zammour.stores.models import Store

# PostgreSQL groups jobs into cells of about a kilometre, and each cell is then assigned to a town.
CELLS_PER_DEGREE = 100


class Town(NamedTuple):
    en: str
    ar: str


@dataclass
class Totals:
    ride_count: int = 0
    delivery_count: int = 0
    fare_lbp: int = 0
    # The fares that have a dollar rate: in LBP, and converted at each job's own rate.
    converted_fare_lbp: int = 0
    converted_fare_usd: float = 0
    accepted_count: int = 0
    # Requests that ended because no driver accepted. Those withdrawn earlier count nowhere.
    unaccepted_count: int = 0
    empty_search_count: int = 0
    # The number of rides for each rounded time from the acceptance to the arrival.
    counts_by_pickup_minutes: dict[int, int] = field(default_factory=dict)

    @property
    def job_count(self) -> int:
        return self.ride_count + self.delivery_count

    @property
    def acceptance_percent(self) -> int | None:
        request_count = self.accepted_count + self.unaccepted_count
        return round(100 * self.accepted_count / request_count) if request_count else None

    @property
    def median_pickup_minutes(self) -> int | None:
        remaining_count = sum(self.counts_by_pickup_minutes.values()) / 2
        for minutes, ride_count in sorted(self.counts_by_pickup_minutes.items()):
            remaining_count -= ride_count
            if remaining_count <= 0:
                return minutes
        return None

    def calculate_fare_usd(self, default_lbp_per_usd: int) -> int:
        unconverted_lbp = self.fare_lbp - self.converted_fare_lbp
        return round(self.converted_fare_usd + unconverted_lbp / default_lbp_per_usd)


def sum_totals(parts: Iterable[Totals]) -> Totals:
    sums: defaultdict[str, Any] = defaultdict(int, counts_by_pickup_minutes=Counter())
    for part in parts:
        for name, value in vars(part).items():
            if isinstance(value, dict):
                sums[name].update(value)
            else:
                sums[name] += value
    return Totals(**sums)


def sum_by_town(parts: Iterable[tuple[Town, Totals]]) -> dict[Town, Totals]:
    parts_by_town = defaultdict(list)
    for town, totals in parts:
        parts_by_town[town].append(totals)
    return {town: sum_totals(town_parts) for town, town_parts in parts_by_town.items()}


def find_towns(coordinates: Sequence[Coordinate]) -> list[Town]:
    return [Town(**place.name) for place in find_main_towns(coordinates)]


def calculate_totals(start: datetime, end: datetime) -> dict[Town, Totals]:
    """Sum the jobs and searches from `start`, inclusive, to `end`, exclusive."""
    statements = [
        _select_ride_cells().where(Ride.ended_at >= start, Ride.ended_at < end),
        _select_order_cells().where(DeliveryOrder.ended_at >= start, DeliveryOrder.ended_at < end),
        _select_search_cells().where(EmptySearch.created_at >= start, EmptySearch.created_at < end),
    ]
    coordinates, parts = [], []
    for statement in statements:
        for cell in map(dict, db.session.execute(statement).mappings()):
            coordinates.append(Coordinate(cell.pop("cell_lat"), cell.pop("cell_lng")))
            pickup_counts = Counter(cell.pop("pickup_minutes", None))
            parts.append(Totals(**cell, counts_by_pickup_minutes=pickup_counts))
    return sum_by_town(zip(find_towns(coordinates), parts, strict=True))


def _select_ride_cells() -> Select[Any]:
    is_completed = Ride.state == RideState.COMPLETED
    pickup_minutes = cast(func.date_part("epoch", Ride.arrived_at - Ride.assigned_at) / 60, Integer)
    return _select_cells(
        Ride.pickup_lat,
        Ride.pickup_lng,
        ride_count=func.count().filter(is_completed),
        accepted_count=func.count(Ride.assigned_at),
        unaccepted_count=func.count().filter(build_unaccepted_condition()),
        pickup_minutes=func.array_remove(func.array_agg(pickup_minutes), null()),
        **_sum_fares(case((is_completed, Ride.final_fare_lbp)), Ride.lbp_per_usd),
    )


def _select_order_cells() -> Select[Any]:
    is_delivered = DeliveryOrder.state == DeliveryState.DELIVERED
    has_no_driver = DeliveryOrder.cancel_reason == DeliveryCancelReason.NO_DRIVER
    return _select_cells(
        Store.lat,
        Store.lng,
        delivery_count=func.count().filter(is_delivered),
        accepted_count=func.count(DeliveryOrder.assigned_at),
        unaccepted_count=func.count().filter(has_no_driver),
        **_sum_fares(case((is_delivered, DeliveryOrder.fee_lbp)), DeliveryOrder.lbp_per_usd),
    ).join_from(DeliveryOrder, Store)


def _select_search_cells() -> Select[Any]:
    return _select_cells(EmptySearch.lat, EmptySearch.lng, empty_search_count=func.count())


def _select_cells(lat: Any, lng: Any, **aggregates: ColumnElement[Any]) -> Select[Any]:
    cell = [
        (func.round(degrees * CELLS_PER_DEGREE, type_=Float) / CELLS_PER_DEGREE).label(name)
        for name, degrees in (("cell_lat", lat), ("cell_lng", lng))
    ]
    columns = [aggregate.label(name) for name, aggregate in aggregates.items()]
    return select(*cell, *columns).group_by(*cell)


def _sum_fares(fare_lbp: ColumnElement[Any], lbp_per_usd: Any) -> dict[str, ColumnElement[Any]]:
    sums = {
        "fare_lbp": func.sum(fare_lbp),
        "converted_fare_lbp": func.sum(fare_lbp).filter(lbp_per_usd.is_not(None)),
        "converted_fare_usd": func.sum(fare_lbp / cast(lbp_per_usd, Float)),
    }
    return {name: func.coalesce(total, 0) for name, total in sums.items()}
