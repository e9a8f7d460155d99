"""Let the table of ride fixes hold the fixes of deliveries too."""

from alembic import op

revision = "4c71e9b05d38"
down_revision = "d6f2a8c47e15"

# Renaming the index of a constraint also renames the constraint.
INDEX_NAMES = {
    "pk_ride_fixes": "pk_job_fixes",
    "uq_ride_fixes_ride_id_epoch_second": "uq_job_fixes_job_id_epoch_second",
    "ix_ride_fixes_recorded_at": "ix_job_fixes_recorded_at",
}


def upgrade() -> None:
    op.drop_constraint("fk_ride_fixes_ride_id", "ride_fixes")
    op.rename_table("ride_fixes", "job_fixes")
    op.alter_column("job_fixes", "ride_id", new_column_name="job_id")
    for old_name, new_name in INDEX_NAMES.items():
        op.execute(f"ALTER INDEX {old_name} RENAME TO {new_name}")


def downgrade() -> None:
    op.execute("DELETE FROM job_fixes USING delivery_orders WHERE job_id = delivery_orders.id")
    for old_name, new_name in INDEX_NAMES.items():
        op.execute(f"ALTER INDEX {new_name} RENAME TO {old_name}")
    op.alter_column("job_fixes", "job_id", new_column_name="ride_id")
    op.rename_table("job_fixes", "ride_fixes")
    op.create_foreign_key("fk_ride_fixes_ride_id", "ride_fixes", "rides", ["ride_id"], ["id"])
