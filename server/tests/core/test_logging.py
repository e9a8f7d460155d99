import logging
from unittest.mock import Mock

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from dev.factories.accounts import create_user
from dev.factories.gifts import create_reservation
from dev.factories.rides import create_ride
from tests.helpers.clients import create_client
from tests.helpers.trips import post_as_driver
from zammour.accounts.sessions import issue_token
from zammour.core.runtime.adapters import get_adapters
from zammour.core.runtime.log_format import RedactingFormatter
from zammour.core.storage.database import db
from zammour.dispatch.link_tokens import generate_link_token
from zammour.gifts.models import Reservation
from zammour.rides import sharing

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def production_log_format(caplog):
    caplog.set_level(logging.INFO)
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingFormatter())
    yield
    caplog.handler.setFormatter(original_formatter)


def fetch_request_id(**headers):
    return create_client().get("/config", headers=headers).headers["X-Request-ID"]


def test_each_request_gets_new_id():
    assert fetch_request_id() != fetch_request_id()


def test_request_id_of_proxy_is_logged(caplog):
    fetch_request_id(**{"X-Request-ID": "a" * 32})

    assert f"[{'a' * 32}] zammour.access: GET /config 200" in caplog.text


def test_malformed_request_id_is_replaced():
    assert fetch_request_id(**{"X-Request-ID": "] ERROR [another"}).isalnum()


def test_task_logs_id_of_request_that_enqueued_it(caplog, monkeypatch):
    monkeypatch.setattr(get_adapters().push_sender, "send", lambda *_: logger.info("Sent"))
    ride = create_ride(rider=create_user(push_token="device-1"))

    request_id = post_as_driver(ride, "accept").headers["X-Request-ID"]

    assert f"[{request_id}] {__name__}: Sent" in caplog.text


def test_successful_health_check_is_not_logged(caplog):
    create_client().get("/health")

    assert caplog.text == ""


def test_unhandled_exception_is_logged_without_link_token(caplog, monkeypatch):
    monkeypatch.setattr(sharing, "get_shared_ride", Mock(side_effect=ZeroDivisionError))
    token = generate_link_token()

    create_client().get(f"/shared-trips/{token}")

    assert "ZeroDivisionError" in caplog.text
    assert token not in caplog.text


def test_session_token_is_redacted(caplog):
    logger.error("Rejected %s", issue_token(create_user()))

    assert caplog.text.endswith("Rejected [redacted]\n")


def test_database_error_is_logged_without_row_values(caplog):
    qr_token = create_reservation().qr_token
    create_reservation()
    with pytest.raises(IntegrityError) as failure:
        db.session.execute(update(Reservation).values(qr_token=qr_token))

    logger.error("Update failed", exc_info=failure.value)

    assert "uq_reservations_qr_token" in caplog.text
    assert qr_token not in caplog.text
