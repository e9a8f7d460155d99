from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from zammour.accounts.models import User
from zammour.audit.models import AuditAction, AuditEntry
from zammour.core.http.pagination import Cursor, Page, fetch_page
from zammour.core.storage.database import Entity, db
from zammour.core.storage.transactions import insert_row


def record_audit_entry(
    actor: User | None,
    action: AuditAction,
    subject: Entity | None,
    affected_user: User | None = None,
    **details: Any,
) -> None:
    """Record a change of `subject`, which is None for the road map.

    `details` holds JSON values, and no personal data except what erase_driver_changes removes.
    """
    insert_row(
        AuditEntry(
            actor=actor,
            action=action,
            subject_id=subject.id if subject else UUID(int=0),
            affected_user=affected_user,
            details=details,
        )
    )


def erase_driver_changes(user: User) -> None:
    """Remove the old and new plates and licences from the entries about `user`."""
    actions = [action for action in AuditAction if action.subject_type in ("application", "driver")]
    statement = update(AuditEntry).where(
        AuditEntry.affected_user_id == user.id, AuditEntry.action.in_(actions)
    )
    db.session.execute(statement.values(details=AuditEntry.details.delete_path(["changes"])))


def list_audit_entries(
    affected_user: User | None, cursor: Cursor | None = None
) -> Page[AuditEntry]:
    """Return the entries about `affected_user`, or all entries if it is None, newest first."""
    statement = select(AuditEntry).options(
        joinedload(AuditEntry.actor), joinedload(AuditEntry.affected_user)
    )
    if affected_user:
        statement = statement.where(AuditEntry.affected_user_id == affected_user.id)
    return fetch_page(statement, cursor)


def describe_creation(values: Mapping[str, Any]) -> dict[str, list[Any]]:
    return describe_changes(dict.fromkeys(values), values)


def describe_changes(
    previous_values: Mapping[str, Any], values: Mapping[str, Any]
) -> dict[str, list[Any]]:
    """Map each changed key to its old and new value."""
    return {
        key: [previous_value, values[key]]
        for key, previous_value in previous_values.items()
        if previous_value != values[key]
    }
