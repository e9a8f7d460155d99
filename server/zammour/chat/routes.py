from typing import Any
from uuid import UUID

from zammour.chat import service
from zammour.chat.models import Message
from zammour.chat.schemas import (
    MessagePageSchema,
    MessageRequestSchema,
    MessageSchema,
    MessagesReadSchema,
)
from zammour.core.auth.access import get_current_user, require_user
from zammour.core.http.api import Blueprint
from zammour.core.http.pagination import Page

blueprint = Blueprint("chat", __name__)


@blueprint.get("/rides/<uuid:ride_id>/messages")
@require_user
@blueprint.response(200, MessagePageSchema)
def list_messages(ride_id: UUID) -> Page[Message]:
    """List all of a ride's messages, oldest first. After `chatExpiresAt`, the driver gets none."""
    return Page(service.list_messages(ride_id, get_current_user()))


@blueprint.post("/rides/<uuid:ride_id>/messages")
@require_user
@blueprint.arguments(MessageRequestSchema)
@blueprint.response(201, MessageSchema)
def send_message(body: dict[str, Any], ride_id: UUID) -> Message:
    """Send a message. Repeating a clientId returns the stored message."""
    return service.send_message(ride_id, get_current_user(), **body)


@blueprint.post("/rides/<uuid:ride_id>/messages/read")
@require_user
@blueprint.arguments(MessagesReadSchema)
@blueprint.response(204)
def mark_messages_read(body: dict[str, Any], ride_id: UUID) -> None:
    """Set `isRead` on messages that the user has received."""
    service.mark_messages_read(ride_id, get_current_user(), **body)
