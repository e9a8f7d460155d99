from datetime import timedelta

import pytest

from dev.factories.rides import create_ride
from dev.factories.support import create_ticket
from tests.helpers.console import get_alerts, get_ids, get_listed_ids, list_audit_entries
from zammour.core.runtime.clock import get_now
from zammour.rides.models import RideState


def test_ride_list_has_only_active_rides_oldest_first(console):
    create_ride(state=RideState.COMPLETED)
    active_rides = [create_ride(state=RideState.IN_PROGRESS), create_ride()]

    assert get_listed_ids(console, "/console/rides") == get_ids(active_rides)


@pytest.mark.parametrize(
    ("outcome", "expected_state"), [("complete", "completed"), ("cancel", "cancelled")]
)
def test_reviewer_closes_stuck_ride(console, outcome, expected_state):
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
