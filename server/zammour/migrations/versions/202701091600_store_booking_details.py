"""Store a ride's note, passenger, call permission, driver search and changes of destination."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "4c8b1f6e92ad"
down_revision = "3f8b1c6d9e27"

TEXT_COLUMN_NAMES = ("passenger_name", "passenger_phone", "pickup_note")
COUNT_COLUMN_NAMES = ("destination_change_count", "acknowledged_change_count")


def upgrade() -> None:
    for column_name in TEXT_COLUMN_NAMES:
        op.add_column("rides", sa.Column(column_name, sa.Text()))
    for column_name in COUNT_COLUMN_NAMES:
        op.add_column(
            "rides", sa.Column(column_name, sa.Integer(), nullable=False, server_default="0")
        )
    op.add_column(
        "rides", sa.Column("is_call_allowed", sa.Boolean(), nullable=False, server_default="false")
    )
    op.add_column("rides", sa.Column("search_id", sa.Uuid()))
    op.add_column("rides", sa.Column("next_ride_id", sa.Uuid(), sa.ForeignKey("rides.id")))
    op.add_column("saved_places", sa.Column("note", sa.Text()))
    op.create_table(
        "replaced_quotes",
        sa.Column("ride_id", sa.Uuid(), sa.ForeignKey("rides.id"), primary_key=True),
        sa.Column("change_count", sa.Integer(), primary_key=True),
        sa.Column("drop_lat", sa.Float(), nullable=False),
        sa.Column("drop_lng", sa.Float(), nullable=False),
        sa.Column("destination_name", postgresql.JSONB(), nullable=False),
        sa.Column("trip", postgresql.JSONB(), nullable=False),
        sa.Column("distance_meters", sa.Integer(), nullable=False),
        sa.Column("est_fare_lbp", sa.Integer(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("replaced_quotes")
    op.drop_column("saved_places", "note")
    for column_name in (*TEXT_COLUMN_NAMES, *COUNT_COLUMN_NAMES):
        op.drop_column("rides", column_name)
    for column_name in ("is_call_allowed", "search_id", "next_ride_id"):
        op.drop_column("rides", column_name)
