"""Calls every route and socket event as each kind of caller."""

from dataclasses import replace

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.factories.accounts import create_user
from dev.factories.drivers import add_driver_profile, create_driver
from dev.factories.rides import HAMRA, create_ride
from dev.factories.stores import create_store
from tests.helpers.routes import list_routes
from tests.helpers.trips import build_location
from zammour.accounts.sessions import issue_token
from zammour.core.auth.access import AccessRule, Role
from zammour.core.realtime.events import socketio
from zammour.dispatch.link_tokens import generate_link_token
from zammour.stores.service import add_counter_staff

ANONYMOUS = AccessRule(allows_anonymous=True)

# The first pattern that matches an endpoint applies. Opening a route takes a change here too.
EXPECTED_RULES = {
    "accounts.*_code": ANONYMOUS,
    "app_errors.*": ANONYMOUS,
    "config.get_config": ANONYMOUS,
    "console.sign_in.*_code": ANONYMOUS,
    "delivery_links.*": ANONYMOUS,
    "driver_photos.get_driver_photo": ANONYMOUS,
    "gifts.get_gift_picture": ANONYMOUS,
    "health.*": ANONYMOUS,
    "pages.*": ANONYMOUS,
    "rides.get_shared_trip": ANONYMOUS,
    "site.*": ANONYMOUS,
    "tiles.get_tile": ANONYMOUS,
    "console.*": AccessRule(role=Role.REVIEWER),
    "applications.start_driver_update": AccessRule(role=Role.DRIVER),
    "gifts.scan_reservation": AccessRule(role=Role.COUNTER),
    "stores.get_counter_store": AccessRule(role=Role.COUNTER),
    "cash.list_cash_balances": AccessRule(),
    "cash.list_daily_totals": AccessRule(role=Role.STORE),
    "cash.confirm_*": AccessRule(role=Role.STORE),
    "cash.*": AccessRule(role=Role.DRIVER),
    "deliveries.dismiss_failed_order": AccessRule(role=Role.STORE),
    "deliveries.record_fee_agreement": AccessRule(role=Role.STORE),
    "deliveries.set_order_location": AccessRule(role=Role.STORE),
    "deliveries.get_delivery": AccessRule(),
    "deliveries.cancel_delivery": AccessRule(role=Role.STORE),
    "deliveries.close_flagged_delivery": AccessRule(role=Role.STORE),
    "deliveries.create_delivery": AccessRule(role=Role.STORE),
    "deliveries.list_*": AccessRule(role=Role.STORE),
    "deliveries.release_delivery_driver": AccessRule(role=Role.STORE),
    "deliveries.resend_delivery": AccessRule(role=Role.STORE),
    "stores.*": AccessRule(role=Role.STORE),
    "deliveries.*": AccessRule(role=Role.DRIVER),
    "dispatch.list_busy_areas": AccessRule(role=Role.DRIVER),
    "driver_photos.*": AccessRule(role=Role.DRIVER),
    "earnings.*": AccessRule(role=Role.DRIVER),
    "rides.*_offer": AccessRule(role=Role.DRIVER),
    "rides.acknowledge_destination": AccessRule(role=Role.DRIVER),
    "rides.arrive_at_pickup": AccessRule(role=Role.DRIVER),
    "rides.complete_ride": AccessRule(role=Role.DRIVER),
    "rides.drop_off_rider": AccessRule(role=Role.DRIVER),
    "rides.resume_ride": AccessRule(role=Role.DRIVER),
    "rides.submit_ride_pin": AccessRule(role=Role.DRIVER),
    "tracking.sign_out": AccessRule(),
    "tracking.*": AccessRule(role=Role.DRIVER),
    "*": AccessRule(),
}
SUCCESS_STATUSES = {
    "console.sign_in.*": {200, 302, 401},  # Most of them end at the sign-in page.
    "console.reject_unknown_path": {404},
    "*": {200, 201, 204, 302, 303},
}
ROLES_BY_EVENT = {"driver:location": Role.DRIVER}


def create_unrelated_user(role):
    user = create_user(roles=[role])
    if role == Role.DRIVER:
        add_driver_profile(user)
    if role == Role.STORE:
        create_store(user)
    if role == Role.COUNTER:
        add_counter_staff(create_store(), user)
    return user


def get_expected_error_statuses(route, sample):
    """Map each rejected role, or None for an anonymous caller, to the expected status."""
    if route.access_rule.allows_anonymous:
        return {}
    statuses = {None: 401}
    if sample.is_private:
        statuses |= dict.fromkeys(Role, 404)
    if route.access_rule.role:
        statuses |= dict.fromkeys(set(Role) - {route.access_rule.role}, 403)
    if route.endpoint == "applications.download_application_photo":
        del statuses[Role.REVIEWER]
    if route.endpoint == "gifts.scan_reservation":
        statuses[Role.COUNTER] = 409
    return statuses


def send_as_user(user, route, sample):
    """Return the status code, counting the console's redirect to its sign-in page as 401."""
    response = route.send_sample(route.create_client(user), sample)
    return 401 if response.location == "/console/sign-in" else response.status_code


def test_every_route_declares_expected_rule():
    declared_rules = {str(route): route.access_rule for route in list_routes()}

    assert declared_rules == {
        str(route): route.match_endpoint(EXPECTED_RULES) for route in list_routes()
    }


def test_every_route_serves_only_its_intended_caller(demo_map):
    users_by_role = {role: create_unrelated_user(role) for role in Role}
    unexpected_results = []

    for route in list_routes():
        sample = route.build_sample()
        for role, expected_status in get_expected_error_statuses(route, sample).items():
            status = send_as_user(users_by_role.get(role), route, sample)
            if status != expected_status:
                unexpected_results.append(f"{route} as {role or 'anonymous'}: {status}")
        status = send_as_user(sample.user, route, sample)
        if status not in route.match_endpoint(SUCCESS_STATUSES):
            unexpected_results.append(f"{route} as its intended caller: {status}")

    assert not unexpected_results, "\n".join(unexpected_results)


def test_every_link_route_rejects_unknown_token():
    path_values = {"token": generate_link_token()}

    statuses = {
        send_as_user(None, route, replace(route.build_sample(), path_values=path_values))
        for route in list_routes()
        if "token" in route.parameter_names
    }

    assert statuses == {404}


def test_every_link_page_sends_content_security_policy():
    responses = [
        route.send_sample(route.create_client(None), route.build_sample())
        for route in list_routes()
        if route.endpoint.startswith("pages.")
    ]

    assert {response.content_security_policy.default_src for response in responses} == {"'self'"}


def test_every_socket_event_has_expected_role():
    event_names = {name for handlers in socketio.server.handlers.values() for name in handlers}

    assert event_names - {"connect", "disconnect"} == set(ROLES_BY_EVENT)


@pytest.mark.parametrize("token", [None, "", "a.b.c", "\0", "\ud800", 7, [], {"sid": 1}], ids=ascii)
def test_socket_rejects_anonymous_caller(token, connect_socket):
    with pytest.raises(SocketConnectionError, match="unauthorized"):
        connect_socket(token)


@pytest.mark.parametrize(("event_name", "required_role"), ROLES_BY_EVENT.items())
def test_socket_event_rejects_each_other_role(event_name, required_role, connect_socket):
    for role in set(Role) - {required_role}:
        client = connect_socket(issue_token(create_user(roles=[role]))).client

        assert client.call(event_name, build_location(HAMRA))["error"]["code"] == "role_required"


def test_unrelated_driver_cannot_send_position_of_ride(connect_socket):
    ride = create_ride(state="in_progress")
    client = connect_socket(issue_token(create_driver())).client
    identifiers = {"rideId": str(ride.id), "driverId": str(ride.driver_id)}

    client.call("driver:location", build_location(HAMRA) | identifiers)

    assert ride.driver_position is None
