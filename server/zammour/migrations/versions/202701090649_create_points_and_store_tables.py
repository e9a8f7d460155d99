"""Create points and store tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "9524fdb85ab8"
down_revision = "1650ae57c9d2"


def upgrade() -> None:
    op.create_table(
        "referred_phones",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_referred_phones")),
    )
    op.create_table(
        "points_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "ride",
                "referral",
                "gift_reserve",
                "gift_refund",
                name="pointsreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column(
            "subject", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_points_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_entries")),
        sa.UniqueConstraint(
            "user_id", "reason", "ref_id", name=op.f("uq_points_entries_user_id_reason_ref_id")
        ),
    )
    op.create_index(
        op.f("ix_points_entries_user_id_created_at_id"),
        "points_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("is_gift_pickup", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_stores_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_index(op.f("ix_stores_created_at_id"), "stores", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_stores_owner_id"), "stores", ["owner_id"], unique=False)
    op.create_table(
        "staff_memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_staff_memberships_store_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_staff_memberships_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_staff_memberships")),
    )
    op.create_index(
        op.f("ix_staff_memberships_store_id"), "staff_memberships", ["store_id"], unique=False
    )
    op.execute(
        """
        CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE integrity_constraint_violation USING MESSAGE = 'points_entries is append-only';
        END $$;

        CREATE TRIGGER points_entries_append_only
        BEFORE UPDATE OF id, user_id, delta, reason, ref_id, created_at ON points_entries
        FOR EACH ROW EXECUTE FUNCTION reject_ledger_change();
        """
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_staff_memberships_store_id"), table_name="staff_memberships")
    op.drop_table("staff_memberships")
    op.drop_index(op.f("ix_stores_owner_id"), table_name="stores")
    op.drop_index(op.f("ix_stores_created_at_id"), table_name="stores")
    op.drop_table("stores")
    op.drop_index(op.f("ix_points_entries_user_id_created_at_id"), table_name="points_entries")
    op.drop_table("points_entries")
    op.drop_table("referred_phones")
    op.execute("DROP FUNCTION reject_ledger_change")
