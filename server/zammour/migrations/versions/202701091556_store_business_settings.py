"""Store the settings that reviewers edit, and each job's dollar rate."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "4c8e1b6d90a3"
down_revision = "7d2f9a41c6b8"


def upgrade() -> None:
    op.create_table(
        "settings_revisions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("number", sa.Integer(), sa.Identity(), nullable=False, unique=True),
        sa.Column("saved_values", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column("rides", sa.Column("lbp_per_usd", sa.Integer()))
    op.add_column("delivery_orders", sa.Column("lbp_per_usd", sa.Integer()))


def downgrade() -> None:
    op.drop_column("delivery_orders", "lbp_per_usd")
    op.drop_column("rides", "lbp_per_usd")
    op.drop_table("settings_revisions")
