"""Location uploads authenticate in batches, under the same rules as every other request."""

from functools import partial

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.drivers import create_driver
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from zammour.accounts.sessions import session_batcher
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


def test_each_caller_in_one_batch_gets_own_status(monkeypatch):
    monkeypatch.setattr(session_batcher, "window_seconds", 0.5)
    clients = [create_client(user) for user in (create_driver(), create_driver(), create_user())]
    clients[1].post("/auth/sign-out")

    statuses = run_concurrently([partial(get_upload_status, client) for client in clients])

    assert statuses == [200, 401, 403]
