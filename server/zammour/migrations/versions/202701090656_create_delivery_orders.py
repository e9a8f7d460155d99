"""Create delivery orders."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "95c7f5e303af"
down_revision = "9be0d8d538f7"


def upgrade() -> None:
    op.create_table(
        "delivery_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "awaiting_location",
                "awaiting_acceptance",
                "declined",
                "searching",
                "assigned",
                "picked_up",
                "delivered",
                "cancelled",
                name="deliverystate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("customer_phone", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("collect_amount_lbp", sa.Integer(), nullable=True),
        sa.Column("link_token", sa.Text(), nullable=False),
        sa.Column("drop_lat", sa.Double(), nullable=True),
        sa.Column("drop_lng", sa.Double(), nullable=True),
        sa.Column(
            "destination_name",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("building_note", sa.Text(), nullable=False),
        sa.Column("trip", postgresql.JSONB(), nullable=True),
        sa.Column("approach", postgresql.JSONB(), nullable=True),
        sa.Column("distance_meters", sa.Integer(), nullable=True),
        sa.Column("fee_lbp", sa.Integer(), nullable=True),
        sa.Column("needs_attention", sa.Boolean(), nullable=False),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "store_cancelled",
                "link_expired",
                "no_driver",
                "not_delivered",
                "closed",
                name="deliverycancelreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "customer_unreachable",
                "customer_refused",
                "wrong_address",
                "other",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("failure_note", sa.Text(), nullable=True),
        sa.Column("link_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("warning_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("picked_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["driver_profiles.user_id"], name=op.f("fk_delivery_orders_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_delivery_orders_owner_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_delivery_orders_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery_orders")),
        sa.UniqueConstraint("link_token", name=op.f("uq_delivery_orders_link_token")),
    )
    op.create_index(
        "ix_delivery_orders_active",
        "delivery_orders",
        ["owner_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_delivery_orders_driver_id_ended_at"),
        "delivery_orders",
        ["driver_id", "ended_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_delivery_orders_owner_id_created_at_id"),
        "delivery_orders",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_offers_delivery_id"), "offers", "delivery_orders", ["delivery_id"], ["id"]
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_offers_delivery_id"), "offers", type_="foreignkey")
    op.drop_index(op.f("ix_delivery_orders_owner_id_created_at_id"), table_name="delivery_orders")
    op.drop_index(op.f("ix_delivery_orders_driver_id_ended_at"), table_name="delivery_orders")
    op.drop_index(
        "ix_delivery_orders_active",
        table_name="delivery_orders",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("delivery_orders")
