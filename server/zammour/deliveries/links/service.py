"""The customer's commands, authorised by the link token instead of an account."""

from zammour.business_settings.service import get_business_settings
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError, NotFoundError
from zammour.core.locales import LocalizedText
from zammour.core.runtime.clock import get_now
from zammour.core.storage.transactions import get_row, lock_row
from zammour.deliveries.deadlines import apply_order_deadlines
from zammour.deliveries.ending import calculate_warning_deadline, end_delivery, reset_warning
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.deliveries.notifications import notify_store, publish_delivery
from zammour.deliveries.search import start_search
from zammour.dispatch.job_states import require_job_state
from zammour.dispatch.link_tokens import validate_link_token
from zammour.geo.coverage import require_coverage
from zammour.geo.places.reverse_geocoding import describe_location
from zammour.geo.routing import find_route
from zammour.pricing.fares import calculate_fare, get_current_tariff


def get_linked_order(token: str) -> DeliveryOrder:
    """Raise NotFoundError with the code `not_found` or, after its lifetime, `link_expired`."""
    validate_link_token(token)
    order = get_row(DeliveryOrder, DeliveryOrder.link_token == token)
    apply_order_deadlines([order])
    if order.has_link_expired:
        raise NotFoundError("link_expired", "The delivery link has expired")
    return order


def set_drop_location(
    token: str,
    lat: float,
    lng: float,
    building_note: str | None = None,
    destination_name: LocalizedText | None = None,
) -> DeliveryOrder:
    order = _lock_linked_order(token)
    order.apply_transition(DeliveryState.AWAITING_ACCEPTANCE)
    destination = Coordinate(lat, lng)
    require_coverage(destination)
    order.drop_lat, order.drop_lng = destination
    order.destination_name = destination_name or describe_location(destination).name
    order.trip = find_route(order.store.coordinate, destination)
    fare = calculate_fare(order.trip.distance_meters, get_current_tariff())
    order.distance_meters = fare.distance_meters
    order.fee_lbp = fare.total_lbp
    order.lbp_per_usd = get_business_settings().lbp_per_usd
    if building_note is not None:
        order.building_note = building_note
    reset_warning(order, calculate_warning_deadline())
    publish_delivery(order)
    return order


def accept_fee(token: str, fee_lbp: int, building_note: str | None = None) -> DeliveryOrder:
    """Start the search for a driver, if `fee_lbp`, which the page showed, is still the fee."""
    order = _lock_linked_order(token)
    if order.fee_accepted_at and order.fee_lbp == fee_lbp:
        return order
    require_job_state(order, DeliveryState.AWAITING_ACCEPTANCE)
    if order.fee_lbp != fee_lbp:
        raise ConflictError(
            "fee_changed", f"feeLbp must be {order.fee_lbp}", {"feeLbp": order.fee_lbp}
        )
    if building_note is not None:
        order.building_note = building_note
    order.fee_accepted_at = get_now()
    start_search(order)
    notify_store(order)
    return order


def decline_fee(token: str) -> DeliveryOrder:
    order = _lock_linked_order(token)
    if order.state != DeliveryState.DECLINED:
        end_delivery(order, DeliveryState.DECLINED)
        notify_store(order)
    return order


def _lock_linked_order(token: str) -> DeliveryOrder:
    return lock_row(DeliveryOrder, DeliveryOrder.id == get_linked_order(token).id)
