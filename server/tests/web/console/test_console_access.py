import re
from uuid import uuid4

import pytest
from flask import Flask

from dev.factories.accounts import create_user
from tests.helpers.clients import create_client, get_error
from tests.helpers.console import create_console_client
from zammour.core.auth.access import Role
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.web.console.routes import blueprint


def build_path(rule):
    """Fill each `any` parameter with its first choice, and each other one with a UUID."""
    return re.sub(r"<(?:any\((\w+))?[^>]*>", lambda match: match[1] or str(uuid4()), rule)


@pytest.fixture
def protected_requests(app):
    """The method and a path of every console route but the sign-in pages."""
    return [
        (method, build_path(rule.rule))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/console") and not rule.rule.startswith("/console/sign-in")
        for method in rule.methods & {"GET", "POST"}
    ]


def test_every_route_redirects_anonymous_visitor_to_sign_in(protected_requests):
    client = create_console_client()

    locations = {client.open(path, method=method).location for method, path in protected_requests}

    assert locations == {"/console/sign-in"}


def test_every_route_rejects_session_without_reviewer_role(protected_requests):
    user = create_user(roles=[Role.DRIVER, Role.STORE, Role.COUNTER])

    status_codes = {
        create_console_client(user).open(path, method=method).status_code
        for method, path in protected_requests
    }

    assert status_codes == {403}


def test_every_post_requires_csrf_token(console, protected_requests):
    paths = [path for method, path in protected_requests if method == "POST"]

    assert {console.post(path).status_code for path in [*paths, "/console/sign-in"]} == {400}


def test_sign_out_revokes_copied_cookie(console):
    cookie = console.get_cookie("console_session", path="/console")

    console.submit_form("/console/sign-out")

    console.set_cookie(cookie.key, cookie.value, path="/console")
    assert console.get("/console/users").location == "/console/sign-in"


def test_suspension_ends_session(reviewer, console):
    reviewer.suspended_at = get_now()

    assert console.get("/console/users").location == "/console/sign-in"


def test_bearer_token_does_not_open_console(reviewer):
    assert create_client(reviewer).get("/console/users").location == "/console/sign-in"


def test_cookie_does_not_authorize_api(console):
    assert get_error(console.get("/me")) == (401, "unauthorized")


def test_cookie_is_secure_when_public_url_is_https():
    https_app = Flask(__name__)
    https_app.extensions["settings"] = get_settings().model_copy(
        update={"public_url": "https://zammour.example"}
    )

    https_app.register_blueprint(blueprint)

    assert https_app.config["SESSION_COOKIE_SECURE"]


def test_form_is_accepted_over_https_with_origin_only_referrer(console):
    response = console.post(
        "https://localhost/console/sign-out",
        data={"csrf_token": console.csrf_token},
        headers={"Referer": "https://localhost/"},
    )

    assert response.status_code == 302
