import pytest

from dev.factories.accounts import create_user
from tests.helpers.clients import create_client, get_error


def register_user(user, **body):
    return create_client(user).post("/me/registration", json={"name": "Nour", **body})


def test_registration_collapses_whitespace_in_name():
    response = register_user(create_user(name=None), name=" Nour \n Fares ")

    assert response.json["name"] == "Nour Fares"


@pytest.mark.parametrize("name", ["", "  ", "\u200f", "a\0b", "\ud800", "x" * 61])
def test_registration_rejects_invalid_name(name):
    assert get_error(register_user(create_user(name=None), name=name)) == (422, "invalid_input")


def test_invite_code_ignores_case_and_spaces():
    inviter = create_user(invite_code="K7M2QX")

    response = register_user(create_user(name=None), inviteCode=" k7m 2qx ")

    assert response.json["invitedBy"] == str(inviter.id)


def test_unknown_invite_code_is_rejected():
    response = register_user(create_user(name=None), inviteCode="000000")

    assert get_error(response) == (422, "unknown_invite_code")


def test_self_invite_is_ignored():
    user = create_user(name=None)

    assert register_user(user, inviteCode=user.invite_code).json["invitedBy"] is None


def test_invite_after_registration_is_ignored():
    inviter = create_user()

    assert register_user(create_user(), inviteCode=inviter.invite_code).json["invitedBy"] is None


def test_profile_update_increments_version():
    client = create_client(create_user())
    previous_version = client.get("/me").json["version"]

    assert client.patch("/me", json={"locale": "ar"}).json["version"] == previous_version + 1
