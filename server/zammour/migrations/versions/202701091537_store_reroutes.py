"""Store the recalculated route of a driver who left the quoted one."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "e5a04c7f1d92"
down_revision = "e58c20f7a6d1"


def upgrade() -> None:
    op.add_column("rides", sa.Column("reroute", postgresql.JSONB()))
    op.add_column("delivery_orders", sa.Column("reroute", postgresql.JSONB()))


def downgrade() -> None:
    op.drop_column("delivery_orders", "reroute")
    op.drop_column("rides", "reroute")
