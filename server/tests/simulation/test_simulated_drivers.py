"""The drivers of `npm run dev`, stepped one at a time against a real server."""

from uuid import UUID, uuid4

import pytest

from dev.factories.accounts import create_user
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from dev.simulation.accounts import DRIVER_ACCOUNTS
from dev.simulation.driver import PAUSE_STEPS, PIN_PAUSE_STEPS, SimulatedDriver
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import move_south, post_as_rider, request_ride
from zammour.accounts.sessions import issue_token
from zammour.core.storage.database import db
from zammour.rides.models import Ride


@pytest.fixture
def driver():
    return create_online_driver(HAMRA)


@pytest.fixture
def simulation(server_url, driver, monkeypatch):
    """Acts as `driver`. It has no socket, whose events would outlive the test."""
    simulation = SimulatedDriver(server_url, DRIVER_ACCOUNTS[0])
    simulation.user_id = str(driver.id)
    simulation.http.headers["Authorization"] = f"Bearer {issue_token(driver)}"
    simulation.vehicle.position = HAMRA
    monkeypatch.setattr(simulation.socket, "emit", lambda *_: None)
    with simulation.http:
        yield simulation


def run_steps(simulation, step_count):
    db.session.commit()
    for _ in range(step_count):
        simulation.take_step()
    db.session.expire_all()


def book_ride(driver, **fields):
    return db.session.get(Ride, UUID(request_ride(create_user(), driver, **fields).json["id"]))


def send_message(ride, body):
    post_as_rider(ride, "messages", clientId=str(uuid4()), body=body)


def test_chosen_driver_accepts(simulation, driver):
    create_online_driver(move_south(500))
    ride = book_ride(driver)

    run_steps(simulation, PAUSE_STEPS + 1)

    assert ride.state == "accepted"


def test_first_driver_of_search_declines(simulation, driver):
    next_driver = create_online_driver(move_south(500))
    ride = book_ride(driver, driverId=None)

    run_steps(simulation, PAUSE_STEPS + 1)

    assert db.session.get(Ride, ride.next_ride_id).driver_id == next_driver.id


def test_second_driver_of_search_accepts(simulation, driver):
    pickup = move_south(500)
    nearest_driver = create_online_driver(pickup)
    create_online_driver(move_south(2_000))
    ride = book_ride(driver, driverId=None, pickup=pickup._asdict())
    create_client(nearest_driver).post(f"/rides/{ride.id}/decline")

    run_steps(simulation, PAUSE_STEPS + 1)

    assert db.session.get(Ride, ride.next_ride_id).state == "accepted"


def test_only_driver_of_search_accepts(simulation, driver):
    ride = book_ride(driver, driverId=None)

    run_steps(simulation, PAUSE_STEPS + 1)

    assert ride.state == "accepted"


@pytest.mark.parametrize(
    ("fields", "expected_body"),
    [
        ({"pickupNote": "Blue gate"}, "Got your note: Blue gate"),
        ({"passenger": {"name": "Teta", "phone": "71 000 111"}}, "I'll pick up Teta."),
    ],
)
def test_driver_confirms_booking_details_in_chat(simulation, driver, fields, expected_body):
    ride = book_ride(driver, **fields)

    run_steps(simulation, PAUSE_STEPS + 1)

    [message] = create_client(ride.rider).get(f"/rides/{ride.id}/messages").json["items"]
    assert message["body"] == expected_body


@pytest.mark.parametrize(
    ("bodies", "expected_state"),
    [
        ([], "in_progress"),
        (["One minute, please"], "arriving"),
        (["دقيقة من فضلك"], "arriving"),
        (["One minute, please", "I'm here"], "in_progress"),
    ],
)
def test_driver_waits_while_last_message_asks_for_it(simulation, driver, bodies, expected_state):
    ride = create_ride(state="arriving", driver=driver)
    for body in bodies:
        send_message(ride, body)

    run_steps(simulation, PIN_PAUSE_STEPS + 1)

    assert ride.state == expected_state


def test_driver_reports_no_show_after_waiting(simulation, driver):
    ride = create_ride(state="arriving", driver=driver)
    send_message(ride, "One minute, please")
    advance_clock(minutes=6)

    run_steps(simulation, PIN_PAUSE_STEPS + 1)

    assert ride.cancel_reason == "no_show"


def test_driver_acknowledges_new_destination(simulation, driver):
    ride = create_ride(state="in_progress", driver=driver)
    post_as_rider(ride, "destination", destination=move_south(100)._asdict())

    run_steps(simulation, 1)

    assert ride.acknowledged_change_count == 1


def test_driver_drops_off_at_new_destination(simulation, driver):
    ride = create_ride(state="in_progress", driver=driver)
    run_steps(simulation, 1)
    post_as_rider(ride, "destination", destination=move_south(100)._asdict())

    run_steps(simulation, 8)

    assert ride.dropped_off_at
    assert simulation.vehicle.position == pytest.approx(move_south(100), abs=1e-5)
