import pytest

from dev.factories.stores import create_store
from tests.helpers.clients import create_client, get_error


def put_phone(store, phone):
    return create_client(store.owner).put(f"/stores/{store.id}/phone", json={"phone": phone})


@pytest.mark.parametrize(("phone", "expected"), [("01 345 678", "+9611345678"), ("", None)])
def test_owner_sets_the_public_phone(phone, expected):
    assert put_phone(create_store(), phone).json["phone"] == expected


def test_invalid_phone_is_rejected():
    assert get_error(put_phone(create_store(), "123")) == (422, "invalid_phone")


def test_account_deletion_erases_the_public_phone():
    store = create_store()
    put_phone(store, "03 123 456")

    create_client(store.owner).delete("/me")

    assert store.phone is None
