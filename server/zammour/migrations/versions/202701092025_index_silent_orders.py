"""Index the orders with a silent driver, whose flags every console page counts."""

import sqlalchemy as sa
from alembic import op

revision = "e41a96b0d7c5"
down_revision = "c82d5f1e7a49"


def upgrade() -> None:
    op.create_index(
        "ix_delivery_orders_silent",
        "delivery_orders",
        ["ended_at"],
        postgresql_where=sa.text("is_flagged OR driver_silent_since IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_delivery_orders_silent")
