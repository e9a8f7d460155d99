"""Store each driver's app version in place of one feature's flag, and quoted tariffs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "5e08b7c3f914"
down_revision = "a3d25f8c60be"


def upgrade() -> None:
    op.add_column("driver_profiles", sa.Column("app_version", sa.Text()))
    op.execute("UPDATE driver_profiles SET app_version = '1.2.0' WHERE is_usd_supported")
    op.drop_column("driver_profiles", "is_usd_supported")
    op.create_table(
        "quoted_tariffs",
        sa.Column("trip_hash", sa.Text(), primary_key=True),
        sa.Column("tariff_values", postgresql.JSONB(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("quoted_tariffs")
    op.add_column(
        "driver_profiles",
        sa.Column("is_usd_supported", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.execute("UPDATE driver_profiles SET is_usd_supported = app_version IS NOT NULL")
    op.drop_column("driver_profiles", "app_version")
