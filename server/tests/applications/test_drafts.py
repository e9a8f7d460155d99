from datetime import timedelta
from functools import partial
from zoneinfo import ZoneInfo

import pytest

from dev.factories.accounts import create_user
from dev.factories.applications import (
    create_application,
    create_draft_application,
    reject_application,
)
from tests.helpers.clients import create_client, get_error
from tests.helpers.concurrency import run_concurrently
from zammour.core.auth.access import Role
from zammour.core.runtime.clock import get_now


def create_draft(body):
    return create_client(create_user()).post("/applications", json=body)


def get_latest_adult_birth_date():
    today = get_now().astimezone(ZoneInfo("Asia/Beirut")).date()
    day = 28 if (today.month, today.day) == (2, 29) else today.day
    return today.replace(year=today.year - 18, day=day)


def test_current_application_is_null_for_new_user():
    response = create_client(create_user()).get("/applications/current")

    assert response.json == {"application": None}


def test_create_application_without_body_returns_empty_draft():
    application = create_client(create_user()).post("/applications").json

    assert (application["state"], application["fields"], application["photos"]) == ("draft", {}, [])


def test_update_application_keeps_other_fields():
    client = create_client(create_user())
    application_id = client.post("/applications", json={"town": "Tyre"}).json["id"]

    client.patch(f"/applications/{application_id}", json={"vehicleColour": "blue"})

    application = client.get("/applications/current").json["application"]
    assert application["fields"] == {"town": "Tyre", "vehicleColour": "blue"}


@pytest.mark.parametrize(
    ("field", "typed_text", "expected_value"),
    [
        ("plate", "m-123456", "M 123456"),
        ("plate", " m١٢٣ ٤٥٦\u200f", "M 123456"),
        ("plate", "م/١٢٣٤٥٦", "م 123456"),
        ("licenceNumber", "ab ١٢٣-45", "AB12345"),
        ("dateOfBirth", "١٩٩٠-٠٥-٢١", "1990-05-21"),
        ("fullName", "  سمير ضاهر ", "سمير ضاهر"),
    ],
)
def test_field_is_normalized(field, typed_text, expected_value):
    assert create_draft({field: typed_text}).json["fields"] == {field: expected_value}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("fullName", "  "),
        ("fullName", "a" * 81),
        ("town", "Ty\0re"),
        ("town", None),
        ("dateOfBirth", "1990-02-30"),
        ("dateOfBirth", "0001-01-01"),
        ("dateOfBirth", ["1990-01-01"]),
        ("licenceNumber", "12"),
        ("plate", "NONE"),
        ("vehicleColour", "plaid"),
    ],
)
def test_invalid_field_is_named_in_error(field, value):
    response = create_draft({field: value})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json["error"]["details"]["fields"]) == [field]


def test_applicant_is_accepted_on_18th_birthday():
    assert create_draft({"dateOfBirth": str(get_latest_adult_birth_date())}).status_code == 201


def test_applicant_is_rejected_one_day_before_18th_birthday():
    date_of_birth = get_latest_adult_birth_date() + timedelta(days=1)

    assert get_error(create_draft({"dateOfBirth": str(date_of_birth)})) == (422, "invalid_input")


def test_second_active_application_is_rejected():
    response = create_client(create_application().user).post("/applications")

    assert get_error(response) == (409, "active_application_exists")


def test_concurrent_requests_create_one_application():
    user = create_user()
    clients = [create_client(user) for _ in range(4)]

    responses = run_concurrently([partial(client.post, "/applications") for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_driver_cannot_apply():
    response = create_client(create_user(roles=[Role.DRIVER])).post("/applications")

    assert get_error(response) == (409, "already_driver")


def test_rejected_applicant_can_apply_again():
    client = create_client(reject_application(create_application()).user)

    client.post("/applications")

    assert client.get("/applications/current").json["application"]["state"] == "draft"


def test_submit_lists_missing_items():
    application = create_draft_application()
    application.town = None
    application.photo_paths = {
        kind: path for kind, path in application.photo_paths.items() if kind != "selfie"
    }

    response = create_client(application.user).post(f"/applications/{application.id}/submit")

    assert get_error(response) == (422, "application_incomplete")
    assert response.json["error"]["details"] == {"items": ["town", "selfie"]}


def test_repeated_submit_returns_same_application():
    application = create_draft_application()
    client = create_client(application.user)

    first, second = (client.post(f"/applications/{application.id}/submit") for _ in range(2))

    assert first.json["state"] == "submitted"
    assert second.json == first.json


def test_submitted_application_cannot_be_edited():
    application = create_application()

    response = create_client(application.user).patch(
        f"/applications/{application.id}", json={"town": "Tyre"}
    )

    assert get_error(response) == (409, "application_locked")
