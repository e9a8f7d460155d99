"""A push token belongs to the session that registered it, and ends with that session."""

from uuid import UUID

from sqlalchemy import select, update

from zammour.accounts.models import AuthSession
from zammour.core.runtime.adapters import get_adapters
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.core.storage.transactions import run_after_commit


def register_push_token(session_id: UUID, token: str) -> None:
    """Assign `token` to this session alone, so that a phone's previous user gets no push on it."""
    db.session.execute(update(AuthSession).filter_by(push_token=token).values(push_token=None))
    db.session.execute(update(AuthSession).filter_by(id=session_id).values(push_token=token))
    push_sender = get_adapters().push_sender
    run_after_commit(lambda: push_sender.register(token))


def list_push_tokens(user_id: UUID) -> list[str]:
    statement = select(AuthSession.push_token).where(
        AuthSession.user_id == user_id, AuthSession.expires_at > get_now()
    )
    return [token for token in db.session.scalars(statement) if token]
