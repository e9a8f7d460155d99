"""The reviewer console: its sections, cookie session, CSRF protection and error pages."""

from typing import Any, NoReturn
from uuid import uuid4

from flask import Blueprint, abort, current_app, redirect, request, url_for
from flask.blueprints import BlueprintSetupState
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFProtect

from zammour.core.auth.access import receive_request_body
from zammour.core.locales import get_request_locale
from zammour.photos.service import limit_upload_size
from zammour.web.console import labels
from zammour.web.console.access import authenticate_reviewer, require_reviewer
from zammour.web.console.audit_display import get_action_label, get_subject_section, list_changes
from zammour.web.console.errors import register_error_pages
from zammour.web.console.idempotency import record_submission, replay_submission
from zammour.web.console.navigation import get_page_path, get_pending_counts, keep_list_parameters
from zammour.web.console.sections import (
    alerts,
    applications,
    audit,
    deliveries,
    drivers,
    flags,
    gifts,
    holds,
    job_maps,
    live_map,
    overview,
    rides,
    settings,
    sign_in,
    stores,
    tickets,
    users,
)

blueprint = Blueprint("console", __name__, url_prefix="/console", template_folder="templates")
for section in (
    *(sign_in, overview, live_map, rides, deliveries, job_maps),
    *(tickets, alerts, applications, flags, holds),
    *(drivers, users, stores, gifts, settings, audit),
):
    blueprint.register_blueprint(section.blueprint)
register_error_pages(blueprint)
for template_global in (uuid4, get_action_label, get_subject_section, list_changes):
    blueprint.add_app_template_global(template_global)
blueprint.url_defaults(keep_list_parameters)

csrf = CSRFProtect()


@blueprint.record_once
def configure_session(state: BlueprintSetupState) -> None:
    state.app.config.update(
        SESSION_COOKIE_NAME="console_session",
        SESSION_COOKIE_PATH=blueprint.url_prefix,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=state.app.extensions["settings"].public_url.startswith("https://"),
        # The JSON API uses no cookies, so only the console checks CSRF tokens.
        WTF_CSRF_CHECK_DEFAULT=False,
        # Flask-WTF's default of one hour would reject a form that a reviewer left open.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(state.app)


@blueprint.before_request
def receive_form() -> None:
    if request.blueprint == "console.gifts":
        limit_upload_size(gifts.MAX_PICTURE_BYTES)
    receive_request_body()


@blueprint.before_request
def enforce_access_rule() -> ResponseReturnValue | None:
    view: Any = current_app.view_functions[str(request.endpoint)]
    return None if view.access_rule.allows_anonymous else authenticate_reviewer()


@blueprint.before_request
def check_csrf_token() -> None:
    csrf.protect()


# Hooks run in the order of registration, so only an authorised POST with a valid token is replayed.
blueprint.before_request(replay_submission)
blueprint.after_request(record_submission)


@blueprint.context_processor
def provide_page_context() -> dict[str, Any]:
    return {"labels": labels, "locale": get_request_locale(), "page_path": get_page_path()}


@blueprint.get("/", strict_slashes=False)
@require_reviewer
def redirect_to_overview() -> ResponseReturnValue:
    return redirect(url_for(".overview.show_overview"))


@blueprint.get("/pending-counts")
@require_reviewer
def show_pending_counts() -> dict[str, int]:
    return get_pending_counts()


@blueprint.get("/<path:unknown_path>")
@require_reviewer
def reject_unknown_path(unknown_path: str) -> NoReturn:
    """Give unknown console paths the HTML error page instead of the API's JSON error."""
    abort(404)
