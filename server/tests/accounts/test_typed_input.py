import pytest

from dev.factories.accounts import create_reviewer, create_user
from tests.helpers.clients import create_client, get_error
from tests.helpers.console import create_console_client
from tests.helpers.input_cases import INPUT_CASES
from zammour.accounts.names import get_first_name, get_initial
from zammour.core.text import isolate_phone_numbers


@pytest.mark.parametrize(("name", "expected"), INPUT_CASES["firstNames"])
def test_first_name_keeps_compound_names_whole(name, expected):
    assert get_first_name(name) == expected


@pytest.mark.parametrize(("name", "expected"), INPUT_CASES["initials"])
def test_initial_is_first_visible_letter(name, expected):
    assert get_initial(name) == expected


@pytest.mark.parametrize("name", INPUT_CASES["blankTexts"], ids=ascii)
def test_invisible_name_is_rejected(name):
    response = create_client(create_user()).patch("/me", json={"name": name})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    "message", ["HASSAN: Sign up with my invite code: {}.", "سجّل برمز دعوتي: \u2066{}\u2069"]
)
def test_pasted_invitation_gives_its_code(message):
    inviter = create_user()
    body = {"name": "Rana", "inviteCode": message.format(inviter.invite_code)}

    response = create_client(create_user(name=None)).post("/me/registration", json=body)

    assert response.json["invitedBy"] == str(inviter.id)


@pytest.mark.parametrize("phone", INPUT_CASES["groupedPhones"])
def test_phone_number_in_text_is_isolated(phone):
    assert isolate_phone_numbers(f"رقمي {phone}.") == f"رقمي \u2066{phone}\u2069."


def test_amounts_are_not_isolated():
    assert isolate_phone_numbers("دفعت 250,000 من 1000000") == "دفعت 250,000 من 1000000"


def test_console_isolates_phone_number_in_ticket():
    ticket = create_client(create_user()).post("/tickets", json={"body": "رقمي 70 123 456"}).json

    page = create_console_client(create_reviewer()).get(f"/console/tickets/{ticket['id']}")

    assert "رقمي \u206670 123 456\u2069</p>" in page.text
