from enum import StrEnum

from zammour.core.errors import ConflictError
from zammour.core.storage.state_machine import StateMachine


def require_job_state(job: StateMachine, *expected_states: StrEnum) -> None:
    """Guard an action that is allowed in fewer states than the job's transition table permits."""
    if job.state not in expected_states:
        raise ConflictError(
            "invalid_transition",
            f"{type(job).__name__} state must be {' or '.join(expected_states)}, got {job.state}",
            {"state": job.state},
        )
