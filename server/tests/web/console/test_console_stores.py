import pytest

from dev.factories.stores import create_counter_staff, create_store
from tests.helpers.console import (
    get_alerts,
    get_hidden_value,
    get_ids,
    get_listed_ids,
    list_audit_entries,
)
from zammour.core.storage.transactions import get_row
from zammour.privacy.deletion import delete_account
from zammour.stores.models import Store
from zammour.stores.service import list_counter_staff

STORE_FIELDS = {
    "name": "Port Bakery",
    "owner_phone": "٧١ ٢٣٤ ٥٦٧",
    "location": "34.4367, 35.8497",
    "is_gift_pickup": "y",
}


def test_store_location_may_be_a_plus_code(console):
    console.submit_form("/console/stores/new", {**STORE_FIELDS, "location": "VGV2+GP Beirut"})

    assert get_row(Store).coordinate == pytest.approx((33.8938, 35.5018), abs=1e-4)


def test_store_is_created_for_owner_without_account(console):
    console.submit_form("/console/stores/new", STORE_FIELDS)

    store = get_row(Store)
    assert (store.coordinate, store.is_gift_pickup) == ((34.4367, 35.8497), True)
    assert (store.owner.phone, store.owner.roles) == ("+96171234567", ["rider", "store"])


@pytest.mark.parametrize(
    ("field", "value", "expected_alert"),
    [
        ("owner_phone", "12", "Check the phone number."),
        ("owner_phone", "01 345 678", "Use a mobile number. A landline cannot receive the code."),
        ("location", "Near the port", "We found no coordinates here. Click the map instead."),
        (
            "location",
            "https://maps.app.goo.gl/AbC123",
            "This link has no coordinates. Open it, and paste the address it leads to.",
        ),
        ("location", "48.8566, 2.3522", "This point is outside the service area."),
        ("location", "999.9, 999.9", "We found no coordinates here. Click the map instead."),
    ],
)
def test_invalid_store_field_is_explained_and_kept(console, field, value, expected_alert):
    response = console.submit_form("/console/stores/new", {**STORE_FIELDS, field: value})

    assert get_alerts(response) == [expected_alert]
    assert f'value="{value}"' in response.text


def test_store_update_is_audited_without_phone_number(console):
    store = create_store()
    previous_owner_id = store.owner_id

    console.submit_form(f"/console/stores/{store.id}", {**STORE_FIELDS, "is_gift_pickup": ""})

    [entry] = list_audit_entries()
    assert entry.details["changes"] == {
        "owner_id": [str(previous_owner_id), str(store.owner_id)],
        "is_gift_pickup": [True, False],
    }


def test_unchanged_store_is_not_audited(console):
    console.submit_form("/console/stores/new", STORE_FIELDS)

    console.submit_form(f"/console/stores/{get_row(Store).id}", STORE_FIELDS)

    assert [entry.action for entry in list_audit_entries()] == ["store.created"]


def submit_after_other_edit(console, store):
    path = f"/console/stores/{store.id}"
    checksum = get_hidden_value(console.get(path), "checksum")
    store.name = "Renamed"
    return console.submit_form(path, {**STORE_FIELDS, "checksum": checksum})


def test_store_form_opened_before_other_edit_is_rejected(console):
    store = create_store()

    response = submit_after_other_edit(console, store)

    assert (response.status_code, store.name) == (409, "Renamed")


def test_saving_again_replaces_other_edit(console):
    store = create_store()
    checksum = get_hidden_value(submit_after_other_edit(console, store), "checksum")

    console.submit_form(f"/console/stores/{store.id}", {**STORE_FIELDS, "checksum": checksum})

    assert store.name == STORE_FIELDS["name"]


def test_staff_member_is_added_by_phone(console):
    store = create_store()

    console.submit_form(f"/console/stores/{store.id}/staff", {"phone": "03 123 456"})

    assert [user.phone for user in list_counter_staff(store)] == ["+9613123456"]


def test_invalid_staff_phone_leaves_store_form_filled(console):
    store = create_store(name="Cedar Books")

    response = console.submit_form(f"/console/stores/{store.id}/staff", {"phone": "3"})

    assert 'value="Cedar Books"' in response.text


def test_removed_staff_member_loses_counter_role(console):
    store = create_store()
    user = create_counter_staff(store)

    console.submit_form(f"/console/stores/{store.id}/staff/{user.id}/remove")

    assert user.roles == ["rider"]


def test_staff_member_of_other_store_is_not_removed(console):
    user = create_counter_staff(create_store())

    console.submit_form(f"/console/stores/{create_store().id}/staff/{user.id}/remove")

    assert "counter" in user.roles


def test_repeated_staff_removal_returns_to_store(console):
    store = create_store()
    path = f"/console/stores/{store.id}/staff/{create_counter_staff(store).id}/remove"
    console.submit_form(path)

    assert console.submit_form(path).request.path == f"/console/stores/{store.id}"


@pytest.mark.parametrize(
    ("name", "query"), [("Cedar Books, Jbeil", "jbeil BOOK"), ("مكتبة الأرز", "الارز")]
)
def test_search_finds_store_by_part_of_name(console, name, query):
    create_store()
    store = create_store(name=name)

    assert get_listed_ids(console, f"/console/stores?query={query}") == get_ids([store])


def test_store_of_deleted_owner_asks_for_new_owner(console):
    store = create_store()
    delete_account(store.owner)

    assert "Enter a new owner" in console.get(f"/console/stores/{store.id}").text
