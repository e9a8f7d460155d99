from uuid import UUID

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from zammour.audit.service import list_audit_entries
from zammour.web.console.access import require_reviewer
from zammour.web.console.pages import get_request_cursor, render_page

blueprint = Blueprint("audit", __name__, url_prefix="/audit")


@blueprint.get("")
@require_reviewer
def show_audit_log() -> ResponseReturnValue:
    page = list_audit_entries(get_request_cursor(), request.args.get("user_id", type=UUID))
    return render_page("audit.html", page=page)
