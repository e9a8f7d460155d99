import pytest

from dev.factories.accounts import create_reviewer, create_user
from dev.factories.applications import approve_application, create_application
from dev.factories.stores import create_counter_staff, create_store
from dev.osm_writer import write_extract
from tests.helpers.console import get_alerts, list_audit_entries
from tests.helpers.maps import build_road
from tests.helpers.routes import list_routes
from zammour.audit.models import AuditAction
from zammour.audit.service import record_audit_entry
from zammour.core.runtime.clock import get_now
from zammour.web.console.audit_display import list_changes

ROAD = build_road((0, 0), (1000, 0))
OUTDATED_MESSAGE = "The status has changed, so this is no longer possible."


def has_old_and_new_values(entry):
    changes = list_changes(entry)
    return bool(changes) and all(change.old_text != change.new_text for change in changes)


def test_every_post_is_audited_with_old_and_new_values(demo_map):
    unaudited_routes = []

    for route in list_routes():
        if route.is_console and route.method == "POST" and ".sign_in." not in route.endpoint:
            sample = route.build_sample()
            previous_entries = set(list_audit_entries())
            route.send_sample(route.create_client(sample.user), sample)
            entries = set(list_audit_entries()) - previous_entries
            if not (entries and all(map(has_old_and_new_values, entries))):
                unaudited_routes.append(str(route))

    assert unaudited_routes == []


def test_every_command_is_audited_with_old_and_new_values(app, import_ways, tmp_path):
    import_ways(ROAD)
    write_extract(tmp_path / "new.osm.pbf", [ROAD])
    arguments_by_command = {"grant": ["71 234 567"], "import": [str(tmp_path / "new.osm.pbf")]}
    commands = [
        [group_name, name, *arguments_by_command.get(name, [])]
        for group_name, group in app.cli.commands.items()
        for name, command in group.commands.items()
        if command.callback.__module__.startswith("zammour.")
    ]

    for command in commands:
        app.test_cli_runner().invoke(args=command)

    assert len(list(filter(has_old_and_new_values, list_audit_entries()))) == len(commands) > 0


def test_new_store_is_audited_without_phone_numbers(console):
    fields = {"owner_phone": "71 234 567", "public_phone": "01 345 678"}

    console.submit_form(
        "/console/stores/new", fields | {"name": "Port Bakery", "location": "34.4367, 35.8497"}
    )

    [entry] = list_audit_entries()
    assert entry.details["changes"] == {
        "name": [None, "Port Bakery"],
        "owner_id": [None, str(entry.affected_user_id)],
        "public_phone": [None, "…678"],
        "location": [None, "34.4367, 35.8497"],
        "is_gift_pickup": [None, False],
    }


def test_moved_staff_member_is_audited_with_both_stores(console):
    user = create_counter_staff(create_store(name="Port Bakery"))
    store = create_store(name="Cedar Books")

    console.submit_form(f"/console/stores/{store.id}/staff", {"phone": user.phone})

    [entry] = list_audit_entries()
    assert entry.details["changes"] == {"counter_store": ["Port Bakery", "Cedar Books"]}


def test_adding_current_staff_member_is_not_audited(console):
    store = create_store()
    user = create_counter_staff(store)

    console.submit_form(f"/console/stores/{store.id}/staff", {"phone": user.phone})

    assert list_audit_entries() == []


def test_unchanged_settings_are_not_audited(console):
    console.submit_form("/console/settings/rate", {"lbp_per_usd": "89,500"})

    assert list_audit_entries() == []


@pytest.mark.parametrize("action", ["reinstate", "roles/reviewer/grant", "roles/driver/revoke"])
def test_action_from_outdated_user_page_is_rejected(console, action):
    response = console.submit_form(f"/console/users/{create_reviewer().id}/{action}")

    assert (get_alerts(response), list_audit_entries()) == ([OUTDATED_MESSAGE], [])


def test_second_suspension_is_rejected(console):
    user = create_user(suspended_at=get_now())

    response = console.submit_form(f"/console/users/{user.id}/suspend")

    assert (get_alerts(response), list_audit_entries()) == ([OUTDATED_MESSAGE], [])


def test_reactivation_of_active_driver_is_rejected(console):
    application = approve_application(create_application())

    response = console.submit_form(f"/console/applications/{application.id}/reactivate")

    assert (get_alerts(response), list_audit_entries()) == ([OUTDATED_MESSAGE], [])


def test_audit_log_of_one_account_omits_other_accounts(console, reviewer):
    users = [create_user(), create_user()]
    for user in users:
        record_audit_entry(reviewer, AuditAction.USER_SUSPENDED, user, user)

    page = console.get(f"/console/audit?user_id={users[0].id}").text

    assert [str(user.id) in page for user in users] == [True, False]


@pytest.mark.parametrize(
    "action", sorted(set(AuditAction) - {AuditAction.SETTINGS_UPDATED, AuditAction.MAP_IMPORTED})
)
def test_audit_log_links_to_subject(console, reviewer, action):
    subject = create_user()
    record_audit_entry(reviewer, action, subject)

    assert console.get("/console/audit").text.count(f's/{subject.id}"') == 1
