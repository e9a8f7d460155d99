"""Store the second line of each address. Existing rides and orders keep their single line."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "b27d94c5e6a1"
down_revision = "9a5d3e72c1f8"

COLUMNS = (
    ("rides", "pickup_area"),
    ("rides", "destination_area"),
    ("replaced_quotes", "destination_area"),
    ("delivery_orders", "destination_area"),
)


def upgrade() -> None:
    for table_name, column_name in COLUMNS:
        op.add_column(table_name, sa.Column(column_name, postgresql.JSONB()))


def downgrade() -> None:
    for table_name, column_name in COLUMNS:
        op.drop_column(table_name, column_name)
