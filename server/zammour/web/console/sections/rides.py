from uuid import UUID

from flask import Blueprint, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import Row, bindparam, select

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.pagination import PagedQuery
from zammour.drivers.models import DriverProfile
from zammour.rides import cancellation
from zammour.rides.models import Ride
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_refusal
from zammour.web.console.labels import RIDE_STATES
from zammour.web.console.list_items import Badge, ListItem
from zammour.web.console.pages import (
    fetch_list,
    get_first_id,
    load_item,
    render_section,
)
from zammour.web.console.people import format_user_name, select_person
from zammour.web.messages import gettext

RIDER = select_person(Ride.rider_id).label("rider")
# Oldest first, which puts stuck rides at the top.
LIST_QUERY = PagedQuery(
    select(Ride.id, Ride.created_at, Ride.state, Ride.rider_left_at, RIDER).where(
        Ride.ended_at.is_(None)
    ),
    oldest_first=True,
)
ITEM_STATEMENT = (
    select(
        Ride.id,
        Ride.state,
        Ride.pickup_name,
        Ride.destination_name,
        Ride.distance_meters,
        Ride.est_fare_lbp,
        Ride.final_fare_lbp,
        Ride.created_at,
        Ride.accepted_at,
        Ride.arrived_at,
        Ride.started_at,
        Ride.rider_left_at,
        Ride.dropped_off_at,
        Ride.ended_at,
        RIDER,
        select_person(Ride.driver_id).label("driver"),
        DriverProfile.plate,
        DriverProfile.vehicle_colour,
        DriverProfile.last_seen_at,
    )
    .join(Ride.driver)
    .where(Ride.id == bindparam("id"))
)

blueprint = Blueprint("rides", __name__, url_prefix="/rides")


@blueprint.get("")
@blueprint.get("/<uuid:ride_id>")
@require_reviewer
def show_rides(ride_id: UUID | None = None) -> ResponseReturnValue:
    page = fetch_list(LIST_QUERY, _build_list_item)
    ride = load_item(ITEM_STATEMENT, ride_id or get_first_id(page))
    return render_section("rides", page, ride=ride)


@blueprint.post("/<uuid:ride_id>/<any(complete, cancel):outcome>")
@require_reviewer
def close_ride(ride_id: UUID, outcome: str) -> ResponseReturnValue:
    is_completed = outcome == "complete"
    with report_refusal():
        ride = cancellation.close_ride(ride_id, is_completed)
        action = AuditAction.RIDE_COMPLETED if is_completed else AuditAction.RIDE_CANCELLED
        record_audit_entry(g.reviewer, action, ride, ride.rider)
        flash(gettext("Ride closed."))

    if ticket_id := request.args.get("ticket_id", type=UUID):
        return redirect(url_for("console.tickets.show_tickets", ticket_id=ticket_id))
    return redirect(url_for(".show_rides", ride_id=ride_id))


def _build_list_item(row: Row) -> ListItem:
    badge = Badge("danger", gettext("Rider left")) if row.rider_left_at else None
    caption = str(RIDE_STATES[row.state])
    return ListItem(row.id, format_user_name(row.rider), caption, row.created_at, badge)
