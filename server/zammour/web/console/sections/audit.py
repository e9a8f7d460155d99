from uuid import UUID

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from zammour.accounts.models import User
from zammour.audit.service import list_audit_entries
from zammour.core.storage.transactions import get_row
from zammour.web.console.access import require_reviewer
from zammour.web.console.pages import get_request_cursor, render_section

blueprint = Blueprint("audit", __name__, url_prefix="/audit")


@blueprint.get("")
@require_reviewer
def show_audit_log() -> ResponseReturnValue:
    user_id = request.args.get("user_id", type=UUID)
    user = get_row(User, User.id == user_id) if user_id else None
    return render_section("audit", list_audit_entries(user, get_request_cursor()), user=user)
