"""Totals by local day. The worker stores past days, so that a report reads only today's jobs."""

from collections.abc import Sequence
from datetime import date, timedelta

import msgspec
from celery import shared_task
from sqlalchemy import delete, select

from zammour.core.runtime.clock import get_day_end, get_day_start, get_local_date
from zammour.core.storage.database import db
from zammour.dispatch.empty_searches import EmptySearch
from zammour.reports.models import DailyReport
from zammour.reports.totals import Totals, Town, calculate_totals

# The longest period of the overview, and the period that it is compared with.
STORED_DAY_COUNT = 60
# A job that was completed offline is reported later, with its real time.
RECALCULATED_DAY_COUNT = 3


def list_days(last_day: date, day_count: int) -> list[date]:
    return [last_day - timedelta(days=offset) for offset in reversed(range(day_count))]


def load_daily_totals(days: Sequence[date]) -> dict[date, dict[Town, Totals]]:
    stored_totals = {
        report.day: dict(
            msgspec.convert(report.town_totals, list[tuple[Town, Totals]], str_keys=True)
        )
        for report in db.session.scalars(select(DailyReport).where(DailyReport.day.in_(days)))
    }
    return {
        day: stored_totals[day] if day in stored_totals else _calculate_day(day) for day in days
    }


@shared_task
def store_daily_reports() -> None:
    days = list_days(get_local_date() - timedelta(days=1), STORED_DAY_COUNT)
    is_final = DailyReport.day < days[-RECALCULATED_DAY_COUNT]
    final_days = db.session.scalars(select(DailyReport.day).where(is_final))
    for day in sorted(set(days) - set(final_days)):
        town_totals = msgspec.to_builtins(list(_calculate_day(day).items()), str_keys=True)
        db.session.merge(DailyReport(day=day, town_totals=town_totals))
        db.session.commit()
    db.session.execute(delete(EmptySearch).where(EmptySearch.created_at < get_day_start(days[0])))


def _calculate_day(day: date) -> dict[Town, Totals]:
    return calculate_totals(get_day_start(day), get_day_end(day))
