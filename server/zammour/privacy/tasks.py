"""Retention: traces, customers, documents and expired rows are deleted after their periods."""

from datetime import datetime, timedelta
from functools import partial

from celery import shared_task
from sqlalchemy import delete

from zammour.accounts.models import AuthSession, SignInCode, SocketConnection
from zammour.applications.retention import delete_documents_before
from zammour.core.http.models import IdempotencyRecord
from zammour.core.realtime.events import socketio
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.transactions import run_after_commit
from zammour.deliveries.retention import anonymize_deliveries_before
from zammour.dispatch.offers import delete_closed_offers_before
from zammour.metering.traces import delete_fixes_before
from zammour.rides.quote_models import QuotedTariff
from zammour.rides.retention import erase_booking_details_before, erase_driven_paths_before
from zammour.support.alerts import erase_alert_positions_before


@shared_task
def delete_expired_traces() -> None:
    cutoff = get_now() - timedelta(days=get_settings().trace_retention_days)
    delete_fixes_before(cutoff)
    erase_driven_paths_before(cutoff)
    erase_alert_positions_before(cutoff)


@shared_task
def delete_expired_documents() -> None:
    delete_documents_before(get_now() - timedelta(days=get_settings().document_retention_days))


@shared_task
def erase_expired_customers() -> None:
    cutoff = get_now() - timedelta(days=get_settings().customer_retention_days)
    anonymize_deliveries_before(cutoff)
    erase_booking_details_before(cutoff)


@shared_task
def delete_expired_rows() -> None:
    cutoff = get_now() - timedelta(days=get_settings().expired_row_retention_days)
    _disconnect_sockets_before(cutoff)
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < cutoff))
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < cutoff))
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))
    db.session.execute(delete(QuotedTariff).where(QuotedTariff.expires_at < get_now()))
    delete_closed_offers_before(cutoff)


def _disconnect_sockets_before(cutoff: datetime) -> None:
    """Delete the rows that a killed server process leaves behind.

    A socket that is still open is disconnected, because revocation cannot find it without its row.
    """
    statement = delete(SocketConnection).where(SocketConnection.created_at < cutoff)
    for socket_id in db.session.scalars(statement.returning(SocketConnection.socket_id)):
        run_after_commit(partial(socketio.server.disconnect, socket_id))
