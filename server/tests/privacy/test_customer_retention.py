from dev.factories.deliveries import create_delivery
from tests.helpers.clients import get_error
from tests.helpers.clock import advance_clock
from tests.helpers.trips import fetch_delivery, post_to_delivery, run_task
from zammour.privacy.tasks import erase_expired_customers


def run_retention_after(days):
    advance_clock(days=days)
    run_task(erase_expired_customers)


def test_customer_is_erased_after_retention_period():
    order = create_delivery(state="delivered", building_note="Floor 3")

    run_retention_after(days=91)

    snapshot = fetch_delivery(order, order.store.owner)
    names = ["customerName", "customerPhone", "note", "buildingNote", "dropLat", "route"]
    assert [name for name in names if snapshot[name]] == []


def test_customer_is_kept_during_retention_period():
    order = create_delivery(state="delivered")

    run_retention_after(days=89)

    assert order.customer_name == "Nour Hamdan"


def test_customer_of_unfinished_order_is_kept():
    order = create_delivery(state="picked_up")

    run_retention_after(days=91)

    assert order.customer_name == "Nour Hamdan"


def test_erased_order_is_not_rewritten():
    order = create_delivery(state="delivered")
    run_retention_after(days=91)
    erased_version = order.version

    run_retention_after(days=1)

    assert order.version == erased_version


def test_erased_order_cannot_be_sent_again():
    order = create_delivery(state="cancelled")

    run_retention_after(days=91)

    assert not order.can_send_again
    assert get_error(post_to_delivery(order, order.store.owner, "resend")) == (422, "invalid_phone")
