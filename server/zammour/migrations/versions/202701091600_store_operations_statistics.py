"""Store the console's statistics and closed stores, and index jobs by time."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "9a5d3e72c1f8"
down_revision = "e8c47b1a93d5"

JOB_TABLES = ("rides", "delivery_orders")
COUNTERS = ("accepted_count", "missed_count", "cancelled_count", "completed_count")

# An order does not record the drivers who declined it, so earlier misses are those of rides.
COUNT_PAST_JOBS = """
INSERT INTO driver_statistics
    (driver_id, accepted_count, missed_count, cancelled_count, completed_count)
SELECT
    driver_id,
    count(assigned_at),
    count(*) FILTER (WHERE state = 'expired' OR (is_ended_by_driver AND assigned_at IS NULL)),
    count(assigned_at) FILTER (WHERE is_ended_by_driver),
    count(*) FILTER (WHERE state IN ('completed', 'delivered'))
FROM (
    SELECT driver_id, state, accepted_at, cancelled_by = 'driver' FROM rides
    UNION ALL
    SELECT driver_id, state, assigned_at, false FROM delivery_orders WHERE driver_id IS NOT NULL
) AS jobs (driver_id, state, assigned_at, is_ended_by_driver)
GROUP BY driver_id
"""


def upgrade() -> None:
    for table in JOB_TABLES:
        op.create_index(f"ix_{table}_created_at_id", table, ["created_at", "id"])
        op.create_index(f"ix_{table}_ended_at", table, ["ended_at"])
    op.add_column("stores", sa.Column("closed_at", sa.DateTime(timezone=True)))
    op.create_table(
        "daily_reports",
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("town_totals", postgresql.JSONB(), nullable=False),
    )
    op.create_table(
        "empty_searches",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "driver_statistics",
        sa.Column(
            "driver_id", sa.Uuid(), sa.ForeignKey("driver_profiles.user_id"), primary_key=True
        ),
        *(sa.Column(name, sa.Integer(), nullable=False, server_default="0") for name in COUNTERS),
    )
    op.execute(COUNT_PAST_JOBS)


def downgrade() -> None:
    op.drop_table("driver_statistics")
    op.drop_table("empty_searches")
    op.drop_table("daily_reports")
    op.drop_column("stores", "closed_at")
    for table in JOB_TABLES:
        op.drop_index(f"ix_{table}_ended_at")
        op.drop_index(f"ix_{table}_created_at_id")
