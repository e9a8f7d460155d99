from functools import partial

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import select

from dev.factories.accounts import create_user
from dev.processes import wait_until
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import prepare_transaction, run_concurrently, run_overlapping
from tests.helpers.sockets import RecordingSocket
from zammour.accounts.models import AuthSession
from zammour.accounts.sessions import create_session, issue_token, load_user, revoke_session
from zammour.core.storage.database import db


def test_request_without_token_returns_401():
    assert get_error(create_client().get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer not.a.token", "Bearer", "Basic YTpi", ", , a"])
def test_request_with_malformed_authorization_returns_401(header):
    response = create_client().get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_unused_token_expires_after_30_days():
    client = create_client(create_user())
    advance_clock(days=30)

    assert client.get("/me").status_code == 401


def test_token_is_renewed_while_in_use():
    client = create_client(create_user())
    advance_clock(days=20)
    client.get("/me")
    advance_clock(days=20)

    assert client.get("/me").status_code == 200


def test_sign_out_revokes_token():
    client = create_client(create_user())

    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_other_sessions():
    user = create_user()
    other_client = create_client(user)

    create_client(user).post("/auth/sign-out")

    assert other_client.get("/me").status_code == 200


def test_socket_receives_user_update(connect_socket):
    user = create_user()
    socket = connect_socket(issue_token(user))

    create_client(user).patch("/me", json={"name": "Nour"})

    assert socket.wait_for_event("user:update")["name"] == "Nour"


def test_sign_out_disconnects_socket(connect_socket):
    token = issue_token(create_user())
    socket = connect_socket(token)

    create_client(token=token).post("/auth/sign-out")

    assert wait_until(lambda: not socket.client.connected)


def test_socket_rejects_revoked_token(connect_socket):
    token = issue_token(create_user())
    create_client(token=token).post("/auth/sign-out")

    with pytest.raises(SocketConnectionError):
        connect_socket(token)


def test_each_socket_in_one_batch_is_authenticated_separately(server_url):
    valid_token, revoked_token = issue_token(create_user()), issue_token(create_user())
    create_client(token=revoked_token).post("/auth/sign-out")

    def is_accepted(token):
        try:
            RecordingSocket(server_url, token).client.disconnect()
        except SocketConnectionError:
            return False
        return True

    tokens = [valid_token, revoked_token, "malformed"]
    assert run_concurrently([partial(is_accepted, token) for token in tokens]) == [
        True,
        False,
        False,
    ]


def test_session_revoked_during_its_renewal_stays_revoked():
    session_id = create_session(create_user()).id
    advance_clock(days=2)

    run_overlapping(
        prepare_transaction(revoke_session, session_id), prepare_transaction(load_user, session_id)
    )

    assert db.session.scalars(select(AuthSession)).all() == []
