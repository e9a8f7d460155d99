"""Row operations within the current transaction, and work deferred until it commits."""

import logging
from collections.abc import Callable

from flask import Response, current_app, g
from sqlalchemy import ColumnElement, Select, event, func, select
from sqlalchemy.orm import Session, SessionTransaction

from zammour.core.errors import NotFoundError
from zammour.core.http.request_logging import get_request_id
from zammour.core.storage.database import Base, db

CALLBACKS_KEY = "after_commit_callbacks"

logger = logging.getLogger(__name__)


def insert_row[RowT: Base](row: RowT) -> RowT:
    """Insert `row` at once, so that its defaults are set and its constraints are checked."""
    db.session.add(row)
    db.session.flush()
    return row


def get_row[RowT: Base](model: type[RowT], *conditions: ColumnElement[bool]) -> RowT:
    """Return the row of `model` that matches `conditions`, or raise NotFoundError."""
    return _require_row(model, db.session.scalar(select(model).where(*conditions)))


def count_rows(model: type[Base], *conditions: ColumnElement[bool]) -> int:
    return db.session.scalars(select(func.count()).select_from(model).where(*conditions)).one()


def lock_row[RowT: Base](model: type[RowT], *conditions: ColumnElement[bool]) -> RowT:
    """Like get_row, but reload the row and lock it until the transaction ends."""
    return _require_row(model, db.session.scalar(select_for_update(model).where(*conditions)))


def select_for_update[RowT: Base](model: type[RowT], *, skip_locked: bool = False) -> Select[RowT]:
    """Start a statement that reloads and locks its rows.

    The lock is FOR NO KEY UPDATE, so it does not block inserts that reference a row.
    """
    return (
        select(model)
        .with_for_update(of=model, key_share=True, skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )


def _require_row[RowT: Base](model: type[RowT], row: RowT | None) -> RowT:
    if row is None:
        raise NotFoundError("not_found", f"No matching {model.__name__} exists")
    return row


def has_open_session() -> bool:
    """Check without creating a session, which any other use of `db.session` would do."""
    return db.session.registry.has()


def commit_open_session() -> None:
    if has_open_session():
        db.session.commit()


def finish_request_transaction(response: Response) -> Response:
    """Commit after a successful response, and roll back after an error response."""
    if response.status_code < 400:
        commit_open_session()
    else:
        db.session.rollback()
    return response


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction commits."""
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(CALLBACKS_KEY, []):
        try:
            _call_in_new_context(callback)
        except Exception:
            # The data is committed, so the request succeeds. Clients refetch missed events, and
            # periodic tasks cover missed countdowns.
            logger.exception("After-commit callback failed")


def _call_in_new_context(callback: Callable[[], object]) -> None:
    """Give `callback` a session of its own, because the committed one cannot run SQL yet."""
    request_id = get_request_id()
    with current_app.app_context():
        g.request_id = request_id
        callback()


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)
