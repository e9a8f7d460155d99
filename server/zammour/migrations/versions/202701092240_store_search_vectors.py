"""Store the search vectors, so that a scan need not compute them, and index orders by state."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TSVECTOR

revision = "3fd08a6c52b9"
down_revision = "e41a96b0d7c5"

VECTOR_SQL = (
    "to_tsvector('simple', translate(coalesce({name}, '') || replace({phone}, '+', ' '), "
    "'أإآىة\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652', 'ااايه'))"
)
VECTOR_SQL_BY_TABLE = {
    "users": VECTOR_SQL.format(name="name", phone="phone"),
    "delivery_orders": VECTOR_SQL.format(name="customer_name", phone="customer_phone"),
}


def upgrade() -> None:
    for table, vector_sql in VECTOR_SQL_BY_TABLE.items():
        op.drop_index(f"ix_{table}_search")
        vector = sa.Computed(vector_sql, persisted=True)
        op.add_column(table, sa.Column("search_vector", TSVECTOR, vector))
        op.create_index(
            f"ix_{table}_search_vector", table, ["search_vector"], postgresql_using="gin"
        )
    op.create_index(
        "ix_delivery_orders_state_created_at_id", "delivery_orders", ["state", "created_at", "id"]
    )


def downgrade() -> None:
    op.drop_index("ix_delivery_orders_state_created_at_id")
    for table, vector_sql in VECTOR_SQL_BY_TABLE.items():
        op.drop_column(table, "search_vector")
        vector = sa.literal_column(vector_sql, TSVECTOR)
        op.create_index(f"ix_{table}_search", table, [vector], postgresql_using="gin")
