"""Index users for search."""

import sqlalchemy as sa
from alembic import op

revision = "58a6a938a23c"
down_revision = "1a1601c502c2"


def upgrade() -> None:
    op.create_index(
        "ix_users_search",
        "users",
        [
            sa.literal_column(
                "to_tsvector('simple', "
                "translate(coalesce(name, '') || replace(phone, '+', ' '), "
                "'أإآىة\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652', 'ااايه'))"
            )
        ],
        unique=False,
        postgresql_using="gin",
    )


def downgrade() -> None:
    op.drop_index("ix_users_search", table_name="users", postgresql_using="gin")
