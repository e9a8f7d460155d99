from uuid import UUID

from zammour.core.runtime.adapters import PushPayload


class NullPushSender:
    """The sender of a deployment without a push vendor: the app learns by socket or on opening."""

    def register(self, token: str) -> None:
        pass

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        pass
