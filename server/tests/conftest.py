"""Every test runs in an application context, on a migrated PostgreSQL database and real Redis."""

from dataclasses import dataclass

import pytest
from flask_migrate import upgrade
from sqlalchemy import text

from build_translations import compile_translations
from dev.app import create_fake_adapters
from dev.environments import create_temporary_environment
from dev.processes import run_api_server
from dev.settings import DevSettings
from tests.helpers.clock import SteppingClock
from tests.helpers.sockets import RecordingSocket
from zammour.app import create_app
from zammour.core.realtime.events import get_user_room, socketio
from zammour.core.runtime.adapters import get_adapters
from zammour.core.storage.database import db, metadata
from zammour.core.storage.redis_client import get_redis
from zammour.socket_events import SERVER_EVENTS

pytest_plugins = ["tests.helpers.maps"]


def pytest_sessionstart(session):
    is_xdist_worker = hasattr(session.config, "workerinput")
    if not is_xdist_worker:
        compile_translations()


@pytest.fixture(scope="session")
def environment():
    with create_temporary_environment() as variables:
        yield variables


@pytest.fixture(scope="session")
def app(environment):
    settings = DevSettings(**{name.lower(): value for name, value in environment.items()})
    app = create_app(settings, create_fake_adapters(settings))
    # A task runs in the test's process as soon as it is enqueued, whatever its countdown.
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        upgrade()
    return app


def delete_all_rows():
    # The ledger rejects DELETE, and TRUNCATE is slow even on an empty table.
    if db.session.scalar(text("SELECT EXISTS (SELECT FROM points_entries)")):
        db.session.execute(text("TRUNCATE points_entries"))
    statements = [f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables)]
    db.session.execute(text("; ".join(statements)))
    db.session.commit()


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        get_adapters().clock.base_clock = SteppingClock()
        yield
        db.session.rollback()
        delete_all_rows()
        get_redis().flushall()


@dataclass
class EventLog:
    events: list

    def get_payloads(self, user, event_name):
        expected_key = (get_user_room(user.id), event_name)
        return [payload for key, payload in self.events if key == expected_key]


@pytest.fixture
def event_log(monkeypatch):
    """Records the Socket.IO events that the test's process emits."""
    events = []

    def record_event(event_name, payload, to):
        assert event_name in SERVER_EVENTS
        events.append(((to, event_name), payload))

    monkeypatch.setattr(socketio, "emit", record_event)
    return EventLog(events)


@pytest.fixture(scope="module")
def server_url(app, environment):
    """A gunicorn server on the tests' database, Redis and clock offset.

    It stops with the module, because its heartbeat and alert escalation write at the real time,
    which is ahead of SteppingClock and would change the results of later tests.
    """
    with run_api_server(environment) as url:
        yield url


@pytest.fixture
def connect_socket(server_url):
    """Returns a function that opens a real Socket.IO connection with a session token."""
    sockets = []

    def connect_with_token(token):
        db.session.commit()
        sockets.append(RecordingSocket(server_url, token))
        return sockets[-1]

    yield connect_with_token
    for socket in sockets:
        socket.client.disconnect()
