"""Record the request that used a sign-in code, and the order that a copy repeats."""

import sqlalchemy as sa
from alembic import op

revision = "b93c6e1f4a07"
down_revision = "e5a04c7f1d92"


def upgrade() -> None:
    op.add_column("sign_in_codes", sa.Column("idempotency_key", sa.Text()))
    op.add_column(
        "delivery_orders",
        sa.Column("original_order_id", sa.Uuid(), sa.ForeignKey("delivery_orders.id")),
    )


def downgrade() -> None:
    op.drop_column("delivery_orders", "original_order_id")
    op.drop_column("sign_in_codes", "idempotency_key")
