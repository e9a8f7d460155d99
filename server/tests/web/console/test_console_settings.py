import re

from tests.helpers.console import get_alerts, get_hidden_value, list_audit_entries
from zammour.business_settings.service import get_business_settings, save_business_settings

TARIFF_FIELDS = {
    "base_fare_lbp": "60,000",
    "fare_per_km_lbp": "40000",
    "minimum_fare_lbp": "100000",
    "fare_rounding_lbp": "5000",
    "fare_cap_percent": "130",
    "distance_rounding_meters": "100",
}


def test_saved_tariff_is_audited_with_old_and_new_value(console):
    console.submit_form("/console/settings/tariff", TARIFF_FIELDS)

    [entry] = list_audit_entries()
    assert get_business_settings().base_fare_lbp == 60_000
    assert entry.details["changes"] == {"base_fare_lbp": [50_000, 60_000]}


def test_audit_log_shows_old_and_new_value(console):
    console.submit_form("/console/settings/rate", {"lbp_per_usd": ""})

    page_text = re.sub("<[^>]+>", "", console.get("/console/audit").text)

    assert "LBP per dollar: from 89,500 to none" in page_text


def test_preview_prices_unsaved_tariff(console):
    page_text = console.get("/console/settings/sample-fares", query_string=TARIFF_FIELDS).text

    assert re.findall(r">([^<>]+)</td>", page_text)[-3:] == ["10.0 km", "450,000", "460,000"]


def test_outdated_form_is_rejected(console):
    checksum = get_hidden_value(console.get("/console/settings"), "checksum")
    save_business_settings(fare_per_km_lbp=45_000)

    response = console.submit_form(
        "/console/settings/tariff", TARIFF_FIELDS | {"checksum": checksum}
    )

    assert (response.status_code, get_business_settings().fare_per_km_lbp) == (409, 45_000)


def test_phones_are_normalized(console):
    fields = {"support_phone": "01 654 321", "on_call_phones": "70 111 222\n\n٠٣١٢٣٤٥٦, 70111222"}

    console.submit_form("/console/settings/phones", fields)

    settings = get_business_settings()
    assert settings.support_phone == "+9611654321"
    assert settings.on_call_phones == ["+96170111222", "+9613123456"]


def test_invalid_on_call_phone_is_rejected(console):
    response = console.submit_form("/console/settings/phones", {"on_call_phones": "70 111 222\n12"})

    assert get_alerts(response) == ["Check the phone number."]


def test_pause_requires_message_in_both_languages(console):
    fields = {"is_paused": "y", "message_en": "Back at 6.", "message_ar": ""}

    response = console.submit_form("/console/settings/pause", fields)

    assert get_alerts(response) == ["Fill in this field."]


def test_switching_pause_off_resumes_bookings(console):
    save_business_settings(pause_message={"en": "Back at 6.", "ar": "نعود عند السادسة."})

    console.submit_form("/console/settings/pause", {"message_en": "Back at 6."})

    assert get_business_settings().pause_message is None
