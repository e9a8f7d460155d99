from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client
from tests.helpers.trips import get_driver_state


def sign_out(user):
    assert create_client(user).post("/auth/sign-out").status_code == 204


def test_sign_out_takes_idle_driver_offline():
    driver = create_online_driver(HAMRA)

    sign_out(driver)

    assert get_driver_state(driver)["profile"]["status"] == "offline"


def test_sign_out_declines_pending_offer():
    ride = create_ride(driver=create_online_driver(HAMRA))

    sign_out(ride.driver.user)

    assert ride.cancel_reason == "declined"


def test_sign_out_keeps_current_job():
    ride = create_ride(state="in_progress")

    sign_out(ride.driver.user)

    assert (ride.state, ride.driver.status) == ("in_progress", "busy")
