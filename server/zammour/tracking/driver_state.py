"""A driver's status, pending offer and current job, across rides and deliveries."""

from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flask import current_app

from zammour.accounts.models import User
from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder
from zammour.dispatch.job_requests import JobRequest
from zammour.dispatch.models import OfferState
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.drivers.service import lock_driver_profile, set_driver_status
from zammour.jobs.handlers import JOB_HANDLERS, decline_pending_offer
from zammour.jobs.queries import OpenJob, fetch_open_jobs
from zammour.pricing.fixes import Fix
from zammour.rides.models import Ride
from zammour.tracking.ingest import submit_fixes


@dataclass(frozen=True)
class DriverState:
    profile: DriverProfile
    offer: JobRequest | None = None
    ride: Ride | None = None
    delivery: DeliveryOrder | None = None


@dataclass(frozen=True)
class FixUploadResult:
    offer: JobRequest | None = None
    has_rider_left: bool = False


def get_driver_state(driver: User) -> DriverState:
    profile = db.session.get_one(DriverProfile, driver.id)
    open_job = fetch_open_jobs([driver.id])[driver.id]
    if open_job and open_job.offer.state == OfferState.ACCEPTED:
        # DriverState has one field per JobType, named by its value.
        job_field: dict[str, Any] = {open_job.offer.type.value: open_job.job}
        return DriverState(profile, **job_field)
    return DriverState(profile, offer=_build_pending_request(open_job))


def upload_fixes(driver_id: UUID, fixes: list[Fix]) -> FixUploadResult:
    """Record `fixes`, and return the changes that a phone without a socket would miss."""
    db.session.commit()  # Returns the request's connection to the pool, as submit_fixes requires.
    assignment = submit_fixes(current_app, driver_id, fixes)
    if assignment and assignment.has_pending_offer:
        return FixUploadResult(_build_pending_request(fetch_open_jobs([driver_id])[driver_id]))
    return FixUploadResult(has_rider_left=bool(assignment and assignment.has_rider_left))


def change_driver_status(driver: User, status: DriverStatus) -> DriverProfile:
    """Go online or offline. Going offline declines a pending offer, and fails during a job."""
    if status == DriverStatus.OFFLINE:
        decline_pending_offer(driver)
    profile = lock_driver_profile(driver.id)
    if profile.status != DriverStatus.BUSY:
        set_driver_status(profile, status)
    elif status == DriverStatus.OFFLINE:
        raise ConflictError("driver_busy", f"Driver {driver.id} cannot go offline during a job")
    return profile


def take_idle_driver_offline(user: User) -> None:
    if db.session.get(DriverProfile, user.id):
        with suppress(ConflictError):  # A driver on a job keeps it for the next sign-in.
            change_driver_status(user, DriverStatus.OFFLINE)


def _build_pending_request(open_job: OpenJob | None) -> JobRequest | None:
    if open_job is None:
        return None
    offer, job = open_job
    if offer.state != OfferState.PENDING or offer.expires_at <= get_now():
        return None
    return JOB_HANDLERS[offer.type].build_request(job, offer)
