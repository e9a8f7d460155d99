import pytest

from dev.factories.accounts import create_user
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from zammour.core.runtime.adapters import get_adapters

OLD_PHONE = "+96171654321"
NEW_PHONE = "+9613654321"


def request_code(phone):
    create_client().post("/auth/code", json={"phone": phone})
    return {"phone": phone, "code": get_adapters().code_sender.get_last_code(phone)}


@pytest.fixture
def user():
    return create_user(phone=OLD_PHONE)


@pytest.fixture
def client(user):
    return create_client(user)


def test_new_number_signs_in_to_same_account(user, client):
    client.put("/me/phone", json=request_code(NEW_PHONE))
    advance_clock(minutes=1)

    session = create_client().post("/auth/verify", json=request_code(NEW_PHONE)).json

    assert session["user"]["id"] == str(user.id)


def test_previous_number_opens_new_account(user, client):
    client.put("/me/phone", json=request_code(NEW_PHONE))

    session = create_client().post("/auth/verify", json=request_code(OLD_PHONE)).json

    assert session["user"]["id"] != str(user.id)


def test_only_current_session_stays_valid(user, client):
    other_client = create_client(user)

    client.put("/me/phone", json=request_code(NEW_PHONE))

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_code_of_another_number_is_rejected(user, client):
    response = client.put("/me/phone", json=request_code(OLD_PHONE) | {"phone": NEW_PHONE})

    assert (get_error(response), user.phone) == ((422, "code_expired"), OLD_PHONE)


def test_number_of_another_account_is_rejected(user, client):
    create_user(phone=NEW_PHONE)

    response = client.put("/me/phone", json=request_code(NEW_PHONE))

    assert (get_error(response), user.phone) == ((409, "phone_in_use"), OLD_PHONE)


def test_retry_after_lost_response_succeeds(client):
    body = request_code(NEW_PHONE)
    client.put("/me/phone", json=body)

    assert client.put("/me/phone", json=body).json["phone"] == NEW_PHONE
