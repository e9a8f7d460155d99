"""The pages that open from a link without an account: a delivery and a shared trip."""

from typing import Any

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from zammour.core.auth.access import allow_anonymous
from zammour.core.errors import NotFoundError
from zammour.core.http.error_handlers import OUTAGE_ERRORS, handle_outage
from zammour.core.http.schemas import MAX_NOTE_LENGTH
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.deliveries.links.service import get_linked_order
from zammour.deliveries.models import DeliveryOrder
from zammour.dispatch.link_tokens import remove_trailing_punctuation
from zammour.geo.places.schemas import MAX_QUERY_LENGTH
from zammour.rides.models import Ride
from zammour.rides.sharing import get_shared_ride
from zammour.web.console.labels import VEHICLE_COLOURS
from zammour.web.routes import build_query_string

blueprint = Blueprint("pages", __name__, template_folder="templates")


@blueprint.context_processor
def provide_template_values() -> dict[str, Any]:
    return {
        "get_now": get_now,
        "settings": get_settings(),
        "vehicle_colours": VEHICLE_COLOURS,
        "max_note_length": MAX_NOTE_LENGTH,
        "max_query_length": MAX_QUERY_LENGTH,
    }


@blueprint.before_request
def redirect_to_exact_link() -> ResponseReturnValue | None:
    """Redirect, rather than serve the page, because its scripts read the token from the URL."""
    path = remove_trailing_punctuation(request.path)
    return redirect(path + build_query_string()) if path != request.path else None


@blueprint.get("/d/<path:token>")
@allow_anonymous
def show_delivery(token: str) -> str:
    return render_template("pages/delivery/page.html", order=get_linked_order(token))


@blueprint.get("/d/<token>/update")
@allow_anonymous
def get_delivery_update(token: str) -> ResponseReturnValue:
    order = get_linked_order(token)
    return _render_update("pages/delivery", order, order=order)


@blueprint.get("/t/<path:token>")
@allow_anonymous
def show_trip(token: str) -> str:
    return render_template("pages/trip/page.html", ride=get_shared_ride(token))


@blueprint.get("/t/<token>/update")
@allow_anonymous
def get_trip_update(token: str) -> ResponseReturnValue:
    ride = get_shared_ride(token)
    return _render_update("pages/trip", ride, ride=ride)


def _render_update(
    template_directory: str, job: DeliveryOrder | Ride, **context: Any
) -> ResponseReturnValue:
    """Render the smallest fragment that updates a page which shows the query's `version`."""
    if request.args.get("version", type=int) != job.version:
        return render_template(f"{template_directory}/panel.html", **context)
    if job.tracked_route:
        return render_template(f"{template_directory}/progress.html", **context)
    return "", 204


@blueprint.errorhandler(NotFoundError)
def show_invalid_link(error: NotFoundError) -> ResponseReturnValue:
    return render_template("pages/error.html", code=error.code), error.status_code


def show_outage(error: Exception) -> ResponseReturnValue:
    status_code = handle_outage(error).status_code
    return render_template("pages/error.html", code="service_unavailable"), status_code


for error_class in OUTAGE_ERRORS:
    blueprint.register_error_handler(error_class, show_outage)
