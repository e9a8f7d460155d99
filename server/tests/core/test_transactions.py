from sqlalchemy import select

from zammour.core.storage.database import db
from zammour.core.storage.transactions import run_after_commit


def register_callback():
    calls = []
    run_after_commit(lambda: calls.append("called"))
    return calls


def test_callback_runs_once_after_commit():
    calls = register_callback()

    db.session.commit()
    db.session.commit()

    assert calls == ["called"]


def test_callback_is_discarded_by_rollback():
    calls = register_callback()

    db.session.rollback()
    db.session.commit()

    assert calls == []


def test_callback_does_not_run_when_savepoint_is_released():
    calls = register_callback()

    db.session.begin_nested().commit()

    assert calls == []


def test_callback_can_run_sql():
    results = []
    run_after_commit(lambda: results.append(db.session.scalar(select(1))))

    db.session.commit()

    assert results == [1]
