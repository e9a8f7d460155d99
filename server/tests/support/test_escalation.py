from unittest.mock import patch

import pytest

from dev.factories.accounts import create_reviewer
from dev.factories.support import create_alert
from dev.processes import wait_until
from tests.helpers.clock import advance_clock
from tests.helpers.outages import simulate_redis_outage
from zammour.business_settings.service import save_business_settings
from zammour.core.runtime.adapters import CodeDeliveryError, get_adapters
from zammour.core.storage.database import db
from zammour.support.escalation import escalate_overdue_alerts
from zammour.support.review import assign_alert

ON_CALL_PHONES = ["+96171000001", "+96171000002"]


@pytest.fixture(autouse=True)
def alert(app_context):
    save_business_settings(on_call_phones=ON_CALL_PHONES)
    return create_alert()


def escalate_after(seconds):
    db.session.commit()
    advance_clock(seconds=seconds)
    escalate_overdue_alerts()


def count_texts():
    return [len(get_adapters().code_sender.get_sent_texts(phone)) for phone in ON_CALL_PHONES]


def test_no_text_is_sent_in_first_minute():
    escalate_after(59)

    assert count_texts() == [0, 0]


def test_each_number_gets_one_text_after_a_minute():
    escalate_after(60)
    escalate_after(600)

    assert count_texts() == [1, 1]


def test_text_links_to_alert(alert):
    escalate_after(60)

    [text] = get_adapters().code_sender.get_sent_texts(ON_CALL_PHONES[0])
    assert text.endswith(f"/console/tickets/{alert.id}")


def test_assigned_alert_sends_no_text(alert):
    assign_alert(alert.id, create_reviewer())

    escalate_after(60)

    assert count_texts() == [0, 0]


def test_text_is_retried_after_gateway_failure():
    with patch.object(get_adapters().code_sender, "send_text", side_effect=CodeDeliveryError):
        escalate_after(60)

    escalate_after(60)

    assert count_texts() == [1, 1]


def test_texts_are_sent_while_redis_is_down(alert):
    alert.escalation_due_at = alert.created_at
    db.session.commit()

    with (
        simulate_redis_outage(),
        patch.object(get_adapters().code_sender, "send_text") as send_text,
    ):
        escalate_overdue_alerts()

    assert send_text.call_count == len(ON_CALL_PHONES)


def test_server_sends_texts_without_worker(server_url):
    db.session.commit()

    advance_clock(seconds=60)

    assert wait_until(lambda: count_texts() == [1, 1])
