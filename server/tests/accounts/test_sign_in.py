from functools import partial

import pytest

from dev.factories.accounts import create_user
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import run_concurrently
from zammour.accounts import sign_in_codes
from zammour.core.runtime.adapters import CodeDeliveryError, get_adapters
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db

PHONE = "+96171654321"


def post_code_request(phone=PHONE):
    return create_client().post("/auth/code", json={"phone": phone})


def request_code():
    post_code_request()
    return get_adapters().code_sender.get_last_code(PHONE)


def verify_code(code, **options):
    return create_client().post("/auth/verify", json={"phone": PHONE, "code": code}, **options)


def get_incorrect_code(code):
    return "000000" if code != "000000" else "111111"


def test_request_code_returns_e164_number():
    assert post_code_request("071 654 321").json["phone"] == PHONE


def test_verify_code_creates_unregistered_rider():
    user = verify_code(request_code()).json["user"]

    assert (user["name"], user["roles"], user["pointsBalance"]) == (None, ["rider"], 0)


def test_verify_code_returns_token_of_existing_account():
    user = create_user(phone=PHONE)

    token = verify_code(request_code()).json["token"]

    assert create_client(token=token).get("/me").json["id"] == str(user.id)


def test_new_account_takes_request_language():
    response = verify_code(request_code(), headers={"Accept-Language": "ar-LB"})

    assert response.json["user"]["locale"] == "ar"


def test_verify_code_accepts_arabic_indic_digits():
    code = request_code().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(code).status_code == 200


def test_code_is_single_use():
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (422, "code_expired")


def test_code_expires_after_five_minutes():
    code = request_code()
    advance_clock(minutes=5)

    assert get_error(verify_code(code)) == (422, "code_expired")


def test_correct_code_is_rejected_after_five_failed_attempts():
    code = request_code()
    for _ in range(5):
        verify_code(get_incorrect_code(code))

    assert get_error(verify_code(code)) == (422, "code_locked")


def test_second_code_within_a_minute_is_rejected():
    post_code_request()

    assert get_error(post_code_request()) == (429, "code_resend_too_soon")


def test_sixth_code_within_an_hour_is_rejected():
    for _ in range(5):
        post_code_request()
        advance_clock(seconds=61)

    assert get_error(post_code_request()) == (429, "too_many_codes")


def test_concurrent_code_requests_send_one_code():
    clients = [create_client() for _ in range(5)]

    responses = run_concurrently(
        [partial(client.post, "/auth/code", json={"phone": PHONE}) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429, 429]


def prepare_verification(code, address_index):
    """Requests from one address are serialised, so concurrent ones need their own addresses."""
    options = {"environ_overrides": {"REMOTE_ADDR": f"192.0.2.{address_index}"}}
    body = {"phone": PHONE, "code": code}
    return partial(create_client().post, "/auth/verify", json=body, **options)


def test_concurrent_wrong_codes_all_count():
    code = request_code()

    run_concurrently([prepare_verification(get_incorrect_code(code), index) for index in range(5)])

    assert get_error(verify_code(code)) == (422, "code_locked")


def test_concurrent_correct_codes_sign_in_once():
    code = request_code()

    responses = run_concurrently([prepare_verification(code, index) for index in range(2)])

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize("function_name", ["generate_password_hash", "check_password_hash"])
def test_code_is_hashed_without_database_connection(function_name, monkeypatch):
    hash_function, pool = getattr(sign_in_codes, function_name), db.engine.pool
    connection_counts = []

    def record_connection_count(*arguments):
        connection_counts.append(pool.checkedout())
        return hash_function(*arguments)

    monkeypatch.setattr(sign_in_codes, function_name, record_connection_count)

    verify_code(request_code())

    assert connection_counts == [0]


def raise_delivery_error(phone, code):
    raise CodeDeliveryError


def test_gateway_failure_is_reported(monkeypatch):
    monkeypatch.setattr(get_adapters().code_sender, "send", raise_delivery_error)

    assert get_error(post_code_request()) == (503, "code_not_sent")


def test_gateway_failure_does_not_count_against_resend_limit(monkeypatch):
    monkeypatch.setattr(get_adapters().code_sender, "send", raise_delivery_error)
    post_code_request()
    monkeypatch.undo()

    assert post_code_request().status_code == 200


def test_gateway_is_called_outside_transaction(monkeypatch):
    transaction_states = []
    monkeypatch.setattr(
        get_adapters().code_sender,
        "send",
        lambda *_: transaction_states.append(db.session().in_transaction()),
    )

    post_code_request()

    assert transaction_states == [False]


def test_suspended_user_cannot_sign_in():
    create_user(phone=PHONE, suspended_at=get_now())

    assert get_error(verify_code(request_code())) == (403, "account_suspended")


def test_suspended_user_receives_support_phone(monkeypatch):
    monkeypatch.setattr(get_settings(), "support_phone", "+9611654321")
    create_user(phone=PHONE, suspended_at=get_now())

    assert verify_code(request_code()).json["error"]["details"] == {"supportPhone": "+9611654321"}
