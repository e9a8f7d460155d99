from dataclasses import replace

import pytest

from dev.factories.deliveries import create_delivery
from dev.factories.rides import HAMRA, SAMPLE_TRIP, create_ride
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import build_location, post_to_delivery, upload_locations
from zammour.dispatch.link_tokens import generate_link_token


def create_shared_ride(estimated_minutes, elapsed_minutes):
    trip = replace(SAMPLE_TRIP, duration_seconds=estimated_minutes * 60)
    ride = create_ride(
        state="in_progress", trip=trip, reroute=trip, share_token=generate_link_token()
    )
    advance_clock(minutes=elapsed_minutes)
    upload_locations(ride.driver.user, build_location(HAMRA))
    return ride


@pytest.mark.parametrize(
    ("estimated_minutes", "elapsed_minutes", "is_shown"),
    [(10, 119, True), (10, 120, False), (60, 179, True), (60, 180, False)],
)
def test_share_link_shows_position_for_triple_estimate_and_at_least_2_hours(
    estimated_minutes, elapsed_minutes, is_shown
):
    ride = create_shared_ride(estimated_minutes, elapsed_minutes)

    body = create_client().get(f"/shared-trips/{ride.share_token}").json

    assert bool(body["driverPosition"]) == bool(body["reroute"]) == is_shown


@pytest.mark.parametrize(("elapsed_minutes", "is_shown"), [(119, True), (120, False)])
def test_trip_page_hides_expired_position(elapsed_minutes, is_shown):
    ride = create_shared_ride(10, elapsed_minutes)

    assert ("data-position" in create_client().get(f"/t/{ride.share_token}").text) == is_shown


def test_accepted_order_keeps_link_after_24_hours():
    order = create_delivery(state="picked_up")
    advance_clock(hours=25)

    assert create_client().get(f"/d/{order.link_token}").status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (60, 404)])
def test_late_order_keeps_link_for_an_hour_after_end(minutes, expected_status):
    order = create_delivery(state="picked_up")
    advance_clock(hours=25)
    post_to_delivery(order, order.driver.user, "complete")
    advance_clock(minutes=minutes)

    assert create_client().get(f"/d/{order.link_token}").status_code == expected_status
