"""Server settings. Each field is read from the environment variable of the same name."""

from pathlib import Path

from flask import current_app
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    # Deployment
    database_url: str
    redis_url: str
    secret_key: str
    public_url: str
    data_directory: Path
    database_pool_size: int = 20
    trusted_proxy_count: int = 0
    max_body_bytes: int = 64 * 1024

    # Accounts
    code_lifetime_seconds: int = 300
    code_max_attempts: int = 5
    code_resend_seconds: int = 60
    codes_per_phone_per_hour: int = 5
    sign_in_requests_per_ip_per_hour: int = 1000
    session_lifetime_days: int = 30

    # Fares
    base_fare_lbp: int = 50_000
    fare_per_km_lbp: int = 40_000
    minimum_fare_lbp: int = 100_000
    fare_rounding_lbp: int = 5_000
    fare_cap_percent: int = 130
    distance_rounding_meters: int = 100

    # Routing and GPS
    max_vehicle_speed_kmh: int = 40
    off_road_distance_factor: float = 1.45
    max_fix_accuracy_meters: int = 50
    max_plausible_speed_kmh: int = 90
    min_movement_meters: int = 25
    max_fix_gap_seconds: int = 20

    # Dispatch and rides
    search_radius_meters: int = 3_000
    driver_presence_seconds: int = 60
    location_interval_seconds: int = 5
    stale_position_seconds: int = 15
    offer_timeout_seconds: int = 30
    pin_max_attempts: int = 3
    pin_lock_seconds: int = 120
    share_link_grace_seconds: int = 3_600
    time_zone: str = "Asia/Beirut"

    # Deliveries
    delivery_link_lifetime_hours: int = 24
    delivery_warning_minutes: int = 5
    delivery_search_minutes: int = 20

    # Rewards
    points_per_ride: int = 10
    lbp_per_point: int = 50_000
    referral_points: int = 50
    reservation_lifetime_days: int = 14

    # Photos
    max_photo_bytes: int = 1_048_576
    max_photo_pixels: int = 16_000_000

    # Retention
    trace_retention_days: int = 90
    expired_row_retention_days: int = 7


def get_settings() -> Settings:
    return current_app.extensions["settings"]
