import re
from datetime import UTC, datetime
from itertools import count
from typing import NamedTuple
from urllib.parse import urlsplit

import psutil
import pytest
import requests
from redis import Redis
from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session

from dev.factories.rides import ACHRAFIEH, HAMRA
from dev.processes import SERVER_DIRECTORY
from zammour.accounts.models import User
from zammour.core.storage.database import parse_database_url
from zammour.drivers.models import DriverProfile, VehicleColour

phones = (f"+961{number}" for number in count(71_000_001))


class StartedRide(NamedTuple):
    id: str
    pin: str
    share_path: str
    rider_phone: str
    driver_token: str


def sign_in_online_driver(deployment):
    driver = deployment.sign_in(next(phones))
    database_url = parse_database_url(deployment.variables["DATABASE_URL"])
    engine = create_engine(database_url, poolclass=NullPool)
    with Session(engine) as session, session.begin():
        user = session.get_one(User, driver["user"]["id"])
        user.name, user.roles = "Karim Haddad", ["rider", "driver"]
        session.add(DriverProfile(user=user, plate="M 482913", vehicle_colour=VehicleColour.RED))
    fix = {**HAMRA._asdict(), "accuracyMeters": 5, "recordedAt": datetime.now(UTC).isoformat()}
    deployment.send_request("PUT", "/driver/status", driver["token"], status="online")
    deployment.send_request("POST", "/driver/locations", driver["token"], locations=[fix])
    return driver


@pytest.fixture
def ride(deployment):
    driver, rider = sign_in_online_driver(deployment), deployment.sign_in(next(phones))
    deployment.send_request("POST", "/me/registration", rider["token"], name="Maya Khoury")
    trip = {"pickup": HAMRA._asdict(), "destination": ACHRAFIEH._asdict()}
    driver_id = driver["user"]["id"]
    ride = deployment.send_request(
        "POST", "/rides", rider["token"], driverId=driver_id, **trip
    ).json()
    deployment.send_request("POST", f"/rides/{ride['id']}/accept", driver["token"])
    deployment.send_request("POST", f"/rides/{ride['id']}/pin", driver["token"], pin=ride["pin"])
    share_url = deployment.send_request(
        "POST", f"/rides/{ride['id']}/share", rider["token"]
    ).json()["url"]
    return StartedRide(
        ride["id"], ride["pin"], urlsplit(share_url).path, rider["user"]["phone"], driver["token"]
    )


@pytest.fixture
def suspended_redis(deployment):
    with Redis.from_url(deployment.variables["REDIS_URL"]) as redis:
        process = psutil.Process(redis.info()["process_id"])
    process.suspend()
    yield
    process.resume()


def list_package_files(directory):
    paths = (directory / "zammour").rglob("*")
    return {
        path.relative_to(directory) for path in paths if path.is_file() and path.suffix != ".pyc"
    }


def test_wheel_holds_every_file_of_package(installation_directory):
    assert list_package_files(installation_directory) == list_package_files(SERVER_DIRECTORY)


def test_server_is_ready_except_for_worker(deployment):
    # The deployment runs no worker, and /ready checks the worker last.
    assert "no heartbeat" in deployment.send_request("GET", "/ready").text


def test_request_gets_503_while_redis_is_suspended(deployment, suspended_redis):
    assert deployment.send_request("GET", "/config").status_code == 503


def test_granted_reviewer_signs_in_with_code_from_smtp_server(deployment):
    token = deployment.sign_in("+96170000005")["token"]

    assert deployment.send_request("GET", "/me", token).json()["roles"] == ["rider", "reviewer"]


@pytest.mark.parametrize("path", ["/dev/users", "/dev/test-login", "/dev/sign-in-code"])
def test_dev_route_does_not_exist(deployment, path):
    assert deployment.send_request("POST", path).status_code == 404


def test_ride_completes_on_imported_map(deployment, ride):
    snapshot = deployment.send_request(
        "POST", f"/rides/{ride.id}/complete", ride.driver_token
    ).json()

    assert (snapshot["state"], snapshot["isApproximate"]) == ("completed", False)


def test_web_pages_load_with_their_static_files(deployment, ride):
    pages = [deployment.send_request("GET", path) for path in (ride.share_path, "/console/sign-in")]
    static_paths = re.findall(r'"(/static/[^"]+)"', "".join(page.text for page in pages))

    assert [page.status_code for page in pages] == [200, 200]
    assert {deployment.send_request("GET", path).status_code for path in static_paths} == {200}


def test_web_page_is_translated(deployment):
    assert "زمّور" in deployment.send_request("GET", "/console/sign-in?lang=ar").text


def test_log_line_carries_request_id_of_response(deployment):
    request_id = deployment.send_request("GET", "/config").headers["X-Request-ID"]

    assert f"[{request_id}] zammour.access: GET /config 200" in deployment.log_path.read_text()


def test_log_reports_uncounted_proxy(deployment):
    requests.get(f"{deployment.url}/health", headers={"X-Forwarded-For": "203.0.113.7"}, timeout=60)

    assert "TRUSTED_PROXY_COUNT is 0" in deployment.log_path.read_text()


def test_log_holds_no_code_pin_or_token(deployment, ride):
    deployment.send_request("GET", ride.share_path)
    share_token = ride.share_path.removeprefix("/t/")
    code = deployment.get_mailed_code(ride.rider_phone)

    # A PIN can equal the year or a duration, or occur inside a request ID or a process ID.
    log_text = re.sub(r"(?m)^\d{4}-.*?\]|\d+ ms|pid: ?\d+", "", deployment.log_path.read_text())

    secrets = [code, ride.pin, share_token, ride.driver_token]
    assert [secret for secret in secrets if secret in log_text] == []
