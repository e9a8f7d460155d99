from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from dev.factories.applications import (
    approve_application,
    create_application,
    create_driver_update,
    reject_application,
)
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA, create_ride
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import enable_pushes, list_pushes, run_task
from zammour.applications.eligibility import (
    build_expiring_licence_condition,
    enforce_driver_eligibility,
)
from zammour.applications.models import UpdateKind
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.dispatch.availability import find_available_driver
from zammour.drivers.models import DriverProfile

PAST_DATE = date(2020, 1, 31)
NEW_VEHICLE = {"plate": "M 7002", "vehicle_colour": "blue"}


def create_approved_driver(licence_valid_days=1_000):
    return approve_application(create_application(), licence_valid_days).user


def get_profile(driver):
    return db.session.get(DriverProfile, driver.id)


def go_online(driver):
    return create_client(driver).put("/driver/status", json={"status": "online"})


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(21, 200), (22, 409)])
def test_licence_is_valid_until_midnight_in_beirut(utc_hour, expected_status):
    time = datetime(get_now().year + 1, 1, 31, utc_hour, 30, tzinfo=UTC)
    advance_clock(seconds=(time - get_now()).total_seconds())
    driver = create_driver()
    get_profile(driver).licence_expires_on = time.date()

    assert go_online(driver).status_code == expected_status


@pytest.mark.parametrize(("valid_days", "expected_count"), [(31, 0), (30, 1)])
def test_driver_is_warned_once_30_days_ahead(valid_days, expected_count):
    driver = create_approved_driver(valid_days)
    enable_pushes(driver)

    run_task(enforce_driver_eligibility)
    run_task(enforce_driver_eligibility)

    assert len(list_pushes(driver)) == expected_count


def test_expiring_condition_matches_licences_up_to_30_days_ahead():
    expiring, _, expired = (create_approved_driver(days) for days in (30, 31, -1))
    statement = select(DriverProfile.user_id).where(build_expiring_licence_condition())

    assert set(db.session.scalars(statement)) == {expiring.id, expired.id}


def test_driver_with_expired_licence_cannot_be_booked():
    driver = create_online_driver(HAMRA)
    get_profile(driver).licence_expires_on = PAST_DATE

    assert find_available_driver(driver.id, HAMRA) is None


def test_expiry_takes_idle_driver_offline():
    driver = create_online_driver(HAMRA)
    get_profile(driver).licence_expires_on = PAST_DATE

    run_task(enforce_driver_eligibility)

    assert get_profile(driver).status == "offline"


def test_expiry_does_not_interrupt_job():
    profile = create_ride(state="in_progress").driver
    profile.licence_expires_on = PAST_DATE

    run_task(enforce_driver_eligibility)

    assert profile.status == "busy"


def test_new_licence_counts_only_after_approval():
    driver = create_approved_driver(-1)
    update = create_driver_update(driver, UpdateKind.LICENCE, licence_number="555111")
    assert get_error(go_online(driver)) == (409, "licence_expired")

    approve_application(update)

    assert go_online(driver).status_code == 200


def test_approved_vehicle_replaces_plate_and_keeps_licence():
    driver = create_approved_driver()
    expected_date = get_profile(driver).licence_expires_on

    approve_application(create_driver_update(driver, UpdateKind.VEHICLE, **NEW_VEHICLE), 5)

    profile = get_profile(driver)
    assert (profile.plate, profile.licence_expires_on) == ("M 7002", expected_date)


def test_rejected_vehicle_changes_nothing():
    driver = create_approved_driver()

    reject_application(create_driver_update(driver, UpdateKind.VEHICLE, **NEW_VEHICLE))

    assert go_online(driver).json["plate"] == "M 482193"


def test_update_rejects_items_of_another_kind():
    client = create_client(create_driver())
    update = client.post("/applications/updates", json={"kind": "licence"}).json

    response = client.patch(f"/applications/{update['id']}", json={"plate": "M 7002"})

    assert get_error(response) == (409, "item_not_required")


@pytest.mark.parametrize(("second_kind", "is_resumed"), [("licence", True), ("vehicle", False)])
def test_starting_update_resumes_or_replaces_draft(second_kind, is_resumed):
    client = create_client(create_driver())
    first = client.post("/applications/updates", json={"kind": "licence"}).json

    second = client.post("/applications/updates", json={"kind": second_kind}).json

    assert (second["id"] == first["id"]) == is_resumed


@pytest.mark.parametrize(("absent_days", "expected_status"), [(179, 200), (180, 409)])
def test_absence_is_counted_from_last_position(absent_days, expected_status):
    driver = create_driver()
    advance_clock(days=100)
    get_profile(driver).last_seen_at = get_now()
    advance_clock(days=absent_days)

    assert go_online(driver).status_code == expected_status


def test_new_position_does_not_reactivate_absent_driver():
    driver = create_online_driver(HAMRA)
    advance_clock(days=180)
    run_task(enforce_driver_eligibility)
    get_profile(driver).last_seen_at = get_now()

    assert get_error(go_online(driver)) == (409, "reactivation_required")


@pytest.mark.parametrize(
    ("kind", "expected_status"), [(UpdateKind.REACTIVATION, 200), (UpdateKind.LICENCE, 409)]
)
def test_only_update_with_selfie_reactivates(kind, expected_status):
    driver = create_driver()
    advance_clock(days=180)

    approve_application(create_driver_update(driver, kind, licence_number="555111"))

    assert go_online(driver).status_code == expected_status
