import pytest

from dev.factories.accounts import create_user
from dev.factories.drivers import add_driver_profile, create_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import build_location, upload_locations
from zammour.accounts.service import grant_role
from zammour.accounts.sessions import issue_token, revoke_user_sessions
from zammour.core.auth.access import Role
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows
from zammour.metering.models import JobFix

# The app buffers at most 720 fixes, and uploads them 100 at a time.
BACKLOG_FIX_COUNT = 720


@pytest.fixture(params=["http", "socket"])
def create_uploader(request, connect_socket):
    """Returns a factory of functions that upload a list of fixes and return the error or None."""

    def create_http_uploader(driver):
        return lambda locations: upload_locations(driver, *locations).json.get("error")

    def create_socket_uploader(driver):
        client = connect_socket(issue_token(driver)).client
        return lambda locations: client.call("driver:location", {"locations": locations})["error"]

    return create_http_uploader if request.param == "http" else create_socket_uploader


def test_role_is_checked_before_fixes(create_uploader):
    assert create_uploader(create_user())([{}] * 15_000)["code"] == "role_required"


def test_length_is_checked_before_fixes(create_uploader):
    error = create_uploader(create_driver())([{}] * 15_000)

    assert (
        error["message"] == "Validation failed: {'locations': ['Longer than maximum length 100.']}"
    )


def test_error_names_only_first_invalid_fix():
    response = upload_locations(create_driver(), build_location(HAMRA), *[{}] * 99)

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json["error"]["details"]["fields"]["locations"]) == ["1"]


def test_upload_is_rate_limited_after_3000_fixes(create_uploader):
    upload = create_uploader(create_driver())

    *errors, last_error = [upload([build_location(HAMRA)] * 100) for _ in range(31)]

    assert errors == [None] * 30
    assert last_error["code"] == "rate_limited"


def test_revoked_token_does_not_use_fix_limit_of_its_driver():
    driver = create_driver()
    revoked_client = create_client(driver)
    revoke_user_sessions(driver)
    locations = [build_location(HAMRA)] * 100

    for _ in range(30):
        revoked_client.post("/driver/locations", json={"locations": locations})

    assert upload_locations(driver, *locations).status_code == 200


def test_backlog_of_eight_hours_is_stored_whole(create_uploader):
    upload = create_uploader(create_ride(state="in_progress").driver.user)
    advance_clock(hours=8)
    ages = reversed(range(0, 40 * BACKLOG_FIX_COUNT, 40))
    locations = [build_location(HAMRA, age_seconds=age_seconds) for age_seconds in ages]

    for offset in range(0, BACKLOG_FIX_COUNT, 100):
        upload(locations[offset : offset + 100])

    assert count_rows(JobFix) == BACKLOG_FIX_COUNT


def test_ride_stores_one_fix_per_second():
    driver = create_ride(state="in_progress").driver.user
    location = build_location(HAMRA)
    second = location["recordedAt"][:19]

    upload_locations(
        driver, *(location | {"recordedAt": f"{second}.{ms:03}Z"} for ms in range(100))
    )

    assert count_rows(JobFix) == 1


def test_fix_from_before_ride_start_is_not_stored():
    driver = create_ride(state="in_progress").driver.user

    upload_locations(driver, build_location(HAMRA, age_seconds=60))

    assert count_rows(JobFix) == 0


def test_socket_accepts_fix_after_driver_role_is_granted(connect_socket):
    user = create_user()
    client = connect_socket(issue_token(user)).client
    add_driver_profile(user)
    grant_role(user, Role.DRIVER)
    db.session.commit()

    assert client.call("driver:location", build_location(HAMRA)) == {"error": None}
