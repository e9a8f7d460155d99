from dev.factories.accounts import create_user
from dev.factories.support import create_ticket
from tests.helpers.clock import advance_clock
from tests.helpers.console import create_console_client, get_alerts
from zammour.accounts.service import find_user_by_phone
from zammour.accounts.sessions import revoke_user_sessions

NEW_PHONE = "+96171234567"


def test_sign_in_returns_to_requested_page(reviewer):
    client = create_console_client()
    client.get("/console/gifts")

    assert client.sign_in(reviewer.phone).request.path == "/console/gifts"


def test_sign_in_rejects_user_without_reviewer_role():
    response = create_console_client().sign_in(create_user().phone)

    assert response.status_code == 403
    assert get_alerts(response) == ["This account does not have access to the console."]


def test_sign_in_creates_no_account():
    create_console_client().sign_in(NEW_PHONE)

    assert find_user_by_phone(NEW_PHONE) is None


def test_wrong_codes_lock_sign_in(reviewer):
    client = create_console_client()
    client.submit_form("/console/sign-in", {"phone": reviewer.phone})

    responses = [client.submit_form("/console/sign-in/code", {"code": "1"}) for _ in range(5)]

    assert get_alerts(responses[3]) == ["That code is not right."]
    assert get_alerts(responses[4]) == ["Too many wrong tries. Ask for a new code."]


def test_code_can_be_resent_after_one_minute(reviewer):
    client = create_console_client()
    client.submit_form("/console/sign-in", {"phone": reviewer.phone})
    advance_clock(seconds=61)

    assert "We sent a new code." in client.submit_form("/console/sign-in/resend").text


def test_repeated_phone_leads_to_code_already_sent(reviewer):
    client = create_console_client()
    client.submit_form("/console/sign-in", {"phone": reviewer.phone})

    response = client.submit_form("/console/sign-in", {"phone": reviewer.phone})

    assert response.request.path == "/console/sign-in/code"


def test_sign_in_page_redirects_signed_in_reviewer(console):
    assert console.get("/console/sign-in").location == "/console/"


def test_form_sent_after_session_ended_reports_nothing_saved(console, reviewer):
    revoke_user_sessions(reviewer)

    response = console.submit_form(f"/console/tickets/{create_ticket().id}", {"body": "Found."})

    assert get_alerts(response) == [
        "Your session ended, so nothing was saved. Sign in to continue."
    ]


def test_sign_in_returns_to_page_of_interrupted_action(console, reviewer):
    path = f"/console/users/{create_user().id}"
    revoke_user_sessions(reviewer)
    console.submit_form(f"{path}/suspend?query=maya")

    assert console.sign_in(reviewer.phone).request.full_path == f"{path}?query=maya"


def test_background_request_does_not_change_return_page(reviewer):
    client = create_console_client()
    client.get("/console/gifts")
    client.get("/console/pending-counts", headers={"Sec-Fetch-Mode": "cors"})

    assert client.sign_in(reviewer.phone).request.path == "/console/gifts"
