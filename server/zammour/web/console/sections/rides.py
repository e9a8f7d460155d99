from uuid import UUID

from flask import Blueprint, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.http.pagination import fetch_page
from zammour.core.storage.transactions import get_row
from zammour.rides import cancellation
from zammour.rides.models import Ride
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_api_error
from zammour.web.console.pages import (
    get_first_item,
    get_request_cursor,
    render_section,
)

blueprint = Blueprint("rides", __name__, url_prefix="/rides")


@blueprint.get("")
@blueprint.get("/<uuid:ride_id>")
@require_reviewer
def show_rides(ride_id: UUID | None = None) -> ResponseReturnValue:
    statement = select(Ride).where(Ride.ended_at.is_(None)).options(joinedload(Ride.rider))
    page = fetch_page(statement, get_request_cursor(), oldest_first=True)
    ride = get_row(Ride, Ride.id == ride_id) if ride_id else get_first_item(page)
    return render_section("rides", page, ride=ride)


@blueprint.post("/<uuid:ride_id>/<any(complete, cancel):outcome>")
@require_reviewer
def close_ride(ride_id: UUID, outcome: str) -> ResponseReturnValue:
    is_completed = outcome == "complete"
    with report_api_error():
        ride = cancellation.close_ride(ride_id, is_completed)
        action = AuditAction.RIDE_COMPLETED if is_completed else AuditAction.RIDE_CANCELLED
        record_audit_entry(g.reviewer, action, ride, ride.rider)
        flash(gettext("Ride closed."))

    if ticket_id := request.args.get("ticket_id", type=UUID):
        return redirect(url_for("console.tickets.show_tickets", ticket_id=ticket_id))
    return redirect(url_for(".show_rides", ride_id=ride_id))
