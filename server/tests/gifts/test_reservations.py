import re

from dev.factories.gifts import GIFT_NAME, create_gift, create_reservation
from dev.factories.points import create_member
from dev.factories.stores import create_store
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import enable_pushes, run_task
from zammour.core.locales import Locale
from zammour.core.runtime.adapters import get_adapters
from zammour.gifts.reservations import cancel_reservation
from zammour.gifts.tasks import expire_overdue_reservations


def post_reservation(member, gift, headers=None, **fields):
    body = {"storeId": gift.stores[0].id, **fields}
    return create_client(member).post(f"/gifts/{gift.id}/reserve", json=body, headers=headers)


def post_cancellation(reservation):
    return create_client(reservation.user).post(f"/reservations/{reservation.id}/cancel")


def test_reserve_deducts_points_and_stock():
    member, gift = create_member(120), create_gift(cost_points=100, stock=5)

    response = post_reservation(member, gift)

    assert (response.json["state"], member.points_balance, gift.stock) == ("reserved", 20, 4)


def test_qr_token_has_12_typeable_characters():
    response = post_reservation(create_member(), create_gift())

    assert re.fullmatch("[2-9A-HJ-NP-Z]{12}", response.json["qrToken"])


def test_reserve_entry_names_gift():
    member = create_reservation().user

    entry = create_client(member).get("/points/entries").json["items"][0]

    assert (entry["reason"], entry["delta"], entry["subject"]) == ("gift_reserve", -100, GIFT_NAME)


def test_reserve_reports_missing_points():
    response = post_reservation(create_member(70), create_gift(cost_points=100))

    assert get_error(response) == (409, "insufficient_points")
    assert response.json["error"]["details"] == {"missingPoints": 30}


def test_rejected_reservation_keeps_stock():
    gift = create_gift(stock=5)

    post_reservation(create_member(0), gift)

    assert gift.stock == 5


def test_reserve_rejects_gift_without_stock():
    response = post_reservation(create_member(), create_gift(stock=0))

    assert get_error(response) == (409, "out_of_stock")


def test_reserve_rejects_unlisted_gift():
    response = post_reservation(create_member(), create_gift(is_listed=False))

    assert get_error(response) == (409, "gift_unavailable")


def test_reserve_rejects_cost_other_than_shown():
    response = post_reservation(create_member(), create_gift(cost_points=110), costPoints=100)

    assert get_error(response) == (409, "gift_cost_changed")


def test_reserve_rejects_store_without_gift():
    response = post_reservation(create_member(), create_gift(), storeId=create_store().id)

    assert get_error(response) == (422, "invalid_pickup_store")


def test_reserve_rejects_store_without_gift_pickup():
    response = post_reservation(create_member(), create_gift(create_store(is_gift_pickup=False)))

    assert get_error(response) == (422, "invalid_pickup_store")


def test_retried_reservation_charges_once():
    member, gift = create_member(250), create_gift(cost_points=100)
    headers = {"Idempotency-Key": "tap-1"}
    first_response = post_reservation(member, gift, headers)

    retry_response = post_reservation(member, gift, headers)

    assert (retry_response.json, member.points_balance) == (first_response.json, 150)


def test_cancel_returns_points_and_stock():
    reservation = create_reservation(create_member(120), create_gift(stock=5))

    post_cancellation(reservation)

    assert (reservation.user.points_balance, reservation.gift.stock) == (120, 5)


def test_cancel_refunds_points_paid_after_cost_change():
    reservation = create_reservation(create_member(120))
    reservation.gift.cost_points = 500

    post_cancellation(reservation)

    assert reservation.user.points_balance == 120


def test_second_cancellation_is_rejected():
    reservation = create_reservation()
    post_cancellation(reservation)

    assert get_error(post_cancellation(reservation)) == (409, "reservation_cancelled")


def test_reservation_is_kept_until_14_days_have_passed():
    reservation = create_reservation()
    advance_clock(days=13, hours=23)

    run_task(expire_overdue_reservations)

    assert reservation.state == "reserved"


def test_expiry_returns_points_and_stock_once():
    member, gift = create_member(120), create_gift(stock=5)
    reservation = create_reservation(member, gift)
    advance_clock(days=14)

    run_task(expire_overdue_reservations)
    run_task(expire_overdue_reservations)

    assert (reservation.state, member.points_balance, gift.stock) == ("expired", 120, 5)


def test_expiry_sends_push_in_member_language():
    member = create_reservation().user
    member.locale = Locale.AR
    enable_pushes(member)
    advance_clock(days=14)

    run_task(expire_overdue_reservations)

    [payload] = get_adapters().push_sender.get_sent_payloads(member.id)
    assert payload["title"] == "انتهت مهلة حجز هديتك"


def test_active_list_omits_cancelled_and_overdue_reservations():
    member = create_member(300)
    create_reservation(member)
    advance_clock(days=14)
    cancel_reservation(create_reservation(member).id, member)
    active_reservation = create_reservation(member)

    items = create_client(member).get("/reservations/active").json["items"]

    assert [item["qrToken"] for item in items] == [active_reservation.qr_token]


def test_history_lists_own_reservations_newest_first():
    member = create_member()
    cancel_reservation(create_reservation(member).id, member)
    create_reservation(member)
    create_reservation()

    items = create_client(member).get("/reservations").json["items"]

    assert [item["state"] for item in items] == ["reserved", "cancelled"]
