"""The event and the push that present a pending offer to its driver."""

from dataclasses import dataclass

from flask_babel import gettext

from zammour.core.coordinates import Coordinate
from zammour.core.locales import LocalizedText
from zammour.core.realtime.events import SocketEvent, publish_event
from zammour.core.runtime.adapters import PushPayload
from zammour.dispatch.models import JobType, Offer
from zammour.dispatch.schemas import JobRequestSchema
from zammour.geo.routing import Route
from zammour.pricing.formatting import format_fare
from zammour.push.service import enqueue_push

job_request_schema = JobRequestSchema()


@dataclass(frozen=True)
class JobRequest:
    offer: Offer
    fare_lbp: int
    lbp_per_usd: int | None
    distance_meters: int
    pickup_name: LocalizedText
    destination_name: LocalizedText
    pickup_area: LocalizedText
    destination_area: LocalizedText
    approach: Route
    trip: Route
    collect_amount_lbp: int | None = None
    collect_amount_usd_cents: int | None = None

    @property
    def pickup(self) -> Coordinate:
        return self.trip.path[0]

    @property
    def destination(self) -> Coordinate:
        return self.trip.path[-1]


def publish_job_request(job_request: JobRequest) -> None:
    driver_id = job_request.offer.driver_id
    publish_event(driver_id, SocketEvent.REQUEST_NEW, job_request_schema, job_request)
    enqueue_push(driver_id, lambda: _build_push_payload(job_request))


def _build_push_payload(job_request: JobRequest) -> PushPayload:
    offer = job_request.offer
    fare = format_fare(job_request.fare_lbp, job_request.lbp_per_usd)
    titles = {
        JobType.RIDE: gettext("New ride request"),
        JobType.DELIVERY: gettext("New delivery request"),
    }
    return {
        "title": titles[offer.type],
        "body": gettext("%(fare)s. Open Zammour to answer.", fare=fare),
        "data": {"type": "request", "offerId": str(offer.id)},
    }
