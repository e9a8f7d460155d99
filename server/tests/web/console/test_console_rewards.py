import pytest

from dev.factories.accounts import create_user
from dev.factories.gifts import create_reservation
from dev.factories.points import credit_points
from dev.factories.rides import create_held_award
from tests.helpers.clients import create_client
from tests.helpers.console import (
    find_next_page_url,
    get_alerts,
    get_form_action,
    list_audit_entries,
)


@pytest.fixture
def member():
    user = create_user()
    credit_points(user, 100)
    return user


def adjust_points(console, member, sign, points):
    fields = {"sign": sign, "points": points, "reason": "Ride billed twice"}
    return console.submit_form(f"/console/users/{member.id}/points", fields)


def test_member_sees_reason_of_adjustment(console, member):
    adjust_points(console, member, sign=1, points=20)

    entry = create_client(member).get("/points/entries").json["items"][0]

    assert (entry["delta"], entry["reason"], entry["subject"]["en"]) == (
        20,
        "adjustment",
        "Ride billed twice",
    )


def test_adjustment_is_audited_with_both_balances(console, member):
    adjust_points(console, member, sign=-1, points=30)

    [entry] = list_audit_entries()
    assert entry.details == {"changes": {"points_balance": [100, 70]}}


def test_deduction_above_balance_is_rejected(console, member):
    response = adjust_points(console, member, sign=-1, points=101)

    assert (get_alerts(response), member.points_balance) == (
        ["That is more than this member has."],
        100,
    )


def test_cancelled_reservation_is_refunded(console, member):
    reservation = create_reservation(member)

    console.submit_form(f"/console/users/{member.id}/reservations/{reservation.id}/cancel")

    assert (reservation.state, member.points_balance) == ("cancelled", 100)


def test_releasing_held_points_returns_to_member(console, member):
    award = create_held_award(member)
    path = f"/console/users/{member.id}"

    response = console.submit_form(
        get_form_action(console.get(path), f"/console/holds/{award.id}/release")
    )

    assert (response.request.path, member.points_balance) == (path, 114)


def test_ledger_pages_reach_oldest_entry(console, member):
    for _ in range(20):
        credit_points(member, 1)

    first_page = console.get(f"/console/users/{member.id}/ledger")

    assert "+100<" in console.get(find_next_page_url(first_page)).text
