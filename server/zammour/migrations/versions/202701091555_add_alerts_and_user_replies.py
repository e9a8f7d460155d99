"""Store alerts, users' replies, what they have read, and when a ticket was closed."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "5a1fe7c20d94"
down_revision = "4c8b1f6e92ad"

NULLABLE_COLUMN_TYPES: dict[str, Any] = {
    "closed_at": sa.DateTime(timezone=True),
    "lat": sa.Double(),
    "lng": sa.Double(),
    "accuracy_meters": sa.Double(),
    "located_at": sa.DateTime(timezone=True),
    "assignee_id": sa.Uuid(),
    "assigned_at": sa.DateTime(timezone=True),
    "marked_safe_at": sa.DateTime(timezone=True),
    "escalation_due_at": sa.DateTime(timezone=True),
}


def upgrade() -> None:
    for name, column_type in NULLABLE_COLUMN_TYPES.items():
        op.add_column("tickets", sa.Column(name, column_type))
    op.add_column(
        "tickets", sa.Column("read_reply_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column(
        "ticket_replies",
        sa.Column("is_from_user", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.create_foreign_key("fk_tickets_assignee_id", "tickets", "users", ["assignee_id"], ["id"])
    op.create_index(
        "ix_tickets_to_escalate",
        "tickets",
        ["escalation_due_at"],
        postgresql_where=sa.text("escalation_due_at IS NOT NULL"),
    )
    # Existing replies count as read, and a closed ticket as closed at its last message.
    op.execute("""
        UPDATE tickets SET
            read_reply_count = (SELECT count(*) FROM ticket_replies WHERE ticket_id = tickets.id),
            closed_at = CASE WHEN state = 'closed' THEN coalesce(replied_at, created_at) END
    """)


def downgrade() -> None:
    op.execute("UPDATE tickets SET kind = 'help' WHERE kind = 'alert'")
    op.drop_column("ticket_replies", "is_from_user")
    for name in (*NULLABLE_COLUMN_TYPES, "read_reply_count"):
        op.drop_column("tickets", name)
