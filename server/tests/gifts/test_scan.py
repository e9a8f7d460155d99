from datetime import datetime

import pytest

from dev.factories.gifts import create_gift, create_reservation
from dev.factories.stores import create_counter_staff, create_store
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from zammour.gifts.reservations import cancel_reservation, expire_reservation


@pytest.fixture
def reservation():
    return create_reservation(gift=create_gift(create_store(name="Batroun Main Street")))


@pytest.fixture
def counter_client(reservation):
    return create_client(create_counter_staff(reservation.store))


def post_scan(client, qr_token, idempotency_key=""):
    headers = {"Idempotency-Key": idempotency_key}
    return client.post("/scan", json={"qrToken": qr_token}, headers=headers)


def test_scan_collects_reservation(counter_client, reservation):
    response = post_scan(counter_client, reservation.qr_token)

    assert response.json["reservation"]["state"] == reservation.state == "collected"


def test_scan_shows_member_without_phone(counter_client, reservation):
    response = post_scan(counter_client, reservation.qr_token)

    assert response.json["member"] == {"id": str(reservation.user_id), "name": "Maya Khoury"}


def test_scan_event_equals_refetched_reservation(counter_client, reservation, event_log):
    post_scan(counter_client, reservation.qr_token)

    response = create_client(reservation.user).get(f"/reservations/{reservation.id}")

    assert event_log.get_payloads(reservation.user, "reservation:update") == [response.json]


@pytest.mark.parametrize(
    "typed_token", ["7KQ4-M9XD-2HTW", " 7kq4 m9xd 2htw\n", "\u200f٧KQ٤–M٩XD–٢HTW"]
)
def test_scan_accepts_token_as_typed(counter_client, reservation, typed_token):
    reservation.qr_token = "7KQ4M9XD2HTW"

    assert post_scan(counter_client, typed_token).status_code == 200


def test_retried_scan_reports_success(counter_client, reservation):
    lost_response = post_scan(counter_client, reservation.qr_token, "scan-1")

    response = post_scan(counter_client, reservation.qr_token, "scan-1")

    assert (response.status_code, response.json) == (200, lost_response.json)


def test_second_scan_is_rejected_with_collection_time(counter_client, reservation):
    post_scan(counter_client, reservation.qr_token, "scan-1")

    response = post_scan(counter_client, reservation.qr_token, "scan-2")

    assert get_error(response) == (409, "reservation_collected")
    collected_at = response.json["error"]["details"]["collectedAt"]
    assert datetime.fromisoformat(collected_at) == reservation.collected_at


def test_cancel_is_rejected_after_scan(counter_client, reservation):
    post_scan(counter_client, reservation.qr_token)

    response = create_client(reservation.user).post(f"/reservations/{reservation.id}/cancel")

    assert get_error(response) == (409, "reservation_collected")


def test_scan_rejects_cancelled_reservation(counter_client, reservation):
    cancel_reservation(reservation.id, reservation.user)

    response = post_scan(counter_client, reservation.qr_token)

    assert get_error(response) == (409, "reservation_cancelled")


def test_scan_rejects_expired_reservation(counter_client, reservation):
    advance_clock(days=14)
    expire_reservation(reservation.id)

    response = post_scan(counter_client, reservation.qr_token)

    assert get_error(response) == (409, "reservation_expired")


def test_scan_rejects_overdue_reservation_before_expiry_task_runs(counter_client, reservation):
    advance_clock(days=14)

    response = post_scan(counter_client, reservation.qr_token)

    assert get_error(response) == (409, "reservation_expired")


@pytest.mark.parametrize("scanned_text", ["AAAA-BBBB-CCCC", "7KQ", "WIFI:S:Cafe;P:" + "x" * 500])
def test_scan_rejects_unknown_token(counter_client, scanned_text):
    assert get_error(post_scan(counter_client, scanned_text)) == (404, "unknown_qr_token")


def test_scan_at_another_store_is_rejected_with_store_name(reservation):
    other_client = create_client(create_counter_staff(create_store()))

    response = post_scan(other_client, reservation.qr_token)

    assert get_error(response) == (409, "wrong_store")
    assert response.json["error"]["details"] == {"storeName": "Batroun Main Street"}
