"""How a client finds out the result of a request whose response it did not receive."""

from uuid import uuid4

import pytest
import socketio

from dev.factories.accounts import create_reviewer, create_user
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from zammour.accounts.sessions import issue_token
from zammour.core.runtime.adapters import get_adapters
from zammour.moderation.service import suspend_user

PHONE = "+96171654321"
KEY = str(uuid4())


def post_ticket(client, body="I left my bag"):
    return client.post("/tickets", json={"body": body}, headers={"Idempotency-Key": KEY})


def get_command_result(client):
    return client.get(f"/me/commands/{KEY}").json["result"]


def verify_code(code, key):
    body = {"phone": PHONE, "code": code}
    return create_client().post("/auth/verify", json=body, headers={"Idempotency-Key": key})


@pytest.fixture
def used_code():
    create_client().post("/auth/code", json={"phone": PHONE})
    code = get_adapters().code_sender.get_last_code(PHONE)
    verify_code(code, KEY)
    return code


def test_command_result_is_response_of_successful_request():
    client = create_client(create_user())
    ticket = post_ticket(client).json

    assert get_command_result(client) == ticket


def test_command_result_is_null_after_failed_request():
    client = create_client(create_user())
    post_ticket(client, body="")

    assert get_command_result(client) is None


def test_command_result_is_null_for_another_user():
    post_ticket(create_client(create_user()))

    assert get_command_result(create_client(create_user())) is None


def test_verify_with_same_key_signs_in_again(used_code):
    token = verify_code(used_code, KEY).json["token"]

    assert create_client(token=token).get("/me").json["phone"] == PHONE


@pytest.mark.parametrize("key", ["another-key", ""])
def test_verify_without_same_key_rejects_used_code(used_code, key):
    assert get_error(verify_code(used_code, key)) == (422, "code_expired")


def test_verify_with_same_key_requires_correct_code(used_code):
    wrong_code = "000000" if used_code != "000000" else "111111"

    assert get_error(verify_code(wrong_code, KEY)) == (422, "wrong_code")


def test_verify_with_same_key_rejects_expired_code(used_code):
    advance_clock(minutes=5)

    assert get_error(verify_code(used_code, KEY)) == (422, "code_expired")


def test_token_of_deleted_account_gets_reason():
    client = create_client(create_user())
    client.delete("/me")

    assert client.delete("/me").json["error"]["details"] == {"reason": "account_deleted"}


def test_token_of_suspended_account_gets_reason():
    user = create_user()
    client = create_client(user)
    suspend_user(user.id, create_reviewer())

    assert client.get("/me").json["error"]["details"] == {"reason": "account_suspended"}


def test_token_of_signed_out_session_gets_no_reason():
    client = create_client(create_user())
    client.post("/auth/sign-out")

    assert client.get("/me").json["error"]["details"] == {}


def test_socket_handshake_of_deleted_account_gets_reason(server_url):
    token = issue_token(create_user())
    create_client(token=token).delete("/me")
    socket, errors = socketio.Client(), []
    socket.on("connect_error", errors.append)

    with pytest.raises(socketio.exceptions.ConnectionError):
        socket.connect(server_url, auth={"token": token}, transports=["websocket"])

    assert errors == [{"message": "unauthorized", "data": {"reason": "account_deleted"}}]
