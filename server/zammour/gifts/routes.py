from typing import Any
from uuid import UUID

from flask import Response

from zammour.core.auth.access import (
    Role,
    allow_anonymous,
    get_current_user,
    require_role,
    require_user,
)
from zammour.core.http.api import Blueprint
from zammour.core.http.idempotency import make_idempotent
from zammour.core.http.pagination import Page, PageQuerySchema
from zammour.gifts import catalogue, queries, reservations
from zammour.gifts.models import Gift, Reservation
from zammour.gifts.schemas import (
    GiftPageSchema,
    ReservationPageSchema,
    ReservationRequestSchema,
    ReservationSchema,
    ScanResultSchema,
    ScanSchema,
)
from zammour.photos.service import send_photo

blueprint = Blueprint("gifts", __name__)


@blueprint.get("/gifts")
@require_user
@blueprint.response(200, GiftPageSchema)
def list_gifts() -> Page[Gift]:
    """List the whole catalogue, cheapest first."""
    return Page(catalogue.list_gifts())


@blueprint.get("/gifts/<uuid:gift_id>/pictures/<version>")
@allow_anonymous
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_gift_picture(gift_id: UUID, version: str) -> Response:
    """Download the picture at a gift's pictureUrl."""
    response = send_photo(catalogue.get_picture_path(gift_id, version))
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response


@blueprint.post("/gifts/<uuid:gift_id>/reserve")
@require_user
@make_idempotent
@blueprint.arguments(ReservationRequestSchema)
@blueprint.response(201, ReservationSchema)
def reserve_gift(body: dict[str, Any], gift_id: UUID) -> Reservation:
    """Reserve one item for pickup at a store, and deduct its cost."""
    return reservations.reserve_gift(gift_id, get_current_user(), **body)


@blueprint.get("/reservations")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ReservationPageSchema)
def list_reservations(query: dict[str, Any]) -> Page[Reservation]:
    """List the member's reservations in every state, newest first."""
    return queries.list_reservations(get_current_user(), **query)


@blueprint.get("/reservations/active")
@require_user
@blueprint.response(200, ReservationPageSchema)
def list_active_reservations() -> Page[Reservation]:
    """List every reservation that the member can still collect, earliest expiry first."""
    return Page(queries.list_active_reservations(get_current_user()))


@blueprint.get("/reservations/<uuid:reservation_id>")
@require_user
@blueprint.response(200, ReservationSchema)
def get_reservation(reservation_id: UUID) -> Reservation:
    """Get one of the member's reservations."""
    return queries.get_reservation(reservation_id, get_current_user())


@blueprint.post("/reservations/<uuid:reservation_id>/cancel")
@require_user
@make_idempotent
@blueprint.response(200, ReservationSchema)
def cancel_reservation(reservation_id: UUID) -> Reservation:
    """Cancel a reservation and refund the points paid."""
    return reservations.cancel_reservation(reservation_id, get_current_user())


@blueprint.post("/scan")
@require_role(Role.COUNTER)
@make_idempotent
@blueprint.arguments(ScanSchema)
@blueprint.response(200, ScanResultSchema)
def scan_reservation(body: dict[str, Any]) -> dict[str, Any]:
    """Mark the reservation of a scanned or typed token as collected."""
    reservation = reservations.collect_reservation(body["qr_token"], get_current_user())
    return {"reservation": reservation, "member": reservation.user}
