from dev.factories.accounts import create_reviewer, create_user
from dev.factories.drivers import create_driver
from dev.factories.rides import HAMRA
from tests.helpers.clients import count_queries, create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import build_location
from zammour.accounts.sessions import issue_token
from zammour.core.auth.access import Role
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import get_redis
from zammour.moderation.service import remove_role, suspend_user
from zammour.tracking.routes import submit_uploaded_fixes


def get_upload_status(client):
    return client.post("/driver/locations", json={"locations": []}).status_code


def create_reporting_client(driver):
    """Return a client whose session is in the assignment cache."""
    client = create_client(driver)
    client.put("/driver/status", json={"status": "online"})
    get_redis().flushall()  # Removes the tombstone, which blocks caching.
    assert get_upload_status(client) == 200
    return client


def test_upload_of_cached_session_needs_no_sql():
    client = create_reporting_client(create_driver())
    body = {"locations": [build_location(HAMRA)]}

    assert count_queries(client, "/driver/locations", method="POST", json=body) == 0


def test_upload_after_suspension_returns_401():
    driver = create_driver()
    client = create_reporting_client(driver)

    suspend_user(driver.id, create_reviewer())

    assert get_upload_status(client) == 401


def test_upload_after_account_deletion_returns_401():
    client = create_reporting_client(create_driver())

    client.delete("/me")

    assert get_upload_status(client) == 401


def test_upload_after_takeover_returns_409():
    driver = create_driver()
    client = create_reporting_client(driver)

    create_client(driver).put("/driver/status", json={"status": "online"})

    assert get_upload_status(client) == 409


def test_socket_upload_after_role_removal_is_rejected(connect_socket):
    driver = create_driver()
    client = connect_socket(issue_token(driver)).client
    client.call("driver:location", build_location(HAMRA))

    remove_role(driver.id, Role.DRIVER, create_reviewer())
    db.session.commit()

    assert client.call("driver:location", build_location(HAMRA))["error"]["code"] == "role_required"


def test_upload_after_sign_out_returns_401():
    client = create_reporting_client(create_driver())

    client.post("/auth/sign-out")

    assert get_upload_status(client) == 401


def test_upload_after_role_removal_returns_403():
    driver = create_driver()
    client = create_reporting_client(driver)

    remove_role(driver.id, Role.DRIVER, create_reviewer())

    assert get_upload_status(client) == 403


def test_upload_with_expired_session_returns_401():
    client = create_reporting_client(create_driver())

    advance_clock(days=30)

    assert get_upload_status(client) == 401


def test_upload_renews_session():
    client = create_reporting_client(create_driver())
    advance_clock(days=20)
    get_redis().flushall()  # The cached assignment expires in real time.
    get_upload_status(client)
    advance_clock(days=20)

    assert get_upload_status(client) == 200


def test_invalid_upload_without_driver_role_returns_403():
    assert create_client(create_user()).post("/driver/locations", json={}).status_code == 403


def test_upload_rule_protects_view_that_checks_nothing(app, monkeypatch):
    view = submit_uploaded_fixes(lambda driver_id, assignment: {})
    monkeypatch.setitem(app.view_functions, "tracking.upload_driver_locations", view)

    assert get_upload_status(create_client(create_user())) == 403
