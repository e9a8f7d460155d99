"""Create gift tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "a9378160e51c"
down_revision = "6cbf7ec2301b"


def upgrade() -> None:
    op.create_table(
        "gifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "gift",
                "cup",
                "bag",
                "umbrella",
                "headphones",
                "shirt",
                "battery",
                "ticket",
                name="gifticon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("picture_path", sa.Text(), nullable=True),
        sa.Column("cost_points", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("cost_points > 0", name=op.f("ck_gifts_cost_points_positive")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_gifts_stock_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gifts")),
    )
    op.create_index(op.f("ix_gifts_created_at_id"), "gifts", ["created_at", "id"], unique=False)
    op.create_table(
        "gift_stores",
        sa.Column("gift_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["gift_id"], ["gifts.id"], name=op.f("fk_gift_stores_gift_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_gift_stores_store_id")),
        sa.PrimaryKeyConstraint("gift_id", "store_id", name=op.f("pk_gift_stores")),
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gift_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("qr_token", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "reserved",
                "collected",
                "cancelled",
                "expired",
                name="reservationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cost_points", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("collected_by", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["collected_by"], ["users.id"], name=op.f("fk_reservations_collected_by")
        ),
        sa.ForeignKeyConstraint(["gift_id"], ["gifts.id"], name=op.f("fk_reservations_gift_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_reservations_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reservations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
        sa.UniqueConstraint("qr_token", name=op.f("uq_reservations_qr_token")),
    )
    op.create_index(
        op.f("ix_reservations_expires_at"),
        "reservations",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("state = 'reserved'"),
    )
    op.create_index(
        op.f("ix_reservations_user_id_created_at_id"),
        "reservations",
        ["user_id", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_reservations_user_id_created_at_id"), table_name="reservations")
    op.drop_index(
        op.f("ix_reservations_expires_at"),
        table_name="reservations",
        postgresql_where=sa.text("state = 'reserved'"),
    )
    op.drop_table("reservations")
    op.drop_table("gift_stores")
    op.drop_index(op.f("ix_gifts_created_at_id"), table_name="gifts")
    op.drop_table("gifts")
