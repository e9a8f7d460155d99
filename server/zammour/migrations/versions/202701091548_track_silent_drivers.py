"""Store a job's silent driver, an order's former couriers, and when it was sent again."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "7d2f9a41c6b8"
down_revision = "b93c6e1f4a07"

JOB_TABLE_NAMES = ("rides", "delivery_orders")


def upgrade() -> None:
    for table_name in JOB_TABLE_NAMES:
        op.add_column(table_name, sa.Column("driver_silent_since", sa.DateTime(timezone=True)))
        op.add_column(
            table_name,
            sa.Column("is_flagged", sa.Boolean(), nullable=False, server_default="false"),
        )
    op.add_column(
        "delivery_orders",
        sa.Column("unassignments", postgresql.JSONB(), nullable=False, server_default="[]"),
    )
    op.add_column("delivery_orders", sa.Column("resent_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("delivery_orders", "resent_at")
    op.drop_column("delivery_orders", "unassignments")
    for table_name in JOB_TABLE_NAMES:
        op.drop_column(table_name, "is_flagged")
        op.drop_column(table_name, "driver_silent_since")
