"""Offers of rides and deliveries. The caller holds the lock on the ride or delivery order."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from zammour.accounts.models import User
from zammour.core.auth.access import Role
from zammour.core.auth.account_locks import try_lock_account
from zammour.core.errors import ConflictError
from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.dispatch.assignment_cache import invalidate_assignment
from zammour.dispatch.driver_statistics import DriverStatistics, increment_counter
from zammour.dispatch.models import OPEN_OFFER_STATES, Offer, OfferState
from zammour.dispatch.schemas import OfferStatusSchema
from zammour.drivers.models import DriverStatus
from zammour.drivers.service import lock_driver_profile, set_driver_status

offer_status_schema = OfferStatusSchema()


def calculate_offer_deadline() -> datetime:
    return get_now() + timedelta(seconds=get_settings().offer_timeout_seconds)


def find_open_offer(driver_id: UUID) -> Offer | None:
    """Return the driver's accepted offer, or the pending one unless it is overdue."""
    statement = select(Offer).where(
        Offer.driver_id == driver_id, Offer.state.in_(OPEN_OFFER_STATES), ~Offer.is_overdue
    )
    return db.session.scalar(statement)


def create_offer(
    driver_id: UUID,
    expires_at: datetime,
    *,
    ride_id: UUID | None = None,
    delivery_id: UUID | None = None,
) -> Offer | None:
    """Return the new offer, or None if the driver has an open offer or is no longer active."""
    if not (try_lock_account(driver_id) and _is_active_driver(driver_id)):
        return None
    close_offer((Offer.driver_id == driver_id) & Offer.is_overdue, OfferState.EXPIRED)
    invalidate_assignment(driver_id)
    statement = insert(Offer).values(
        driver_id=driver_id, expires_at=expires_at, ride_id=ride_id, delivery_id=delivery_id
    )
    return db.session.scalar(statement.on_conflict_do_nothing().returning(Offer))


def accept_offer(condition: ColumnElement[bool]) -> None:
    """Accept the pending offer that matches `condition`, which makes its driver busy."""
    offer = _lock_open_offer(condition)
    if offer is None or offer.expires_at <= get_now():
        raise ConflictError("offer_closed", "The offer has expired or was withdrawn")
    offer.apply_transition(OfferState.ACCEPTED)
    invalidate_assignment(offer.driver_id)
    set_driver_status(lock_driver_profile(offer.driver_id), DriverStatus.BUSY)
    increment_counter(offer.driver_id, DriverStatistics.accepted_count)


def close_offer(condition: ColumnElement[bool], final_state: OfferState) -> Offer | None:
    """Close and return the open offer that matches `condition`, if any, and free its driver."""
    offer = _lock_open_offer(condition)
    if offer is None:
        return None
    was_pending = offer.state == OfferState.PENDING
    offer.apply_transition(final_state)
    invalidate_assignment(offer.driver_id)
    if was_pending:
        publish_event(offer.driver_id, SocketEvent.REQUEST_CLOSED, offer_status_schema, offer)
    else:
        _release_driver(offer.driver_id)
    if final_state in (OfferState.DECLINED, OfferState.EXPIRED):
        counter = DriverStatistics.missed_count if was_pending else DriverStatistics.cancelled_count
        increment_counter(offer.driver_id, counter)
    return offer


def delete_closed_offers_before(cutoff: datetime) -> None:
    db.session.execute(
        delete(Offer).where(Offer.state.not_in(OPEN_OFFER_STATES), Offer.created_at < cutoff)
    )


def _is_active_driver(user_id: UUID) -> bool:
    is_active = User.roles.contains([Role.DRIVER]) & User.suspended_at.is_(None)
    return db.session.scalars(select(is_active).where(User.id == user_id)).one()


def _lock_open_offer(condition: ColumnElement[bool]) -> Offer | None:
    statement = select(Offer).where(condition, Offer.state.in_(OPEN_OFFER_STATES))
    return db.session.scalar(statement.with_for_update().execution_options(populate_existing=True))


def _release_driver(driver_id: UUID) -> None:
    profile = lock_driver_profile(driver_id)
    if profile.status == DriverStatus.BUSY:
        set_driver_status(profile, DriverStatus.ONLINE)
