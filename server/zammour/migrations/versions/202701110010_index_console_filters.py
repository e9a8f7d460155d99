"""Index the console's job tabs, its search by store, and its count of a driver's ratings."""

import sqlalchemy as sa
from alembic import op

revision = "b7e25c0a94d3"
down_revision = "3fd08a6c52b9"


def upgrade() -> None:
    op.create_index(
        "ix_delivery_orders_store_id_created_at_id",
        "delivery_orders",
        ["store_id", "created_at", "id"],
    )
    op.drop_index("ix_delivery_orders_store_id")
    op.create_index(
        "ix_delivery_orders_active_created_at",
        "delivery_orders",
        ["created_at", "id"],
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_rides_cancelled",
        "rides",
        ["created_at", "id"],
        postgresql_where=sa.text("state = 'cancelled'"),
    )
    op.create_index(
        "ix_rides_unassigned",
        "rides",
        ["created_at", "id"],
        postgresql_where=sa.text("accepted_at IS NULL"),
    )
    op.create_index(
        "ix_rides_driver_id_rating",
        "rides",
        ["driver_id", "rating"],
        postgresql_where=sa.text("rating IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_rides_driver_id_rating")
    op.drop_index("ix_rides_unassigned")
    op.drop_index("ix_rides_cancelled")
    op.drop_index("ix_delivery_orders_active_created_at")
    op.create_index("ix_delivery_orders_store_id", "delivery_orders", ["store_id"])
    op.drop_index("ix_delivery_orders_store_id_created_at_id")
