import pytest

from dev.factories.applications import (
    approve_application,
    create_application,
    flag_application,
)
from dev.factories.photos import create_upload
from tests.helpers.clients import create_client, get_error
from zammour.core.errors import ConflictError


@pytest.fixture
def application():
    notes_by_item = {"plate": "A digit is missing.", "vehicle": "The plate is cut off."}
    return flag_application(create_application(plate="M 48219"), notes_by_item)


@pytest.fixture
def client(application):
    return create_client(application.user)


@pytest.fixture
def url(application):
    return f"/applications/{application.id}"


def test_applicant_sees_each_note(client):
    assert client.get("/applications/current").json["application"]["flags"] == [
        {"field": "plate", "note": "A digit is missing.", "isChanged": False},
        {"field": "vehicle", "note": "The plate is cut off.", "isChanged": False},
    ]


def test_replaced_photo_is_marked_changed(client, url):
    response = client.put(f"{url}/photos/vehicle", data={"file": create_upload()})

    assert [flag["isChanged"] for flag in response.json["flags"]] == [False, True]


def test_unflagged_photo_is_locked(client, url):
    response = client.put(f"{url}/photos/selfie", data={"file": create_upload()})

    assert get_error(response) == (409, "item_not_flagged")


def test_unflagged_field_is_locked(client, url):
    assert get_error(client.patch(url, json={"town": "Tyre"})) == (409, "item_not_flagged")


def test_unflagged_field_may_be_sent_unchanged(application, client, url):
    response = client.patch(url, json={"town": application.town, "plate": "M 482193"})

    assert response.json["fields"]["plate"] == "M 482193"


def test_resubmission_requires_every_flagged_item_to_change(client, url):
    client.put(f"{url}/photos/vehicle", data={"file": create_upload()})
    client.patch(url, json={"plate": "m-48219"})

    response = client.post(f"{url}/submit")

    assert get_error(response) == (422, "flagged_items_unchanged")
    assert response.json["error"]["details"] == {"items": ["plate"]}


def test_resubmission_resolves_flags(application, client, url):
    expected_flags = application.flags
    client.put(f"{url}/photos/vehicle", data={"file": create_upload()})
    client.patch(url, json={"plate": "M 482193"})

    response = client.post(f"{url}/submit")

    assert (response.json["state"], response.json["flags"]) == ("submitted", [])
    assert application.resolved_flags == expected_flags


def test_confirmed_field_may_stay_unchanged(client, url):
    client.put(f"{url}/photos/vehicle", data={"file": create_upload()})

    response = client.post(f"{url}/submit", json={"confirmedFields": ["plate"]})

    assert response.json["state"] == "submitted"


def test_photo_cannot_be_confirmed(client, url):
    response = client.post(f"{url}/submit", json={"confirmedFields": ["plate", "vehicle"]})

    assert get_error(response) == (422, "invalid_input")


def test_approval_is_rejected(application):
    with pytest.raises(ConflictError, match="from needs_changes to approved"):
        approve_application(application)
