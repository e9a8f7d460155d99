"""A user's safety alert, which is an urgent ticket of kind ALERT."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import update

from zammour.accounts.models import User
from zammour.accounts.service import lock_user
from zammour.core.errors import NotFoundError
from zammour.core.http.rate_limits import build_rate_limit_error
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row, lock_row, select_for_update
from zammour.jobs.handlers import Job
from zammour.support.escalation import ESCALATION_DELAY
from zammour.support.models import ALERT_LIFETIME, Ticket, TicketKind
from zammour.support.notifications import publish_ticket
from zammour.support.ticket_jobs import find_active_job, resolve_job

# The most alerts of one user within ALERT_LIFETIME. An escalated alert sends paid text messages.
MAX_RECENT_ALERTS = 10
# An alert's `recorded_at` that is older than this comes from a phone with a wrong clock.
MAX_POSITION_AGE = timedelta(days=30)


def raise_alert(
    user: User,
    position: dict[str, Any] | None = None,
    ride_id: UUID | None = None,
    delivery_id: UUID | None = None,
) -> Ticket:
    """Return the user's active alert, or open one. An alert about another job is a new one."""
    try:
        job = resolve_job(user, ride_id, delivery_id)
    except NotFoundError:
        # A courier can lose an order while the alert waits on the phone. It must still arrive.
        job = find_active_job(user)
    alert = _find_or_create_alert(lock_user(user.id), job)
    alert.job = alert.job or job
    if position:
        _set_position(alert, **position)
    publish_ticket(alert)
    return alert


def update_alert_position(ticket_id: UUID, user: User, position: dict[str, Any]) -> Ticket:
    alert = _lock_alert(ticket_id, user)
    if alert.is_active_alert:
        _set_position(alert, **position)
        db.session.flush()
    return alert


def mark_alert_safe(ticket_id: UUID, user: User) -> Ticket:
    """The alert still needs a reviewer, because someone else may be holding the phone."""
    alert = _lock_alert(ticket_id, user)
    alert.marked_safe_at = alert.marked_safe_at or get_now()
    publish_ticket(alert)
    return alert


def erase_alert_positions_before(cutoff: datetime) -> None:
    values = dict.fromkeys(("lat", "lng", "accuracy_meters", "located_at"))
    db.session.execute(update(Ticket).where(Ticket.located_at < cutoff).values(values))


def _find_or_create_alert(user: User, job: Job | None) -> Ticket:
    now = get_now()
    statement = (
        select_for_update(Ticket)
        .filter_by(user_id=user.id, kind=TicketKind.ALERT)
        .where(Ticket.created_at > now - ALERT_LIFETIME)
        .order_by(Ticket.created_at.desc())
    )
    recent_alerts = db.session.scalars(statement).all()
    for alert in recent_alerts:
        if alert.is_active_alert and (job is None or alert.job in (None, job)):
            return alert
    if len(recent_alerts) >= MAX_RECENT_ALERTS:
        wait_seconds = (recent_alerts[-1].alert_expires_at - now).total_seconds()
        raise build_rate_limit_error("alerts", MAX_RECENT_ALERTS, wait_seconds)
    due_at = now + ESCALATION_DELAY
    return insert_row(
        Ticket(user=user, kind=TicketKind.ALERT, is_urgent=True, escalation_due_at=due_at)
    )


def _lock_alert(ticket_id: UUID, user: User) -> Ticket:
    is_own_alert = (Ticket.user_id == user.id) & (Ticket.kind == TicketKind.ALERT)
    return lock_row(Ticket, Ticket.id == ticket_id, is_own_alert)


def _set_position(
    alert: Ticket,
    lat: float,
    lng: float,
    accuracy_meters: float | None = None,
    recorded_at: datetime | None = None,
) -> None:
    now = get_now()
    located_at = min(recorded_at or now, now)
    if alert.located_at is None or located_at > alert.located_at:
        alert.lat, alert.lng, alert.accuracy_meters = lat, lng, accuracy_meters
        alert.located_at = max(located_at, now - MAX_POSITION_AGE)
