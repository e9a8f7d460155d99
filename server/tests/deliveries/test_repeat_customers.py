import pytest

from dev.factories.deliveries import create_delivery, create_failed_delivery
from dev.factories.rides import ACHRAFIEH, HAMRA
from dev.factories.stores import create_store
from tests.helpers.clients import create_client, get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import post_to_delivery, post_to_link, run_task
from zammour.core.runtime.config import get_settings
from zammour.deliveries.models import FailureReason
from zammour.privacy.tasks import erase_expired_customers


def list_customers(owner, phone=""):
    return create_client(owner).get("/customers", query_string={"phone": phone}).json["items"]


@pytest.mark.parametrize("phone", ["", "03 12", "+961 3 123 456", "00961 03123456", "٠٣١٢٣٤٥٦"])
def test_customer_is_found_by_a_part_of_the_phone(phone):
    order = create_delivery(state="delivered")

    assert [customer["name"] for customer in list_customers(order.owner, phone)] == ["Nour Hamdan"]


def test_another_phone_finds_no_customer():
    assert list_customers(create_delivery().owner, "71 99") == []


def test_customer_keeps_the_address_after_an_order_without_one():
    order = create_delivery(state="delivered", building_note="3rd floor")
    advance_clock(minutes=1)
    create_delivery(store=order.store)

    [customer] = list_customers(order.owner)

    assert customer["location"]["buildingNote"] == "3rd floor"


def test_wrong_address_is_not_suggested():
    [customer] = list_customers(create_failed_delivery(FailureReason.WRONG_ADDRESS).owner)

    assert customer["location"] is None


@pytest.mark.parametrize(
    ("reason", "expected_state"),
    [
        (FailureReason.CUSTOMER_UNREACHABLE, "awaiting_acceptance"),
        (FailureReason.WRONG_ADDRESS, "awaiting_location"),
    ],
)
def test_resent_order_keeps_its_address_unless_it_was_wrong(reason, expected_state):
    order = create_failed_delivery(reason)

    assert post_to_delivery(order, order.owner, "resend").json["state"] == expected_state


def test_store_does_not_see_customers_of_another():
    create_delivery(state="delivered")

    assert list_customers(create_store().owner, "03123456") == []


def test_customer_is_erased_after_the_retention_period():
    order = create_delivery(state="delivered")
    advance_clock(days=get_settings().customer_retention_days + 1)

    run_task(erase_expired_customers)

    assert list_customers(order.owner) == []


def test_order_with_a_past_location_starts_at_the_fee():
    order = create_delivery(state="delivered")
    [customer] = list_customers(order.owner)
    body = {
        "storeId": order.store_id,
        "customerName": customer["name"],
        "customerPhone": customer["phone"],
        "location": customer["location"],
    }

    new_order = create_client(order.owner).post("/deliveries", json=body).json

    assert (new_order["state"], new_order["feeLbp"]) == ("awaiting_acceptance", order.fee_lbp)


def test_store_location_has_the_same_fee_as_the_customer_location():
    order = create_delivery()

    response = post_to_delivery(order, order.owner, "location", **ACHRAFIEH._asdict())

    assert response.json["feeLbp"] == create_delivery(state="awaiting_acceptance").fee_lbp


def test_customer_can_change_the_store_location():
    order = create_delivery()
    post_to_delivery(order, order.owner, "location", **ACHRAFIEH._asdict())

    assert post_to_link(order, "location", **HAMRA._asdict()).json["dropLat"] == HAMRA.lat


def test_store_cannot_move_an_accepted_order():
    order = create_delivery(state="searching")

    response = post_to_delivery(order, order.owner, "location", **HAMRA._asdict())

    assert get_error(response) == (409, "invalid_transition")


def test_agreement_by_phone_starts_the_search():
    order = create_delivery(state="awaiting_acceptance")

    result = post_to_delivery(order, order.owner, "fee-agreement", feeLbp=order.fee_lbp).json

    assert (result["state"], result["isFeeAgreedByPhone"]) == ("searching", True)


def test_agreement_to_an_outdated_fee_is_rejected():
    order = create_delivery(state="awaiting_acceptance")

    response = post_to_delivery(order, order.owner, "fee-agreement", feeLbp=order.fee_lbp - 5000)

    assert get_error(response) == (409, "fee_changed")
