import pytest

from dev.factories.gifts import create_gift, create_reservation
from dev.factories.photos import create_upload, encode_image
from dev.factories.stores import create_store
from tests.helpers.console import get_alerts, get_hidden_value, list_audit_entries
from tests.helpers.images import create_noise_image
from zammour.gifts.catalogue import list_gifts
from zammour.web.console.sections.gifts import MAX_PICTURE_BYTES


@pytest.fixture
def store():
    return create_store()


@pytest.fixture
def fields(store):
    return {
        "name_en": "Coffee cup",
        "name_ar": "كوب قهوة",
        "cost_points": "100",
        "stock": "5",
        "claimed_count": "0",
        "icon": "cup",
        "store_ids": str(store.id),
        "is_listed": "y",
    }


@pytest.mark.parametrize("typed_cost", ["1500", " 1,500 ", "1.500", "1\u00a0500", "١٬٥٠٠"])
def test_created_gift_is_in_catalogue(console, fields, typed_cost):
    console.submit_form("/console/gifts/new", {**fields, "cost_points": typed_cost})

    [gift] = list_gifts()
    assert (gift.name["ar"], gift.cost_points, gift.stock) == ("كوب قهوة", 1500, 5)


@pytest.mark.parametrize("typed_cost", ["0", "-5", "1,5", "2.5", "many", "9" * 30])
def test_invalid_cost_is_rejected(console, fields, typed_cost):
    response = console.submit_form("/console/gifts/new", {**fields, "cost_points": typed_cost})

    assert get_alerts(response) == ["Enter a whole number from 1 to 1,000,000."]


def test_listed_gift_requires_pickup_store(console, fields):
    response = console.submit_form("/console/gifts/new", {**fields, "store_ids": []})

    assert get_alerts(response) == ["Choose at least one pickup store."]


def test_uncompressed_picture_is_stored_under_1_mb(console, fields):
    picture = create_upload(encode_image(create_noise_image(1000, 1000), "PNG"))

    console.submit_form("/console/gifts/new", {**fields, "picture": picture})

    [gift] = list_gifts()
    response = console.get(gift.picture_url)
    assert response.mimetype == "image/jpeg"
    assert len(response.data) < 1_048_576


def test_invalid_picture_is_explained_and_other_input_is_kept(console, fields):
    response = console.submit_form(
        "/console/gifts/new", {**fields, "picture": create_upload(b"text")}
    )

    assert get_alerts(response) == ["Choose a JPEG, PNG or WebP picture."]
    assert 'value="Coffee cup"' in response.text


def test_oversized_picture_shows_error_page(console, fields):
    picture = create_upload(bytes(MAX_PICTURE_BYTES * 2))

    response = console.submit_form("/console/gifts/new", {**fields, "picture": picture})

    assert response.status_code == 413
    assert "This picture is too large." in response.text


def test_stock_change_keeps_reservation_made_while_form_was_open(console, store, fields):
    gift = create_gift(store, stock=5)
    path = f"/console/gifts/{gift.id}"
    checksum = get_hidden_value(console.get(path), "checksum")
    create_reservation(gift=gift)

    console.submit_form(path, {**fields, "stock": "15", "checksum": checksum})

    assert gift.stock == 14


def test_same_stock_saved_from_two_forms_is_stored_once(console, store, fields):
    gift = create_gift(store, stock=38)

    for _ in range(2):
        console.submit_form(f"/console/gifts/{gift.id}", {**fields, "stock": "50"})

    assert gift.stock == 50


def test_stock_change_ignores_reservation_made_before_form_was_opened(console, store, fields):
    gift = create_gift(store, stock=5)
    create_reservation(gift=gift)
    path = f"/console/gifts/{gift.id}"
    claimed_count = get_hidden_value(console.get(path), "claimed_count")

    console.submit_form(path, {**fields, "stock": "15", "claimed_count": claimed_count})

    assert gift.stock == 15


def test_gift_form_opened_before_other_stock_edit_is_rejected(console, store, fields):
    gift = create_gift(store, stock=5)
    path = f"/console/gifts/{gift.id}"
    checksum = get_hidden_value(console.get(path), "checksum")
    gift.stock = 50

    response = console.submit_form(path, {**fields, "checksum": checksum})

    assert (response.status_code, gift.stock) == (409, 50)


def test_stock_change_below_zero_is_explained_beside_stock(console, store, fields):
    gift = create_gift(store, stock=5)
    create_reservation(gift=gift)

    response = console.submit_form(f"/console/gifts/{gift.id}", {**fields, "stock": "0"})

    assert 'id="stock-message" role="alert"' in response.text


def test_gift_form_opened_before_other_edit_is_rejected(console, store, fields):
    gift = create_gift(store)
    path = f"/console/gifts/{gift.id}"
    checksum = get_hidden_value(console.get(path), "checksum")
    gift.is_listed = False

    response = console.submit_form(path, {**fields, "checksum": checksum})

    assert (response.status_code, gift.is_listed) == (409, False)


def test_gift_update_audits_changed_fields(console, store, fields):
    gift = create_gift(store)

    console.submit_form(f"/console/gifts/{gift.id}", {**fields, "cost_points": "120"})

    [entry] = list_audit_entries()
    assert entry.details["changes"] == {"cost_points": [100, 120]}


def test_unchanged_gift_is_not_audited(console, store, fields):
    console.submit_form(f"/console/gifts/{create_gift(store).id}", fields)

    assert list_audit_entries() == []


def test_picture_is_removed(console, store, fields):
    gift = create_gift(store, picture=create_upload())

    console.submit_form(f"/console/gifts/{gift.id}", {**fields, "removes_picture": "y"})

    assert gift.picture_url is None


def test_listed_gift_without_pickup_store_shows_warning(console, store):
    gift = create_gift(store)
    store.is_gift_pickup = False

    assert "it has no pickup store" in console.get(f"/console/gifts/{gift.id}").text


def test_store_that_stopped_gift_pickup_is_explained(console, store, fields):
    store.is_gift_pickup = False

    response = console.submit_form("/console/gifts/new", fields)

    assert get_alerts(response) == [
        "A store that you chose has stopped gift pickup. Check the list."
    ]
