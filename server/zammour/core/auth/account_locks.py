"""One advisory lock per account, held until the transaction ends and taken before any row lock.

A request that writes for an account takes the lock in shared mode, and only then checks the
session. Deletion, suspension, sign-out and `remove_role` take it exclusively. The request therefore
either commits first, so that they see and clean up its rows, or runs later and is rejected.
"""

from enum import Enum, auto
from uuid import UUID

from sqlalchemy import func, select

from zammour.core.storage.database import db


class LockMode(Enum):
    SHARED = auto()
    EXCLUSIVE = auto()


def lock_account(user_id: UUID, mode: LockMode) -> None:
    is_shared = mode == LockMode.SHARED
    acquire_lock = func.pg_advisory_xact_lock_shared if is_shared else func.pg_advisory_xact_lock
    db.session.execute(select(acquire_lock(_get_lock_key(user_id))))


def try_lock_account(user_id: UUID) -> bool:
    """Take the shared lock without waiting, for a caller that already holds row locks."""
    statement = select(func.pg_try_advisory_xact_lock_shared(_get_lock_key(user_id)))
    return db.session.scalars(statement).one()


def _get_lock_key(user_id: UUID) -> int:
    return int.from_bytes(user_id.bytes[:8], signed=True)
