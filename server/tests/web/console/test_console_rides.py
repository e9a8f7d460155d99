import re
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.rides import create_ride
from dev.factories.support import create_ticket
from tests.helpers.console import get_alerts, list_audit_entries
from tests.helpers.trips import post_as_rider
from zammour.core.runtime.clock import get_now
from zammour.rides.models import RideState


def create_ride_with_message():
    ride = create_ride(state=RideState.IN_PROGRESS)
    post_as_rider(ride, "messages", body="At the blue gate", clientId=str(uuid4()))
    return ride


def test_ride_page_explains_capped_fare(console):
    ride = create_ride(
        state="completed", distance_meters=9_000, final_fare_lbp=286_000, distance_method="matched"
    )

    page_text = console.get(f"/console/rides/{ride.id}").text

    details = dict(re.findall(r"<dt>(.*?)</dt>\s*<dd><bdi>(.*?)</bdi>", page_text))
    assert details == {
        "Estimate for 4.2 km": "220,000 LBP",
        "Maximum that the rider saw": "286,000 LBP",
        "Base fare": "50,000 LBP",
        "9.0 km at 40,000 LBP a kilometre": "360,000 LBP",
        "Lowered to the maximum": "286,000 LBP",
        "Final fare": "286,000 LBP",
    }
    assert "The driver took another way" in page_text


@pytest.mark.parametrize(
    ("section", "create_job"), [("rides", create_ride), ("deliveries", create_delivery)]
)
def test_job_page_shows_second_address_line(console, section, create_job):
    job = create_job(destination_area={"en": "By City Pharmacy", "ar": "قرب صيدلية المدينة"})

    assert "By City Pharmacy" in console.get(f"/console/{section}/{job.id}").text


def test_chat_without_ticket_stays_private(console):
    response = console.get(f"/console/rides/{create_ride_with_message().id}/chat")

    assert response.status_code == 403


def test_ride_page_omits_chat_until_it_is_opened(console):
    ticket = create_ticket(ride=create_ride_with_message())

    assert "At the blue gate" not in console.get(f"/console/rides/{ticket.ride_id}").text


def test_opening_chat_is_audited(console):
    ticket = create_ticket(ride=create_ride_with_message())

    response = console.get(f"/console/rides/{ticket.ride_id}/chat")

    assert "At the blue gate" in response.text
    assert [entry.action for entry in list_audit_entries()] == ["ride.chat_opened"]


def test_reviewer_cancels_order_before_pickup(console):
    order = create_delivery(state="searching")

    console.submit_form(f"/console/deliveries/{order.id}/cancel")

    [entry] = list_audit_entries()
    assert order.state == "cancelled"
    assert entry.details["changes"] == {"delivery_state": ["searching", "cancelled"]}


@pytest.mark.parametrize(
    ("outcome", "expected_state"), [("complete", "completed"), ("cancel", "cancelled")]
)
def test_reviewer_closes_ride_in_progress(console, outcome, expected_state):
    ride = create_ride(state=RideState.IN_PROGRESS)

    console.submit_form(f"/console/rides/{ride.id}/{outcome}")

    assert ride.state == expected_state
    assert [entry.action for entry in list_audit_entries()] == [f"ride.{expected_state}"]


def test_closing_ride_returns_to_its_ticket(console):
    ticket = create_ticket(ride=create_ride(state=RideState.IN_PROGRESS))

    response = console.submit_form(f"/console/rides/{ticket.ride_id}/cancel?ticket_id={ticket.id}")

    assert response.request.path == f"/console/tickets/{ticket.id}"


def test_cancelling_completed_ride_is_rejected(console):
    ride = create_ride(state=RideState.COMPLETED)

    response = console.submit_form(f"/console/rides/{ride.id}/cancel")

    assert get_alerts(response) == ["The status has changed, so this is no longer possible."]


def test_active_ride_shows_age_of_drivers_position(console):
    ride = create_ride(state=RideState.IN_PROGRESS)
    ride.driver.last_seen_at = get_now() - timedelta(minutes=40)

    assert "Last position: 40 minutes ago" in console.get(f"/console/rides/{ride.id}").text
