"""Record the session that a driver drives with, and move push tokens from users to sessions."""

import sqlalchemy as sa
from alembic import op

revision = "a61f3d85c2e7"
down_revision = "4c8e1b6d90a3"


def upgrade() -> None:
    op.add_column("driver_profiles", sa.Column("driving_session_id", sa.Uuid()))
    op.create_index(
        op.f("ix_driver_profiles_driving_session_id"), "driver_profiles", ["driving_session_id"]
    )
    op.create_foreign_key(
        None,
        "driver_profiles",
        "auth_sessions",
        ["driving_session_id"],
        ["id"],
        ondelete="SET NULL",
    )

    op.add_column("auth_sessions", sa.Column("push_token", sa.Text()))
    op.create_index(op.f("ix_auth_sessions_push_token"), "auth_sessions", ["push_token"])
    # The most recently used session gets the token. The app registers it again at each launch.
    op.execute("""
        UPDATE auth_sessions SET push_token = users.push_token FROM users
        WHERE auth_sessions.id = (
            SELECT id FROM auth_sessions WHERE user_id = users.id ORDER BY expires_at DESC LIMIT 1
        )
    """)
    op.drop_column("users", "push_token")


def downgrade() -> None:
    op.add_column("users", sa.Column("push_token", sa.Text()))
    op.create_index(op.f("ix_users_push_token"), "users", ["push_token"])
    op.drop_column("auth_sessions", "push_token")
    op.drop_column("driver_profiles", "driving_session_id")
