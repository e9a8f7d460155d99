"""Index tickets by state."""

import sqlalchemy as sa
from alembic import op

revision = "c41e7b09d2f6"
down_revision = "58a6a938a23c"


def upgrade() -> None:
    op.create_index("ix_tickets_state_created_at_id", "tickets", ["state", "created_at", "id"])
    op.create_index(
        "ix_tickets_open",
        "tickets",
        [sa.text("(NOT is_urgent)"), "created_at", "id"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index("ix_tickets_state_is_urgent_created_at_id", table_name="tickets")


def downgrade() -> None:
    op.create_index(
        "ix_tickets_state_is_urgent_created_at_id",
        "tickets",
        ["state", "is_urgent", "created_at", "id"],
    )
    op.drop_index("ix_tickets_open", table_name="tickets")
    op.drop_index("ix_tickets_state_created_at_id", table_name="tickets")
