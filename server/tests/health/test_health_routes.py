import errno
import socket
from unittest.mock import Mock

import pytest
import requests
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.factories.accounts import create_user
from dev.processes import run_api_server
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.sockets import RecordingSocket
from zammour.accounts.sessions import issue_token
from zammour.health import checks
from zammour.health.checks import record_worker_heartbeat


@pytest.fixture(scope="module")
def url_without_database(environment):
    """A server whose PostgreSQL accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        database_url = f"postgresql://127.0.0.1:{listener.getsockname()[1]}/zammour"
        with run_api_server(environment | {"DATABASE_URL": database_url}) as url:
            yield url


def test_ready_succeeds_with_database_redis_map_and_worker(demo_map):
    record_worker_heartbeat()

    assert create_client().get("/ready").text == "ok"


def test_ready_fails_before_first_worker_heartbeat(demo_map):
    assert create_client().get("/ready").status_code == 503


def test_ready_reports_worker_that_is_silent_for_a_minute(demo_map):
    record_worker_heartbeat()
    advance_clock(seconds=61)

    response = create_client().get("/ready")

    assert response.status_code == 503
    assert "worker" in response.text


def test_ready_reports_unwritable_data_directory(demo_map, monkeypatch):
    record_worker_heartbeat()
    # File permissions would not stop a test that runs as root.
    monkeypatch.setattr(checks, "TemporaryFile", Mock(side_effect=OSError(errno.ENOSPC, "Full")))

    response = create_client().get("/ready")

    assert response.status_code == 503
    assert "DATA_DIRECTORY" in response.text


def test_ready_fails_without_map():
    record_worker_heartbeat()

    assert get_error(create_client().get("/ready")) == (503, "service_unavailable")


def test_ready_fails_when_database_does_not_answer(url_without_database, demo_map):
    assert requests.get(f"{url_without_database}/ready", timeout=60).status_code == 503


def test_health_succeeds_when_database_does_not_answer(url_without_database):
    assert requests.get(f"{url_without_database}/health", timeout=60).text == "ok"


def test_socket_is_rejected_when_database_does_not_answer(url_without_database):
    with pytest.raises(SocketConnectionError, match="service_unavailable"):
        RecordingSocket(url_without_database, issue_token(create_user()))
