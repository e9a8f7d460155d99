from dev.factories.accounts import create_reviewer
from dev.factories.drivers import create_driver
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from zammour.core.auth.access import Role
from zammour.moderation.service import remove_role


def get_upload_status(client):
    return client.post("/driver/locations", json={"locations": []}).status_code


def create_reporting_client(driver):
    client = create_client(driver)
    assert get_upload_status(client) == 200
    return client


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
    client = create_client(create_driver())
    advance_clock(days=20)
    get_upload_status(client)
    advance_clock(days=20)

    assert get_upload_status(client) == 200
