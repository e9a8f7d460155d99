"""Server settings. Each field is read from the environment variable of the same name."""

from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import Field, NonNegativeInt, PositiveFloat, PositiveInt, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

E164Phone = Annotated[str, Field(pattern=r"^\+\d{8,15}$")]
HttpsUrl = Annotated[str, Field(pattern=r"^https://\S+$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    # Deployment
    database_url: str = Field(pattern=r"^postgres[\w+]*://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: str
    public_url: str
    data_directory: Path
    database_pool_size: PositiveInt = 20
    trusted_proxy_count: NonNegativeInt = 0
    max_body_bytes: PositiveInt = 64 * 1024
    requests_per_user_per_minute: PositiveInt = 600
    requests_per_ip_per_minute: PositiveInt = 6_000
    socket_messages_per_minute: PositiveInt = 120
    sockets_per_user: PositiveInt = 10
    backlog_fixes_per_driver_per_minute: PositiveInt = 3_000
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    # Phone app
    app_store_url: HttpsUrl | None = None
    play_store_url: HttpsUrl | None = None
    minimum_app_version: str | None = Field(default=None, pattern=r"^[0-9]+\.[0-9]+\.[0-9]+$")

    # Accounts
    code_lifetime_seconds: PositiveInt = 300
    code_max_attempts: PositiveInt = 5
    code_resend_seconds: NonNegativeInt = 60
    codes_per_phone_per_hour: PositiveInt = 5
    codes_per_day: PositiveInt = 5_000
    foreign_codes_per_day: PositiveInt = 100
    sign_in_requests_per_ip_per_hour: PositiveInt = 1000
    session_lifetime_days: PositiveInt = 30
    support_phone: E164Phone | None = None
    on_call_phones: Annotated[list[E164Phone], NoDecode] = []

    # Fares
    base_fare_lbp: NonNegativeInt = 50_000
    fare_per_km_lbp: NonNegativeInt = 40_000
    minimum_fare_lbp: NonNegativeInt = 100_000
    fare_rounding_lbp: PositiveInt = 5_000
    fare_cap_percent: PositiveInt = 130
    distance_rounding_meters: PositiveInt = 100
    lbp_per_usd: PositiveInt | None = None

    # Routing and GPS
    max_vehicle_speed_kmh: PositiveInt = 40
    off_road_distance_factor: float = 1.45
    max_fix_accuracy_meters: PositiveInt = 50
    max_plausible_speed_kmh: PositiveInt = 90
    min_movement_meters: NonNegativeInt = 25
    max_fix_gap_seconds: PositiveInt = 20

    # Dispatch and rides
    search_radius_meters: PositiveInt = 3_000
    driver_presence_seconds: PositiveInt = 60
    max_position_age_seconds: PositiveInt = 300
    location_interval_seconds: PositiveInt = 5
    stale_position_seconds: PositiveInt = 15
    offer_timeout_seconds: PositiveInt = 30
    arrival_radius_meters: PositiveInt = 300
    long_trip_meters: PositiveInt = 25_000
    no_show_wait_minutes: PositiveFloat = 5
    pin_max_attempts: PositiveInt = 3
    pin_lock_seconds: PositiveInt = 120
    share_link_grace_seconds: NonNegativeInt = 3_600
    driver_chat_grace_seconds: NonNegativeInt = 3_600
    share_position_duration_factor: PositiveInt = 3
    share_position_min_hours: PositiveInt = 2
    silence_warning_minutes: PositiveInt = 5
    silence_timeout_minutes: PositiveInt = 15
    max_ride_hours: PositiveInt = 24
    time_zone: str = "Asia/Beirut"

    # Deliveries
    delivery_link_lifetime_hours: PositiveInt = 24
    delivery_link_grace_seconds: NonNegativeInt = 3_600
    delivery_warning_minutes: PositiveInt = 5
    delivery_search_minutes: PositiveInt = 20

    # Rewards
    points_per_ride: NonNegativeInt = 10
    lbp_per_point: PositiveInt = 50_000
    referral_points: PositiveInt = 50
    implausible_ride_points_limit: NonNegativeInt = 100
    reservation_lifetime_days: PositiveInt = 14

    # Drivers
    licence_warning_days: PositiveInt = 30
    max_driver_absence_days: PositiveInt = 180

    # Photos
    max_photo_bytes: PositiveInt = 1_048_576
    max_photo_pixels: PositiveInt = 16_000_000

    # Retention
    document_retention_days: PositiveInt = 90
    trace_retention_days: PositiveInt = 90
    customer_retention_days: PositiveInt = 90
    expired_row_retention_days: PositiveInt = 7

    @field_validator("on_call_phones", mode="before")
    @classmethod
    def split_at_commas(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


def get_settings() -> Settings:
    return current_app.extensions["settings"]
