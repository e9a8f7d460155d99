from collections.abc import Callable
from uuid import UUID

from flask_babel import force_locale

from zammour.accounts.models import User
from zammour.core.runtime.adapters import PushPayload
from zammour.core.runtime.task_queue import enqueue_task
from zammour.core.storage.database import db
from zammour.push.tasks import send_push
from zammour.push.tokens import list_push_tokens


def enqueue_push(user_id: UUID, build_payload: Callable[[], PushPayload]) -> None:
    """Call `build_payload` in the user's language, and send the result after the commit."""
    if list_push_tokens(user_id):
        with force_locale(db.session.get_one(User, user_id).locale):
            enqueue_task(send_push, user_id, build_payload())
