"""An order's GPS trace, which reviewers see. It never changes the accepted fee."""

from zammour.core.coordinates import Coordinate
from zammour.core.runtime.clock import get_now
from zammour.deliveries.models import DeliveryOrder
from zammour.metering.plausibility import select_plausible_fixes
from zammour.metering.route_following import PIN_RADIUS_METERS
from zammour.metering.traces import fetch_trace
from zammour.pricing.fixes import Fix


def fetch_delivery_path(order: DeliveryOrder) -> list[Coordinate]:
    """Return the path driven since the pickup, without jumps and spoofed positions."""
    if order.picked_up_at is None or order.trip is None:
        return []
    start = Fix(order.picked_up_at.timestamp(), order.trip.path[0], PIN_RADIUS_METERS)
    fixes = fetch_trace(order.id, order.ended_at or get_now())
    return [fix.coordinate for fix in select_plausible_fixes(fixes, start, order.trip.path)]
