import pytest

from dev.factories.accounts import create_user
from dev.factories.stores import create_counter_staff, create_store
from tests.helpers.clients import create_client, get_error
from tests.helpers.trips import DAMASCUS
from zammour.core.auth.access import Role
from zammour.core.errors import InvalidInputError
from zammour.core.storage.database import db
from zammour.stores.service import (
    add_counter_staff,
    list_counter_staff,
    remove_counter_staff,
    update_store,
)


def transfer_store(store, new_owner):
    update_store(store.id, new_owner, store.name, store.coordinate, store.is_gift_pickup)


def test_owner_lists_only_own_branches():
    owner = create_user()
    create_store(owner, name="Hamra")
    create_store(owner, name="Badaro")
    create_store(name="Another owner's")

    response = create_client(owner).get("/stores")

    assert [store["name"] for store in response.json["items"]] == ["Hamra", "Badaro"]


def test_create_store_rejects_coordinate_outside_lebanon():
    with pytest.raises(InvalidInputError, check=lambda error: error.code == "outside_service_area"):
        create_store(coordinate=DAMASCUS)


def test_update_store_rejects_coordinate_outside_lebanon():
    store = create_store()

    with pytest.raises(InvalidInputError, check=lambda error: error.code == "outside_service_area"):
        update_store(store.id, store.owner, store.name, DAMASCUS, is_gift_pickup=True)


def test_transfer_of_only_branch_moves_store_role():
    previous_owner, new_owner = create_user(), create_user()

    transfer_store(create_store(previous_owner), new_owner)

    assert (previous_owner.roles, new_owner.roles) == (["rider"], ["rider", "store"])


def test_owner_of_another_branch_keeps_store_role_after_transfer():
    owner = create_user()
    create_store(owner)

    transfer_store(create_store(owner), create_user())

    assert Role.STORE in owner.roles


@pytest.mark.parametrize(
    "change_branches",
    [
        pytest.param(lambda store: create_store(store.owner), id="added"),
        pytest.param(lambda store: transfer_store(create_store(), store.owner), id="received"),
        pytest.param(lambda store: transfer_store(store, create_user()), id="transferred"),
    ],
)
def test_change_of_branches_is_published_to_owner_who_keeps_role(change_branches, event_log):
    owner = create_store().owner
    store = create_store(owner)
    db.session.commit()
    previous_count = len(event_log.get_payloads(owner, "user:update"))

    change_branches(store)
    db.session.commit()

    assert len(event_log.get_payloads(owner, "user:update")) == previous_count + 1


def test_counter_staff_get_their_store():
    staff = create_counter_staff(create_store(name="Hamra"))

    assert create_client(staff).get("/counter/store").json["name"] == "Hamra"


def test_add_counter_staff_replaces_previous_store():
    previous_store, new_store = create_store(), create_store()
    staff = create_counter_staff(previous_store)

    add_counter_staff(new_store, staff)

    assert (list_counter_staff(previous_store), list_counter_staff(new_store)) == ([], [staff])


def test_remove_counter_staff_revokes_counter_role():
    staff = create_counter_staff(create_store())

    remove_counter_staff(staff)

    assert get_error(create_client(staff).get("/counter/store")) == (403, "role_required")
