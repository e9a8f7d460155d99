from concurrent.futures import ThreadPoolExecutor, wait

from dev.factories.accounts import create_user
from zammour.accounts.sessions import issue_token
from zammour.core.runtime.process_locks import get_process_lock

BUSY_ADDRESS = "192.0.2.1"


def is_served_during_burst(app, address, timeout_seconds, headers=None):
    """Request /health from `address` while an earlier request of BUSY_ADDRESS is being admitted."""
    with ThreadPoolExecutor() as executor, get_process_lock("anonymous_request", BUSY_ADDRESS):
        future = executor.submit(
            app.test_client().get, "/health", headers=headers, environ_base={"REMOTE_ADDR": address}
        )
        return future in wait([future], timeout_seconds).done


def test_anonymous_request_waits_for_earlier_request_of_its_address(app):
    assert not is_served_during_burst(app, BUSY_ADDRESS, timeout_seconds=0.5)


def test_anonymous_request_does_not_wait_for_another_address(app):
    assert is_served_during_burst(app, "192.0.2.2", timeout_seconds=30)


def test_signed_in_request_does_not_wait_for_its_address(app):
    headers = {"Authorization": f"Bearer {issue_token(create_user())}"}

    assert is_served_during_burst(app, BUSY_ADDRESS, timeout_seconds=30, headers=headers)
