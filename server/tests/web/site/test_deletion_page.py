import pytest

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery, create_failed_delivery
from dev.factories.points import create_member
from dev.factories.rides import create_ride
from dev.factories.stores import create_store
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.console import get_alerts, get_hidden_value
from zammour.accounts.service import find_user_by_phone
from zammour.core.runtime.adapters import get_adapters
from zammour.core.runtime.clock import get_now

PHONE = "+96171654321"


def post_form(path="", **fields):
    return create_client().post(f"/delete-account{path}", data=fields)


def build_code_fields(phone):
    form_id = get_hidden_value(post_form(phone=phone), "form_id")
    code = get_adapters().code_sender.get_last_code(phone)
    return {"phone": phone, "code": code, "form_id": form_id}


def open_confirmation(phone):
    return post_form("/code", **build_code_fields(phone))


def confirm_deletion(confirmation_page):
    return post_form("/confirmation", token=get_hidden_value(confirmation_page, "token"))


def test_confirmation_deletes_account():
    user = create_user()

    confirm_deletion(open_confirmation(user.phone))

    assert (user.phone, user.name) == (None, None)


def test_code_alone_deletes_nothing():
    user = create_user()

    open_confirmation(user.phone)

    assert user.deleted_at is None


def test_repeated_code_form_reaches_confirmation():
    fields = build_code_fields(create_user().phone)
    post_form("/code", **fields)

    assert "Delete your account?" in post_form("/code", **fields).text


def test_repeated_confirmation_reports_success():
    page = open_confirmation(create_user().phone)
    confirm_deletion(page)

    assert "Your account has been deleted." in confirm_deletion(page).text


def test_wrong_code_is_reported():
    fields = build_code_fields(create_user().phone) | {"code": "1"}

    assert get_alerts(post_form("/code", **fields)) == ["That code is not right."]


def test_invalid_number_is_reported():
    assert get_alerts(post_form(phone="12")) == ["Check the phone number."]


def test_unknown_number_gets_no_account():
    assert "This number has no account" in open_confirmation(PHONE).text
    assert find_user_by_phone(PHONE) is None


def test_suspended_account_cannot_be_deleted():
    user = create_user(suspended_at=get_now())

    assert get_alerts(open_confirmation(user.phone)) == ["This account is suspended."]


def test_unsigned_token_is_rejected():
    assert post_form("/confirmation", token=str(create_user().id)).status_code == 400


def test_confirmation_expires():
    page = open_confirmation(create_user().phone)
    advance_clock(minutes=11)

    assert confirm_deletion(page).status_code == 400


def test_change_of_number_invalidates_confirmation():
    user = create_user()
    page = open_confirmation(user.phone)
    user.phone = PHONE

    assert confirm_deletion(page).status_code == 400


def test_form_of_another_site_is_rejected():
    options = {"data": {"phone": PHONE}, "headers": {"Sec-Fetch-Site": "cross-site"}}

    assert create_client().post("/delete-account", **options).status_code == 400


def test_active_ride_prevents_deletion():
    page = open_confirmation(create_ride(state="accepted").rider.phone)

    assert get_alerts(confirm_deletion(page)) == ["Finish or cancel your ride first."]


def test_overdue_ride_does_not_prevent_deletion_without_worker():
    rider = create_ride(state="accepted").rider
    advance_clock(minutes=15)

    confirm_deletion(open_confirmation(rider.phone))

    assert rider.deleted_at is not None


def test_member_is_warned_about_points():
    assert "You still have 120 points." in open_confirmation(create_member().phone).text


def test_owner_is_warned_about_stores():
    assert "Your stores stop taking orders" in open_confirmation(create_store().owner.phone).text


@pytest.mark.parametrize(
    ("role", "expected"),
    [("store", "owes you 250,000"), ("driver", "You owe \u2068Port Bakery\u2069 250,000")],
)
def test_each_side_is_warned_about_unsettled_cash(role, expected):
    order = create_delivery(state="delivered", collect_amount_lbp=250_000)
    user = order.owner if role == "store" else order.driver.user

    assert expected in open_confirmation(user.phone).text


def test_courier_is_warned_about_unreturned_package():
    assert "1 package" in open_confirmation(create_failed_delivery().driver.user.phone).text
