"""Index orders for the console's search by customer, store and driver."""

import sqlalchemy as sa
from alembic import op

revision = "7b90e4d1c36a"
down_revision = "5e08b7c3f914"

SEARCH_VECTOR_SQL = (
    "to_tsvector('simple', "
    "translate(coalesce(customer_name, '') || replace(customer_phone, '+', ' '), "
    "'أإآىة\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652', 'ااايه'))"
)


def upgrade() -> None:
    op.create_index(
        "ix_delivery_orders_search",
        "delivery_orders",
        [sa.literal_column(SEARCH_VECTOR_SQL)],
        postgresql_using="gin",
    )
    op.create_index("ix_delivery_orders_store_id", "delivery_orders", ["store_id"])
    op.create_index(
        "ix_delivery_orders_driver_id_created_at_id",
        "delivery_orders",
        ["driver_id", "created_at", "id"],
    )


def downgrade() -> None:
    op.drop_index("ix_delivery_orders_driver_id_created_at_id")
    op.drop_index("ix_delivery_orders_store_id")
    op.drop_index("ix_delivery_orders_search")
