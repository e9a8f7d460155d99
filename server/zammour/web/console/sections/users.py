from typing import Any
from uuid import UUID

from flask import Blueprint, flash, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from sqlalchemy import select

from zammour.accounts.models import User
from zammour.applications.service import find_current_application
from zammour.audit.models import AuditAction
from zammour.audit.service import list_audit_entries, record_audit_entry
from zammour.core.access import Role
from zammour.core.database import db
from zammour.drivers.models import DriverProfile
from zammour.moderation import service as moderation
from zammour.stores.models import StaffMembership, Store
from zammour.stores.service import list_owned_stores
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_refusal
from zammour.web.console.pages import get_request_cursor, render_page, select_item
from zammour.web.console.user_lookup import search_users

MAX_QUERY_LENGTH = 80
# The store and counter roles follow from a store's owner and staff.
ROLE_RULE = "/<uuid:user_id>/roles/<any(driver, reviewer):role>"

blueprint = Blueprint("users", __name__, url_prefix="/users")


@blueprint.get("")
@blueprint.get("/<uuid:user_id>")
@require_reviewer
def show_users(user_id: UUID | None = None) -> ResponseReturnValue:
    query = request.args.get("query", "")[:MAX_QUERY_LENGTH]
    page = search_users(query, get_request_cursor())
    user = select_item(User, user_id, page)
    user_details = _load_user_details(user) if user else {}
    return render_page("users.html", query=query, page=page, user=user, **user_details)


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


def _load_user_details(user: User) -> dict[str, Any]:
    counter_stores = select(Store).join(StaffMembership).where(StaffMembership.user_id == user.id)
    return {
        "driver_profile": db.session.get(DriverProfile, user.id),
        "application": find_current_application(user),
        "owned_stores": list_owned_stores(user),
        "counter_stores": db.session.scalars(counter_stores).all(),
        "audit_page": list_audit_entries(affected_user_id=user.id),
    }
