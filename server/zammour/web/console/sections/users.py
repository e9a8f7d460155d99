from typing import Any
from uuid import UUID

from flask import Blueprint, flash, g, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from sqlalchemy import select

from zammour.accounts.models import User
from zammour.applications.models import DriverApplication
from zammour.audit.models import AuditAction
from zammour.audit.service import list_audit_entries, record_audit_entry
from zammour.core.auth.access import Role
from zammour.core.http.pagination import fetch_page
from zammour.core.storage.database import db
from zammour.core.storage.transactions import get_row
from zammour.drivers.models import DriverProfile
from zammour.moderation import service as moderation
from zammour.rides.models import Ride
from zammour.rides.queries import build_participant_condition
from zammour.stores.models import StaffMembership, Store
from zammour.stores.service import list_owned_stores
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_api_error
from zammour.web.console.pages import (
    get_first_item,
    get_request_cursor,
    render_section,
)
from zammour.web.console.search import build_matching_users, get_search_words

# The store and counter roles are not listed: editing a store's owner or staff assigns them.
ROLE_PATH = "/<uuid:user_id>/roles/<any(driver, reviewer):role>"


blueprint = Blueprint("users", __name__, url_prefix="/users")


@blueprint.get("")
@blueprint.get("/<uuid:user_id>")
@require_reviewer
def show_users(user_id: UUID | None = None) -> ResponseReturnValue:
    words = get_search_words()
    model = build_matching_users(words) if words else User
    page = fetch_page(select(model).where(model.deleted_at.is_(None)), get_request_cursor())
    user = get_row(User, User.id == user_id) if user_id else get_first_item(page)
    return render_section("users", page, user=user, **(_load_user_details(user) if user else {}))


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


def _load_user_details(user: User) -> dict[str, Any]:
    applications = (
        select(DriverApplication)
        .where(DriverApplication.user_id == user.id, DriverApplication.submitted_at.is_not(None))
        .order_by(DriverApplication.submitted_at.desc())
    )
    active_rides = select(Ride).where(build_participant_condition(user), Ride.ended_at.is_(None))
    return {
        "driver": db.session.get(DriverProfile, user.id),
        "application": db.session.scalar(applications),
        "active_ride": db.session.scalar(active_rides),
        "owned_stores": list_owned_stores(user),
        "counter_stores": db.session.scalars(
            select(Store).join(StaffMembership).where(StaffMembership.user_id == user.id)
        ).all(),
        "audit_page": list_audit_entries(user),
    }
