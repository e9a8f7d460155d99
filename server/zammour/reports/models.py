from datetime import date
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.storage.database import Base


class DailyReport(Base):
    """A cache of a past local day's totals. A day without a row is calculated from its jobs."""

    __tablename__ = "daily_reports"

    day: Mapped[date] = mapped_column(primary_key=True)
    # Pairs of a Town and its Totals.
    town_totals: Mapped[list[Any]] = mapped_column(JSONB)
