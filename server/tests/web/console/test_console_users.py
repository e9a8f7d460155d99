import re
from urllib.parse import urlencode

import pytest

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.rides import create_ride
from dev.factories.stores import create_counter_staff, create_store
from dev.factories.support import create_ticket
from tests.helpers.clients import create_client
from tests.helpers.console import (
    get_alerts,
    get_form_action,
    get_ids,
    get_listed_ids,
    list_audit_entries,
)
from zammour.core.http.pagination import DEFAULT_PAGE_SIZE
from zammour.core.runtime.clock import get_now


def search_user_ids(console, query):
    return get_listed_ids(console, f"/console/users?{urlencode({'query': query})}")


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Ahmad El-Khatib", "KHAT ahm"),
        ("Ahmad El-Khatib", "el-khatib"),
        ("أحمد مصطفى", "احمد مصطفي"),
        ("محمّد", "مُحمد"),
        ("Ahmad", "03 123 456"),
        ("Ahmad", "+961 3 123"),
        ("Ahmad", "+961 03 123 456"),
        (None, "٠٠٩٦١٣١٢٣٤٥٦"),
    ],
)
def test_search_finds_user(console, name, query):
    user = create_user(name=name, phone="+9613123456")

    assert search_user_ids(console, query) == get_ids([user])


@pytest.mark.parametrize("query", ["x' & !(", "x:* | \\", "x%_\0"])
def test_search_treats_operators_as_text(console, query):
    response = console.get("/console/users", query_string={"query": query})

    assert "Nobody found" in response.text


def test_next_page_keeps_search_query(console):
    users = [create_user(name="Ziad") for _ in range(DEFAULT_PAGE_SIZE + 1)]

    assert search_user_ids(console, "ziad") == get_ids(reversed(users))


def test_action_keeps_search_query(console):
    path = f"/console/users/{create_user(name='Ziad').id}"
    form_url = get_form_action(console.get(f"{path}?query=ziad"), f"{path}/suspend")

    assert console.submit_form(form_url).request.full_path == f"{path}?query=ziad"


def test_user_page_links_to_owned_store_and_counter(console):
    counter_store = create_store()
    owned_store = create_store(create_counter_staff(counter_store))

    page_text = console.get(f"/console/users/{owned_store.owner_id}").text

    store_ids = re.findall(r"/console/stores/([\w-]+)", page_text)
    assert store_ids == get_ids([owned_store, counter_store])


@pytest.mark.parametrize("column_name", ["rider_id", "driver_id"])
def test_user_page_links_to_active_ride(console, column_name):
    ride = create_ride()

    page_text = console.get(f"/console/users/{getattr(ride, column_name)}").text

    assert f'href="/console/rides/{ride.id}"' in page_text


def test_reviewer_role_is_granted(console):
    user = create_user()

    console.submit_form(f"/console/users/{user.id}/roles/reviewer/grant")

    assert user.roles == ["rider", "reviewer"]


def test_user_page_lists_audit_entries(console):
    response = console.submit_form(f"/console/users/{create_user().id}/suspend")

    assert "Suspended an account" in response.text


def test_other_reviewers_role_is_revoked(console):
    user = create_reviewer()

    console.submit_form(f"/console/users/{user.id}/roles/reviewer/revoke")

    assert user.roles == ["rider"]


def test_rejected_change_is_not_audited(console):
    response = console.submit_form(f"/console/users/{create_user().id}/roles/driver/grant")

    assert get_alerts(response) == ["A driver needs an approved application first."]
    assert list_audit_entries() == []


@pytest.mark.parametrize("action", ["suspend", "roles/reviewer/revoke"])
def test_reviewer_cannot_remove_own_access(console, reviewer, action):
    response = console.submit_form(f"/console/users/{reviewer.id}/{action}")

    assert get_alerts(response) == ["You cannot remove your own access."]


def test_suspension_signs_user_out(console):
    user = create_user()
    client = create_client(user)

    console.submit_form(f"/console/users/{user.id}/suspend")

    assert client.get("/me").status_code == 401


def test_suspended_user_is_reinstated(console):
    user = create_user(suspended_at=get_now())

    console.submit_form(f"/console/users/{user.id}/reinstate")

    assert user.suspended_at is None


def test_user_page_links_to_open_ticket(console):
    ticket = create_ticket()

    assert f'"/console/tickets/{ticket.id}"' in console.get(f"/console/users/{ticket.user_id}").text
