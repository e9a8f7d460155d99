"""Store what couriers owe stores, dollar amounts, unresolved failures and stores' phones.

Ended orders get no debt, so they count as settled until a driver's phone reports a reminder.
"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "3f8b1c6d9e27"
down_revision = "a61f3d85c2e7"

TABLE_NAME = "delivery_orders"
NULLABLE_COLUMNS: dict[str, Any] = {
    "collect_amount_usd_cents": sa.Integer(),
    "debt": sa.String(32),
    "handed_over_at": sa.DateTime(timezone=True),
    "settled_at": sa.DateTime(timezone=True),
}
FLAG_COLUMNS = (
    (TABLE_NAME, "is_fee_agreed_by_phone"),
    (TABLE_NAME, "is_failure_pending"),
    ("driver_profiles", "is_usd_supported"),
)
# The columns and the condition of each index, by the end of its name.
INDEXES = {
    "owner_id_ended_at": (["owner_id", "ended_at"], None),
    "owner_id_settled_at": (["owner_id", "settled_at"], "settled_at IS NOT NULL"),
    "owner_id_debt": (["owner_id", "debt"], "debt IS NOT NULL"),
    "driver_id_debt": (["driver_id", "debt"], "debt IS NOT NULL"),
    "owner_id_customer_phone": (["owner_id", "customer_phone"], "customer_phone <> ''"),
    "failed": (["owner_id"], "is_failure_pending"),
}
# App 1.1.0 listed a failed order for a day, unless the store sent it again.
MARK_RECENT_FAILURES = """
    UPDATE delivery_orders SET is_failure_pending = true
    WHERE state IN ('declined', 'cancelled')
        AND cancel_reason IS DISTINCT FROM 'store_cancelled'
        AND ended_at > now() - interval '1 day'
        AND customer_phone <> ''
        AND NOT EXISTS (
            SELECT FROM delivery_orders AS later_orders
            WHERE later_orders.owner_id = delivery_orders.owner_id
                AND later_orders.customer_phone = delivery_orders.customer_phone
                AND later_orders.created_at > delivery_orders.ended_at
        )
"""


def upgrade() -> None:
    op.add_column("stores", sa.Column("phone", sa.Text()))
    for name, column_type in NULLABLE_COLUMNS.items():
        op.add_column(TABLE_NAME, sa.Column(name, column_type))
    for table_name, name in FLAG_COLUMNS:
        op.add_column(
            table_name, sa.Column(name, sa.Boolean(), nullable=False, server_default="false")
        )
    op.create_check_constraint(
        op.f("ck_delivery_orders_one_currency"),
        TABLE_NAME,
        "collect_amount_lbp IS NULL OR collect_amount_usd_cents IS NULL",
    )
    op.execute(MARK_RECENT_FAILURES)
    for suffix, (columns, condition) in INDEXES.items():
        op.create_index(
            f"ix_{TABLE_NAME}_{suffix}", TABLE_NAME, columns, postgresql_where=condition
        )


def downgrade() -> None:
    for suffix in INDEXES:
        op.drop_index(f"ix_{TABLE_NAME}_{suffix}")
    for table_name, name in FLAG_COLUMNS:
        op.drop_column(table_name, name)
    for name in NULLABLE_COLUMNS:
        op.drop_column(TABLE_NAME, name)
    op.drop_column("stores", "phone")
