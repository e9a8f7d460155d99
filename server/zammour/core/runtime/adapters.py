"""The services that an entry point passes to create_app."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol, TypedDict
from uuid import UUID

from flask import current_app


class Clock(Protocol):
    def get_now(self) -> datetime: ...


class CodeDeliveryError(Exception):
    """The gateway did not accept a message."""


class CodeSender(Protocol):
    def send(self, phone: str, code: str) -> None:
        """Send `code` to the E.164 number `phone`, or raise CodeDeliveryError."""

    def send_text(self, phone: str, body: str) -> None:
        """Like `send`, for any other message."""


class PushPayload(TypedDict):
    title: str
    body: str
    data: dict[str, str]


class PushSender(Protocol):
    def register(self, token: str) -> None: ...

    def send(self, user_id: UUID, payload: PushPayload) -> None: ...


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    code_sender: CodeSender
    push_sender: PushSender


def get_adapters() -> Adapters:
    return current_app.extensions["adapters"]
