import pytest

from dev.factories.accounts import create_user
from tests.helpers.clients import create_client, get_error
from zammour.privacy.deletion import delete_account
from zammour.trusted_contacts.service import list_contacts, save_contact


@pytest.fixture
def user():
    user = create_user()
    save_contact(user, "Mama", "03 123 456")
    return user


def post_contact(user, name, phone):
    return create_client(user).post("/trusted-contacts", json={"name": name, "phone": phone})


def test_same_number_in_other_digits_renames_contact(user):
    post_contact(user, "ماما", "٠٣١٢٣٤٥٦")

    [contact] = create_client(user).get("/trusted-contacts").json["items"]
    assert (contact["name"], contact["phone"]) == ("ماما", "+9613123456")


def test_fourth_contact_is_rejected(user):
    post_contact(user, "Baba", "03123457")
    post_contact(user, "Nour", "03123458")

    assert get_error(post_contact(user, "Ali", "03123459")) == (409, "too_many_contacts")


def test_landline_is_rejected(user):
    assert get_error(post_contact(user, "Home", "01654321")) == (422, "mobile_required")


def test_user_removes_contact(user):
    create_client(user).delete(f"/trusted-contacts/{list_contacts(user)[0].id}")

    assert list_contacts(user) == []


def test_other_user_cannot_remove_contact(user):
    create_client(create_user()).delete(f"/trusted-contacts/{list_contacts(user)[0].id}")

    assert len(list_contacts(user)) == 1


def test_account_deletion_removes_contacts(user):
    delete_account(user)

    assert list_contacts(user) == []
