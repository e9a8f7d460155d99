from uuid import UUID

from zammour.core.runtime.adapters import PushPayload


class NullPushSender:
    """Discards push messages. The app still gets socket events, and refetches when opened."""

    def register(self, token: str) -> None:
        pass

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        pass
