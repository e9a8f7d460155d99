"""Create saved places table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "9be0d8d538f7"
down_revision = "f16c121a60dc"


def upgrade() -> None:
    op.create_table(
        "saved_places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("home", "work", "other", name="savedplacekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("names", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("areas", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_places_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_places")),
    )
    op.create_index(op.f("ix_saved_places_user_id"), "saved_places", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_saved_places_user_id_kind"),
        "saved_places",
        ["user_id", "kind"],
        unique=True,
        postgresql_where=sa.text("kind <> 'other'"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_saved_places_user_id_kind"),
        table_name="saved_places",
        postgresql_where=sa.text("kind <> 'other'"),
    )
    op.drop_index(op.f("ix_saved_places_user_id"), table_name="saved_places")
    op.drop_table("saved_places")
