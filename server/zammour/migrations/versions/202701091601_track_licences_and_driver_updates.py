"""Store a driver's licence and last identity check, and an application's kind and last change."""

import sqlalchemy as sa
from alembic import op

revision = "e58a1c7d90b3"
down_revision = "5a1fe7c20d94"

COPY_APPROVED_APPLICATIONS = """
    UPDATE driver_profiles
    SET licence_number = approved.licence_number, verified_at = approved.reviewed_at
    FROM (
        SELECT DISTINCT ON (user_id) user_id, licence_number, reviewed_at
        FROM driver_applications
        WHERE state = 'approved'
        ORDER BY user_id, reviewed_at DESC
    ) AS approved
    WHERE approved.user_id = driver_profiles.user_id
"""


def upgrade() -> None:
    op.add_column("driver_profiles", sa.Column("licence_number", sa.Text()))
    op.add_column("driver_profiles", sa.Column("licence_expires_on", sa.Date()))
    op.add_column("driver_profiles", sa.Column("licence_warned_at", sa.DateTime(timezone=True)))
    op.add_column("driver_profiles", sa.Column("verified_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE driver_profiles SET verified_at = now()")
    op.execute(COPY_APPROVED_APPLICATIONS)

    op.add_column("driver_applications", sa.Column("update_kind", sa.String(32)))
    op.add_column("driver_applications", sa.Column("updated_at", sa.DateTime(timezone=True)))
    # The time of the last edit is unknown, so the retention period starts with this upgrade.
    op.execute("UPDATE driver_applications SET updated_at = now()")
    op.alter_column("driver_applications", "updated_at", nullable=False)


def downgrade() -> None:
    op.execute("DELETE FROM driver_applications WHERE update_kind IS NOT NULL")
    for column_name in ("updated_at", "update_kind"):
        op.drop_column("driver_applications", column_name)
    for column_name in ("verified_at", "licence_warned_at", "licence_expires_on", "licence_number"):
        op.drop_column("driver_profiles", column_name)
