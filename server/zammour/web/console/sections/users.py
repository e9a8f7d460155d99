from typing import Any
from uuid import UUID

from flask import Blueprint, flash, g, redirect, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import Row, bindparam, select

from zammour.accounts.models import User
from zammour.applications.models import DriverApplication
from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.access import Role
from zammour.core.pagination import PagedQuery, fetch_rows
from zammour.drivers.models import DriverProfile
from zammour.moderation import service as moderation
from zammour.rides.models import Ride
from zammour.stores.models import StaffMembership, Store
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_refusal
from zammour.web.console.labels import ROLES
from zammour.web.console.list_items import Badge, ListItem
from zammour.web.console.pages import fetch_list, get_first_id, load_item, render_section
from zammour.web.console.search import build_matching_users, get_search_words
from zammour.web.console.sections.audit import USER_LOG_QUERY
from zammour.web.formatting import format_phone
from zammour.web.messages import gettext

# The store and counter roles follow from a store's owner and staff.
ROLE_RULE = "/<uuid:user_id>/roles/<any(driver, reviewer):role>"


def _build_list_query(model: type[User]) -> PagedQuery:
    statement = select(
        model.id, model.created_at, model.name, model.phone, model.roles, model.suspended_at
    )
    return PagedQuery(statement.where(model.deleted_at.is_(None)))


LIST_QUERY = _build_list_query(User)
ACTIVE_RIDE_ID = (
    select(Ride.id)
    .where((Ride.rider_id == User.id) | (Ride.driver_id == User.id), Ride.ended_at.is_(None))
    .limit(1)
)
# The user, their driver profile and their last submitted application.
ITEM_STATEMENT = (
    select(
        User.id,
        User.created_at,
        User.name,
        User.phone,
        User.roles,
        User.points_balance,
        User.suspended_at,
        User.deleted_at,
        DriverProfile.plate,
        DriverProfile.vehicle_colour,
        DriverApplication.id.label("application_id"),
        DriverApplication.state.label("application_state"),
        ACTIVE_RIDE_ID.label("active_ride_id"),
    )
    .where(User.id == bindparam("id"))
    .outerjoin(DriverProfile, DriverProfile.user_id == User.id)
    .outerjoin(
        DriverApplication,
        (DriverApplication.user_id == User.id) & DriverApplication.submitted_at.is_not(None),
    )
    .order_by(DriverApplication.submitted_at.desc())
    .limit(1)
)
STORE_STATEMENTS_BY_ROLE = {
    Role.STORE: select(Store.id, Store.name).where(Store.owner_id == bindparam("user_id")),
    Role.COUNTER: select(Store.id, Store.name)
    .join(StaffMembership)
    .where(StaffMembership.user_id == bindparam("user_id")),
}

blueprint = Blueprint("users", __name__, url_prefix="/users")


@blueprint.get("")
@blueprint.get("/<uuid:user_id>")
@require_reviewer
def show_users(user_id: UUID | None = None) -> ResponseReturnValue:
    words = get_search_words()
    query = _build_list_query(build_matching_users(words)) if words else LIST_QUERY
    page = fetch_list(query, _build_list_item)
    user = load_item(ITEM_STATEMENT, user_id or get_first_id(page))
    return render_section("users", page, user=user, **(_load_user_details(user) if user else {}))


@blueprint.post(f"{ROLE_RULE}/grant")
@require_reviewer
def grant_role(user_id: UUID, role: str) -> ResponseReturnValue:
    with report_refusal():
        user = moderation.add_role(user_id, Role(role))
        record_audit_entry(g.reviewer, AuditAction.ROLE_GRANTED, user, user, role=role)
        flash(gettext("Role granted."))
    return redirect(url_for(".show_users", user_id=user_id))


@blueprint.post(f"{ROLE_RULE}/revoke")
@require_reviewer
def revoke_role(user_id: UUID, role: str) -> ResponseReturnValue:
    with report_refusal():
        user = moderation.remove_role(user_id, Role(role), g.reviewer)
        record_audit_entry(g.reviewer, AuditAction.ROLE_REVOKED, user, user, role=role)
        flash(gettext("Role removed."))
    return redirect(url_for(".show_users", user_id=user_id))


@blueprint.post("/<uuid:user_id>/suspend")
@require_reviewer
def suspend_user(user_id: UUID) -> ResponseReturnValue:
    with report_refusal():
        user = moderation.suspend_user(user_id, g.reviewer)
        record_audit_entry(g.reviewer, AuditAction.USER_SUSPENDED, user, user)
        flash(gettext("Account suspended."))
    return redirect(url_for(".show_users", user_id=user_id))


@blueprint.post("/<uuid:user_id>/reinstate")
@require_reviewer
def reinstate_user(user_id: UUID) -> ResponseReturnValue:
    with report_refusal():
        user = moderation.reinstate_user(user_id)
        record_audit_entry(g.reviewer, AuditAction.USER_REINSTATED, user, user)
        flash(gettext("Account reinstated."))
    return redirect(url_for(".show_users", user_id=user_id))


def _build_list_item(row: Row) -> ListItem:
    badge = None
    if row.suspended_at:
        badge = Badge("danger", gettext("Suspended"))
    elif row.roles[-1] != Role.RIDER:
        badge = Badge("neutral", str(ROLES[row.roles[-1]]))
    if row.name:
        return ListItem(row.id, row.name, format_phone(row.phone), badge=badge)
    caption = gettext("Not registered yet")
    return ListItem(row.id, format_phone(row.phone), caption, badge=badge, icon="person")


def _load_user_details(user: Row) -> dict[str, Any]:
    stores_by_role = {
        role: fetch_rows(statement, user_id=user.id)
        for role, statement in STORE_STATEMENTS_BY_ROLE.items()
        if role in user.roles
    }
    return {
        "stores_by_role": stores_by_role,
        "audit_page": USER_LOG_QUERY.fetch_page(user_id=user.id),
    }
