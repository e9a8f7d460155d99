"""What a ticket shows of its ride or order."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from zammour.core.locales import LocalizedText
from zammour.deliveries.models import DeliveryOrder
from zammour.dispatch.models import JobType
from zammour.geo.places.reverse_geocoding import describe_area
from zammour.rides.models import Ride


@dataclass(frozen=True)
class JobSummary:
    type: JobType
    id: UUID
    state: str
    driver_name: str | None
    fare_lbp: int | None
    lbp_per_usd: int | None
    created_at: datetime
    ended_at: datetime | None
    destination_name: LocalizedText | None = None
    order_number: int | None = None


def summarize_ride(ride: Ride, viewer_id: UUID) -> JobSummary:
    # A ticket outlasts its ride, so the driver gets only the destination's area.
    is_driver = ride.driver_id == viewer_id
    return JobSummary(
        type=ride.JOB_TYPE,
        id=ride.id,
        state=ride.state,
        driver_name=None if is_driver else ride.driver.user.name,
        fare_lbp=ride.final_fare_lbp or ride.est_fare_lbp,
        lbp_per_usd=ride.lbp_per_usd,
        created_at=ride.created_at,
        ended_at=ride.ended_at,
        destination_name=describe_area(ride.destination) if is_driver else ride.destination_name,
    )


def summarize_delivery(order: DeliveryOrder, viewer_id: UUID) -> JobSummary:
    # A courier who was unassigned keeps their ticket, but must not learn who replaced them.
    driver = order.driver if viewer_id == order.owner_id else None
    return JobSummary(
        type=order.JOB_TYPE,
        id=order.id,
        state=order.state,
        driver_name=driver.user.name if driver else None,
        fare_lbp=order.fee_lbp,
        lbp_per_usd=order.lbp_per_usd,
        created_at=order.created_at,
        ended_at=order.ended_at,
        order_number=order.number,
    )
