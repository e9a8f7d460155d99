import pytest

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.applications import (
    approve_application,
    create_application,
    create_draft_application,
    create_driver_update,
    flag_application,
    reject_application,
)
from dev.factories.drivers import create_driver
from tests.helpers.clients import create_client
from zammour.applications import review
from zammour.core.errors import ConflictError, ForbiddenError, InvalidInputError
from zammour.core.locales import Locale
from zammour.core.runtime.adapters import get_adapters
from zammour.core.storage.database import db
from zammour.drivers.models import DriverProfile


def test_approval_creates_driver_profile():
    application = approve_application(create_application(plate="M 7001"))

    profile = db.session.get(DriverProfile, application.user_id)

    assert (profile.plate, profile.vehicle_colour, profile.status) == ("M 7001", "red", "offline")


def test_approval_publishes_driver_role(event_log):
    application = approve_application(create_application())
    db.session.commit()

    [payload] = event_log.get_payloads(application.user, "user:update")

    assert payload["roles"] == ["rider", "driver"]


def test_decision_event_equals_refetched_application(event_log):
    application = reject_application(create_application())

    response = create_client(application.user).get("/applications/current")

    payloads = event_log.get_payloads(application.user, "application:update")
    assert payloads[-1] == response.json["application"]


def test_decision_is_pushed_in_applicants_language():
    user = create_user(push_token="device", locale=Locale.AR)

    approve_application(create_application(user))
    db.session.commit()

    [payload] = get_adapters().push_sender.get_sent_payloads(user.id)
    assert payload["title"] == "طلب الانضمام كسائق"


def test_applicant_sees_rejection_note():
    application = reject_application(create_application(), "The licence has expired.")

    response = create_client(application.user).get("/applications/current")

    assert response.json["application"]["rejectionNote"] == "The licence has expired."


def test_draft_cannot_be_approved():
    with pytest.raises(ConflictError, match="from draft to approved"):
        approve_application(create_draft_application())


def test_reviewer_cannot_decide_own_application():
    application = create_application(create_reviewer())

    with pytest.raises(ForbiddenError, match="own application"):
        review.approve_application(application.id, application.user, application.version)


def test_decision_on_stale_version_is_rejected():
    application = create_application()

    with pytest.raises(ConflictError, match="version"):
        review.approve_application(application.id, create_reviewer(), application.version - 1)


def test_flag_on_item_outside_update_is_rejected():
    update = create_driver_update(create_driver(), "licence", licence_number="445566")

    with pytest.raises(InvalidInputError, check=lambda error: error.code == "flag_required"):
        flag_application(update, {"plate": "Unreadable"})
