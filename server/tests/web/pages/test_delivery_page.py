import re

import pytest

from dev.factories.deliveries import create_delivery, create_failed_delivery
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA
from dev.factories.stores import create_store
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from zammour.deliveries.models import DeliveryCancelReason, DeliveryState

MARKUP = "</textarea></title>\"'><img src=x>"


def get_page(order, suffix="", **options):
    return create_client().get(f"/d/{order.link_token}{suffix}", **options)


@pytest.mark.parametrize(
    ("state", "expected_text"),
    [
        (DeliveryState.AWAITING_ACCEPTANCE, "Change</button>"),
        (DeliveryState.SEARCHING, "Finding a driver"),
        (DeliveryState.ASSIGNED, "Driver found"),
        (DeliveryState.PICKED_UP, "Your order is on the way"),
        (DeliveryState.DELIVERED, "Your order arrived at"),
        (DeliveryState.DECLINED, "You declined this delivery"),
        (DeliveryState.CANCELLED, "Delivery cancelled"),
    ],
)
def test_page_renders_current_state(state, expected_text):
    assert expected_text in get_page(create_delivery(state=state)).text


def test_page_names_store():
    assert "<bdi>Port Bakery</bdi>" in get_page(create_delivery()).text


def test_page_follows_browser_language():
    response = get_page(create_delivery(), headers={"Accept-Language": "ar-LB"})

    assert "مشاركة موقعي" in response.text


def test_total_adds_amount_to_collect_to_fee():
    order = create_delivery(
        state=DeliveryState.AWAITING_ACCEPTANCE, fee_lbp=140_000, collect_amount_lbp=250_000
    )

    assert "390,000 LBP" in get_page(order).text


@pytest.mark.parametrize("expected_text", ["≈ $1.40", "140,000 LBP + $12.49", "≈ $13.89"])
def test_dollar_order_shows_dollar_values_of_fee_and_total(expected_text):
    order = create_delivery(state=DeliveryState.SEARCHING, collect_amount_usd_cents=1249)
    order.fee_lbp, order.lbp_per_usd = 140_000, 100_000

    assert expected_text in get_page(order).text


@pytest.mark.parametrize("reason", list(DeliveryCancelReason))
def test_undelivered_order_says_that_nothing_is_owed(reason):
    order = create_delivery(state=DeliveryState.CANCELLED)
    order.cancel_reason = reason

    assert re.search("(nothing|no fee) to pay", get_page(order).text)


def test_address_has_its_area():
    order = create_delivery(state=DeliveryState.AWAITING_ACCEPTANCE)
    order.destination_area = {"en": "Near Sassine Square", "ar": "قرب ساحة ساسين"}

    assert "Near Sassine Square" in get_page(order).text


@pytest.mark.parametrize("state", list(DeliveryState))
def test_markup_is_escaped(state):
    order = create_delivery(
        state=state,
        store=create_store(name=MARKUP, coordinate=HAMRA),
        driver=create_driver(name=MARKUP),
        building_note=MARKUP,
        destination_name={"en": MARKUP, "ar": MARKUP},
        destination_area={"en": MARKUP, "ar": MARKUP},
    )

    page_text = get_page(order).text

    assert "&lt;img src=x&gt;" in page_text
    assert "<img src=x>" not in page_text


@pytest.mark.parametrize("suffix", ["", "/update"])
def test_get_does_not_change_order(suffix):
    order = create_delivery()
    expected_version = order.version

    get_page(order, suffix)

    assert (order.state, order.version) == (DeliveryState.AWAITING_LOCATION, expected_version)


def test_page_omits_customer_phone():
    order = create_delivery(state=DeliveryState.PICKED_UP)

    assert order.customer_phone[-6:] not in get_page(order).text.replace(" ", "")


@pytest.mark.parametrize(("state", "is_expected"), [("assigned", True), ("delivered", False)])
def test_customer_can_call_driver_only_during_the_job(state, is_expected):
    order = create_delivery(state=state, collect_amount_lbp=250_000)

    assert (order.driver.user.phone in get_page(order).text) == is_expected


def test_customer_can_call_the_store():
    order = create_delivery()
    order.store.phone = "+9611345678"

    assert 'href="tel:+9611345678"' in get_page(order).text


def test_total_keeps_goods_in_dollars():
    order = create_delivery(state="searching", fee_lbp=140_000, collect_amount_usd_cents=850)

    assert "140,000 LBP + $8.50" in get_page(order).text


def test_undelivered_order_has_nothing_to_pay():
    assert "nothing to pay" in get_page(create_failed_delivery()).text


@pytest.mark.parametrize(("distance_meters", "is_expected"), [(25_000, False), (25_100, True)])
def test_long_delivery_has_a_confirmation(distance_meters, is_expected):
    order = create_delivery(state="awaiting_acceptance", distance_meters=distance_meters)

    assert ("minutes by tuk-tuk" in get_page(order).text) == is_expected


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [
        ("Referrer-Policy", "strict-origin"),
        ("Cache-Control", "no-store"),
        ("X-Robots-Tag", "noindex"),
    ],
)
def test_header_keeps_link_private(name, expected_value):
    assert get_page(create_delivery()).headers[name] == expected_value


def test_link_shows_only_expiry_after_24_hours():
    order = create_delivery()
    advance_clock(hours=24)

    response = get_page(order)

    assert response.status_code == 404
    assert "This link has expired" in response.text
    assert "Port Bakery" not in response.text


@pytest.mark.parametrize("token", ["0" * 32, "truncated", "0" * 32 + "/a", "%00"])
def test_unknown_link_shows_error_page(token):
    response = create_client().get(f"/d/{token}")

    assert response.status_code == 404
    assert "We can't find this link" in response.text


def test_update_is_empty_when_order_is_unchanged():
    order = create_delivery(state=DeliveryState.AWAITING_ACCEPTANCE)

    assert get_page(order, f"/update?version={order.version}").status_code == 204


@pytest.mark.parametrize("version", ["1", "", "one"])
def test_update_is_panel_for_another_version(version):
    order = create_delivery(state=DeliveryState.AWAITING_ACCEPTANCE)

    assert get_page(order, f"/update?version={version}").text.startswith('<section id="panel"')


def test_update_is_position_while_courier_is_tracked():
    order = create_delivery(state=DeliveryState.PICKED_UP, driver=create_online_driver(HAMRA))

    update_text = get_page(order, f"/update?version={order.version}").text

    assert update_text.startswith('<div id="progress"')
    assert f'"lat": {HAMRA.lat}' in update_text


@pytest.mark.parametrize("reason", list(DeliveryCancelReason))
def test_cancelled_panel_is_final_unless_no_driver_was_found(reason):
    order = create_delivery(state=DeliveryState.CANCELLED, cancel_reason=reason)

    assert ("data-final" in get_page(order).text) == (reason != DeliveryCancelReason.NO_DRIVER)
