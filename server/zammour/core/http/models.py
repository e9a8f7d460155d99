from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.storage.database import Entity


class IdempotencyRecord(Entity):
    __tablename__ = "idempotency_records"
    __table_args__ = (UniqueConstraint("user_id", "path", "key"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    path: Mapped[str]
    key: Mapped[str]
    status_code: Mapped[int | None]
    response_body: Mapped[Any | None] = mapped_column(JSONB)
