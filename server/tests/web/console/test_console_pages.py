import re
from uuid import uuid4

import pytest
from sqlalchemy import update

from dev.factories.accounts import create_user
from dev.factories.applications import create_application
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import create_driver
from dev.factories.gifts import create_gift
from dev.factories.rides import create_flagged_ride, create_held_award, create_ride
from dev.factories.stores import create_store
from dev.factories.support import create_ticket
from dev.history.reviews import seed_reviews
from tests.helpers.clients import count_queries
from zammour.accounts.models import User
from zammour.applications.models import APPLICATION_ITEMS
from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.auth.access import Role
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.deliveries.models import DeliveryCancelReason, DeliveryState
from zammour.drivers.models import VehicleColour
from zammour.gifts.models import GiftIcon
from zammour.metering.measurement import DistanceMethod
from zammour.points.models import PointsReason
from zammour.rides.models import DistanceSource, RideState
from zammour.web.console import labels
from zammour.web.console.audit_display import ACTION_LABELS

SECTIONS = [
    "applications",
    "tickets",
    "flags",
    "holds",
    "rides",
    "deliveries",
    "drivers",
    "stores",
    "gifts",
    "users",
    "audit",
]


def create_row_in_each_section(text="Sample"):
    user = create_user(name=text)
    # A shared plate or licence would load the other applicants as duplicates, hiding lazy loads.
    number = user.phone[-6:]
    create_application(user, full_name=text, town=text, plate=f"M {number}", licence_number=number)
    create_ticket(body=text, ride=create_ride(rider=user))
    create_flagged_ride(create_driver(name=text))
    create_held_award(user)
    store = create_store(user, name=text)
    create_delivery(store=store)
    create_driver(name=text)
    create_gift(store).name = {"en": text, "ar": text}
    record_audit_entry(create_user(name=text), AuditAction.STORE_CREATED, store, user, name=text)


@pytest.mark.parametrize("section", SECTIONS)
def test_section_without_rows_shows_only_empty_state(console, section):
    page_text = console.get(f"/console/{section}?query=nobody").text

    assert page_text.count("empty-state") == 1
    assert "list-pane" not in page_text


@pytest.mark.parametrize("section", ["flags", "holds", "audit"])
def test_development_seed_fills_section(console, section):
    seed_reviews()

    assert "empty-state" not in console.get(f"/console/{section}").text


@pytest.mark.parametrize("section", SECTIONS)
def test_section_escapes_user_text(console, section):
    create_row_in_each_section("<b>Bold</b>")

    page_text = console.get(f"/console/{section}").text

    assert "&lt;b&gt;Bold" in page_text
    assert "<b>" not in page_text


@pytest.mark.parametrize("section", sorted(set(SECTIONS) - {"deliveries", "gifts"}))
def test_list_marks_suspended_person(console, reviewer, section):
    create_row_in_each_section()
    db.session.execute(update(User).where(User.id != reviewer.id).values(suspended_at=get_now()))

    list_text, _, _ = console.get(f"/console/{section}").text.partition("detail-pane")

    assert ">Suspended</span>" in list_text


@pytest.mark.parametrize("section", SECTIONS)
def test_section_query_count_is_constant(console, section):
    create_row_in_each_section()
    expected_count = count_queries(console, f"/console/{section}")

    for _ in range(3):
        create_row_in_each_section()

    assert count_queries(console, f"/console/{section}") == expected_count


@pytest.mark.parametrize("section", SECTIONS)
def test_section_shows_pending_counts(console, section):
    create_row_in_each_section()
    create_ticket()

    counts = re.findall(r'data-count="(\w+)">(\d+)', console.get(f"/console/{section}").text)

    assert counts == [("tickets", "2"), ("flags", "1"), ("applications", "1"), ("holds", "1")]


@pytest.mark.parametrize(
    "path",
    ["/console/unknown", f"/console/stores/{uuid4()}", "/console/audit?cursor=1"],
    ids=["route", "row", "cursor"],
)
def test_unknown_path_shows_html_error_page(console, path):
    response = console.get(path)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_error_page_of_failed_action_links_to_its_item(console):
    path = f"/console/users/{create_user().id}"

    response = console.post(f"{path}/suspend", data={"csrf_token": "outdated"})

    assert f'href="{path}">Try again' in response.text


def test_rate_limited_language_switch_shows_error_page(console, monkeypatch):
    monkeypatch.setattr(get_settings(), "requests_per_ip_per_minute", 1)
    console.get("/console/users")

    response = console.get("/console/users?lang=ar")

    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_page_policy_forbids_inline_and_foreign_code(console):
    policy = console.get("/console/users").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self';")
    assert not re.search(r"unsafe|http|\*", policy)


def test_page_follows_accept_language(console):
    response = console.get("/console/users", headers={"Accept-Language": "ar-LB,ar;q=0.9"})

    assert '<html lang="ar" dir="rtl">' in response.text


def test_language_choice_persists_across_pages(console):
    console.get("/console/users?lang=ar")

    assert "<h1>الهدايا</h1>" in console.get("/console/gifts").text


def test_unknown_language_is_ignored(console):
    assert '<html lang="en" dir="ltr">' in console.get("/console/users?lang=xx").text


@pytest.mark.parametrize(
    ("labels_by_value", "values"),
    [
        (labels.APPLICATION_ITEMS, APPLICATION_ITEMS),
        (ACTION_LABELS, AuditAction),
        (labels.DELIVERY_CANCEL_REASONS, DeliveryCancelReason),
        (labels.DELIVERY_STATES, DeliveryState),
        (labels.DISTANCE_METHODS, [*DistanceMethod, *DistanceSource]),
        (labels.POINTS_REASONS, PointsReason),
        (labels.GIFT_ICONS, GiftIcon),
        (labels.RIDE_STATES, RideState),
        (labels.ROLES, Role),
        (labels.VEHICLE_COLOURS, VehicleColour),
    ],
)
def test_every_value_has_label(labels_by_value, values):
    assert set(labels_by_value) == set(values)
