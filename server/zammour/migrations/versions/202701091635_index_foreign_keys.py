"""Index the foreign keys that deleting a ride checks, and that a gift's page counts by."""

import sqlalchemy as sa
from alembic import op

revision = "d6f2a8c47e15"
down_revision = "b27d94c5e6a1"

FOREIGN_KEYS = (("offers", "ride_id"), ("tickets", "ride_id"), ("reservations", "gift_id"))


def upgrade() -> None:
    op.create_index(
        "ix_rides_next_ride_id",
        "rides",
        ["next_ride_id"],
        postgresql_where=sa.text("next_ride_id IS NOT NULL"),
    )
    for table_name, column_name in FOREIGN_KEYS:
        op.create_index(f"ix_{table_name}_{column_name}", table_name, [column_name])


def downgrade() -> None:
    for table_name, column_name in FOREIGN_KEYS:
        op.drop_index(f"ix_{table_name}_{column_name}")
    op.drop_index("ix_rides_next_ride_id")
