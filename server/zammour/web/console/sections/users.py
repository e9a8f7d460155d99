from typing import Any
from uuid import UUID

from flask import Blueprint, flash, g, redirect, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import Row

from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.auth.access import Role
from zammour.core.http.pagination import fetch_rows
from zammour.moderation import service as moderation
from zammour.web.console.access import require_reviewer
from zammour.web.console.errors import report_api_error
from zammour.web.console.pages import get_first_id, get_request_cursor, load_item, render_section
from zammour.web.console.queries import users as queries
from zammour.web.console.queries.audit import USER_LOG_QUERY
from zammour.web.console.search import build_matching_users, get_search_words
from zammour.web.messages import gettext

# The store and counter roles follow from a store's owner and staff.
ROLE_PATH = "/<uuid:user_id>/roles/<any(driver, reviewer):role>"


blueprint = Blueprint("users", __name__, url_prefix="/users")


@blueprint.get("")
@blueprint.get("/<uuid:user_id>")
@require_reviewer
def show_users(user_id: UUID | None = None) -> ResponseReturnValue:
    words = get_search_words()
    query = queries.build_list_query(build_matching_users(words)) if words else queries.LIST_QUERY
    page = query.fetch_page(get_request_cursor())
    user = load_item(queries.ITEM_STATEMENT, user_id or get_first_id(page))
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


def _load_user_details(user: Row) -> dict[str, Any]:
    stores_by_role = {
        role: fetch_rows(statement, user_id=user.id)
        for role, statement in queries.STORE_STATEMENTS_BY_ROLE.items()
        if role in user.roles
    }
    return {
        "stores_by_role": stores_by_role,
        "audit_page": user.has_audit_entries and USER_LOG_QUERY.fetch_page(user_id=user.id),
    }
