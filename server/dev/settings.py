from pathlib import Path

from zammour.core.runtime.config import Settings


class DevSettings(Settings):
    """Local defaults for the settings that production requires."""

    database_url: str = "postgresql:///zammour_dev"
    redis_url: str = "redis://localhost:6379/0"
    secret_key: str = "development-secret-key-not-for-production"
    public_url: str = "http://localhost:8000"
    data_directory: Path = Path(__file__).parent.parent / ".data"
    app_store_url: str | None = "https://app-store.example/zammour"
    play_store_url: str | None = "https://play-store.example/zammour"
    support_phone: str | None = "+9611000000"
    sign_in_requests_per_ip_per_hour: int = 1_000_000
    requests_per_user_per_minute: int = 1_000_000
    requests_per_ip_per_minute: int = 1_000_000
    # A ride that is tapped through by hand takes seconds, which makes it implausible.
    implausible_ride_points_limit: int = 1_000_000
    lbp_per_usd: int | None = 89_500
    log_level: str = "WARNING"
