"""The operations that differ between job types, for code that serves every type."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate
from zammour.deliveries.driver_steps import decline_delivery
from zammour.deliveries.models import DeliveryOrder
from zammour.deliveries.notifications import publish_delivery
from zammour.deliveries.offering import build_delivery_assignment, build_delivery_request
from zammour.deliveries.traces import fetch_delivery_path
from zammour.dispatch.assignment_cache import Assignment
from zammour.dispatch.job_requests import JobRequest
from zammour.dispatch.models import JobType, Offer, OfferState
from zammour.dispatch.offers import find_open_offer
from zammour.jobs.summaries import JobSummary, summarize_delivery, summarize_ride
from zammour.rides.cancellation import decline_ride
from zammour.rides.models import Ride
from zammour.rides.notifications import publish_ride
from zammour.rides.offering import build_ride_assignment, build_ride_request
from zammour.rides.traces import fetch_ride_path

type Job = Ride | DeliveryOrder


@dataclass(frozen=True)
class JobHandler[JobT]:
    build_request: Callable[[JobT, Offer], JobRequest]
    build_assignment: Callable[[JobT], Assignment]
    decline_job: Callable[[UUID, User], JobT]
    publish_job: Callable[[JobT], None]
    summarize_job: Callable[[JobT, UUID], JobSummary]
    fetch_driven_path: Callable[[JobT], list[Coordinate]]


JOB_HANDLERS: Mapping[JobType, JobHandler[Any]] = {
    JobType.RIDE: JobHandler(
        build_request=build_ride_request,
        build_assignment=build_ride_assignment,
        decline_job=decline_ride,
        publish_job=publish_ride,
        summarize_job=summarize_ride,
        fetch_driven_path=fetch_ride_path,
    ),
    JobType.DELIVERY: JobHandler(
        build_request=build_delivery_request,
        build_assignment=build_delivery_assignment,
        decline_job=decline_delivery,
        publish_job=publish_delivery,
        summarize_job=summarize_delivery,
        fetch_driven_path=fetch_delivery_path,
    ),
}


def decline_pending_offer(driver: User) -> None:
    """Decline the job that is offered to `driver`, if any, without waiting for its timeout."""
    offer = find_open_offer(driver.id)
    if offer and offer.state == OfferState.PENDING:
        JOB_HANDLERS[offer.type].decline_job(offer.job_id, driver)
