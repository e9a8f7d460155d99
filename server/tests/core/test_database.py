from sqlalchemy import text

from zammour.core.storage.database import db


def test_jit_stays_off_after_rollback():
    with db.engine.connect() as connection:
        connection.invalidate()
    with db.engine.connect() as connection:
        connection.execute(text("SELECT 1"))
        connection.rollback()

        assert connection.scalar(text("SHOW jit")) == "off"
