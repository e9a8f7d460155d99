"""Hold the points of implausible rides."""

import sqlalchemy as sa
from alembic import op

revision = "7d2f5a8c31be"
down_revision = "c41e7b09d2f6"


def upgrade() -> None:
    op.add_column(
        "rides", sa.Column("points_on_hold", sa.Integer(), server_default="0", nullable=False)
    )
    op.create_table(
        "implausible_awards",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("ride_id", sa.Uuid(), sa.ForeignKey("rides.id"), nullable=False),
        sa.Column("driver_id", sa.Uuid(), sa.ForeignKey("driver_profiles.user_id"), nullable=False),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("ride_id", "reason"),
    )
    op.create_index(None, "implausible_awards", ["user_id"])
    op.create_index(None, "implausible_awards", ["driver_id", "created_at"])
    op.create_index(None, "implausible_awards", ["state", "created_at", "id"])


def downgrade() -> None:
    op.drop_table("implausible_awards")
    op.drop_column("rides", "points_on_hold")
