"""Texts the on-call numbers about alerts that no reviewer has taken."""

import logging
import time
from datetime import timedelta
from typing import NoReturn

from celery import shared_task
from flask import Flask
from sqlalchemy import update

from zammour.business_settings.service import get_business_settings
from zammour.core.http.error_handlers import OUTAGE_ERRORS, log_outage
from zammour.core.runtime.adapters import CodeDeliveryError, get_adapters
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.dispatch.link_tokens import build_public_url
from zammour.support.models import Ticket

ESCALATION_DELAY = timedelta(seconds=60)
RETRY_DELAY = timedelta(seconds=60)
CHECK_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


@shared_task
def escalate_overdue_alerts() -> None:
    """Text the on-call phones. If no text is accepted, the alerts are due after RETRY_DELAY."""
    now = get_now()
    statement = (
        update(Ticket)
        .where(Ticket.escalation_due_at <= now)
        .values(escalation_due_at=now + RETRY_DELAY)
        .returning(Ticket.id)
    )
    ticket_ids = db.session.scalars(statement).all()
    if not ticket_ids:
        return
    phones = get_business_settings().on_call_phones
    db.session.commit()  # Releases the connection before SMTP.

    url = build_public_url(f"/console/tickets/{ticket_ids[0]}")
    results = [
        _send_text(phone, f"Zammour: nobody has taken a safety alert. {url}") for phone in phones
    ]
    if any(results):
        is_escalated = Ticket.id.in_(ticket_ids)
        db.session.execute(update(Ticket).where(is_escalated).values(escalation_due_at=None))
    else:
        logger.warning("Alert %s reached none of %d on-call numbers", ticket_ids[0], len(phones))


def run_escalation_loop(app: Flask) -> NoReturn:
    """Run the task in a server process too, so that it needs neither the worker nor Redis."""
    task = app.extensions["celery"].tasks[escalate_overdue_alerts.name]
    while True:
        time.sleep(CHECK_INTERVAL_SECONDS)
        try:
            task()
        except OUTAGE_ERRORS as error:
            log_outage(error)
        except Exception:
            logger.exception("Alert escalation failed")


def _send_text(phone: str, body: str) -> bool:
    try:
        get_adapters().code_sender.send_text(phone, body)
    except CodeDeliveryError:
        return False
    return True
