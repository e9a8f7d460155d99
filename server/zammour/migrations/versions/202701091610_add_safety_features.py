"""Store trusted contacts, drivers' photos and ride counts, rating reasons and safety checks."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "e8c47b1a93d5"
down_revision = "e58a1c7d90b3"


def upgrade() -> None:
    op.create_table(
        "trusted_contacts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "phone"),
    )
    op.create_table(
        "driver_blocks",
        sa.Column("rider_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column(
            "driver_id", sa.Uuid(), sa.ForeignKey("driver_profiles.user_id"), primary_key=True
        ),
    )
    op.add_column(
        "driver_profiles", sa.Column("ride_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column("driver_profiles", sa.Column("has_photo_consent", sa.Boolean()))
    op.add_column("driver_profiles", sa.Column("photo_path", sa.Text(), unique=True))
    op.add_column(
        "rides",
        sa.Column("rating_reasons", postgresql.JSONB(), nullable=False, server_default="[]"),
    )
    op.add_column("rides", sa.Column("safety_check_reason", sa.String(32)))
    op.add_column("rides", sa.Column("safety_check_at", sa.DateTime(timezone=True)))
    op.execute("""
        UPDATE driver_profiles SET ride_count =
            (SELECT count(*) FROM rides WHERE driver_id = user_id AND state = 'completed')
    """)
    op.execute("""
        INSERT INTO driver_blocks
        SELECT DISTINCT rider_id, driver_id FROM rides JOIN users ON users.id = rider_id
        WHERE rating = 1 AND deleted_at IS NULL
    """)


def downgrade() -> None:
    for name in ("rating_reasons", "safety_check_reason", "safety_check_at"):
        op.drop_column("rides", name)
    for name in ("ride_count", "has_photo_consent", "photo_path"):
        op.drop_column("driver_profiles", name)
    op.drop_table("driver_blocks")
    op.drop_table("trusted_contacts")
