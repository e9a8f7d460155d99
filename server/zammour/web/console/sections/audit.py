from uuid import UUID

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from sqlalchemy import bindparam, select

from zammour.accounts.models import User
from zammour.audit.models import AuditEntry
from zammour.core.pagination import PagedQuery
from zammour.core.transactions import get_row
from zammour.web.console.access import require_reviewer
from zammour.web.console.pages import get_request_cursor, render_section
from zammour.web.console.people import select_person

LOG_STATEMENT = select(
    AuditEntry.id,
    AuditEntry.created_at,
    AuditEntry.action,
    AuditEntry.subject_id,
    AuditEntry.details,
    select_person(AuditEntry.actor_id).label("actor"),
    select_person(AuditEntry.affected_user_id).label("affected_user"),
)
LOG_QUERY = PagedQuery(LOG_STATEMENT)
USER_LOG_QUERY = PagedQuery(
    LOG_STATEMENT.where(AuditEntry.affected_user_id == bindparam("user_id"))
)

blueprint = Blueprint("audit", __name__, url_prefix="/audit")


@blueprint.get("")
@require_reviewer
def show_audit_log() -> ResponseReturnValue:
    user_id = request.args.get("user_id", type=UUID)
    user = get_row(User, User.id == user_id) if user_id else None
    page = (USER_LOG_QUERY if user else LOG_QUERY).fetch_page(get_request_cursor(), user_id=user_id)
    return render_section("audit", page, user=user)
