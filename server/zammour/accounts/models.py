from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zammour.core.auth.access import Role
from zammour.core.locales import Locale
from zammour.core.storage.database import Entity
from zammour.core.storage.state_machine import Versioned
from zammour.core.storage.text_search import define_search_vector


class User(Versioned, Entity):
    """An account. A deleted account keeps its row, without phone or name, for past rides."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("points_balance >= 0", name="points_balance_not_negative"),
        Index(None, "created_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    phone: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str | None]
    search_vector: Mapped[str | None] = define_search_vector("name", "phone")
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    roles: Mapped[list[str]] = mapped_column(ARRAY(Text), default=lambda: [Role.RIDER])
    invite_code: Mapped[str] = mapped_column(unique=True)
    invited_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    points_balance: Mapped[int] = mapped_column(default=0)
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class SignInCode(Entity):
    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "phone", "created_at"),)

    phone: Mapped[str]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    used_at: Mapped[datetime | None]
    # The key of the request that used the code. A retry with that key may use it again.
    idempotency_key: Mapped[str | None]


class AuthSession(Entity):
    """The row that a token refers to. Deleting it revokes the token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
    push_token: Mapped[str | None] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SocketConnection(Entity):
    """An open socket, recorded so that any server process can disconnect it on revocation."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(unique=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
