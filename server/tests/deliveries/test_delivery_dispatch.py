from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from dev.factories.stores import create_store
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    get_driver_state,
    move_south,
    post_to_delivery,
    post_to_link,
    request_ride,
    run_task,
)
from zammour.deliveries.tasks import dispatch_deliveries


def get_offered_delivery_id(driver):
    offer = get_driver_state(driver)["offer"]
    return offer and offer["deliveryId"]


def deliver_offered_order(driver):
    path = f"/deliveries/{get_offered_delivery_id(driver)}"
    for action in ("accept", "pickup", "complete"):
        assert create_client(driver).post(f"{path}/{action}").status_code == 200


def test_accepted_fee_sends_request_to_nearest_driver(event_log):
    far_driver, near_driver = create_online_driver(move_south(900)), create_online_driver(HAMRA)
    order = create_delivery(state="awaiting_acceptance")

    post_to_link(order, "accept", feeLbp=order.fee_lbp)

    [offer] = event_log.get_payloads(near_driver, "request:new")
    assert (offer["type"], offer["fareLbp"]) == ("delivery", order.fee_lbp)
    assert event_log.get_payloads(far_driver, "request:new") == []


def test_oldest_order_is_offered_first():
    oldest_order, _ = create_delivery(state="searching"), create_delivery(state="searching")
    driver = create_online_driver(HAMRA)

    run_task(dispatch_deliveries)

    assert get_offered_delivery_id(driver) == str(oldest_order.id)


def test_driver_who_declined_is_not_asked_again():
    driver, order = create_online_driver(HAMRA), create_delivery(state="searching")

    post_to_delivery(order, driver, "decline")

    assert get_offered_delivery_id(driver) is None


def test_declined_offer_moves_to_next_driver():
    near_driver, far_driver = create_online_driver(HAMRA), create_online_driver(move_south(900))
    order = create_delivery(state="searching")

    post_to_delivery(order, near_driver, "decline")

    assert get_offered_delivery_id(far_driver) == str(order.id)


def test_driver_who_declines_offer_receives_no_customer_data():
    driver, order = create_online_driver(HAMRA), create_delivery(state="searching")

    response = post_to_delivery(order, driver, "decline")

    assert response.json.keys() == {"id", "version", "number", "state", "driverId", "viewerRole"}


def test_ignored_offer_moves_to_next_driver():
    create_online_driver(HAMRA)
    far_driver, order = create_online_driver(move_south(900)), create_delivery(state="searching")
    run_task(dispatch_deliveries)
    advance_clock(seconds=31)

    run_task(dispatch_deliveries)

    assert get_offered_delivery_id(far_driver) == str(order.id)


def test_accept_after_offer_timeout_is_rejected():
    driver, order = create_online_driver(HAMRA), create_delivery(state="searching")
    run_task(dispatch_deliveries)
    advance_clock(seconds=31)

    assert get_error(post_to_delivery(order, driver, "accept")) == (409, "offer_closed")


def test_driver_with_ride_offer_gets_no_delivery_offer():
    driver = create_online_driver(HAMRA)
    create_ride(driver=driver)

    create_delivery(state="searching")

    assert get_offered_delivery_id(driver) is None


def test_driver_with_delivery_offer_gets_no_ride_offer():
    driver = create_online_driver(HAMRA)
    create_delivery(state="searching")

    assert get_error(request_ride(create_user(), driver)) == (409, "driver_unavailable")


def test_store_cancellation_withdraws_offer(event_log):
    driver, order = create_online_driver(HAMRA), create_delivery(state="searching")

    post_to_delivery(order, order.store.owner, "cancel")

    [offer] = event_log.get_payloads(driver, "request:closed")
    assert offer["state"] == "withdrawn"


def test_search_is_cancelled_after_twenty_minutes():
    order = create_delivery(state="searching")
    advance_clock(minutes=20)

    run_task(dispatch_deliveries)

    assert (order.state, order.cancel_reason) == ("cancelled", "no_driver")


def test_five_drivers_deliver_fifteen_orders_in_three_rounds(event_log):
    store = create_store(coordinate=HAMRA)
    drivers = [create_online_driver(move_south(200 * index)) for index in range(5)]
    orders = [create_delivery(state="searching", store=store) for _ in range(15)]

    for _ in range(3):
        run_task(dispatch_deliveries)
        for driver in drivers:
            deliver_offered_order(driver)

    updates = event_log.get_payloads(store.owner, "delivery:update")
    last_states = {update["id"]: update["state"] for update in updates}
    assert last_states == {str(order.id): "delivered" for order in orders}
