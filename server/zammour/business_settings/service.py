"""The settings that reviewers edit. Each has the environment's value until it is first saved.

They are read from PostgreSQL at each use, so a change reaches every process at its commit.
"""

from dataclasses import asdict, dataclass, fields
from typing import Any

from sqlalchemy import select, text

from zammour.business_settings.models import SettingsRevision
from zammour.business_settings.schemas import ConfigSchema
from zammour.core.errors import ConflictError
from zammour.core.locales import LocalizedText
from zammour.core.realtime.events import SocketEvent, broadcast_event
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row

config_schema = ConfigSchema()


@dataclass(frozen=True)
class BusinessSettings:
    base_fare_lbp: int
    fare_per_km_lbp: int
    minimum_fare_lbp: int
    fare_rounding_lbp: int
    fare_cap_percent: int
    distance_rounding_meters: int
    lbp_per_usd: int | None
    support_phone: str | None
    on_call_phones: list[str]
    # New bookings are paused while this is set.
    pause_message: LocalizedText | None = None


def get_business_settings() -> BusinessSettings:
    names = {field.name for field in fields(BusinessSettings)}
    return BusinessSettings(**get_settings().model_dump(include=names) | _get_saved_values())


def lock_business_settings() -> BusinessSettings:
    """Like get_business_settings, but block other writers until the transaction ends."""
    db.session.execute(text("LOCK TABLE settings_revisions IN EXCLUSIVE MODE"))
    return get_business_settings()


def save_business_settings(**values: Any) -> SettingsRevision:
    lock_business_settings()
    revision = insert_row(SettingsRevision(saved_values=_get_saved_values() | values))
    broadcast_event(SocketEvent.CONFIG_UPDATE, config_schema, get_app_config())
    return revision


def get_app_config() -> dict[str, Any]:
    """Return every setting. ConfigSchema selects those that the app receives."""
    return dict(get_settings()) | asdict(get_business_settings())


def require_open_bookings() -> None:
    if message := get_business_settings().pause_message:
        raise ConflictError("bookings_paused", "New bookings are paused", {"message": message})


def _get_saved_values() -> dict[str, Any]:
    statement = select(SettingsRevision.saved_values).order_by(SettingsRevision.number.desc())
    return db.session.scalar(statement.limit(1)) or {}
