from collections.abc import Callable
from uuid import UUID

from flask_babel import force_locale
from sqlalchemy import update

from zammour.accounts.models import User
from zammour.core.runtime.adapters import PushPayload, get_adapters
from zammour.core.runtime.task_queue import enqueue_task
from zammour.core.storage.database import db
from zammour.core.storage.transactions import run_after_commit
from zammour.push.tasks import send_push


def register_push_token(user: User, token: str) -> None:
    """Assign `token` to `user` alone, so that a phone's previous user gets no push on it."""
    db.session.execute(
        update(User).where(User.push_token == token, User.id != user.id).values(push_token=None)
    )
    user.push_token = token
    push_sender = get_adapters().push_sender
    run_after_commit(lambda: push_sender.register(token))


def enqueue_push(user_id: UUID, build_payload: Callable[[], PushPayload]) -> None:
    """Call `build_payload` in the user's language, and send the result after the commit."""
    user = db.session.get_one(User, user_id)
    if user.push_token:
        with force_locale(user.locale):
            enqueue_task(send_push, user_id, build_payload())
