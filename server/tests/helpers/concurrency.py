from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event

from flask import current_app
from sqlalchemy import event, text

from dev.processes import wait_until
from zammour.core.storage.database import db

LOCK_WAIT_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_concurrently(functions):
    """Start `functions` at the same moment, one thread each, and return their results in order.

    The functions make requests with `create_client` clients. They must not read ORM attributes,
    because the test's session belongs to the test's thread.
    """
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    db.session.commit()
    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(call_after_barrier, functions))
    db.session.expire_all()
    return results


def run_overlapping(first_function, second_function):
    """Like run_concurrently, but in a fixed order.

    The first function runs up to its commit, which is blocked until the second function has
    returned or is waiting for a lock.
    """
    is_committing, may_commit = Event(), Event()

    def block_commit(_connection):
        is_committing.set()
        may_commit.wait()

    db.session.commit()
    event.listen(db.engine, "commit", block_commit, once=True)
    with ThreadPoolExecutor() as executor:
        try:
            first_future = executor.submit(first_function)
            wait_until(is_committing.is_set)
            second_future = executor.submit(second_function)
            wait_until(lambda: second_future.done() or count_lock_waits())
        finally:
            may_commit.set()
    db.session.expire_all()
    return first_future.result(), second_future.result()


def count_lock_waits():
    # A transaction sees one snapshot of pg_stat_activity, so each call needs a new one.
    with db.engine.connect() as connection:
        return connection.scalar(LOCK_WAIT_COUNT)


def prepare_transaction(function, *arguments):
    """Return a function that calls `function` in a transaction of its own, on any thread."""
    app_context = current_app.app_context()

    def call_and_commit():
        with app_context:
            function(*arguments)
            db.session.commit()

    return call_and_commit
