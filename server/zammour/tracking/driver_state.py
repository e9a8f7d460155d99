"""A driver's status, pending offer and current job, across rides and deliveries."""

from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from zammour.accounts.models import User
from zammour.applications.eligibility import require_eligible_driver
from zammour.core.errors import ConflictError
from zammour.core.http.app_version import get_app_version, is_usd_supported
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder
from zammour.dispatch.assignment_cache import Assignment
from zammour.dispatch.job_requests import JobRequest
from zammour.dispatch.models import OfferState
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.drivers.service import lock_driver_profile, publish_driver_profile, set_driver_status
from zammour.jobs.deadlines import apply_user_deadlines
from zammour.jobs.handlers import JOB_HANDLERS, decline_pending_offer
from zammour.jobs.queries import OpenJob, fetch_open_jobs
from zammour.rides.models import Ride
from zammour.tracking.driving_sessions import fetch_driving_sessions, set_driving_session


@dataclass(frozen=True)
class DriverState:
    session_id: UUID
    profile: DriverProfile
    offer: JobRequest | None = None
    ride: Ride | None = None
    delivery: DeliveryOrder | None = None


@dataclass(frozen=True)
class FixUploadResult:
    offer: JobRequest | None = None
    has_rider_left: bool = False
    has_new_destination: bool = False


def get_driver_state(driver: User, session_id: UUID) -> DriverState:
    """Also record the calling app's version, and omit a dollar order that it cannot show."""
    apply_user_deadlines(driver)
    profile = db.session.get_one(DriverProfile, driver.id)
    profile.app_version = get_app_version()
    open_job = fetch_open_jobs([driver.id])[driver.id]
    job = open_job.job if open_job else None
    if isinstance(job, DeliveryOrder) and job.collect_amount_usd_cents and not is_usd_supported():
        return DriverState(session_id, profile)
    if open_job and open_job.offer.state == OfferState.ACCEPTED:
        # DriverState has one field per JobType, named by its value.
        job_field: dict[str, Any] = {open_job.offer.type.value: open_job.job}
        return DriverState(session_id, profile, **job_field)
    return DriverState(session_id, profile, offer=_build_pending_request(open_job))


def build_upload_result(driver_id: UUID, assignment: Assignment) -> FixUploadResult:
    """Return the changes that a phone without a socket would miss."""
    if assignment.has_pending_offer:
        open_job = fetch_open_jobs([driver_id]).get(driver_id)
        return FixUploadResult(_build_pending_request(open_job))
    return FixUploadResult(
        has_rider_left=assignment.has_rider_left, has_new_destination=assignment.has_new_destination
    )


def go_online(driver: User, session_id: UUID) -> DriverProfile:
    """Make `session_id` the driving session, also during a job."""
    profile = lock_driver_profile(driver.id)
    require_eligible_driver(profile)
    set_driving_session(profile, session_id)
    if profile.status == DriverStatus.OFFLINE:
        profile.status = DriverStatus.ONLINE
    publish_driver_profile(profile)
    return profile


def go_offline(driver: User) -> DriverProfile:
    """Decline a pending offer and go offline, or raise ConflictError during a job."""
    decline_pending_offer(driver)
    profile = lock_driver_profile(driver.id)
    if profile.status == DriverStatus.BUSY:
        raise ConflictError("driver_busy", f"Driver {driver.id} cannot go offline during a job")
    set_driver_status(profile, DriverStatus.OFFLINE)
    return profile


def stop_driving(user: User, session_id: UUID) -> None:
    """Take `user` offline before `session_id` is signed out, unless another session drives."""
    driving_session = fetch_driving_sessions([user.id]).get(user.id)
    is_other_session_driving = driving_session and driving_session.id != session_id
    if is_other_session_driving or db.session.get(DriverProfile, user.id) is None:
        return
    with suppress(ConflictError):  # A driver on a job keeps it for the next sign-in.
        go_offline(user)
    profile = lock_driver_profile(user.id)
    profile.driving_session_id = None
    publish_driver_profile(profile)


def _build_pending_request(open_job: OpenJob | None) -> JobRequest | None:
    if open_job is None:
        return None
    offer, job = open_job
    if offer.state != OfferState.PENDING or offer.is_overdue:
        return None
    return JOB_HANDLERS[offer.type].build_request(job, offer)
