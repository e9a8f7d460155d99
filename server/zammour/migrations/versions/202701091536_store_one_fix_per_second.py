"""Let a ride store at most one new fix per second."""

import sqlalchemy as sa
from alembic import op

revision = "e58c20f7a6d1"
down_revision = "b93e61d4a7c5"


def upgrade() -> None:
    op.add_column("ride_fixes", sa.Column("epoch_second", sa.BigInteger()))
    op.create_unique_constraint(
        "uq_ride_fixes_ride_id_epoch_second", "ride_fixes", ["ride_id", "epoch_second"]
    )


def downgrade() -> None:
    op.drop_column("ride_fixes", "epoch_second")
