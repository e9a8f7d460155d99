"""Rename the key `unanswered_count` in the stored daily reports."""

from alembic import op

revision = "c82d5f1e7a49"
down_revision = "7b90e4d1c36a"

RENAME_KEY = "UPDATE daily_reports SET town_totals = replace(town_totals::text, '{}', '{}')::jsonb"


def upgrade() -> None:
    op.execute(RENAME_KEY.format("unanswered_count", "unaccepted_count"))


def downgrade() -> None:
    op.execute(RENAME_KEY.format("unaccepted_count", "unanswered_count"))
