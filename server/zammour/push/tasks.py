from uuid import UUID

from celery import shared_task

from zammour.accounts.models import User
from zammour.core.runtime.adapters import PushPayload, get_adapters
from zammour.core.storage.database import db


@shared_task
def send_push(user_id: UUID, payload: PushPayload) -> None:
    """Send `payload` once, unless the user has signed out since it was enqueued."""
    if db.session.get_one(User, user_id).push_token:
        get_adapters().push_sender.send(user_id, payload)
