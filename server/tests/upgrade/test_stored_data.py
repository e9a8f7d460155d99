"""Opens the data that commit 505900e wrote. Never edit release-1.1.0: add a migration.

sessions.json holds the tokens that it issued, and what it responded to each at `recordedAt`.
"""

import json
from pathlib import Path
from zipfile import ZipFile

import pytest
from flask_migrate import upgrade
from sqlalchemy import MetaData, NullPool, create_engine, select, text

from dev.databases import create_temporary_database
from tests.helpers.clients import create_client
from tests.helpers.clock import set_clock
from zammour.accounts.models import AuthSession
from zammour.applications.models import PhotoKind
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db, parse_database_url

RELEASE_DIRECTORY = Path(__file__).with_name("release-1.1.0")
RECORDING = json.loads((RELEASE_DIRECTORY / "sessions.json").read_text())
SESSIONS = RECORDING["sessions"]
# A position is kept only in Redis, and a rider can now call the driver after the ride.
IGNORED_FIELDS = {"driverPosition", "driverPhone"}
MOVED_COLUMNS = {"users.push_token"}


@pytest.fixture(autouse=True)
def released_database(app_context):
    set_clock(RECORDING["recordedAt"])
    with (
        create_temporary_database(get_settings().database_url) as database_url,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        with engine.execution_options(no_parameters=True).begin() as connection:
            connection.exec_driver_sql((RELEASE_DIRECTORY / "database.sql").read_text())
        monkeypatch.setitem(db.engines, None, engine)
        yield
        db.session.remove()


@pytest.fixture
def photo_contents():
    with ZipFile(RELEASE_DIRECTORY / "photos.zip") as archive:
        archive.extractall(get_settings().data_directory)
        return {archive.read(entry) for entry in archive.infolist() if not entry.is_dir()}


def create_session_client(role):
    return create_client(token=SESSIONS[role]["token"])


def get_recorded_response(role, path):
    return SESSIONS[role]["responses"][path]


def read_rows(table):
    columns = [column for column in table.columns if str(column) not in MOVED_COLUMNS]
    with db.engine.connect() as connection:
        return connection.execute(select(*columns).order_by(*table.primary_key)).all()


def list_changes(value, expected, path):
    """Yield the path of each value that differs. A new field is not a difference."""
    if isinstance(value, dict) and isinstance(expected, dict):
        for name in expected.keys() - IGNORED_FIELDS:
            yield from list_changes(value[name], expected[name], f"{path}.{name}")
    elif isinstance(value, list) and isinstance(expected, list):
        for item, expected_item in zip(value, expected, strict=True):
            yield from list_changes(item, expected_item, path)
    elif value != expected:
        yield path


def test_migrations_keep_every_stored_value():
    metadata = MetaData()
    metadata.reflect(db.engine, only=lambda name, _: name not in ("alembic_version", "ride_fixes"))
    expected_rows = list(map(read_rows, metadata.tables.values()))

    upgrade()

    assert list(map(read_rows, metadata.tables.values())) == expected_rows


def test_migrations_keep_ride_traces():
    columns = "recorded_at, lat, lng, accuracy_meters"
    expected_rows = set(db.session.execute(text(f"SELECT ride_id, {columns} FROM ride_fixes")))
    db.session.commit()

    upgrade()

    rows = set(db.session.execute(text(f"SELECT job_id, {columns} FROM job_fixes")))
    assert rows == expected_rows != set()


@pytest.mark.parametrize("role", SESSIONS)
def test_session_reads_what_it_read_before(role):
    upgrade()
    client = create_session_client(role)

    for path, expected in SESSIONS[role]["responses"].items():
        assert list(list_changes(client.get(path).json, expected, path)) == []


def test_push_token_moves_to_session():
    upgrade()

    session = db.session.scalars(select(AuthSession).filter_by(push_token="device-1")).one()

    assert str(session.user_id) == get_recorded_response("rider", "/me")["id"]


def test_application_photos_are_served(photo_contents):
    upgrade()
    application = get_recorded_response("applicant", "/applications/current")["application"]
    client = create_session_client("applicant")

    contents = {
        client.get(f"/applications/{application['id']}/photos/{kind}").data for kind in PhotoKind
    }

    assert len(contents & photo_contents) == len(PhotoKind)


def test_gift_picture_is_served(photo_contents):
    upgrade()
    [gift] = get_recorded_response("rider", "/gifts")["items"]

    assert create_client().get(gift["pictureUrl"]).data in photo_contents


def test_started_ride_completes():
    upgrade()
    ride = get_recorded_response("driver", "/driver/state")["ride"]

    response = create_session_client("driver").post(f"/rides/{ride['id']}/complete")

    assert response.json["state"] == "completed"


def test_picked_up_order_is_delivered():
    upgrade()
    order = get_recorded_response("courier", "/driver/state")["delivery"]

    response = create_session_client("courier").post(f"/deliveries/{order['id']}/complete")

    assert response.json["state"] == "delivered"


def test_reserved_gift_is_collected():
    upgrade()
    [reservation] = get_recorded_response("rider", "/reservations/active")["items"]
    body = {"qrToken": reservation["qrToken"]}

    assert create_session_client("counter").post("/scan", json=body).status_code == 200
