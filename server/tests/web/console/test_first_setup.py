from dev.factories.applications import create_application
from tests.helpers.console import create_console_client
from zammour.core.storage.transactions import get_row
from zammour.gifts.catalogue import list_gifts
from zammour.stores.models import Store
from zammour.stores.service import list_counter_staff


def test_command_and_console_set_up_empty_database(app):
    app.test_cli_runner().invoke(args=["reviewers", "grant", "71 234 567"])
    console = create_console_client()
    console.sign_in("+96171234567")
    console.load_csrf_token()  # Sign-in replaces the token.

    store_fields = {"name": "Port Bakery", "owner_phone": "70111222", "location": "34.43, 35.84"}
    console.submit_form("/console/stores/new", {**store_fields, "is_gift_pickup": "y"})
    store = get_row(Store)
    console.submit_form(f"/console/stores/{store.id}/staff", {"phone": "70333444"})
    gift_fields = {
        "name_en": "Cup",
        "name_ar": "كوب",
        "cost_points": 100,
        "stock": 5,
        "shown_stock": 0,
        "icon": "cup",
    }
    console.submit_form(
        "/console/gifts/new", {**gift_fields, "store_ids": store.id, "is_listed": "y"}
    )
    application = create_application()
    approval_path = f"/console/applications/{application.id}/approve"
    console.submit_form(approval_path, {"version": application.version})

    assert [user.phone for user in list_counter_staff(store)] == ["+96170333444"]
    assert [gift.stores for gift in list_gifts()] == [[store]]
    assert "driver" in application.user.roles


def test_grant_command_refuses_invalid_phone(app):
    result = app.test_cli_runner().invoke(args=["reviewers", "grant", "12"])

    assert result.exit_code == 2
    assert "Invalid value for PHONE" in result.output
