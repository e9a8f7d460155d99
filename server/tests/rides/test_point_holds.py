import pytest

from dev.factories.accounts import create_user
from dev.factories.drivers import create_driver
from dev.factories.rides import HAMRA, create_held_award, create_ride
from tests.helpers.clients import create_client
from tests.helpers.clock import advance_clock
from tests.helpers.trips import drive_route, move_south, post_as_driver
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError
from zammour.core.runtime.config import get_settings
from zammour.geo.routing import Route
from zammour.privacy.deletion import delete_account
from zammour.rides.point_holds import resolve_hold

# The fare is 3,770,000 LBP, which earns 85 points. At 90 km/h, 93 km take 62 minutes.
TRIPOLI_TRIP = Route(93_000, 9_000, [HAMRA, Coordinate(34.4367, 35.8497)], is_approximate=False)
SOUTHWARD_TRIP = Route(1_000, 100, [HAMRA, move_south(1_000)], is_approximate=False)


@pytest.fixture(autouse=True)
def use_production_limit(monkeypatch):
    monkeypatch.setattr(get_settings(), "implausible_ride_points_limit", 100)


@pytest.fixture
def exhausted_limit(monkeypatch):
    monkeypatch.setattr(get_settings(), "implausible_ride_points_limit", 0)


def complete_ride(rider, driver, minutes=0):
    """Return the points that the receipt shows as earned and as on hold."""
    ride = create_ride(state="in_progress", rider=rider, driver=driver, trip=TRIPOLI_TRIP)
    advance_clock(minutes=minutes)
    snapshot = post_as_driver(ride, "complete").json
    return snapshot["pointsEarned"], snapshot["pointsOnHold"]


def complete_traced_ride(rider, driver, meters):
    """Return the points that the receipt shows as on hold."""
    ride = create_ride(state="in_progress", rider=rider, driver=driver, trip=SOUTHWARD_TRIP)
    drive_route(ride, 0, meters)
    post_as_driver(ride, "dropoff")
    return post_as_driver(ride, "complete").json["pointsOnHold"]


def fetch_points_on_hold(user):
    return create_client(user).get("/points/entries").json["pointsOnHold"]


def test_five_instant_rides_pay_out_only_first():
    rider, driver = create_user(), create_driver()

    receipts = [complete_ride(rider, driver) for _ in range(5)]

    assert receipts == [(85, 0), *[(0, 85)] * 4]
    assert (rider.points_balance, fetch_points_on_hold(rider)) == (85, 340)


@pytest.mark.parametrize(("minutes", "expected_receipt"), [(61, (0, 85)), (63, (85, 0))])
def test_limit_applies_only_above_90_kmh(minutes, expected_receipt):
    driver = create_driver()
    complete_ride(create_user(), driver)

    assert complete_ride(create_user(), driver, minutes) == expected_receipt


@pytest.mark.usefixtures("exhausted_limit")
@pytest.mark.parametrize(("meters", "expected_held_points"), [(100, 12), (200, 0)])
def test_limit_applies_under_200_meters(meters, expected_held_points):
    assert complete_traced_ride(create_user(), create_driver(), meters) == expected_held_points


@pytest.mark.usefixtures("exhausted_limit")
@pytest.mark.parametrize(("interval_hours", "expected_held_points"), [(5, 12), (7, 0)])
def test_limit_applies_to_fifth_traced_ride_of_pair_in_a_day(interval_hours, expected_held_points):
    rider, driver = create_user(), create_driver()
    for _ in range(4):
        complete_traced_ride(rider, driver, 500)
        advance_clock(hours=interval_hours)

    assert complete_traced_ride(rider, driver, 500) == expected_held_points


@pytest.mark.usefixtures("exhausted_limit")
def test_limit_applies_to_fifth_untraced_ride_of_pair():
    rider, driver = create_user(), create_driver()

    receipts = [complete_ride(rider, driver, minutes=600) for _ in range(5)]

    assert receipts == [*[(85, 0)] * 4, (0, 85)]


def test_limit_is_per_driver():
    rider = create_user()
    complete_ride(rider, create_driver())

    assert complete_ride(rider, create_driver()) == (85, 0)


@pytest.mark.parametrize(("days", "expected_receipt"), [(29, (0, 85)), (30, (85, 0))])
def test_payout_counts_toward_limit_for_30_days(days, expected_receipt):
    rider, driver = create_user(), create_driver()
    complete_ride(rider, driver)
    advance_clock(days=days)

    assert complete_ride(rider, driver) == expected_receipt


def test_referral_counts_toward_limit():
    inviter = create_user()

    complete_ride(create_user(invited_by=inviter.id), create_driver())

    assert (inviter.points_balance, fetch_points_on_hold(inviter)) == (0, 50)


def test_held_referral_is_not_repeated_after_change_of_number():
    inviter, driver = create_user(), create_driver()
    rider = create_user(invited_by=inviter.id)
    complete_ride(rider, driver)
    rider.phone = "+9613654321"

    complete_ride(rider, driver)

    assert fetch_points_on_hold(inviter) == 50


def test_referral_within_limit_is_credited():
    inviter = create_user()
    ride = create_ride(state="in_progress", rider=create_user(invited_by=inviter.id))

    post_as_driver(ride, "complete")

    assert inviter.points_balance == 50


@pytest.mark.parametrize(("is_released", "expected_points"), [(True, 14), (False, 0)])
def test_resolved_hold_updates_balance(is_released, expected_points):
    rider = resolve_hold(create_held_award().id, is_released).user

    assert (rider.points_balance, fetch_points_on_hold(rider)) == (expected_points, 0)


@pytest.mark.parametrize(("is_released", "expected_points"), [(True, 14), (False, 0)])
def test_resolved_hold_updates_receipt(is_released, expected_points):
    award = resolve_hold(create_held_award().id, is_released)

    snapshot = create_client(award.user).get(f"/rides/{award.ride_id}").json

    assert (snapshot["pointsEarned"], snapshot["pointsOnHold"]) == (expected_points, 0)


def test_hold_cannot_be_released_twice():
    award = resolve_hold(create_held_award().id, is_released=True)

    with pytest.raises(ConflictError):
        resolve_hold(award.id, is_released=True)


def test_account_deletion_drops_held_points():
    award = create_held_award()

    delete_account(award.user)

    assert award.state == "dropped"
