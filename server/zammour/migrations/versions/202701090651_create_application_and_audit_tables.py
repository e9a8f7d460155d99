"""Create application and audit tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "f16c121a60dc"
down_revision = "a9378160e51c"


def upgrade() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "application.approved",
                "application.flagged",
                "application.rejected",
                "ticket.answered",
                "ticket.closed",
                "ride.completed",
                "ride.cancelled",
                "store.created",
                "store.updated",
                "store.staff_added",
                "store.staff_removed",
                "gift.created",
                "gift.updated",
                "user.role_granted",
                "user.role_revoked",
                "user.suspended",
                "user.reinstated",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("affected_user_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(
            ["affected_user_id"], ["users.id"], name=op.f("fk_audit_entries_affected_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_affected_user_id_created_at_id"),
        "audit_entries",
        ["affected_user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_table(
        "driver_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "submitted",
                "needs_changes",
                "approved",
                "rejected",
                name="applicationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("full_name", sa.Text(), nullable=True),
        sa.Column("date_of_birth", sa.Date(), nullable=True),
        sa.Column("town", sa.Text(), nullable=True),
        sa.Column("licence_number", sa.Text(), nullable=True),
        sa.Column("plate", sa.Text(), nullable=True),
        sa.Column(
            "vehicle_colour",
            sa.Enum(
                "orange",
                "red",
                "blue",
                "green",
                "yellow",
                "white",
                "black",
                "purple",
                name="vehiclecolour",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("photo_paths", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("flags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("resolved_flags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("rejection_note", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_driver_applications_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_driver_applications")),
    )
    op.create_index(
        op.f("ix_driver_applications_state_submitted_at_id"),
        "driver_applications",
        ["state", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_driver_applications_user_id_created_at"),
        "driver_applications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_driver_applications_active_user",
        "driver_applications",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('draft', 'submitted', 'needs_changes')"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_driver_applications_active_user",
        table_name="driver_applications",
        postgresql_where=sa.text("state IN ('draft', 'submitted', 'needs_changes')"),
    )
    op.drop_index(
        op.f("ix_driver_applications_user_id_created_at"), table_name="driver_applications"
    )
    op.drop_index(
        op.f("ix_driver_applications_state_submitted_at_id"), table_name="driver_applications"
    )
    op.drop_table("driver_applications")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_index(
        op.f("ix_audit_entries_affected_user_id_created_at_id"), table_name="audit_entries"
    )
    op.drop_table("audit_entries")
