"""Store how each ride's distance was measured, and the path driven."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "b93e61d4a7c5"
down_revision = "7d2f5a8c31be"


def upgrade() -> None:
    op.add_column("rides", sa.Column("distance_method", sa.String(32)))
    op.add_column("rides", sa.Column("driven_path", postgresql.JSONB()))
    op.create_index(
        "ix_rides_with_driven_path",
        "rides",
        ["started_at"],
        postgresql_where=sa.text("driven_path IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_column("rides", "driven_path")
    op.drop_column("rides", "distance_method")
