import pytest
from sqlalchemy import select

from dev.factories.drivers import create_driver
from dev.factories.rides import ACHRAFIEH, HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import build_location, list_nearby_drivers
from zammour.accounts.sessions import issue_token
from zammour.core.storage.database import db
from zammour.metering.models import JobFix


def upload_fix(phone, coordinate):
    return phone.post("/driver/locations", json={"locations": [build_location(coordinate)]})


def go_online(phone):
    return phone.put("/driver/status", json={"status": "online"})


@pytest.fixture
def driver():
    return create_driver()


@pytest.fixture
def idle_phone(driver):
    return create_client(driver)


@pytest.fixture(autouse=True)
def driving_phone(driver, idle_phone):
    advance_clock(seconds=5)
    phone = create_client(driver)
    go_online(phone)
    upload_fix(phone, HAMRA)
    advance_clock(seconds=5)
    return phone


def test_upload_of_idle_phone_returns_409(idle_phone):
    assert get_error(upload_fix(idle_phone, HAMRA)) == (409, "other_session_driving")


def test_socket_upload_of_idle_phone_is_rejected(driver, connect_socket):
    client = connect_socket(issue_token(driver)).client

    reply = client.call("driver:location", build_location(HAMRA))

    assert reply["error"]["code"] == "other_session_driving"


def test_fix_of_idle_phone_is_not_billed(driver, idle_phone):
    create_ride(state="in_progress", driver=driver)

    upload_fix(idle_phone, HAMRA)

    assert db.session.scalars(select(JobFix)).all() == []


def test_sign_out_of_idle_phone_leaves_driver_listed(idle_phone):
    idle_phone.post("/auth/sign-out")

    assert len(list_nearby_drivers()) == 1


def test_takeover_moves_driver_with_first_fix(idle_phone):
    go_online(idle_phone)

    upload_fix(idle_phone, ACHRAFIEH)

    assert list_nearby_drivers(pickup=ACHRAFIEH)[0]["lng"] == round(ACHRAFIEH.lng, 3)


def test_takeover_during_job_keeps_driver_busy(driver, idle_phone):
    create_ride(state="in_progress", driver=driver)
    session_id = idle_phone.get("/driver/state").json["sessionId"]

    profile = go_online(idle_phone).json

    assert (profile["status"], profile["drivingSessionId"]) == ("busy", session_id)


def test_idle_phone_does_not_replace_silent_phone(idle_phone):
    advance_clock(minutes=2)

    assert upload_fix(idle_phone, HAMRA).status_code == 409


def test_idle_phone_replaces_phone_that_is_silent_for_an_hour(idle_phone):
    advance_clock(minutes=61)

    assert upload_fix(idle_phone, HAMRA).status_code == 200


def test_idle_phone_never_replaces_silent_phone_during_job(driver, idle_phone):
    create_ride(state="in_progress", driver=driver)
    advance_clock(minutes=61)

    assert upload_fix(idle_phone, HAMRA).status_code == 409


def test_new_sign_in_replaces_silent_phone(driver):
    advance_clock(minutes=2)

    assert upload_fix(create_client(driver), HAMRA).status_code == 200


def test_other_phone_continues_job_after_sign_out(driver, driving_phone, idle_phone):
    create_ride(state="in_progress", driver=driver)

    driving_phone.post("/auth/sign-out")

    assert upload_fix(idle_phone, HAMRA).status_code == 200
