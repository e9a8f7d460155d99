from unittest.mock import patch

import pytest

from tests.helpers.clients import create_client
from zammour.core.runtime.adapters import CodeDeliveryError, get_adapters
from zammour.core.runtime.config import get_settings

LEBANESE_PHONES = ["+96171000001", "+96171000002", "+96171000003"]
FRENCH_PHONES = ["+33612345671", "+33612345672", "+33612345673"]
ADDRESSES = ["192.0.2.1", "192.0.2.2", "192.0.2.3"]


def request_codes(phones, addresses):
    return [
        create_client()
        .post("/auth/code", json={"phone": phone}, environ_overrides={"REMOTE_ADDR": address})
        .status_code
        for phone, address in zip(phones, addresses, strict=True)
    ]


@pytest.mark.parametrize("phones", [LEBANESE_PHONES, FRENCH_PHONES])
def test_overall_limit_spans_addresses(phones, monkeypatch):
    monkeypatch.setattr(get_settings(), "codes_per_day", 2)

    assert request_codes(phones, ADDRESSES) == [200, 200, 429]


def test_foreign_limit_does_not_affect_lebanese_numbers(monkeypatch):
    monkeypatch.setattr(get_settings(), "foreign_codes_per_day", 1)

    assert request_codes([*FRENCH_PHONES[:2], LEBANESE_PHONES[0]], ADDRESSES) == [200, 429, 200]


def test_one_address_gets_a_fifth_of_daily_limit(monkeypatch):
    monkeypatch.setattr(get_settings(), "codes_per_day", 5)

    assert request_codes(LEBANESE_PHONES, [ADDRESSES[0], *ADDRESSES[:2]]) == [200, 429, 200]


@pytest.mark.parametrize("phones", [LEBANESE_PHONES, FRENCH_PHONES])
def test_failed_sends_do_not_count(phones, monkeypatch):
    monkeypatch.setattr(get_settings(), "codes_per_day", 2)
    with patch.object(get_adapters().code_sender, "send", side_effect=CodeDeliveryError):
        request_codes(phones, ADDRESSES)

    assert request_codes(phones, ADDRESSES) == [200, 200, 429]


def test_rejected_foreign_code_does_not_count_towards_overall_limit(monkeypatch):
    monkeypatch.setattr(get_settings(), "codes_per_day", 2)
    monkeypatch.setattr(get_settings(), "foreign_codes_per_day", 1)

    assert request_codes([*FRENCH_PHONES[:2], LEBANESE_PHONES[0]], ADDRESSES) == [200, 429, 200]
