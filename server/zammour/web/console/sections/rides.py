from uuid import UUID

from flask import Blueprint, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from sqlalchemy import Select, select
from sqlalchemy.orm import defer, joinedload

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.chat.models import Message
from zammour.core.errors import ForbiddenError
from zammour.core.http.pagination import fetch_page
from zammour.core.locales import get_request_locale
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows, get_row, lock_row
from zammour.pricing.fares import METERS_PER_KM
from zammour.rides import cancellation
from zammour.rides.deadlines import apply_ride_deadlines
from zammour.rides.models import Ride, RideState
from zammour.support.models import Ticket
from zammour.web.console import labels
from zammour.web.console.access import require_reviewer
from zammour.web.console.csv_export import Columns, format_phone_cell, stream_csv
from zammour.web.console.deadlines import apply_missed_deadlines
from zammour.web.console.errors import report_api_error
from zammour.web.console.job_filters import JobFilterForm, select_filtered_rides
from zammour.web.console.pages import get_request_cursor, render_item_page, render_section

blueprint = Blueprint("rides", __name__, url_prefix="/rides")


@blueprint.get("")
@require_reviewer
def show_rides() -> ResponseReturnValue:
    apply_missed_deadlines()
    page = fetch_page(_select_rides(), get_request_cursor())
    return render_section("rides", page, filter_form=JobFilterForm())


@blueprint.get("/export.csv")
@require_reviewer
def export_rides() -> ResponseReturnValue:
    apply_missed_deadlines()
    return stream_csv("rides", _select_rides(), _build_export_columns())


@blueprint.get("/<uuid:ride_id>")
@require_reviewer
def show_ride(ride_id: UUID) -> ResponseReturnValue:
    ride = get_row(Ride, Ride.id == ride_id)
    apply_ride_deadlines([ride])
    return _render_ride(ride)


@blueprint.get("/<uuid:ride_id>/chat")
@require_reviewer
def show_chat(ride_id: UUID) -> ResponseReturnValue:
    """Show the ride's page with its chat. Every view is audited."""
    ride = get_row(Ride, Ride.id == ride_id)
    if not count_rows(Ticket, Ticket.ride_id == ride_id):
        raise ForbiddenError("ticket_required", f"No ticket refers to ride {ride_id}")
    record_audit_entry(g.reviewer, AuditAction.CHAT_OPENED, ride, ride.rider)
    messages = select(Message).where(Message.ride_id == ride_id).order_by(Message.sequence_number)
    return _render_ride(ride, list(db.session.scalars(messages)))


@blueprint.post("/<uuid:ride_id>/<any(complete, cancel):outcome>")
@require_reviewer
def close_ride(ride_id: UUID, outcome: str) -> ResponseReturnValue:
    is_completed = outcome == "complete"
    with report_api_error():
        previous_state = lock_row(Ride, Ride.id == ride_id).state
        ride = cancellation.close_ride(ride_id, is_completed)
        action = AuditAction.RIDE_COMPLETED if is_completed else AuditAction.RIDE_CANCELLED
        changes = {"ride_state": [previous_state, ride.state]}
        record_audit_entry(g.reviewer, action, ride, ride.rider, changes=changes)
        flash(gettext("Ride closed."))

    if ticket_id := request.args.get("ticket_id", type=UUID):
        return redirect(url_for("console.tickets.show_tickets", ticket_id=ticket_id))
    return redirect(url_for(".show_ride", ride_id=ride_id))


def _select_rides() -> Select[Ride]:
    return (
        select_filtered_rides()
        .options(joinedload(Ride.rider), joinedload(Ride.driver))
        .options(defer(Ride.trip), defer(Ride.approach), defer(Ride.reroute))
    )


def _render_ride(ride: Ride, messages: list[Message] | None = None) -> ResponseReturnValue:
    statement = select(Ticket).where(Ticket.ride_id == ride.id).order_by(Ticket.created_at)
    tickets = db.session.scalars(statement).all()
    return render_item_page("rides", "ride.html", ride=ride, tickets=tickets, messages=messages)


def _build_export_columns() -> Columns[Ride]:
    locale = get_request_locale().value
    state_labels = {state: str(label) for state, label in labels.RIDE_STATES.items()}
    return {
        gettext("Requested"): lambda ride: ride.created_at,
        gettext("Ended"): lambda ride: ride.ended_at,
        gettext("Status"): lambda ride: state_labels[ride.state],
        gettext("Rider"): lambda ride: ride.rider.name,
        gettext("Rider's phone"): lambda ride: format_phone_cell(ride.rider.phone),
        gettext("Driver"): lambda ride: ride.driver.user.name,
        gettext("Driver's phone"): lambda ride: format_phone_cell(ride.driver.user.phone),
        gettext("Plate"): lambda ride: ride.driver.plate,
        gettext("Pickup"): lambda ride: ride.pickup_name[locale],
        gettext("Destination"): lambda ride: ride.destination_name[locale],
        gettext("Distance, km"): lambda ride: ride.distance_meters / METERS_PER_KM,
        gettext("Estimate, LBP"): lambda ride: ride.est_fare_lbp,
        gettext("Fare, LBP"): lambda ride: (
            ride.final_fare_lbp if ride.state == RideState.COMPLETED else None
        ),
        gettext("LBP per dollar"): lambda ride: ride.lbp_per_usd,
        gettext("Rating"): lambda ride: ride.rating,
        gettext("Reference"): lambda ride: ride.id,
    }
