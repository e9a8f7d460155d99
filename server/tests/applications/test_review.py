import pytest

from dev.factories.accounts import create_user
from dev.factories.applications import (
    approve_application,
    create_application,
    create_draft_application,
    create_reviewer,
    flag_application,
    reject_application,
)
from dev.factories.photos import create_upload
from tests.helpers.clients import create_client, get_error
from zammour.applications import review
from zammour.core.adapters import get_adapters
from zammour.core.database import db
from zammour.core.errors import ConflictError, ForbiddenError
from zammour.core.locales import Locale
from zammour.drivers.models import DriverProfile


class TestFlaggedApplication:
    @pytest.fixture
    def application(self):
        notes_by_item = {"plate": "A digit is missing.", "vehicle": "The plate is cut off."}
        return flag_application(create_application(plate="M 48219"), notes_by_item)

    @pytest.fixture
    def client(self, application):
        return create_client(application.user)

    @pytest.fixture
    def url(self, application):
        return f"/applications/{application.id}"

    def test_applicant_sees_each_note(self, client):
        assert client.get("/applications/current").json["application"]["flags"] == [
            {"field": "plate", "note": "A digit is missing.", "isChanged": False},
            {"field": "vehicle", "note": "The plate is cut off.", "isChanged": False},
        ]

    def test_replaced_photo_is_marked_changed(self, client, url):
        response = client.put(f"{url}/photos/vehicle", data={"file": create_upload()})

        assert [flag["isChanged"] for flag in response.json["flags"]] == [False, True]

    def test_unflagged_photo_is_locked(self, client, url):
        response = client.put(f"{url}/photos/selfie", data={"file": create_upload()})

        assert get_error(response) == (409, "item_not_flagged")

    def test_unflagged_field_is_locked(self, client, url):
        assert get_error(client.patch(url, json={"town": "Tyre"})) == (409, "item_not_flagged")

    def test_unflagged_field_may_be_sent_unchanged(self, application, client, url):
        response = client.patch(url, json={"town": application.town, "plate": "M 482193"})

        assert response.json["fields"]["plate"] == "M 482193"

    def test_resubmission_requires_every_flagged_item_to_change(self, client, url):
        client.put(f"{url}/photos/vehicle", data={"file": create_upload()})
        client.patch(url, json={"plate": "m-48219"})

        response = client.post(f"{url}/submit")

        assert get_error(response) == (422, "flagged_items_unchanged")
        assert response.json["error"]["details"] == {"items": ["plate"]}

    def test_resubmission_resolves_flags(self, application, client, url):
        expected_flags = application.flags
        client.put(f"{url}/photos/vehicle", data={"file": create_upload()})
        client.patch(url, json={"plate": "M 482193"})

        response = client.post(f"{url}/submit")

        assert (response.json["state"], response.json["flags"]) == ("submitted", [])
        assert application.resolved_flags == expected_flags

    def test_approval_is_refused(self, application):
        with pytest.raises(ConflictError, match="from needs_changes to approved"):
            approve_application(application)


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


def test_decision_on_stale_version_is_refused():
    application = create_application()

    with pytest.raises(ConflictError, match="version"):
        review.approve_application(application.id, create_reviewer(), application.version - 1)
