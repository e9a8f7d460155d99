"""Stops a rider or a store from requesting and cancelling drivers in a loop."""

from datetime import timedelta

from sqlalchemy import ColumnElement, select

from zammour.core.http.rate_limits import build_rate_limit_error
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import Entity, db

COOLDOWN_WINDOW = timedelta(minutes=10)


def enforce_cooldown(
    model: type[Entity], is_cancellation: ColumnElement[bool], max_count: int
) -> None:
    """Raise RateLimitError while `max_count` jobs of the last COOLDOWN_WINDOW are cancelled."""
    window_start = get_now() - COOLDOWN_WINDOW
    oldest_time = db.session.scalar(
        select(model.created_at)
        .where(is_cancellation, model.created_at > window_start)
        .order_by(model.created_at.desc())
        .offset(max_count - 1)
        .limit(1)
    )
    if oldest_time:
        retry_after_seconds = (oldest_time - window_start).total_seconds()
        limit = f"{max_count} in {COOLDOWN_WINDOW}"
        raise build_rate_limit_error("cancellations", limit, retry_after_seconds)
