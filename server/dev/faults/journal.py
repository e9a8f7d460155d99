from dataclasses import dataclass, field
from typing import Any, NamedTuple

from zammour.core.storage.database import Entity


class Acknowledgement(NamedTuple):
    model: type[Entity]
    snapshot: dict[str, Any]
    is_creation: bool


class Attempt(NamedTuple):
    """`outcome` is a status code, "disconnected" or "timeout"."""

    request_line: str
    outcome: int | str
    elapsed_seconds: float


@dataclass
class Journal:
    """What the clients have seen. Their threads only append to it."""

    acknowledgements: list[Acknowledgement] = field(default_factory=list)
    attempts: list[Attempt] = field(default_factory=list)
    # A customer stores the ride's PIN here for its driver. A ride without one ends as a no-show.
    pins_by_ride_id: dict[str, str] = field(default_factory=dict)

    def list_creations(self) -> list[Acknowledgement]:
        """Return one entry for each created row. A reply also returns its ticket with 201."""
        creations = [entry for entry in self.acknowledgements if entry.is_creation]
        return list({entry.snapshot["id"]: entry for entry in creations}.values())
