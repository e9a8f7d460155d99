import socket

import pytest
import requests
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.factories.accounts import create_user
from dev.processes import run_api_server
from tests.helpers.clients import create_client, get_error
from tests.helpers.sockets import RecordingSocket
from zammour.accounts.sessions import issue_token


@pytest.fixture(scope="module")
def url_without_database(environment):
    """A server whose PostgreSQL accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        database_url = f"postgresql://127.0.0.1:{listener.getsockname()[1]}/zammour"
        with run_api_server(environment | {"DATABASE_URL": database_url}) as url:
            yield url


def test_ready_succeeds_with_database_redis_and_map(demo_map):
    assert create_client().get("/ready").text == "ok"


def test_ready_fails_without_map():
    assert get_error(create_client().get("/ready")) == (503, "service_unavailable")


def test_ready_fails_when_database_does_not_answer(url_without_database, demo_map):
    assert requests.get(f"{url_without_database}/ready", timeout=60).status_code == 503


def test_health_succeeds_when_database_does_not_answer(url_without_database):
    assert requests.get(f"{url_without_database}/health", timeout=60).text == "ok"


def test_socket_is_rejected_when_database_does_not_answer(url_without_database):
    with pytest.raises(SocketConnectionError, match="service_unavailable"):
        RecordingSocket(url_without_database, issue_token(create_user()))
