from unittest.mock import Mock

import jwt
import pytest
from redis import RedisError

from dev.factories.accounts import create_user
from tests.helpers.clients import create_client, get_error
from tests.helpers.outages import simulate_redis_outage
from zammour.accounts.sessions import revoke_user_sessions
from zammour.core.http.rate_limits import limiter
from zammour.core.runtime.config import get_settings


@pytest.fixture(autouse=True)
def limits_of_two_requests(app_context, monkeypatch):
    monkeypatch.setattr(get_settings(), "requests_per_user_per_minute", 2)
    monkeypatch.setattr(get_settings(), "requests_per_ip_per_minute", 2)


@pytest.fixture
def trusted_proxy(app, monkeypatch):
    monkeypatch.setattr(app.wsgi_app, "x_for", 1)


def get_statuses(*forwarded_addresses):
    return [
        create_client().get("/config", headers={"X-Forwarded-For": addresses}).status_code
        for addresses in forwarded_addresses
    ]


def exhaust_limit(client):
    client.get("/me")
    client.get("/rides")


def test_user_limit_spans_routes_and_sessions():
    user = create_user()
    exhaust_limit(create_client(user))

    assert get_error(create_client(user).get("/gifts")) == (429, "rate_limited")


@pytest.mark.parametrize("path", ["/me", "/config", "/tickets"])
def test_revoked_token_does_not_count_against_its_user(path):
    user = create_user()
    revoked_client = create_client(user)
    revoke_user_sessions(user)

    for _ in range(2):
        revoked_client.get(path)

    assert create_client(user).get(path).status_code == 200


@pytest.mark.parametrize("path", ["/me", "/tickets"])
def test_revoked_token_is_limited(path):
    user = create_user()
    revoked_client = create_client(user)
    revoke_user_sessions(user)

    statuses = [revoked_client.get(path).status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


def test_alert_is_accepted_after_other_routes_exhaust_limit():
    client = create_client(create_user())
    exhaust_limit(client)

    assert client.post("/alerts").status_code == 201


def test_ticket_request_tries_redis_once_while_it_is_down():
    client = create_client(create_user())

    with simulate_redis_outage() as execute_command:
        response = client.get("/tickets")

    assert (response.status_code, execute_command.call_count) == (200, 1)


def test_alert_is_accepted_when_redis_fails_after_session_count(monkeypatch):
    monkeypatch.setattr(limiter.limiter, "hit", Mock(side_effect=[True, RedisError]))

    assert create_client(create_user()).post("/alerts").status_code == 201


def test_429_response_has_retry_after_header():
    exhaust_limit(create_client())

    assert 1 <= int(create_client().get("/config").headers["Retry-After"]) <= 62


def test_users_at_one_address_have_separate_limits():
    exhaust_limit(create_client())
    exhaust_limit(create_client(create_user()))

    assert create_client(create_user()).get("/me").status_code == 200


def test_token_with_wrong_signature_does_not_count_against_its_user():
    user = create_user()
    exhaust_limit(create_client(token=jwt.encode({"sub": str(user.id)}, b"k" * 32)))

    assert create_client(user).get("/me").status_code == 200


def test_clients_behind_proxy_have_separate_limits(trusted_proxy):
    statuses = get_statuses("192.0.2.1", "192.0.2.1", "192.0.2.1", "192.0.2.2")

    assert statuses == [200, 200, 429, 200]


def test_only_address_appended_by_proxy_counts(trusted_proxy):
    statuses = get_statuses(*(f"198.51.100.{index}, 192.0.2.1" for index in range(3)))

    assert statuses == [200, 200, 429]


def test_forwarded_address_is_ignored_without_trusted_proxy():
    assert get_statuses("192.0.2.1", "192.0.2.2", "192.0.2.3") == [200, 200, 429]


def test_health_check_is_exempt():
    exhaust_limit(create_client())

    assert create_client().get("/health").status_code == 200
