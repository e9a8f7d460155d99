from typing import Any

from dev.factories.drivers import create_driver
from dev.factories.rides import ACHRAFIEH, HAMRA, SAMPLE_APPROACH
from dev.factories.stores import create_store
from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import db
from zammour.deliveries import driver_steps, quoting
from zammour.deliveries.booking import create_order
from zammour.deliveries.cancellation import cancel_delivery_as_store
from zammour.deliveries.links import service as links
from zammour.deliveries.models import DeliveryOrder, DeliveryState, FailureReason
from zammour.dispatch.offers import calculate_offer_deadline, create_offer
from zammour.stores.models import Store


def create_delivery(
    *,
    state: DeliveryState = DeliveryState.AWAITING_LOCATION,
    store: Store | None = None,
    driver: User | None = None,
    destination: Coordinate = ACHRAFIEH,
    collect_amount_lbp: int | None = None,
    collect_amount_usd_cents: int | None = None,
    **columns: Any,
) -> DeliveryOrder:
    """Advance a new order to `state` through the services, then set its `columns`."""
    store = store or create_store(coordinate=HAMRA)
    amounts = collect_amount_lbp, collect_amount_usd_cents
    order = create_order(store.owner, store.id, "Nour Hamdan", "03123456", "2 manakish", *amounts)
    if state == DeliveryState.CANCELLED:
        cancel_delivery_as_store(order.id, store.owner)
    if state == DeliveryState.DECLINED:
        links.decline_fee(order.link_token)
    while order.state != state:
        _advance_order(order, driver, destination)
    for column_name, value in columns.items():
        setattr(order, column_name, value)
    db.session.flush()
    return order


def create_failed_delivery(
    reason: FailureReason = FailureReason.CUSTOMER_UNREACHABLE, **options: Any
) -> DeliveryOrder:
    """Create an order whose courier could not deliver it, and still has its package."""
    order = create_delivery(state=DeliveryState.PICKED_UP, **options)
    return driver_steps.fail_delivery(order.id, order.driver.user, reason)


def replace_courier(order: DeliveryOrder, next_courier: User | None = None) -> None:
    """Let the courier of the assigned `order` cancel, and `next_courier` accept it."""
    driver_steps.decline_delivery(order.id, order.driver.user)
    _advance_order(order, next_courier, order.destination)


def _advance_order(order: DeliveryOrder, driver: User | None, destination: Coordinate) -> None:
    match order.state:
        case DeliveryState.AWAITING_LOCATION:
            quoting.set_drop_location(order, *destination)
        case DeliveryState.AWAITING_ACCEPTANCE:
            quoting.accept_fee(order, order.fee_lbp)
        case DeliveryState.SEARCHING:
            driver = driver or create_driver()
            create_offer(driver.id, calculate_offer_deadline(), delivery_id=order.id)
            order.approach = SAMPLE_APPROACH
            driver_steps.accept_delivery(order.id, driver)
        case DeliveryState.ASSIGNED:
            driver_steps.pick_up_delivery(order.id, order.driver.user)
        case DeliveryState.PICKED_UP:
            driver_steps.complete_delivery(order.id, order.driver.user)
        case _:
            raise ValueError(f"An order in state {order.state} has no next state")
