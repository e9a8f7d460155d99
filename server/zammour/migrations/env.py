"""Alembic environment. Flask-Migrate runs it in an application context."""

from alembic import context

from zammour.core.storage.database import db, metadata

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
