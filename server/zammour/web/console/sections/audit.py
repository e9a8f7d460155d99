from uuid import UUID

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from zammour.accounts.models import User
from zammour.core.storage.transactions import get_row
from zammour.web.console.access import require_reviewer
from zammour.web.console.pages import get_request_cursor, render_section
from zammour.web.console.queries import audit as queries

blueprint = Blueprint("audit", __name__, url_prefix="/audit")


@blueprint.get("")
@require_reviewer
def show_audit_log() -> ResponseReturnValue:
    user_id = request.args.get("user_id", type=UUID)
    user = get_row(User, User.id == user_id) if user_id else None
    page = (queries.USER_LOG_QUERY if user else queries.LOG_QUERY).fetch_page(
        get_request_cursor(), user_id=user_id
    )
    return render_section("audit", page, user=user)
