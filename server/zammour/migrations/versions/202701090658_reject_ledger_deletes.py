"""Reject ledger deletes."""

from alembic import op

revision = "1a1601c502c2"
down_revision = "873a5d210b44"


def upgrade() -> None:
    op.execute(
        """
        CREATE TRIGGER points_entries_no_delete BEFORE DELETE ON points_entries
        FOR EACH ROW EXECUTE FUNCTION reject_ledger_change()
        """
    )


def downgrade() -> None:
    op.execute("DROP TRIGGER points_entries_no_delete ON points_entries")
