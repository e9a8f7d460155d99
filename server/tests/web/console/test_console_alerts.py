import pytest

from dev.factories.accounts import create_user
from dev.factories.deliveries import create_delivery, replace_courier
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA, create_ride
from dev.factories.support import create_alert
from tests.helpers.console import list_audit_entries
from tests.helpers.outages import simulate_redis_outage
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.metering.traces import store_traces
from zammour.pricing.fixes import Fix
from zammour.support.alerts import mark_alert_safe
from zammour.support.service import add_user_reply


def fetch_banner(console):
    return console.get("/console/alerts/banner").json["alert"]


def test_banner_leads_to_oldest_alert(console):
    alert = create_alert()
    create_alert()

    assert fetch_banner(console)["takeUrl"] == f"/console/alerts/{alert.id}/take"


@pytest.mark.parametrize("path", ["/console/alerts/{}/take", "/console/tickets/{}"])
def test_taking_or_answering_alert_removes_banner(console, path):
    console.submit_form(path.format(create_alert().id), {"body": "Where are you now?"})

    assert fetch_banner(console) is None


def test_taking_alert_is_audited(console):
    console.submit_form(f"/console/alerts/{create_alert().id}/take")

    assert [entry.action for entry in list_audit_entries()] == ["ticket.alert_taken"]


def test_safe_alert_keeps_banner_until_taken(console):
    alert = create_alert()

    mark_alert_safe(alert.id, alert.user)

    assert "Says they are safe now" in fetch_banner(console)["details"]


def test_reply_to_closed_alert_restores_banner(console):
    alert = create_alert()
    console.submit_form(f"/console/tickets/{alert.id}", {"closes_ticket": "y"})

    add_user_reply(alert.id, alert.user, "He is back")

    assert fetch_banner(console)["takeUrl"] == f"/console/alerts/{alert.id}/take"


def test_alert_page_has_both_phones(console):
    ride = create_ride(state="in_progress")

    page = console.get(f"/console/tickets/{create_alert(ride.rider).id}").text

    assert f"tel:{ride.rider.phone}" in page
    assert f"tel:{ride.driver.user.phone}" in page


def test_courier_alert_page_has_customer_phone(console):
    order = create_delivery(state="picked_up")

    page = console.get(f"/console/tickets/{create_alert(order.driver.user).id}").text

    assert f"tel:{order.customer_phone}" in page


def test_alert_map_has_driven_route(console):
    ride = create_ride(state="in_progress")
    store_traces({ride.id: [Fix(get_now().timestamp(), HAMRA, 5)]})

    content = console.get(f"/console/alerts/{create_alert(ride.rider).id}/map").json

    assert content["drivenRoute"] == [HAMRA._asdict()]


def test_courier_alert_map_has_driven_route(console):
    order = create_delivery(state="picked_up")
    store_traces({order.id: [Fix(get_now().timestamp(), order.pickup, 5)]})

    content = console.get(f"/console/alerts/{create_alert(order.driver.user).id}/map").json

    assert content["drivenRoute"] == [order.pickup._asdict()]


def test_alert_map_of_former_courier_omits_vehicle_of_next_courier(console):
    order = create_delivery(state="assigned")
    alert = create_alert(order.driver.user)
    replace_courier(order, create_online_driver(HAMRA))

    assert console.get(f"/console/alerts/{alert.id}/map").json["vehicle"] is None


def test_alert_page_has_phone_of_order_owner_after_store_transfer(console):
    order = create_delivery(state="picked_up")
    order.store.owner = create_user()

    page = console.get(f"/console/tickets/{create_alert(order.driver.user).id}").text

    assert f"tel:{order.owner.phone}" in page


def test_map_tile_loads_while_redis_is_down(console):
    with simulate_redis_outage():
        assert console.get("/tiles/14/9806/6550.mvt").status_code == 200


def test_reviewer_takes_alert_while_redis_is_down(console):
    create_alert(create_ride(state="in_progress").rider)
    db.session.commit()

    with simulate_redis_outage():
        response = console.submit_form(fetch_banner(console)["takeUrl"])

    assert "Taken by" in response.text
