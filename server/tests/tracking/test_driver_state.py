from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import (
    build_location,
    get_driver_state,
    list_nearby_drivers,
    request_ride,
    upload_locations,
)


def change_status(driver, status):
    return create_client(driver).put("/driver/status", json={"status": status})


def test_driver_is_listed_after_going_online_with_fix():
    driver = create_driver()

    change_status(driver, "online")
    upload_locations(driver, build_location(HAMRA))

    assert [nearby_driver["id"] for nearby_driver in list_nearby_drivers()] == [str(driver.id)]


def test_going_offline_declines_pending_offer():
    ride = create_ride()

    change_status(ride.driver.user, "offline")

    assert ride.cancel_reason == "declined"


def test_going_offline_during_job_is_rejected():
    response = change_status(create_ride(state="accepted").driver.user, "offline")

    assert get_error(response) == (409, "driver_busy")


def test_going_online_during_job_keeps_driver_busy():
    response = change_status(create_ride(state="accepted").driver.user, "online")

    assert response.json["status"] == "busy"


def test_pending_offer_is_equal_in_event_state_and_upload(event_log):
    driver = create_online_driver(HAMRA)
    upload_locations(driver)

    request_ride(create_user(), driver)

    [offer] = event_log.get_payloads(driver, "request:new")
    assert offer == get_driver_state(driver)["offer"] == upload_locations(driver).json["offer"]


def test_overdue_offer_is_not_returned():
    ride = create_ride()
    advance_clock(seconds=31)

    assert get_driver_state(ride.driver.user)["offer"] is None


def test_state_holds_current_ride():
    ride = create_ride(state="arriving")

    assert get_driver_state(ride.driver.user)["ride"]["id"] == str(ride.id)


def test_state_holds_current_delivery():
    order = create_delivery(state="picked_up")

    assert get_driver_state(order.driver.user)["delivery"]["id"] == str(order.id)
