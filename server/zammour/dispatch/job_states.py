from datetime import UTC, datetime
from enum import StrEnum

from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.storage.state_machine import StateMachine


def require_job_state(job: StateMachine, *expected_states: StrEnum) -> None:
    """Guard an action that is allowed in fewer states than the job's transition table permits."""
    if job.state not in expected_states:
        raise ConflictError(
            "invalid_transition",
            f"{type(job).__name__} state must be {' or '.join(expected_states)}, got {job.state}",
            {"state": job.state},
        )


def clamp_completion_time(completed_at: datetime | None, started_at: datetime | None) -> datetime:
    """Limit the phone's `completed_at`, by default now, to the range from `started_at` to now."""
    now = get_now()
    if completed_at is None or started_at is None:
        return now
    return min(max(completed_at, started_at), now).astimezone(UTC)
