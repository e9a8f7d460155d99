from uuid import uuid4

import pytest

from dev.factories.accounts import create_user
from dev.factories.gifts import create_gift, create_reservation
from dev.factories.photos import create_upload
from dev.factories.stores import TRIPOLI, create_store
from tests.helpers.clients import create_client
from zammour.core.errors import ConflictError, InvalidInputError
from zammour.gifts import catalogue


def fetch_gifts():
    return create_client(create_user()).get("/gifts").json["items"]


def update_gift(gift, **changes):
    arguments = {"total_count": gift.stock, "store_ids": gift.store_ids, **changes}
    catalogue.update_gift(gift.id, gift.name, gift.icon, gift.cost_points, **arguments)


def test_catalogue_is_ordered_by_cost():
    for cost_points in (300, 100, 200):
        create_gift(cost_points=cost_points)

    assert [gift["costPoints"] for gift in fetch_gifts()] == [100, 200, 300]


def test_catalogue_includes_gift_without_stock():
    create_gift(stock=0)

    assert [gift["stock"] for gift in fetch_gifts()] == [0]


def test_catalogue_omits_unlisted_gift():
    create_gift(is_listed=False)

    assert fetch_gifts() == []


def test_catalogue_omits_gift_without_pickup_store():
    create_gift(create_store(is_gift_pickup=False))

    assert fetch_gifts() == []


def test_gift_has_coordinates_of_pickup_stores_only():
    catalogue_gift = create_gift()
    catalogue_gift.stores.append(create_store(is_gift_pickup=False))

    [gift] = fetch_gifts()

    assert [(store["lat"], store["lng"]) for store in gift["pickupStores"]] == [TRIPOLI]


def test_gift_without_picture_has_icon_and_null_url():
    create_gift()

    [gift] = fetch_gifts()

    assert (gift["icon"], gift["pictureUrl"]) == ("cup", None)


def test_picture_url_serves_cacheable_jpeg():
    create_gift(picture=create_upload())

    response = create_client().get(fetch_gifts()[0]["pictureUrl"])

    assert (response.mimetype, response.cache_control.immutable) == ("image/jpeg", True)


def test_new_picture_invalidates_previous_url():
    gift = create_gift(picture=create_upload())
    previous_url = gift.picture_url

    update_gift(gift, picture=create_upload())

    assert create_client().get(previous_url).status_code == 404
    assert create_client().get(gift.picture_url).status_code == 200


def test_stock_change_keeps_reservation_made_since_stock_was_read():
    gift = create_gift(stock=5)
    create_reservation(gift=gift)

    update_gift(gift, total_count=15)

    assert gift.stock == 14


def test_update_gift_rejects_total_below_claimed_count():
    gift = create_reservation().gift

    with pytest.raises(ConflictError, match="total_count must be >= 1, got 0"):
        update_gift(gift, total_count=0)


def test_update_gift_rejects_unknown_store():
    with pytest.raises(InvalidInputError, match="store_ids"):
        update_gift(create_gift(), store_ids=[uuid4()])
