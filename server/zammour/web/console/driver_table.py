"""The rows of the drivers' table: each profile with its statistics, in a chosen order."""

from typing import Any

from sqlalchemy import ColumnElement, Float, Integer, Select, cast, func, select
from sqlalchemy.orm import selectinload

from zammour.accounts.models import User
from zammour.applications.eligibility import build_expiring_licence_condition
from zammour.deliveries.models import DebtKind, DeliveryOrder
from zammour.dispatch.driver_statistics import DriverStatistics
from zammour.drivers.models import DriverProfile, DriverStatus

OFFER_COUNT = DriverStatistics.accepted_count + DriverStatistics.missed_count
ACCEPTANCE_PERCENT = cast(
    100.0 * DriverStatistics.accepted_count / func.nullif(OFFER_COUNT, 0), Integer
)
JOB_COUNT = func.coalesce(DriverStatistics.completed_count, 0)
CANCELLED_COUNT = func.coalesce(DriverStatistics.cancelled_count, 0)

# The keys are those of labels.DRIVER_COLUMNS.
SORT_KEYS: dict[str, Any] = {
    "name": select(func.lower(User.name)).where(User.id == DriverProfile.user_id).scalar_subquery(),
    "rating": cast(DriverProfile.rating_sum, Float) / func.nullif(DriverProfile.rating_count, 0),
    "jobs": JOB_COUNT,
    "acceptance": ACCEPTANCE_PERCENT,
    "cancellations": CANCELLED_COUNT,
    "last_seen": DriverProfile.last_seen_at,
}


def select_driver_rows() -> Select[DriverProfile, int, int, int]:
    """Load the users separately, because PostgreSQL reads every user to join all drivers."""
    return (
        select(
            DriverProfile,
            JOB_COUNT.label("job_count"),
            ACCEPTANCE_PERCENT.label("acceptance_percent"),
            CANCELLED_COUNT.label("cancelled_count"),
        )
        .outerjoin(DriverStatistics, DriverStatistics.driver_id == DriverProfile.user_id)
        .where(DriverProfile.plate != "")  # Deleting an account erases its plate.
        .options(selectinload(DriverProfile.user))
    )


def build_sort_order(sort_key: str, is_ascending: bool) -> list[Any]:
    column = SORT_KEYS[sort_key]
    return [(column.asc() if is_ascending else column.desc()).nulls_last(), DriverProfile.user_id]


def build_tab_conditions(tab: str) -> list[ColumnElement[bool]]:
    """`tab` is a key of labels.DRIVER_FILTERS."""
    debtor_ids = select(DeliveryOrder.driver_id).where(DeliveryOrder.debt == DebtKind.CASH)
    conditions_by_tab: dict[str, list[ColumnElement[bool]]] = {
        "all": [],
        "online": [DriverProfile.status != DriverStatus.OFFLINE],
        "owing": [DriverProfile.user_id.in_(debtor_ids)],
        "expiring": [build_expiring_licence_condition()],
    }
    return conditions_by_tab[tab]
