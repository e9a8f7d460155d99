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
from zammour.points.models import AwardState, ImplausibleAward
from zammour.rides import point_holds
from zammour.rides.models import Ride
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_api_error
from zammour.web.console.pages import get_first_item, get_request_cursor, render_section

blueprint = Blueprint("holds", __name__, url_prefix="/holds")


@blueprint.get("")
@blueprint.get("/<uuid:award_id>")
@require_reviewer
def show_holds(award_id: UUID | None = None) -> ResponseReturnValue:
    statement = (
        select(ImplausibleAward)
        .where(ImplausibleAward.state == AwardState.HELD)
        .options(joinedload(ImplausibleAward.user))
    )
    page = fetch_page(statement, get_request_cursor(), oldest_first=True)
    award = get_first_item(page)
    if award_id:
        award = get_row(ImplausibleAward, ImplausibleAward.id == award_id)
    ride = get_row(Ride, Ride.id == award.ride_id) if award else None
    return render_section("holds", page, award=award, ride=ride)


@blueprint.post("/<uuid:award_id>/<any(release, drop):outcome>")
@require_reviewer
def resolve_hold(award_id: UUID, outcome: str) -> ResponseReturnValue:
    is_released = outcome == "release"
    with report_api_error():
        award = point_holds.resolve_hold(award_id, is_released)
        action = AuditAction.HOLD_RELEASED if is_released else AuditAction.HOLD_DROPPED
        record_audit_entry(g.reviewer, action, award, award.user)
        flash(gettext("Points released.") if is_released else gettext("Points dropped."))
    if user_id := request.args.get("user_id", type=UUID):
        return redirect(url_for("console.users.show_users", user_id=user_id))
    return redirect(url_for(".show_holds", award_id=award_id))
