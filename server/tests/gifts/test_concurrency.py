"""Each request or task has a thread and a PostgreSQL connection of its own."""

from collections import Counter
from functools import partial

from dev.factories.gifts import GIFT_NAME, create_gift, create_reservation
from dev.factories.points import create_member
from dev.factories.stores import create_counter_staff
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.concurrency import prepare_transaction, run_concurrently
from zammour.gifts.catalogue import update_gift
from zammour.gifts.reservations import expire_reservation

CONNECTION_COUNT = 20


def prepare_reservation(member, gift, headers=None):
    body = {"storeId": gift.stores[0].id}
    client = create_client(member)
    return partial(client.post, f"/gifts/{gift.id}/reserve", json=body, headers=headers)


def prepare_scan(reservation):
    client = create_client(create_counter_staff(reservation.store))
    return partial(client.post, "/scan", json={"qrToken": reservation.qr_token})


def prepare_cancellation(reservation):
    return partial(create_client(reservation.user).post, f"/reservations/{reservation.id}/cancel")


def advance_clock_and_expire(reservation_id):
    advance_clock(minutes=10)
    expire_reservation(reservation_id)


def count_outcomes(responses):
    return Counter(response.json.get("error", {}).get("code", "success") for response in responses)


def test_last_item_goes_to_one_member():
    gift = create_gift(cost_points=100, stock=1)
    members = [create_member(120) for _ in range(CONNECTION_COUNT)]

    responses = run_concurrently([prepare_reservation(member, gift) for member in members])

    assert count_outcomes(responses) == {"success": 1, "out_of_stock": 19}
    assert Counter(member.points_balance for member in members) == {20: 1, 120: 19}


def test_120_points_buy_one_100_point_gift():
    member = create_member(120)
    gifts = [create_gift(cost_points=100, stock=1) for _ in range(CONNECTION_COUNT)]

    responses = run_concurrently([prepare_reservation(member, gift) for gift in gifts])

    assert count_outcomes(responses) == {"success": 1, "insufficient_points": 19}
    assert (member.points_balance, sum(gift.stock for gift in gifts)) == (20, 19)


def test_concurrent_retries_create_one_reservation():
    member, gift = create_member(1000), create_gift(cost_points=100)
    headers = {"Idempotency-Key": "tap-1"}

    responses = run_concurrently(
        [prepare_reservation(member, gift, headers) for _ in range(CONNECTION_COUNT)]
    )

    assert (count_outcomes(responses), member.points_balance) == ({"success": 20}, 900)


def test_concurrent_scans_collect_once():
    reservation = create_reservation()

    responses = run_concurrently([prepare_scan(reservation) for _ in range(CONNECTION_COUNT)])

    assert count_outcomes(responses) == {"success": 1, "reservation_collected": 19}


def test_concurrent_scan_cancel_and_expiry_apply_one_transition():
    member, gift = create_member(120), create_gift(cost_points=100, stock=1)
    reservation = create_reservation(member, gift)
    # The deadline passes during the race, so that each of the three actions can succeed.
    advance_clock(days=14, minutes=-5)
    scans = [prepare_scan(reservation) for _ in range(7)]
    cancellations = [prepare_cancellation(reservation) for _ in range(7)]
    expiries = [prepare_transaction(advance_clock_and_expire, reservation.id) for _ in range(6)]

    results = run_concurrently(scans + cancellations + expiries)

    scan_count = count_outcomes(results[:7])["success"]
    cancellation_count = count_outcomes(results[7:14])["success"]
    expected_outcomes = {
        "collected": (1, 0, 20, 0),
        "cancelled": (0, 1, 120, 1),
        "expired": (0, 0, 120, 1),
    }
    outcome = (scan_count, cancellation_count, member.points_balance, gift.stock)
    assert outcome == expected_outcomes[reservation.state]


def test_concurrent_scan_and_cancel_apply_one_transition():
    reservation = create_reservation(create_member(120), create_gift(cost_points=100, stock=1))
    prepare_functions = [prepare_scan, prepare_cancellation] * (CONNECTION_COUNT // 2)

    responses = run_concurrently([prepare(reservation) for prepare in prepare_functions])

    assert count_outcomes(responses)["success"] == 1
    outcome = (reservation.state, reservation.user.points_balance, reservation.gift.stock)
    assert outcome in [("collected", 20, 0), ("cancelled", 120, 1)]


def test_stock_changes_keep_concurrent_reservations():
    gift = create_gift(cost_points=100, stock=10)
    reservations = [prepare_reservation(create_member(), gift) for _ in range(10)]
    total_count = 40
    arguments = (gift.id, GIFT_NAME, gift.icon, gift.cost_points, total_count, gift.store_ids)
    stock_changes = [prepare_transaction(update_gift, *arguments) for _ in range(10)]

    run_concurrently(reservations + stock_changes)

    assert gift.stock == 30
