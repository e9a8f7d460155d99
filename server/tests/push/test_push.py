from flask_babel import get_locale

from dev.factories.accounts import create_user
from tests.helpers.clients import create_client
from zammour.core.runtime.adapters import get_adapters
from zammour.core.storage.database import db
from zammour.push.service import enqueue_push
from zammour.push.tokens import list_push_tokens


def register_token(user, token="phone-1"):
    return create_client(user).put("/me/push-token", json={"token": token})


def build_payload():
    return {"title": str(get_locale()), "body": "", "data": {}}


def send_push(user):
    enqueue_push(user.id, build_payload)
    db.session.commit()
    return get_adapters().push_sender.get_sent_payloads(user.id)


def raise_connection_error(*arguments):
    raise ConnectionError


def test_register_token_calls_push_sender():
    register_token(create_user())

    assert get_adapters().push_sender.get_registered_tokens() == {"phone-1"}


def test_register_token_removes_it_from_previous_user():
    previous_user = create_user(push_token="phone-1")

    register_token(create_user())

    assert list_push_tokens(previous_user.id) == []


def test_register_token_succeeds_when_push_sender_fails(monkeypatch):
    monkeypatch.setattr(get_adapters().push_sender, "register", raise_connection_error)

    assert register_token(create_user()).status_code == 204


def test_sign_out_clears_only_token_of_that_session():
    user = create_user(push_token="phone-1")
    client = create_client(user)
    client.put("/me/push-token", json={"token": "phone-2"})

    client.post("/auth/sign-out")

    assert list_push_tokens(user.id) == ["phone-1"]


def test_push_uses_recipient_language():
    [payload] = send_push(create_user(push_token="phone-1", locale="ar"))

    assert payload["title"] == "ar"


def test_user_without_token_gets_no_push():
    assert send_push(create_user()) == []
