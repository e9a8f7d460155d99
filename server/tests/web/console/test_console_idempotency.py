import re
from functools import partial

from dev.factories.accounts import create_user
from dev.factories.gifts import create_gift
from dev.factories.photos import create_upload
from dev.factories.stores import create_store
from dev.factories.support import create_ticket
from tests.helpers.concurrency import run_concurrently
from tests.helpers.console import (
    create_console_client,
    get_alerts,
    get_hidden_value,
    list_audit_entries,
)
from zammour.core.storage.transactions import count_rows
from zammour.stores.models import Store

FORM_ID = {"form_id": "form-1"}
STORE_FIELDS = {"name": "Port Bakery", "owner_phone": "70111222", "location": "34.43, 35.84"}
GIFT_FIELDS = {"name_en": "Cup", "name_ar": "كوب", "cost_points": 100, "stock": 50, "icon": "cup"}


def test_resent_store_form_creates_one_store(console):
    for _ in range(2):
        console.submit_form("/console/stores/new", STORE_FIELDS | FORM_ID)

    assert count_rows(Store) == 1


def test_concurrent_copies_of_store_form_create_one_store(reviewer):
    clients = [create_console_client(reviewer) for _ in range(4)]
    fields = STORE_FIELDS | FORM_ID

    run_concurrently(
        [partial(client.submit_form, "/console/stores/new", fields) for client in clients]
    )

    assert count_rows(Store) == 1


def test_resent_form_opens_result_of_first_submission(console):
    first_response = console.submit_form("/console/stores/new", STORE_FIELDS | FORM_ID)

    response = console.submit_form("/console/stores/new", STORE_FIELDS | FORM_ID)

    assert response.request.path == first_response.request.path
    assert "This was already saved." in response.text


def test_form_edited_after_going_back_is_new_submission(console):
    console.submit_form("/console/stores/new", STORE_FIELDS | FORM_ID)

    console.submit_form("/console/stores/new", STORE_FIELDS | FORM_ID | {"name": "Mina Bakery"})

    assert count_rows(Store) == 2


def test_form_with_another_picture_is_new_submission(console):
    gift = create_gift(create_store())
    path = f"/console/gifts/{gift.id}"
    console.submit_form(path, GIFT_FIELDS | FORM_ID)

    console.submit_form(path, GIFT_FIELDS | FORM_ID | {"picture": create_upload()})

    assert gift.picture_url is not None


def test_resent_gift_form_is_not_edit_conflict(console):
    gift = create_gift(create_store(), stock=38)
    path = f"/console/gifts/{gift.id}"
    fields = GIFT_FIELDS | FORM_ID | {"checksum": get_hidden_value(console.get(path), "checksum")}
    console.submit_form(path, fields)

    response = console.submit_form(path, fields)

    assert (response.status_code, gift.stock) == (200, 50)


def test_resent_reply_is_stored_once(console):
    ticket = create_ticket()

    for _ in range(2):
        console.submit_form(f"/console/tickets/{ticket.id}", {"body": "Found."} | FORM_ID)

    assert len(ticket.replies) == 1


def test_resent_action_is_audited_once(console):
    user = create_user()

    for _ in range(2):
        console.submit_form(f"/console/users/{user.id}/suspend", FORM_ID)

    assert len(list_audit_entries()) == 1


def test_failed_submission_is_not_replayed_as_saved(console, reviewer):
    path = f"/console/users/{reviewer.id}/suspend"
    console.submit_form(path, FORM_ID)

    response = console.submit_form(path, FORM_ID)

    assert get_alerts(response) == ["You cannot remove your own access."]


def test_each_rendered_form_has_unique_id(console):
    create_user()

    pages_text = console.get("/console/users").text + console.get("/console/users").text

    form_ids = set(re.findall(r'name="form_id" value="([^"]+)"', pages_text))
    assert len(form_ids) == pages_text.count('method="post"')
