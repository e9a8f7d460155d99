from uuid import UUID

from celery import shared_task

from zammour.core.runtime.adapters import PushPayload, get_adapters
from zammour.push.tokens import list_push_tokens


@shared_task
def send_push(user_id: UUID, payload: PushPayload) -> None:
    """Send `payload` once, unless the user has signed out since it was enqueued."""
    if list_push_tokens(user_id):
        get_adapters().push_sender.send(user_id, payload)
