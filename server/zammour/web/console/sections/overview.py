from datetime import timedelta
from typing import Any

from flask import Blueprint
from flask.typing import ResponseReturnValue
from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from zammour.applications.eligibility import build_expiring_licence_condition
from zammour.business_settings.service import BusinessSettings, get_business_settings
from zammour.cash.balances import count_debtors
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import Base, db
from zammour.core.storage.transactions import count_rows
from zammour.deliveries.models import DeliveryOrder
from zammour.drivers.models import DriverProfile
from zammour.gifts.models import Gift
from zammour.health.checks import is_worker_silent
from zammour.jobs.deadlines import list_silent_jobs
from zammour.reports.overview import build_overview
from zammour.rides.models import Ride
from zammour.stores.models import Store
from zammour.support.models import Ticket, TicketKind, TicketState
from zammour.web.console import labels
from zammour.web.console.access import require_reviewer
from zammour.web.console.deadlines import apply_missed_deadlines
from zammour.web.console.pages import get_choice_parameter, render_section

CASH_OVERDUE_AGE = timedelta(days=2)

blueprint = Blueprint("overview", __name__, url_prefix="/overview")


@blueprint.get("")
@require_reviewer
def show_overview() -> ResponseReturnValue:
    apply_missed_deadlines()
    day_count = int(get_choice_parameter("days", labels.PERIODS, default="7"))
    settings = get_business_settings()
    has_jobs = _has_rows(Ride) or _has_rows(DeliveryOrder)
    return render_section(
        "overview",
        settings=settings,
        day_count=day_count,
        metric=get_choice_parameter("metric", labels.CHART_METRICS, default="job_count"),
        overview=build_overview(day_count),
        setup_steps=None if has_jobs else _check_setup_steps(settings),
        **_load_attention_items(),
    )


def _load_attention_items() -> dict[str, Any]:
    """The template takes the points on hold from the sidebar's counts."""
    alerts = (
        select(Ticket)
        .where(Ticket.kind == TicketKind.ALERT, Ticket.state == TicketState.OPEN)
        .options(joinedload(Ticket.user))
        .order_by(Ticket.created_at.desc())
    )
    return {
        "open_alerts": db.session.scalars(alerts).all(),
        "silent_jobs": list_silent_jobs(),
        "is_worker_silent": is_worker_silent(),
        "overdue_debt_count": count_debtors(delivered_before=get_now() - CASH_OVERDUE_AGE),
        "expiring_licence_count": count_rows(DriverProfile, build_expiring_licence_condition()),
    }


def _check_setup_steps(settings: BusinessSettings) -> dict[str, bool]:
    return {
        "rate": settings.lbp_per_usd is not None,
        "phones": bool(settings.support_phone and settings.on_call_phones),
        "driver": _has_rows(DriverProfile),
        "store": _has_rows(Store),
        "gift": _has_rows(Gift),
    }


def _has_rows(model: type[Base]) -> bool:
    return db.session.scalars(select(exists().select_from(model))).one()
