from collections.abc import Mapping
from enum import StrEnum
from typing import TYPE_CHECKING, Any, ClassVar

from sqlalchemy import literal_column
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from zammour.core.errors import ConflictError


class Versioned:
    """Adds a counter that each UPDATE increments, so that clients can ignore older snapshots."""

    version: Mapped[int] = mapped_column(default=1, onupdate=literal_column("version") + 1)

    @declared_attr.directive
    def __mapper_args__(cls) -> Any:  # noqa: N805
        return {"eager_defaults": True}


class StateMachine(Versioned):
    """A row whose `state` column changes only along TRANSITIONS."""

    TRANSITIONS: ClassVar[Mapping[Any, set[Any]]]

    if TYPE_CHECKING:
        state: Mapped[Any]

    def apply_transition(self, target_state: StrEnum) -> None:
        """Move to `target_state`, or raise ConflictError. The caller holds the row lock."""
        if target_state not in self.TRANSITIONS.get(self.state, set()):
            raise ConflictError(
                "invalid_transition",
                f"{type(self).__name__} cannot change from {self.state} to {target_state}",
                {"state": self.state},
            )
        self.state = target_state
