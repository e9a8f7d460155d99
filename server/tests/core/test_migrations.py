from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from zammour.core.storage.database import db, metadata


def test_migrations_match_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, metadata) == []
