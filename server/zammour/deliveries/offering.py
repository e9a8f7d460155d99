"""Chooses the driver to whom a searching order is offered next."""

from collections import Counter

from sqlalchemy import select

from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryOrder
from zammour.dispatch.assignment_cache import Assignment
from zammour.dispatch.availability import find_available_drivers
from zammour.dispatch.job_requests import JobRequest, publish_job_request
from zammour.dispatch.models import Offer, OfferState
from zammour.dispatch.offers import calculate_offer_deadline, close_offer, create_offer
from zammour.geo.places.reverse_geocoding import describe_area, describe_location
from zammour.geo.routing import find_route


def offer_order(order: DeliveryOrder) -> Offer | None:
    """Offer the locked `order`. Return None if an offer is pending or no driver is available."""
    close_offer((Offer.delivery_id == order.id) & Offer.is_overdue, OfferState.EXPIRED)
    # An order that the store has sent again is also offered to those who declined it before.
    statement = select(Offer).where(
        Offer.delivery_id == order.id, Offer.created_at >= (order.resent_at or order.created_at)
    )
    earlier_offers = db.session.scalars(statement).all()
    if any(offer.state == OfferState.PENDING for offer in earlier_offers):
        return None

    declined_ids = {
        offer.driver_id for offer in earlier_offers if offer.state == OfferState.DECLINED
    }
    offer_counts = Counter(offer.driver_id for offer in earlier_offers)
    drivers = find_available_drivers(order.store.coordinate, {order.owner_id, *declined_ids})
    if order.collect_amount_usd_cents:
        drivers = [driver for driver in drivers if not driver.profile.has_legacy_app]
    # `drivers` is sorted by distance, which the stable sort keeps among equal offer counts.
    for driver in sorted(drivers, key=lambda driver: offer_counts[driver.id]):
        offer = create_offer(driver.id, calculate_offer_deadline(), delivery_id=order.id)
        if offer:
            order.approach = find_route(driver.coordinate, order.store.coordinate)
            publish_job_request(build_delivery_request(order, offer))
            return offer
    return None


def build_delivery_request(order: DeliveryOrder, offer: Offer) -> JobRequest:
    if (
        order.fee_lbp is None
        or order.distance_meters is None
        or not (order.destination_name and order.trip and order.approach)
    ):
        raise ValueError(f"Order {order.id} in state {order.state} has no fee or no routes")
    pickup = describe_location(
        order.store.coordinate, {"en": order.store.name, "ar": order.store.name}
    )
    return JobRequest(
        offer=offer,
        fare_lbp=order.fee_lbp,
        lbp_per_usd=order.lbp_per_usd,
        distance_meters=order.distance_meters,
        pickup_name=pickup.name,
        destination_name=order.destination_name,
        pickup_area=pickup.area,
        destination_area=order.destination_area or describe_area(order.trip.path[-1]),
        approach=order.approach,
        trip=order.trip,
        collect_amount_lbp=order.collect_amount_lbp,
        collect_amount_usd_cents=order.collect_amount_usd_cents,
    )


def build_delivery_assignment(order: DeliveryOrder) -> Assignment:
    return Assignment(
        delivery_id=str(order.id),
        trace_start_timestamp=order.picked_up_at.timestamp() if order.picked_up_at else None,
        watcher_id=str(order.owner_id),
        tracked_route=order.tracked_route,
    )
