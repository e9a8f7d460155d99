"""Store whether a chat message's recipient has read it."""

import sqlalchemy as sa
from alembic import op

revision = "a3d25f8c60be"
down_revision = "4c71e9b05d38"


def upgrade() -> None:
    op.add_column(
        "messages", sa.Column("is_read", sa.Boolean(), server_default="false", nullable=False)
    )


def downgrade() -> None:
    op.drop_column("messages", "is_read")
