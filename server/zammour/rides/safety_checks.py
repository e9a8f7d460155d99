"""Asks the rider whether everything is OK when a trip looks wrong. The driver is not told."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import select_for_update
from zammour.metering.anomalies import STOP_SECONDS, detect_anomaly
from zammour.rides.models import Ride
from zammour.rides.notifications import notify_safety_check
from zammour.rides.traces import fetch_plausible_fixes

IS_ON_TRIP = Ride.ended_at.is_(None) & Ride.started_at.is_not(None) & Ride.dropped_off_at.is_(None)


@shared_task
def check_ride_safety() -> None:
    """Notify riders of a trip's anomaly, unless it equals the last `safety_check_reason`."""
    now = get_now()
    may_have_stopped = Ride.started_at <= now - timedelta(seconds=STOP_SECONDS)
    statement = select(Ride).where(IS_ON_TRIP, may_have_stopped | Ride.reroute.is_not(None))
    for ride in db.session.scalars(statement).all():
        anomaly = detect_anomaly(fetch_plausible_fixes(ride), ride.trip.path, now.timestamp())
        if anomaly in (None, ride.safety_check_reason):
            continue
        # The trip may have ended since it was read.
        if db.session.scalar(select_for_update(Ride).where(Ride.id == ride.id, IS_ON_TRIP)):
            ride.safety_check_reason, ride.safety_check_at = anomaly, now
            notify_safety_check(ride)
            db.session.commit()
