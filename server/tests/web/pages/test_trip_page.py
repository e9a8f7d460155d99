import json
import re

import pytest
from redis import RedisError

from dev.factories.accounts import create_user
from dev.factories.drivers import create_online_driver
from dev.factories.rides import ACHRAFIEH, HAMRA, create_ride
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import post_as_driver
from zammour.core.runtime.clock import get_now
from zammour.rides.models import ASSIGNED_RIDE_STATES, RideState

SHARE_TOKEN = "a" * 32
MARKUP = "<marquee>"


def create_shared_ride(state=RideState.IN_PROGRESS, **columns):
    columns = {"driver": create_online_driver(HAMRA), **columns}
    return create_ride(state=state, share_token=SHARE_TOKEN, **columns)


def get_page():
    return create_client().get(f"/t/{SHARE_TOKEN}")


@pytest.mark.parametrize(
    "expected_text",
    ["Karim Haddad", "M 482913", "Red tuk-tuk", "Hamra", "Achrafieh", "<strong>11</strong> min"],
)
def test_page_describes_trip(expected_text):
    create_shared_ride()

    assert expected_text in get_page().text


@pytest.mark.parametrize("column_name", ["pickup_area", "destination_area"])
def test_address_has_its_area(column_name):
    create_shared_ride(**{column_name: {"en": "Near Sassine Square", "ar": "قرب ساحة ساسين"}})

    assert "Near Sassine Square" in get_page().text


@pytest.mark.parametrize("state", list(RideState))
def test_position_is_shown_only_while_driver_is_assigned(state):
    create_shared_ride(state)

    response = get_page()

    assert response.status_code == 200
    assert ("data-position" in response.text) == (state in ASSIGNED_RIDE_STATES)


@pytest.mark.parametrize("suffix", [".", "/", ").", "،", "%20", "\u200f"], ids=ascii)
@pytest.mark.parametrize("prefix", ["/t/", "/d/"])
def test_link_with_trailing_punctuation_redirects_to_exact_link(prefix, suffix):
    response = create_client().get(f"{prefix}{SHARE_TOKEN}{suffix}?lang=ar")

    assert response.location == f"{prefix}{SHARE_TOKEN}?lang=ar"


def test_position_is_hidden_after_rider_has_left():
    create_shared_ride(rider_left_at=get_now())

    page_text = get_page().text

    assert "The rider has left this tuk-tuk" in page_text
    assert "data-position" not in page_text


def test_page_omits_pin_and_phone_numbers():
    ride = create_shared_ride(RideState.ACCEPTED)

    page_text = get_page().text.replace(" ", "")

    private_values = [ride.pin, ride.rider.phone[-6:], ride.driver_phone[-6:]]
    assert [value for value in private_values if value in page_text] == []


@pytest.mark.parametrize(("coordinate", "expected_fraction"), [(HAMRA, 0), (ACHRAFIEH, 1)])
def test_position_states_driven_fraction_of_route(coordinate, expected_fraction):
    create_shared_ride(driver=create_online_driver(coordinate))

    position = json.loads(re.search("data-position='(.*?)'", get_page().text)[1])

    assert position["drivenFraction"] == expected_fraction


def test_stale_position_shows_its_age():
    create_shared_ride()
    advance_clock(minutes=3)

    assert re.search(r"Position last updated \d minutes ago", get_page().text)


def test_markup_is_escaped():
    create_shared_ride(
        rider=create_user(name=MARKUP),
        driver=create_online_driver(HAMRA, name=MARKUP),
        pickup_name={"en": MARKUP, "ar": MARKUP},
        destination_name={"en": MARKUP, "ar": MARKUP},
    )

    page_text = get_page().text

    assert page_text.count("&lt;marquee&gt;") == 4
    assert MARKUP not in page_text


def test_page_shows_only_trip_ended_one_hour_after_completion():
    post_as_driver(create_shared_ride(), "complete")
    advance_clock(hours=1)

    page_text = get_page().text

    assert "Trip ended" in page_text
    assert not re.search("Karim|Hamra|482913", page_text)


def test_unknown_link_shows_error_page():
    assert "We can't find this link" in get_page().text


def test_outage_shows_error_page(monkeypatch):
    def raise_redis_error(driver_ids):
        raise RedisError

    create_shared_ride()
    monkeypatch.setattr("zammour.dispatch.progress.load_tracks", raise_redis_error)

    response = get_page()

    assert response.status_code == 503
    assert "Zammour is briefly unavailable" in response.text


@pytest.mark.parametrize(
    ("coordinate", "expected_text"),
    [(HAMRA, "Driver at pickup"), (ACHRAFIEH, "GPS shows the tuk-tuk 3.6 km from the pickup.")],
)
def test_arrival_is_checked_against_position(coordinate, expected_text):
    create_shared_ride(RideState.ARRIVING, driver=create_online_driver(coordinate))

    assert expected_text in get_page().text
