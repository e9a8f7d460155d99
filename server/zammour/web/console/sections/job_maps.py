"""The content of a job's map, which static/console/job-map.js draws."""

from datetime import UTC, datetime
from typing import Any, NamedTuple
from uuid import UUID

from flask import Blueprint
from redis import RedisError

from zammour.core.coordinates import Coordinate
from zammour.core.storage.transactions import get_row
from zammour.deliveries.models import DeliveryOrder
from zammour.dispatch.progress import is_off_route
from zammour.drivers.live_positions import load_tracks
from zammour.jobs.handlers import JOB_HANDLERS, Job
from zammour.rides.models import Ride
from zammour.web.console.access import require_reviewer

blueprint = Blueprint("job_maps", __name__, url_prefix="/job-maps")


class MapPosition(NamedTuple):
    coordinate: Coordinate
    recorded_at: datetime
    accuracy_meters: float | None = None
    heading: int | None = None
    # None unless the job is on its trip.
    is_on_route: bool | None = None


@blueprint.get("/rides/<uuid:ride_id>")
@require_reviewer
def show_ride_map(ride_id: UUID) -> dict[str, Any]:
    ride = get_row(Ride, Ride.id == ride_id)
    return build_job_map(ride, is_live=ride.ended_at is None)


@blueprint.get("/deliveries/<uuid:delivery_id>")
@require_reviewer
def show_delivery_map(delivery_id: UUID) -> dict[str, Any]:
    order = get_row(DeliveryOrder, DeliveryOrder.id == delivery_id)
    return build_job_map(order, is_live=order.ended_at is None)


def build_job_map(job: Job, *, is_live: bool) -> dict[str, Any]:
    """With `is_live`, the map shows the driver's position and keeps polling."""
    driven_path = JOB_HANDLERS[job.JOB_TYPE].fetch_driven_path(job)
    position = find_vehicle_position(job) if is_live else None
    return {
        "isLive": is_live,
        "start": job.pickup._asdict(),
        "end": job.destination and job.destination._asdict(),
        "plannedRoute": [point._asdict() for point in job.trip.path] if job.trip else [],
        "drivenRoute": [point._asdict() for point in driven_path],
        "vehicle": position and {**position.coordinate._asdict(), "heading": position.heading},
        "vehicleColour": job.driver and job.driver.vehicle_colour,
    }


def find_vehicle_position(job: Job) -> MapPosition | None:
    """Return the driver's live position or, without Redis, its last stored copy."""
    driver = job.driver
    if driver is None:
        return None
    try:
        track = load_tracks([driver.user_id]).get(driver.user_id)
    except RedisError:
        track = None
    if track:
        fix = track.fix
        is_on_trip = job.tracked_route not in (None, job.approach)
        is_on_route = not is_off_route(job.trip, fix) if job.trip and is_on_trip else None
        recorded_at = datetime.fromtimestamp(fix.timestamp, UTC)
        return MapPosition(
            fix.coordinate, recorded_at, fix.accuracy_meters, track.heading, is_on_route
        )
    if driver.last_lat is None or driver.last_lng is None or driver.last_seen_at is None:
        return None
    return MapPosition(Coordinate(driver.last_lat, driver.last_lng), driver.last_seen_at)
