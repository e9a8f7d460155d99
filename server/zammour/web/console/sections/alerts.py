"""The alert banner, and the live parts of an alert's page. They work without Redis."""

from typing import Any
from uuid import UUID

from flask import Blueprint, g, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from sqlalchemy import select

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.coordinates import Coordinate
from zammour.core.http.rate_limits import limiter
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.geo.coverage import is_covered
from zammour.geo.places.reverse_geocoding import Address, describe_location
from zammour.support.models import Ticket, TicketKind, TicketState
from zammour.support.review import assign_alert
from zammour.web.console.access import require_reviewer
from zammour.web.console.sections.job_maps import MapPosition, build_job_map, find_vehicle_position
from zammour.web.formatting import format_age, format_user_name

blueprint = Blueprint("alerts", __name__, url_prefix="/alerts")


@blueprint.get("/banner")
@limiter.exempt
@require_reviewer
def show_banner() -> dict[str, Any]:
    """Describe the oldest unassigned alert."""
    statement = select(Ticket).filter_by(
        state=TicketState.OPEN, kind=TicketKind.ALERT, assigned_at=None
    )
    alerts = db.session.scalars(statement.order_by(Ticket.created_at)).all()
    if not alerts:
        return {"alert": None}
    alert, *other_alerts = alerts
    details = [format_age(alert.created_at)]
    if alert.marked_safe_at:
        details.append(gettext("Says they are safe now"))
    if other_alerts:
        details.append(gettext("Others waiting: %(count)s", count=len(other_alerts)))
    return {
        "alert": {
            "title": gettext("Safety alert from %(name)s", name=format_user_name(alert.user)),
            "details": " · ".join(details),
            "takeUrl": url_for(".take_alert", ticket_id=alert.id),
        }
    }


@blueprint.post("/<uuid:ticket_id>/take")
@limiter.exempt
@require_reviewer
def take_alert(ticket_id: UUID) -> ResponseReturnValue:
    assign_alert_to_reviewer(ticket_id)
    return redirect(url_for("console.tickets.show_tickets", ticket_id=ticket_id))


@blueprint.get("/<uuid:ticket_id>/map")
@limiter.exempt
@require_reviewer
def show_alert_map(ticket_id: UUID) -> dict[str, Any]:
    alert = _get_alert(ticket_id)
    content = build_job_map(alert.job, is_live=_is_vehicle_tracked(alert)) if alert.job else {}
    position = _find_phone_position(alert)
    return content | {
        "isLive": alert.state == TicketState.OPEN,
        "alertPosition": position.coordinate._asdict() if position else content.get("vehicle"),
    }


@blueprint.get("/<uuid:ticket_id>/details")
@limiter.exempt
@require_reviewer
def show_alert_details(ticket_id: UUID) -> str:
    alert = _get_alert(ticket_id)
    positions = describe_positions(alert)
    return render_template("console/partials/alert.html", ticket=alert, positions=positions)


def assign_alert_to_reviewer(ticket_id: UUID) -> None:
    if alert := assign_alert(ticket_id, g.reviewer):
        record_audit_entry(g.reviewer, AuditAction.ALERT_TAKEN, alert, alert.user)


def describe_positions(alert: Ticket) -> list[tuple[str, MapPosition, Address | None]]:
    """Return the label, position and address of the user's phone and of the vehicle, if known."""
    positions = {gettext("Their phone"): _find_phone_position(alert)}
    if alert.job and _is_vehicle_tracked(alert):
        positions[gettext("The tuk-tuk")] = find_vehicle_position(alert.job)
    return [
        (label, position, _find_address(position.coordinate))
        for label, position in positions.items()
        if position
    ]


def _get_alert(ticket_id: UUID) -> Ticket:
    return get_row(Ticket, Ticket.id == ticket_id, Ticket.kind == TicketKind.ALERT)


def _is_vehicle_tracked(alert: Ticket) -> bool:
    """A driver cannot leave the map by ending the job while the alert is active."""
    if alert.is_from_former_courier:
        return False  # The order's vehicle is now another courier's.
    return alert.is_active_alert or (alert.job is not None and alert.job.ended_at is None)


def _find_phone_position(alert: Ticket) -> MapPosition | None:
    if alert.lat is None or alert.lng is None or alert.located_at is None:
        return None
    return MapPosition(Coordinate(alert.lat, alert.lng), alert.located_at, alert.accuracy_meters)


def _find_address(coordinate: Coordinate) -> Address | None:
    return describe_location(coordinate) if is_covered(coordinate) else None
