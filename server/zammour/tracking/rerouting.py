"""Recalculates the route of a driver who has left it."""

from uuid import UUID

from celery import shared_task

from zammour.core.runtime.task_queue import enqueue_task
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import get_redis
from zammour.dispatch.assignment_cache import invalidate_assignment
from zammour.dispatch.progress import is_off_route
from zammour.drivers.live_positions import load_tracks
from zammour.geo.routing import find_route_from_vehicle
from zammour.jobs.handlers import JOB_HANDLERS
from zammour.jobs.queries import fetch_open_jobs

MIN_REROUTE_INTERVAL_SECONDS = 10


def request_reroute(driver_id: UUID) -> None:
    """Enqueue `reroute_job`, at most once in MIN_REROUTE_INTERVAL_SECONDS for each driver."""
    key = f"drivers:rerouted:{driver_id.hex}"
    if get_redis().set(key, "", ex=MIN_REROUTE_INTERVAL_SECONDS, nx=True):
        enqueue_task(reroute_job, driver_id)


@shared_task
def reroute_job(driver_id: UUID) -> None:
    """Route the rest of the current leg from the driver's live position, and publish the job."""
    open_job = fetch_open_jobs([driver_id]).get(driver_id)
    track = load_tracks([driver_id]).get(driver_id)
    if open_job is None or track is None:
        return
    offer, job = open_job
    # Since the task was enqueued, the job may have changed its leg or its driver, or have ended.
    db.session.refresh(job, with_for_update={"key_share": True})
    route = job.tracked_route
    if job.driver_id != driver_id or route is None or not is_off_route(route, track.fix):
        return

    new_route = find_route_from_vehicle(track.fix.coordinate, track.heading, route.path[-1])
    if route is job.approach:
        job.approach = new_route
    else:
        job.reroute = new_route
    invalidate_assignment(driver_id)
    JOB_HANDLERS[offer.type].publish_job(job)
