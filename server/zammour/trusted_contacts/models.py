from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.storage.database import Entity


class TrustedContact(Entity):
    """Someone whom the user's own phone texts a trip to. The server never contacts them."""

    __tablename__ = "trusted_contacts"
    __table_args__ = (UniqueConstraint("user_id", "phone"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    phone: Mapped[str]
