"""A driver's status, pending offer and current job, across rides and deliveries."""

from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from flask import current_app
from sqlalchemy import bindparam, exists, select

from zammour.accounts.models import User
from zammour.accounts.sign_in import user_signing_out
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.deliveries.courier import decline_delivery
from zammour.deliveries.models import DeliveryOrder
from zammour.deliveries.offering import build_delivery_request
from zammour.dispatch.job_requests import JobRequest
from zammour.dispatch.models import OfferState
from zammour.dispatch.offers import find_open_offer
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.drivers.service import lock_driver_profile, set_driver_status
from zammour.pricing.fixes import Fix
from zammour.rides.booking import build_ride_request
from zammour.rides.cancellation import decline_ride
from zammour.rides.models import Ride
from zammour.tracking.assignments import IS_OPEN_OFFER_OF_DRIVER, DriverJob, fetch_driver_jobs
from zammour.tracking.ingest import submit_fixes

PROFILE_STATEMENT = select(DriverProfile, exists().where(IS_OPEN_OFFER_OF_DRIVER)).where(
    DriverProfile.user_id == bindparam("driver_id")
)


@dataclass(frozen=True)
class DriverState:
    profile: DriverProfile
    offer: JobRequest | None = None
    ride: Ride | None = None
    delivery: DeliveryOrder | None = None


def get_driver_state(driver: User) -> DriverState:
    profile, has_open_offer = db.session.execute(PROFILE_STATEMENT, {"driver_id": driver.id}).one()
    if not has_open_offer:
        return DriverState(profile)
    job = fetch_driver_jobs([driver.id])[driver.id]
    if job.offer and job.offer.state == OfferState.ACCEPTED:
        return DriverState(profile, ride=job.ride, delivery=job.order)
    return DriverState(profile, offer=_build_pending_request(job))


def upload_fixes(driver_id: UUID, fixes: list[Fix]) -> JobRequest | None:
    """Record `fixes`, and return the pending offer for a phone that has no socket."""
    assignment = submit_fixes(current_app, driver_id, fixes)
    if assignment and assignment.has_pending_offer:
        return _build_pending_request(fetch_driver_jobs([driver_id])[driver_id])
    return None


def change_driver_status(driver: User, status: DriverStatus) -> DriverProfile:
    """Go online or offline. Going offline declines a pending offer, and is refused on a job."""
    if status == DriverStatus.OFFLINE:
        _decline_pending_offer(driver)
    profile = lock_driver_profile(driver.id)
    if profile.status != DriverStatus.BUSY:
        set_driver_status(profile, status)
    elif status == DriverStatus.OFFLINE:
        raise ConflictError("driver_busy", f"Driver {driver.id} cannot go offline during a job")
    return profile


@user_signing_out.connect
def _take_idle_driver_offline(user: User) -> None:
    if db.session.get(DriverProfile, user.id):
        with suppress(ConflictError):  # A driver on a job keeps it for the next sign-in.
            change_driver_status(user, DriverStatus.OFFLINE)


def _build_pending_request(job: DriverJob) -> JobRequest | None:
    offer, ride, order = job
    if offer and offer.state == OfferState.PENDING and offer.expires_at > get_now():
        if ride:
            return build_ride_request(ride, offer)
        if order:
            return build_delivery_request(order, offer)
    return None


def _decline_pending_offer(driver: User) -> None:
    offer = find_open_offer(driver.id)
    if offer and offer.state == OfferState.PENDING:
        if offer.ride_id:
            decline_ride(offer.ride_id, driver)
        if offer.delivery_id:
            decline_delivery(offer.delivery_id, driver)
