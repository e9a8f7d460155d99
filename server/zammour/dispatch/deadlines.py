from collections.abc import Callable, Iterable, Sequence
from typing import Any

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import defer, selectinload

from zammour.core.storage.database import Entity, db
from zammour.core.storage.transactions import select_for_update

type DueAction = Callable[[], None]


def fetch_open_rows[JobT: Entity](
    model: type[JobT], *conditions: ColumnElement[bool]
) -> Sequence[JobT]:
    """Return the unfinished rides or orders that match `conditions`, with their drivers."""
    columns: Any = model  # Ride and DeliveryOrder declare these, in packages above this one.
    routes = (columns.trip, columns.approach, columns.reroute)
    statement = select(model).where(columns.ended_at.is_(None), *conditions)
    return db.session.scalars(
        statement.options(selectinload(columns.driver), *map(defer, routes))
    ).all()


def run_due_actions[JobT: Entity](
    model: type[JobT], jobs: Iterable[JobT], find_due_action: Callable[[JobT], DueAction | None]
) -> None:
    """Lock each of `jobs` for which an action is due, and run the action if it is still due.

    A job that another transaction has locked is left to the next call. Waiting for it could
    deadlock, and a read that finds nothing due takes no lock at all.
    """
    due_ids = [job.id for job in jobs if find_due_action(job)]
    if not due_ids:
        return
    statement = select_for_update(model, skip_locked=True).where(model.id.in_(due_ids))
    for job in db.session.scalars(statement).all():
        if run_action := find_due_action(job):
            run_action()
