from typing import Any

from sqlalchemy import Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.storage.database import Entity


class SettingsRevision(Entity):
    """Every setting saved in the console so far. The highest `number` is the current revision."""

    __tablename__ = "settings_revisions"

    number: Mapped[int] = mapped_column(Identity(), unique=True)
    saved_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
