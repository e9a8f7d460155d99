from typing import Any
from uuid import UUID

from flask import Blueprint, render_template
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from sqlalchemy.orm import defer, joinedload

from zammour.core.http.pagination import fetch_page
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.deliveries.models import DeliveryOrder
from zammour.drivers.models import DriverProfile
from zammour.geo.places.reverse_geocoding import describe_location
from zammour.reports.fleet import list_driver_markers, list_request_markers
from zammour.rides.models import Ride
from zammour.web.console.access import require_reviewer
from zammour.web.console.deadlines import apply_missed_deadlines
from zammour.web.console.pages import render_section
from zammour.web.console.sections.job_maps import build_job_map, find_vehicle_position

# Five decimals of a degree are about a metre.
COORDINATE_DECIMALS = 5

blueprint = Blueprint("live_map", __name__, url_prefix="/map")


@blueprint.get("")
@require_reviewer
def show_map() -> ResponseReturnValue:
    return render_section("map", **_load_active_jobs())


@blueprint.get("/markers")
@require_reviewer
def list_markers() -> dict[str, Any]:
    """Send each marker as `[subjectId, state, lat, lng]`, because a page polls for thousands."""
    apply_missed_deadlines()
    return {
        "markers": [
            [
                str(subject_id),
                state,
                round(lat, COORDINATE_DECIMALS),
                round(lng, COORDINATE_DECIMALS),
            ]
            for subject_id, state, (lat, lng) in list_driver_markers() + list_request_markers()
        ]
    }


@blueprint.get("/panel/")
@require_reviewer
def show_job_list_panel() -> dict[str, Any]:
    return {"html": render_template("console/partials/map_job_list.html", **_load_active_jobs())}


@blueprint.get("/panel/<uuid:subject_id>")
@require_reviewer
def show_marker_panel(subject_id: UUID) -> dict[str, Any]:
    """Describe the job or the driver with the ID `subject_id`, and what the map draws for it."""
    ride, order = db.session.get(Ride, subject_id), db.session.get(DeliveryOrder, subject_id)
    job = ride or order
    driver = job.driver if job else get_row(DriverProfile, DriverProfile.user_id == subject_id)
    position = find_vehicle_position(job) if job and not job.ended_at else None
    html = render_template(
        "console/partials/map_marker.html",
        ride=ride,
        order=order,
        driver=driver,
        position=position,
        address=position and describe_location(position.coordinate),
    )
    return {
        "html": html,
        "jobMap": job and build_job_map(job, is_live=not job.ended_at),
        "vehicleColour": driver and driver.vehicle_colour,
    }


def _load_active_jobs() -> dict[str, Any]:
    apply_missed_deadlines()
    rides = (
        select(Ride)
        .where(Ride.ended_at.is_(None))
        .options(joinedload(Ride.rider), defer(Ride.trip))
    )
    orders = (
        select(DeliveryOrder)
        .where(DeliveryOrder.ended_at.is_(None), DeliveryOrder.fee_accepted_at.is_not(None))
        .options(joinedload(DeliveryOrder.store), defer(DeliveryOrder.trip))
    )
    return {"ride_page": fetch_page(rides), "order_page": fetch_page(orders)}
