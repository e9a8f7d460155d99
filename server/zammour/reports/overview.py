"""The figures of a period that ends now."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime
from itertools import chain

from zammour.core.runtime.clock import get_day_start, get_local_date, get_now
from zammour.core.storage.transactions import count_rows
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.reports.daily_reports import list_days, load_daily_totals
from zammour.reports.fleet import load_online_counts
from zammour.reports.totals import Totals, Town, sum_by_town, sum_totals
from zammour.rides.models import Ride, RideState

# A period of one day is charted with the days before it.
MIN_CHART_DAY_COUNT = 7


@dataclass(frozen=True)
class Overview:
    totals: Totals
    # The job counts of the period before, up to the same time of its last day.
    previous_totals: Totals
    totals_by_day: dict[date, Totals]
    # The town with the most jobs is first.
    totals_by_town: dict[Town, Totals]
    online_counts_by_town: Counter[Town]


def build_overview(day_count: int) -> Overview:
    today = get_local_date()
    days = list_days(today, max(2 * day_count, MIN_CHART_DAY_COUNT))
    daily_totals = load_daily_totals(days)
    totals_by_day = {day: sum_totals(daily_totals[day].values()) for day in days}

    online_counts = load_online_counts()
    totals_by_town = {town: Totals() for town in online_counts} | sum_by_town(
        chain.from_iterable(daily_totals[day].items() for day in days[-day_count:])
    )

    *whole_days, partial_day = days[-2 * day_count : -day_count]
    start = get_day_start(partial_day)
    partial_totals = _count_completed_jobs(start, start + (get_now() - get_day_start(today)))
    return Overview(
        totals=sum_totals(totals_by_town.values()),
        previous_totals=sum_totals([*(totals_by_day[day] for day in whole_days), partial_totals]),
        totals_by_day={
            day: totals_by_day[day] for day in days[-max(day_count, MIN_CHART_DAY_COUNT) :]
        },
        totals_by_town=dict(
            sorted(totals_by_town.items(), key=lambda item: (-item[1].job_count, item[0]))
        ),
        online_counts_by_town=online_counts,
    )


def _count_completed_jobs(start: datetime, end: datetime) -> Totals:
    return Totals(
        ride_count=count_rows(
            Ride, Ride.state == RideState.COMPLETED, Ride.ended_at.between(start, end)
        ),
        delivery_count=count_rows(
            DeliveryOrder,
            DeliveryOrder.state == DeliveryState.DELIVERED,
            DeliveryOrder.ended_at.between(start, end),
        ),
    )
