"""Create driver, ride and offer tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "6cbf7ec2301b"
down_revision = "9524fdb85ab8"


def upgrade() -> None:
    op.create_table(
        "driver_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("offline", "online", "busy", name="driverstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plate", sa.Text(), nullable=False),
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
            nullable=False,
        ),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lng", sa.Double(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_driver_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_driver_profiles")),
    )
    op.create_table(
        "rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "accepted",
                "arriving",
                "in_progress",
                "completed",
                "cancelled",
                "expired",
                name="ridestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pickup_lat", sa.Double(), nullable=False),
        sa.Column("pickup_lng", sa.Double(), nullable=False),
        sa.Column("drop_lat", sa.Double(), nullable=False),
        sa.Column("drop_lng", sa.Double(), nullable=False),
        sa.Column("pickup_name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("destination_name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("trip", postgresql.JSONB(), nullable=False),
        sa.Column("approach", postgresql.JSONB(), nullable=True),
        sa.Column("base_fare_lbp", sa.Integer(), nullable=False),
        sa.Column("fare_per_km_lbp", sa.Integer(), nullable=False),
        sa.Column("minimum_fare_lbp", sa.Integer(), nullable=False),
        sa.Column("fare_rounding_lbp", sa.Integer(), nullable=False),
        sa.Column("fare_cap_percent", sa.Integer(), nullable=False),
        sa.Column("distance_rounding_meters", sa.Integer(), nullable=False),
        sa.Column("distance_meters", sa.Integer(), nullable=False),
        sa.Column(
            "distance_source",
            sa.Enum("gps", "estimate", name="distancesource", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("est_fare_lbp", sa.Integer(), nullable=False),
        sa.Column("final_fare_lbp", sa.Integer(), nullable=True),
        sa.Column("points_earned", sa.Integer(), nullable=True),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("pin", sa.Text(), nullable=False),
        sa.Column("failed_pin_count", sa.Integer(), nullable=False),
        sa.Column("pin_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("share_token", sa.Text(), nullable=True),
        sa.Column("share_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancelled_by",
            sa.Enum("rider", "driver", "reviewer", name="rideactor", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "declined",
                "cancelled",
                "suspended",
                "closed",
                name="ridecancelreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("cancel_note", sa.Text(), nullable=True),
        sa.Column("offer_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dropped_off_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rider_left_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rider_id <> driver_id", name=op.f("ck_rides_rider_is_not_driver")),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["driver_profiles.user_id"], name=op.f("fk_rides_driver_id")
        ),
        sa.ForeignKeyConstraint(["rider_id"], ["users.id"], name=op.f("fk_rides_rider_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
        sa.UniqueConstraint("share_token", name=op.f("uq_rides_share_token")),
    )
    op.create_index(
        "ix_rides_active",
        "rides",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_rides_driver_id_created_at_id"),
        "rides",
        ["driver_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rides_driver_id_ended_at"), "rides", ["driver_id", "ended_at"], unique=False
    )
    op.create_index(
        op.f("ix_rides_rider_id_created_at_id"),
        "rides",
        ["rider_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_rides_active_rider_id",
        "rides",
        ["rider_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL AND rider_left_at IS NULL"),
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("delivery_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "expired",
                "withdrawn",
                "finished",
                name="offerstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(ride_id, delivery_id) = 1", name=op.f("ck_offers_has_one_job")
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["driver_profiles.user_id"], name=op.f("fk_offers_driver_id")
        ),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_offers_ride_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(op.f("ix_offers_delivery_id"), "offers", ["delivery_id"], unique=False)
    op.create_index(
        "uq_offers_open_delivery_id",
        "offers",
        ["delivery_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('pending', 'accepted')"),
    )
    op.create_index(
        "uq_offers_open_driver_id",
        "offers",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('pending', 'accepted')"),
    )
    op.create_index(
        "uq_offers_open_ride_id",
        "offers",
        ["ride_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('pending', 'accepted')"),
    )
    op.create_table(
        "ride_fixes",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_meters", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_ride_fixes_ride_id")),
        sa.PrimaryKeyConstraint("ride_id", "recorded_at", name=op.f("pk_ride_fixes")),
    )
    op.create_index(op.f("ix_ride_fixes_recorded_at"), "ride_fixes", ["recorded_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_ride_fixes_recorded_at"), table_name="ride_fixes")
    op.drop_table("ride_fixes")
    op.drop_index(
        "uq_offers_open_ride_id",
        table_name="offers",
        postgresql_where=sa.text("state IN ('pending', 'accepted')"),
    )
    op.drop_index(
        "uq_offers_open_driver_id",
        table_name="offers",
        postgresql_where=sa.text("state IN ('pending', 'accepted')"),
    )
    op.drop_index(
        "uq_offers_open_delivery_id",
        table_name="offers",
        postgresql_where=sa.text("state IN ('pending', 'accepted')"),
    )
    op.drop_index(op.f("ix_offers_delivery_id"), table_name="offers")
    op.drop_table("offers")
    op.drop_index(
        "uq_rides_active_rider_id",
        table_name="rides",
        postgresql_where=sa.text("ended_at IS NULL AND rider_left_at IS NULL"),
    )
    op.drop_index(op.f("ix_rides_rider_id_created_at_id"), table_name="rides")
    op.drop_index(op.f("ix_rides_driver_id_ended_at"), table_name="rides")
    op.drop_index(op.f("ix_rides_driver_id_created_at_id"), table_name="rides")
    op.drop_index(
        "ix_rides_active", table_name="rides", postgresql_where=sa.text("ended_at IS NULL")
    )
    op.drop_table("rides")
    op.drop_table("driver_profiles")
