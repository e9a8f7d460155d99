from typing import Any
from uuid import UUID

from flask import Blueprint, flash, g, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from sqlalchemy import select
from wtforms import RadioField, SelectChoice

from zammour.accounts.models import User
from zammour.applications.models import DriverApplication
from zammour.audit.models import AuditAction
from zammour.audit.service import list_audit_entries, record_audit_entry
from zammour.core.auth.access import Role
from zammour.core.http.pagination import DEFAULT_PAGE_SIZE, fetch_page
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.drivers.models import DriverProfile
from zammour.gifts import reservations
from zammour.gifts.models import Reservation, ReservationState
from zammour.moderation import service as moderation
from zammour.points import service as points
from zammour.points.models import AwardState, ImplausibleAward
from zammour.rides.models import Ride
from zammour.rides.queries import build_participant_condition
from zammour.stores.service import find_counter_store, list_owned_stores
from zammour.support.models import Ticket, TicketState
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_api_error
from zammour.web.console.fields import TextField, WholeNumberField
from zammour.web.console.pages import (
    get_first_item,
    get_request_cursor,
    render_item_page,
    render_section,
)
from zammour.web.console.search import SearchForm, build_user_condition, get_search_words
from zammour.web.console.search_plan import SearchPlan

# The store and counter roles are not listed: editing a store's owner or staff assigns them.
ROLE_PATH = "/<uuid:user_id>/roles/<any(driver, reviewer):role>"
MAX_ADJUSTMENT_POINTS = 10_000
# The app's ledger shows two lines of it.
MAX_REASON_LENGTH = 40
RECENT_ITEM_COUNT = 5

blueprint = Blueprint("users", __name__, url_prefix="/users")


class AdjustmentForm(FlaskForm):
    sign = RadioField(
        choices=[SelectChoice(1, lazy_gettext("Add")), SelectChoice(-1, lazy_gettext("Deduct"))],
        coerce=int,
        default=1,
    )
    points = WholeNumberField(lazy_gettext("Points"), 1, MAX_ADJUSTMENT_POINTS)
    reason = TextField(lazy_gettext("Reason"), MAX_REASON_LENGTH)


@blueprint.get("")
@blueprint.get("/<uuid:user_id>")
@require_reviewer
def show_users(user_id: UUID | None = None) -> ResponseReturnValue:
    return _render_users(user_id)


@blueprint.get("/<uuid:user_id>/ledger")
@require_reviewer
def show_ledger(user_id: UUID) -> ResponseReturnValue:
    user = get_row(User, User.id == user_id)
    page = points.list_entries(user, get_request_cursor(), DEFAULT_PAGE_SIZE)
    return render_item_page("users", "ledger.html", user=user, ledger_page=page)


@blueprint.post("/<uuid:user_id>/points")
@require_reviewer
def adjust_points(user_id: UUID) -> ResponseReturnValue:
    form = AdjustmentForm()
    if form.validate():
        with report_api_error(form.points):
            delta = form.sign.data * form.points.data
            user = points.adjust_points(user_id, delta, form.reason.data)
            changes = {"points_balance": [user.points_balance - delta, user.points_balance]}
            record_audit_entry(g.reviewer, AuditAction.POINTS_ADJUSTED, user, user, changes=changes)
            flash(gettext("Points adjusted."))
            return redirect(url_for(".show_users", user_id=user_id))
    return _render_users(user_id, form)


@blueprint.post("/<uuid:user_id>/reservations/<uuid:reservation_id>/cancel")
@require_reviewer
def cancel_reservation(user_id: UUID, reservation_id: UUID) -> ResponseReturnValue:
    user = get_row(User, User.id == user_id)
    with report_api_error():
        gift = reservations.cancel_reservation(reservation_id, user).gift
        record_audit_entry(
            g.reviewer, AuditAction.RESERVATION_CANCELLED, user, user, name=gift.name
        )
        flash(gettext("Reservation cancelled."))
    return redirect(url_for(".show_users", user_id=user_id))


@blueprint.post(f"{ROLE_PATH}/grant")
@require_reviewer
def grant_role(user_id: UUID, role: str) -> ResponseReturnValue:
    with report_api_error():
        user = moderation.add_role(user_id, Role(role))
        record_audit_entry(g.reviewer, AuditAction.ROLE_GRANTED, user, user, role=role)
        flash(gettext("Role granted."))
    return redirect(url_for(".show_users", user_id=user_id))


@blueprint.post(f"{ROLE_PATH}/revoke")
@require_reviewer
def revoke_role(user_id: UUID, role: str) -> ResponseReturnValue:
    with report_api_error():
        user = moderation.remove_role(user_id, Role(role), g.reviewer)
        record_audit_entry(g.reviewer, AuditAction.ROLE_REVOKED, user, user, role=role)
        flash(gettext("Role removed."))
    return redirect(url_for(".show_users", user_id=user_id))


@blueprint.post("/<uuid:user_id>/suspend")
@require_reviewer
def suspend_user(user_id: UUID) -> ResponseReturnValue:
    with report_api_error():
        user = moderation.suspend_user(user_id, g.reviewer)
        record_audit_entry(g.reviewer, AuditAction.USER_SUSPENDED, user, user)
        flash(gettext("Account suspended."))
    return redirect(url_for(".show_users", user_id=user_id))


@blueprint.post("/<uuid:user_id>/reinstate")
@require_reviewer
def reinstate_user(user_id: UUID) -> ResponseReturnValue:
    with report_api_error():
        user = moderation.reinstate_user(user_id)
        record_audit_entry(g.reviewer, AuditAction.USER_REINSTATED, user, user)
        flash(gettext("Account reinstated."))
    return redirect(url_for(".show_users", user_id=user_id))


def _render_users(user_id: UUID | None, form: AdjustmentForm | None = None) -> ResponseReturnValue:
    has_account = User.deleted_at.is_(None)
    if words := get_search_words():
        statement = SearchPlan(words).filter_rows(
            select(User), conditions=[build_user_condition(words)], has_state=has_account
        )
    else:
        statement = select(User).where(has_account)
    page = fetch_page(statement, get_request_cursor())
    user = get_row(User, User.id == user_id) if user_id else get_first_item(page)
    details = _load_user_details(user) | _load_rewards(user) if user else {}
    return render_section(
        "users", page, search_form=SearchForm(), user=user, form=form or AdjustmentForm(), **details
    )


def _load_rewards(user: User) -> dict[str, Any]:
    held_awards = select(ImplausibleAward).filter_by(user_id=user.id, state=AwardState.HELD)
    own_reservations = select(Reservation).filter_by(user_id=user.id)
    is_open = Reservation.state == ReservationState.RESERVED
    return {
        "ledger_page": points.list_entries(user, None, RECENT_ITEM_COUNT),
        "held_awards": db.session.scalars(held_awards.order_by(ImplausibleAward.created_at)).all(),
        "reservations": [
            *db.session.scalars(own_reservations.where(is_open).order_by(Reservation.expires_at)),
            *fetch_page(own_reservations.where(~is_open), limit=RECENT_ITEM_COUNT).items,
        ],
    }


def _load_user_details(user: User) -> dict[str, Any]:
    applications = (
        select(DriverApplication)
        .where(DriverApplication.user_id == user.id, DriverApplication.submitted_at.is_not(None))
        .where(DriverApplication.update_kind.is_(None))
        .order_by(DriverApplication.submitted_at.desc())
    )
    active_rides = select(Ride).where(build_participant_condition(user), Ride.ended_at.is_(None))
    open_tickets = (
        select(Ticket)
        .filter_by(user_id=user.id, state=TicketState.OPEN)
        .order_by(Ticket.created_at.desc())
    )
    return {
        "driver": db.session.get(DriverProfile, user.id),
        "application": db.session.scalar(applications),
        "active_ride": db.session.scalar(active_rides),
        "open_ticket": db.session.scalar(open_tickets),
        "owned_stores": list_owned_stores(user) if Role.STORE in user.roles else [],
        "counter_store": find_counter_store(user) if Role.COUNTER in user.roles else None,
        "audit_page": list_audit_entries(user),
    }
