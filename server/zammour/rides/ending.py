"""The steps that every final state of a ride shares, and the expiry of requests."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement

from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.transactions import select_for_update
from zammour.dispatch.models import Offer, OfferState
from zammour.dispatch.offers import close_offer
from zammour.rides.models import Ride, RideState
from zammour.rides.notifications import notify_ride_participants


def end_ride(
    ride: Ride, final_state: RideState, offer_state: OfferState, ended_at: datetime | None = None
) -> None:
    """Move the locked `ride` to `final_state`, and release its driver."""
    ride.apply_transition(final_state)
    ride.ended_at = ended_at or get_now()
    grace_period = timedelta(seconds=get_settings().share_link_grace_seconds)
    ride.share_expires_at = ride.ended_at + grace_period
    ride.approach = ride.reroute = None
    close_offer(Offer.ride_id == ride.id, offer_state)


def expire_overdue_rides(*conditions: ColumnElement[bool], skip_locked: bool = False) -> None:
    """Expire the requested rides that match `conditions` and are past `offer_expires_at`."""
    statement = (
        select_for_update(Ride, skip_locked=skip_locked)
        .where(
            *conditions,
            Ride.ended_at.is_(None),  # Lets PostgreSQL use the index ix_rides_active.
            Ride.state == RideState.REQUESTED,
            Ride.offer_expires_at <= get_now(),
        )
        .order_by(Ride.id)
    )
    for ride in db.session.scalars(statement).all():
        end_ride(ride, RideState.EXPIRED, OfferState.EXPIRED)
        notify_ride_participants(ride)
