"""Work that is in flight while an account is deleted, suspended, signed out or loses a role."""

from functools import partial

import pytest

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.rides import HAMRA
from dev.factories.stores import create_store
from tests.helpers.clients import create_client
from tests.helpers.concurrency import run_concurrently, run_overlapping
from tests.helpers.console import create_console_client
from tests.helpers.trips import build_ride_body, prepare_ride_request, run_task
from zammour.accounts.models import AuthSession
from zammour.accounts.sign_in_codes import send_code
from zammour.core.runtime.adapters import get_adapters
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import count_rows
from zammour.deliveries.tasks import dispatch_deliveries
from zammour.dispatch.offers import find_open_offer
from zammour.drivers.live_positions import load_tracks, save_tracks
from zammour.drivers.models import DriverProfile
from zammour.drivers.tasks import persist_last_positions
from zammour.push.tokens import list_push_tokens
from zammour.rides.models import Ride
from zammour.saved_places.models import SavedPlace
from zammour.stores.models import StaffMembership


def run_reversed(first_function, second_function):
    return run_overlapping(second_function, first_function)[::-1]


parametrize_race_order = pytest.mark.parametrize("run_race", [run_overlapping, run_reversed])


def prepare_deletion(user):
    return partial(create_client(user).delete, "/me")


def prepare_console_form(path, **fields):
    return partial(create_console_client(create_reviewer()).submit_form, f"/console/{path}", fields)


def prepare_suspension(user):
    return prepare_console_form(f"users/{user.id}/suspend")


def prepare_driver_role_removal(user):
    return prepare_console_form(f"users/{user.id}/roles/driver/revoke")


@parametrize_race_order
def test_deletion_leaves_no_place_saved_concurrently(run_race):
    user = create_user()
    body = {"kind": "home", **HAMRA._asdict()}

    run_race(
        partial(create_client(user).post, "/me/saved-places", json=body), prepare_deletion(user)
    )

    assert count_rows(SavedPlace) == 0


@parametrize_race_order
@pytest.mark.parametrize("side", ["rider", "driver"])
def test_either_ride_request_or_concurrent_deletion_succeeds(run_race, side):
    users = {"rider": create_user(), "driver": create_online_driver(HAMRA)}

    responses = run_race(prepare_ride_request(**users), prepare_deletion(users[side]))

    assert sum(response.status_code < 400 for response in responses) == 1


@parametrize_race_order
@pytest.mark.parametrize("side", ["rider", "driver"])
def test_suspension_leaves_no_ride_requested_concurrently(run_race, side):
    users = {"rider": create_user(), "driver": create_online_driver(HAMRA)}

    run_race(prepare_ride_request(**users), prepare_suspension(users[side]))

    assert count_rows(Ride, Ride.ended_at.is_(None)) == 0


@parametrize_race_order
@pytest.mark.parametrize(
    "prepare_revocation", [prepare_deletion, prepare_suspension, prepare_driver_role_removal]
)
def test_revoked_driver_keeps_no_delivery_offered_concurrently(run_race, prepare_revocation):
    create_delivery(state="searching")
    db.session.commit()  # Runs the dispatch while no driver exists.
    driver = create_online_driver(HAMRA)

    run_race(dispatch_deliveries, prepare_revocation(driver))

    assert find_open_offer(driver.id) is None


@parametrize_race_order
def test_suspended_driver_cannot_go_online_concurrently(run_race):
    driver = create_driver()
    go_online = partial(create_client(driver).put, "/driver/status", json={"status": "online"})

    run_race(go_online, prepare_suspension(driver))

    assert db.session.get(DriverProfile, driver.id).status == "offline"


@parametrize_race_order
@pytest.mark.parametrize("prepare_revocation", [prepare_deletion, prepare_suspension])
def test_revocation_leaves_no_session_of_concurrent_sign_in(run_race, prepare_revocation):
    user = create_user()
    send_code(user.phone, "127.0.0.1")
    body = {"phone": user.phone, "code": get_adapters().code_sender.get_last_code(user.phone)}

    run_race(partial(create_client().post, "/auth/verify", json=body), prepare_revocation(user))

    assert count_rows(AuthSession, AuthSession.user_id == user.id) == 0


@parametrize_race_order
def test_sign_out_leaves_no_push_token_registered_concurrently(run_race):
    user = create_user()
    client = create_client(user)

    run_race(
        partial(client.put, "/me/push-token", json={"token": "device-1"}),
        partial(client.post, "/auth/sign-out"),
    )

    assert list_push_tokens(user.id) == []


@parametrize_race_order
def test_deletion_leaves_no_role_granted_concurrently(run_race):
    user = create_user()

    run_race(prepare_console_form(f"users/{user.id}/roles/reviewer/grant"), prepare_deletion(user))

    assert user.roles == []


@parametrize_race_order
def test_deletion_leaves_no_counter_membership_added_concurrently(run_race):
    user = create_user()
    add_staff = prepare_console_form(f"stores/{create_store().id}/staff", phone=user.phone)

    run_race(add_staff, prepare_deletion(user))

    assert db.session.get(StaffMembership, user.id) is None


def test_suspended_reviewer_cannot_submit_form_concurrently():
    reviewer, user = create_reviewer(), create_user()
    client = create_console_client(reviewer)
    grant_role = partial(client.submit_form, f"/console/users/{user.id}/roles/reviewer/grant")

    run_overlapping(prepare_suspension(reviewer), grant_role)

    assert user.roles == ["rider"]


def test_fix_in_flight_during_deletion_is_not_persisted():
    driver = create_online_driver(HAMRA)
    tracks = load_tracks([driver.id])
    create_client(driver).delete("/me")
    save_tracks(tracks, get_now().timestamp())

    run_task(persist_last_positions)

    assert db.session.get(DriverProfile, driver.id).last_lat is None


def test_concurrent_deletions_do_not_deadlock():
    user = create_user()

    responses = run_concurrently([prepare_deletion(user) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [204, 401, 401, 401]


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/me"), ("POST", "/estimates"), ("POST", "/driver/locations")]
)
def test_read_or_location_upload_does_not_wait_for_suspension(method, path):
    driver = create_driver()
    body = {**build_ride_body(driver), "locations": []}
    client = create_client(driver)
    client.put("/driver/status", json={"status": "online"})
    send_request = partial(client.open, path, method=method, json=body)

    _, response = run_overlapping(prepare_suspension(driver), send_request)

    assert response.status_code == 200
