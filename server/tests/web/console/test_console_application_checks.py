"""Warnings on an application, licence expiry dates and drivers' updates."""

from datetime import date

import pytest

from dev.factories.applications import (
    approve_application,
    create_application,
    create_draft_application,
    create_driver_update,
    reject_application,
)
from dev.factories.drivers import create_driver
from tests.helpers.clients import create_client
from tests.helpers.console import get_alerts, list_audit_entries
from zammour.applications import queries
from zammour.applications.models import UpdateKind
from zammour.applications.retention import delete_documents_before
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.drivers.models import DriverProfile
from zammour.moderation.service import suspend_user

OTHER_PERSON = {"full_name": "Nour Hamdan", "licence_number": "7700112", "plate": "M 100200"}


def get_page_text(console, application):
    response = console.get(f"/console/applications/{application.id}")
    assert response.status_code == 200
    return response.text


def submit_action(console, application, action, **fields):
    db.session.flush()
    path = f"/console/applications/{application.id}/{action}"
    return console.submit_form(path, {"version": application.version, **fields})


def get_profile(application):
    return db.session.get(DriverProfile, application.user_id)


def test_licence_of_suspended_driver_links_to_that_account(console, reviewer):
    driver = approve_application(create_application()).user
    suspend_user(driver.id, reviewer)

    page_text = get_page_text(console, create_application(plate="M 100200"))

    warning = page_text.partition("This licence is also on another account")[2].partition("</p>")[0]
    assert f"/console/users/{driver.id}" in warning
    assert "suspended" in warning.lower()


def test_capped_duplicates_include_suspended_account(console, reviewer, monkeypatch):
    monkeypatch.setattr(queries, "MAX_DUPLICATE_ACCOUNTS", 1)
    driver, suspended_driver = create_driver(), create_driver()
    suspend_user(suspended_driver.id, reviewer)
    plate = db.session.get(DriverProfile, driver.id).plate

    page_text = get_page_text(console, create_application(plate=plate))

    assert f"/console/users/{suspended_driver.id}" in page_text
    assert f"/console/users/{driver.id}" not in page_text


def test_plate_of_another_driver_is_reported(console):
    plate = db.session.get(DriverProfile, create_driver().id).plate

    assert "This plate is also on" in get_page_text(console, create_application(plate=plate))


@pytest.mark.parametrize("shared_column", ["licence_number", "full_name", "user"])
def test_earlier_rejection_of_same_person_is_linked(console, shared_column):
    rejected = reject_application(create_application())
    application = create_application(
        **OTHER_PERSON | {shared_column: getattr(rejected, shared_column)}
    )

    assert f"/console/applications/{rejected.id}" in get_page_text(console, application)


def test_unrelated_rejection_and_draft_cause_no_warning(console):
    reject_application(create_application(**OTHER_PERSON))
    create_draft_application()

    page_text = get_page_text(console, create_application())

    assert "another account" not in page_text
    assert "rejected before" not in page_text


def test_rejected_application_opens_after_its_photos_are_deleted(console):
    application = reject_application(create_application())
    db.session.flush()
    delete_documents_before(get_now())

    assert "The photos were deleted" in get_page_text(console, application)


@pytest.mark.parametrize(
    ("expiry_text", "expected_alert"),
    [
        ("", "Enter the expiry date that is on the licence."),
        ("2099-02-30", "Enter the expiry date that is on the licence."),
        ("2020-01-31", "This licence has expired. Flag or reject it instead."),
    ],
)
def test_approval_requires_future_expiry_date(console, expiry_text, expected_alert):
    response = submit_action(
        console, create_application(), "approve", licence_expires_on=expiry_text
    )

    assert get_alerts(response) == [expected_alert]


def test_approval_records_expiry_date(console):
    application = create_application()

    submit_action(console, application, "approve", licence_expires_on="2099-01-31")

    assert get_profile(application).licence_expires_on == date(2099, 1, 31)


def test_corrected_expiry_date_is_audited_with_both_values(console):
    application = approve_application(create_application())
    previous_date = str(get_profile(application).licence_expires_on)

    submit_action(console, application, "licence-expiry", licence_expires_on="2099-01-31")

    [entry] = list_audit_entries()
    assert entry.details["changes"] == {"licence_expires_on": [previous_date, "2099-01-31"]}


def test_reviewer_reactivates_absent_driver(console):
    application = approve_application(create_application())
    get_profile(application).verified_at = None

    submit_action(console, application, "reactivate")

    assert not get_profile(application).needs_reactivation


@pytest.fixture
def vehicle_update():
    driver = approve_application(create_application(plate="M 7001")).user
    return create_driver_update(driver, UpdateKind.VEHICLE, plate="M 7002", vehicle_colour="blue")


def test_update_shows_values_on_record(console, vehicle_update):
    page_text = get_page_text(console, vehicle_update)

    assert "M 7001" in page_text
    assert "M 7002" in page_text


def test_audit_log_shows_old_and_new_plate(console, vehicle_update):
    submit_action(console, vehicle_update, "approve")

    page_text = console.get("/console/audit").text

    assert page_text.index("M 7001") < page_text.index("M 7002")


def test_account_deletion_erases_plates_from_audit_log(console, vehicle_update):
    submit_action(console, vehicle_update, "approve")

    create_client(vehicle_update.user).delete("/me")

    assert [entry.details for entry in list_audit_entries()] == [{}]
