"""The public pages that the app stores and invitations link to."""

from typing import Any

from flask import Blueprint, abort, render_template
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import HTTPException

from zammour.accounts.schemas import INVITE_CODE_LENGTH
from zammour.business_settings.service import get_business_settings
from zammour.core.auth.access import allow_anonymous
from zammour.core.errors import ApiError
from zammour.core.http.error_handlers import OUTAGE_ERRORS, handle_outage
from zammour.core.runtime.config import get_settings
from zammour.core.text import TYPEABLE_ALPHABET, normalize_code
from zammour.web.console.errors import DEFAULT_MESSAGE, MESSAGES_BY_STATUS
from zammour.web.site import deletion
from zammour.web.site.app_texts import get_app_text, list_privacy_topics

blueprint = Blueprint("site", __name__, template_folder="templates")
blueprint.register_blueprint(deletion.blueprint)


@blueprint.context_processor
def provide_template_values() -> dict[str, Any]:
    return {
        "settings": get_settings(),
        "get_business_settings": get_business_settings,
        "get_app_text": get_app_text,
    }


@blueprint.get("/")
@allow_anonymous
def show_home() -> str:
    return render_template("site/home.html")


@blueprint.get("/privacy")
@allow_anonymous
def show_privacy_notice() -> str:
    return render_template("site/privacy.html", topics=list_privacy_topics())


@blueprint.get("/invite/<invite_code>")
@allow_anonymous
def show_invitation(invite_code: str) -> str:
    """Check only the code's format, so that the page reveals nothing about any account."""
    invite_code = normalize_code(invite_code)
    if len(invite_code) != INVITE_CODE_LENGTH or not set(invite_code) <= set(TYPEABLE_ALPHABET):
        abort(404)
    return render_template("site/invitation.html", invite_code=invite_code)


def show_error(error: Exception) -> ResponseReturnValue:
    if isinstance(error, ApiError):
        status_code = error.status_code
    elif isinstance(error, HTTPException):
        status_code = error.code or 500
    else:
        status_code = handle_outage(error).status_code
    message = MESSAGES_BY_STATUS.get(status_code, DEFAULT_MESSAGE)
    return render_template("site/error.html", message=message), status_code


for error_class in (ApiError, HTTPException, *OUTAGE_ERRORS):
    blueprint.register_error_handler(error_class, show_error)
