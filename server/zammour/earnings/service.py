"""A driver earns the fares and the delivery fees. Cash collected for goods is the store's."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from zammour.accounts.models import User
from zammour.business_settings.service import get_business_settings
from zammour.core.coordinates import Coordinate
from zammour.core.locales import LocalizedText
from zammour.core.runtime.clock import (
    convert_to_local_date,
    get_day_end,
    get_day_start,
    get_local_date,
)
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.dispatch.models import JobType
from zammour.geo.places.reverse_geocoding import describe_areas
from zammour.rides.models import Ride, RideState
from zammour.stores.models import Store


@dataclass(frozen=True)
class PaidJob:
    """What a driver may still see of a job: nothing about its rider or customer."""

    type: JobType
    id: UUID
    ended_at: datetime
    amount_lbp: int
    lbp_per_usd: int | None
    distance_meters: int
    destination_area: LocalizedText | None = None
    store_name: str | None = None
    order_number: int | None = None

    @property
    def date(self) -> date:
        return convert_to_local_date(self.ended_at)


@dataclass(frozen=True)
class DailyEarnings:
    date: date
    cash_lbp: int
    lbp_per_usd: int | None
    ride_count: int
    delivery_count: int


@dataclass(frozen=True)
class Earnings:
    days: list[DailyEarnings]
    jobs: list[PaidJob]
    lbp_per_usd: int | None


def calculate_today_earnings(driver: User) -> DailyEarnings:
    today = get_local_date()
    return calculate_earnings(driver, today, today).days[0]


def calculate_earnings(driver: User, first_date: date, last_date: date) -> Earnings:
    """Return each local day from `first_date` to `last_date`, and their jobs, newest first."""
    start, end = get_day_start(first_date), get_day_end(last_date)
    jobs = _fetch_rides(driver, start, end) + _fetch_deliveries(driver, start, end)
    jobs.sort(key=lambda job: job.ended_at, reverse=True)

    jobs_by_date: dict[date, list[PaidJob]] = {
        first_date + timedelta(days=offset): []
        for offset in range((last_date - first_date).days + 1)
    }
    for job in jobs:
        jobs_by_date[job.date].append(job)
    current_rate = get_business_settings().lbp_per_usd
    days = [_sum_day(day, day_jobs, current_rate) for day, day_jobs in jobs_by_date.items()]
    return Earnings(days, jobs, _calculate_average_rate(jobs, current_rate))


def _sum_day(day: date, jobs: list[PaidJob], current_rate: int | None) -> DailyEarnings:
    job_counts = Counter(job.type for job in jobs)
    return DailyEarnings(
        date=day,
        cash_lbp=sum(job.amount_lbp for job in jobs),
        lbp_per_usd=_calculate_average_rate(jobs, current_rate),
        ride_count=job_counts[JobType.RIDE],
        delivery_count=job_counts[JobType.DELIVERY],
    )


def _calculate_average_rate(jobs: list[PaidJob], current_rate: int | None) -> int | None:
    """Return LBP per dollar for the total of `jobs`. A job without a rate takes `current_rate`."""
    total_lbp = sum(job.amount_lbp for job in jobs)
    if not (current_rate and total_lbp):
        return None
    total_usd = sum(job.amount_lbp / (job.lbp_per_usd or current_rate) for job in jobs)
    return round(total_lbp / total_usd)


def _fetch_rides(driver: User, start: datetime, end: datetime) -> list[PaidJob]:
    rides = db.session.execute(
        select(
            Ride.id,
            Ride.ended_at,
            Ride.final_fare_lbp,
            Ride.lbp_per_usd,
            Ride.distance_meters,
            Ride.drop_lat,
            Ride.drop_lng,
        )
        .where(Ride.driver_id == driver.id, Ride.state == RideState.COMPLETED)
        .where(Ride.ended_at >= start, Ride.ended_at < end)
    ).all()
    areas = describe_areas([Coordinate(ride.drop_lat, ride.drop_lng) for ride in rides])
    return [
        PaidJob(
            JobType.RIDE,
            ride.id,
            ride.ended_at,
            ride.final_fare_lbp,
            ride.lbp_per_usd,
            ride.distance_meters,
            area,
        )
        for ride, area in zip(rides, areas, strict=True)
    ]


def _fetch_deliveries(driver: User, start: datetime, end: datetime) -> list[PaidJob]:
    orders = db.session.execute(
        select(
            DeliveryOrder.id,
            DeliveryOrder.ended_at,
            DeliveryOrder.fee_lbp.label("amount_lbp"),
            DeliveryOrder.lbp_per_usd,
            DeliveryOrder.distance_meters,
            Store.name.label("store_name"),
            DeliveryOrder.number.label("order_number"),
        )
        .join(DeliveryOrder.store)
        .where(DeliveryOrder.driver_id == driver.id, DeliveryOrder.state == DeliveryState.DELIVERED)
        .where(DeliveryOrder.ended_at >= start, DeliveryOrder.ended_at < end)
    )
    return [PaidJob(JobType.DELIVERY, **order) for order in orders.mappings()]
