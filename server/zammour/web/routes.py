"""The security headers, language selection and template helpers of every HTML page."""

from datetime import timedelta
from urllib.parse import urlencode

from flask import Blueprint, Response, g, request

from zammour.applications.models import ApplicationState
from zammour.core.auth.access import Role
from zammour.core.locales import Locale, get_request_locale
from zammour.deliveries.models import (
    DebtKind,
    DeliveryCancelReason,
    DeliveryState,
    UnassignmentReason,
)
from zammour.drivers.models import DriverStatus
from zammour.gifts.models import ReservationState
from zammour.points.models import AwardState, PointsReason
from zammour.rides.models import RideActor, RideState
from zammour.support.models import TicketKind, TicketState
from zammour.web.formatting import TEMPLATE_FILTERS

# The name of both the query parameter and the cookie.
LANGUAGE_KEY = "lang"
LANGUAGE_COOKIE_LIFETIME = timedelta(days=365)
INDEXED_PATHS = ("/", "/privacy", "/delete-account")

SECURITY_HEADERS = {
    "Content-Security-Policy": "; ".join(
        [
            "default-src 'self'",
            # MapLibre's control icons are data URLs, and a chosen file's preview is a blob URL.
            "img-src 'self' data: blob:",
            "object-src 'none'",
            "base-uri 'none'",
            "form-action 'self'",
            "frame-ancestors 'none'",
        ]
    ),
    # A link page's path contains its token, so Referer must omit the path. It cannot be omitted
    # entirely, because Flask-WTF rejects an HTTPS POST without a same-origin Referer.
    "Referrer-Policy": "strict-origin",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}

TEMPLATE_ENUMS = (
    *(RideActor, RideState, DeliveryState, DeliveryCancelReason, UnassignmentReason, DebtKind),
    *(Role, DriverStatus, ApplicationState, TicketKind, TicketState),
    *(PointsReason, AwardState, ReservationState),
)

blueprint = Blueprint("web", __name__, template_folder="templates")
blueprint.add_app_template_global(get_request_locale)
for enum_class in TEMPLATE_ENUMS:
    blueprint.add_app_template_global(enum_class)
for template_filter in TEMPLATE_FILTERS:
    blueprint.add_app_template_filter(template_filter)


@blueprint.app_template_global()
def build_query_string(**changes: str | None) -> str:
    """Return the request's query string with `changes`. None removes a parameter."""
    parameters = {**request.args.to_dict(), **changes}
    query_string = urlencode({name: value for name, value in parameters.items() if value})
    return f"?{query_string}" if query_string else ""


@blueprint.before_app_request
def select_language() -> None:
    language = request.args.get(LANGUAGE_KEY) or request.cookies.get(LANGUAGE_KEY, "")
    if language in list(Locale):
        g.locale = Locale(language)


@blueprint.after_app_request
def add_page_headers(response: Response) -> Response:
    if response.mimetype == "text/html":
        response.headers.update(SECURITY_HEADERS)
        if request.path not in INDEXED_PATHS:
            response.headers["X-Robots-Tag"] = "noindex"
        if (language := request.args.get(LANGUAGE_KEY, "")) in list(Locale):
            response.set_cookie(
                LANGUAGE_KEY, language, LANGUAGE_COOKIE_LIFETIME, httponly=True, samesite="Lax"
            )
    return response
