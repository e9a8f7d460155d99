"""An order's drop-off and fee, which its customer or its store can set and accept."""

from zammour.business_settings.service import get_business_settings
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError
from zammour.core.locales import LocalizedText
from zammour.core.runtime.clock import get_now
from zammour.deliveries.ending import calculate_warning_deadline, reset_warning
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.deliveries.notifications import publish_delivery, push_delivery_state
from zammour.deliveries.search import start_search
from zammour.dispatch.job_states import require_job_state
from zammour.geo.coverage import require_coverage
from zammour.geo.places.reverse_geocoding import describe_location
from zammour.geo.routing import find_route
from zammour.pricing.fares import calculate_fare, get_current_tariff


def set_drop_location(
    order: DeliveryOrder,
    lat: float,
    lng: float,
    building_note: str | None = None,
    destination_name: LocalizedText | None = None,
) -> DeliveryOrder:
    """Set the drop-off of the locked `order`, and calculate its fee."""
    order.apply_transition(DeliveryState.AWAITING_ACCEPTANCE)
    destination = Coordinate(lat, lng)
    require_coverage(destination)
    order.drop_lat, order.drop_lng = destination
    address = describe_location(destination, destination_name)
    order.destination_name, order.destination_area = address.name, address.area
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


def accept_fee(
    order: DeliveryOrder,
    fee_lbp: int,
    building_note: str | None = None,
    *,
    is_agreed_by_phone: bool = False,
) -> DeliveryOrder:
    """Start the search of the locked `order`, if `fee_lbp`, which was shown, is still its fee."""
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
    order.is_fee_agreed_by_phone = is_agreed_by_phone
    start_search(order)
    publish_delivery(order)
    if not is_agreed_by_phone:
        push_delivery_state(order, order.owner_id)
    return order
